import {
  Button,
  Column,
  Icon,
  Panel,
  space,
  Text,
  Touchable,
} from '@companion/ui';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {formatBytes} from '../i18n/formatBytes';
import {useIsConnected} from '../network/useIsConnected';
import {useAppSelector} from '../session/hooks';
import {selectCachedFile} from './fileCacheSlice';
import {FilePreview} from './FilePreview';
import {t} from './i18n';
import {openFile} from './openFile';
import {formatOf, idOfFile, isRemote, type FileSource} from './sources';

const FIRST_ROWS = 5;
const MORE_ROWS = 20;

/** A file's preview, name and size. It opens the viewer. */
export function AttachmentRow({file}: {file: FileSource}) {
  const format = formatOf(file);
  const isOnline = useIsConnected();
  const isMissing = useAppSelector(
    state => isRemote(file) && !selectCachedFile(state, file),
  );
  const facts = [
    t(`format.${format ?? 'other'}`),
    file.bytes && formatBytes(file.bytes),
    format && isMissing && !isOnline && t('notOnPhone'),
  ];
  return (
    <Touchable onPress={() => openFile(file)} style={styles.row}>
      <FilePreview file={file} />
      <Column grow style={styles.words}>
        <Text numberOfLines={2}>{file.name}</Text>
        <Text variant="small" tone="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Icon name="forward" size={14} />
    </Touchable>
  );
}

/** A panel of files, or nothing if there are none. */
export function AttachmentList({files}: {files: FileSource[]}) {
  const [shown, setShown] = useState(FIRST_ROWS);
  return files.length > 0 ? (
    <Panel title={t('attachments')}>
      {files.slice(0, shown).map(file => (
        <AttachmentRow key={idOfFile(file)} file={file} />
      ))}
      {files.length > shown && (
        <Button
          look="plain"
          label={t('showMore', {
            count: Math.min(files.length - shown, MORE_ROWS),
          })}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </Panel>
  ) : null;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  words: {gap: 0},
});
