import {type Handlers, longPoll, readUpload} from '@companion/server';
import {type AccountName, EMPLOYEES} from '../erp/accounts';
import {alertsAfter} from '../erp/alerts';
import {changeTagsOf} from '../erp/changes';
import {
  askQuestion,
  decideDocument,
  documentFor,
  listDocumentChanges,
  listDocuments,
} from '../erp/documents';
import {
  absencesBetween,
  bookedLeaveOf,
  calendarBetween,
  leaveTypesOf,
} from '../erp/leave';
import {asItem, asRequest, type Viewer} from '../erp/presentation';
import {
  listRequests,
  postRequestMessage,
  requestOf,
  submitRequest,
  withdrawRequest,
} from '../erp/requests';
import type {World} from '../erp/world';
import type {Network} from './network';

export interface Caller extends Viewer {
  network: Network;
}

function forgetDevice({ledger}: World, token: string, account?: AccountName) {
  ledger.devices = ledger.devices.filter(
    device => device.token !== token || (account && device.account !== account),
  );
}

export const handlers: Required<Handlers<Caller>> = {
  getProfile: ({world, account}) => ({
    ...EMPLOYEES[account],
    ...(world.features && {
      features: [...world.features],
      changeTags: changeTagsOf(world, account),
    }),
  }),

  listApprovals: (call, {query}) => listDocuments(call, query),
  listApprovalChanges: (call, {query}) =>
    listDocumentChanges(call, query.since),
  getApproval: (call, {params}) =>
    asItem(call, documentFor(call.world, call.account, params.id)),
  decide: (call, {params, body}) => decideDocument(call, params.id, body),
  askQuestion: (call, {params, body}) => askQuestion(call, params.id, body),

  listRequests: (call, {query}) => listRequests(call, query),
  getRequest: (call, {params}) =>
    asRequest(call, requestOf(call.world, call.account, params.id)),
  submitRequest: (call, {body}) => asRequest(call, submitRequest(call, body)),
  withdrawRequest: (call, {params}) =>
    asRequest(call, withdrawRequest(call, params.id)),
  postRequestMessage: (call, {params, body}) =>
    asRequest(call, postRequestMessage(call, params.id, body)),

  async uploadFile({world, account, origin, request}, {params: {id}}) {
    const {name, type, bytes} = await readUpload(request);
    const {files} = world.desks[account];
    const uri =
      files.get(id)?.uri ?? `${origin}/api/files/${encodeURIComponent(id)}`;
    if (!files.has(id)) {
      files.set(id, {id, name, type, uri, content: bytes});
      world.ledger.uploads.push({account, id, name, type, size: bytes.length});
    }
    return {uri};
  },

  listLeaveTypes: ({world, account}) => ({items: leaveTypesOf(world, account)}),
  getCalendar: ({world}, {query}) =>
    calendarBetween(world, query.from, query.to),
  listBookedLeave: ({world, account}) => ({
    items: bookedLeaveOf(world, account),
  }),
  listAbsences: ({world}, {query}) => ({
    items: absencesBetween(world, query.from, query.to),
  }),
  listEFormTemplates: ({world}) => ({items: world.templates}),
  getExpenseOptions: ({world}) => world.expenseOptions,

  pollAlerts: (
    {world, account, network, reply, hiddenKinds},
    {query: {after, wait = 0}},
  ) =>
    longPoll({
      reply,
      seconds: after ? wait : 0,
      read: () => alertsAfter(world, account, hiddenKinds, after),
      listen(wake, end) {
        const listener = () => (network.openCalls.has(reply) ? wake() : end());
        world.alertListeners.add(listener);
        return () => world.alertListeners.delete(listener);
      },
    }),
  registerDevice({world, account}, {body}) {
    forgetDevice(world, body.token);
    world.ledger.devices.push({...body, account});
  },
  removeDevice: ({world, account}, {params}) =>
    forgetDevice(world, params.token, account),
};
