import type {FiledRequest} from '@companion/contract';
import {erpClock, files, retryIfDiskFull, type AppThunk} from '@companion/core';
import {KINDS} from '../kinds';
import type {PayloadSources, Summary} from '../kinds/Kind';
import {saveAdjustment} from './adjustments';
import {
  discardFiles,
  draftPath,
  isStoredFile,
  type DraftFile,
} from './draftFiles';
import {draftsSlice, selectDraft, selectIsSending} from './draftsSlice';
import {storedDrafts, type Draft} from './storedDrafts';

const {actions} = draftsSlice;

export const storedFilesOf = ({kind, values}: Pick<Draft, 'kind' | 'values'>) =>
  KINDS[kind].filesOf?.(values).filter(isStoredFile) ?? [];

export const loadDrafts =
  (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
    dispatch(actions.loaded(dispatch(storedDrafts.restore())));
    // A kill can leave files behind. But a folder with no draft may belong to one that cannot be read.
    if (storedDrafts.selectUnreadableCount(getState()) === 0) {
      const folders = await files.list(draftPath(services)).catch(() => []);
      const strays = folders.filter(
        localId => !selectDraft(getState(), localId),
      );
      await Promise.all(strays.map(localId => discardFiles(services, localId)));
    }
  };

/** The first write is over when this returns. Resolves to whether the draft is on the disk. */
export const storeDraft =
  (draft: Draft): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, services) => {
    const {localId} = draft;
    if (getState().drafts.results[localId] || services.lifetime.aborted) {
      return false;
    }
    dispatch(actions.changed(draft));
    // By the time that space has been freed, more may have been typed.
    const isStored = await retryIfDiskFull(services, () => {
      const latest = selectDraft(getState(), localId);
      return latest && storedDrafts.save(services, localId, latest);
    }).then(
      () => true,
      () => false,
    );
    if (isStored === Boolean(getState().drafts.unstored[localId])) {
      dispatch(actions.written({localId, isStored}));
    }
    return isStored;
  };

const isEditable =
  (localId: string): AppThunk<boolean> =>
  (_, getState) =>
    !getState().drafts.results[localId] &&
    !selectIsSending(getState(), localId) &&
    !selectDraft(getState(), localId)?.unconfirmed;

export type DraftContent = Pick<
  Draft,
  'kind' | 'values' | 'rejection' | 'attachments'
>;

/** Creates or changes a draft, unless it is locked or gone. Resolves to whether it was stored. */
export const saveDraft =
  (edit: DraftContent & {localId: string}): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, services) => {
    const {localId} = edit;
    if (!dispatch(isEditable(localId))) {
      return false;
    }
    const before = selectDraft(getState(), localId);
    const isStored = await dispatch(
      storeDraft({
        rejection: before?.rejection,
        attachments: before?.attachments,
        ...edit,
        updatedAt: erpClock.now(),
      }),
    );
    if (isStored && before) {
      const wanted = new Set(storedFilesOf(edit).map(({id}) => id));
      const dropped = storedFilesOf(before).filter(({id}) => !wanted.has(id));
      await Promise.all(
        dropped.map(({id}) => discardFiles(services, localId, id)),
      );
    }
    return isStored;
  };

/** One that is being sent stays. Rejects, and keeps the draft, if the disk is too full to note that it is gone. */
export const deleteDraft =
  (localId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    await retryIfDiskFull(services, () => {
      if (!selectIsSending(getState(), localId)) {
        storedDrafts.remove(services, localId);
        dispatch(actions.ended({localId}));
        return discardFiles(services, localId);
      }
    });
  };

/** A request that the ERP has takes the place of the draft that it came from. */
export const replaceDrafts =
  (requests: FiledRequest[]): AppThunk =>
  (dispatch, getState, services) => {
    for (const {id, localId, kind, payload} of requests) {
      const draft = localId && selectDraft(getState(), localId);
      if (draft) {
        const sent = draft.unconfirmed?.payload;
        const adjustment =
          sent && KINDS[kind].describeAdjustment?.(sent, payload);
        if (adjustment) {
          saveAdjustment(services, id, adjustment);
        }
        // One that stays on the disk is locked there, and is replaced again in the next run.
        retryIfDiskFull(services, () =>
          storedDrafts.remove(services, localId),
        ).catch(() => {});
        dispatch(actions.ended({localId, requestId: id, adjustment}));
        void discardFiles(services, localId);
      }
    }
  };

const peekWith =
  (dispatch: Parameters<AppThunk>[0]): PayloadSources['peek'] =>
  (resource, arg) =>
    dispatch(resource.peekValue(arg));

/** A draft in the shape of a filed request, as far as it can be read. Until they are uploaded, files go by their ids. */
export const payloadOf =
  (
    {kind, values}: Draft,
    uploaded = new Map<string, string>(),
  ): AppThunk<FiledRequest['payload']> =>
  dispatch =>
    KINDS[kind].toPayload(values, {
      peek: peekWith(dispatch),
      uriOf: (file?: DraftFile) =>
        isStoredFile(file) ? (uploaded.get(file.id) ?? file.id) : file?.uri,
    });

export const overviewOf =
  (
    draft: Draft,
  ): AppThunk<{payload: FiledRequest['payload']; summary: Summary}> =>
  dispatch => {
    const kind = KINDS[draft.kind];
    const payload = dispatch(payloadOf(draft));
    return {
      payload,
      summary: {
        ...kind.summarise(payload),
        ...kind.summariseDraft?.(draft.values, {peek: peekWith(dispatch)}),
      },
    };
  };
