import type {
  ApprovalChanges,
  ApprovalItem,
  ApprovalPage,
} from '@companion/contract';
import {MAX_PAGES_WITHOUT_NEW_ROWS} from '@companion/core';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

// Enough to say what became of the items that are open or have a decision waiting.
const MAX_CLOSED = 200;

export interface SeenItem {
  item: ApprovalItem;
  /** It reflects all that happened before this `Sequence` stamp. */
  askedAt: number;
}

/** When a reply was asked for, and when it came by the ERP's clock. */
interface Stamps {
  askedAt: number;
  fetchedAt: number;
}

/** The phone's copy of the Pending tab. Its rows stay in the ERP's order. */
export interface PendingList extends Stamps {
  rows: ReadonlyMap<string, SeenItem>;
  /** Items that the changes feed gave as no longer pending. Never stored. */
  closed: ReadonlyMap<string, SeenItem>;
  counts: ApprovalPage['counts'];
  /** The stamp of `counts`, which every page brings. */
  countedAt: number;
  /** False while pages are still to come. `askedAt` is then the first one's. */
  isLoaded: boolean;
  /** Items that the ERP counts, but did not send or sent unreadable. */
  missing: number;
  changesCursor?: string;
}

/** Only a whole list can show that an item has gone. */
export const isWhole = (list?: PendingList): list is PendingList =>
  list !== undefined && list.isLoaded && list.missing === 0;

/** An unchanged item stays the same object, so that it is neither drawn nor stored again. */
const seen = (
  list: PendingList | undefined,
  item: ApprovalItem,
  askedAt: number,
): SeenItem => ({
  item: copyWithStructuralSharing(list?.rows.get(item.id)?.item, item),
  askedAt,
});

/** A fetch of the whole list that is under way. */
export interface Load {
  first: Stamps & {changesCursor?: string};
  rows: Map<string, SeenItem>;
  pages: number;
  pagesWithNothingNew: number;
  unreadable: number;
  /** The lowest that any page gave, since items come and go meanwhile. */
  total: number;
  nextCursor?: string;
}

const MAX_PENDING_PAGES = 400;

/** Adds a page. The load is over, and undefined, after the last page or when cursors lead nowhere. */
export function withPage(
  list: PendingList | undefined,
  before: Load | undefined,
  page: ApprovalPage & {unreadable?: number},
  stamps: Stamps,
): {list: PendingList; load?: Load} {
  const {items, total, counts, unreadable = 0} = page;
  const rows = new Map(before?.rows);
  items.forEach(item => rows.set(item.id, seen(list, item, stamps.askedAt)));
  const hasNews = rows.size + unreadable > (before?.rows.size ?? 0);
  const load: Load = {
    first: before?.first ?? {
      ...stamps,
      changesCursor: page.changesCursor ?? undefined,
    },
    rows,
    pages: (before?.pages ?? 0) + 1,
    pagesWithNothingNew: hasNews ? 0 : (before?.pagesWithNothingNew ?? 0) + 1,
    unreadable: (before?.unreadable ?? 0) + unreadable,
    total: Math.min(before?.total ?? total, total),
    nextCursor: page.nextCursor ?? undefined,
  };
  const isLoaded =
    !load.nextCursor ||
    load.pages >= MAX_PENDING_PAGES ||
    load.pagesWithNothingNew >= MAX_PAGES_WITHOUT_NEW_ROWS;
  // Until the end, a row that has not come again may be on a later page.
  const older = isLoaded
    ? []
    : [...(list?.rows ?? [])].filter(([id]) => !rows.has(id));
  return {
    list: {
      ...load.first,
      changesCursor: isLoaded ? load.first.changesCursor : undefined,
      rows: new Map([...rows, ...older]),
      closed: list?.closed ?? new Map(),
      counts,
      countedAt: stamps.askedAt,
      isLoaded,
      missing: isLoaded ? Math.max(load.unreadable, load.total - rows.size) : 0,
    },
    load: isLoaded ? undefined : load,
  };
}

/** Applies one reply of the changes feed. New items go on top. */
export function withChanges(
  list: PendingList,
  changes: ApprovalChanges & {unreadable?: number},
  stamps: Stamps,
): PendingList {
  const {items, removedIds, counts, cursor, hasMore, unreadable = 0} = changes;
  let {rows, closed} = list;
  if (items.length + removedIds.length > 0) {
    const kept = new Map(rows);
    const added = new Map<string, SeenItem>();
    const left = new Map(closed);
    for (const item of items) {
      const row = seen(list, item, stamps.askedAt);
      left.delete(item.id);
      if (kept.has(item.id) && isListed(item)) {
        kept.set(item.id, row);
      } else if (item.status === 'pending') {
        added.set(item.id, row);
      } else {
        kept.delete(item.id);
        left.set(item.id, row);
      }
    }
    removedIds.forEach(id => kept.delete(id));
    rows = new Map([...[...added].reverse(), ...kept]);
    closed = new Map([...left].slice(-MAX_CLOSED));
  }
  // The feed has missed something if the rows are not what the ERP counts.
  const isOutOfSync =
    unreadable > 0 || (!hasMore && rows.size !== counts.pending);
  const isLoaded = !hasMore && !isOutOfSync;
  return {
    ...list,
    ...(isLoaded && stamps),
    rows,
    closed,
    counts: copyWithStructuralSharing(list.counts, counts),
    countedAt: stamps.askedAt,
    isLoaded,
    missing: 0,
    changesCursor: isOutOfSync ? undefined : cursor,
  };
}

/** A status that this app does not know costs no row. */
export const isListed = ({status}: ApprovalItem) =>
  status === 'pending' || status === 'unknown';
