import {ErpRefusal, ErpUnavailable} from '../errors';
import {findByExternalId} from './references';
import type {Session} from './user';

/** Field names and values as Odoo's import takes them: a relation is `name/.id`. */
type ImportRow = Record<string, string | number>;

interface ImportResult {
  ids: number[] | false;
  messages: Array<{message: string}>;
}

const externalId = ({user}: Session, key: string, index: number) =>
  `__import__.companion_${user.id}_${key.replaceAll('-', '')}_${index}`;

/** The first record that `createOnce` made under this key, if it still exists. */
export const findCreated = (session: Session, key: string) =>
  findByExternalId(session.odoo, externalId(session, key, 0));

/**
 * Creates all of the rows or none, under external ids, so that Odoo itself stops two attempts
 * from both creating them. A repeat overwrites, so call `findCreated` first.
 */
export async function createOnce(
  session: Session,
  model: string,
  key: string,
  rows: ImportRow[],
) {
  const {ids, messages} = await session.odoo.write<ImportResult>(
    model,
    'load',
    {
      fields: ['id', ...Object.keys(rows[0] ?? {})],
      data: rows.map((row, index) => [
        externalId(session, key, index),
        ...Object.values(row).map(String),
      ]),
    },
  );
  if (ids) {
    return ids;
  }
  // An import reports a lost race as it does a refusal.
  const message = messages[0]?.message ?? 'Odoo did not accept it.';
  if (
    /could not serialize|deadlock/.test(message) ||
    (await findCreated(session, key))
  ) {
    throw new ErpUnavailable('Another write to Odoo came first.');
  }
  throw new ErpRefusal(message);
}
