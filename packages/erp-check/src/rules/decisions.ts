import {randomUUID} from 'node:crypto';
import {
  type ApprovalItem,
  type DecisionBody,
  itemAllows,
  REASONS,
  routes,
} from '@companion/contract';
import type {Erp, Rules} from '../erp';
import {problemOf} from '../replies';
import {demand, skip} from '../verdict';

function testItem(erp: Erp) {
  const id =
    erp.target.testRecords?.approvalId ??
    skip('it changes an item: name one with --test-approval');
  return erp.ask(routes.getApproval, {params: {id}});
}

async function pendingTestItem(erp: Erp) {
  const item = await testItem(erp);
  return item.status === 'pending'
    ? item
    : skip(`${item.id} is ${item.status}, not pending`);
}

const decision = (item: ApprovalItem, changes?: Partial<DecisionBody>) => ({
  params: {id: item.id},
  body: {
    clientId: randomUUID(),
    action: 'approve',
    comment: 'Contract check',
    version: item.version,
    ...changes,
  },
});

async function demandUnchanged(erp: Erp, {id, status}: ApprovalItem) {
  const now = await testItem(erp);
  demand(now.status === status, `${id} became ${now.status} all the same`);
}

async function demandConflict(
  erp: Erp,
  item: ApprovalItem,
  changes: Partial<DecisionBody>,
  reason: string,
) {
  const reply = await erp.call(routes.decide, decision(item, changes));
  const problem = problemOf(reply, 409, reason);
  demand(problem.item?.id === item.id, 'the 409 lacks the current item');
  await demandUnchanged(erp, item);
}

// In this order, one pending item serves them all.
export const decisionRules: Rules = {
  async 'question-repeat'(erp) {
    erp.skipUnlessOffered('messages');
    const item = await pendingTestItem(erp);
    if (!itemAllows(item, 'ask')) {
      skip(`${item.id} takes no question`);
    }
    const body = {clientId: randomUUID(), text: 'Contract check'};
    await erp.ask(routes.askQuestion, {params: {id: item.id}, body});
    const {messages, version} = await erp.ask(routes.askQuestion, {
      params: {id: item.id},
      body,
    });
    const posted =
      messages?.filter(({clientId}) => clientId === body.clientId).length ?? 0;
    demand(posted === 1, `one clientId posted ${posted} questions`);
    demand(version === item.version, 'a question changed the version');
    await demandUnchanged(erp, item);
    return 'repeating a clientId posts one question, and the item stays pending';
  },

  async 'reject-needs-comment'(erp) {
    const item = await pendingTestItem(erp);
    const blank = decision(item, {action: 'reject', comment: '  '});
    problemOf(await erp.call(routes.decide, blank), 422);
    await demandUnchanged(erp, item);
    return 'a rejection with a blank comment answers 422';
  },

  async 'decision-version'(erp) {
    const item = await pendingTestItem(erp);
    await demandConflict(erp, item, {version: randomUUID()}, REASONS.changed);
    return 'a decision on another version answers 409 changed, with the item';
  },

  async 'decision-repeat'(erp) {
    const approval = decision(await pendingTestItem(erp));
    const first = await erp.ask(routes.decide, approval);
    demand(first.status === 'approved', `approving left it ${first.status}`);
    const again = await erp.ask(routes.decide, approval);
    demand(
      again.status === first.status && again.decidedAt === first.decidedAt,
      'repeating a clientId gave a different result',
    );
    return 'repeating a clientId returns the first result';
  },

  async 'decision-conflict'(erp) {
    const item = await testItem(erp);
    if (item.status !== 'approved') {
      skip(`${item.id} is ${item.status}, not approved`);
    }
    await demandConflict(erp, item, {action: 'reject'}, REASONS.alreadyDecided);
    return 'a second decision answers 409 alreadyDecided, with the item';
  },
};
