/** A rule that could not be tried. Any other error is a rule that was broken. */
export class Skipped extends Error {}

export function skip(reason: string): never {
  throw new Skipped(reason);
}

export function demand(condition: unknown, reason: string): asserts condition {
  if (!condition) {
    throw new Error(reason);
  }
}

export const reasonOf = (error: unknown) =>
  (error as Error).message || String(error);

export interface Verdict {
  rule: string;
  outcome: 'pass' | 'fail' | 'skip';
  reason: string;
}
