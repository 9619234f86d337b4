import {Button, Placard, Spinner} from '@companion/ui';
import {useState} from 'react';
import {t} from '../i18n';
import {describeFailure} from '../network/describeFailure';
import type {Failure} from '../network/failure';

interface LoadingProps {
  failure: Failure | undefined;
  refresh(): Promise<unknown>;
}

/** Stands in for something the phone has no copy of: a spinner, or why it failed with a way to retry. */
export function Loading({failure, refresh}: LoadingProps) {
  const [isRetrying, setRetrying] = useState(false);
  if (!failure) {
    return <Spinner />;
  }
  const retry = () => {
    setRetrying(true);
    void refresh().finally(() => setRetrying(false));
  };
  return (
    <Placard
      icon={failure.kind === 'offline' ? 'offline' : 'alert'}
      tone="waiting"
      title={t('loadFailed')}
      message={describeFailure(failure)}>
      <Button label={t('retry')} busy={isRetrying} onPress={retry} />
    </Placard>
  );
}
