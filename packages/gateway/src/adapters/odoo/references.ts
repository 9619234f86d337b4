import type {Client} from './Client';
import {OdooException, type OdooServer} from './http';

/** The record behind an external id: false if the user may not see it, undefined if there is none. */
export async function findByExternalId(odoo: Client, externalId: string) {
  const [module, name] = externalId.split('.');
  try {
    const [, id] = await odoo.call<[string, number | false]>(
      'ir.model.data',
      'check_object_reference',
      {
        module,
        xml_id: name,
      },
    );
    return id;
  } catch (error) {
    if (error instanceof OdooException && error.type === 'ValueError') {
      return undefined;
    }
    throw error;
  }
}

// A module that is installed meanwhile is noticed after this long.
const REMEMBER_MS = 3_600_000;
const known = new WeakMap<
  OdooServer,
  Map<string, {id?: number; until: number}>
>();

/** The id of a record that comes with one of Odoo's modules, or undefined if that is not installed. */
export async function builtInId(odoo: Client, externalId: string) {
  const ids = known.get(odoo.server) ?? new Map();
  known.set(odoo.server, ids);
  const remembered: {id?: number; until: number} | undefined =
    ids.get(externalId);
  if (remembered && Date.now() < remembered.until) {
    return remembered.id;
  }
  const id = await findByExternalId(odoo, externalId);
  if (id !== false) {
    ids.set(externalId, {id, until: Date.now() + REMEMBER_MS});
  }
  return id || undefined;
}
