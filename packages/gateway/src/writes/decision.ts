import {v5 as uuidFrom} from 'uuid';
import type {DecisionBody} from '@companion/contract';
import {checkDecision, Refusal} from '@companion/server';
import type {ErpApproval, Note} from '../adapters/Adapter';
import {ErpRefusal} from '../adapters/errors';
import type {Caller} from '../Gateway';
import {approvalList, asItem} from '../lists/approvalList';
import {writeIndex} from '../lists/documents';
import {raiseAlerts} from '../lists/raiseAlerts';
import {readFresh} from '../lists/refresh';
import type {Attempt, Operation} from './intents';

interface Checkpoint {
  /** The employee's latest decision on the document before this one. */
  earlierDecisionId?: string;
}

type DecisionAttempt = Attempt<DecisionBody, Checkpoint>;

const CHANGED_NOTE =
  'This document changed at about the time of this decision, which was made on the earlier version. Please check it.';

/** Only the ERP's history is proof: a call can succeed and do nothing, and someone else can set the same state. */
const tookEffect = (
  {lastDecision}: ErpApproval,
  {action}: DecisionBody,
  {earlierDecisionId}: Checkpoint,
) => lastDecision?.action === action && lastDecision.id !== earlierDecisionId;

/** Resolves to the item as it was read back. */
async function act(
  caller: Caller,
  attempt: DecisionAttempt,
  before: ErpApproval,
) {
  const {body, documentId} = attempt;
  checkDecision(asItem(caller, before), body);
  const checkpoint = {earlierDecisionId: before.lastDecision?.id};
  const refusal = await attempt
    .write(checkpoint, () =>
      caller.erp.decide(before, body.action, body.comment.trim()),
    )
    .catch(keepRefusal);
  const after = await readFresh(caller, approvalList, documentId);
  if (tookEffect(after, body, checkpoint)) {
    return {item: after, checkpoint};
  }
  checkDecision(asItem(caller, after), body);
  const {erpName} = caller.adapter;
  throw (
    refusal ??
    new Refusal(
      422,
      'notApplied',
      `${erpName} did not take this decision. Open the document in ${erpName}.`,
    )
  );
}

function keepRefusal(error: unknown) {
  if (error instanceof ErpRefusal) {
    return error;
  }
  throw error;
}

/** The decision stands, so the reply is a success, and an alert says what else happened. */
const tellApprover = (
  caller: Caller,
  item: ErpApproval,
  event: string,
  body: string,
) =>
  writeIndex(caller, writer =>
    raiseAlerts(writer, 'approvals', [
      {
        event,
        content: {
          kind: 'approvalRouted',
          refId: item.id,
          title: `Check ${item.docType} ${item.docNumber}`,
          body,
        },
      },
    ]),
  );

export const decision: Operation<DecisionBody, Checkpoint, ErpApproval> = {
  kind: 'decision',
  list: approvalList,
  async run(caller, attempt) {
    const {body, documentId, checkpoint: earlier} = attempt;
    const {clientId: key, action} = body;
    const read = () => readFresh(caller, approvalList, documentId);
    const current = await read();
    const {item, checkpoint} =
      earlier && tookEffect(current, body, earlier)
        ? {item: current, checkpoint: earlier}
        : await act(caller, attempt, current);

    const post = (note: Note) =>
      attempt
        .write(checkpoint, () => caller.erp.postNote(documentId, note))
        .catch(keepRefusal);
    const text = body.comment.trim();
    const refusal = await post({kind: action, key, text});
    if (refusal && text) {
      await tellApprover(
        caller,
        item,
        `comment ${key}`,
        `Your decision stands, but ${caller.adapter.erpName} refused your comment: ${text}`,
      );
    }
    if (item.version !== body.version) {
      await tellApprover(
        caller,
        item,
        `changed ${key}`,
        'It changed as you decided it. Your decision stands.',
      );
      await post({
        kind: 'notice',
        key: uuidFrom('changed', key),
        text: CHANGED_NOTE,
      });
    }
    return read();
  },
};
