import {files} from '../device/files';
import {perSession} from '../session/perSession';
import type {AppThunk, RootState} from '../session/store';
import {readStored, tryToStore} from '../storage/json';
import {safeName} from '../storage/ownerStorage';
import {erpClock} from '../time/erpClock';
import {bytesIn, CACHE_BYTES, keysToEvict} from './eviction';
import {
  fileCacheSlice,
  fileIndexSchema,
  selectFileIndex,
  type FileIndex,
} from './fileCacheSlice';
import {ATTACHMENT_PREFIX} from './sources';

// The name of both the index and the folder. Phones already hold files under it.
const STORED_AS = 'pdfs';
const ROOM_FOR_UNSENT_WORK = 12_000_000;

const folderOf = (owner: string) => `${owner}/${STORED_AS}`;
const fileNameOf = (key: string) =>
  safeName(key) + (key.startsWith(ATTACHMENT_PREFIX) ? '' : '.pdf');
export const pathOf = (owner: string, key: string) =>
  `${folderOf(owner)}/${fileNameOf(key)}`;

/** Names the files that are evicted last, and never for one that is only fetched ahead. */
export const keptFiles = perSession(() => ({
  selectKeys: (_state: RootState): string[] => [],
}));

const nextUse = (index: FileIndex) =>
  Math.max(0, ...Object.values(index).map(({used}) => used)) + 1;

const changeIndex =
  (change: (index: FileIndex) => FileIndex): AppThunk =>
  (dispatch, getState, {stores}) => {
    const index = change(selectFileIndex(getState()));
    tryToStore(stores.notes, STORED_AS, index);
    dispatch(fileCacheSlice.actions.indexReplaced(index));
  };

export const loadFileIndex =
  (): AppThunk =>
  (dispatch, _, {stores}) => {
    dispatch(
      fileCacheSlice.actions.indexReplaced(
        readStored(stores.notes, STORED_AS, fileIndexSchema) ?? {},
      ),
    );
  };

export const removeFiles =
  (keys: string[]): AppThunk<Promise<void>> =>
  async (dispatch, _, {owner}) => {
    if (keys.length > 0) {
      // The files first, because on a full disk the index cannot be written until they are gone.
      await Promise.all(keys.map(key => files.remove(pathOf(owner, key))));
      dispatch(
        changeIndex(index =>
          Object.fromEntries(
            Object.entries(index).filter(([key]) => !keys.includes(key)),
          ),
        ),
      );
    }
  };

const shrinkTo =
  (maxBytes: number): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(
      removeFiles(
        keysToEvict(
          selectFileIndex(getState()),
          new Set(dispatch(keptFiles).selectKeys(getState())),
          maxBytes,
        ),
      ),
    );

export const freeFileSpace =
  (bytes = ROOM_FOR_UNSENT_WORK): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(shrinkTo(bytesIn(selectFileIndex(getState())) - bytes));

export const cacheFile =
  (key: string, blob: Blob): AppThunk<Promise<void>> =>
  async (dispatch, _, {owner, lifetime}) => {
    await dispatch(shrinkTo(CACHE_BYTES - blob.size));
    await files.write(pathOf(owner, key), blob);
    if (lifetime.aborted) {
      // A sign-out may have emptied the folder while this was being written.
      await files.remove(pathOf(owner, key));
    } else {
      dispatch(
        changeIndex(index => ({
          ...index,
          [key]: {
            bytes: blob.size,
            fetchedAt: erpClock.now(),
            used: nextUse(index),
            page: 1,
          },
        })),
      );
    }
  };

export const markAsViewed = (key: string, page: number) =>
  changeIndex(index => {
    const entry = index[key];
    return entry
      ? {...index, [key]: {...entry, page, used: nextUse(index)}}
      : index;
  });

/** A kill between writing a file and writing the index leaves one without the other. */
export const reconcileFiles =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {owner}) => {
    const onDisk = new Set(await files.list(folderOf(owner)));
    const keys = Object.keys(selectFileIndex(getState()));
    if (keys.length !== onDisk.size) {
      // What is left in the set afterwards has no entry.
      await dispatch(
        removeFiles(keys.filter(key => !onDisk.delete(fileNameOf(key)))),
      );
      await Promise.all(
        [...onDisk].map(name => files.remove(`${folderOf(owner)}/${name}`)),
      );
    }
  };
