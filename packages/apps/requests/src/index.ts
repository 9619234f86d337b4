import {requestKindSchema} from '@companion/contract';
import type {AppModule} from '@companion/core';
import {t} from './i18n';
import {RequestDetailScreen} from './screens/RequestDetailScreen';
import {RequestFormScreen} from './screens/RequestFormScreen';
import {RequestsScreen} from './screens/RequestsScreen';
import {answersSlice} from './state/answersSlice';
import {draftsSlice} from './state/draftsSlice';
import {refreshRequest} from './state/replies';
import {syncRequests, startRequests} from './state/sync';
import {startToasts} from './state/toasts';
import {listUnsent} from './state/unsent';

export const requestsModule: AppModule = {
  name: 'requests',
  features: requestKindSchema.options,
  tab: {
    name: 'Requests',
    label: t('tab'),
    icon: 'send',
    component: RequestsScreen,
    isInitialTab: () => () => true,
  },
  screens: {RequestDetail: RequestDetailScreen, RequestForm: RequestFormScreen},
  slices: [draftsSlice, answersSlice],
  start: () => dispatch => {
    dispatch(startRequests());
    dispatch(startToasts());
  },
  sync: syncRequests,
  prefetch: {RequestDetail: refreshRequest},
  listUnsent,
};
