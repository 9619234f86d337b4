import type {Absence} from '@companion/contract';
import {fields} from '../Client';
import {readEmployee, type Session} from '../user';
import {addDays, inZone, type Named, NAMED, type Optional} from '../values';

/** An employee's team is their department or, without one, those who share their leave approver. */
export interface TeamMember {
  id: number;
  department_id: Optional<number>;
  leave_manager_id: Optional<number>;
}

interface AbsenceRow {
  employee_id: Named;
  department_id: Optional<number>;
  leave_manager_id: Optional<number>;
  start_datetime: string;
  stop_datetime: string;
  tz: string;
}

const teamField = (member: TeamMember) =>
  member.department_id ? 'department_id' : 'leave_manager_id';

function toAbsence(row: AbsenceRow): Absence {
  const [start, stop] = [
    inZone(row.start_datetime, row.tz),
    inZone(row.stop_datetime, row.tz),
  ];
  return {
    name: row.employee_id.display_name,
    startDate: start.toFormat('yyyy-MM-dd'),
    startHalf: start.hour >= 12,
    endDate: stop.toFormat('yyyy-MM-dd'),
    endHalf: stop.toFormat('HH:mm') <= '13:00',
  };
}

/**
 * Reads Odoo's overview of time off, which never says why, for the teams of several employees.
 * Gives the function that lists one employee's absent colleagues.
 */
export async function readTeamAbsences(
  {odoo}: Session,
  members: TeamMember[],
  from: string,
  to: string,
) {
  const teams = (field: 'department_id' | 'leave_manager_id') => [
    field,
    'in',
    members.flatMap(
      member => (teamField(member) === field && member[field]) || [],
    ),
  ];
  const rows = await odoo.search<AbsenceRow>(
    'hr.leave.report.calendar',
    [
      ['state', '=', 'validate'],
      ['duration', '>=', 0.5],
      ['stop_datetime', '>=', `${addDays(from, -1)} 00:00:00`],
      ['start_datetime', '<', `${addDays(to, 2)} 00:00:00`],
      '|',
      teams('department_id'),
      teams('leave_manager_id'),
    ],
    fields('department_id leave_manager_id start_datetime stop_datetime tz', {
      employee_id: NAMED,
    }),
    {order: 'start_datetime, id'},
  );
  return (member: TeamMember, first: string, last: string) => {
    const field = teamField(member);
    return rows
      .filter(
        row =>
          row.employee_id.id !== member.id &&
          row[field] &&
          row[field] === member[field],
      )
      .map(toAbsence)
      .filter(({startDate, endDate}) => startDate <= last && first <= endDate);
  };
}

export async function readAbsences(session: Session, from: string, to: string) {
  const employee = await readEmployee(session);
  return (await readTeamAbsences(session, [employee], from, to))(
    employee,
    from,
    to,
  );
}
