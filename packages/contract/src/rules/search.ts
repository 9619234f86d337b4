import type {ApprovalItem} from '../wire/approvals';

const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u064b-\u065f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

/** The search that the ERP runs, and that the phone runs on its own copies when offline. */
export function searchFor(query: string) {
  const wanted = fold(query);
  return (
    item: Pick<ApprovalItem, 'docNumber' | 'requesterName' | 'docType'>,
  ) =>
    [item.docNumber, item.requesterName, item.docType].some(text =>
      fold(text).includes(wanted),
    );
}
