import {Button, EmptyState, Page} from '@companion/ui';
import {t} from '../i18n';

interface FileProblemProps {
  title: string;
  message?: string;
  onRetry?(): void;
}

export function FileProblem({title, message, onRetry}: FileProblemProps) {
  return (
    <Page centered>
      <EmptyState
        icon="document"
        tone="waiting"
        title={title}
        message={message}>
        {onRetry && <Button label={t('retry')} onPress={onRetry} />}
      </EmptyState>
    </Page>
  );
}
