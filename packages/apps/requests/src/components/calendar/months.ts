import moment from 'moment';

/** A month goes by its first day. */
export const monthOf = (date: string) => `${date.slice(0, 7)}-01`;

export const monthsAfter = (month: string, count: number) =>
  moment.utc(month).add(count, 'months').format('YYYY-MM-DD');
