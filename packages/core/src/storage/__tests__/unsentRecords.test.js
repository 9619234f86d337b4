import * as z from 'zod';
import {phone} from '../../../../../test/native/phone';
import {openKeyValueStore} from '../../device/keyValue';
import {
  eraseOwnerStorage,
  listOwners,
  openOwnerStorage,
  safeName,
} from '../ownerStorage';
import {retryIfDiskFull} from '../retryIfDiskFull';
import {defineUnsentRecords} from '../unsentRecords';

const OWNER = safeName('ACME', '7');

const first = defineUnsentRecords('note', z.object({text: z.string()}));
const third = defineUnsentRecords(
  'note',
  z.object({lines: z.array(z.string())}),
  [({text}) => ({body: text}), ({body}) => ({lines: body.split('\n')})],
);

beforeEach(phone.reset);

test('a record goes through the steps after its format; a later or broken one is counted and kept', async () => {
  const storage = await openOwnerStorage(OWNER);
  first.saveAll(storage, [
    ['old', {text: 'a\nb'}],
    ['broken', {}],
  ]);
  third.save(storage, 'new', {lines: ['c']});
  expect(third.load(storage)).toEqual({
    records: [{lines: ['a', 'b']}, {lines: ['c']}],
    unreadable: 1,
  });
  expect(first.load(storage)).toEqual({
    records: [{text: 'a\nb'}],
    unreadable: 2,
  });
});

test('a full disk costs files first, and lists only if that is not enough', async () => {
  const freed = [];
  const services = {
    freeDiskSpace: async () => freed.push('files'),
    persistedCache: {clear: () => freed.push('lists')},
  };
  const writeAfter = steps => {
    freed.length = 0;
    return retryIfDiskFull(services, () => {
      if (freed.length < steps) {
        throw new Error('No space left');
      }
    }).then(
      () => [...freed],
      error => error.failure,
    );
  };
  expect(await writeAfter(0)).toEqual([]);
  expect(await writeAfter(1)).toEqual(['files']);
  expect(await writeAfter(2)).toEqual(['files', 'lists']);
  expect(await writeAfter(3)).toEqual({kind: 'storageFull'});
});

describe('the store that was called "copies"', () => {
  beforeEach(async () =>
    (await openKeyValueStore(`${OWNER}-copies`)).set('page', 'rows'),
  );

  test('becomes the cache', async () => {
    const {stores} = await openOwnerStorage(OWNER);
    expect(stores.cache.get('page')).toBe('rows');
    expect(phone.stores()).not.toHaveProperty(`${OWNER}-copies`);
  });

  test('counts as its owner’s data, and goes with the rest', async () => {
    expect(await listOwners()).toEqual([OWNER]);
    (await openKeyValueStore(`${OWNER}-copies`)).set('page', 'rows');
    await eraseOwnerStorage(OWNER);
    expect(Object.values(phone.stores()).flatMap(Object.keys)).toEqual([]);
    expect(await listOwners()).toEqual([]);
  });
});
