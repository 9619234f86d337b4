import {daysFrom} from './calendarDays';

/** Whether a field is mostly for days to come, as leave is, or for days gone by, as an expense is. */
export type DateTense = 'future' | 'past';

/** How far a date may usually lie on the other side of today: a quarter. */
export const USUAL_DAYS = 92;
const USUAL_DAYS_TO_PLAN = 549;

/** A date that is more likely a slip than meant. It is worth a warning, and blocks nothing. */
export function unusualDate(date: string, today: string, tense: DateTense) {
  const ahead = daysFrom(today, date);
  if (ahead < -USUAL_DAYS) {
    return 'longPast';
  }
  return ahead > (tense === 'future' ? USUAL_DAYS_TO_PLAN : USUAL_DAYS)
    ? 'farOff'
    : undefined;
}
