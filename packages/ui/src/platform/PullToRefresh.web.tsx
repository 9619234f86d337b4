import {useRef} from 'react';
import {View} from 'react-native';
import {Spinner} from '../atoms/Spinner';

const PULL_DISTANCE = 70;
const fill = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
} as const;

export const PullToRefresh: typeof import('./PullToRefresh').PullToRefresh = ({
  refreshing,
  onRefresh,
  style,
  children,
}) => {
  const frame = useRef<HTMLDivElement>(null);
  const startY = useRef(Infinity);
  const begin = (y = Infinity) => {
    startY.current = frame.current?.firstElementChild?.scrollTop ? Infinity : y;
  };
  const end = (y = 0) => {
    if (y - startY.current > PULL_DISTANCE) {
      onRefresh?.();
    }
  };
  return (
    <View style={style}>
      {refreshing && <Spinner />}
      <div
        ref={frame}
        style={fill}
        onMouseDownCapture={event => begin(event.clientY)}
        onMouseUpCapture={event => end(event.clientY)}
        onTouchStartCapture={event => begin(event.touches[0]?.clientY)}
        onTouchEndCapture={event => end(event.changedTouches[0]?.clientY)}>
        {children}
      </div>
    </View>
  );
};
