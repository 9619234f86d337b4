import {
  formatNumber,
  useAppDispatch,
  useAppSelector,
  useIsConnected,
  type AppThunk,
} from '@companion/core';
import {IconLine, showToast, ToolbarButton} from '@companion/ui';
import {prefetcher, selectOfflineSummary} from '../files/offlineFiles';
import {selectOpenCount} from '../state/selectors';
import {t} from './i18n';

const downloadAll =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {lifetime}) => {
    await dispatch(prefetcher).downloadAll();
    const {ready, total} = selectOfflineSummary(getState());
    if (ready < total && !lifetime.aborted) {
      showToast({tone: 'danger', icon: 'alert', message: t('offline.stopped')});
    }
  };

/** How much of what waits for a decision can be read with no signal, whatever the filter. */
export function OfflineLine() {
  const dispatch = useAppDispatch();
  const isOnline = useIsConnected();
  const {ready, total, isDownloading} = useAppSelector(selectOfflineSummary);
  // Rows that are not loaded, or could not be read, are not ready.
  const count = useAppSelector(state =>
    Math.max(selectOpenCount(state), total),
  );
  if (count === 0) {
    return null;
  }
  const figures = {
    count,
    ready: formatNumber(ready),
    total: formatNumber(count),
  };
  if (ready === count) {
    return <IconLine icon="saved" text={t('offline.all', figures)} />;
  }
  return (
    <>
      <IconLine
        icon={isDownloading ? 'download' : 'offline'}
        text={t(
          isDownloading ? 'offline.downloading' : 'offline.some',
          figures,
        )}
      />
      {isOnline && !isDownloading && ready < total && (
        <ToolbarButton
          label={t('offline.downloadAll')}
          onPress={() => dispatch(downloadAll())}
        />
      )}
    </>
  );
}
