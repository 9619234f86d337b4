import {useAsyncAction, useSession, type UnsentWork} from '@companion/core';
import {Button, ConfirmSheet} from '@companion/ui';
import {useState} from 'react';
import {t} from '../i18n';
import {describeUnsent} from './describeUnsent';

interface RemoveDataButtonProps {
  unsent: UnsentWork[];
  disabled: boolean;
}

/** The way out for someone who can no longer sign in, and so cannot sign out. */
export function RemoveDataButton({unsent, disabled}: RemoveDataButtonProps) {
  const session = useSession();
  const [isAsking, setAsking] = useState(false);
  const {busy, failure, run} = useAsyncAction();
  const message = [
    t(failure ? 'removeData.failed' : 'removeData.message'),
    ...describeUnsent(unsent),
  ];
  const remove = async () => {
    await session.eraseSignedOutData();
    setAsking(false);
  };
  return (
    <>
      <Button
        look="plain"
        tone="danger"
        label={t('removeData.action')}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('removeData.title')}
          message={message.join('\n\n')}
          confirmLabel={t('removeData.confirm')}
          busy={busy}
          onConfirm={() => run(remove)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
