import {
  getCountry,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';
import type {RegionSettings} from '../region/types';

export const readRegionSettings = (): RegionSettings => ({
  language: getLocales()[0]?.languageCode ?? 'en',
  country: getCountry(),
  ...getNumberFormatSettings(),
  uses24HourClock: uses24HourClock(),
});
