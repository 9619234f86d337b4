import {
  unsentWorkIn,
  useAppSelector,
  useAsyncAction,
  useServices,
  useSession,
} from '@companion/core';
import {Button, ConfirmSheet} from '@companion/ui';
import {useState} from 'react';
import {t} from '../i18n';
import {describeUnsent} from './describeUnsent';
import {useSignedOutData} from './useSignedOutData';

function SignOutSheet({onClose}: {onClose(): void}) {
  const session = useSession();
  const {stores} = useServices();
  const {busy, run} = useAsyncAction();
  const hasOthersData = useSignedOutData().length > 0;
  // Read again as the state changes, since a decision may be sent while the sheet is open.
  const unsent = useAppSelector(() =>
    describeUnsent(unsentWorkIn(stores, session.modules)).join('\n\n'),
  );
  const message = [
    t('signOut.message'),
    unsent,
    hasOthersData && t('signOut.othersStay'),
  ];
  return (
    <ConfirmSheet
      title={t('signOut.title')}
      message={message.filter(Boolean).join('\n\n')}
      confirmLabel={t(unsent ? 'signOut.confirmLoss' : 'signOut.action')}
      busy={busy}
      onConfirm={() => run(() => session.signOut())}
      onClose={onClose}
    />
  );
}

export function SignOutButton() {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        tone="danger"
        icon="signOut"
        label={t('signOut.action')}
        onPress={() => setAsking(true)}
      />
      {isAsking && <SignOutSheet onClose={() => setAsking(false)} />}
    </>
  );
}
