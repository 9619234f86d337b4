import {DateTime} from 'luxon';

/** Odoo gives `false` for any empty value. */
export type Optional<Value> = Value | false;

export interface Named {
  id: number;
  display_name: string;
}
export const NAMED = {display_name: {}};

/** Someone as Odoo's history knows them: `id` is their `res.partner`. */
export interface Person {
  id: number;
  name: string;
}

export interface UserRow {
  partner_id: number;
  name: string;
}
export const USER = {partner_id: {}, name: {}};
export const toPerson = (user: UserRow): Person => ({
  id: user.partner_id,
  name: user.name,
});

/** Odoo's times are UTC with no offset. */
export const toInstant = (time: string) => `${time.replace(' ', 'T')}Z`;
export const toOdooTime = (time: Date) =>
  time.toISOString().slice(0, 19).replace('T', ' ');

export const inZone = (time: string, zone: string) =>
  DateTime.fromISO(toInstant(time), {zone});

export const todayIn = (zone: string) =>
  DateTime.now().setZone(zone).toFormat('yyyy-MM-dd');

export const addDays = (date: string, days: number) =>
  DateTime.fromISO(date, {zone: 'UTC'}).plus({days}).toFormat('yyyy-MM-dd');

export const endOfDay = (date: string, zone: string) =>
  toInstant(toOdooTime(DateTime.fromISO(date, {zone}).endOf('day').toJSDate()));

export interface CurrencyRow {
  name: string;
  decimal_places: number;
}
export const CURRENCY = {name: {}, decimal_places: {}};

/** Odoo's amounts are floats that it has already rounded to the currency. */
export const toDecimal = (amount: number, currency: CurrencyRow) =>
  amount.toFixed(currency.decimal_places);

export const unique = <Value>(values: Value[]) => [...new Set(values)];

export const formatDate = (date: string) =>
  DateTime.fromISO(date).toFormat('d LLL yyyy', {locale: 'en'});
