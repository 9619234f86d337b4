import {type LeaveContext, roundDays} from '@companion/contract';
import type {Session} from '../user';
import {readTeamAbsences, type TeamMember} from './absences';
import {daysLeft, readAllocations, validBetween} from './allocations';
import {REPEATED_FIELDS} from './readLeave';
import {type LeaveRow, rangeOf} from './rows';

const memberOf = ({
  employee_id: employee,
  department_id,
}: LeaveRow): TeamMember => ({
  id: employee.id,
  department_id,
  leave_manager_id: employee.leave_manager_id && employee.leave_manager_id.id,
});

export const leaveSummary = (leave: LeaveRow): LeaveContext => ({
  leaveTypeName: leave.holiday_status_id.name,
  ...rangeOf(leave),
  durationDays: roundDays(leave.number_of_days),
  repeatedFields: REPEATED_FIELDS,
});

/** What an approver needs beside each of these pending leaves, by its record id. */
export async function readLeaveContexts(session: Session, leaves: LeaveRow[]) {
  const dates = leaves
    .flatMap(leave => [leave.request_date_from, leave.request_date_to])
    .sort();
  const [from, to] = [dates[0], dates.at(-1)];
  if (!from || !to) {
    return new Map<number, LeaveContext>();
  }
  const [allocations, absencesOf] = await Promise.all([
    readAllocations(session, [
      ['employee_id', 'in', leaves.map(leave => leave.employee_id.id)],
      [
        'holiday_status_id',
        'in',
        leaves.map(leave => leave.holiday_status_id.id),
      ],
    ]),
    readTeamAbsences(session, leaves.map(memberOf), from, to),
  ]);
  const contextOf = (leave: LeaveRow): LeaveContext => {
    const summary = leaveSummary(leave);
    const usable = validBetween(
      allocations,
      summary.startDate,
      summary.endDate,
    ).filter(
      each =>
        each.employee_id === leave.employee_id.id &&
        each.holiday_status_id === leave.holiday_status_id.id,
    );
    const before = daysLeft(usable);
    // Allocations tell neither what will have accrued nor how far a balance is overdrawn.
    const isKnown =
      before > 0 &&
      !leave.request_unit_hours &&
      usable.every(each => each.allocation_type === 'regular');
    return {
      ...summary,
      balanceBefore: isKnown ? before : null,
      balanceAfter: isKnown ? roundDays(before - summary.durationDays) : null,
      othersOff: absencesOf(
        memberOf(leave),
        summary.startDate,
        summary.endDate,
      ),
    };
  };
  return new Map(leaves.map(leave => [leave.id, contextOf(leave)]));
}
