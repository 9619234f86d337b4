import {describeFailure, useAsyncAction, useSession} from '@companion/core';
import {Button, Page, EmptyState, Screen, TextField} from '@companion/ui';
import {useState} from 'react';
import {t} from '../i18n';

const MAX_ADDRESS_LENGTH = 300;

export function CompanyConnectScreen() {
  const session = useSession();
  const {busy, failure, run} = useAsyncAction();
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<'empty' | 'unknown'>();

  const connect = () =>
    run(async () => {
      setProblem(undefined);
      if (!code.trim()) {
        setProblem('empty');
      } else if (!(await session.connect(code))) {
        setProblem('unknown');
      }
    });

  return (
    <Screen>
      <Page centered>
        <EmptyState
          icon="company"
          title={t('connect.title')}
          message={t('connect.message')}
        />
        <TextField
          label={t('connect.field')}
          hint={t('connect.hint')}
          error={
            failure
              ? describeFailure(failure)
              : problem && t(`connect.${problem}`)
          }
          value={code}
          onChangeText={setCode}
          onSubmitEditing={connect}
          maxLength={MAX_ADDRESS_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          enterKeyHint="go"
        />
        <Button
          look="solid"
          label={t('connect.continue')}
          busy={busy}
          onPress={connect}
        />
      </Page>
    </Screen>
  );
}
