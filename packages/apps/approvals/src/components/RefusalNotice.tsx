import {useAppDispatch, useAppSelector, useAsyncAction} from '@companion/core';
import {Notice, Text} from '@companion/ui';
import {t} from '../i18n';
import type {Decision} from '../state/decision';
import {dismissFailure} from '../state/outbox';
import {selectOpenIds} from '../state/selectors';
import {describeRefusal} from './format';

/** Why a decision was not applied, and what to do about it. */
export function RefusalNotice({
  decision: {itemId, action, comment, refusal},
}: {
  decision: Decision;
}) {
  const dispatch = useAppDispatch();
  const {run} = useAsyncAction();
  const isOpen = useAppSelector(state => selectOpenIds(state).has(itemId));
  if (!refusal) {
    return null;
  }
  const canRedo =
    isOpen && (refusal.cause === 'changed' || refusal.cause === 'refused');
  return (
    <Notice
      tone="danger"
      message={describeRefusal(refusal)}
      action={{
        label: t('refusal.dismiss'),
        onPress: () => run(() => dispatch(dismissFailure(itemId))),
      }}>
      <Text variant="small" tone="danger">
        {t(canRedo ? `refusal.redo.${action}` : `refusal.notApplied.${action}`)}
      </Text>
      {comment !== '' && (
        <Text selectable variant="small" tone="danger">
          {t('yourComment', {comment})}
        </Text>
      )}
    </Notice>
  );
}
