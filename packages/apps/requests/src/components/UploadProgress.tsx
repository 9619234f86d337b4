import {useAppSelector} from '@companion/core';
import {ProgressBar} from '@companion/ui';
import {t} from '../i18n';

export function UploadProgress({localId}: {localId: string}) {
  const uploaded = useAppSelector(state => state.drafts.sending[localId] ?? 1);
  return (
    uploaded < 1 && (
      <ProgressBar label={t('file.uploading')} fraction={uploaded} />
    )
  );
}
