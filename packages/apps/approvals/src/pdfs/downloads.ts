import {MAX_PDF_BYTES, type ApprovalItem} from '@companion/contract';
import {
  connectivity,
  erpClock,
  failureOf,
  files,
  pause,
  perSession,
  remainingRetryAfter,
  retryIfDiskFull,
  type Failure,
} from '@companion/core';
import {selectOpenIds, selectPendingRows} from '../state/selectors';
import {bytesIn, CACHE_BYTES} from './eviction';
import {fetchPdf} from './fetchPdf';
import {
  cachePdf,
  removePdfs,
  freePdfSpace,
  pathOf,
  reconcilePdfs,
  selectPendingKeys,
} from './pdfCache';
import {pdfKey, selectCachedPdf} from './pdfIndexSlice';

interface Download {
  key: string;
  controller: AbortController;
  done: Promise<void>;
  /** Set while the user is waiting for it. */
  onProgress?(fraction: number): void;
}

// More than one, so that a single bad file does not stop the rest.
const MAX_FAILURES_IN_A_ROW = 3;

const isUnmetered = () =>
  connectivity.current().online && !connectivity.current().metered;

/** Fetches PDFs one at a time: the one the user asked for first, and then those they are going to. */
export const downloads = perSession((dispatch, getState, services) => {
  const {client, owner, lifetime, isBlocked} = services;
  const reconciled = dispatch(reconcilePdfs()).catch(() => {});
  // Asking again on every refresh would not help, and could cost 25 MB each time.
  const permanentlyFailed = new Set<string>();
  // One bad answer may be the network's doing, such as half a file or a login page.
  const badOnce = new Set<string>();
  // A file that failed goes behind the others next time.
  const failedBefore = new Set<string>();
  let current: Download | undefined;
  let isPrefetching = false;
  let lastBusy: Failure | undefined;

  function begin(item: ApprovalItem) {
    const key = pdfKey(item);
    const controller = new AbortController();
    async function run() {
      await reconciled;
      const bytes = await fetchPdf(client, item, controller.signal, fraction =>
        download.onProgress?.(fraction),
      );
      // Only a file that somebody is waiting for is worth deleting others for.
      const freeDiskSpace = async () =>
        download.onProgress && dispatch(freePdfSpace(bytes.byteLength));
      await retryIfDiskFull({freeDiskSpace}, () =>
        dispatch(cachePdf(key, bytes)),
      );
    }
    const download: Download = {
      key,
      controller,
      done: run()
        .catch(error => {
          const failure = failureOf(error);
          lastBusy = failure.kind === 'busy' ? failure : lastBusy;
          throw error;
        })
        .finally(() => {
          current = current === download ? undefined : current;
        }),
    };
    current?.controller.abort();
    return (current = download);
  }

  /** Resolves to the path of the item's PDF, fetching it unless the phone has it. */
  async function open(
    item: ApprovalItem,
    onProgress: (fraction: number) => void,
  ) {
    const key = pdfKey(item);
    const path = pathOf(owner, key);
    const cached = selectCachedPdf(getState(), item);
    if (cached && (await files.size(path)) === cached.bytes) {
      return path;
    }
    await dispatch(removePdfs(cached ? [key] : []));
    const download =
      current?.key === key && !current.controller.signal.aborted
        ? current
        : begin(item);
    download.onProgress = onProgress;
    await download.done;
    return path;
  }

  function nextWanted(tried: Set<string>) {
    const state = getState();
    const room =
      CACHE_BYTES - bytesIn(state.pdfIndex, selectPendingKeys(state));
    const isWanted = (item: ApprovalItem) =>
      item.pdfUrl &&
      selectOpenIds(state).has(item.id) &&
      !selectCachedPdf(state, item) &&
      !tried.has(pdfKey(item)) &&
      !permanentlyFailed.has(pdfKey(item)) &&
      (item.pdfBytes ?? MAX_PDF_BYTES) <= room;
    const rows =
      isUnmetered() && !lifetime.aborted && !isBlocked()
        ? selectPendingRows(state, erpClock.now())
        : [];
    return (
      rows.find(item => isWanted(item) && !failedBefore.has(pdfKey(item))) ??
      rows.find(isWanted)
    );
  }

  /** Goes down the Pending list once, on an unmetered connection, unless the ERP keeps failing. */
  async function prefetch() {
    if (isPrefetching) {
      return;
    }
    isPrefetching = true;
    await reconciled;
    const tried = new Set<string>();
    let failuresInARow = 0;
    for (let item = nextWanted(tried); item; item = nextWanted(tried)) {
      if (current) {
        await current.done.catch(() => {});
        continue;
      }
      const wait = remainingRetryAfter(lastBusy);
      if (wait) {
        await pause(wait, lifetime);
        continue;
      }
      const {key, done} = begin(item);
      const kind = await done.then(
        () => undefined,
        error => failureOf(error).kind,
      );
      if (kind === 'cancelled') {
        continue;
      }
      tried.add(key);
      const isBad = kind === 'malformed' || kind === 'refused';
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
    isPrefetching = false;
  }

  const stopWatching = connectivity.subscribe(() => {
    if (!isUnmetered() && current && !current.onProgress) {
      current.controller.abort();
    }
  });
  lifetime.addEventListener('abort', stopWatching);

  return {open, prefetch};
});
