import {type OdooClient, PASSWORD, type Values} from '../client';

interface Person {
  login: string;
  name?: string;
  /** External ids of groups, beyond that of every employee. */
  groups?: string[];
  /** The login of whoever approves their leave and expenses. */
  manager?: string;
  /** More fields of `hr.employee`. */
  employee?: Values;
}

/** Creates a user with the demo's password, and their employee record. */
export async function addEmployee(
  admin: OdooClient,
  {login, name = login, groups = [], manager, employee}: Person,
) {
  const userId = await admin.create('res.users', {
    login,
    name,
    password: PASSWORD,
    email: `${login}@example.com`,
    tz: employee?.tz ?? 'UTC',
    notification_type: 'inbox',
    group_ids: await Promise.all(
      ['base.group_user', ...groups].map(group => admin.ref(group)),
    ),
  });
  const boss = manager
    ? await admin.find<{user_id: [number, string]}>(
        'hr.employee',
        [['user_id.login', '=', manager]],
        ['user_id'],
      )
    : undefined;
  const employeeId = await admin.create('hr.employee', {
    name,
    user_id: userId,
    barcode: `E${1000 + userId}`,
    parent_id: boss?.id,
    leave_manager_id: boss?.user_id[0],
    expense_manager_id: boss?.user_id[0],
    ...employee,
  });
  return {userId, employeeId};
}

interface Allocation {
  employeeId: number;
  type: string;
  days: number;
  from: string;
  /** The last day on which they can be taken. */
  to?: string;
}

export async function allocateLeave(
  admin: OdooClient,
  {employeeId, type, days, from, to}: Allocation,
) {
  const id = await admin.create('hr.leave.allocation', {
    employee_id: employeeId,
    holiday_status_id: await admin.idByName('hr.leave.type', type),
    number_of_days: days,
    date_from: from,
    date_to: to,
  });
  await admin.call('hr.leave.allocation', 'action_approve', [[id]]);
  return id;
}
