import {
  type FiledRequest,
  matchesSearch,
  type RequesterMessageBody,
  type RequestKind,
  requestSearchTexts,
  type Status,
  type Submission,
} from '@companion/contract';
import {
  acceptPrevious,
  checkRequesterMessage,
  checkSearch,
  found,
  pageOf,
} from '@companion/server';
import {
  type AccountName,
  APPROVER_NAME,
  COLLEAGUES,
  EMPLOYEES,
} from './accounts';
import {routeDocument} from './documents';
import {postMessage} from './messages';
import {asRequest, cancelsAtOnce, type Viewer} from './presentation';
import {documentOfRequest, referenceOf} from './requestDocument';
import {accept} from './submissions';
import {openTrail} from './trail';
import {applyRequest, withdraw, workflowOfRequest} from './workflow';
import {clockOf, nowIn, offers, type World} from './world';

export const requestOf = (world: World, account: AccountName, id: string) =>
  found(world.desks[account].requests.get(id), 'request');

function searchIn(q: string) {
  checkSearch(q);
  const matches = matchesSearch(q);
  return (request: FiledRequest) => matches(requestSearchTexts(request));
}

export function listRequests(
  viewer: Viewer & {hiddenKinds: string[]},
  {
    status,
    kind,
    q,
    cursor,
  }: {status?: Status; kind?: RequestKind; q?: string; cursor?: string},
) {
  const {world, account, hiddenKinds} = viewer;
  const matches =
    q !== undefined && offers(world, 'requestSearch')
      ? searchIn(q)
      : () => true;
  const rows = Array.from(world.desks[account].requests.values()).filter(
    row =>
      (!status || row.status === status) &&
      (!kind || row.kind === kind) &&
      offers(world, row.kind) &&
      !hiddenKinds.includes(row.kind) &&
      matches(row),
  );
  const page = pageOf(rows, row => row.submittedAt, cursor);
  return {...page, items: page.items.map(row => asRequest(viewer, row))};
}

function approversOf({world, account}: Viewer, {kind, payload}: Submission) {
  const leave =
    kind === 'leaveCancellation'
      ? requestOf(world, account, payload.leaveRequestId)
      : undefined;
  if (leave?.kind === 'leave' && cancelsAtOnce(leave.payload.leaveTypeId)) {
    return [];
  }
  return account === 'employee'
    ? [APPROVER_NAME]
    : [COLLEAGUES.director, COLLEAGUES.people];
}

function replacedBy({world, account}: Viewer, {previousRequestId}: Submission) {
  if (!previousRequestId || !offers(world, 'resubmission')) {
    return undefined;
  }
  return acceptPrevious(world.desks[account].requests.get(previousRequestId));
}

export function submitRequest(viewer: Viewer, submission: Submission) {
  const {world, account} = viewer;
  const {localId, kind} = submission;
  const desk = world.desks[account];
  const first = desk.submissions.get(localId);
  if (first) {
    return first;
  }
  const accepted = accept(viewer, submission);
  const previous = replacedBy(viewer, submission);
  const approvers = approversOf(viewer, submission);
  const number = ++world.lastNumber;
  const submittedAt = nowIn(world);
  const request: FiledRequest = {
    ...accepted,
    id: `req-${number}`,
    reference: referenceOf(kind, number),
    localId,
    previousRequestId: previous?.id,
    submittedAt,
    steps: openTrail(approvers, submittedAt),
    ...(approvers.length > 0
      ? {status: 'pending'}
      : {status: 'approved', decidedAt: submittedAt}),
  };
  if (previous) {
    previous.nextRequestId = request.id;
  }
  desk.requests.set(request.id, request);
  desk.submissions.set(localId, request);
  desk.requestChanges++;
  world.ledger.requests.push({account, id: request.id, localId, kind});
  applyRequest(world, account, request);
  if (approvers.includes(APPROVER_NAME)) {
    routeDocument(world, documentOfRequest(desk, request));
  }
  return request;
}

export function withdrawRequest({world, account}: Viewer, id: string) {
  const request = requestOf(world, account, id);
  if (request.status !== 'withdrawn') {
    withdraw(world, workflowOfRequest(world, account, request));
  }
  return request;
}

export function postRequestMessage(
  viewer: Viewer,
  id: string,
  body: RequesterMessageBody,
) {
  const {world, account} = viewer;
  const request = requestOf(world, account, id);
  if (!request.messages?.some(({clientId}) => clientId === body.clientId)) {
    checkRequesterMessage(
      asRequest(viewer, request),
      body,
      clockOf(world).getTime(),
    );
    postMessage(world, workflowOfRequest(world, account, request), {
      ...body,
      authorName: EMPLOYEES[account].displayName,
    });
    world.ledger.messages.push({...body, account, refId: id});
  }
  return request;
}
