import {type FiledRequest, REASONS} from '@companion/contract';
import {decidedAlert, Refusal} from '@companion/server';
import type {AccountName} from './accounts';
import {raiseAlert} from './alerts';
import {markChanged} from './changes';
import {creditLeave, debitLeave} from './leave';
import {
  advanceTrail,
  settleDocument,
  settleRequest,
  skipWaitingSteps,
  type Verdict,
} from './trail';
import {nowIn, type RoutedDocument, type World} from './world';

/** One trail, as its approver, its requester or both see it. */
export interface Workflow {
  document?: RoutedDocument;
  request?: FiledRequest;
  requester: AccountName;
}

export const workflowOfDocument = (
  world: World,
  document: RoutedDocument,
): Workflow => ({
  document,
  request: world.desks.employee.requests.get(document.requestId ?? ''),
  requester: 'employee',
});

export const workflowOfRequest = (
  world: World,
  requester: AccountName,
  request: FiledRequest,
): Workflow => ({
  document: world.documents.get(`for-${request.id}`),
  request,
  requester,
});

function openSteps({document, request}: Workflow) {
  const status = request?.status ?? document?.documentStatus;
  if (status !== 'pending') {
    throw new Refusal(409, REASONS.alreadyDecided, `It is already ${status}.`, {
      request,
    });
  }
  return request?.steps ?? document?.steps ?? [];
}

export function markWorkflowChanged(
  world: World,
  {document, request, requester}: Workflow,
) {
  if (document) {
    markChanged(world, document.id);
  }
  if (request) {
    world.desks[requester].requestChanges++;
  }
}

/** Carries a request's status over to the balance, and to the leave that it cancels. */
export function applyRequest(
  world: World,
  requester: AccountName,
  request: FiledRequest,
) {
  const {id: requestId, kind, payload, status, decidedAt} = request;
  const leave =
    kind === 'leaveCancellation'
      ? world.desks[requester].requests.get(payload.leaveRequestId)
      : request;
  if (leave?.kind !== 'leave') {
    return;
  }
  if (leave !== request) {
    leave.cancellation = {requestId, status, decidedAt};
  }
  if (status === 'approved') {
    (leave === request ? debitLeave : creditLeave)(
      world,
      requester,
      leave.payload,
    );
    // Leave that still waits shows the balance.
    for (const document of world.documents.values()) {
      if (
        document.requestId &&
        document.leave &&
        document.status === 'pending'
      ) {
        markChanged(world, document.id);
      }
    }
  }
}

function settle(world: World, workflow: Workflow, at: string) {
  const {document, request, requester} = workflow;
  markWorkflowChanged(world, workflow);
  if (document) {
    settleDocument(document, at);
  }
  if (!request) {
    return;
  }
  settleRequest(request, at);
  applyRequest(world, requester, request);
  if (request.decidedBy) {
    raiseAlert(world, requester, decidedAlert(request));
  }
}

export function decideStep(
  world: World,
  workflow: Workflow,
  verdict: Omit<Verdict, 'at'>,
) {
  const at = nowIn(world);
  advanceTrail(openSteps(workflow), {...verdict, at});
  settle(world, workflow, at);
}

export function withdraw(world: World, workflow: Workflow) {
  skipWaitingSteps(openSteps(workflow));
  settle(world, workflow, nowIn(world));
}
