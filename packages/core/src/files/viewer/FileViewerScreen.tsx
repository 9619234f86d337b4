import {HeaderPanel, Screen} from '@companion/ui';
import type {ScreenProps} from '../../navigation/routes';
import {formatOf} from '../sources';
import {FileContent} from './FileContent';
import {ShareButton} from './ShareButton';

export function FileViewerScreen({
  route,
  navigation,
}: ScreenProps<'FileViewer'>) {
  const {file} = route.params;
  return (
    <Screen>
      <HeaderPanel
        title={file.name}
        onBack={navigation.goBack}
        actions={formatOf(file) && <ShareButton file={file} />}
      />
      <FileContent file={file} />
    </Screen>
  );
}
