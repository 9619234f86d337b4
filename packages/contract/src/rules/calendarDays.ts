// These run on every tap, where moment's parser would cost more than the count.
// A date alone is read as UTC, which has no clock changes, so it is the same day on every phone.
const DAY_MS = 86_400_000;

const dateOf = (day: Date) => day.toISOString().slice(0, 10);

export const isCalendarDate = (date: string) =>
  /^\d{4}-(0[1-9]|1[0-2])-\d\d$/.test(date) &&
  new Date(date).getUTCDate() === Number(date.slice(8));

export const daysFrom = (start: string, end: string) =>
  (Date.parse(end) - Date.parse(start)) / DAY_MS;

export const dayAfter = (date: string) =>
  dateOf(new Date(Date.parse(date) + DAY_MS));

/** Monday is 1. */
export const weekdayOf = (date: string) => new Date(date).getUTCDay() || 7;

/** Both ends included. It formats once a month. */
export function datesBetween(start: string, end: string) {
  const day = new Date(start);
  let month = start.slice(0, 8);
  return Array.from({length: daysFrom(start, end) + 1}, () => {
    const number = day.getUTCDate();
    month = number === 1 ? dateOf(day).slice(0, 8) : month;
    day.setUTCDate(number + 1);
    return month + String(number).padStart(2, '0');
  });
}
