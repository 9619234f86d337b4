import {
  describeFailure,
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '@companion/core';
import {ConfirmSheet, Notice} from '@companion/ui';
import {useState} from 'react';
import {t} from '../i18n';
import type {Decision} from '../state/decision';
import {giveUpDecision, selectCanGiveUp} from '../state/outbox';

/** For a decision that keeps getting no clear answer. Nothing until then. */
export function GiveUpNotice({decision}: {decision: Decision}) {
  const dispatch = useAppDispatch();
  const {failure, run} = useAsyncAction();
  const [isAsking, setAsking] = useState(false);
  const canGiveUp = useAppSelector(state => selectCanGiveUp(state, decision));
  if (!canGiveUp) {
    return null;
  }
  const {itemId, action, item} = decision;
  const giveUp = () => {
    setAsking(false);
    void run(() => dispatch(giveUpDecision(itemId)));
  };
  return (
    <>
      <Notice
        tone="waiting"
        message={failure ? describeFailure(failure) : t(`stuck.${action}`)}
        action={{label: t('stuck.giveUp'), onPress: () => setAsking(true)}}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('stuck.title', {number: item.docNumber})}
          message={t(`stuck.warning.${action}`)}
          confirmLabel={t('stuck.confirm')}
          onConfirm={giveUp}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
