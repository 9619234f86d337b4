import fc from 'fast-check';
import {
  bothReadings,
  commentProblem,
  formatAmount,
  formatDecimal,
  readAmount,
  readNumber,
  sumAmounts,
  writeNumber,
} from '../src';

const settings = {seed: 20270106, numRuns: 500};
const each = table =>
  test.each(
    Object.entries(table).flatMap(([result, texts]) =>
      texts.map(text => [text, result]),
    ),
  );
const POINT = {decimal: '.', grouping: ','};
const COMMA = {decimal: ',', grouping: '.'};
const cents = value => (value / 100).toFixed(2);

describe('readAmount', () => {
  each({
    '12.50': [
      '12.5',
      '12,50',
      ' 12.50 ',
      '١٢٫٥٠',
      '۱۲٫۵',
      '١٢،٥',
      '१२.५',
      '１２．５',
      '𝟣𝟤.𝟧',
      '+012.5',
      '\u200f12,5\u00a0',
    ],
    '1234.50': [
      '1,234.50',
      '1.234,50',
      '1 234,50',
      '1\u202f234,5',
      "1'234.50",
      '1’234.50',
      '١٬٢٣٤٫٥',
      '1234.500',
    ],
    '1234567.00': ['1,234,567', '1.234.567', '12,34,567', '1,234,567.'],
    '1234.00': ['1 234', '١٬٢٣٤', '1234,'],
    '0.50': ['.5', ',50', '0.500'],
  })('reads %j as %s', (text, amount) => {
    expect(readAmount(text, 'EUR')).toEqual({amount});
  });

  each({
    required: ['', '  ', '\u200e'],
    ambiguous: ['1,234', '1.235', '12.500', '١,٢٣٤'],
    tooManyDecimals: ['0.125', '1234.567', '1,2345', '١٫٢٣٥'],
    notPositive: ['0', '0,00', '-5', '−5', '-0'],
    notANumber: ['1e3', '12abc', '.', '-', '10²', '½', '0x10', '5-', '(5)'],
    badGrouping: [
      '1,23.50',
      '12 50',
      '1..5',
      '1.2.3',
      '1,234,56',
      '1234,567.00',
      '1,234 567.00',
      '0,123,456',
      '1.23.456',
      '12,5 0',
    ],
    tooManyDigits: ['1000000000000000'],
  })('refuses %j as %s', (text, problem) => {
    expect(readAmount(text, 'EUR')).toEqual({problem});
  });

  test('refuses a pasted page', () => {
    expect(readAmount('1,'.repeat(1e6), 'EUR').problem).toBe('tooManyDigits');
  });

  test.each([
    ['100.50', 'JPY', {problem: 'noDecimals'}],
    ['100.50', 'jpy', {problem: 'noDecimals'}],
    ['100.00', 'JPY', {amount: '100'}],
    ['1,200,000', 'JPY', {amount: '1200000'}],
    ['1.25', 'KWD', {amount: '1.25'}],
    ['0.255', 'KWD', {problem: 'tooManyDecimals'}],
    ['7', 'ZZZ', {amount: '7.00'}],
    ['$90.28', 'USD', {amount: '90.28'}],
    ['US$ 90.28', 'USD', {amount: '90.28'}],
    ['$.50', 'USD', {amount: '0.50'}],
    ['90,28 €', 'EUR', {amount: '90.28'}],
    ['90eur', 'EUR', {amount: '90.00'}],
    ['EUR 1,234.50', 'EUR', {amount: '1234.50'}],
    ['kr. 50', 'DKK', {amount: '50.00'}],
    ['١٢٫٥ د.إ', 'AED', {amount: '12.50'}],
    ['￥1,500', 'JPY', {amount: '1500'}],
    ['1,500', 'JPY', {amount: '1500'}],
    ['1.500', 'JPY', {amount: '1500'}],
    ['$90.28', 'EUR', {problem: 'otherCurrency', mark: '$'}],
    ['CA$90', 'USD', {problem: 'otherCurrency', mark: 'CA$'}],
    ['90 gbp', 'EUR', {problem: 'otherCurrency', mark: 'gbp'}],
    ['€1,234', 'EUR', {problem: 'ambiguous'}],
    ['€-5', 'EUR', {problem: 'notPositive'}],
    ['€5€', 'EUR', {problem: 'notANumber'}],
    ['12.500', 'KWD', {problem: 'ambiguous'}],
  ])('%s in %s gives %j', (text, currency, reading) => {
    expect(readAmount(text, currency)).toEqual(reading);
  });

  test.each([
    ['12.500', 'KWD', POINT, '12.50'],
    ['12,500', 'KWD', COMMA, '12.50'],
    ['12.500', 'KWD', COMMA, 'ambiguous'],
    ['12.505', 'KWD', POINT, 'tooManyDecimals'],
    ['1,234', 'EUR', POINT, 'ambiguous'],
    ['1.235', 'EUR', POINT, 'ambiguous'],
  ])('%s in %s, written with %j, gives %s', (text, currency, marks, result) => {
    const {amount, problem} = readAmount(text, currency, marks);
    expect(amount ?? problem).toBe(result);
  });

  test('reads back what the app prints, in any region', () => {
    const regions = fc.constantFrom(
      POINT,
      COMMA,
      {decimal: ',', grouping: '\u202f'},
      {decimal: '.', grouping: '’'},
    );
    const currencies = fc.constantFrom('EUR', 'KWD', 'JPY');
    const sizes = [1e3, 1e6, 1e10].map(max => fc.integer({min: 1, max}));
    fc.assert(
      fc.property(
        fc.oneof(...sizes),
        currencies,
        regions,
        (value, currency, marks) => {
          const amount = currency === 'JPY' ? String(value) : cents(value);
          const printed = formatAmount(amount, currency, marks);
          expect(readAmount(printed, currency, marks)).toEqual({amount});
        },
      ),
      settings,
    );
  });

  test('reads an amount as any locale writes it', () => {
    const locales =
      'en de fr de-CH en-IN es pt-BR sv ru ar-EG ar-MA fa ur-IN bn mr my ne th-u-nu-thai ja-u-nu-fullwide';
    const formats = locales
      .split(' ')
      .map(name => new Intl.NumberFormat(name, {minimumFractionDigits: 2}));
    const sizes = [1e3, 1e6, 1e9, 1e13].map(max => fc.integer({min: 1, max}));
    fc.assert(
      fc.property(fc.oneof(...sizes), value => {
        for (const format of formats) {
          expect(readAmount(format.format(value / 100), 'EUR').amount).toBe(
            cents(value),
          );
        }
      }),
      {...settings, numRuns: 200},
    );
  });

  test('answers any text with a problem, or an amount of the digits typed', () => {
    const significant = text => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    const unit = fc.constantFrom(..."01234567890123456789.,' -e");
    fc.assert(
      fc.property(fc.string({unit}), text => {
        const {amount, problem} = readAmount(text, 'EUR');
        expect(problem ?? amount).toMatch(/^([a-zA-Z]+|\d+\.\d\d)$/);
        expect(significant(amount ?? text)).toBe(significant(text));
      }),
      settings,
    );
  });
});

describe('readNumber', () => {
  test.each([
    ['0', {value: 0}],
    ['-0', {value: 0}],
    ['−12,5', {value: -12.5}],
    ['0.125', {value: 0.125}],
    ['3.14159', {value: 3.14159}],
    ['١٢', {value: 12}],
    ['1,234', {problem: 'ambiguous'}],
    ['-1.234', {problem: 'ambiguous'}],
    ['9007199254740993', {problem: 'tooManyDigits'}],
    ['Infinity', {problem: 'notANumber'}],
  ])('%s gives %j', (text, reading) => {
    expect(readNumber(text)).toEqual(reading);
  });

  test('three decimals are read after the writer’s own decimal mark', () => {
    expect(readNumber('1.125', POINT)).toEqual({value: 1.125});
    expect(readNumber('1,125', COMMA)).toEqual({value: 1.125});
    expect(readNumber('1.125', COMMA)).toEqual({problem: 'ambiguous'});
    expect(bothReadings('KD ١٢.٥٠٠')).toEqual({
      whole: '12500',
      fraction: '12.5',
    });
    expect(formatDecimal(1e-7, COMMA)).toBe('0,0000001');
  });

  test('reads back what writeNumber wrote', () => {
    expect(writeNumber(-3.142)).toBe('-3.1420');
    fc.assert(
      fc.property(fc.integer(), fc.nat(12), (digits, places) => {
        const value = Number(`${digits}e-${places}`);
        expect(readNumber(writeNumber(value))).toEqual({value});
      }),
      settings,
    );
  });
});

describe('sumAmounts', () => {
  test.each([
    [['0.10', '0.20'], '0.30'],
    [['1.255', '2'], '3.255'],
    [['9007199254740992.01', '1.01'], '9007199254740993.02'],
    [[], '0'],
  ])('%j is %s', (amounts, sum) => {
    expect(sumAmounts(amounts)).toBe(sum);
  });

  test('agrees with adding whole cents', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(), {minLength: 1, maxLength: 50}), values => {
        expect(sumAmounts(values.map(cents))).toBe(
          cents(values.reduce((sum, value) => sum + value)),
        );
      }),
      settings,
    );
  });
});

test.each([
  ['1234.5', 'EUR', 'EUR 1,234.50'],
  ['1250.0000', 'EUR', 'EUR 1,250.00'],
  ['0.12345', 'EUR', 'EUR 0.12345'],
  ['-123456', 'USD', 'USD -123,456.00'],
  ['1.255', 'KWD', 'KWD 1.255'],
  ['1.2', 'KWD', 'KWD 1.200'],
  ['12000.00', 'JPY', 'JPY 12,000'],
  ['0.5', 'JPY', 'JPY 0.5'],
  ['9007199254740993', null, '9,007,199,254,740,993.00'],
])('formatAmount shows %s in %s as %s', (amount, currency, shown) => {
  expect(formatAmount(amount, currency)).toBe(shown);
});

test.each([
  ['\u200b', 'required'],
  [' \u2060\u3164\u00ad\ufe0f\u2800\n', 'required'],
  ['\u200b.', undefined],
  ['👍', undefined],
])('a rejection with the comment %j is %s', (comment, problem) => {
  expect(commentProblem('reject', comment)).toBe(problem);
});
