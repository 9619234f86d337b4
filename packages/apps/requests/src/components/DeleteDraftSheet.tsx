import {
  describeFailure,
  failureOf,
  useAppDispatch,
  useAppSelector,
} from '@companion/core';
import {ConfirmSheet, showToast} from '@companion/ui';
import {t} from '../i18n';
import {deleteDraft} from '../state/drafts';
import {selectDraft} from '../state/draftsSlice';

interface DeleteDraftSheetProps {
  localId: string;
  onClose(): void;
  onDeleted(): void;
}

export function DeleteDraftSheet({
  localId,
  onClose,
  onDeleted,
}: DeleteDraftSheetProps) {
  const dispatch = useAppDispatch();
  const mayHaveArrived = useAppSelector(state =>
    Boolean(selectDraft(state, localId)?.unconfirmed),
  );
  function confirm() {
    onClose();
    onDeleted();
    dispatch(deleteDraft(localId)).then(
      () =>
        showToast({message: t('delete.done'), tone: 'neutral', icon: 'trash'}),
      error =>
        showToast({
          message: t('delete.failed', {
            reason: describeFailure(failureOf(error)),
          }),
          tone: 'danger',
        }),
    );
  }
  return (
    <ConfirmSheet
      title={t('delete.title')}
      message={t(mayHaveArrived ? 'delete.unconfirmed' : 'delete.message')}
      confirmLabel={t('delete.confirm')}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
