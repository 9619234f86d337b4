import {useAppDispatch, type FileSource} from '@companion/core';
import {useCallback} from 'react';
import {attachmentAt} from '../components/requestFiles';
import {draftPath} from '../state/draftFiles';
import {storedFilesOf} from '../state/drafts';
import {selectDraft} from '../state/draftsSlice';

/** Finds a draft's files: its own by id, and those of the request that it was copied from. */
export function useDraftFiles(localId: string) {
  const dispatch = useAppDispatch();
  return useCallback(
    (uri: string) =>
      dispatch((_, getState, services): FileSource | undefined => {
        const draft = selectDraft(getState(), localId);
        const own = draft && storedFilesOf(draft).find(({id}) => id === uri);
        return own
          ? {
              path: draftPath(services, localId, own.id),
              name: own.name,
              type: own.type,
              bytes: own.size,
            }
          : attachmentAt(draft?.attachments, uri);
      }),
    [dispatch, localId],
  );
}
