import {MAX_COMMENT_LENGTH} from '@companion/contract';
import {formatDate, formatDateRange, today} from '@companion/core';
import {choiceRule, dateRule, problemsIn, textRule} from '../../forms/rules';
import {defineKind} from '../Kind';
import {formatDays} from './formatDays';
import {t} from './i18n';
import {LeaveDetails} from './LeaveDetails';
import {LeaveForm} from './LeaveForm';
import {
  joinCalendars,
  readDates,
  calculateLeave,
  yearsOf,
} from './leaveCalculation';
import {fetchCalendars, leaveTypes, yearCalendar, yearOf} from './resources';
import {leaveValuesSchema, type LeaveValues} from './values';

const FIELD_RULES = {
  start: dateRule(t('start')),
  end: dateRule(t('end')),
  reason: textRule(t('reason'), MAX_COMMENT_LENGTH),
};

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
    const type = peek(leaveTypes, undefined)?.items.find(
      ({id}) => id === values.leaveTypeId,
    );
    const dates = readDates(values.start, values.end);
    const calendarOf = (year: number) => peek(yearCalendar, year);
    const calendar = joinCalendars(
      yearsOf(dates).map(calendarOf),
      calendarOf(yearOf(today())),
      type,
    );
    const {range, count} = calculateLeave(dates, values, type, calendar);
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
    start: formatDate(payload.startDate),
    startHalf: payload.startHalf,
    end: formatDate(payload.endDate),
    endHalf: payload.endHalf,
    reason: payload.reason,
    attachment: uri ? {uri, name: name || t('attachment')} : undefined,
  }),
  summarise: ({leaveTypeName, durationDays, startDate, endDate}) => ({
    title: leaveTypeName,
    figure: durationDays ? formatDays(durationDays) : undefined,
    line:
      startDate && startDate <= endDate
        ? formatDateRange(startDate, endDate)
        : undefined,
  }),
  Details: LeaveDetails,
  describeAdjustment: (sent, filed) =>
    sent.durationDays === filed.durationDays
      ? undefined
      : t('recounted', {
          sent: formatDays(sent.durationDays),
          filed: formatDays(filed.durationDays),
        }),
});
