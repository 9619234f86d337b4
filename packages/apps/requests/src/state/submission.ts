import {
  routes,
  submissionSchema,
  type FiledRequest,
  type Submission,
} from '@companion/contract';
import {
  certainlyNotApplied,
  connectivity,
  describeFailure,
  erpClock,
  failureOf,
  files,
  markStale,
  retryIfDiskFull,
  selectHasFeature,
  type AppThunk,
  type Failure,
} from '@companion/core';
import {t} from '../i18n';
import {KINDS} from '../kinds';
import {draftPath} from './draftFiles';
import {storedFilesOf, payloadOf, replaceDrafts, storeDraft} from './drafts';
import {draftsSlice, selectDraft, selectIsSending} from './draftsSlice';
import {applyReply} from './replies';
import {storedDrafts, type Draft} from './storedDrafts';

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
  async (dispatch, getState) => {
    const {localId, rejection} = draft;
    const kind = KINDS[draft.kind];
    if (!selectHasFeature(getState(), kind.name)) {
      throw new SubmitError(t('draft.notOffered'));
    }
    const setup = dispatch(kind.setup.peekValue());
    if (!setup || Object.keys(kind.check(draft.values, setup)).length > 0) {
      throw new SubmitError(t('submit.incomplete'));
    }
    const payload = dispatch(
      payloadOf(draft, await dispatch(uploadFiles(draft))),
    );
    const isSecondTry =
      rejection && selectHasFeature(getState(), 'resubmission');
    const unconfirmed = submissionSchema.parse({
      localId,
      kind: kind.name,
      payload,
      ...(isSecondTry && {previousRequestId: rejection.requestId}),
    });
    const locked = {
      ...draft,
      unconfirmed,
      submitError: undefined,
      updatedAt: erpClock.now(),
    };
    if (!(await dispatch(storeDraft(locked)))) {
      throw new SubmitError(describeFailure({kind: 'storageFull'}));
    }
    return unconfirmed;
  };

const unlocked = (draft: Draft, submitError: string): Draft => ({
  ...draft,
  unconfirmed: undefined,
  wasRetried: undefined,
  submitError,
});

const unlock =
  (draft: Draft, submitError: string): AppThunk<Promise<Outcome>> =>
  async dispatch => {
    await dispatch(storeDraft(unlocked(draft, submitError)));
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
  (draft: Draft, submitError: string): AppThunk<Promise<Outcome>> =>
  async (dispatch, getState) => {
    const locked = selectDraft(getState(), draft.localId);
    if (locked) {
      const wasRetried = draft.unconfirmed !== undefined;
      await dispatch(storeDraft({...locked, submitError, wasRetried}));
      dispatch(markStale('requests'));
    }
    return 'unconfirmed';
  };

/** Looks for an earlier attempt among the latest requests. Undefined if they cannot settle it. */
const findEarlierAttempt =
  (draft: Draft): AppThunk<Promise<FiledRequest | 'none' | undefined>> =>
  async (_, __, {client}) => {
    const page = await client
      .call(routes.listRequests, {query: {kind: draft.kind}})
      .catch(() => undefined);
    if (!page) {
      return undefined;
    }
    const reachesBack =
      !page.nextCursor ||
      page.items.some(row => Date.parse(row.submittedAt) < draft.updatedAt);
    return (
      page.items.find(row => row.localId === draft.localId) ??
      (reachesBack && !page.unreadable ? 'none' : undefined)
    );
  };

const handleFailure =
  (draft: Draft, failure: Failure): AppThunk<Promise<Outcome>> =>
  async (dispatch, _, services) => {
    const submitError = describeFailure(failure);
    const isRefused = failure.kind === 'refused';
    // A retry can be turned away though the attempt before it arrived, and edits would then be lost.
    // Only the ERP's own refusal, and then its list, can rule that out.
    const filed = draft.unconfirmed
      ? isRefused && (await dispatch(findEarlierAttempt(draft)))
      : certainlyNotApplied(failure) && 'none';
    if (!filed) {
      return dispatch(leaveLocked(draft, submitError));
    }
    if (filed !== 'none') {
      return dispatch(accept(draft, filed));
    }
    if (isRefused) {
      dispatch(markStale('leave', 'setup'));
    }
    if (failure.kind === 'signedOut') {
      // The session is over and stores nothing more, but the next one must not find it locked.
      await retryIfDiskFull(services, () =>
        storedDrafts.save(
          services,
          draft.localId,
          unlocked(draft, submitError),
        ),
      ).catch(() => {});
    }
    return dispatch(unlock(draft, submitError));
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
      const outcome = await (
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
      // A list can bring the request before its own reply fails.
      return getState().drafts.results[localId]?.requestId
        ? 'submitted'
        : outcome;
    } finally {
      dispatch(actions.stoppedSending(localId));
    }
  };
