import type {Alert, Feature} from '@companion/contract';
import type {DetailRoute, Topic} from '@companion/core';
import type {IconName} from '@companion/ui';

interface KindTraits {
  /** What it opens. */
  screen?: DetailRoute;
  /** What it makes stale. */
  topics: Topic[];
  icon: IconName;
  /** It can arrive while the server offers one feature from each of these lists. */
  needs: Feature[][];
}

const APPROVALS: Feature[] = ['approvals'];
const REQUESTS: Feature[] = ['leave', 'returnToWork', 'eform', 'expense'];
const MESSAGES: Feature[] = ['messages'];

export const KINDS: Record<Alert['kind'], KindTraits> = {
  approvalRouted: {
    screen: 'ApprovalDetail',
    topics: ['pendingApprovals'],
    icon: 'inbox',
    needs: [APPROVALS],
  },
  requestDecided: {
    screen: 'RequestDetail',
    topics: ['requests', 'leave'],
    icon: 'send',
    needs: [REQUESTS],
  },
  questionAsked: {
    screen: 'RequestDetail',
    topics: ['requests'],
    icon: 'comment',
    needs: [MESSAGES, REQUESTS],
  },
  questionAnswered: {
    screen: 'ApprovalDetail',
    topics: ['pendingApprovals'],
    icon: 'comment',
    needs: [MESSAGES, APPROVALS],
  },
  reminder: {
    screen: 'ApprovalDetail',
    topics: ['pendingApprovals'],
    icon: 'bell',
    needs: [MESSAGES, APPROVALS],
  },
  unknown: {topics: [], icon: 'info', needs: []},
};
