import {
  type ApprovalItem,
  type ApprovalTab,
  commentProblem,
  type DecisionAction,
  type DecisionBody,
  formatAmount,
  MAX_COMMENT_LENGTH,
  MAX_SEARCH_LENGTH,
  MIN_SEARCH_LENGTH,
  REASONS,
  searchFor,
  textLength,
} from '@companion/contract';
import {type AccountName, EMPLOYEES} from './accounts';
import {raiseAlert} from './alerts';
import {pageOf} from './paging';
import {found, Refusal} from './refusal';
import {decideStep, workflowOfDocument} from './workflow';
import type {RoutedDocument, World} from './world';

export const versionOf = (document: RoutedDocument) => `v${document.revision}`;

export const statusAfter = (action: DecisionAction) =>
  action === 'approve' ? 'approved' : 'rejected';

export function asItem(document: RoutedDocument, origin: string): ApprovalItem {
  const {id, pdf, docType, docNumber, subject, requesterName} = document;
  const {amount, currency, routedAt, dueAt, status, decidedAt} = document;
  const version = versionOf(document);
  return {
    ...{id, version, docType, docNumber, subject, requesterName},
    ...{amount, currency, routedAt, dueAt, status, decidedAt},
    documentStatus: document.documentStatus,
    pdfUrl:
      document.pdfUrl ??
      (pdf && `${origin}/api/approvals/${id}/pdf/${version}`),
    pdfBytes: Buffer.isBuffer(pdf) ? pdf.length : null,
    fields: document.fields,
    lines: document.lines,
    steps: document.steps.map(step => ({...step})),
  };
}

export const documentFor = (world: World, account: AccountName, id: string) =>
  found(
    EMPLOYEES[account].isApprover ? world.documents.get(id) : undefined,
    'document',
  );

export function routeDocument(world: World, document: RoutedDocument) {
  const {id, docType, docNumber, requesterName, amount, currency} = document;
  world.documents.set(id, document);
  raiseAlert(world, 'approver', {
    kind: 'approvalRouted',
    refId: id,
    title: `${docType} ${docNumber}`,
    body: amount
      ? `${requesterName} · ${formatAmount(amount, currency)}`
      : requesterName,
  });
}

function checkedSearch(q: string) {
  const length = textLength(q);
  if (length < MIN_SEARCH_LENGTH || length > MAX_SEARCH_LENGTH) {
    throw new Refusal(
      400,
      'badSearch',
      `A search has ${MIN_SEARCH_LENGTH} to ${MAX_SEARCH_LENGTH} characters.`,
    );
  }
  return searchFor(q);
}

export function listDocuments(
  world: World,
  account: AccountName,
  {status, q, cursor}: {status?: ApprovalTab; q?: string; cursor?: string},
) {
  const all = EMPLOYEES[account].isApprover ? world.documents.values() : [];
  const tab = status ?? (q === undefined ? 'pending' : undefined);
  const matches = q === undefined ? () => true : checkedSearch(q);
  const counts = {pending: 0, approved: 0, rejected: 0};
  const rows = [];
  for (const document of all) {
    if (document.status !== 'withdrawn') {
      counts[document.status]++;
    }
    if ((!tab || document.status === tab) && matches(document)) {
      rows.push(document);
    }
  }
  // A search spans the tabs, so it is ordered by a time that deciding does not move.
  const timeOf = (row: RoutedDocument) =>
    (tab && row.decidedAt) || row.routedAt;
  return {...pageOf(rows, timeOf, cursor), counts};
}

function conflictOver(document: RoutedDocument, version: string) {
  if (document.status === 'withdrawn') {
    return [REASONS.withdrawn, 'The requester withdrew it.'] as const;
  }
  if (document.status !== 'pending') {
    return [REASONS.alreadyDecided, 'It is already decided.'] as const;
  }
  return version === versionOf(document)
    ? undefined
    : ([REASONS.changed, 'It changed after it was reviewed.'] as const);
}

export function decideDocument(
  world: World,
  {account, origin}: {account: AccountName; origin: string},
  id: string,
  decision: DecisionBody,
) {
  const {clientId, action, comment, version} = decision;
  const {decisionResults} = world.desks[account];
  const document = documentFor(world, account, id);
  const first = decisionResults.get(clientId);
  if (first && first.id !== id) {
    throw new Refusal(422, 'clientIdReused', 'That id decided another item.');
  }
  if (first) {
    return asItem(first, origin);
  }

  const conflict = conflictOver(document, version);
  if (conflict) {
    const [reason, detail] = conflict;
    throw new Refusal(409, reason, detail, {item: asItem(document, origin)});
  }
  const problem = commentProblem(action, comment);
  if (problem) {
    throw new Refusal(
      422,
      problem,
      problem === 'required'
        ? 'A rejection needs a comment.'
        : `A comment has at most ${MAX_COMMENT_LENGTH} characters.`,
    );
  }

  decideStep(world, workflowOfDocument(world, document), {
    status: statusAfter(action),
    comment,
  });
  world.ledger.decisions.push({account, itemId: id, ...decision});
  decisionResults.set(clientId, {
    ...document,
    steps: document.steps.map(step => ({...step})),
  });
  return asItem(document, origin);
}
