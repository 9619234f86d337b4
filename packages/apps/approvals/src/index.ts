import type {AppModule} from '@companion/core';
import {startDecisionToasts} from './components/toasts';
import {t} from './i18n';
import {freePdfSpace} from './pdfs/pdfCache';
import {pdfIndexSlice} from './pdfs/pdfIndexSlice';
import {ApprovalDetailScreen} from './screens/ApprovalDetailScreen';
import {ApprovalsScreen} from './screens/ApprovalsScreen';
import {PdfViewerScreen} from './screens/PdfViewerScreen';
import {startApprovalsSync, syncApprovals} from './state/sync';
import {outboxSlice} from './state/outboxSlice';
import {
  selectOpenCount,
  selectPendingPage,
  selectPendingRows,
  selectQueuedCount,
} from './state/selectors';

export const approvalsModule: AppModule = {
  name: 'approvals',
  tab: {
    name: 'Approvals',
    label: t('title'),
    icon: 'inbox',
    component: ApprovalsScreen,
    selectCount: selectOpenCount,
    isInitialTab:
      () =>
      (_, getState, {employee}) =>
        selectPendingPage(getState())
          ? selectPendingRows(getState(), 0).length > 0
          : employee.isApprover,
  },
  screens: {ApprovalDetail: ApprovalDetailScreen, PdfViewer: PdfViewerScreen},
  slices: [outboxSlice, pdfIndexSlice],
  selectUnsent(state) {
    const count = selectQueuedCount(state);
    return count > 0 ? t('unsent', {count}) : undefined;
  },
  start: () => dispatch => {
    dispatch(startApprovalsSync());
    dispatch(startDecisionToasts());
  },
  sync: syncApprovals,
  freeDiskSpace: () => freePdfSpace(),
};
