import {createHash} from 'node:crypto';
import {currentStep} from '@companion/contract';
import type {ErpApproval, Reading} from '../Adapter';
import {type OdooDocument, publicSteps} from './documents/document';
import {explainMissing, readDocuments} from './documents/readDocuments';
import {leaveSummary, readLeaveContexts} from './leave/context';
import {readPreviousAttempts} from './requests/resubmission';
import {hasPdf} from './pdf';
import {conversationOf} from './thread';
import type {Session} from './user';

// Odoo has no version of its own, and editing a line leaves an order's write_date alone.
const versionOf = ({requester, content, attachments}: OdooDocument) =>
  createHash('sha256')
    .update(
      JSON.stringify([requester.id, content, attachments.map(({id}) => id)]),
    )
    .digest('base64url');

export type Routing = Pick<
  OdooDocument,
  'steps' | 'status' | 'actions' | 'submittedAt' | 'withdrawnAt'
>;

/** The user's step, and the status that they see. Undefined if it was never theirs to decide. */
export function statusForUser(document: Routing, me: string) {
  const {steps, status, actions} = document;
  const waiting = currentStep(steps, status);
  if (waiting?.isMine && actions.length > 0) {
    return {step: waiting, status: 'pending'} as const;
  }
  const step =
    steps.findLast(each => each.decidedAt && each.approverId === me) ??
    steps.findLast(each => each.isMine && each.reachedAt && each !== waiting);
  if (!step) {
    return undefined;
  }
  return step.status === 'approved' || step.status === 'rejected'
    ? {step, status: step.status, decidedAt: step.decidedAt}
    : {
        step,
        status,
        decidedAt: document.withdrawnAt ?? steps.at(-1)?.decidedAt,
      };
}

function lastDecisionBy({decisions}: OdooDocument, partnerId: number) {
  const [last] = decisions
    .filter(({author}) => author.id === partnerId)
    .sort((one, other) => other.id - one.id);
  return last && {id: String(last.id), action: last.action};
}

/** Those of `ids` that are, or were, routed to the user. */
export async function readApprovals(
  session: Session,
  ids: string[],
): Promise<Reading<ErpApproval>> {
  const {all, leaves} = await readDocuments(session, ids);
  const routed = all.flatMap(document => {
    const own = statusForUser(document, String(session.user.partnerId));
    return own ? [{document, ...own}] : [];
  });
  const pendingIds = new Set(
    routed
      .filter(({status}) => status === 'pending')
      .map(({document}) => document.id),
  );
  const [contexts, previousAttemptOf] = await Promise.all([
    readLeaveContexts(
      session,
      leaves.filter(({id}) => pendingIds.has(id)).map(({row}) => row),
    ),
    readPreviousAttempts(
      session,
      routed.map(({document}) => document),
    ),
  ]);
  const leaveOf = new Map(
    leaves.map(({id, row}) => [
      id,
      row.request_unit_hours
        ? undefined
        : (contexts.get(row.id) ?? leaveSummary(row)),
    ]),
  );
  const found = routed.map(
    ({document, step, status, decidedAt}): ErpApproval => ({
      id: document.id,
      version: versionOf(document),
      ...document.content,
      requesterName: document.requester.name,
      routedAt: step.reachedAt ?? document.submittedAt,
      dueAt: status === 'pending' ? document.dueAt : undefined,
      status,
      decidedAt,
      documentStatus:
        'cancelled' in document && document.cancelled
          ? 'withdrawn'
          : document.status,
      hasPdf: hasPdf(session, document.kind),
      steps: publicSteps(document.steps),
      actions: status === 'pending' ? document.actions : [],
      attachments: document.attachments,
      leave: leaveOf.get(document.id),
      messages: conversationOf(document.thread, document.requester),
      previousAttempt: previousAttemptOf(document),
      lastDecision: lastDecisionBy(document, session.user.partnerId),
    }),
  );
  const missing = ids.filter(id => !all.some(document => document.id === id));
  const {visible: drafts, deleted} = await explainMissing(session, missing);
  return {found, withdrawnIds: [...drafts, ...deleted]};
}
