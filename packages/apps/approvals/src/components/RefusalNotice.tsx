import {useAppDispatch, useAttempt} from '@companion/core';
import {Notice, Text} from '@companion/ui';
import {t} from '../i18n';
import type {Decision} from '../state/decision';
import {dismissFailure} from '../state/outbox';
import {describeRefusal} from './wording';

/** Why a decision was not applied, and what to do about it. */
export function RefusalNotice({
  decision: {itemId, action, comment, refusal},
}: {
  decision: Decision;
}) {
  const dispatch = useAppDispatch();
  const {attempt} = useAttempt();
  if (!refusal) {
    return null;
  }
  const canRedo = refusal.cause === 'changed' || refusal.cause === 'refused';
  return (
    <Notice
      tone="danger"
      message={describeRefusal(refusal)}
      action={{
        label: t('refusal.dismiss'),
        onPress: () => attempt(() => dispatch(dismissFailure(itemId))),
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
