import {type FiledRequest, REASONS} from '@companion/contract';
import type {AccountName} from './accounts';
import {raiseAlert} from './alerts';
import {debitLeave} from './leave';
import {Refusal} from './refusal';
import {titleOf} from './requestDocument';
import {
  advanceTrail,
  settleDocument,
  settleRequest,
  skipWaitingSteps,
  type Verdict,
} from './trail';
import {nowIn, type RoutedDocument, type World} from './world';

/** One trail, as its approver, its requester or both see it. */
interface Workflow {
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

function settle(world: World, workflow: Workflow, at: string) {
  const {document, request, requester} = workflow;
  if (document) {
    settleDocument(document, at);
  }
  if (!request) {
    return;
  }
  settleRequest(request, at);
  if (request.status === 'approved' && request.kind === 'leave') {
    debitLeave(world, requester, request.payload);
  }
  if (request.decidedBy) {
    raiseAlert(world, requester, {
      kind: 'requestDecided',
      refId: request.id,
      title: `${titleOf(request)} ${request.status}`,
      body: [request.decidedBy, request.decisionComment]
        .filter(Boolean)
        .join(': '),
    });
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
