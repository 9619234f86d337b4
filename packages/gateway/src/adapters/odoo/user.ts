import {ErpRefusal} from '../errors';
import {type Client, fields} from './Client';
import type {Optional} from './values';

export const MODELS = {
  order: 'purchase.order',
  leave: 'hr.leave',
  expense: 'hr.expense',
} as const;
export type DocumentKind = keyof typeof MODELS;

/** Who is signed in. It is kept with their secret, so that a call need not ask again. */
export interface OdooUser {
  id: number;
  partnerId: number;
  employeeId?: number;
  companyId: number;
  timeZone: string;
  language: string;
  /** The kinds whose module is installed, and which the user may read. */
  kinds: DocumentKind[];
  isLeaveOfficer: boolean;
}

export interface Session {
  odoo: Client;
  user: OdooUser;
}

export const GROUPS = {
  purchaseUser: 'purchase.group_purchase_user',
  purchaseManager: 'purchase.group_purchase_manager',
  leaveApprover: 'hr_holidays.group_hr_holidays_responsible',
  leaveOfficer: 'hr_holidays.group_hr_holidays_user',
  expenseApprover: 'hr_expense.group_hr_expense_team_approver',
};

/** `group` is an external id. */
export const hasGroup = ({odoo, user}: Session, group: string) =>
  odoo.call<boolean>('res.users', 'has_group', {
    ids: [user.id],
    group_ext_id: group,
  });

interface EmployeeRow {
  tz: string;
  department_id: Optional<number>;
  leave_manager_id: Optional<number>;
}

export async function readEmployee({odoo, user}: Session) {
  const [employee] = await odoo.search<EmployeeRow>(
    'hr.employee.public',
    [['id', '=', user.employeeId ?? 0]],
    fields('tz department_id leave_manager_id'),
  );
  if (!employee) {
    throw new ErpRefusal('Odoo has no employee record for you.');
  }
  return employee;
}
