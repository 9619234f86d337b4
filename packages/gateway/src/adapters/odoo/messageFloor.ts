// Odoo has no index on messages' dates, so a poll is quick only if it also names an id to start from.
import type {Client} from './Client';
import type {OdooServer} from './http';
import {MODELS, type Session} from './user';

interface DatedMessage {
  id: number;
  create_date: string;
}

/** Shared by all employees, since a quiet one sees no message of their own to move past. */
const floors = new WeakMap<OdooServer, DatedMessage>();

/** Odoo applies the limit first, and then leaves out what the user may not read. */
export const readLatestMessages = ({odoo, user}: Session) =>
  odoo.call<DatedMessage[]>('mail.message', 'search_read', {
    domain: [['model', 'in', user.kinds.map(kind => MODELS[kind])]],
    fields: ['create_date'],
    order: 'id desc',
    limit: 200,
  });

/** The id of the newest message from before `start` that anyone has seen, these included. */
export function raiseFloor(
  {server}: Client,
  messages: DatedMessage[],
  start: string,
) {
  for (const {id, create_date: date} of messages) {
    if (date < start && date > (floors.get(server)?.create_date ?? '')) {
      floors.set(server, {id, create_date: date});
    }
  }
  const floor = floors.get(server);
  return floor && floor.create_date < start ? floor.id : 0;
}
