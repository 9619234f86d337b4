import {formatDate, today} from '@companion/core';

export const withoutThisYear = (dates: string) =>
  dates.replace(` ${today().slice(0, 4)}`, '');

export const formatShortDate = (date: string) =>
  withoutThisYear(formatDate(date));
