import type {ApprovalItem} from '@companion/contract';

export const SORTS = [
  'overdue',
  'due',
  'oldest',
  'largest',
  'smallest',
] as const;
export type Sort = (typeof SORTS)[number];

/** Lowest first, within its group. An item with no key goes last. */
type SortKey = {group?: string; value: number} | undefined;

const amountKey = ({amount, currency}: ApprovalItem, sign: number) =>
  amount ? {group: currency ?? '', value: sign * Number(amount)} : undefined;

const KEYS: Record<
  Exclude<Sort, 'overdue'>,
  (item: ApprovalItem) => SortKey
> = {
  due: ({dueAt}) => (dueAt ? {value: Date.parse(dueAt)} : undefined),
  oldest: ({routedAt}) => ({value: Date.parse(routedAt)}),
  largest: item => amountKey(item, -1),
  smallest: item => amountKey(item, 1),
};

function compare(one: SortKey, other: SortKey) {
  if (!one || !other) {
    return Number(!one) - Number(!other);
  }
  if (one.group === other.group) {
    return one.value - other.value;
  }
  return (one.group ?? '') < (other.group ?? '') ? -1 : 1;
}

/** Takes rows that have the overdue ones first. Amounts are compared only within a currency. */
export const sortRows = (rows: ApprovalItem[], sort: Sort) =>
  sort === 'overdue'
    ? rows
    : rows
        .map(item => ({item, key: KEYS[sort](item)}))
        .sort((one, other) => compare(one.key, other.key))
        .map(({item}) => item);
