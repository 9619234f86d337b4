interface Stamped {
  /** A `Sequence` stamp. */
  askedAt: number;
}

/** Of two copies of one thing, the one that was asked for last, whichever arrived last. A tie keeps the first. */
export function newer<Copy extends Stamped>(
  one: Copy | undefined,
  other: Copy,
): Copy {
  return one && one.askedAt >= other.askedAt ? one : other;
}

/** The same among any number, some of which may be missing. */
export const newest = <Copy extends Stamped>(copies: (Copy | undefined)[]) =>
  copies.reduce((best, copy) => (copy ? newer(best, copy) : best), undefined);
