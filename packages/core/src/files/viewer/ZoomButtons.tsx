import {IconButton} from '@companion/ui';
import {clampZoom, MAX_ZOOM, MIN_ZOOM} from '../../device/zoom';
import {t} from '../i18n';

const ZOOM_STEP = 0.5;

export interface ZoomProps {
  zoom: number;
  onZoom(zoom: number): void;
}

export function ZoomButtons({zoom, onZoom}: ZoomProps) {
  return (
    <>
      <IconButton
        icon="minus"
        label={t('zoomOut')}
        disabled={zoom <= MIN_ZOOM}
        onPress={() => onZoom(clampZoom(zoom - ZOOM_STEP))}
      />
      <IconButton
        icon="plus"
        label={t('zoomIn')}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => onZoom(clampZoom(zoom + ZOOM_STEP))}
      />
    </>
  );
}
