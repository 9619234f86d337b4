import './device/polyfills';

export type {AppModule} from './app/AppModule';
export {createApp} from './app/createApp';
export {useOfferedModules} from './app/useOfferedModules';
export type {CachedPage} from './cache/cacheApi';
export {defineResource, type Resource} from './cache/defineResource';
export {newer, newest} from './cache/newest';
export {MAX_PAGES_WITHOUT_NEW_ROWS} from './cache/paging';
export {storedPagesSchema} from './cache/PersistedCache';
export {rowsOf, uniqueById} from './cache/rowsOf';
export {shallowEqualResult} from './cache/shallowEqualResult';
export {markStale, selectStaleSince, type Topic} from './cache/staleness';
export {useResource, type ResourceView} from './cache/useResource';
export {AbsenceRow} from './components/AbsenceRow';
export {DamagedRecordsNotice} from './components/DamagedRecordsNotice';
export {FailureNotice} from './components/FailureNotice';
export {StaleDataNotice} from './components/StaleDataNotice';
export {LoadingOrError} from './components/LoadingOrError';
export {ResourceList} from './components/ResourceList';
export {ResourceNotice, UnreadableNotice} from './components/ResourceNotice';
export {STATUS_DISPLAY} from './components/statusDisplay';
export {Timeline} from './components/Timeline';
export type {TimelineEvent} from './components/timelineEvents';
export {useSearchText} from './components/useSearchText';

export {build} from './device/build';
export {connectivity} from './device/connectivity';
export {files} from './device/files';
export {notifier} from './device/notifier';
export {PickerError} from './device/PickerError';
export {pickers} from './device/pickers';
export type {PickedFile} from './device/types';
export * from './files';
export {formatBytes} from './i18n/formatBytes';
export {
  appNavigation,
  type DetailRoute,
  type ScreenProps,
} from './navigation/routes';
export {retryDelay, remainingRetryAfter} from './network/backoff';
export {describeFailure} from './network/describeFailure';
export type {ErpClient} from './network/ErpClient';
export {
  certainlyNotApplied,
  ErpError,
  failureOf,
  isFinalRefusal,
  type Failure,
} from './network/failure';
export {useAsyncAction} from './network/useAsyncAction';
export {useIsConnected} from './network/useIsConnected';
export {formatMoney, formatNumber, formatPlainNumber} from './region/format';
export {getRegion} from './region/region';
export type {Resolver} from './session/CompanyConnection';
export {
  useAppDispatch,
  useAppSelector,
  useFeature,
  useServices,
  useSession,
  useSessionState,
} from './session/hooks';
export {perSession} from './session/perSession';
export {unsentWorkIn, type SignedOutData} from './session/signedOutData';
export {selectEmployee, selectHasFeature} from './session/profileSlice';
export type {AppThunk, RootState, Services} from './session/store';
export {keysUnder, readStored, tryToStore} from './storage/json';
export {safeName} from './storage/ownerStorage';
export {retryIfDiskFull} from './storage/retryIfDiskFull';
export {
  defineUnsentRecords,
  type Migration,
  type UnsentWork,
} from './storage/unsentRecords';
export {erpClock} from './time/erpClock';
export {
  formatDate,
  formatDateRange,
  formatDay,
  formatLeaveRange,
  formatTime,
  formatTimestamp,
  today,
} from './time/format';
export {pause} from './time/pause';
export {useNow} from './time/useNow';
export {createListeners} from './utils/listeners';
export {singleFlight} from './utils/singleFlight';
