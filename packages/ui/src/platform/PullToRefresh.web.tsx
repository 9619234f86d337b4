import {useEffect, useEffectEvent, useRef} from 'react';
import {Spinner} from '../atoms/Spinner';

const PULL_DISTANCE = 70;

const heightOf = (event: MouseEvent | TouchEvent) =>
  'clientY' in event ? event.clientY : (event.changedTouches[0]?.clientY ?? 0);

// In a browser this is the first child of the scroller, which is what gets pulled.
export const PullToRefresh: typeof import('./PullToRefresh').PullToRefresh = ({
  refreshing,
  onRefresh,
}) => {
  const slot = useRef<HTMLDivElement>(null);
  const refresh = useEffectEvent(() => onRefresh?.());

  useEffect(() => {
    const scroller = slot.current?.parentElement;
    const listening = new AbortController();
    const options = {capture: true, passive: true, signal: listening.signal};
    let start = Infinity;
    for (const name of ['mousedown', 'touchstart'] as const) {
      scroller?.addEventListener(
        name,
        event =>
          (start = scroller.scrollTop === 0 ? heightOf(event) : Infinity),
        options,
      );
    }
    for (const name of ['mouseup', 'touchend'] as const) {
      scroller?.addEventListener(
        name,
        event => heightOf(event) - start > PULL_DISTANCE && refresh(),
        options,
      );
    }
    return () => listening.abort();
  }, []);

  return <div ref={slot}>{refreshing && <Spinner />}</div>;
};
