import type {RegionSettings} from '../region/types';

export function readRegionSettings(): RegionSettings {
  const locale = navigator.language;
  const {language, region = ''} = new Intl.Locale(locale).maximize();
  const parts = new Intl.NumberFormat(locale).formatToParts(1_000_000.5);
  const partOf = (name: string) =>
    parts.find(({type}) => type === name)?.value ?? '';
  const clock = new Intl.DateTimeFormat(locale, {hour: 'numeric'});
  return {
    language,
    country: region,
    decimalSeparator: partOf('decimal'),
    groupingSeparator: partOf('group'),
    uses24HourClock: !clock.resolvedOptions().hour12,
  };
}
