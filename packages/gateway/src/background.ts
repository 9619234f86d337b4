import {setMaxListeners} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import type {FastifyBaseLogger} from 'fastify';

/** Work that no caller waits for. A clean stop waits for it. */
export function createBackground(log: FastifyBaseLogger) {
  const running = new Set<Promise<unknown>>();
  const controller = new AbortController();
  const {signal: stopping} = controller;
  // Every waiting phone listens to it.
  setMaxListeners(0, stopping);

  function run(what: string, work: () => Promise<unknown>) {
    const task = work()
      .catch(err => log.warn({err}, `${what} failed.`))
      .finally(() => running.delete(task));
    running.add(task);
    return task;
  }

  return {
    stopping,
    run,
    async repeat(what: string, seconds: number, work: () => Promise<unknown>) {
      while (!stopping.aborted) {
        await run(what, work);
        await sleep(seconds * 1000, undefined, {signal: stopping}).catch(
          () => {},
        );
      }
    },
    stop: () => controller.abort(),
    async finished() {
      while (running.size > 0) {
        await Promise.all(running);
      }
    },
  };
}

/** Lets callers with the same key share one run of some work. */
export function createSharedRuns() {
  const runs = new Map<string, Promise<unknown>>();

  /** Shares the run that is under way. */
  function join<Result>(key: string, work: () => Promise<Result>) {
    const run = runs.get(key) ?? work().finally(() => runs.delete(key));
    runs.set(key, run);
    return run as Promise<Result>;
  }

  /** Waits for the run that is under way, however it ends. */
  const settled = (key: string) => runs.get(key)?.catch(() => {});

  /** Shares a run that starts after this call, so that it sees all that came before. */
  async function joinNext<Result>(key: string, work: () => Promise<Result>) {
    await settled(key);
    return join(key, work);
  }

  return {join, joinNext, settled};
}
