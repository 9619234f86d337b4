import {Button, EmptyState, Spinner} from '@companion/ui';
import {useState} from 'react';
import {t} from '../i18n';
import {describeFailure} from '../network/describeFailure';
import type {Failure} from '../network/failure';

interface LoadingOrErrorProps {
  failure: Failure | undefined;
  refresh(): Promise<unknown>;
}

/** Stands in for something that is not cached: a spinner, or why it failed with a way to retry. */
export function LoadingOrError({failure, refresh}: LoadingOrErrorProps) {
  const [isRetrying, setRetrying] = useState(false);
  if (!failure) {
    return <Spinner />;
  }
  const retry = () => {
    setRetrying(true);
    void refresh().finally(() => setRetrying(false));
  };
  return (
    <EmptyState
      icon={failure.kind === 'offline' ? 'offline' : 'alert'}
      tone="waiting"
      title={t('loadFailed')}
      message={describeFailure(failure)}>
      <Button label={t('retry')} busy={isRetrying} onPress={retry} />
    </EmptyState>
  );
}
