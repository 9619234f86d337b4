import type {LeaveRange} from '@companion/contract';
import {fields} from '../Client';
import {ACTIVITY, type ActivityRow} from '../documents/activities';
import {MESSAGE, type MessageRow} from '../thread';
import {type Optional, USER, type UserRow} from '../values';

export interface RangeRow {
  request_date_from: string;
  request_date_to: string;
  request_unit_half: boolean;
  request_date_from_period: Optional<'am' | 'pm'>;
  request_date_to_period: Optional<'am' | 'pm'>;
}
export const RANGE =
  'request_date_from request_date_to request_unit_half request_date_from_period request_date_to_period';

export const rangeOf = (row: RangeRow): LeaveRange => {
  const startHalf =
    row.request_unit_half && row.request_date_from_period === 'pm';
  const endHalf = row.request_unit_half && row.request_date_to_period === 'am';
  // Odoo reads one day from its afternoon to its morning as the whole day.
  const isWholeDay =
    startHalf && endHalf && row.request_date_from === row.request_date_to;
  return {
    startDate: row.request_date_from,
    startHalf: startHalf && !isWholeDay,
    endDate: row.request_date_to,
    endHalf: endHalf && !isWholeDay,
  };
};

interface EmployeeRow {
  name: string;
  user_partner_id: Optional<number>;
}
const EMPLOYEE = 'name user_partner_id';

/** With its history, enough to tell its way through approval. */
export interface LeaveState {
  id: number;
  state: 'confirm' | 'validate1' | 'validate' | 'refuse' | 'cancel';
  validation_type: 'no_validation' | 'manager' | 'hr' | 'both';
  employee_id: EmployeeRow & {
    id: number;
    leave_manager_id: Optional<UserRow & {id: number}>;
  };
  holiday_status_id: {id: number; name: string; responsible_ids: UserRow[]};
  first_approver_id: Optional<EmployeeRow>;
  second_approver_id: Optional<EmployeeRow>;
  create_date: string;
  write_date: string;
  activity_ids: ActivityRow[];
}

export const LEAVE_STATE = fields(
  'state validation_type create_date write_date',
  {
    employee_id: fields(EMPLOYEE, {leave_manager_id: USER}),
    holiday_status_id: fields('name', {responsible_ids: USER}),
    first_approver_id: fields(EMPLOYEE),
    second_approver_id: fields(EMPLOYEE),
    activity_ids: ACTIVITY,
  },
);

export interface LeaveRow extends LeaveState, RangeRow {
  name: Optional<string>;
  notes: Optional<string>;
  department_id: Optional<number>;
  request_unit_hours: boolean;
  number_of_days: number;
  duration_display: string;
  date_from: string;
  date_to: string;
  tz: string;
  can_approve: boolean;
  can_validate: boolean;
  can_refuse: boolean;
  can_cancel: boolean;
  message_ids: MessageRow[];
}

export const LEAVE = {
  ...LEAVE_STATE,
  ...fields(
    `${RANGE} name notes department_id request_unit_hours number_of_days duration_display
     date_from date_to tz can_approve can_validate can_refuse can_cancel`,
    {message_ids: MESSAGE},
  ),
};
