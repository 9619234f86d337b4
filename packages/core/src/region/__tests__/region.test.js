import {phone} from '../../../../../test/native/phone';
import {formatBytes} from '../../i18n/formatBytes';
import {formatTimestamp} from '../../time/format';
import {formatMoney} from '../format';
import {getRegion} from '../region';

const AFTERNOON = new Date(2027, 0, 6, 14, 5).toISOString();

test.each([
  ['en', 'US', '.', ',', false, 0, 'MDY', 'EUR 1,234.50', '2:05\u00a0PM'],
  ['de', 'DE', ',', '.', true, 1, 'DMY', 'EUR 1.234,50', '14:05'],
  ['en', 'DE', ',', '.', false, 1, 'DMY', 'EUR 1.234,50', '2:05\u00a0PM'],
  ['ar', 'EG', '٫', '٬', false, 6, 'DMY', 'EUR 1,234.50', '2:05\u00a0PM'],
  ['sv', 'SE', ',', ' ', true, 1, 'YMD', 'EUR 1\u00a0234,50', '14:05'],
  ['fa', 'IR', '٫', '٬', true, 6, 'YMD', 'EUR 1,234.50', '14:05'],
])(
  'a phone set to %s in %s',
  (
    language,
    country,
    decimalSeparator,
    groupingSeparator,
    uses24HourClock,
    firstWeekday,
    dateOrder,
    amount,
    time,
  ) => {
    phone.setRegion({
      language,
      country,
      decimalSeparator,
      groupingSeparator,
      uses24HourClock,
    });
    expect(getRegion()).toMatchObject({firstWeekday, dateOrder});
    expect(formatMoney('1234.5', 'EUR')).toBe(amount);
    expect(formatTimestamp(AFTERNOON)).toBe(`6 Jan 2027, ${time}`);
    expect(formatBytes(2_500_000)).toBe(`2${amount.at(-3)}5 MB`);
  },
);
