import {Button, Page, EmptyState, TextField} from '@companion/ui';
import {useState} from 'react';
import {t} from '../i18n';

export function PasswordPrompt({
  wasWrong,
  onSubmit,
}: {
  wasWrong: boolean;
  onSubmit(password: string): void;
}) {
  const [password, setPassword] = useState('');
  const submit = () => password && onSubmit(password);
  return (
    <Page centered>
      <EmptyState icon="lock" title={t('pdf.locked')} />
      <TextField
        secureTextEntry
        label={t('pdf.password')}
        error={wasWrong && !password ? t('pdf.wrongPassword') : undefined}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
      />
      <Button
        look="solid"
        label={t('pdf.unlock')}
        disabled={!password}
        onPress={submit}
      />
    </Page>
  );
}
