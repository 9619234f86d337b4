import type {FastifyReply} from 'fastify';

interface LongPoll<Feed> {
  reply: FastifyReply;
  seconds: number;
  read(): Feed | Promise<Feed>;
  /** `wake` reads again, and `end` does so for the last time. It returns a way to stop listening. */
  listen(wake: () => void, end: () => void): () => void;
}

/** Reads until the feed has an item, the time is up or the caller has gone. */
export async function longPoll<Feed extends {items: unknown[]}>({
  reply,
  seconds,
  read,
  listen,
}: LongPoll<Feed>) {
  if (seconds === 0) {
    return read();
  }
  let isOver = false;
  let wake = () => {};
  const end = () => {
    isOver = true;
    wake();
  };
  const timer = setTimeout(end, seconds * 1000);
  reply.raw.once('close', end);
  const stopListening = listen(() => wake(), end);
  try {
    for (;;) {
      // Made before the read, so that what happens during it is not slept through.
      const woken = new Promise<void>(resolve => (wake = resolve));
      const feed = await read();
      if (feed.items.length > 0 || isOver) {
        return feed;
      }
      await woken;
    }
  } finally {
    clearTimeout(timer);
    stopListening();
  }
}
