import {fields} from '../Client';
import {documentId} from '../documents/document';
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

/** An expense that was filed in Odoo is a request by itself. */
export const expenseRequestId = (recordId: number, claim?: Claim) =>
  claim ? `claim-${claim.key}` : documentId('expense', recordId);

export const isClaimId = (id: string) => new RegExp(`^claim-${KEY}$`).test(id);

/** The expenses of the claims that are among these request ids. */
export async function findClaimLines(
  {odoo}: Session,
  requestIds: string[],
  employeeId?: number,
) {
  const keys = requestIds.filter(isClaimId).map(id => id.replace('claim-', ''));
  if (keys.length === 0) {
    return [];
  }
  return odoo.searchIds(MODELS.expense, [
    ['employee_id', '=', employeeId ?? 0],
    ...keys.slice(1).map(() => '|'),
    ...keys.map(key => ['description', 'like', `Claim ${key}`]),
  ]);
}

/** The ids of the user's own requests that hold expenses matching a domain. */
export async function findExpenseRequests(
  {odoo, user}: Session,
  domain: unknown[],
) {
  const rows = await odoo.search<{description: Optional<string>}>(
    MODELS.expense,
    [['employee_id', '=', user.employeeId ?? 0], ...domain],
    fields('description'),
  );
  return unique(
    rows.map(row => expenseRequestId(row.id, parseClaim(row.description))),
  );
}
