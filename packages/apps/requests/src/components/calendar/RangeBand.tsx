import {themedStyles, TOUCH_TARGET} from '@companion/ui';
import {useMemo} from 'react';
import {View} from 'react-native';
import {DAY_GAP, DAY_RADIUS, DAY_SIZE} from './DayCell';
import {monthOf, shapeOf} from './months';

const WEEK = 7;
const WEEKS = [0, 1, 2, 3, 4, 5];

const share = (days: number) => `${(100 * days) / WEEK}%` as const;

/** The strip behind a range, from the middle of its first day to the middle of its last. */
export function RangeBand({
  month,
  first,
  last,
}: {
  month: string;
  first: string;
  last: string;
}) {
  const styles = useStyles();
  const {blanks, length} = useMemo(() => shapeOf(month), [month]);
  // In days from the grid's top corner. A date in another month is at this one's edge.
  function offsetOf(date: string) {
    if (monthOf(date) === month) {
      return blanks + Number(date.slice(8)) - 0.5;
    }
    return date < month ? blanks : blanks + length;
  }
  const [from, to] = [offsetOf(first), offsetOf(last)];

  return WEEKS.map(week => {
    const start = Math.max(0, from - week * WEEK);
    const end = Math.min(WEEK, to - week * WEEK);
    return (
      // An end that is alone in its week needs none.
      end - start > 0.5 && (
        <View
          key={week}
          testID="range-band"
          style={[
            styles.band,
            {
              top: week * TOUCH_TARGET + DAY_GAP,
              start: share(start),
              width: share(end - start),
            },
          ]}
        />
      )
    );
  });
}

const useStyles = themedStyles(({primary}) => ({
  band: {
    position: 'absolute',
    height: DAY_SIZE,
    backgroundColor: primary.fill,
    // The tint alone is too faint to tell by.
    borderWidth: 1,
    borderColor: primary.strong,
    borderRadius: DAY_RADIUS,
  },
}));
