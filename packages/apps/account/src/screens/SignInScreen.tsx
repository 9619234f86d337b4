import {
  describeFailure,
  useAsyncAction,
  useSession,
  useSessionState,
} from '@companion/core';
import {Button, Notice, Page, EmptyState, Screen} from '@companion/ui';
import {nameWork} from '../components/describeUnsent';
import {RemoveDataButton} from '../components/RemoveDataButton';
import {useSignedOutData} from '../components/useSignedOutData';
import {t} from '../i18n';

export function SignInScreen() {
  const session = useSession();
  const state = useSessionState();
  const {busy, failure, run} = useAsyncAction();
  const signedOutData = useSignedOutData();
  if (state.phase !== 'signIn') {
    return null;
  }
  const {company, endedBy, lastOwner} = state;
  const queued = signedOutData
    .filter(({owner}) => owner === lastOwner)
    .flatMap(({unsent}) => unsent.filter(({isQueued}) => isQueued));
  const isNoneSent = queued.every(({status}) => status === 'notSent');
  const canSignIn =
    failure?.kind !== 'accountInactive' && failure?.kind !== 'mobileDisabled';

  return (
    <Screen>
      <Page centered>
        <EmptyState
          icon="lock"
          title={company.name}
          message={t('signIn.message')}
        />
        {failure && (
          <Notice
            announced
            tone="danger"
            message={
              failure.kind === 'signedOut'
                ? t('signIn.refused')
                : describeFailure(failure)
            }
          />
        )}
        {endedBy && !failure && (
          <Notice announced message={describeFailure(endedBy)} />
        )}
        {queued.length > 0 && canSignIn && (
          <Notice
            tone="waiting"
            message={t(isNoneSent ? 'signIn.queued' : 'signIn.unconfirmed', {
              work: nameWork(queued),
              count: queued.reduce((sum, {count}) => sum + count, 0),
            })}
          />
        )}
        <Button
          look="solid"
          label={t('signIn.action')}
          busy={busy}
          onPress={() => run(() => session.signIn())}
        />
        <Button
          look="plain"
          label={t('signIn.otherCompany')}
          disabled={busy}
          onPress={() => session.leaveCompany()}
        />
        {signedOutData.length > 0 && (
          <RemoveDataButton
            unsent={signedOutData.flatMap(({unsent}) => unsent)}
            disabled={busy}
          />
        )}
      </Page>
    </Screen>
  );
}
