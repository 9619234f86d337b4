import {phone} from '../../../../../test/native/phone';
import {bytesOf, startApp} from './startApp';

beforeEach(phone.reset);

describe('secrets', () => {
  test('outlive a restart, but not a reinstall', async () => {
    await startApp().secrets.write('session', 'token');
    expect(await startApp().secrets.read('session')).toBe('token');
    phone.uninstall();
    expect(await startApp().secrets.read('session')).toBeUndefined();
  });

  test('are read and written in the order asked', async () => {
    const {secrets} = startApp();
    const results = await Promise.all([
      secrets.write('session', 'first'),
      secrets.write('session', 'second'),
      secrets.read('session'),
      secrets.remove('session'),
      secrets.read('session'),
    ]);
    expect([results[2], results[4]]).toEqual(['second', undefined]);
  });
});

describe('key-value stores', () => {
  const open = name => startApp().openKeyValueStore(name);

  test('share one random 32-byte key from the keychain', async () => {
    const {openKeyValueStore} = startApp();
    await Promise.all(['work', 'cache'].map(openKeyValueStore));
    const [key] = Object.values(phone.keychain());
    const keysInUse = [...phone.snapshot().stores.values()].map(
      file => file.encryptionKey,
    );
    expect(key).toHaveLength(32);
    expect(keysInUse).toEqual([key, key]);

    phone.reset();
    await open('work');
    expect(Object.values(phone.keychain())).not.toContain(key);
  });

  test('keep their key and contents when the keychain cannot be read', async () => {
    (await open('work')).set('decision', 'approve');
    const {openKeyValueStore} = startApp();
    phone.lockKeychain();
    await expect(openKeyValueStore('work')).rejects.toThrow('not allowed');
    phone.lockKeychain(false);
    expect((await openKeyValueStore('work')).get('decision')).toBe('approve');
  });

  test('throw on a full disk and keep the old value', async () => {
    const store = await open('work');
    store.set('comment', 'short');
    phone.setFreeSpace(3);
    expect(() => store.set('comment', 'a good deal longer')).toThrow('Failed');
    expect(store.get('comment')).toBe('short');
  });

  test('recover what comes before the damage in a file', async () => {
    const store = await open('work');
    store.set('first', '1');
    store.set('second', '2');
    phone.damageStore('work', 1);
    expect((await open('work')).keys()).toEqual(['first']);
  });

  test('take nothing from an app that was killed', async () => {
    const store = await open('work');
    phone.kill();
    store.set('late', '1');
    expect(phone.stores()).toEqual({work: {}});
  });
});

test('nothing stored goes into an iOS backup', async () => {
  const {files, openKeyValueStore} = startApp();
  await files.write('pdfs/1.pdf', bytesOf('document'));
  (await openKeyValueStore('work')).set('draft', 'text');
  expect(phone.backedUp()).toEqual([]);
  expect([...phone.snapshot().keychain.values()]).toMatchObject([
    {accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  ]);
});
