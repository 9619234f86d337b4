import {formatAmount, formatDecimal} from '@companion/contract';
import {getRegion} from './region';

/** "EUR 1,234.50", or "EUR 1.234,50" on a German phone. */
export const formatMoney = (amount: string, currency?: string | null) =>
  formatAmount(amount, currency, getRegion().separators);

/** A count or a quantity, with its thousands marked. */
export const formatNumber = (value: number | string) =>
  formatDecimal(value, getRegion().separators);

/** A number that was typed, or will be. It could be a year or a postcode, so it is not grouped. */
export const formatPlainNumber = (value: number | string, leastDecimals = 0) =>
  formatDecimal(
    value,
    {...getRegion().separators, grouping: ''},
    leastDecimals,
  );
