import {createSerialQueue} from '../device/async';
import {files} from '../device/files';
import {remainingRetryAfter} from '../network/backoff';
import {ErpError, failureOf, type Failure} from '../network/failure';
import {perSession} from '../session/perSession';
import {retryIfDiskFull} from '../storage/retryIfDiskFull';
import {fetchFile} from './fetchFile';
import {
  cacheFile,
  freeFileSpace,
  pathOf,
  reconcileFiles,
  removeFiles,
} from './fileCache';
import {selectCachedFile} from './fileCacheSlice';
import type {RemoteFile} from './sources';

/** Something on screen that waits for a file, until its signal aborts. */
interface Waiter {
  signal: AbortSignal;
  onProgress?(fraction: number): void;
}

interface Download {
  controller: AbortController;
  done: Promise<void>;
  waiters: Waiter[];
}

const isAwaited = ({waiters}: Download) =>
  waiters.some(({signal}) => !signal.aborted);

/** Brings files into the cache, each once however many ask for it. */
export const downloads = perSession((dispatch, getState, {client, owner}) => {
  const reconciled = dispatch(reconcileFiles()).catch(() => {});
  const running = new Map<string, Download>();
  const enqueueThumbnail = createSerialQueue();
  let lastBusy: Failure | undefined;

  function start(file: RemoteFile) {
    const existing = running.get(file.key);
    if (existing && !existing.controller.signal.aborted) {
      return existing;
    }
    const controller = new AbortController();
    function store(blob: Blob) {
      // Only a file that somebody is waiting for is worth deleting others for.
      const freeDiskSpace = async () =>
        isAwaited(download) ? dispatch(freeFileSpace(blob.size)) : undefined;
      return retryIfDiskFull({freeDiskSpace}, () =>
        dispatch(cacheFile(file.key, blob)),
      );
    }
    async function run() {
      await reconciled;
      try {
        await fetchFile(client, file, {
          signal: controller.signal,
          onProgress: fraction =>
            download.waiters.forEach(waiter => waiter.onProgress?.(fraction)),
          store,
        });
      } catch (error) {
        const failure = failureOf(error);
        lastBusy = failure.kind === 'busy' ? failure : lastBusy;
        throw error;
      } finally {
        if (running.get(file.key) === download) {
          running.delete(file.key);
        }
      }
    }
    const download: Download = {controller, done: run(), waiters: []};
    running.set(file.key, download);
    return download;
  }

  function cancelUnawaited() {
    for (const download of running.values()) {
      if (!isAwaited(download)) {
        download.controller.abort();
      }
    }
  }

  function waitFor(file: RemoteFile, waiter: Waiter) {
    const download = start(file);
    download.waiters.push(waiter);
    return download.done;
  }

  /** Resolves to the file's path, having run `download` unless the phone has it. */
  async function locate(file: RemoteFile, download: () => Promise<void>) {
    const path = pathOf(owner, file.key);
    const cached = selectCachedFile(getState(), file);
    if (!cached || (await files.size(path)) !== cached.bytes) {
      await dispatch(removeFiles(cached ? [file.key] : []));
      await download();
    }
    return path;
  }

  return {
    reconciled,
    start,
    cancelUnawaited,
    /** Any one of those under way. */
    current: (): Download | undefined => [...running.values()][0],
    remainingRetryAfter: () => remainingRetryAfter(lastBusy),

    /** For a viewer: at once, and ahead of everything else. */
    open: (file: RemoteFile, waiter: Waiter) =>
      locate(file, () => {
        const done = waitFor(file, waiter);
        cancelUnawaited();
        return done;
      }),

    /** For a thumbnail: one at a time, and only if it is still wanted when its turn comes. */
    preview: (file: RemoteFile, waiter: Waiter) =>
      locate(file, () =>
        enqueueThumbnail(async () => {
          if (waiter.signal.aborted || remainingRetryAfter(lastBusy)) {
            throw new ErpError({kind: 'cancelled'});
          }
          if (!selectCachedFile(getState(), file)) {
            await waitFor(file, waiter);
          }
        }),
      ),
  };
});
