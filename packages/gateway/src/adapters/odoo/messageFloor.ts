// Odoo has no index on messages' dates, so a poll is quick only if it also names an id to start from.
import type {Client} from './Client';
import {AccessError, MissingError, type OdooServer} from './http';
import {MODELS, type Session} from './user';

/** A message that is no longer new, as is none with a lower id. */
export interface Floor {
  id: number;
  create_date: string;
}

/** Shared by all employees, since a quiet one sees no message of their own to move past. */
const floors = new WeakMap<OdooServer, Floor>();

/** Odoo applies the limit first, and then leaves out what the user may not read. */
export const readLatestMessages = ({odoo, user}: Session) =>
  odoo.call<Floor[]>('mail.message', 'search_read', {
    domain: [['model', 'in', user.kinds.map(kind => MODELS[kind])]],
    fields: ['create_date'],
    order: 'id desc',
    limit: 200,
  });

/** The newest message from before `start` that anyone has seen, these included. */
export function raiseFloor({server}: Client, messages: Floor[], start: string) {
  for (const {id, create_date: date} of messages) {
    if (date < start && date > (floors.get(server)?.create_date ?? '')) {
      floors.set(server, {id, create_date: date});
    }
  }
  const floor = floors.get(server);
  return floor && floor.create_date < start ? floor : undefined;
}

export const higherOf = (one?: Floor, other?: Floor) =>
  (other?.id ?? 0) > (one?.id ?? 0) ? other : one;

const isGone = (odoo: Client, floor: Floor) =>
  odoo
    .call<Floor[]>('mail.message', 'read', {
      ids: [floor.id],
      fields: ['create_date'],
    })
    .then(
      ([message]) => message?.create_date !== floor.create_date,
      error => {
        // What the user may not read is there.
        if (error instanceof AccessError || error instanceof MissingError) {
          return error instanceof MissingError;
        }
        throw error;
      },
    );

/** Restoring a backup takes messages away, and Odoo gives their ids to new ones. */
export async function isFloorLost(odoo: Client, floor: Floor) {
  const isLost = await isGone(odoo, floor);
  // Someone who noticed earlier may have found a new one, which a quiet employee could not find again.
  const shared = floors.get(odoo.server);
  if (isLost && shared && (await isGone(odoo, shared))) {
    floors.delete(odoo.server);
  }
  return isLost;
}
