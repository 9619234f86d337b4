import {startTransition, useEffect, useState} from 'react';

/** A value, one frame late. Unlike `useDeferredValue`, it starts no work before that frame is drawn. */
export function useAfterPaint<Value>(value: Value) {
  const [late, setLate] = useState(value);
  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      startTransition(() => setLate(value)),
    );
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return late;
}
