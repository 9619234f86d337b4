import * as z from 'zod';
import {calendarDate, id, listOf, openEnum} from './values';

const balanceShape = {
  balanceDays: z
    .number()
    .nullable()
    .describe('Left after approved leave; null when unlimited.'),
  pendingDays: z.number().nonnegative().describe('Asked for and undecided.'),
  lapsing: z
    .array(
      z.object({
        days: z.number().nonnegative(),
        lastDay: calendarDate.describe(
          'The last date that they can be used for.',
        ),
        pendingDays: z
          .number()
          .nonnegative()
          .nullish()
          .describe('How many of them pending leave would use.'),
      }),
    )
    .nullish()
    .describe(
      'The parts of `balanceDays` that lapse. Those that lapse soonest are used first.',
    ),
};

export const leaveTypeSchema = z.object({
  id,
  name: z.string(),
  allowsHalfDay: z.boolean(),
  requiresAttachment: z.boolean(),
  allowsNegativeBalance: z.boolean(),
  countsHolidays: z.boolean().nullish(),
  countsRestDays: z.boolean().nullish(),
  countsHalfDaysInFull: z
    .boolean()
    .nullish()
    .describe('A day of which only half is worked costs a whole day.'),
  ...balanceShape,
  laterBalances: z
    .array(
      z.object({
        from: calendarDate,
        ...balanceShape,
        carriedDays: z
          .number()
          .nonnegative()
          .nullish()
          .describe(
            'How many of its `balanceDays` are what is left of the period before. A leave across both cannot use them twice.',
          ),
      }),
    )
    .nullish()
    .describe(
      'Later leave periods. A day is charged to the last period that starts on or before it, or else to the balance above.',
    ),
});
export type LeaveType = z.infer<typeof leaveTypeSchema>;

export const leaveTypeListSchema = listOf(leaveTypeSchema).extend({
  unavailable: z
    .array(z.object({name: z.string(), reason: z.string()}))
    .nullish()
    .describe('Types that can be asked for only in the ERP, and why.'),
});

const holidaySchema = z.object({
  date: calendarDate,
  name: z.string(),
  afternoonOnly: z.boolean().nullish(),
});
export type Holiday = z.infer<typeof holidaySchema>;

export const workingWeekdaysSchema = z
  .array(z.int().min(1).max(7))
  .describe('ISO numbers: Monday is 1.');

const scheduleSchema = z.object({
  from: calendarDate,
  mornings: workingWeekdaysSchema,
  afternoons: workingWeekdaysSchema,
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const workCalendarSchema = z.object({
  workingWeekdays: workingWeekdaysSchema,
  schedules: z
    .array(scheduleSchema)
    .nullish()
    .describe(
      'A day follows the last schedule that starts on or before it, or else `workingWeekdays`.',
    ),
  holidays: z.array(holidaySchema),
});
export type WorkCalendar = z.infer<typeof workCalendarSchema>;

export const leaveRangeShape = {
  startDate: calendarDate,
  startHalf: z.boolean().describe('The first morning is worked.'),
  endDate: calendarDate,
  endHalf: z.boolean().describe('The last afternoon is worked.'),
};

export const absenceSchema = z
  .object({name: z.string(), ...leaveRangeShape})
  .describe('A colleague’s time off. It never says why.');
export type Absence = z.infer<typeof absenceSchema>;

export const bookedLeaveSchema = z.object({
  requestId: id,
  leaveTypeName: z.string(),
  status: openEnum(z.enum(['pending', 'approved'])),
  ...leaveRangeShape,
  hasReturn: z
    .boolean()
    .describe('A pending or approved return to work exists for it.'),
});
export type BookedLeave = z.infer<typeof bookedLeaveSchema>;
