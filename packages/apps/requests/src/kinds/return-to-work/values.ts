import {
  canReturnFrom,
  MAX_COMMENT_LENGTH,
  returnToWorkProblem,
  type BookedLeave,
} from '@companion/contract';
import {formatDate, formatDateRange} from '@companion/core';
import * as z from 'zod';
import {
  choiceRule,
  dateRule,
  problemsIn,
  rule,
  textRule,
} from '../../forms/rules';
import {t} from './i18n';

export const returnValuesSchema = z.object({
  leaveRequestId: z.string(),
  returnDate: z.string(),
  notes: z.string(),
});
export type ReturnValues = z.infer<typeof returnValuesSchema>;

export const describeLeave = (type: string, start: string, end: string) =>
  t('leave.option', {type, dates: formatDateRange(start, end)});

export function checkReturn(
  values: ReturnValues,
  {items}: {items: BookedLeave[]},
) {
  const leave = items.find(
    ({requestId}) => requestId === values.leaveRequestId,
  );
  const offered = items.filter(canReturnFrom).map(({requestId}) => requestId);
  return problemsIn(
    {
      leaveRequestId: leave?.hasReturn
        ? rule(t('leave'), () => t('alreadyReturned'))
        : choiceRule(t('leave'), offered),
      returnDate: dateRule(
        t('returnDate'),
        returnDate =>
          leave &&
          returnToWorkProblem(leave, {...values, returnDate}) ===
            'beforeLeaveStart' &&
          t('beforeLeaveStart', {date: formatDate(leave.startDate)}),
      ),
      notes: textRule(t('notes'), MAX_COMMENT_LENGTH),
    },
    values,
  );
}
