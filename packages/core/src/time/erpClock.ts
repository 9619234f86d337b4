// The `Date` header has whole seconds and takes time to arrive, so small gaps mean nothing.
const TOLERANCE_MS = 5000;

export interface ClockReading {
  time: number;
  /** The address that answered. */
  url: string;
}

let offsetMs = 0;
let unconfirmed: (ClockReading & {offsetMs: number}) | undefined;

const agree = (one: number, other: number) =>
  Math.abs(one - other) <= TOLERANCE_MS;

/** The time by the ERP's clock, which is right even when the phone's is not. */
export const erpClock = {
  now: () => Date.now() + offsetMs,
  restore(storedOffsetMs: number) {
    offsetMs = storedOffsetMs;
    unconfirmed = undefined;
  },
  /** A cache on the way can serve an old reply, so going back takes two different ones in a row. */
  learn(reading: ClockReading, onMoved: (offsetMs: number) => void) {
    const seen = reading.time - Date.now();
    if (Number.isNaN(seen)) {
      return;
    }
    const isConfirmed =
      unconfirmed &&
      agree(seen, unconfirmed.offsetMs) &&
      (reading.url !== unconfirmed.url || reading.time !== unconfirmed.time);
    unconfirmed = undefined;
    if (agree(seen, offsetMs)) {
      return;
    }
    if (seen > offsetMs || isConfirmed) {
      offsetMs = seen;
      onMoved(seen);
    } else {
      unconfirmed = {...reading, offsetMs: seen};
    }
  },
};
