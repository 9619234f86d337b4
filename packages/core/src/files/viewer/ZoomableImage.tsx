import {themedStyles} from '@companion/ui';
import {ReactNativeZoomableView} from '@openspacelabs/react-native-zoomable-view';
import {useRef, useState} from 'react';
import {Image, View} from 'react-native';
import {useFileUri} from '../../device/useFileUri';
import {MAX_ZOOM, MIN_ZOOM} from '../../device/zoom';
import {t} from '../i18n';
import {FileProblem} from './FileProblem';
import {ZoomButtons} from './ZoomButtons';

// Android decodes a file to the size of its view, which would blur small print.
const SHARP_WHEN_ZOOMED = {
  resizeMethod: 'resize',
  resizeMultiplier: 2,
} as const;

interface ZoomableImageProps {
  path: string;
  name: string;
  onFetchAgain?(): void;
}

/** Zooms by pinch, double tap or button. A ScrollView would zoom on iOS only. */
export function ZoomableImage({path, name, onFetchAgain}: ZoomableImageProps) {
  const styles = useStyles();
  const uri = useFileUri(path);
  const view = useRef<ReactNativeZoomableView>(null);
  // `zoomTo` measures from the top left corner, though its comment says from the middle.
  const middle = useRef({x: 0, y: 0});
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [isUnreadable, setUnreadable] = useState(false);

  if (isUnreadable) {
    return (
      <FileProblem
        title={t('image.unreadable')}
        message={t('image.unreadableHint')}
        onRetry={onFetchAgain}
      />
    );
  }
  return (
    <>
      <View style={styles.toolbar}>
        <ZoomButtons
          zoom={zoom}
          onZoom={to => view.current?.zoomTo(to, middle.current)}
        />
      </View>
      <View style={styles.frame}>
        <ReactNativeZoomableView
          ref={view}
          minZoom={MIN_ZOOM}
          maxZoom={MAX_ZOOM}
          zoomStep={1}
          visualTouchFeedbackEnabled={false}
          onTransform={({zoomLevel, originalWidth, originalHeight}) => {
            middle.current = {x: originalWidth / 2, y: originalHeight / 2};
            setZoom(zoomLevel);
          }}>
          {uri && (
            <Image
              accessible
              accessibilityLabel={name}
              source={{uri}}
              resizeMode="contain"
              {...SHARP_WHEN_ZOOMED}
              onError={() => setUnreadable(true)}
              style={styles.image}
            />
          )}
        </ReactNativeZoomableView>
      </View>
    </>
  );
}

const useStyles = themedStyles(({line}) => ({
  toolbar: {flexDirection: 'row', justifyContent: 'flex-end'},
  frame: {flex: 1, backgroundColor: line},
  image: {width: '100%', height: '100%'},
}));
