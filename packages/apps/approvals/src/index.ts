import type {AppModule} from '@companion/core';
import {DecisionToasts} from './components/toasts';
import {t} from './i18n';
import {listSlice} from './list/listSlice';
import {selectionSlice} from './list/selection';
import {pendingLoader} from './pending/pendingLoader';
import {pendingSlice, selectPendingList} from './pending/pendingSlice';
import {ApprovalDetailScreen} from './screens/ApprovalDetailScreen';
import {ApprovalReviewScreen} from './screens/ApprovalReviewScreen';
import {ApprovalsScreen} from './screens/ApprovalsScreen';
import {PdfViewerScreen} from './screens/PdfViewerScreen';
import {prefetchItem, startApprovalsSync, syncApprovals} from './state/sync';
import {isQueued, isShownAsFailed} from './state/decision';
import {openedVersionsSlice} from './state/openedVersions';
import {outboxSlice, selectDecisions} from './state/outboxSlice';
import {questionsSlice} from './state/questionsSlice';
import {reviewQueueSlice} from './state/reviewQueue';
import {selectOpenCount} from './state/selectors';
import {listUnsent} from './state/unsentWork';

export const approvalsModule: AppModule = {
  name: 'approvals',
  features: ['approvals'],
  tab: {
    name: 'Approvals',
    label: t('title'),
    icon: 'inbox',
    component: ApprovalsScreen,
    selectCount: selectOpenCount,
    isInitialTab:
      () =>
      (_, getState, {employee}) =>
        selectPendingList(getState())
          ? selectOpenCount(getState()) > 0 ||
            selectDecisions(getState()).some(
              decision => isQueued(decision) || isShownAsFailed(decision),
            )
          : employee.isApprover && 'maybe',
    firstLoad: () => dispatch => dispatch(pendingLoader).refresh(),
  },
  screens: {
    ApprovalDetail: ApprovalDetailScreen,
    ApprovalReview: ApprovalReviewScreen,
    PdfViewer: PdfViewerScreen,
  },
  slices: [
    pendingSlice,
    listSlice,
    selectionSlice,
    outboxSlice,
    openedVersionsSlice,
    questionsSlice,
    reviewQueueSlice,
  ],
  Listener: DecisionToasts,
  listUnsent,
  start: startApprovalsSync,
  prefetch: {ApprovalDetail: prefetchItem},
  sync: syncApprovals,
};
