import {IconButton, showToast} from '@companion/ui';
import {shareFile} from '../../device/shareFile';
import {describeFailure} from '../../network/describeFailure';
import {failureOf} from '../../network/failure';
import {useAppSelector, useServices} from '../../session/hooks';
import {pathOf} from '../fileCache';
import {selectCachedFile} from '../fileCacheSlice';
import {t} from '../i18n';
import {isRemote, type FileSource} from '../sources';

/** Enabled once the file is on the phone. */
export function ShareButton({file}: {file: FileSource}) {
  const {owner} = useServices();
  const isOnPhone = useAppSelector(
    state => !isRemote(file) || selectCachedFile(state, file) !== undefined,
  );
  const share = () =>
    shareFile({
      path: isRemote(file) ? pathOf(owner, file.key) : file.path,
      name: file.name,
      type: file.type,
    }).catch(error =>
      showToast({tone: 'danger', message: describeFailure(failureOf(error))}),
    );
  return (
    <IconButton
      icon="share"
      label={t('share')}
      disabled={!isOnPhone}
      onPress={share}
    />
  );
}
