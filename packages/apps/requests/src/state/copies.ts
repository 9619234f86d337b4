import type {FiledRequest} from '@companion/contract';
import type {AppThunk} from '@companion/core';
import {v4 as uuid} from 'uuid';
import {KINDS} from '../kinds';
import {payloadOf, saveDraft, storedFilesOf, type DraftContent} from './drafts';
import {selectDrafts} from './draftsSlice';
import type {Draft} from './storedDrafts';

// Each of these returns the draft's `localId`.

const createDraft =
  (draft: DraftContent): AppThunk<string> =>
  dispatch => {
    const localId = uuid();
    void dispatch(saveDraft({...draft, localId}));
    return localId;
  };

const contentOf = ({kind, payload, attachments}: FiledRequest) => ({
  kind,
  attachments,
  values: KINDS[kind].fromPayload(payload),
});

export const copyRequest = (request: FiledRequest) =>
  createDraft(contentOf(request));

/** A fix that was begun earlier is carried on. */
export const fixRequest =
  (request: FiledRequest): AppThunk<string> =>
  (dispatch, getState) => {
    const {id, kind, payload, status, decidedBy, decisionComment} = request;
    const begun = selectDrafts(getState()).find(
      ({rejection}) => rejection?.requestId === id,
    );
    const lines = kind === 'expense' ? payload.lines : [];
    const comments = [
      status === 'rejected' && decisionComment,
      ...lines.map(line => line.status === 'rejected' && line.comment),
    ].filter(Boolean);
    const rejection = {
      requestId: id,
      decidedBy: (status === 'rejected' && decidedBy) || undefined,
      comment: [...new Set(comments)].join('\n') || undefined,
    };
    return (
      begun?.localId ??
      dispatch(createDraft({...contentOf(request), rejection}))
    );
  };

export const copyUnconfirmed =
  (draft: Draft): AppThunk<string> =>
  dispatch => {
    const {kind, rejection, attachments, unconfirmed} = draft;
    // Its files go when it does, so the copy names the ones that were uploaded.
    const values =
      storedFilesOf(draft).length > 0
        ? KINDS[kind].fromPayload({
            ...dispatch(payloadOf(draft)),
            ...unconfirmed?.payload,
          })
        : draft.values;
    return dispatch(createDraft({kind, values, rejection, attachments}));
  };
