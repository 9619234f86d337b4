import {type Domain, fields} from '../Client';
import {documentId, recordIdsOf} from '../documents/document';
import {MODELS, type Session} from '../user';
import {type Optional, unique} from '../values';

/**
 * Odoo has no claims: each line is an expense of its own. The lines of a claim from the app are
 * held together by a title and a key in their Internal Notes.
 */
export interface Claim {
  title: string;
  key: string;
}

const KEY = '[0-9a-fA-F-]{36}';

export const claimNotes = ({title, key}: Claim) => `${title}\n\nClaim ${key}`;

export function parseClaim(notes: Optional<string>): Claim | undefined {
  const [, title, key] =
    new RegExp(`^(.*?)\\s*^Claim (${KEY})$`, 'ms').exec(notes || '') ?? [];
  return key ? {title: title ?? '', key} : undefined;
}

export const claimId = (key: string) => `claim-${key}`;

export const isClaimId = (id: string) => new RegExp(`^claim-${KEY}$`).test(id);

interface LineRow {
  id: number;
  description: Optional<string>;
  create_date: string;
  split_expense_origin_id: Optional<number>;
}

export const searchLines = (
  {odoo, user}: Session,
  domain: Domain,
  employeeId = user.employeeId,
) =>
  odoo.search<LineRow>(
    MODELS.expense,
    [['employee_id', '=', employeeId ?? 0], ...domain],
    fields('description create_date split_expense_origin_id'),
    {order: 'id'},
  );

/**
 * Record ids by the id of their request. An expense that was filed in Odoo is a request by itself, even if it
 * is a duplicate that has a claim's notes: a claim's own lines were created together, or split off later.
 */
export function groupLines(rows: LineRow[]) {
  const createdAt = new Map<string, string>();
  const requests = new Map<string, number[]>();
  for (const row of rows) {
    const key = parseClaim(row.description)?.key;
    if (key && !createdAt.has(key)) {
      createdAt.set(key, row.create_date);
    }
    const id =
      key &&
      (createdAt.get(key) === row.create_date || row.split_expense_origin_id)
        ? claimId(key)
        : documentId('expense', row.id);
    requests.set(id, [...(requests.get(id) ?? []), row.id]);
  }
  return requests;
}

/** An employee's expense requests that have these ids, or a line that has. */
export async function findExpenseRequests(
  session: Session,
  ids: string[],
  employeeId?: number,
) {
  if (!session.user.kinds.includes('expense')) {
    return groupLines([]);
  }
  const search = (domain: Domain) => searchLines(session, domain, employeeId);
  const recordIds = recordIdsOf('expense', ids);
  const byId = ['id', 'in', recordIds];
  const named = recordIds.length > 0 ? await search([byId]) : [];
  const keys = unique([
    ...ids.filter(isClaimId).map(id => id.replace('claim-', '')),
    ...named.flatMap(row => parseClaim(row.description)?.key ?? []),
  ]);
  return groupLines(
    keys.length > 0
      ? await search([
          ...keys.map(() => '|'),
          ...keys.map(key => ['description', 'like', `Claim ${key}`]),
          byId,
        ])
      : named,
  );
}
