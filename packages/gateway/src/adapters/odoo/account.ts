import type {Feature} from '@companion/contract';
import type {Account} from '../Adapter';
import {SessionEnded} from '../errors';
import {type Client, fields} from './Client';
import {builtInId} from './references';
import {type DocumentKind, GROUPS, type OdooUser} from './user';
import type {Optional} from './values';

interface UserRow {
  name: string;
  login: string;
  tz: Optional<string>;
  lang: Optional<string>;
  share: boolean;
  partner_id: [number, string];
  company_id: [number, string];
  employee_id?: Optional<[number, string]>;
  barcode?: Optional<string>;
}

const FEATURES: Record<DocumentKind, Feature[]> = {
  order: [],
  leave: ['leave', 'absences', 'leaveCancellation', 'resubmission'],
  expense: ['expense', 'pdfReceipts', 'resubmission'],
};

// A group has one name for everyone, and the language that the user had may be gone.
const ENGLISH = {lang: 'en_US'};

async function readGroups(odoo: Client, userId: number) {
  const groups = await odoo.search<{name: string; full_name: string}>(
    'res.groups',
    [['all_user_ids', 'in', [userId]]],
    fields('name full_name'),
    {order: 'id', context: ENGLISH},
  );
  /** Takes an external id, or a name as Odoo's settings show it. */
  const isIn = async (wanted: string) => {
    const id = /^\w+\.\w+$/.test(wanted)
      ? await builtInId(odoo, wanted)
      : undefined;
    return groups.some(group =>
      id ? group.id === id : group.full_name === wanted,
    );
  };
  return {ids: groups.map(({id}) => id), isIn};
}

async function approvesExpenses(odoo: Client, userId: number) {
  const domain = [['expense_manager_id', '=', userId]];
  return (await odoo.searchIds('hr.employee.public', domain)).length > 0;
}

export async function readAccount(
  odoo: Client,
  userId: number,
  group?: string,
) {
  const [leaveModule, expenseModule] = await Promise.all(
    [GROUPS.leaveApprover, GROUPS.expenseApprover].map(name =>
      builtInId(odoo, name),
    ),
  );
  // These come with the Employees module, which leave and expenses both need.
  const employeeFields =
    leaveModule || expenseModule ? ['employee_id', 'barcode'] : [];
  const [row] = await odoo.call<[UserRow]>('res.users', 'read', {
    ids: [userId],
    context: ENGLISH,
    fields: [
      'name',
      'login',
      'tz',
      'lang',
      'share',
      'partner_id',
      'company_id',
      ...employeeFields,
    ],
  });
  if (row.share) {
    throw new SessionEnded('A portal user is no employee.');
  }
  const groups = await readGroups(odoo, userId);
  const usable = {
    order: await groups.isIn(GROUPS.purchaseUser),
    leave: leaveModule,
    expense: expenseModule,
  };
  const user: OdooUser = {
    id: userId,
    partnerId: row.partner_id[0],
    employeeId: row.employee_id ? row.employee_id[0] : undefined,
    companyId: row.company_id[0],
    timeZone: row.tz || 'UTC',
    language: row.lang || ENGLISH.lang,
    kinds: (['order', 'leave', 'expense'] as const).filter(
      kind => usable[kind],
    ),
    isLeaveOfficer: await groups.isIn(GROUPS.leaveOfficer),
  };
  const roles = await Promise.all(
    [GROUPS.purchaseManager, GROUPS.leaveApprover, GROUPS.expenseApprover].map(
      groups.isIn,
    ),
  );
  const ownFeatures = user.employeeId
    ? user.kinds.flatMap(kind => FEATURES[kind])
    : [];
  const account: Account = {
    id: String(user.partnerId),
    number: row.barcode || row.login,
    displayName: row.name,
    isApprover:
      roles.includes(true) ||
      (Boolean(expenseModule) && (await approvesExpenses(odoo, userId))),
    features: [...new Set<Feature>(['approvals', 'messages', ...ownFeatures])],
    isInGroup: !group || (await groups.isIn(group)),
    rights: `${user.employeeId} ${groups.ids}`,
    timeZone: user.timeZone,
  };
  return {user, account};
}
