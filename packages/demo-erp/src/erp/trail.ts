import {
  type ApprovalStep,
  currentStep,
  type FiledRequest,
  type Status,
} from '@companion/contract';
import {employeeIdOf} from './accounts';
import type {RoutedDocument} from './world';

export interface Verdict {
  status: 'approved' | 'rejected';
  at: string;
  comment?: string | null;
  /** Someone standing in for the step's approver. */
  by?: string;
}

export const openTrail = (approvers: string[], at: string): ApprovalStep[] =>
  approvers.map((approverName, index) => ({
    order: index + 1,
    approverName,
    approverId: employeeIdOf(approverName),
    status: 'waiting',
    reachedAt: index === 0 ? at : null,
  }));

export function skipWaitingSteps(steps: ApprovalStep[]) {
  for (const step of steps) {
    if (step.status === 'waiting') {
      step.status = 'skipped';
    }
  }
}

/** Decides the step whose turn it is, and passes the turn on. */
export function advanceTrail(steps: ApprovalStep[], verdict: Verdict) {
  const step = currentStep(steps, 'pending');
  if (!step) {
    throw new Error('The trail has already ended.');
  }
  step.status = verdict.status;
  step.decidedAt = verdict.at;
  step.comment = verdict.comment?.trim() || null;
  step.approverName = verdict.by ?? step.approverName;
  step.approverId = employeeIdOf(step.approverName);
  if (verdict.status === 'rejected') {
    skipWaitingSteps(steps);
  }
  const next = currentStep(steps, 'pending');
  if (next) {
    next.reachedAt ??= verdict.at;
  }
}

function outcomeOf(steps: ApprovalStep[]): Status {
  if (steps.some(({status}) => status === 'rejected')) {
    return 'rejected';
  }
  if (steps.some(({status}) => status === 'skipped')) {
    return 'withdrawn';
  }
  return currentStep(steps, 'pending') ? 'pending' : 'approved';
}

/** Brings a document's statuses into line with its trail, which last moved at `at`. */
export function settleDocument(document: RoutedDocument, at: string) {
  const own = document.steps[document.ownOrder - 1];
  document.documentStatus = outcomeOf(document.steps);
  if (document.status === 'pending' && own && own.status !== 'waiting') {
    document.status = own.status === 'skipped' ? 'withdrawn' : own.status;
    document.decidedAt = own.decidedAt ?? at;
  }
}

/** The same for a request. */
export function settleRequest(request: FiledRequest, at: string) {
  request.status = outcomeOf(request.steps);
  if (request.status === 'withdrawn') {
    request.withdrawnAt = at;
  } else if (request.status !== 'pending') {
    const last = request.steps.findLast(step => step.decidedAt);
    request.decidedAt = last?.decidedAt;
    request.decidedBy = last?.approverName;
    request.decisionComment = last?.comment;
  }
}
