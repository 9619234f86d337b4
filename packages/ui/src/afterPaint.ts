import {
  startTransition,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';

/** A value, one frame late. Unlike `useDeferredValue`, it starts no work before that frame is drawn. */
export function useAfterPaint<Value>(value: Value, initial = value) {
  const [late, setLate] = useState(initial);
  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      startTransition(() => setLate(value)),
    );
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return late;
}

/** For the last section of a screen, which can arrive while the screen slides in. */
export const AfterPaint = ({children}: PropsWithChildren) =>
  useAfterPaint(true, false) && children;
