import type {ApprovalItem} from '@companion/contract';
import {formatDay} from '@companion/core';
import type {IconName} from '@companion/ui';
import moment from 'moment';
import {amountOf, formatDays} from '../components/format';
import {t} from './i18n';

const CATEGORY_ICONS = new Map<ApprovalItem['category'], IconName>([
  ['purchase', 'purchase'],
  ['invoice', 'invoice'],
  ['expense', 'receipt'],
  ['leave', 'leave'],
  ['form', 'form'],
]);

export const iconOf = ({category}: ApprovalItem) =>
  CATEGORY_ICONS.get(category) ?? 'document';

/** What it is for. */
export const titleOf = ({subject, leave, docType}: ApprovalItem) =>
  subject?.trim() || leave?.leaveTypeName || docType;

/** The one figure that matters: an amount, or a leave's days. */
export const figureOf = (item: ApprovalItem) =>
  amountOf(item) ??
  (item.leave ? formatDays(item.leave.durationDays) : undefined);

const TWO_DAYS_AND_A_CLOCK_CHANGE = 49 * 3_600_000;

/** "Due today" or "Due tomorrow", until it is overdue. */
export function dueSoonOf({status, dueAt}: ApprovalItem, now: number) {
  const due = Date.parse(dueAt ?? '');
  return status === 'pending' &&
    due >= now &&
    // Rules out most rows without the cost of a calendar.
    due - now < TWO_DAYS_AND_A_CLOCK_CHANGE &&
    moment(now).add(1, 'day').isSameOrAfter(due, 'day')
    ? t('card.due', {day: formatDay(due, now)})
    : undefined;
}
