/** What each kind of alert opens, what it makes stale, and how it looks. */
export const KINDS = {
  approvalRouted: {
    screen: 'ApprovalDetail',
    topics: ['pendingApprovals'],
    icon: 'inbox',
  },
  requestDecided: {
    screen: 'RequestDetail',
    topics: ['requests', 'leave'],
    icon: 'send',
  },
} as const;
