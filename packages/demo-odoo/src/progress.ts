/** Says what a slow step is doing. Standard output is kept for the addresses. */
export const reportProgress = (message: string) =>
  process.stderr.write(`${message}\n`);
