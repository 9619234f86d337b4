import {
  describeFailure,
  useAsyncAction,
  useServices,
  useSession,
  useSessionState,
} from '@companion/core';
import {Button, Notice, Page, EmptyState, Screen} from '@companion/ui';
import {SignOutButton} from '../components/SignOutButton';
import {t} from '../i18n';

export function BlockedScreen() {
  const session = useSession();
  const state = useSessionState();
  const {companyName} = useServices();
  const {busy, failure, run} = useAsyncAction();
  const block = state.phase === 'signedIn' && state.block;
  if (!block) {
    return null;
  }

  return (
    <Screen>
      <Page centered>
        <EmptyState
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
          onPress={() => run(() => session.retryBlocked())}
        />
        <SignOutButton />
      </Page>
    </Screen>
  );
}
