import {
  approvalItemSchema,
  approvalPageSchema,
  routes,
  type ApprovalPage,
  type ApprovalTab,
} from '@companion/contract';
import {
  defineResource,
  ErpError,
  uniqueById,
  type ErpClient,
} from '@companion/core';

export type HistoryTab = Exclude<ApprovalTab, 'pending'>;

async function loadAllPending(client: ErpClient) {
  const loadPage = (cursor?: string) =>
    client.call(routes.listApprovals, {query: {status: 'pending', cursor}});
  const first = await loadPage();
  const pages = [first];
  for (let cursor = first.nextCursor; cursor;) {
    const page = await loadPage(cursor);
    // An ERP that ignores the cursor would otherwise be asked for ever.
    if (
      page.nextCursor &&
      pages.some(({nextCursor}) => nextCursor === page.nextCursor)
    ) {
      throw new ErpError({kind: 'malformed'});
    }
    pages.push(page);
    cursor = page.nextCursor;
  }
  return {
    ...first,
    items: uniqueById(pages.flatMap(page => page.items)),
    nextCursor: null,
    unreadable: pages.reduce((sum, {unreadable = 0}) => sum + unreadable, 0),
  };
}

/** All of Pending as one cached page, so that its count and its order can be worked out on the phone. */
export const pendingList = defineResource<ApprovalPage>({
  name: 'pendingApprovals',
  topic: 'pendingApprovals',
  schema: approvalPageSchema,
  load: loadAllPending,
  // It is kept current whichever screen is in front, so a visit adds nothing.
  maxAgeMs: Infinity,
});

export const historyList = defineResource({
  name: 'approvalHistory',
  topic: 'approvalHistory',
  schema: approvalPageSchema,
  load: (client, status: HistoryTab, cursor) =>
    client.call(routes.listApprovals, {query: {status, cursor}}),
});

export const searchResults = defineResource({
  name: 'approvalSearch',
  topic: 'approvalHistory',
  schema: approvalPageSchema,
  load: (client, q: string, cursor) =>
    client.call(routes.listApprovals, {query: {q, cursor}}),
  maxAgeMs: 0,
  persist: false,
});

export const approvalDetail = defineResource({
  name: 'approval',
  topic: 'pendingApprovals',
  schema: approvalItemSchema,
  load: (client, id: string) => client.call(routes.getApproval, {params: {id}}),
  maxAgeMs: 5000,
});
