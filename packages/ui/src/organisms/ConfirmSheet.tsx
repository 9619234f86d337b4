import {Row} from '../atoms/Stack';
import {Text} from '../atoms/Text';
import {t} from '../i18n';
import {Button} from '../molecules/Button';
import {Sheet} from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
  busy?: boolean;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  busy,
}: ConfirmSheetProps) {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button grow tone="neutral" label={t('cancel')} onPress={onClose} />
          <Button
            grow
            tone="danger"
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
          />
        </Row>
      }>
      <Text>{message}</Text>
    </Sheet>
  );
}
