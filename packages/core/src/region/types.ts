import type {DateOrder, Separators} from '@companion/contract';

/** As the system reports them. Each can be set apart from the language. */
export interface RegionSettings {
  language: string;
  country: string;
  decimalSeparator: string;
  groupingSeparator: string;
  uses24HourClock: boolean;
}

export interface Region {
  /** Sunday is 0. */
  firstWeekday: number;
  dateOrder: DateOrder | undefined;
  separators: Separators;
  uses24HourClock: boolean;
}
