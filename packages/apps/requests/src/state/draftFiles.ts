import type {PickedFile} from '@companion/core';
import {files, withRoom, type AppThunk, type Services} from '@companion/core';
import {v4 as uuid} from 'uuid';
import * as z from 'zod';

const keptFileSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  type: z.string(),
  size: z.number(),
});
export type KeptFile = z.infer<typeof keptFileSchema>;

/** On the phone, or, in a copy of an earlier request, already with the ERP. */
export const draftFileSchema = z.union([
  keptFileSchema,
  z.object({name: z.string(), uri: z.string()}),
]);
export type DraftFile = z.infer<typeof draftFileSchema>;

export const isKept = (file: DraftFile | undefined): file is KeptFile =>
  file !== undefined && 'id' in file;

/** The folder of all drafts' files, the folder of one draft's, or one file. */
export const draftPath = ({owner}: Services, ...below: string[]) =>
  [owner, 'drafts', ...below].join('/');

/** What cannot be removed now goes at a later start, with its draft's folder. */
export const discardFiles = (services: Services, ...below: string[]) =>
  files.remove(draftPath(services, ...below)).catch(() => {});

/** Moves a picked file out of the temporary folders, which the system may empty. */
export const keepFile =
  (localId: string, picked: PickedFile): AppThunk<Promise<KeptFile>> =>
  async (_dispatch, _getState, services) => {
    const {name, type, size} = picked;
    const id = uuid();
    await withRoom(services, () =>
      files.keep(picked, draftPath(services, localId, id)),
    );
    return {id, name, type, size};
  };
