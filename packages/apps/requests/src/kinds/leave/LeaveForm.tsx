import type {BookedLeave} from '@companion/contract';
import {useAppDispatch, useResource} from '@companion/core';
import {Notice, Panel, Row, useAfterPaint} from '@companion/ui';
import {useCallback, useEffect, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {bookedLeave} from '../../api/bookedLeave';
import {CalendarRange} from '../../components/calendar/MonthCalendar';
import {FormFrame} from '../../forms/FormFrame';
import type {FormProps} from '../Kind';
import {validateLeave} from './leaveValidation';
import {DurationBreakdown} from './DurationBreakdown';
import {DurationLine} from './DurationLine';
import {ReasonAndAttachmentFields} from './ReasonAndAttachmentFields';
import {LeaveCalendar} from './LeaveCalendar';
import {LeaveTypeSelect} from './LeaveTypeSelect';
import {OthersOff, OthersOffLine} from './OthersOff';
import {refreshCalendars} from './resources';
import {UnavailableTypes, type LeaveTypeList} from './UnavailableTypes';
import {useDroppedHalfNote} from './useDroppedHalfNote';
import {RangeEnd} from './RangeEnd';
import {readDates} from './leaveCalculation';
import {useLeaveCalculation} from './useLeaveCalculation';
import {useShownMonth} from './useShownMonth';
import type {LeaveValues} from './values';

const NO_LEAVE: BookedLeave[] = [];

/** Values that a tap on the calendar gave. */
const fromTaps = new WeakSet<LeaveValues>();

/** A tap chooses one day, and a tap on a later one stretches it. Any other tap starts again. */
function withTappedDay(values: LeaveValues, date: string): LeaveValues {
  const {startDate, endDate} = readDates(values.start, values.end);
  const isOpenEnded =
    startDate !== '' && (endDate === '' || endDate === startDate);
  return isOpenEnded && date > startDate
    ? {...values, end: date, endHalf: false}
    : {...values, start: date, end: date, startHalf: false, endHalf: false};
}

export function LeaveForm({
  form,
  setup: {items: types, unavailable},
}: FormProps<LeaveValues, LeaveTypeList>) {
  const {values, problems, change, touch, attachFile} = form;
  const type = types.find(({id}) => id === values.leaveTypeId);
  const dispatch = useAppDispatch();
  const bookedView = useResource(bookedLeave, undefined);
  const {value: {items: booked = NO_LEAVE} = {}, refresh} = bookedView;
  useEffect(() => {
    void refresh();
    void dispatch(refreshCalendars());
  }, [refresh, dispatch]);

  const {leaveCalculation, firstView, lastView} = useLeaveCalculation(
    values,
    type,
  );
  const views = useMemo(
    () => [bookedView, firstView, lastView],
    [bookedView, firstView, lastView],
  );
  const {startDate, endDate} = leaveCalculation.range;
  const [month, setMonth] = useShownMonth(leaveCalculation.range);
  const validation = useMemo(
    () => validateLeave(leaveCalculation, values, problems, booked),
    [leaveCalculation, values, problems, booked],
  );
  // The range and the footer answer a tap, and the page follows. Typed text cannot wait, so then only what explains the count does.
  const explained = useAfterPaint(leaveCalculation);
  const isPageFrozen = fromTaps.has(values) && explained !== leaveCalculation;
  const droppedHalfNote = useDroppedHalfNote(form, leaveCalculation);
  const pick = useCallback(
    (date: string) =>
      change(current => {
        const next = withTappedDay(current, date);
        fromTaps.add(next);
        return next;
      }),
    [change],
  );

  return (
    <CalendarRange
      first={startDate}
      last={endDate < startDate ? undefined : endDate}>
      <FormFrame
        isPageFrozen={isPageFrozen}
        form={form}
        views={views}
        isBlocked={validation.isBlocked}
        footerSummary={
          <DurationLine
            leaveCalculation={leaveCalculation}
            validation={validation}
            changeNote={droppedHalfNote}>
            <OthersOffLine range={explained.range} />
          </DurationLine>
        }>
        <Panel>
          <LeaveTypeSelect
            types={types}
            value={values.leaveTypeId}
            days={explained.count.days}
            change={change}
          />
          <UnavailableTypes unavailable={unavailable} />
          <LeaveCalendar
            month={month}
            onMonthChange={setMonth}
            type={type}
            booked={booked}
            onPick={pick}
          />
          <Row wrap gap="m" style={styles.ends}>
            {(['start', 'end'] as const).map(end => (
              <RangeEnd
                key={end}
                end={end}
                text={values[end]}
                error={form.errorOf(end)}
                isHalf={
                  type?.allowsHalfDay
                    ? leaveCalculation.range[`${end}Half`]
                    : undefined
                }
                canHalve={leaveCalculation.canHalve[end]}
                change={change}
                touch={touch}
              />
            ))}
          </Row>
        </Panel>
        {/* Those that the footer has no room for. */}
        {validation.warnings.slice(validation.blocker ? 0 : 1).map(warning => (
          <Notice key={warning} announced tone="waiting" message={warning} />
        ))}
        <DurationBreakdown leaveCalculation={explained} booked={booked} />
        <OthersOff range={explained.range} />
        <ReasonAndAttachmentFields
          reason={values.reason}
          reasonError={problems.reason?.message}
          attachment={values.attachment}
          needsAttachment={type?.requiresAttachment}
          change={change}
          attachFile={attachFile}
        />
      </FormFrame>
    </CalendarRange>
  );
}

const styles = StyleSheet.create({ends: {alignItems: 'flex-start'}});
