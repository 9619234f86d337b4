import {t} from './i18n';

// Accrued balances such as 2.3 or a twelfth of 25 are not exact in binary.
export const formatDays = (days: number) =>
  t('days', {count: Number(days.toFixed(3))}).replace('-', '−');
