import * as z from 'zod';
import {calendarDate, id} from './values';

const balanceShape = {
  balanceDays: z
    .number()
    .nullable()
    .describe('Left after approved leave; null when unlimited.'),
  pendingDays: z.number().nonnegative().describe('Asked for and undecided.'),
};

export const leaveTypeSchema = z.object({
  id,
  name: z.string(),
  allowsHalfDay: z.boolean(),
  requiresAttachment: z.boolean(),
  allowsNegativeBalance: z.boolean(),
  countsHolidays: z.boolean().nullish(),
  countsRestDays: z.boolean().nullish(),
  ...balanceShape,
  laterBalances: z
    .array(z.object({from: calendarDate, ...balanceShape}))
    .nullish()
    .describe(
      'Later leave periods. A day is charged to the last period that starts on or before it, or else to the balance above.',
    ),
});
export type LeaveType = z.infer<typeof leaveTypeSchema>;

const holidaySchema = z.object({
  date: calendarDate,
  name: z.string(),
  afternoonOnly: z.boolean().nullish(),
});
export type Holiday = z.infer<typeof holidaySchema>;

export const workCalendarSchema = z.object({
  workingWeekdays: z
    .array(z.int().min(1).max(7))
    .describe('ISO numbers: Monday is 1.'),
  holidays: z.array(holidaySchema),
});
export type WorkCalendar = z.infer<typeof workCalendarSchema>;

export const leaveRangeShape = {
  startDate: calendarDate,
  startHalf: z.boolean().describe('The first morning is worked.'),
  endDate: calendarDate,
  endHalf: z.boolean().describe('The last afternoon is worked.'),
};

export const bookedLeaveSchema = z.object({
  requestId: id,
  leaveTypeName: z.string(),
  status: z.enum(['pending', 'approved']),
  ...leaveRangeShape,
  hasReturn: z
    .boolean()
    .describe('A pending or approved return to work exists for it.'),
});
export type BookedLeave = z.infer<typeof bookedLeaveSchema>;
