import type {ApprovalItem} from '../wire/approvals';
import type {FiledRequest} from '../wire/requests';
import {toAsciiDigitsAndMarks} from './typedText';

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

const IS_ASCII = /^[ -~]*$/;

/** Text as a search compares it: lower case, with no accents and one kind of apostrophe and hyphen. */
export const foldForSearch = (text: string) =>
  IS_ASCII.test(text)
    ? text.toLowerCase()
    : toAsciiDigitsAndMarks(text.replace(/\u00b4/g, "'").normalize('NFKD'))
        .replace(/[\u0300-\u036f\u064b-\u065f]/g, '')
        .toLowerCase()
        .replace(/[^ -~]/g, letter => PLAIN_LETTERS[letter] ?? letter);

const withoutMarks = (text: string) => text.replace(/['-]/g, '');

/** A word is found anywhere as it is typed, or without apostrophes, hyphens and, from a word's start, spaces. */
function hasWord(text: string, word: string) {
  if (text.includes(word)) {
    return true;
  }
  const bare = withoutMarks(word);
  const parts = withoutMarks(text).split(' ');
  return (
    bare !== '' &&
    parts.join('').includes(bare) &&
    parts.some(
      (part, index) =>
        part.includes(bare) || parts.slice(index).join('').startsWith(bare),
    )
  );
}

/** Whether every word of the query is in one of the texts, in any order. */
export function matchesSearch(query: string) {
  const words = foldForSearch(query).split(' ').filter(Boolean);
  return (texts: (string | null | undefined)[]) => {
    const folded = texts.flatMap(text => (text ? [foldForSearch(text)] : []));
    return words.every(word => folded.some(text => hasWord(text, word)));
  };
}

type SearchedItem = Pick<
  ApprovalItem,
  'docNumber' | 'requesterName' | 'docType' | 'subject' | 'supplierName'
>;

/** What every server searches. */
export const basicSearchTexts = (item: SearchedItem) => [
  item.docNumber,
  item.requesterName,
  item.docType,
];

/** What a server with `wideSearch` searches, and the phone too when it is offline. */
export const itemSearchTexts = (item: SearchedItem) => [
  ...basicSearchTexts(item),
  item.subject,
  item.supplierName,
];

function payloadTexts({kind, payload}: FiledRequest) {
  switch (kind) {
    case 'leave':
      return [payload.leaveTypeName, payload.reason];
    case 'leaveCancellation':
      return ['Leave cancellation', payload.leaveTypeName, payload.reason];
    case 'returnToWork':
      return ['Return to work', payload.leaveTypeName, payload.notes];
    case 'eform':
      return [payload.templateTitle];
    case 'expense':
      return [
        'Expense claim',
        payload.title,
        ...payload.lines.map(line => line.description),
      ];
  }
}

export const requestSearchTexts = (request: FiledRequest) => [
  request.reference,
  ...payloadTexts(request),
];

export function searchFor(query: string) {
  const matches = matchesSearch(query);
  return (item: SearchedItem) => matches(itemSearchTexts(item));
}
