import type {ApprovalItem} from '@companion/contract';
import {
  erpClock,
  files,
  readStored,
  safeName,
  tryToStore,
  type AppThunk,
  type RootState,
} from '@companion/core';
import {selectPendingItems} from '../state/selectors';
import {bytesIn, CACHE_BYTES, keysToEvict} from './eviction';
import {
  pdfIndexSchema,
  pdfIndexSlice,
  pdfKey,
  type PdfIndex,
} from './pdfIndexSlice';

const INDEX = 'pdfs';
const ROOM_FOR_UNSENT_WORK = 12_000_000;

const folderOf = (owner: string) => `${owner}/pdfs`;
const fileNameOf = (key: string) => `${safeName(key)}.pdf`;
export const pathOf = (owner: string, key: string) =>
  `${folderOf(owner)}/${fileNameOf(key)}`;

export const selectPendingKeys = (state: RootState) =>
  selectPendingItems(state).map(pdfKey);

const nextUse = (index: PdfIndex) =>
  Math.max(0, ...Object.values(index).map(({used}) => used)) + 1;

const changeIndex =
  (change: (index: PdfIndex) => PdfIndex): AppThunk =>
  (dispatch, getState, {stores}) => {
    const index = change(getState().pdfIndex);
    tryToStore(stores.notes, INDEX, index);
    dispatch(pdfIndexSlice.actions.replaced(index));
  };

export const loadPdfIndex =
  (): AppThunk =>
  (dispatch, _, {stores}) => {
    dispatch(
      pdfIndexSlice.actions.replaced(
        readStored(stores.notes, INDEX, pdfIndexSchema) ?? {},
      ),
    );
  };

export const removePdfs =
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
      removePdfs(
        keysToEvict(
          getState().pdfIndex,
          new Set(selectPendingKeys(getState())),
          maxBytes,
        ),
      ),
    );

export const freePdfSpace =
  (bytes = ROOM_FOR_UNSENT_WORK): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(shrinkTo(bytesIn(getState().pdfIndex) - bytes));

export const cachePdf =
  (key: string, bytes: ArrayBuffer): AppThunk<Promise<void>> =>
  async (dispatch, _, {owner, lifetime}) => {
    await dispatch(shrinkTo(CACHE_BYTES - bytes.byteLength));
    await files.write(pathOf(owner, key), bytes);
    if (lifetime.aborted) {
      // A sign-out may have emptied the folder while this was being written.
      await files.remove(pathOf(owner, key));
    } else {
      dispatch(
        changeIndex(index => ({
          ...index,
          [key]: {
            bytes: bytes.byteLength,
            fetchedAt: erpClock.now(),
            used: nextUse(index),
            page: 1,
          },
        })),
      );
    }
  };

export const rememberPage = (item: ApprovalItem, page: number) =>
  changeIndex(index => {
    const entry = index[pdfKey(item)];
    return entry
      ? {...index, [pdfKey(item)]: {...entry, page, used: nextUse(index)}}
      : index;
  });

/** A kill between writing a file and writing the index leaves one without the other. */
export const reconcilePdfs =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {owner}) => {
    const onDisk = new Set(await files.list(folderOf(owner)));
    const keys = Object.keys(getState().pdfIndex);
    if (keys.length !== onDisk.size) {
      // What is left in the set afterwards has no entry.
      await dispatch(
        removePdfs(keys.filter(key => !onDisk.delete(fileNameOf(key)))),
      );
      await Promise.all(
        [...onDisk].map(name => files.remove(`${folderOf(owner)}/${name}`)),
      );
    }
  };
