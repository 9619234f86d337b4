import {useAppSelector, useAsyncAction, useSession} from '@companion/core';
import {Button, ConfirmSheet} from '@companion/ui';
import {useState} from 'react';
import {t} from '../i18n';

const inWords = (parts: string[]) =>
  parts.length > 0
    ? parts.reduce((one, other) => t('signOut.and', {one, other}))
    : undefined;

function SignOutSheet({onClose}: {onClose(): void}) {
  const session = useSession();
  const {busy, run} = useAsyncAction();
  const work = useAppSelector(state =>
    inWords(
      session.modules.flatMap(({selectUnsent}) => selectUnsent?.(state) ?? []),
    ),
  );
  return (
    <ConfirmSheet
      title={t('signOut.title')}
      message={work ? t('signOut.unsent', {work}) : t('signOut.message')}
      confirmLabel={t(work ? 'signOut.confirmLoss' : 'signOut.action')}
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
