import type {BookedLeave, LeaveType} from '@companion/contract';
import {formatDate, useResource} from '@companion/core';
import {Notice, Panel, Row} from '@companion/ui';
import {useCallback, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {bookedLeave} from '../../api/bookedLeave';
import {FormFrame} from '../../forms/FormFrame';
import type {FormProps} from '../Kind';
import {validateLeave} from './leaveValidation';
import {DurationBreakdown} from './DurationBreakdown';
import {DurationLine} from './DurationLine';
import {ReasonAndAttachmentFields} from './ReasonAndAttachmentFields';
import {LeaveCalendar} from './LeaveCalendar';
import {LeaveTypeSelect} from './LeaveTypeSelect';
import {RangeEnd} from './RangeEnd';
import {readDates} from './leaveCalculation';
import {useLeaveCalculation} from './useLeaveCalculation';
import type {LeaveValues} from './values';

const NO_LEAVE: BookedLeave[] = [];

/** A tap chooses one day, and a tap on a later one stretches it. Any other tap starts again. */
function withTappedDay(values: LeaveValues, date: string): LeaveValues {
  const {startDate, endDate} = readDates(values.start, values.end);
  const text = formatDate(date);
  const isOpenEnded =
    startDate !== '' && (endDate === '' || endDate === startDate);
  return isOpenEnded && date > startDate
    ? {...values, end: text, endHalf: false}
    : {...values, start: text, end: text, startHalf: false, endHalf: false};
}

export function LeaveForm({
  form,
  setup: {items: types},
}: FormProps<LeaveValues, {items: LeaveType[]}>) {
  const {values, problems, change, touch, attachFile} = form;
  const type = types.find(({id}) => id === values.leaveTypeId);
  const {value: {items: booked = NO_LEAVE} = {}, refresh} = useResource(
    bookedLeave,
    undefined,
  );
  useEffect(() => {
    void refresh();
  }, [refresh]);

  const leaveCalculation = useLeaveCalculation(values, type);
  const validation = validateLeave(leaveCalculation, values, problems, booked);
  const {startDate, endDate, startHalf, endHalf} = leaveCalculation.range;
  // A date that is half typed has not yet lost its half day.
  const hasStrayHalf =
    startDate !== '' &&
    endDate !== '' &&
    (startHalf !== values.startHalf || endHalf !== values.endHalf);
  useEffect(() => {
    if (hasStrayHalf) {
      change({startHalf, endHalf});
    }
  }, [hasStrayHalf, startHalf, endHalf, change]);
  const pick = useCallback(
    (date: string) => change(current => withTappedDay(current, date)),
    [change],
  );

  return (
    <FormFrame
      form={form}
      isBlocked={validation.isBlocked}
      footerSummary={
        <DurationLine
          leaveCalculation={leaveCalculation}
          validation={validation}
        />
      }>
      <Panel>
        <LeaveTypeSelect
          types={types}
          value={values.leaveTypeId}
          date={startDate}
          change={change}
        />
        <LeaveCalendar
          startDate={startDate}
          endDate={endDate}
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
      {validation.warnings.slice(validation.blocker ? 0 : 1).map(warning => (
        <Notice key={warning} announced tone="waiting" message={warning} />
      ))}
      <DurationBreakdown leaveCalculation={leaveCalculation} />
      <ReasonAndAttachmentFields
        reason={values.reason}
        reasonError={problems.reason?.message}
        attachment={values.attachment}
        needsAttachment={type?.requiresAttachment}
        change={change}
        attachFile={attachFile}
      />
    </FormFrame>
  );
}

const styles = StyleSheet.create({ends: {alignItems: 'flex-start'}});
