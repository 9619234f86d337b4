import {MAX_COMMENT_LENGTH} from '@companion/contract';
import {formatLeaveRange, today} from '@companion/core';
import {choiceRule, dateRule, problemsIn, textRule} from '../../forms/rules';
import {defineKind, type Kind} from '../Kind';
import {formatDays} from './formatDays';
import {t} from './i18n';
import {joinCalendars} from './joinCalendars';
import {LeaveDetails} from './LeaveDetails';
import {LeaveForm} from './LeaveForm';
import {readDates, calculateLeave, yearsOf} from './leaveCalculation';
import {fetchCalendars, leaveTypes, yearCalendar, yearOf} from './resources';
import {leaveValuesSchema, type LeaveValues} from './values';

type Peek = Parameters<Kind['toPayload']>[1]['peek'];

const FIELD_RULES = {
  start: dateRule(t('start')),
  end: dateRule(t('end')),
  reason: textRule(t('reason'), MAX_COMMENT_LENGTH),
};

function calculateDraft(values: LeaveValues, peek: Peek) {
  const type = peek(leaveTypes, undefined)?.items.find(
    ({id}) => id === values.leaveTypeId,
  );
  const dates = readDates(values.start, values.end);
  const years = [...new Set([yearOf(today()), ...yearsOf(dates)])];
  const calendar = joinCalendars(
    years.map(year => [year, peek(yearCalendar, year)]),
    type,
  );
  return calculateLeave(dates, values, type, calendar);
}

export const leave = defineKind({
  name: 'leave',
  icon: 'leave',
  label: t('label'),
  hint: t('hint'),
  setup: leaveTypes,
  prefetch: fetchCalendars,

  valuesSchema: leaveValuesSchema,
  blank: ({items}): LeaveValues => ({
    leaveTypeId: items[0]?.id ?? '',
    start: '',
    startHalf: false,
    end: '',
    endHalf: false,
    reason: '',
  }),
  check: (values, {items}) =>
    problemsIn(
      {
        leaveTypeId: choiceRule(
          t('type'),
          items.map(({id}) => id),
        ),
        ...FIELD_RULES,
      },
      values,
    ),
  filesOf: ({attachment}) => [attachment],
  Form: LeaveForm,

  toPayload(values, {peek, uriOf}) {
    const {type, range, count} = calculateDraft(values, peek);
    return {
      ...range,
      leaveTypeId: values.leaveTypeId,
      leaveTypeName: type?.name ?? '',
      durationDays: count.total,
      reason: values.reason.trim(),
      attachmentUri: uriOf(values.attachment),
      attachmentName: values.attachment?.name,
    };
  },
  fromPayload: ({attachmentUri: uri, attachmentName: name, ...payload}) => ({
    leaveTypeId: payload.leaveTypeId,
    start: payload.startDate,
    startHalf: payload.startHalf,
    end: payload.endDate,
    endHalf: payload.endHalf,
    reason: payload.reason,
    attachment: uri ? {uri, name: name || t('attachment')} : undefined,
  }),
  summarise: ({leaveTypeName, durationDays, ...range}) => ({
    title: leaveTypeName,
    figure: durationDays ? formatDays(durationDays) : undefined,
    line:
      range.startDate && range.startDate <= range.endDate
        ? formatLeaveRange(range)
        : undefined,
  }),
  summariseDraft(values, {peek}) {
    const {count, isEstimate} = calculateDraft(values, peek);
    const duration = count.total > 0 ? formatDays(count.total) : undefined;
    return {
      figure:
        duration && isEstimate ? t('duration.estimate', {duration}) : duration,
    };
  },
  Details: LeaveDetails,
  describeAdjustment: (sent, filed) =>
    sent.durationDays === filed.durationDays
      ? undefined
      : t('recounted', {
          sent: formatDays(sent.durationDays),
          filed: formatDays(filed.durationDays),
        }),
});
