import type {AppModule} from '@companion/core';
import {t} from './i18n';
import {RequestDetailScreen} from './screens/RequestDetailScreen';
import {RequestFormScreen} from './screens/RequestFormScreen';
import {RequestsScreen} from './screens/RequestsScreen';
import {syncRequests, startRequests} from './state/sync';
import {draftsSlice, selectDrafts} from './state/draftsSlice';
import {startAdjustmentToasts} from './state/adjustmentToasts';

export const requestsModule: AppModule = {
  name: 'requests',
  tab: {
    name: 'Requests',
    label: t('tab'),
    icon: 'send',
    component: RequestsScreen,
    isInitialTab: () => () => true,
  },
  screens: {RequestDetail: RequestDetailScreen, RequestForm: RequestFormScreen},
  slices: [draftsSlice],
  start: () => dispatch => {
    dispatch(startRequests());
    dispatch(startAdjustmentToasts());
  },
  sync: syncRequests,
  selectUnsent(state) {
    const count = selectDrafts(state).length + state.drafts.unreadable;
    return count > 0 ? t('draft.count', {count}) : undefined;
  },
};
