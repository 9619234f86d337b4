import {formatDate} from '@companion/core';
import {Text, themedStyles, Touchable} from '@companion/ui';
import {memo, useMemo} from 'react';
import {View} from 'react-native';
import {t} from '../../i18n';
import {DayMark, type Mark} from './DayMark';

export const CALENDAR_TEXT_SCALE = 1.3;

/** What there is to know about a day, whatever is selected. */
export interface DayNotes {
  isRestDay?: boolean;
  /** Costs nothing when it is inside the range. */
  isFree?: boolean;
  marks: Mark[];
  /** The same in words. */
  spoken: string[];
}

export type Place = 'only' | 'first' | 'between' | 'last';

interface DayCellProps {
  date: string;
  isToday: boolean;
  /** Where it is in the selected range. */
  place: Place | undefined;
  notesOn?(date: string): DayNotes;
  onPick(date: string): void;
}

export const DayCell = memo(function CalendarDay({
  date,
  isToday,
  place,
  notesOn,
  onPick,
}: DayCellProps) {
  const styles = useStyles();
  const notes = useMemo(() => notesOn?.(date), [notesOn, date]);
  const name = useMemo(() => formatDate(date, 'dddd D MMMM YYYY'), [date]);
  const isEnd = place !== undefined && place !== 'between';
  const label = [
    name,
    isToday && t('calendar.today'),
    ...(notes?.spoken ?? []),
    place && t('calendar.selected'),
    (place === 'first' || place === 'last') && t(`calendar.${place}`),
  ];
  const plainTone = notes?.isRestDay ? 'muted' : undefined;
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPick(date)}
      style={styles.cell}>
      <View
        style={[
          styles.band,
          place && place !== 'only' && [styles.inRange, styles[place]],
        ]}
      />
      <View
        style={[
          styles.face,
          notes?.isRestDay && !place && styles.restDay,
          isToday && styles.today,
          isEnd && styles.end,
        ]}>
        <Text
          variant={notes?.isRestDay || (!place && !isToday) ? 'body' : 'strong'}
          tone={
            isEnd ? 'onSolid' : place && !notes?.isFree ? 'primary' : plainTone
          }
          maxFontSizeMultiplier={CALENDAR_TEXT_SCALE}
          style={place && notes?.isFree && styles.free}>
          {Number(date.slice(8))}
        </Text>
        {notes && notes.marks.length > 0 && (
          <View style={styles.marks}>
            {notes.marks.map(mark => (
              <DayMark key={mark} mark={mark} onSolid={isEnd} />
            ))}
          </View>
        )}
      </View>
    </Touchable>
  );
});

const FACE = 40;

const useStyles = themedStyles(({primary, neutral, solid}) => ({
  // Seven share the width of the smallest phone.
  cell: {
    alignSelf: 'stretch',
    minWidth: 0,

    alignItems: 'center',
    justifyContent: 'center',
  },
  band: {position: 'absolute', height: FACE, start: 0, end: 0},
  inRange: {backgroundColor: primary.fill},
  first: {start: '50%'},
  between: {},
  last: {end: '50%'},
  face: {
    width: FACE,
    maxWidth: '94%',
    height: FACE,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  restDay: {backgroundColor: neutral.fill},
  today: {borderWidth: 1.5, borderColor: primary.strong},
  end: {backgroundColor: solid, borderColor: solid},
  free: {textDecorationLine: 'line-through', fontWeight: '400'},
  marks: {
    position: 'absolute',
    bottom: 2,
    height: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
}));
