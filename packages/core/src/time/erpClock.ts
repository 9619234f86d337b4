// The `Date` header has whole seconds and takes time to arrive, so small gaps mean nothing.
const TOLERANCE_MS = 5000;

let offsetMs = 0;

/** The time by the ERP's clock, which is right even when the phone's is not. */
export const erpClock = {
  now: () => Date.now() + offsetMs,
  restore(storedOffsetMs: number) {
    offsetMs = storedOffsetMs;
  },
  learn(erpTime: number, onMoved: (offsetMs: number) => void) {
    const seen = erpTime - Date.now();
    if (Math.abs(seen - offsetMs) > TOLERANCE_MS) {
      offsetMs = seen;
      onMoved(seen);
    }
  },
};
