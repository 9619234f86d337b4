/** Callers share the run that is under way. Once it has settled, the next caller starts another. */
export function singleFlight<Result>(task: () => Promise<Result>) {
  let running: Promise<Result> | undefined;
  return () =>
    (running ??= task().finally(() => {
      running = undefined;
    }));
}
