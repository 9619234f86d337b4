import './device/polyfills';

export type {AppModule} from './app/AppModule';
export {createApp} from './app/createApp';
export type {Copy} from './cache/copiesApi';
export {defineResource, type Resource} from './cache/defineResource';
export {rowsOf, uniqueById} from './cache/rowsOf';
export {sameUnlessChanged} from './cache/sameUnlessChanged';
export {markStale, selectStaleSince} from './cache/staleness';
export {useResource, type ResourceView} from './cache/useResource';
export {Freshness} from './components/Freshness';
export {Loading} from './components/Loading';
export {ResourceList} from './components/ResourceList';
export {STATUS_LOOK} from './components/statusLook';
export {Timeline, type TimelineEvent} from './components/Timeline';

export {build} from './device/build';
export {connectivity} from './device/connectivity';
export {files} from './device/files';
export {notifier} from './device/notifier';
export {PdfView} from './device/PdfView';
export {PickerError} from './device/PickerError';
export {pickers} from './device/pickers';
export {sharePdf} from './device/sharePdf';
export type {PdfViewHandle, PickedFile} from './device/types';
export {MAX_ZOOM, MIN_ZOOM, withinZoomRange} from './device/zoom';
export {formatBytes} from './i18n/formatBytes';
export {appNavigation, type ScreenProps} from './navigation/routes';
export {retryDelay, waitAskedBy} from './network/backoff';
export {describeFailure} from './network/describeFailure';
export type {ErpClient} from './network/ErpClient';
export {ErpError, failureOf, type Failure} from './network/failure';
export {useAttempt} from './network/useAttempt';
export {useIsConnected} from './network/useIsConnected';
export type {Resolver} from './session/CompanyLink';
export {
  useAppDispatch,
  useAppSelector,
  useServices,
  useSession,
  useSessionState,
} from './session/hooks';
export {perSession} from './session/perSession';
export type {AppThunk, RootState, Services} from './session/workspace';
export {keysUnder, readStored, tryToStore} from './storage/json';
export {safeName} from './storage/ownerStorage';
export {defineUnsentRecords, withRoom} from './storage/unsentRecords';
export {erpClock} from './time/erpClock';
export {
  formatDate,
  formatDateRange,
  formatDay,
  formatTime,
  formatTimeSince,
  formatTimestamp,
  today,
} from './time/format';
export {pause} from './time/pause';
export {useNow} from './time/useNow';
