/** Shares one successful run among all callers. After a failure, the next caller tries again. */
export function memoizeAsync<T>(task: () => Promise<T>): () => Promise<T> {
  let run: Promise<T> | undefined;
  return () =>
    (run ??= task().catch(error => {
      run = undefined;
      throw error;
    }));
}

/** Runs tasks one after another, in the order given, whether or not they fail. */
export function createSerialQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(task: () => Promise<T>): Promise<T> => {
    const turn = last.then(task);
    last = turn.catch(() => {});
    return turn;
  };
}
