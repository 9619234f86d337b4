import {MAX_RECEIPT_BYTES} from '@companion/contract';
import {Icon, radius, themedStyles, TOUCH_TARGET} from '@companion/ui';
import {Image, StyleSheet, View} from 'react-native';
import {connectivity} from '../device/connectivity';
import {useFileUri} from '../device/useFileUri';
import {useAppSelector} from '../session/hooks';
import {selectCachedFile} from './fileCacheSlice';
import {formatOf, idOfFile, isRemote, type FileSource} from './sources';
import {useFile} from './useFile';

function Picture({file}: {file: FileSource}) {
  const uri = useFileUri(useFile(file, 'preview').path);
  return uri ? (
    // Android would otherwise decode each photo at its full size.
    <Image
      testID="thumbnail"
      source={{uri}}
      resizeMethod="resize"
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

/** A small square: the image once it is on the phone, and otherwise an icon for its type. */
export function FilePreview({file}: {file: FileSource}) {
  const format = formatOf(file);
  const isOnPhone = useAppSelector(
    state => !isRemote(file) || selectCachedFile(state, file) !== undefined,
  );
  const isWorthFetching =
    !connectivity.current().metered || (file.bytes ?? 0) <= MAX_RECEIPT_BYTES;
  return (
    <View aria-hidden style={useStyles().frame}>
      <Icon name={format ?? 'document'} tone="primary" size={22} />
      {format === 'image' && (isOnPhone || isWorthFetching) && (
        // Mounted afresh when the file arrives some other way, after its own try had failed.
        <Picture key={`${idOfFile(file)} ${isOnPhone}`} file={file} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({primary, line}) => ({
  frame: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    flexShrink: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: line,
    backgroundColor: primary.fill,
  },
}));
