/** Callers share the run that is under way. Once it has settled, the next caller starts another. */
export function singleFlight<Result>(task: () => Promise<Result>) {
  let running: Promise<Result> | undefined;
  const run = () =>
    (running ??= task().finally(() => {
      running = undefined;
    }));
  return Object.assign(run, {isRunning: () => running !== undefined});
}
