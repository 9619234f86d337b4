import fc from 'fast-check';
import {readDate, unusualDate} from '../src';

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

const today = '2027-01-06';

test.each(
  [
    ['1.4.2027', 'DMY', '2027-04-01'],
    ['1.4.2027', 'MDY', '2027-01-04'],
    ['1.4.2027', 'YMD', 'ambiguous'],
    ['1.4.2027', undefined, 'ambiguous'],
    ['15.3.27', 'DMY', '2027-03-15'],
    ['3/15/27', 'MDY', '2027-03-15'],
    ['27/3/15', 'YMD', '2027-03-15'],
    ['15.3.85', 'DMY', '1985-03-15'],
    ['15 March', 'DMY', '2027-03-15'],
    ['Mar 15, 27', 'DMY', '2027-03-15'],
    ['1.4.', 'DMY', '2027-04-01'],
    ['4月1日', 'YMD', '2027-04-01'],
    ['28 Dec', 'DMY', '2026-12-28'],
    ['15 August', 'DMY', '2027-08-15'],
    ['15 August', 'DMY', '2026-08-15', 'past'],
    ['15 March', 'DMY', '2027-03-15', 'past'],
    ['2027-04-01', 'DMY', '2027-04-01'],
    ['31.4.27', 'DMY', 'noSuchDay'],
    ['29 Feb', 'DMY', 'noSuchDay'],
    ['15.3.202', 'DMY', 'notADate'],
  ].map(([text, order, result, tense = 'future']) => [
    text,
    order,
    result,
    tense,
  ]),
)(
  '%j, where the order is %s, gives %s for the %s',
  (text, order, result, tense) => {
    const {date, problem} = readDate(text, {order, today, tense});
    expect(date ?? problem).toBe(result);
  },
);

test('hints never change a date that is read without them', () => {
  const part = fc.oneof(fc.nat(32), fc.constantFrom(2027, 'mar', 'mon'));
  const orders = fc.constantFrom('DMY', 'MDY', 'YMD', undefined);
  fc.assert(
    fc.property(
      fc.array(part, {minLength: 3, maxLength: 4}),
      orders,
      (parts, order) => {
        const text = parts.join('.');
        const hinted = readDate(text, {order, today, tense: 'future'}).date;
        expect([undefined, hinted]).toContain(readDate(text).date);
      },
    ),
    {seed: 20270106, numRuns: 2000},
  );
});

test.each([
  ['2026-02-09', 'future', 'longPast'],
  ['2026-12-01', 'future', undefined],
  ['2028-03-01', 'future', undefined],
  ['2072-01-06', 'future', 'farOff'],
  ['2027-01-20', 'past', undefined],
  ['2027-12-28', 'past', 'farOff'],
])('%s, in a field for the %s, is %s', (date, tense, warning) => {
  expect(unusualDate(date, today, tense)).toBe(warning);
});
