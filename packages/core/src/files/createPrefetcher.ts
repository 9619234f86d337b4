import {connectivity} from '../device/connectivity';
import {failureOf} from '../network/failure';
import type {AppThunk, RootState} from '../session/store';
import {pause} from '../time/pause';
import {singleFlight} from '../utils/singleFlight';
import {downloads} from './downloads';
import {bytesIn, CACHE_BYTES} from './eviction';
import {MAX_DOWNLOAD_BYTES} from './fetchFile';
import {keptFiles} from './fileCache';
import {fileCacheSlice, selectFileIndex} from './fileCacheSlice';
import type {RemoteFile} from './sources';

// More than one, so that a single bad file does not stop the rest.
const MAX_FAILURES_IN_A_ROW = 3;

interface PrefetchOptions {
  /** Most wanted first. `all` is true once the user has asked for everything. */
  selectWanted(state: RootState, all: boolean): RemoteFile[];
  /** The keys of the files to evict last. */
  selectKept(state: RootState): string[];
}

interface Prefetcher {
  /** On an unmetered connection only. */
  prefetch(): Promise<void>;
  /** On any connection, and those that failed before too. Resolves when no more can be fetched. */
  downloadAll(): Promise<void>;
}

/** Fetches files that the user is going to open, one at a time, and behind any that they are waiting for. */
export const createPrefetcher =
  ({selectWanted, selectKept}: PrefetchOptions): AppThunk<Prefetcher> =>
  (dispatch, getState, {lifetime, isBlocked}) => {
    const transfers = dispatch(downloads);
    dispatch(keptFiles).selectKeys = selectKept;
    // Asking again on every refresh would not help, and could cost 25 MB each time.
    const permanentlyFailed = new Set<string>();
    // One bad answer may be the network's doing, such as half a file or a login page.
    const badOnce = new Set<string>();
    // A file that failed goes behind the others next time.
    const failedBefore = new Set<string>();
    const tried = new Set<string>();
    let wantsAll = false;

    function mayFetch() {
      const {online, metered} = connectivity.current();
      return online && (wantsAll || !metered);
    }

    function nextWanted() {
      if (!mayFetch() || lifetime.aborted || isBlocked()) {
        return undefined;
      }
      const state = getState();
      const index = selectFileIndex(state);
      const room = CACHE_BYTES - bytesIn(index, selectKept(state));
      const isMissing = ({key, bytes}: RemoteFile) =>
        !index[key] &&
        !tried.has(key) &&
        !permanentlyFailed.has(key) &&
        (bytes ?? MAX_DOWNLOAD_BYTES) <= room;
      const wanted = selectWanted(state, wantsAll);
      return (
        wanted.find(file => isMissing(file) && !failedBefore.has(file.key)) ??
        wanted.find(isMissing)
      );
    }

    /** Goes down the list once, unless the ERP keeps failing. */
    async function fetchMissing() {
      await transfers.reconciled;
      let failuresInARow = 0;
      for (let file = nextWanted(); file; file = nextWanted()) {
        const current = transfers.current();
        const wait = transfers.remainingRetryAfter();
        if (current || wait) {
          await (current?.done.catch(() => {}) ?? pause(wait, lifetime));
          continue;
        }
        dispatch(fileCacheSlice.actions.prefetchingChanged(true));
        const {key} = file;
        const kind = await transfers.start(file).done.then(
          () => undefined,
          error => failureOf(error).kind,
        );
        if (kind === 'cancelled') {
          continue;
        }
        tried.add(key);
        const isBad =
          kind === 'malformed' || kind === 'refused' || kind === 'httpError';
        if (!kind) {
          failuresInARow = 0;
        } else if (
          kind === 'tooLarge' ||
          kind === 'untrusted' ||
          (isBad && badOnce.has(key))
        ) {
          permanentlyFailed.add(key);
        } else {
          failedBefore.add(key);
          if (isBad) {
            badOnce.add(key);
          }
          if (
            kind === 'storageFull' ||
            ++failuresInARow >= MAX_FAILURES_IN_A_ROW
          ) {
            break;
          }
        }
      }
    }

    const prefetch = singleFlight(() =>
      fetchMissing().finally(() => {
        wantsAll = false;
        tried.clear();
        dispatch(fileCacheSlice.actions.prefetchingChanged(false));
      }),
    );

    // Asking for everything on Wi-Fi is no leave to go on over mobile data.
    const stopWatching = connectivity.subscribe(() => {
      wantsAll &&= !connectivity.current().metered;
      if (!mayFetch()) {
        transfers.cancelUnawaited();
      }
    });
    lifetime.addEventListener('abort', stopWatching);

    return {
      prefetch,
      downloadAll() {
        wantsAll = true;
        permanentlyFailed.clear();
        tried.clear();
        return prefetch();
      },
    };
  };
