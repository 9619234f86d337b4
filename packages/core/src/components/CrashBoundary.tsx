import {Button, Page, EmptyState, Screen} from '@companion/ui';
import type {PropsWithChildren} from 'react';
import {ErrorBoundary, useErrorBoundary} from 'react-error-boundary';
import {t} from '../i18n';

interface BackProps {
  onBack?(): void;
}

function CrashScreen({onBack}: BackProps) {
  const {resetBoundary} = useErrorBoundary();
  return (
    <Screen>
      <Page centered>
        <EmptyState
          icon="alert"
          tone="danger"
          title={t('crash.title')}
          message={t('crash.message')}
        />
        <Button look="solid" label={t('retry')} onPress={resetBoundary} />
        {onBack && <Button label={t('crash.back')} onPress={onBack} />}
      </Page>
    </Screen>
  );
}

/** Shows a way on instead of a white screen when rendering throws. */
export function CrashBoundary({
  onBack,
  children,
}: PropsWithChildren<BackProps>) {
  return (
    <ErrorBoundary fallback={<CrashScreen onBack={onBack} />}>
      {children}
    </ErrorBoundary>
  );
}
