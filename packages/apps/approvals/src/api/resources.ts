import {
  approvalItemSchema,
  approvalPageSchema,
  routes,
  type ApprovalTab,
} from '@companion/contract';
import {defineResource} from '@companion/core';
import {clampItem, clampItems} from './clampItem';

export type HistoryTab = Exclude<ApprovalTab, 'pending'>;

export const historyList = defineResource({
  name: 'approvalHistory',
  topic: 'approvalHistory',
  features: ['approvals'],
  schema: approvalPageSchema,
  load: (client, status: HistoryTab, cursor) =>
    client
      .call(routes.listApprovals, {query: {status, cursor}})
      .then(clampItems),
});

export const searchResults = defineResource({
  name: 'approvalSearch',
  topic: 'approvalHistory',
  features: ['approvals'],
  schema: approvalPageSchema,
  load: (client, search: {q: string; status?: ApprovalTab}, cursor) =>
    client
      .call(routes.listApprovals, {query: {...search, cursor}})
      .then(clampItems),
  maxAgeMs: 0,
  persist: false,
});

export const approvalDetail = defineResource({
  name: 'approval',
  topic: 'pendingApprovals',
  features: ['approvals'],
  schema: approvalItemSchema,
  load: (client, id: string) =>
    client.call(routes.getApproval, {params: {id}}).then(clampItem),
  maxAgeMs: 5000,
});
