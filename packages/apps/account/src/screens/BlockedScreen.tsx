import {
  describeFailure,
  useAttempt,
  useServices,
  useSession,
  useSessionState,
} from '@companion/core';
import {Button, Notice, Page, Placard, Screen} from '@companion/ui';
import {SignOutButton} from '../components/SignOutButton';
import {t} from '../i18n';

export function BlockedScreen() {
  const session = useSession();
  const state = useSessionState();
  const {companyName} = useServices();
  const {busy, failure, attempt} = useAttempt();
  const block = state.phase === 'signedIn' && state.block;
  if (!block) {
    return null;
  }

  return (
    <Screen>
      <Page centered>
        <Placard
          icon="lock"
          tone="danger"
          title={describeFailure({kind: block})}
          message={t(`blocked.${block}`, {company: companyName})}
        />
        {failure && (
          <Notice
            announced
            tone="waiting"
            message={
              failure.kind === block
                ? t('blocked.still')
                : describeFailure(failure)
            }
          />
        )}
        <Button
          look="solid"
          label={t('blocked.tryAgain')}
          busy={busy}
          onPress={() => attempt(() => session.retryBlocked())}
        />
        <SignOutButton />
      </Page>
    </Screen>
  );
}
