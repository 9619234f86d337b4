import type {PickedFile} from '@companion/core';
import {
  files,
  retryIfDiskFull,
  type AppThunk,
  type Services,
} from '@companion/core';
import {v4 as uuid} from 'uuid';
import * as z from 'zod';

const storedFileSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  type: z.string(),
  size: z.number(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

/** On the phone, or, in a copy of an earlier request, already with the ERP. */
export const draftFileSchema = z.union([
  storedFileSchema,
  z.object({name: z.string(), uri: z.string()}),
]);
export type DraftFile = z.infer<typeof draftFileSchema>;

export const isStoredFile = (file: DraftFile | undefined): file is StoredFile =>
  file !== undefined && 'id' in file;

/** The folder of all drafts' files, the folder of one draft's, or one file. */
export const draftPath = ({owner}: Services, ...below: string[]) =>
  [owner, 'drafts', ...below].join('/');

/** What cannot be removed now goes at a later start, with its draft's folder. */
export const discardFiles = (services: Services, ...below: string[]) =>
  files.remove(draftPath(services, ...below)).catch(() => {});

/** Moves a picked file out of the temporary folders, which the system may empty. */
export const storeFile =
  (localId: string, picked: PickedFile): AppThunk<Promise<StoredFile>> =>
  async (_dispatch, _getState, services) => {
    const {name, type, size} = picked;
    const id = uuid();
    await retryIfDiskFull(services, () =>
      files.keep(picked, draftPath(services, localId, id)),
    );
    return {id, name, type, size};
  };
