import type {ApprovalItem} from '../wire/approvals';

// Unicode does not split these into a letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};

const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u064b-\u065f]/g, '')
    .toLowerCase()
    .replace(/[^ -~]/g, letter => PLAIN_LETTERS[letter] ?? letter)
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
