import {
  type BookedLeave,
  chargeLeave,
  countLeave,
  type Holiday,
  isCancelled,
  type LeavePayload,
  type LeaveRange,
  type LeaveType,
} from '@companion/contract';
import type {AccountName} from './accounts';
import {clockOf, type World} from './world';

const yearOf = (date: string) => Number(date.slice(0, 4));

export function holidaysBetween(world: World, from: string, to: string) {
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

export const countFor = (world: World, type: LeaveType, range: LeaveRange) =>
  countLeave({
    ...range,
    workingWeekdays: world.workingWeekdays,
    holidays: holidaysBetween(world, range.startDate, range.endDate),
    countsHolidays: type.countsHolidays,
    countsRestDays: type.countsRestDays,
  });

/** Each balance that a leave draws on, with the charge to it. */
function chargesTo(world: World, type: LeaveType, range: LeaveRange) {
  const {periods} = chargeLeave(type, countFor(world, type, range).days);
  return periods.map(charge => ({
    ...charge,
    period: type.laterBalances?.find(({from}) => from === charge.from) ?? type,
  }));
}

function chargesFor(world: World, account: AccountName, leave: LeavePayload) {
  const {leaveTypes} = world.desks[account];
  const type = leaveTypes.find(({id}) => id === leave.leaveTypeId);
  return type ? chargesTo(world, type, leave) : [];
}

export function debitLeave(
  world: World,
  account: AccountName,
  leave: LeavePayload,
) {
  for (const {period, after} of chargesFor(world, account, leave)) {
    period.balanceDays = after;
  }
}

export function creditLeave(
  world: World,
  account: AccountName,
  leave: LeavePayload,
) {
  for (const {period, before, charged} of chargesFor(world, account, leave)) {
    period.balanceDays = before === null ? null : before + charged;
  }
}

/** The balances that a leave draws on, added up, without it and with it. */
export function balanceAround(
  world: World,
  account: AccountName,
  leave: LeavePayload,
) {
  const charges = chargesFor(world, account, leave);
  const sum = (side: 'before' | 'after') =>
    charges.some(charge => charge[side] === null)
      ? null
      : charges.reduce((total, charge) => total + (charge[side] ?? 0), 0);
  return {balanceBefore: sum('before'), balanceAfter: sum('after')};
}

export function leaveTypesOf(world: World, account: AccountName) {
  const {leaveTypes, requests} = world.desks[account];
  const types = leaveTypes.map(type => ({
    ...type,
    laterBalances: type.laterBalances?.map(period => ({...period})),
  }));
  for (const {kind, status, payload} of requests.values()) {
    const type =
      kind === 'leave' &&
      status === 'pending' &&
      types.find(({id}) => id === payload.leaveTypeId);
    if (type) {
      for (const {period, charged} of chargesTo(world, type, payload)) {
        period.pendingDays += charged;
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
