import type {OdooClient} from '../client';
import {SUPPLIERS} from './documents';
import {addEmployee} from './people';

export const COMPANY_NAME = 'Juniper Foods';

const EXPENSE_APPROVER = 'hr_expense.group_hr_expense_team_approver';

const PEOPLE = [
  {
    login: 'hr',
    name: 'Hana Novak',
    groups: ['hr_holidays.group_hr_holidays_user', EXPENSE_APPROVER],
  },
  {
    login: 'approver',
    name: 'Amara Diallo',
    manager: 'hr',
    groups: ['purchase.group_purchase_manager', EXPENSE_APPROVER],
  },
  {login: 'employee', name: 'Zoë Lindqvist', manager: 'approver'},
  {
    login: 'buyer',
    name: 'Bruno Costa',
    manager: 'approver',
    groups: ['purchase.group_purchase_user'],
  },
];

const LEAVE_TYPES = [
  {name: 'Annual leave', request_unit: 'half_day', requires_allocation: true},
  {name: 'Sick leave', support_document: true},
  {name: 'Unpaid leave', leave_validation_type: 'both'},
  {name: 'Medical appointment', request_unit: 'hour'},
];

async function seedLeaveTypes(admin: OdooClient) {
  const stock = await admin.search('hr.leave.type', [], ['id']);
  await admin.write(
    'hr.leave.type',
    stock.map(type => type.id),
    {active: false},
  );
  const officer = await admin.find('res.users', [['login', '=', 'hr']]);
  await admin.call('hr.leave.type', 'create', [
    LEAVE_TYPES.map((type, sequence) => ({
      sequence,
      leave_validation_type: 'manager',
      requires_allocation: false,
      responsible_ids: [officer.id],
      ...type,
    })),
  ]);
}

async function seedPurchasing(admin: OdooClient) {
  for (const [name, lines] of Object.entries(SUPPLIERS)) {
    await admin.create('res.partner', {name, is_company: true});
    await admin.call('product.product', 'create', [
      lines.map(([product]) => ({name: product})),
    ]);
  }
}

/** Everything that does not depend on today's date. */
export async function seedCompany(admin: OdooClient) {
  // Mail stays in a queue that nothing sends.
  await admin.setParameter('mail.mail.force.send.limit', '0');
  await admin.write('res.company', await admin.ref('base.main_company'), {
    name: COMPANY_NAME,
    po_double_validation: 'two_step',
    po_double_validation_amount: 1000,
  });
  await admin.write(
    'res.currency',
    await admin.idByName('res.currency', 'EUR'),
    {
      active: true,
    },
  );
  const department = await admin.create('hr.department', {name: 'Operations'});
  for (const person of PEOPLE) {
    const employee = {department_id: person.manager ? department : false};
    await addEmployee(admin, {...person, employee});
  }
  await seedLeaveTypes(admin);
  await seedPurchasing(admin);
}
