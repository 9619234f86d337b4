/** For each kind of alert: the screens of its target, of which it opens the first, what it makes stale, and how it looks. */
export const KINDS = {
  approvalRouted: {
    screens: ['ApprovalDetail', 'PdfViewer'],
    topics: ['pendingApprovals'],
    icon: 'inbox',
  },
  requestDecided: {
    screens: ['RequestDetail'],
    topics: ['requests', 'leave'],
    icon: 'send',
  },
} as const;
