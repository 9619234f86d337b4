import {APPROVER_NAME, COLLEAGUES} from '../erp/accounts';
import {seededReceipt} from '../erp/files';
import {dayInWords, fieldsOf} from '../erp/requestDocument';
import {
  advanceTrail,
  openTrail,
  settleDocument,
  skipWaitingSteps,
  type Verdict,
} from '../erp/trail';
import type {RoutedDocument} from '../erp/world';
import {CATALOGUE, LONG_NAME, nth, REQUESTERS} from './catalogue';
import {dateIn, DAY, daysAgo, HOUR, instantAt, spread} from './time';

const {deputy, director, finance, people} = COLLEAGUES;
const ENTRIES = Object.values(CATALOGUE);

interface Routing {
  number: number;
  requesterName: string;
  routed: number;
  dueInDays?: number;
  before?: string[];
  after?: string[];
}

type Content = Pick<RoutedDocument, 'docType' | 'fields' | 'lines'> &
  Partial<RoutedDocument>;

/** An order has its supplier's quotation, and a claim a receipt for each line but the last. */
function withFiles(
  id: string,
  {category, lines, currency}: Content,
): Pick<RoutedDocument, 'lines' | 'files'> {
  if (category === 'purchase') {
    return {
      lines,
      files: [
        {
          id: `${id}-quotation`,
          name: 'Quotation.pdf',
          type: 'application/pdf',
          content: 'quotation',
        },
      ],
    };
  }
  if (category !== 'expense' || !currency) {
    return {lines};
  }
  const files = lines.slice(0, -1).map(({description, amount}, index) =>
    seededReceipt(`${id}-receipt-${index}`, {
      description,
      amount: amount ?? '0',
      currency,
    }),
  );
  return {
    files,
    lines: lines.map((line, index) => ({
      ...line,
      attachmentId: files[index]?.id,
      receiptMissing: !files[index],
    })),
  };
}

function pendingDocument(
  {prefix, content}: {prefix: string; content: Content},
  {number, requesterName, routed, dueInDays, before = [], after = []}: Routing,
): RoutedDocument {
  const reached = (stepsBack: number) =>
    instantAt(routed - stepsBack * 21 * HOUR);
  const steps = openTrail(
    [...before, APPROVER_NAME, ...after],
    reached(before.length),
  );
  before.forEach((_, index) =>
    advanceTrail(steps, {
      status: 'approved',
      at: reached(before.length - 1 - index),
      comment: index === 0 ? 'Checked against the budget.' : null,
    }),
  );
  const id = `${prefix.toLowerCase()}-${number}`;
  return {
    ...content,
    ...withFiles(id, content),
    id,
    revision: 1,
    docNumber: `${prefix}-${number}`,
    requesterName,
    pdf: content.amount ? 'generated' : null,
    routedAt: reached(0),
    dueAt: dueInDays ? instantAt(routed + dueInDays * DAY) : null,
    status: 'pending',
    decidedAt: null,
    documentStatus: 'pending',
    steps,
    ownOrder: before.length + 1,
  };
}

/** A document as it arrives: its content follows from its number. */
export const incomingDocument = (number: number, routed: number) =>
  pendingDocument(nth(ENTRIES, number), {
    number,
    requesterName: nth(REQUESTERS, number),
    routed,
    dueInDays: 5,
    before: [deputy],
    after: [finance],
  });

const colleaguesLeave = () => ({
  prefix: 'LV',
  content: {
    docType: 'Leave request',
    category: 'leave',
    subject: 'Parental leave',
    leave: {
      leaveTypeName: 'Parental leave',
      startDate: dateIn(5, 1),
      startHalf: false,
      endDate: dateIn(6, 5),
      endHalf: false,
      durationDays: 10,
      balanceBefore: 30,
      balanceAfter: 20,
      repeatedFields: ['Leave type', 'From', 'To'],
    },
    lines: [],
    fields: fieldsOf({
      'Leave type': 'Parental leave',
      From: dayInWords(dateIn(5, 1)),
      To: dayInWords(dateIn(6, 5)),
      Cover: 'Ingrid Sørensen',
    }),
  },
});

export function waitingDocuments() {
  const {laptops, freight, crane, sensors, siteVisit} = CATALOGUE;
  const {spares, licences, safety, conference} = CATALOGUE;
  const [priya, jose, layla, misaki, zoe, kwame, huong, lukasz] = REQUESTERS;
  // prettier-ignore
  const rows = [
    [laptops, 10482, priya, 6, 4, [deputy], [finance]],
    [freight, 20931, jose, 4, 2, [deputy, finance], []],
    [crane, 20944, layla, 2, 5, [], [finance]],
    [sensors, 10497, misaki, 1, 6, [deputy], [finance, director]],
    [siteVisit, 3318, zoe, 1, 7, [], []],
    [spares, 10503, LONG_NAME, 0.2, 8, [deputy], [director]],
    [colleaguesLeave(), 771, kwame, 0.12, 9, [], [people]],
    [licences, 20952, huong, 0.08, 10, [], []],
    [safety, 10511, lukasz, 0.04, undefined, [], []],
    [conference, 3326, priya, 0.015, 12, [], [finance]],
  ] as const;
  return rows.map(
    ([entry, number, requesterName, age, dueInDays, before, after]) =>
      pendingDocument(entry, {
        number,
        requesterName,
        routed: daysAgo(age),
        dueInDays,
        before: [...before],
        after: [...after],
      }),
  );
}

const APPROVALS = [null, 'Agreed at the planning meeting.', null, 'Go ahead.'];
const REJECTIONS = [
  'Please get a second quote first.',
  'This is charged to the wrong cost centre.',
  'The quantities do not match what was agreed.',
];

/** Newest first. The second was approved here and rejected by the next approver. */
export function decidedDocuments(count: number) {
  const routedAt = spread(count, 2);
  return Array.from({length: count}, (_, index) => {
    const routed = routedAt(index);
    const document = pendingDocument(nth(ENTRIES, index + 6), {
      number: 99_999 - index,
      // Seven requesters against five outcomes, so that each is in both tabs.
      requesterName: nth(REQUESTERS, index % 7),
      routed,
      dueInDays: 5,
      before: index % 3 === 0 ? [deputy] : [],
      after: index % 2 === 1 ? [finance] : [],
    });
    const decide = (
      status: Verdict['status'],
      hours: number,
      comment?: string | null,
    ) => {
      const at = instantAt(routed + hours * HOUR);
      advanceTrail(document.steps, {status, at, comment});
      settleDocument(document, at);
    };
    if (index % 5 === 2) {
      decide('rejected', 3, nth(REJECTIONS, index));
    } else {
      decide('approved', 3, nth(APPROVALS, index));
    }
    if (index === 1) {
      decide('rejected', 5, 'There is no budget left for this in the quarter.');
    } else if (document.documentStatus === 'pending') {
      decide('approved', 5);
    }
    return document;
  });
}

export function withdrawnDocument() {
  const routed = daysAgo(9);
  const document = pendingDocument(CATALOGUE.safety, {
    number: 10455,
    requesterName: 'Sam O’Connor',
    routed,
    after: [finance],
  });
  skipWaitingSteps(document.steps);
  settleDocument(document, instantAt(routed + 4 * HOUR));
  return document;
}
