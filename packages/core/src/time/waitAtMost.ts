import {pause} from './pause';

/** Stops waiting after a while. The work itself goes on. */
export async function waitAtMost(ms: number, work: Promise<unknown>) {
  const waited = new AbortController();
  await Promise.race([work, pause(ms, waited.signal)]).finally(() =>
    waited.abort(),
  );
}
