import type {ErpRequest, Reading} from '../../Adapter';
import {fields} from '../Client';
import {
  documentId,
  type OdooDocument,
  recordIdsOf,
} from '../documents/document';
import {explainMissing, readKind} from '../documents/readDocuments';
import {
  findExpenseRequests,
  groupLines,
  isClaimId,
  searchLines,
} from '../expenses/claims';
import {readExpenses} from '../expenses/readExpenses';
import {readExpenseSubtypes} from '../expenses/routing';
import {readLeave} from '../leave/readLeave';
import {MODELS, type Session} from '../user';
import {unique} from '../values';
import {toClaimRequest} from './claimRequest';
import {
  cancellationId,
  toCancellationRequest,
  toLeaveRequest,
} from './leaveRequests';

/** An employee's requests among `ids`, each with the documents that it is made of. */
export async function findRequests(
  session: Session,
  ids: string[],
  employeeId = session.user.employeeId,
) {
  const leaveIds = unique([
    ...recordIdsOf('leave', ids),
    ...recordIdsOf('cancellation', ids),
  ]);
  const lines = await findExpenseRequests(session, ids, employeeId);
  const expenseIds = ids.flatMap(id => lines.get(id) ?? []);
  const [leaves, expenses] = await Promise.all([
    readKind(session, 'leave', leaveIds, readLeave),
    readKind(session, 'expense', expenseIds, readExpenses),
  ]);
  const leaveRequests = leaves
    .filter(leave => leave.employeeId === employeeId)
    .flatMap(leave =>
      [toLeaveRequest(leave), toCancellationRequest(leave)].flatMap(request =>
        request ? [{request, documents: [leave] as OdooDocument[]}] : [],
      ),
    );
  const claims = ids.flatMap(id => {
    const [first, ...others] = expenses.filter(({recordId}) =>
      lines.get(id)?.includes(recordId),
    );
    return first
      ? [
          {
            request: toClaimRequest(id, [first, ...others]),
            documents: [first, ...others] as OdooDocument[],
          },
        ]
      : [];
  });
  const wanted = new Set(ids);
  return [...leaveRequests, ...claims].filter(({request}) =>
    wanted.has(request.id),
  );
}

export async function readRequests(
  session: Session,
  ids: string[],
): Promise<Reading<ErpRequest>> {
  const found = (await findRequests(session, ids)).map(({request}) => request);
  const missing = ids.filter(id => !found.some(request => request.id === id));
  const {deleted} = await explainMissing(session, missing);
  const {kinds, employeeId} = session.user;
  // An employee can always read their own expenses, so a claim that is not found was deleted.
  const claims =
    employeeId && kinds.includes('expense') ? missing.filter(isClaimId) : [];
  return {found, withdrawnIds: [...deleted, ...claims]};
}

export async function listRequestIds(session: Session) {
  const {odoo, user} = session;
  const leaves = user.kinds.includes('leave')
    ? await odoo.search<{state: string}>(
        MODELS.leave,
        [['employee_id', '=', user.employeeId ?? 0]],
        fields('state'),
      )
    : [];
  const expenses = user.kinds.includes('expense')
    ? await searchLines(session, [
        '|',
        ['state', '!=', 'draft'],
        [
          'message_ids.subtype_id',
          '=',
          (await readExpenseSubtypes(session)).reset,
        ],
      ])
    : [];
  return [
    ...leaves.map(({id}) => documentId('leave', id)),
    ...leaves
      .filter(({state}) => state === 'cancel')
      .map(({id}) => cancellationId(id)),
    ...groupLines(expenses).keys(),
  ];
}

export async function filterVisibleRequests(session: Session, ids: string[]) {
  const own = new Set(await listRequestIds(session));
  return ids.filter(id => own.has(id));
}
