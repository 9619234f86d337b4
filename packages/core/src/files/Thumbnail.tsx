import {Touchable} from '@companion/ui';
import {FilePreview} from './FilePreview';
import {t} from './i18n';
import {openFile} from './openFile';
import type {FileSource} from './sources';

/** Opens the file in the viewer. `label` is for where its name alone does not say what it belongs to. */
export function Thumbnail({file, label}: {file: FileSource; label?: string}) {
  return (
    <Touchable
      aria-label={label ?? t('open', {name: file.name})}
      onPress={() => openFile(file)}>
      <FilePreview file={file} />
    </Touchable>
  );
}
