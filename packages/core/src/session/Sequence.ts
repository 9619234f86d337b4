/**
 * Says which of two things happened first, whatever is done to the phone's clock meanwhile.
 * It starts from the clock only so that stamps from earlier runs tend to keep their order.
 */
export class Sequence {
  readonly start = Date.now();
  private last = this.start;

  next = () => ++this.last;

  /** A stamp from storage, made older than any of this run. */
  restore = (stamp: number) => Math.min(stamp, this.start - 1);
}
