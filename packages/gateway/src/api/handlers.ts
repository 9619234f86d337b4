import {hasFeature} from '@companion/contract';
import {type Handlers, readUpload} from '@companion/server';
import {saveUpload} from '../files/uploads';
import type {Caller} from '../Gateway';
import {waitForAlerts} from '../lists/alerts';
import {approvalList, asItem} from '../lists/approvalList';
import {changeTagsOf, listChanges} from '../lists/changes';
import {listApprovals} from '../lists/listApprovals';
import {listRequests} from '../lists/listRequests';
import {latestCopy, readFresh} from '../lists/refresh';
import {asRequest, requestList} from '../lists/requestList';
import {afterApprovals} from '../lists/sync';
import {offered} from '../offered';
import {checkAccount} from '../signIn/sessions';
import {decision} from '../writes/decision';
import {intentOn, runOnce} from '../writes/intents';
import {question, requesterMessage} from '../writes/messages';
import {submission, submissionIntent} from '../writes/submission';
import {withdrawal, withdrawalIntent} from '../writes/withdrawal';
import {checkAccess} from './authenticate';
import {profileOf} from './profile';

export const handlers: Required<Handlers<Caller>> = {
  async getProfile(call) {
    const caller = checkAccess(await checkAccount(call));
    return {
      ...profileOf(caller.account),
      changeTags: await changeTagsOf(caller),
    };
  },

  listApprovals: (call, {query}) => listApprovals(call, query),
  listApprovalChanges: (call, {query}) => listChanges(call, query.since),
  getApproval: async (call, {params}) =>
    asItem(call, await readFresh(call, approvalList, params.id)),
  async decide(call, {params, body}) {
    const intent = intentOn(params.id, body.clientId, body);
    return asItem(call, await runOnce(call, decision, intent));
  },
  async askQuestion(call, {params, body}) {
    const intent = intentOn(params.id, body.clientId, body);
    const item = await runOnce(call, question, intent);
    return asItem(call, await latestCopy(call, approvalList, item));
  },

  listRequests: (call, {query}) => listRequests(call, call.hiddenKinds, query),
  getRequest: (call, {params}) => readFresh(call, requestList, params.id),
  async submitRequest(call, {body}) {
    const intent = submissionIntent(call, body);
    const request = await runOnce(call, submission, intent);
    return asRequest(call, await latestCopy(call, requestList, request));
  },
  withdrawRequest: async (call, {params}) =>
    runOnce(call, withdrawal, await withdrawalIntent(call, params.id)),
  async postRequestMessage(call, {params, body}) {
    const intent = intentOn(params.id, body.clientId, body);
    const request = await runOnce(call, requesterMessage, intent);
    return asRequest(call, await latestCopy(call, requestList, request));
  },
  uploadFile: async (call, {params}) => ({
    uri: await saveUpload(call, params.id, await readUpload(call.request)),
  }),

  listLeaveTypes: ({erp}) => offered(erp.listLeaveTypes?.()),
  async getCalendar(call, {query}) {
    await afterApprovals(call);
    return offered(call.erp.getCalendar?.(query.from, query.to));
  },
  listBookedLeave: async ({erp, account}) => ({
    items: hasFeature(account, 'leave')
      ? await offered(erp.listBookedLeave?.())
      : [],
  }),
  listAbsences: async ({erp}, {query}) => ({
    items: await offered(erp.listAbsences?.(query.from, query.to)),
  }),
  listEFormTemplates: async ({erp}) => ({
    items: await offered(erp.listEFormTemplates?.()),
  }),
  getExpenseOptions: ({erp}) => offered(erp.getExpenseOptions?.()),

  pollAlerts: (call, {query: {after, wait = 0}}) =>
    waitForAlerts(
      call,
      call.reply,
      {hiddenKinds: call.hiddenKinds, after},
      wait,
    ),
  // Phones fetch their alerts and nothing is pushed, so there is no reason to keep a device's token.
  registerDevice: () => {},
  removeDevice: () => {},
};
