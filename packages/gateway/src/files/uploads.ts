import {sql} from 'kysely';
import {type FileContent, Refusal} from '@companion/server';
import type {Caller} from '../Gateway';
import {uploadIdIn, uploadUri} from './addresses';

/** Room for the largest claim that the contract allows. */
const MAX_UNUSED_BYTES = 500_000_000;

export async function saveUpload(
  caller: Caller,
  id: string,
  file: FileContent,
) {
  const {db, account} = caller;
  const {used} = await db
    .selectFrom('uploads')
    .select(sql<number>`coalesce(sum(length(bytes)), 0)`.as('used'))
    .where('accountId', '=', account.id)
    .where('isUsed', '=', false)
    .where('id', '!=', id)
    .executeTakeFirstOrThrow();
  if (used + file.bytes.length > MAX_UNUSED_BYTES) {
    throw new Refusal(
      413,
      'tooManyUploads',
      'You have uploaded too many files that no request uses.',
    );
  }
  await db
    .insertInto('uploads')
    .values({accountId: account.id, id, ...file})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return uploadUri(caller, id);
}

export const readUploaded = ({db, account}: Caller, uri?: string | null) =>
  db
    .selectFrom('uploads')
    .select(['name', 'type', 'bytes'])
    .where('accountId', '=', account.id)
    .where('id', '=', uploadIdIn(uri) ?? '')
    .executeTakeFirst();

/** A used file is kept for good: the request can be copied, and the ERP may delete its own. */
export const markUsed = ({db, account}: Caller, uris: string[]) =>
  db
    .updateTable('uploads')
    .set({isUsed: true})
    .where('accountId', '=', account.id)
    .where(
      sql<boolean>`id = any(${uris.flatMap(uri => uploadIdIn(uri) ?? [])})`,
    )
    .execute();
