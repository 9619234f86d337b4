import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {fs, makeFolder, directories, prepareDisk} from './disk';
import {createSerialQueue, memoizeAsync} from './async';
import type {Secrets} from './types';

const PREFIX = 'com.companion.approvals.';

// iOS keeps an app's keychain items after it is uninstalled.
const clearLeftovers = memoizeAsync(async () => {
  await prepareDisk();
  if (await fs.exists(directories.installMark)) {
    return;
  }
  const services = await getAllGenericPasswordServices();
  for (const service of services.filter(name => name.startsWith(PREFIX))) {
    await resetGenericPassword({service});
  }
  await makeFolder(directories.installMark);
});

// iOS writes by deleting and inserting, so a read in between would find nothing.
const enqueue = createSerialQueue();
const queued = <T>(task: () => Promise<T>) =>
  enqueue(() => clearLeftovers().then(task));

export const secrets: Secrets = {
  read: name =>
    queued(async () => {
      const found = await getGenericPassword({service: PREFIX + name});
      return found ? found.password : undefined;
    }),
  write: (name, value) =>
    queued(async () => {
      const stored = await setGenericPassword(name, value, {
        service: PREFIX + name,
        // Background work runs while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!stored) {
        throw new Error(`The keychain did not store "${name}".`);
      }
    }),
  remove: name =>
    queued(async () => {
      await resetGenericPassword({service: PREFIX + name});
    }),
};
