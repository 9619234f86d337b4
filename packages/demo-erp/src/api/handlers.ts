import type {FastifyRequest} from 'fastify';
import type {
  RouteInput,
  RouteName,
  RouteReply,
  routes,
} from '@companion/contract';
import {type AccountName, EMPLOYEES} from '../erp/accounts';
import {alertsAfter, nextAlert} from '../erp/alerts';
import {
  asItem,
  decideDocument,
  documentFor,
  listDocuments,
} from '../erp/documents';
import {bookedLeaveOf, holidaysBetween, leaveTypesOf} from '../erp/leave';
import {Refusal} from '../erp/refusal';
import {
  listRequests,
  requestOf,
  submitRequest,
  withdrawRequest,
} from '../erp/requests';
import type {World} from '../erp/world';

export interface Caller {
  world: World;
  account: AccountName;
  origin: string;
  request: FastifyRequest;
  /** False once nobody waits for the reply. */
  isOpen(): boolean;
}

type Handler<Route> = (
  caller: Caller,
  input: RouteInput<Route>,
) => RouteReply<Route> | Promise<RouteReply<Route>>;

function forgetDevice({ledger}: World, token: string, account?: AccountName) {
  ledger.devices = ledger.devices.filter(
    device => device.token !== token || (account && device.account !== account),
  );
}

export const handlers: {[Name in RouteName]: Handler<(typeof routes)[Name]>} = {
  getProfile: ({account}) => EMPLOYEES[account],

  listApprovals({world, account, origin}, {query}) {
    const page = listDocuments(world, account, query);
    return {...page, items: page.items.map(row => asItem(row, origin))};
  },
  getApproval: ({world, account, origin}, {params}) =>
    asItem(documentFor(world, account, params.id), origin),
  decide: (caller, {params, body}) =>
    decideDocument(caller.world, caller, params.id, body),

  listRequests: ({world, account}, {query}) =>
    listRequests(world, account, query),
  getRequest: ({world, account}, {params}) =>
    requestOf(world, account, params.id),
  submitRequest: ({world, account}, {body}) =>
    submitRequest(world, account, body),
  withdrawRequest: ({world, account}, {params}) =>
    withdrawRequest(world, account, params.id),

  async uploadFile({world, account, origin, request}, {params: {id}}) {
    const part = await request.file();
    if (part?.fieldname !== 'file') {
      throw new Refusal(400, 'noFile', 'There is no part named "file".');
    }
    const {length: size} = await part.toBuffer();
    const {files} = world.desks[account];
    const file = files.get(id) ?? {
      uri: `${origin}/api/files/${encodeURIComponent(id)}`,
      size,
    };
    if (!files.has(id)) {
      files.set(id, file);
      const {filename: name, mimetype: type} = part;
      world.ledger.uploads.push({account, id, name, type, size});
    }
    return file;
  },

  listLeaveTypes: ({world, account}) => ({items: leaveTypesOf(world, account)}),
  getCalendar: ({world}, {query}) => ({
    workingWeekdays: world.workingWeekdays,
    holidays: holidaysBetween(world, query.from, query.to),
  }),
  listBookedLeave: ({world, account}) => ({
    items: bookedLeaveOf(world, account),
  }),
  listEFormTemplates: ({world}) => ({items: world.templates}),
  getExpenseOptions: ({world}) => world.expenseOptions,

  async pollAlerts({world, account, isOpen}, {query: {after, wait = 0}}) {
    const deadline = Date.now() + wait * 1000;
    let feed = alertsAfter(world, account, after);
    while (after && !feed.items.length && Date.now() < deadline && isOpen()) {
      await nextAlert(world, deadline - Date.now());
      feed = alertsAfter(world, account, after);
    }
    return feed;
  },
  registerDevice({world, account}, {body}) {
    forgetDevice(world, body.token);
    world.ledger.devices.push({...body, account});
  },
  removeDevice: ({world, account}, {params}) =>
    forgetDevice(world, params.token, account),
};
