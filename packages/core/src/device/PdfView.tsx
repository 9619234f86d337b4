import {useImperativeHandle, useRef, useState} from 'react';
import {Platform, StyleSheet, useWindowDimensions, View} from 'react-native';
import Pdf, {type PdfRef} from 'react-native-pdf';
import {onDisk, directories, uriOf} from './disk';
import type {PdfViewProps} from './types';
import {MAX_ZOOM, MIN_ZOOM, clampZoom} from './zoom';

const FIT_WIDTH = 0;
const PAGE_GAP = 8;

export function PdfView(props: PdfViewProps) {
  return <OpenDocument key={`${props.path}\n${props.password}`} {...props} />;
}

/**
 * The native view loads the file again whenever a prop changes, and measures the width only once.
 * So its props are fixed, and a new zoom or width mounts a new one at the page being read.
 */
function OpenDocument({ref, zoom, ...props}: PdfViewProps) {
  const {width} = useWindowDimensions();
  const native = useRef<PdfRef>(null);
  const page = useRef(props.initialPage);
  const pageCount = useRef<number>(undefined);
  const placedKey = useRef<number>(undefined);
  const isJumping = useRef(false);
  // A pinch comes back as the `zoom` prop, perhaps a few frames late.
  const [pinches, setPinches] = useState<number[]>([]);
  const [view, setView] = useState({key: 0, zoom});
  const [seen, setSeen] = useState({zoom, width});

  if (zoom !== seen.zoom || width !== seen.width) {
    setSeen({zoom, width});
    if (width === seen.width && pinches.includes(zoom)) {
      setPinches(pinches.slice(pinches.indexOf(zoom) + 1));
    } else {
      setPinches([]);
      setView({key: view.key + 1, zoom});
    }
  }

  const turnTo = (next: number) => {
    if (next !== page.current) {
      page.current = next;
      props.onPageChange(next);
    }
  };

  useImperativeHandle(ref, () => ({
    goToPage(wanted) {
      const next = Math.max(1, Math.min(wanted, pageCount.current ?? wanted));
      native.current?.setPage(next);
      turnTo(next);
    },
  }));

  return (
    <View style={styles.fill} accessibilityLabel={props.label}>
      <Pdf
        key={view.key}
        ref={native}
        style={styles.pages}
        source={{uri: uriOf(onDisk(directories.files, props.path))}}
        // Its default is true. It is never given a network address either way.
        trustAllCerts={false}
        password={props.password}
        scale={view.zoom}
        minScale={MIN_ZOOM}
        maxScale={MAX_ZOOM}
        fitPolicy={FIT_WIDTH}
        spacing={PAGE_GAP}
        enableDoubleTapZoom
        renderActivityIndicator={() => <View />}
        onLoadComplete={count => {
          if (pageCount.current === undefined) {
            pageCount.current = count;
            props.onLoad(count);
          }
          // Not as a prop: iOS applies its first props again at each layout, as when the keyboard opens.
          if (placedKey.current !== view.key) {
            placedKey.current = view.key;
            const wanted = Math.min(page.current, count);
            isJumping.current = wanted > 1;
            turnTo(wanted);
            if (wanted > 1) {
              native.current?.setPage(wanted);
            }
          }
        }}
        onPageChanged={reported => {
          // Each view reports its first page before it has been sent to the right one.
          const isEarly =
            placedKey.current !== view.key ||
            (isJumping.current && reported === 1);
          if (!isEarly) {
            isJumping.current = false;
            turnTo(reported);
          }
        }}
        onScaleChanged={scale => {
          // Android measures against the first frame that it drew.
          const pinched = clampZoom(
            Platform.OS === 'android' ? scale * view.zoom : scale,
          );
          if (pinched !== (pinches.at(-1) ?? zoom)) {
            setPinches(earlier => [...earlier, pinched]);
            props.onZoomChange(pinched);
          }
        }}
        onError={({message}) =>
          props.onError(
            message.startsWith('Password required') ? 'password' : 'damaged',
          )
        }
      />
    </View>
  );
}

const SEE_THROUGH = 'transparent';

const styles = StyleSheet.create({
  fill: {flex: 1},
  pages: {flex: 1, backgroundColor: SEE_THROUGH},
});
