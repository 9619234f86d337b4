import fc from 'fast-check';
import {readDate} from '../src';

test.each([
  '2027-01-26',
  ' 2027/1/26 ',
  '2027. 1. 26.',
  '20270126',
  '2027年1月26日',
  '٢٠٢٧-٠١-٢٦',
  '٢٦\u200f/١\u200f/٢٠٢٧',
  '26 Jan 2027',
  '26-JAN-2027',
  '26jan2027',
  '26th January, 2027',
  'Jan. 26, 2027',
  'Tue 26 Jan 2027',
  'Tuesday, January 26, 2027',
  '26th of January 2027',
  '26/01/2027',
  '26.1.2027',
  '1/26/2027',
])('reads %j', text => {
  expect(readDate(text)).toEqual({date: '2027-01-26'});
});

test.each([
  ['03/03/2027', {date: '2027-03-03'}],
  ['1 August 2027', {date: '2027-08-01'}],
  ['2 Sept 2027', {date: '2027-09-02'}],
  ['29 Feb 2028', {date: '2028-02-29'}],
  [' ', {problem: 'required'}],
  ['01/02/2027', {problem: 'ambiguous'}],
  ['1.2.2027', {problem: 'ambiguous'}],
  ['29 Feb 2027', {problem: 'noSuchDay'}],
  ['2027-13-01', {problem: 'noSuchDay'}],
  ['31/04/2027', {problem: 'noSuchDay'}],
  ['۱۴۰۵/۱۰/۱۶', {problem: 'yearOutOfRange'}],
  ['26/1/2570', {problem: 'yearOutOfRange'}],
  ['26/01/27', {problem: 'notADate'}],
  ['Mon 26 Jan 2027', {problem: 'wrongWeekday'}],
  ['26 Jan', {problem: 'notADate'}],
  ['6 Ju 2027', {problem: 'notADate'}],
  ['6 Janx 2027', {problem: 'notADate'}],
  ['2027-01-26T23:00Z', {problem: 'notADate'}],
])('%j gives %j', (text, reading) => {
  expect(readDate(text)).toEqual(reading);
});

test('a date as a locale writes it is read right or called ambiguous', () => {
  const formats = ['en-GB', 'en-US', 'de', 'sv', 'ja', 'ko', 'ar-EG'].map(
    locale => new Intl.DateTimeFormat(locale, {timeZone: 'UTC'}),
  );
  fc.assert(
    fc.property(fc.nat(40_000), offset => {
      const day = new Date(Date.UTC(1950, 0, 1 + offset));
      const right = [{date: day.toISOString().slice(0, 10)}];
      if (day.getUTCDate() <= 12) {
        right.push({problem: 'ambiguous'});
      }
      for (const format of formats) {
        expect(right).toContainEqual(readDate(format.format(day)));
      }
    }),
    {seed: 20270106, numRuns: 200},
  );
});
