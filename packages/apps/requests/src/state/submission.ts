import {
  routes,
  submissionSchema,
  type FiledRequest,
  type Submission,
} from '@companion/contract';
import {
  connectivity,
  describeFailure,
  erpClock,
  failureOf,
  files,
  markStale,
  type AppThunk,
  type Failure,
} from '@companion/core';
import {t} from '../i18n';
import {KINDS} from '../kinds';
import {draftPath} from './draftFiles';
import {storedFilesOf, payloadOf, replaceDrafts, storeDraft} from './drafts';
import {
  draftsSlice,
  selectDraft,
  selectIsSending,
  type Draft,
} from './draftsSlice';
import {applyReply} from './replies';

const {actions} = draftsSlice;

// Bytes count as sent once they leave the app, well before the ERP has them.
const UNTIL_ANSWERED = 0.95;

/**
 * After `offline` and `notSubmitted` the ERP does not have it, and the draft can be edited.
 * After `unconfirmed` it may. `ignored` is a second tap, or a draft that is gone.
 */
type Outcome =
  'submitted' | 'offline' | 'notSubmitted' | 'unconfirmed' | 'ignored';

/** Stops a submission before it is sent. Its message is for the user. */
class SubmitError extends Error {}

const uploadFiles =
  (draft: Draft): AppThunk<Promise<Map<string, string>>> =>
  async (dispatch, _, services) => {
    const {localId} = draft;
    const kept = storedFilesOf(draft).map(file => ({
      ...file,
      path: draftPath(services, localId, file.id),
    }));
    for (const {path, name} of kept) {
      if ((await files.size(path)) === undefined) {
        throw new SubmitError(t('file.missing', {name}));
      }
    }
    const uris = new Map<string, string>();
    for (const file of kept) {
      const onProgress = (bytes: number, total = file.size) => {
        const share = Math.min(UNTIL_ANSWERED, bytes / (total || 1));
        dispatch(
          actions.sending({
            localId,
            uploaded: (uris.size + share) / kept.length,
          }),
        );
      };
      uris.set(file.id, (await services.client.upload(file, {onProgress})).uri);
    }
    dispatch(actions.sending({localId, uploaded: 1}));
    return uris;
  };

/** Uploads the files, and stores what will be sent, so that a retry after a kill sends the same. */
const lock =
  (draft: Draft): AppThunk<Promise<Submission>> =>
  async dispatch => {
    const kind = KINDS[draft.kind];
    const setup = dispatch(kind.setup.peekValue());
    if (!setup || Object.keys(kind.check(draft.values, setup)).length > 0) {
      throw new SubmitError(t('submit.incomplete'));
    }
    const payload = dispatch(
      payloadOf(draft, await dispatch(uploadFiles(draft))),
    );
    const unconfirmed = submissionSchema.parse({...draft, payload});
    const locked = {
      ...draft,
      unconfirmed,
      setback: undefined,
      updatedAt: erpClock.now(),
    };
    if (!(await dispatch(storeDraft(locked)))) {
      throw new SubmitError(describeFailure({kind: 'storageFull'}));
    }
    return unconfirmed;
  };

const unlock =
  (draft: Draft, setback: string): AppThunk<Promise<Outcome>> =>
  async dispatch => {
    await dispatch(storeDraft({...draft, unconfirmed: undefined, setback}));
    return 'notSubmitted';
  };

const accept =
  ({localId}: Draft, request: FiledRequest): AppThunk<Outcome> =>
  dispatch => {
    // In this order, a kill in between leaves both and not neither.
    dispatch(applyReply(request));
    dispatch(replaceDrafts([{...request, localId}]));
    return 'submitted';
  };

const leaveLocked =
  ({localId}: Draft, setback: string): AppThunk<Promise<Outcome>> =>
  async (dispatch, getState) => {
    const locked = selectDraft(getState(), localId);
    if (!locked) {
      return 'submitted';
    }
    await dispatch(storeDraft({...locked, setback}));
    dispatch(markStale('requests'));
    return 'unconfirmed';
  };

const handleFailure =
  (draft: Draft, failure: Failure): AppThunk<Promise<Outcome>> =>
  async (dispatch, _, {client}) => {
    const setback = describeFailure(failure);
    if (failure.kind !== 'refused') {
      return dispatch(leaveLocked(draft, setback));
    }
    // A retry can be refused though the attempt before it arrived, and edits would then be lost.
    // Only the ERP's own refusal, and then its list, can rule that out.
    if (draft.unconfirmed) {
      const latest =
        failure.problem &&
        (await client
          .call(routes.listRequests, {query: {kind: draft.kind}})
          .catch(() => undefined));
      if (!latest) {
        return dispatch(leaveLocked(draft, setback));
      }
      const filed = latest.items.find(row => row.localId === draft.localId);
      if (filed) {
        return dispatch(accept(draft, filed));
      }
    }
    dispatch(markStale('leave', 'setup'));
    return dispatch(unlock(draft, setback));
  };

const send =
  (draft: Draft, body: Submission): AppThunk<Promise<Outcome>> =>
  (dispatch, _, {client}) =>
    client.call(routes.submitRequest, {body}).then(
      request => dispatch(accept(draft, request)),
      error => dispatch(handleFailure(draft, failureOf(error))),
    );

/** Submits a draft, or tries an unconfirmed one again. Nothing else ever sends one. */
export const submitDraft =
  (localId: string): AppThunk<Promise<Outcome>> =>
  async (dispatch, getState) => {
    const draft = selectDraft(getState(), localId);
    if (!draft || selectIsSending(getState(), localId)) {
      return 'ignored';
    }
    if (!draft.unconfirmed && !connectivity.current().online) {
      return 'offline';
    }
    const hasUploads = !draft.unconfirmed && storedFilesOf(draft).length > 0;
    dispatch(actions.sending({localId, uploaded: hasUploads ? 0 : 1}));
    try {
      return await (
        draft.unconfirmed
          ? Promise.resolve(draft.unconfirmed)
          : dispatch(lock(draft))
      ).then(
        body => dispatch(send(draft, body)),
        error =>
          dispatch(
            unlock(
              draft,
              error instanceof SubmitError
                ? error.message
                : describeFailure(failureOf(error)),
            ),
          ),
      );
    } finally {
      dispatch(actions.stoppedSending(localId));
    }
  };
