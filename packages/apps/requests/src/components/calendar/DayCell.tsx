import {formatDate} from '@companion/core';
import {
  Text,
  themedStyles,
  TOUCH_TARGET,
  Touchable,
  useLargeText,
} from '@companion/ui';
import {memo, useMemo} from 'react';
import {View} from 'react-native';
import {t} from '../../i18n';
import {DayMark, OthersCount, RestShade, type Mark, type Rest} from './DayMark';

export const CALENDAR_TEXT_SCALE = 1.3;
export const DAY_SIZE = 44;
export const DAY_RADIUS = 12;
/** It parts one week from the next, and still takes a tap. */
export const DAY_GAP = (TOUCH_TARGET - DAY_SIZE) / 2;
const SLOP = {top: DAY_GAP, bottom: DAY_GAP};

/** What there is to know about a day, whatever is selected. */
export interface DayNotes {
  rest?: Rest;
  /** Costs nothing when it is inside the range. */
  isFree?: boolean;
  othersOff: number;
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

interface DayFaceProps {
  day: number;
  marks?: Mark[];
  isToday: boolean;
  isEnd: boolean;
  /** It is shaded outside the range. */
  rest?: Rest;
  /** A free day inside it. */
  isStruck: boolean;
}

const DayFace = memo(
  ({day, marks, isToday, isEnd, rest, isStruck}: DayFaceProps) => {
    const styles = useStyles();
    const isMuted = rest === 'day' || isStruck;
    return (
      <View style={[styles.face, isToday && styles.today, isEnd && styles.end]}>
        {rest && <RestShade rest={rest} radius={DAY_RADIUS} />}
        <Text
          variant={isEnd || (isToday && !isMuted) ? 'strong' : 'body'}
          tone={isEnd ? 'onSolid' : isMuted ? 'muted' : undefined}
          maxFontSizeMultiplier={CALENDAR_TEXT_SCALE}
          style={isStruck && styles.struck}>
          {day}
        </Text>
        {marks && marks.length > 0 && (
          <View style={styles.marks}>
            {marks.map(mark => (
              <DayMark key={mark} mark={mark} onSolid={isEnd} />
            ))}
          </View>
        )}
      </View>
    );
  },
);

const CornerCount = memo(({count}: {count: number}) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.corner, useLargeText() && styles.raised]}>
      <OthersCount count={count} />
    </View>
  );
});

export const DayCell = memo(
  ({date, isToday, place, notesOn, onPick}: DayCellProps) => {
    const styles = useStyles();
    const notes = useMemo(() => notesOn?.(date), [notesOn, date]);
    const name = useMemo(() => formatDate(date, 'dddd D MMMM YYYY'), [date]);
    const label = [
      name,
      isToday && t('calendar.today'),
      ...(notes?.spoken ?? []),
      place && t('calendar.selected'),
      (place === 'first' || place === 'last') && t(`calendar.${place}`),
    ];
    return (
      <>
        <Touchable
          aria-label={label.filter(Boolean).join(', ')}
          hitSlop={SLOP}
          onPress={() => onPick(date)}
          style={styles.cell}>
          <DayFace
            day={Number(date.slice(8))}
            marks={notes?.marks}
            isToday={isToday}
            isEnd={place !== undefined && place !== 'between'}
            rest={place ? undefined : notes?.rest}
            isStruck={Boolean(place && notes?.isFree)}
          />
        </Touchable>
        {/* Beside the button, or it would be taken for part of the date. */}
        {notes?.othersOff ? <CornerCount count={notes.othersOff} /> : null}
      </>
    );
  },
);

const useStyles = themedStyles(({primary, solid}) => ({
  cell: {
    // Seven share the width of the smallest phone.
    alignSelf: 'stretch',
    minWidth: 0,
    alignItems: 'center',
    minHeight: DAY_SIZE,
    marginVertical: DAY_GAP,
  },
  face: {
    width: DAY_SIZE,
    maxWidth: '92%',
    height: DAY_SIZE,
    borderRadius: DAY_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  corner: {position: 'absolute', top: 4, end: '7%', pointerEvents: 'none'},
  raised: {top: -2},
  end: {backgroundColor: solid, borderColor: solid},
  today: {borderWidth: 1.5, borderColor: primary.strong},
  struck: {textDecorationLine: 'line-through', fontWeight: '400'},
  marks: {
    position: 'absolute',
    bottom: 3,
    height: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
}));
