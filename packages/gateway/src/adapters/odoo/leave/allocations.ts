import {roundDays} from '@companion/contract';
import {type Domain, fields} from '../Client';
import type {Session} from '../user';
import {type Optional} from '../values';

export interface Allocation {
  employee_id: number;
  holiday_status_id: number;
  allocation_type: 'regular' | 'accrual';
  date_from: string;
  date_to: Optional<string>;
  max_leaves: number;
  leaves_taken: number;
  /** Less pending leave too. */
  virtual_remaining_leaves: number;
}

/** Approved allocations, with what an accrual will have reached by `date`. */
export const readAllocations = (
  {odoo}: Session,
  domain: Domain,
  date?: string,
) =>
  odoo.search<Allocation>(
    'hr.leave.allocation',
    [['state', '=', 'validate'], ...domain],
    fields(
      'employee_id holiday_status_id allocation_type date_from date_to max_leaves leaves_taken virtual_remaining_leaves',
    ),
    {context: date ? {default_date_from: date} : {}},
  );

export const validBetween = (
  allocations: Allocation[],
  from: string,
  to: string,
) =>
  allocations.filter(
    ({date_from: first, date_to: last}) =>
      first <= to && (!last || from <= last),
  );

const sumOf = (
  allocations: Allocation[],
  days: (allocation: Allocation) => number,
) =>
  roundDays(allocations.reduce((sum, allocation) => sum + days(allocation), 0));

export const daysLeft = (allocations: Allocation[]) =>
  sumOf(allocations, each => each.max_leaves - each.leaves_taken);

const daysPending = (allocations: Allocation[]) =>
  roundDays(
    Math.max(
      0,
      daysLeft(allocations) -
        sumOf(allocations, each => each.virtual_remaining_leaves),
    ),
  );

export function balanceFrom(allocations: Allocation[], date: string) {
  const valid = validBetween(allocations, date, date);
  return {
    balanceDays: daysLeft(valid),
    pendingDays: daysPending(valid),
    lapsing: valid
      .flatMap(each =>
        each.date_to
          ? [
              {
                days: daysLeft([each]),
                lastDay: each.date_to,
                pendingDays: daysPending([each]),
              },
            ]
          : [],
      )
      .filter(({days}) => days > 0)
      .sort((one, other) => one.lastDay.localeCompare(other.lastDay)),
  };
}
