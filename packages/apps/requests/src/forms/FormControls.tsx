// Each follows the draft by itself, so that a keystroke or a tap on a date draws none of them.
import {useAppSelector} from '@companion/core';
import {Button, HeaderPanel, IconButton} from '@companion/ui';
import {memo} from 'react';
import {t} from '../i18n';
import {selectDraft, selectIsSending} from '../state/draftsSlice';
import type {DraftForm} from './DraftForm';

type From<Keys extends keyof DraftForm<object>> = Pick<
  DraftForm<object>,
  'localId' | Keys
>;

const useIsSending = (localId: string) =>
  useAppSelector(state => selectIsSending(state, localId));

export const FormHeader = memo(
  ({
    localId,
    title,
    close,
    askToDelete,
  }: From<'title' | 'close' | 'askToDelete'>) => {
    const exists = useAppSelector(state =>
      Boolean(selectDraft(state, localId)),
    );
    const isSending = useIsSending(localId);
    return (
      <HeaderPanel
        title={title}
        onBack={close}
        actions={
          exists && (
            <IconButton
              icon="trash"
              tone="neutral"
              label={t('delete.confirm')}
              disabled={isSending}
              onPress={askToDelete}
            />
          )
        }
      />
    );
  },
);

export const SaveButton = memo(
  ({localId, saveAndClose, grow}: From<'saveAndClose'> & {grow: boolean}) => {
    return (
      <Button
        grow={grow}
        label={t('form.save')}
        disabled={useIsSending(localId)}
        onPress={saveAndClose}
      />
    );
  },
);

export const SubmitButton = memo(
  ({localId, submit, isBlocked}: From<'submit'> & {isBlocked?: boolean}) => {
    const isSending = useIsSending(localId);
    return (
      <Button
        grow
        look="solid"
        label={t('form.submit')}
        busy={isSending}
        disabled={isBlocked && !isSending}
        onPress={submit}
      />
    );
  },
);
