import {
  type Balance,
  type BookedLeave,
  chargeLeave,
  countLeave,
  type Holiday,
  isCancelled,
  type LeavePayload,
  type LeaveRange,
  type LeaveType,
  type PeriodCharge,
  roundDays,
} from '@companion/contract';
import type {AccountName} from './accounts';
import {clockOf, type World} from './world';

const yearOf = (date: string) => Number(date.slice(0, 4));

function holidaysBetween(world: World, from: string, to: string) {
  const holidays: Holiday[] = world.holidays.filter(
    ({date}) => date.length > 'MM-DD'.length,
  );
  const yearly = world.holidays.filter(day => !holidays.includes(day));
  for (let year = yearOf(from); year <= yearOf(to); year++) {
    holidays.push(
      ...yearly.map(day => ({...day, date: `${year}-${day.date}`})),
    );
  }
  return holidays
    .filter(({date}) => from <= date && date <= to)
    .sort((one, other) => one.date.localeCompare(other.date));
}

export const absencesBetween = (world: World, from: string, to: string) =>
  world.absences.filter(
    ({startDate, endDate}) => startDate <= to && from <= endDate,
  );

export const calendarBetween = (world: World, from: string, to: string) => ({
  workingWeekdays: world.workingWeekdays,
  schedules: world.features ? world.schedules : undefined,
  holidays: holidaysBetween(world, from, to),
});

export const countFor = (world: World, type: LeaveType, range: LeaveRange) =>
  countLeave({
    ...range,
    ...calendarBetween(world, range.startDate, range.endDate),
    countsHolidays: type.countsHolidays,
    countsRestDays: type.countsRestDays,
    countsHalfDaysInFull: type.countsHalfDaysInFull,
  });

/** A copy of a type, with only the rules that this ERP has. */
function asOffered({features}: World, type: LeaveType): LeaveType {
  const copy = <Period extends Balance>(period: Period) => ({
    ...period,
    lapsing: features ? period.lapsing?.map(part => ({...part})) : undefined,
  });
  return {
    ...copy(type),
    countsHalfDaysInFull: features ? type.countsHalfDaysInFull : undefined,
    laterBalances: type.laterBalances?.map(copy),
  };
}

const periodOf = (type: LeaveType, charge: PeriodCharge): Balance =>
  type.laterBalances?.find(({from}) => from === charge.from) ?? type;

const usedOf = ({lapsing}: Pick<PeriodCharge, 'lapsing'>, lastDay: string) =>
  lapsing.find(part => part.lastDay === lastDay)?.used ?? 0;

function chargesTo(world: World, type: LeaveType, range: LeaveRange) {
  const offered = asOffered(world, type);
  return chargeLeave(offered, countFor(world, offered, range).days).periods;
}

const typeOf = (world: World, account: AccountName, leave: LeavePayload) =>
  world.desks[account].leaveTypes.find(({id}) => id === leave.leaveTypeId);

function moveBalance(type: LeaveType, charges: PeriodCharge[], sign: 1 | -1) {
  for (const charge of charges) {
    const period = periodOf(type, charge);
    if (period.balanceDays !== null) {
      period.balanceDays = roundDays(
        period.balanceDays + sign * charge.charged,
      );
    }
    period.lapsing = period.lapsing?.map(part => ({
      ...part,
      days: roundDays(part.days + sign * usedOf(charge, part.lastDay)),
    }));
  }
}

/** What each approved leave took, so that cancelling it gives the same days back. */
const debits = new WeakMap<LeavePayload, PeriodCharge[]>();

export function debitLeave(
  world: World,
  account: AccountName,
  leave: LeavePayload,
) {
  const type = typeOf(world, account, leave);
  if (type) {
    const charges = chargesTo(world, type, leave);
    debits.set(leave, charges);
    moveBalance(type, charges, -1);
  }
}

export function creditLeave(
  world: World,
  account: AccountName,
  leave: LeavePayload,
) {
  const type = typeOf(world, account, leave);
  if (type) {
    // Seeded leave took no days that lapse.
    const charges =
      debits.get(leave) ??
      chargesTo(world, type, leave).map(charge => ({...charge, lapsing: []}));
    moveBalance(type, charges, 1);
  }
}

/** The balances that a leave draws on, added up, without it and with it. */
export function balanceAround(
  world: World,
  account: AccountName,
  leave: LeavePayload,
) {
  const type = typeOf(world, account, leave);
  const charges = type ? chargesTo(world, type, leave) : [];
  const sum = (side: 'before' | 'after') =>
    charges.some(charge => charge[side] === null)
      ? null
      : charges.reduce((total, charge) => total + (charge[side] ?? 0), 0);
  return {balanceBefore: sum('before'), balanceAfter: sum('after')};
}

export function leaveTypesOf(world: World, account: AccountName) {
  const {leaveTypes, requests} = world.desks[account];
  const types = leaveTypes.map(type => asOffered(world, type));
  for (const {kind, status, payload} of requests.values()) {
    const type =
      kind === 'leave' &&
      status === 'pending' &&
      types.find(({id}) => id === payload.leaveTypeId);
    if (type) {
      for (const charge of chargesTo(world, type, payload)) {
        const period = periodOf(type, charge);
        period.pendingDays += charge.charged;
        for (const part of period.lapsing ?? []) {
          part.pendingDays = roundDays(
            (part.pendingDays ?? 0) + usedOf(charge.lessPending, part.lastDay),
          );
        }
      }
    }
  }
  return types;
}

export function bookedLeaveOf(world: World, account: AccountName) {
  const since = `${clockOf(world).getFullYear() - 1}-01-01`;
  const returnedFrom = new Set<string>();
  const booked: Omit<BookedLeave, 'hasReturn'>[] = [];
  for (const request of world.desks[account].requests.values()) {
    const {id, kind, status, payload} = request;
    if (status !== 'pending' && status !== 'approved') {
      continue;
    }
    if (kind === 'returnToWork') {
      returnedFrom.add(payload.leaveRequestId);
    } else if (
      kind === 'leave' &&
      payload.endDate >= since &&
      !isCancelled(request)
    ) {
      const {leaveTypeName, startDate, startHalf, endDate, endHalf} = payload;
      const range = {startDate, startHalf, endDate, endHalf};
      booked.push({requestId: id, leaveTypeName, status, ...range});
    }
  }
  return booked
    .map(leave => ({...leave, hasReturn: returnedFrom.has(leave.requestId)}))
    .sort((one, other) => other.startDate.localeCompare(one.startDate));
}
