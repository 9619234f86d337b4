import {type LeaveType, roundDays} from '@companion/contract';
import {DateTime} from 'luxon';
import {fields} from '../Client';
import type {Session} from '../user';
import {todayIn, unique} from '../values';
import {
  type Allocation,
  balanceFrom,
  daysLeft,
  readAllocations,
  validBetween,
} from './allocations';
import {calendarOn, hasEvenHalves} from './workingHours';

interface TypeRow {
  id: number;
  name: string;
  request_unit: 'day' | 'half_day' | 'hour';
  requires_allocation: boolean;
  support_document: boolean;
  allows_negative: boolean;
  include_public_holidays_in_duration: boolean;
  max_leaves: number;
  leaves_taken: number;
  virtual_remaining_leaves: number;
}

const TYPE = fields(
  `name request_unit requires_allocation support_document allows_negative
   include_public_holidays_in_duration max_leaves leaves_taken virtual_remaining_leaves`,
);

const ACCRUAL_MONTHS = 12;

/** The allocations as they will stand on the first of each coming month, if any of them grows. */
async function forecast(
  allocations: Allocation[],
  today: string,
  read: (date: string) => Promise<Allocation[]>,
) {
  const months = allocations.some(each => each.allocation_type === 'accrual')
    ? ACCRUAL_MONTHS
    : 0;
  const forecasts = new Map<string, Allocation[]>();
  for (let ahead = 1; ahead <= months; ahead++) {
    const date = DateTime.fromISO(today)
      .startOf('month')
      .plus({months: ahead})
      .toFormat('yyyy-MM-dd');
    forecasts.set(date, await read(date));
  }
  return forecasts;
}

function balancesOf(
  type: TypeRow,
  all: Allocation[],
  forecasts: Map<string, Allocation[]>,
  today: string,
) {
  const ofType = (allocations: Allocation[]) =>
    allocations.filter(each => each.holiday_status_id === type.id);
  const allocations = ofType(all);
  const accrues = allocations.some(each => each.allocation_type === 'accrual');
  const starts = [
    ...allocations.map(each => each.date_from),
    ...(accrues ? forecasts.keys() : []),
  ];
  const later = unique(starts)
    .filter(from => from > today)
    .sort();
  const standingOn = (day: string) => {
    const [, latest = all] =
      [...forecasts].findLast(([date]) => date <= day) ?? [];
    return validBetween(ofType(latest), day, day);
  };
  // Unlike the allocations, the type's own figures go below zero.
  const balanceDays = roundDays(type.max_leaves - type.leaves_taken);
  return {
    balanceDays,
    pendingDays: roundDays(
      Math.max(0, balanceDays - type.virtual_remaining_leaves),
    ),
    lapsing: balanceFrom(allocations, today).lapsing,
    laterBalances: later.map((from, index) => {
      const lasting = validBetween(
        standingOn(later[index - 1] ?? today),
        from,
        from,
      );
      return {
        from,
        ...balanceFrom(standingOn(from), from),
        carriedDays: Math.max(0, daysLeft(lasting)),
      };
    }),
  };
}

export async function readLeaveTypes(session: Session) {
  const {odoo, user} = session;
  const today = todayIn(user.timeZone);
  const mine = [
    ['employee_id', '=', user.employeeId ?? 0],
    '|',
    ['date_to', '=', false],
    ['date_to', '>=', today],
  ];
  const [types, allocations, calendar, pending] = await Promise.all([
    odoo.search<TypeRow>(
      'hr.leave.type',
      [['company_id', 'in', [false, user.companyId]]],
      TYPE,
      {
        order: 'sequence, id',
        context: {employee_id: user.employeeId},
      },
    ),
    readAllocations(session, mine),
    calendarOn(session, today),
    odoo.search<{holiday_status_id: number; number_of_days: number}>(
      'hr.leave',
      [
        ['employee_id', '=', user.employeeId ?? 0],
        ['state', 'in', ['confirm', 'validate1']],
      ],
      fields('holiday_status_id number_of_days'),
    ),
  ]);
  const forecasts = await forecast(allocations, today, date =>
    readAllocations(session, mine, date),
  );
  const offered = types.filter(
    type =>
      !type.requires_allocation ||
      allocations.some(each => each.holiday_status_id === type.id),
  );
  const obstacle = (type: TypeRow) => {
    if (type.request_unit === 'hour') {
      return 'It is taken by the hour. Ask for it in Odoo.';
    }
    return !calendar || calendar.flexible_hours
      ? 'Your working hours are flexible. Ask for it in Odoo.'
      : undefined;
  };
  const unlimited = ({id}: TypeRow) => ({
    balanceDays: null,
    pendingDays: roundDays(
      pending.reduce(
        (sum, leave) =>
          sum + (leave.holiday_status_id === id ? leave.number_of_days : 0),
        0,
      ),
    ),
  });
  return {
    items: offered
      .filter(type => !obstacle(type))
      .map((type): LeaveType => ({
        id: String(type.id),
        name: type.name,
        allowsHalfDay:
          type.request_unit === 'half_day' && hasEvenHalves(calendar),
        requiresAttachment: type.support_document,
        allowsNegativeBalance: type.allows_negative,
        countsHolidays: type.include_public_holidays_in_duration,
        countsHalfDaysInFull: type.request_unit === 'day',
        ...(type.requires_allocation
          ? balancesOf(type, allocations, forecasts, today)
          : unlimited(type)),
      })),
    unavailable: offered.flatMap(type => {
      const reason = obstacle(type);
      return reason ? [{name: type.name, reason}] : [];
    }),
  };
}
