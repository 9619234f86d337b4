import fc from 'fast-check';
import {
  alertSchema,
  approvalItemSchema,
  approvalPageSchema,
  filedRequestSchema,
  lenient,
  routes,
  workCalendarSchema,
} from '../src';

const item = {
  id: '7',
  version: '1',
  docType: 'Invoice',
  docNumber: '1042',
  requesterName: '',
  amount: '12.5',
  currency: 'EUR',
  routedAt: '2027-03-01T09:30:00+01:00',
  status: 'pending',
  documentStatus: 'pending',
  pdfBytes: 2048,
  fields: [],
  lines: [],
  steps: [{order: 1, approverName: 'Maya', status: 'waiting'}],
};
const read = (schema, value) => lenient(schema).safeParse(value).data;

test.each([
  ['an offset with no colon', {routedAt: '2027-03-01T09:30:00+0100'}],
  ['an offset of hours alone', {routedAt: '2027-03-01 09:30:00+01'}],
  ['no seconds', {routedAt: '2027-03-01T09:30+01:00'}],
  ['a number for an amount', {amount: 12.5}],
  ['numbers for ids and text', {id: 7, version: 1, docNumber: 1042}],
  ['a number in quotes', {pdfBytes: '2048'}],
  ['a lower-case currency', {currency: 'eur'}],
  ['an upper-case status', {status: 'PENDING'}],
  ['null for empty text', {requesterName: null}],
  ['null for a list', {lines: null}],
])('reads %s as the clean value', (_, loose) => {
  expect(read(approvalItemSchema, {...item, ...loose})).toEqual(item);
});

test('a missing list is empty, and an empty cursor is the last page', () => {
  const sent = JSON.parse(JSON.stringify({...item, fields: undefined}));
  const counts = {pending: 1, approved: 0, rejected: 0};
  expect(
    read(approvalPageSchema, {items: [sent], nextCursor: '', total: 1, counts}),
  ).toEqual({items: [item], nextCursor: null, total: 1, counts});
});

test('a request is read as loosely as an item', () => {
  expect(
    read(filedRequestSchema, {
      id: 12,
      kind: 'returnToWork',
      status: 'onHold',
      submittedAt: '2027-03-01T09:30Z',
      payload: {
        leaveRequestId: 3,
        returnDate: '2027-03-01',
        notes: null,
        leaveTypeName: 'Sick leave',
        leaveStartDate: '2027-02-22',
        leaveEndDate: '2027-02-26',
      },
    }),
  ).toMatchObject({
    id: '12',
    status: 'unknown',
    submittedAt: '2027-03-01T09:30:00Z',
    steps: [],
    payload: {leaveRequestId: '3', notes: ''},
  });
});

test('a status or kind of alert from a later version costs no row', () => {
  const steps = [{...item.steps[0], status: 'delegated'}];
  expect(read(approvalItemSchema, {...item, steps}).steps[0].status).toBe(
    'unknown',
  );
  expect(approvalItemSchema.safeParse({...item, steps}).success).toBe(false);
  const alert = {
    id: '1',
    refId: '2',
    title: '',
    body: '',
    createdAt: item.routedAt,
  };
  expect(read(alertSchema, {...alert, kind: 'payslip'}).kind).toBe('unknown');
});

test.each([
  ['a time with no offset', {routedAt: '2027-03-01T09:30:00'}],
  ['an amount with a comma', {amount: '1,250'}],
  ['an amount that JSON has rounded', {amount: 2 ** 60}],
  ['an id that JSON has rounded', {id: 2 ** 60}],
  ['no id', {id: null}],
  ['no status', {status: null}],
])('never guesses at %s', (_, broken) => {
  expect(read(approvalItemSchema, {...item, ...broken})).toBeUndefined();
});

test('another reply is not taken for an empty list or an empty week', () => {
  expect(read(routes.listLeaveTypes.reply, {error: 'x'})).toBeUndefined();
  expect(read(workCalendarSchema, {holidays: []})).toBeUndefined();
});

test('a row reads the same alone as beside one that breaks the contract', () => {
  const blankOr = (...values) => fc.constantFrom(null, '', ...values);
  const changes = fc.record(
    {
      docNumber: blankOr(' 7 ', 7),
      amount: blankOr('0.10', '-3', 12.5, '1,250'),
      currency: blankOr('KWD', 'eur'),
      dueAt: blankOr('2027-03-01T09:30:00.123Z', '2027-03-01T09:30Z'),
      status: blankOr('approved', 'APPROVED', 'unknown', 'onHold'),
      pdfBytes: blankOr(0, '12'),
      attachments: blankOr([]),
      lines: blankOr([]),
      fromALaterVersion: blankOr(1),
    },
    {requiredKeys: []},
  );
  const counts = {pending: 2, approved: 0, rejected: 0};
  const firstOf = (...items) =>
    read(approvalPageSchema, {items, total: 2, counts})?.items[0];
  fc.assert(
    fc.property(changes, changed => {
      const row = {...item, ...changed};
      expect(firstOf(row, {...item, id: 8})).toStrictEqual(firstOf(row));
    }),
    {seed: 20270106, numRuns: 500},
  );
});
