import {type ApprovalItem, itemSearchTexts} from '@companion/contract';
import {requesterMessageAlert, routedAlert} from '@companion/server';
import type {ErpApproval} from '../adapters/Adapter';
import {attachmentUrl, pdfUrl} from '../files/addresses';
import type {Caller} from '../Gateway';
import {type List, newMessagesIn, skipWaiting} from './List';

export const approvalList: List<ErpApproval> = {
  name: 'approvals',
  read: ({erp}, ids) => erp.readApprovals(ids),

  columnsOf: item => ({
    sortedAt: (item.status !== 'pending' && item.decidedAt) || item.routedAt,
    startedAt: item.routedAt,
    kind: null,
    isOpen: item.status === 'pending',
    searchTexts: itemSearchTexts(item),
  }),

  asWithdrawn: (item, at) => ({
    ...item,
    status: 'withdrawn',
    documentStatus: 'withdrawn',
    decidedAt: at,
    steps: skipWaiting(item.steps),
    actions: [],
    hasPdf: false,
    attachments: [],
    lines: item.lines.map(line => ({...line, attachmentId: null})),
  }),

  alertsOf(item, earlier, isRecent) {
    if (item.status !== 'pending') {
      return [];
    }
    const isNew = earlier
      ? earlier.status !== 'pending' || earlier.routedAt !== item.routedAt
      : isRecent(item.routedAt);
    const event = `routed ${item.routedAt} ${item.lastDecision?.id}`;
    return [
      ...(isNew ? [{event, content: routedAlert(item)}] : []),
      ...newMessagesIn(item, earlier, isRecent)
        .filter(({kind, sentAt}) => {
          const isForThisStep = Date.parse(sentAt) >= Date.parse(item.routedAt);
          return kind !== 'question' && isForThisStep;
        })
        .map(message => ({
          event: `message ${message.id}`,
          content: requesterMessageAlert(item, message),
        })),
    ];
  },
};

/** The reply's schema drops the fields that only the gateway needs. */
export const asItem = (caller: Caller, item: ErpApproval): ApprovalItem => ({
  ...item,
  pdfUrl: item.hasPdf ? pdfUrl(caller, item) : null,
  attachments: item.attachments.map(file => ({
    ...file,
    url: attachmentUrl(caller, 'approvals', item.id, file.id),
  })),
});
