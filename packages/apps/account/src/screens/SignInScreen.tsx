import {
  describeFailure,
  useAsyncAction,
  useSession,
  useSessionState,
} from '@companion/core';
import {Button, Notice, Page, EmptyState, Screen} from '@companion/ui';
import {t} from '../i18n';

export function SignInScreen() {
  const session = useSession();
  const state = useSessionState();
  const {busy, failure, run} = useAsyncAction();
  if (state.phase !== 'signIn') {
    return null;
  }
  const {company, endedBy} = state;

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
      </Page>
    </Screen>
  );
}
