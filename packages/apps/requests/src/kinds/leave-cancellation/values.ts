import {
  MAX_COMMENT_LENGTH,
  type BookedLeave,
  type FiledLeave,
} from '@companion/contract';
import {today} from '@companion/core';
import * as z from 'zod';
import {problemsIn, rule, textRule} from '../../forms/rules';
import {t} from './i18n';

// It names its leave, so that the draft reads the same with nothing cached.
export const cancellationValuesSchema = z.object({
  leaveRequestId: z.string(),
  leaveTypeName: z.string(),
  leaveStartDate: z.string(),
  leaveEndDate: z.string(),
  durationDays: z.number(),
  /** Absent if the ERP did not say. */
  atOnce: z.boolean().optional(),
  reason: z.string(),
});
export type CancellationValues = z.infer<typeof cancellationValuesSchema>;

export const cancellationOf = ({
  id,
  payload,
  cancelsAtOnce,
}: FiledLeave): CancellationValues => ({
  leaveRequestId: id,
  leaveTypeName: payload.leaveTypeName,
  leaveStartDate: payload.startDate,
  leaveEndDate: payload.endDate,
  durationDays: payload.durationDays,
  atOnce: cancelsAtOnce ?? undefined,
  reason: '',
});

export const checkCancellation = (
  values: CancellationValues,
  {items}: {items: BookedLeave[]},
) =>
  problemsIn(
    {
      leaveRequestId: rule(t('leave'), id =>
        items.some(({requestId}) => requestId === id)
          ? values.leaveStartDate <= today() && t('hasBegun')
          : t('notBooked'),
      ),
      reason: textRule(t('reason'), MAX_COMMENT_LENGTH),
    },
    values,
  );
