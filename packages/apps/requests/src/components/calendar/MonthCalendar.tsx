import {formatDate, getRegion, today} from '@companion/core';
import {
  announce,
  IconButton,
  Row,
  space,
  Text,
  useAfterPaint,
} from '@companion/ui';
import moment from 'moment';
import {
  createContext,
  memo,
  useContext,
  useMemo,
  type PropsWithChildren,
} from 'react';
import {StyleSheet, View} from 'react-native';
import type {DateData} from 'react-native-calendars';
// The package's index would bring its agenda and timeline into the bundle.
import Calendar from 'react-native-calendars/src/calendar';
import {t} from '../../i18n';
import {
  CALENDAR_TEXT_SCALE,
  DayCell,
  type DayNotes,
  type Place,
} from './DayCell';
import {monthsAfter} from './months';
import {RangeBand} from './RangeBand';

const WEEKDAYS = moment.weekdaysShort();
const THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};

interface Range {
  first?: string;
  last?: string;
}

interface Selection extends Range {
  /** The range as it was a frame ago. */
  settled: Range;
}

interface Days {
  /** Keep these two the same between renders, or every day is drawn again. */
  notesOn?(date: string): DayNotes;
  onPick(date: string): void;
}

interface Paging {
  month: string;
  onMonthChange(month: string): void;
}

const SelectionContext = createContext<Selection>({settled: {}});
const DaysContext = createContext<Days & {today: string}>({
  today: '',
  onPick() {},
});

function placeOf(
  date: string,
  {first, last = first, settled}: Selection,
): Place | undefined {
  if (first && date === first) {
    return first === last ? 'only' : 'first';
  }
  if (first && date === last) {
    return 'last';
  }
  return settled.first &&
    settled.last &&
    settled.first < date &&
    date < settled.last
    ? 'between'
    : undefined;
}

// The range comes by context, not by `markedDates`, so a tap draws only the days that it changes.
function SelectableDay({date: day}: {date?: DateData}) {
  const days = useContext(DaysContext);
  const date = day?.dateString ?? '';
  return (
    <DayCell
      date={date}
      isToday={date === days.today}
      place={placeOf(date, useContext(SelectionContext))}
      notesOn={days.notesOn}
      onPick={days.onPick}
    />
  );
}

// The library's own header hides its arrows from screen readers.
const NoHeader = () => null;

function SelectedBand({month}: {month: string}) {
  const {first, last} = useContext(SelectionContext);
  return first && last ? (
    <RangeBand month={month} first={first} last={last} />
  ) : null;
}

const titleOf = (month: string) => formatDate(month, 'MMMM YYYY');

const Month = memo(({month, onMonthChange}: Paging) => {
  const {firstWeekday} = getRegion();
  const weekdays = [
    ...WEEKDAYS.slice(firstWeekday),
    ...WEEKDAYS.slice(0, firstWeekday),
  ];
  function turn(count: number) {
    const next = monthsAfter(month, count);
    onMonthChange(next);
    announce(titleOf(next));
  }
  return (
    <View style={styles.month}>
      <Row gap="xs">
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={CALENDAR_TEXT_SCALE}
          style={styles.title}>
          {titleOf(month)}
        </Text>
        <IconButton
          icon="back"
          label={t('calendar.previous')}
          onPress={() => turn(-1)}
        />
        <IconButton
          icon="forward"
          label={t('calendar.next')}
          onPress={() => turn(1)}
        />
      </Row>
      <View aria-hidden style={styles.weekdays}>
        {weekdays.map(name => (
          <Text
            key={name}
            variant="caption"
            tone="muted"
            centered
            maxFontSizeMultiplier={CALENDAR_TEXT_SCALE}
            style={styles.weekday}>
            {name}
          </Text>
        ))}
      </View>
      <View>
        <SelectedBand month={month} />
        <Calendar
          key={month}
          current={month}
          firstDay={firstWeekday}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={SelectableDay}
          theme={THEME}
          style={styles.grid}
        />
      </View>
    </View>
  );
});

export function MonthCalendar({
  month,
  onMonthChange,
  notesOn,
  onPick,
}: Days & Paging) {
  const date = today();
  const days = useMemo(
    () => ({notesOn, onPick, today: date}),
    [notesOn, onPick, date],
  );
  return (
    <DaysContext value={days}>
      <Month month={month} onMonthChange={onMonthChange} />
    </DaysContext>
  );
}

/** What is selected in the calendar inside it. A new range draws nothing between this and the days. */
export function CalendarRange({
  first,
  last,
  children,
}: PropsWithChildren<Range>) {
  // The ends and the band answer a tap. The days between, which could be a whole month, follow.
  const settled = useAfterPaint(useMemo(() => ({first, last}), [first, last]));
  const selection = useMemo(
    () => ({first, last, settled}),
    [first, last, settled],
  );
  return <SelectionContext value={selection}>{children}</SelectionContext>;
}

const styles = StyleSheet.create({
  month: {marginHorizontal: -space.s},
  title: {flex: 1, paddingStart: space.s},
  weekdays: {flexDirection: 'row', paddingBottom: space.xs},
  weekday: {flex: 1},
  grid: {paddingLeft: 0, paddingRight: 0},
});
