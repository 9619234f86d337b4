import {
  wholeDayCost,
  type BookedLeave,
  type LeaveCalendar as Calendar,
  type LeaveType,
} from '@companion/contract';
import {today, useResource} from '@companion/core';
import {Row, Text, themedStyles} from '@companion/ui';
import {memo, useCallback, useMemo, useState} from 'react';
import {View} from 'react-native';
import type {DayNotes} from '../../components/calendar/DayCell';
import {DayMark} from '../../components/calendar/DayMark';
import {MonthCalendar} from '../../components/calendar/MonthCalendar';
import {monthOf} from '../../components/calendar/months';
import {t} from './i18n';
import {joinCalendars, type Dates} from './leaveCalculation';
import {yearCalendar, yearOf} from './resources';

const MARKS = ['holiday', 'pending', 'approved'] as const;

function notesOf(
  date: string,
  calendar: Calendar,
  booked: BookedLeave[],
): DayNotes {
  const {workingWeekdays} = calendar;
  const isRestDay = wholeDayCost(date, {workingWeekdays, holidays: []}) === 0;
  const holiday = calendar.holidays.find(other => other.date === date);
  const own = booked.filter(
    leave => leave.startDate <= date && date <= leave.endDate,
  );
  const holidayName = holiday?.afternoonOnly
    ? t('count.halfHoliday', {name: holiday.name})
    : holiday?.name;
  return {
    isRestDay,
    isFree:
      (isRestDay || holiday !== undefined) &&
      wholeDayCost(date, calendar) === 0,
    marks: MARKS.filter(mark =>
      mark === 'holiday' ? holiday : own.some(({status}) => status === mark),
    ),
    spoken: [
      ...(isRestDay ? [t('day.rest')] : []),
      ...(holidayName ? [holidayName] : []),
      ...own.map(leave =>
        t(`day.${leave.status}`, {type: leave.leaveTypeName}),
      ),
    ],
  };
}

const Legend = memo(() => {
  const styles = useStyles();
  return (
    <Row aria-hidden wrap gap="m" style={styles.legend}>
      {(['rest', ...MARKS] as const).map(mark => (
        <Row key={mark} style={styles.entry}>
          {mark === 'rest' ? (
            <View style={styles.rest} />
          ) : (
            <DayMark mark={mark} />
          )}
          <Text variant="small" tone="muted">
            {t(`legend.${mark}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
});

interface LeaveCalendarProps extends Dates {
  type: LeaveType | undefined;
  booked: BookedLeave[];
  onPick(date: string): void;
}

/** A month with its rest days, its holidays and the employee's own leave. */
export const LeaveCalendar = memo(
  ({startDate, endDate, type, booked, onPick}: LeaveCalendarProps) => {
    const [month, setMonth] = useState(() => monthOf(startDate || today()));
    // It turns to a date that is typed. One that is tapped is in view already.
    const [seen, setSeen] = useState({startDate, endDate});
    if (seen.startDate !== startDate || seen.endDate !== endDate) {
      setSeen({startDate, endDate});
      const changed = seen.startDate === startDate ? endDate : startDate;
      if (changed) {
        setMonth(monthOf(changed));
      }
    }

    const thisYear = useResource(yearCalendar, yearOf(today())).value;
    const shownYear = useResource(yearCalendar, yearOf(month)).value;
    const calendar = useMemo(
      () => joinCalendars([shownYear], thisYear, type),
      [shownYear, thisYear, type],
    );
    const notesOn = useCallback(
      (date: string) => notesOf(date, calendar, booked),
      [calendar, booked],
    );
    return (
      <View>
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          first={startDate}
          last={endDate < startDate ? undefined : endDate}
          notesOn={notesOn}
          onPick={onPick}
        />
        <Legend />
      </View>
    );
  },
);

const useStyles = themedStyles(({neutral}) => ({
  legend: {justifyContent: 'center', marginTop: 4},
  entry: {gap: 6},
  rest: {width: 14, height: 14, borderRadius: 4, backgroundColor: neutral.fill},
}));
