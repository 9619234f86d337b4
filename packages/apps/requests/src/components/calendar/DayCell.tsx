import {formatDate} from '@companion/core';
import {Text, themedStyles, TOUCH_TARGET, Touchable} from '@companion/ui';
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

interface FaceProps {
  day: number;
  marks?: Mark[];
  isToday: boolean;
  look: 'plain' | 'rest' | 'free' | 'end';
  isStruck?: boolean;
}

const Face = memo(function DayFace({
  day,
  marks,
  isToday,
  look,
  isStruck,
}: FaceProps) {
  const styles = useStyles();
  return (
    <View style={[styles.face, isToday && styles.today, styles[look]]}>
      <Text
        variant={
          (isToday && look === 'plain') || look === 'end' ? 'strong' : 'body'
        }
        tone={TONES[look]}
        maxFontSizeMultiplier={CALENDAR_TEXT_SCALE}
        style={isStruck && styles.struck}>
        {day}
      </Text>
      {marks && marks.length > 0 && (
        <View style={styles.marks}>
          {marks.map(mark => (
            <DayMark key={mark} mark={mark} onSolid={look === 'end'} />
          ))}
        </View>
      )}
    </View>
  );
});

function lookOf(
  place: Place | undefined,
  notes: DayNotes | undefined,
): FaceProps['look'] {
  if (place === 'between') {
    return notes?.isFree ? 'free' : 'plain';
  }
  return place ? 'end' : notes?.isRestDay ? 'rest' : 'plain';
}

/** A working day inside the range changes only its frame, so a long range costs little more than a short one. */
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
  const hasHalfBand = place === 'first' || place === 'last';
  const label = [
    name,
    isToday && t('calendar.today'),
    ...(notes?.spoken ?? []),
    place && t('calendar.selected'),
    hasHalfBand && t(`calendar.${place}`),
  ];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      hitSlop={SLOP}
      onPress={() => onPick(date)}
      style={[styles.cell, place === 'between' && styles.inRange]}>
      {hasHalfBand && (
        <View style={[styles.halfBand, styles.inRange, styles[place]]} />
      )}
      <Face
        day={Number(date.slice(8))}
        marks={notes?.marks}
        isToday={isToday}
        look={lookOf(place, notes)}
        isStruck={Boolean(place && notes?.isFree)}
      />
    </Touchable>
  );
});

const FACE = 44;
// It parts one week's band from the next, and still takes a tap.
const GAP = (TOUCH_TARGET - FACE) / 2;
const SLOP = {top: GAP, bottom: GAP};
const TONES = {
  plain: undefined,
  rest: 'muted',
  free: 'muted',
  end: 'onSolid',
} as const;

const useStyles = themedStyles(({primary, neutral, solid}) => ({
  cell: {
    // Seven share the width of the smallest phone.
    alignSelf: 'stretch',
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    height: FACE,
    minHeight: FACE,
    marginVertical: GAP,
  },
  // The tint alone is too faint to tell by.
  inRange: {
    backgroundColor: primary.fill,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: primary.strong,
  },
  halfBand: {position: 'absolute', height: FACE, width: '50%'},
  first: {end: 0},
  last: {start: 0},
  face: {
    width: FACE,
    maxWidth: '92%',
    height: FACE,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  free: {},
  rest: {backgroundColor: neutral.fill},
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
