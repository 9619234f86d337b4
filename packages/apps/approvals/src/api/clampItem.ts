import type {ApprovalItem} from '@companion/contract';

const MAX_NUMBER = 60;
const MAX_LABEL = 300;
const MAX_TEXT = 5000;

/** By the name of the field, at any depth. Ids, versions and addresses are never touched. */
const LIMITS = new Map([
  ['docNumber', MAX_NUMBER],
  ['docType', MAX_NUMBER],
  ...[
    'subject',
    'requesterName',
    'supplierName',
    'approverName',
    'authorName',
    'leaveTypeName',
    'rejectedBy',
    'name',
    'label',
  ].map(field => [field, MAX_LABEL] as const),
  ...['value', 'description', 'detail', 'comment', 'text'].map(
    field => [field, MAX_TEXT] as const,
  ),
]);

function clampText(text: string, limit: number) {
  // Counted in code points, so that no emoji is cut in half.
  const start = Array.from(text.slice(0, 2 * limit + 1));
  return start.length > limit ? `${start.slice(0, limit).join('')}…` : text;
}

function clampField(field: string, value: unknown) {
  const limit = LIMITS.get(field) ?? Infinity;
  return typeof value === 'string' && value.length > limit
    ? clampText(value, limit)
    : value;
}

/** An item with no text too long to lay out. Every item from the ERP passes through here. */
export const clampItem = (item: ApprovalItem): ApprovalItem =>
  JSON.parse(JSON.stringify(item, clampField));

export const clampItems = <List extends {items: ApprovalItem[]}>(
  list: List,
) => ({...list, items: list.items.map(clampItem)});
