import type {
  FiledRequest,
  RequestKind,
  Status,
  Submission,
} from '@companion/contract';
import {type AccountName, APPROVER_NAME, COLLEAGUES} from './accounts';
import {routeDocument} from './documents';
import {pageOf} from './paging';
import {found} from './refusal';
import {documentOfRequest} from './requestDocument';
import {accept} from './submissions';
import {openTrail} from './trail';
import {withdraw, workflowOfRequest} from './workflow';
import {nowIn, type World} from './world';

export const requestOf = (world: World, account: AccountName, id: string) =>
  found(world.desks[account].requests.get(id), 'request');

export function listRequests(
  world: World,
  account: AccountName,
  {
    status,
    kind,
    cursor,
  }: {status?: Status; kind?: RequestKind; cursor?: string},
) {
  const rows = Array.from(world.desks[account].requests.values()).filter(
    row => (!status || row.status === status) && (!kind || row.kind === kind),
  );
  return pageOf(rows, row => row.submittedAt, cursor);
}

export function submitRequest(
  world: World,
  account: AccountName,
  submission: Submission,
) {
  const {localId, kind} = submission;
  const {requests, submissions} = world.desks[account];
  const first = submissions.get(localId);
  if (first) {
    return first;
  }
  const accepted = accept({world, account}, submission);
  const number = ++world.lastNumber;
  const submittedAt = nowIn(world);
  const goesToApprover = account === 'employee';
  const request: FiledRequest = {
    ...accepted,
    id: `req-${number}`,
    localId,
    status: 'pending',
    submittedAt,
    steps: openTrail(
      goesToApprover
        ? [APPROVER_NAME]
        : [COLLEAGUES.director, COLLEAGUES.people],
      submittedAt,
    ),
  };
  requests.set(request.id, request);
  submissions.set(localId, request);
  world.ledger.requests.push({account, id: request.id, localId, kind});
  if (goesToApprover) {
    routeDocument(world, documentOfRequest(request, number));
  }
  return request;
}

export function withdrawRequest(
  world: World,
  account: AccountName,
  id: string,
) {
  const request = requestOf(world, account, id);
  if (request.status !== 'withdrawn') {
    withdraw(world, workflowOfRequest(world, account, request));
  }
  return request;
}
