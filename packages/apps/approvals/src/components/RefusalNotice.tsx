import {useAppDispatch, useAppSelector, useAsyncAction} from '@companion/core';
import {Notice, Text} from '@companion/ui';
import {t} from '../i18n';
import type {Decision} from '../state/decision';
import {dismissFailure} from '../state/outbox';
import {selectProgress} from '../state/progress';
import {selectOpenIds} from '../state/selectors';
import {selectRefusalText} from './format';

/** Why the ERP did not take a decision, and what to do about it. */
export function RefusalNotice({decision}: {decision: Decision}) {
  const {itemId, action, comment, refusal} = decision;
  const dispatch = useAppDispatch();
  const {run} = useAsyncAction();
  const message = useAppSelector(state => selectRefusalText(state, decision));
  const isOpen = useAppSelector(state => selectOpenIds(state).has(itemId));
  const isDuplicate = useAppSelector(
    state => selectProgress(state, itemId) === 'duplicate',
  );
  const canRedo =
    isOpen && (refusal?.cause === 'changed' || refusal?.cause === 'refused');
  const tone = isDuplicate ? 'neutral' : 'danger';
  const details = [
    isDuplicate
      ? ''
      : t(`refusal.${canRedo ? 'redo' : 'notApplied'}.${action}`),
    comment &&
      t(isDuplicate ? 'refusal.phoneComment' : 'yourComment', {comment}),
  ].filter(Boolean);
  return (
    <Notice
      tone={tone}
      message={message}
      action={{
        label: t('refusal.dismiss'),
        onPress: () => run(() => dispatch(dismissFailure(itemId))),
      }}>
      {details.length > 0 &&
        details.map(detail => (
          <Text key={detail} selectable variant="small" tone={tone}>
            {detail}
          </Text>
        ))}
    </Notice>
  );
}
