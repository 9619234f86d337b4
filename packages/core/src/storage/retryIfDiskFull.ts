import {ErpError} from '../network/failure';
import type {Services} from '../session/store';

/**
 * Runs a write. If the disk is full, gives up what can be fetched again: files first, then lists.
 * A write that is itself a copy leaves out `persistedCache`, so that it costs no list.
 */
export async function retryIfDiskFull(
  services: Pick<Services, 'freeDiskSpace'> &
    Partial<Pick<Services, 'persistedCache'>>,
  write: () => void | Promise<void>,
) {
  const waysToMakeRoom = [
    () => services.freeDiskSpace(),
    async () => services.persistedCache?.clear(),
  ];
  for (const makeRoom of [undefined, ...waysToMakeRoom]) {
    try {
      // The first try is not put off, so callers know that it is over when this returns.
      if (makeRoom) {
        await makeRoom();
      }
      return await write();
    } catch {
      // On to the next way.
    }
  }
  throw new ErpError({kind: 'storageFull'});
}
