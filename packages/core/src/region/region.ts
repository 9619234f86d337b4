import {
  DATE_ORDERS,
  PLAIN_SEPARATORS,
  type Separators,
} from '@companion/contract';
import {lruMemoize} from '@reduxjs/toolkit';
import weekData from 'cldr-core/supplemental/weekData.json';
import {AppState} from 'react-native';
import {readRegionSettings} from '../device/regionSettings';
import type {Region, RegionSettings} from './types';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
// Hermes has no `Intl.Locale` to ask.
const FIRST_DAYS: Partial<Record<string, string>> =
  weekData.supplemental.weekData.firstDay;
const SAMPLE_DATE = new Date(2033, 10, 22);
const SAMPLE_PARTS = {D: '22', M: '11', Y: '33'};

const dateOrderOf = lruMemoize(({language, country}: RegionSettings) => {
  const locale = [language, country, 'u-ca-gregory-nu-latn'];
  const sample = SAMPLE_DATE.toLocaleDateString(
    locale.filter(Boolean).join('-'),
    {day: 'numeric', month: 'numeric', year: 'numeric'},
  );
  const order = Object.entries(SAMPLE_PARTS)
    .filter(([, digits]) => sample.includes(digits))
    .sort(([, one], [, other]) => sample.indexOf(one) - sample.indexOf(other))
    .map(([letter]) => letter)
    .join('');
  return DATE_ORDERS.find(known => known === order);
});

/** The app writes Latin digits, which the Arabic separators do not go with. */
function separatorsOf(settings: RegionSettings): Separators {
  const {decimalSeparator: decimal, groupingSeparator} = settings;
  return decimal === '.' || decimal === ','
    ? // A plain space could break an amount over two lines.
      {decimal, grouping: groupingSeparator.replace(' ', '\u00a0')}
    : PLAIN_SEPARATORS;
}

function readRegion(): Region {
  const settings = readRegionSettings();
  return {
    firstWeekday: WEEKDAYS.indexOf(FIRST_DAYS[settings.country] ?? 'mon'),
    // `Intl` is slow to start, and only a typed date needs it.
    get dateOrder() {
      return dateOrderOf(settings);
    },
    separators: separatorsOf(settings),
    uses24HourClock: settings.uses24HourClock,
  };
}

let region: Region | undefined;

// The settings can only change while the app is not in front.
AppState.addEventListener('change', () => {
  region = undefined;
});

/** How this phone writes dates, times and numbers. Nothing that is stored or sent depends on it. */
export const getRegion = () => (region ??= readRegion());
