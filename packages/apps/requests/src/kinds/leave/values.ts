import * as z from 'zod';
import {draftFileSchema} from '../../state/draftFiles';

export const leaveValuesSchema = z.object({
  leaveTypeId: z.string(),
  start: z.string(),
  startHalf: z.boolean(),
  end: z.string(),
  endHalf: z.boolean(),
  reason: z.string(),
  attachment: draftFileSchema.optional(),
});
export type LeaveValues = z.infer<typeof leaveValuesSchema>;
