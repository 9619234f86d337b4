// Each is memoised, so that a keystroke or a tap on a date draws none of them.
import {useAppSelector} from '@companion/core';
import {Button, HeaderPanel, IconButton} from '@companion/ui';
import {memo} from 'react';
import {t} from '../i18n';
import {selectDraft} from '../state/draftsSlice';
import type {DraftForm} from './DraftForm';

type From<Keys extends keyof DraftForm<object>> = Pick<DraftForm<object>, Keys>;

export const FormHeader = memo(
  ({
    localId,
    title,
    close,
    askToDelete,
  }: From<'localId' | 'title' | 'close' | 'askToDelete'>) => {
    const exists = useAppSelector(state =>
      Boolean(selectDraft(state, localId)),
    );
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
              onPress={askToDelete}
            />
          )
        }
      />
    );
  },
);

export const SaveButton = memo(
  ({saveAndClose, grow}: From<'saveAndClose'> & {grow: boolean}) => (
    <Button grow={grow} label={t('form.save')} onPress={saveAndClose} />
  ),
);

export const SubmitButton = memo(
  ({submit, isBlocked}: From<'submit'> & {isBlocked?: boolean}) => (
    <Button
      grow
      look="solid"
      label={t('form.submit')}
      disabled={isBlocked}
      onPress={submit}
    />
  ),
);
