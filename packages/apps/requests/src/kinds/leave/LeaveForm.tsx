import type {BookedLeave, LeaveType} from '@companion/contract';
import {formatDate, useResource} from '@companion/core';
import {Notice, Panel, Row} from '@companion/ui';
import {useCallback, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {bookedLeave} from '../../api/bookedLeave';
import {FormFrame} from '../../forms/FormFrame';
import type {FormProps} from '../Kind';
import {cautionsOf} from './cautions';
import {CountExplained} from './CountExplained';
import {DurationLine} from './DurationLine';
import {Grounds} from './Grounds';
import {LeaveCalendar} from './LeaveCalendar';
import {LeaveTypeSelect} from './LeaveTypeSelect';
import {RangeEnd} from './RangeEnd';
import {readDates} from './reckoning';
import {useReckoning} from './useReckoning';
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
  const {values, problems, change, touch, keep} = form;
  const type = types.find(({id}) => id === values.leaveTypeId);
  const {value: {items: booked = NO_LEAVE} = {}, refresh} = useResource(
    bookedLeave,
    undefined,
  );
  useEffect(() => {
    void refresh();
  }, [refresh]);

  const reckoning = useReckoning(values, type);
  const cautions = cautionsOf(reckoning, values, problems, booked);
  const {startDate, endDate, startHalf, endHalf} = reckoning.range;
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
      isBlocked={cautions.isBlocked}
      tally={<DurationLine reckoning={reckoning} cautions={cautions} />}>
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
                type?.allowsHalfDay ? reckoning.range[`${end}Half`] : undefined
              }
              canHalve={reckoning.canHalve[end]}
              change={change}
              touch={touch}
            />
          ))}
        </Row>
      </Panel>
      {cautions.warnings.slice(cautions.blocker ? 0 : 1).map(warning => (
        <Notice key={warning} announced tone="waiting" message={warning} />
      ))}
      <CountExplained reckoning={reckoning} />
      <Grounds
        reason={values.reason}
        reasonError={problems.reason?.message}
        attachment={values.attachment}
        needsAttachment={type?.requiresAttachment}
        change={change}
        keep={keep}
      />
    </FormFrame>
  );
}

const styles = StyleSheet.create({ends: {alignItems: 'flex-start'}});
