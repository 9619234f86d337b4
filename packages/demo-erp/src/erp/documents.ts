import {
  type ApprovalTab,
  basicSearchTexts,
  type DecisionAction,
  type DecisionBody,
  itemSearchTexts,
  matchesSearch,
  type QuestionBody,
} from '@companion/contract';
import {
  checkDecision,
  checkQuestion,
  checkSearch,
  found,
  pageOf,
  Refusal,
  routedAlert,
} from '@companion/server';
import {type AccountName, EMPLOYEES} from './accounts';
import {raiseAlert} from './alerts';
import {changesCursorOf, changesSince, markChanged} from './changes';
import {postMessage} from './messages';
import {asItem, type Viewer} from './presentation';
import {decideStep, workflowOfDocument} from './workflow';
import {offers, type RoutedDocument, type World} from './world';

export const statusAfter = (action: DecisionAction) =>
  action === 'approve' ? 'approved' : 'rejected';

export const documentFor = (world: World, account: AccountName, id: string) =>
  found(
    EMPLOYEES[account].isApprover ? world.documents.get(id) : undefined,
    'document',
  );

export function routeDocument(world: World, document: RoutedDocument) {
  world.documents.set(document.id, document);
  markChanged(world, document.id);
  raiseAlert(world, 'approver', routedAlert(document));
}

function searchIn(world: World, q: string) {
  checkSearch(q);
  const matches = matchesSearch(q);
  const textsOf = offers(world, 'wideSearch')
    ? itemSearchTexts
    : basicSearchTexts;
  return (document: RoutedDocument) => matches(textsOf(document));
}

const documentsOf = (world: World, account: AccountName) =>
  EMPLOYEES[account].isApprover ? [...world.documents.values()] : [];

function countsOf(documents: RoutedDocument[]) {
  const count = (tab: ApprovalTab) =>
    documents.filter(({status}) => status === tab).length;
  return {
    pending: count('pending'),
    approved: count('approved'),
    rejected: count('rejected'),
  };
}

const replicaOf = (world: World) => ({...world, ...world.replica});

export function listDocuments(
  viewer: Viewer,
  {status, q, cursor}: {status?: ApprovalTab; q?: string; cursor?: string},
) {
  const tab = status ?? (q === undefined ? 'pending' : undefined);
  const world = tab === 'pending' ? replicaOf(viewer.world) : viewer.world;
  const matches = q === undefined ? () => true : searchIn(world, q);
  const all = documentsOf(world, viewer.account);
  const rows = all.filter(row => (!tab || row.status === tab) && matches(row));
  // A search spans the tabs, so it is ordered by a time that deciding does not move.
  const timeOf = (row: RoutedDocument) =>
    (tab && row.decidedAt) || row.routedAt;
  const page = pageOf(rows, timeOf, cursor);
  return {
    ...page,
    items: page.items.map(row => asItem(viewer, row)),
    counts: countsOf(all),
    ...(offers(world, 'approvalChanges') && {
      changesCursor: changesCursorOf(world),
    }),
  };
}

export function listDocumentChanges(viewer: Viewer, since: string) {
  const world = replicaOf(viewer.world);
  const {ids, ...place} = changesSince(world, since);
  const visible = EMPLOYEES[viewer.account].isApprover ? ids : [];
  return {
    ...place,
    items: visible
      .flatMap(id => world.documents.get(id) ?? [])
      .map(row => asItem(viewer, row)),
    removedIds: visible.filter(id => !world.documents.has(id)),
    counts: countsOf(documentsOf(world, viewer.account)),
  };
}

export function decideDocument(
  viewer: Viewer,
  id: string,
  decision: DecisionBody,
) {
  const {world, account} = viewer;
  const {clientId, action, comment} = decision;
  const {decisionResults} = world.desks[account];
  const document = documentFor(world, account, id);
  const first = decisionResults.get(clientId);
  if (first && first.id !== id) {
    throw new Refusal(422, 'clientIdReused', 'That id decided another item.');
  }
  if (first) {
    return asItem(viewer, first);
  }

  checkDecision(asItem(viewer, document), decision);
  decideStep(world, workflowOfDocument(world, document), {
    status: statusAfter(action),
    comment,
  });
  world.ledger.decisions.push({account, itemId: id, ...decision});
  decisionResults.set(clientId, snapshotOf(document));
  return asItem(viewer, document);
}

export const snapshotOf = (document: RoutedDocument) => ({
  ...document,
  steps: document.steps.map(step => ({...step})),
});

export function askQuestion(viewer: Viewer, id: string, body: QuestionBody) {
  const {world, account} = viewer;
  const document = documentFor(world, account, id);
  if (!document.messages?.some(({clientId}) => clientId === body.clientId)) {
    checkQuestion(asItem(viewer, document), body.text);
    const message = {...body, kind: 'question'} as const;
    postMessage(world, workflowOfDocument(world, document), {
      ...message,
      authorName: EMPLOYEES[account].displayName,
    });
    world.ledger.messages.push({...message, account, refId: id});
  }
  return asItem(viewer, document);
}
