import {randomUUID} from 'node:crypto';
import {openErp} from './inProcess';

let app, office, approver, employee;
beforeEach(() => {
  ({app, office, approver, employee} = openErp());
});

const laptops = {id: 'po-10482', version: 'v1'};
const idsOf = rows => rows.map(({id}) => id);

test('a call needs a token, and sees only its own account’s records', async () => {
  expect((await app.inject('/api/approvals')).statusCode).toBe(401);
  expect((await employee.call('listApprovals')).items).toEqual([]);
  expect(await employee.decide(laptops)).toMatchObject({status: 404});
  expect(
    await employee.call('getRequest', {params: {id: 'approver-leave-pending'}}),
  ).toMatchObject({status: 404});
});

test('a repeated decision gives the first result and takes effect once', async () => {
  const clientId = randomUUID();
  const first = await approver.decide(laptops, {clientId, comment: ' Fine '});
  expect(first).toMatchObject({status: 'approved', documentStatus: 'pending'});
  expect(first.steps[1].comment).toBe('Fine');

  office.decideLaterStep({id: laptops.id, action: 'reject'});
  expect(await approver.decide(laptops, {clientId})).toEqual(first);
  expect(office.ledger().decisions).toHaveLength(1);
  expect(office.document({id: laptops.id})).toMatchObject({
    version: 'v1',
    status: 'approved',
    documentStatus: 'rejected',
  });
});

test.each([
  ['decideElsewhere', 'alreadyDecided', {status: 'approved'}],
  ['changeDocument', 'changed', {status: 'pending', version: 'v2'}],
  ['withdrawDocument', 'withdrawn', {status: 'withdrawn'}],
])(
  'after %s a decision gets 409 %s with the item',
  async (command, reason, item) => {
    office[command]({id: laptops.id});
    expect(await approver.decide(laptops)).toMatchObject({
      status: 409,
      reason,
      item,
    });
    expect(office.ledger().decisions).toEqual([]);
  },
);

test('comments are held to the contract’s rule', async () => {
  const reject = comment =>
    approver.decide(laptops, {action: 'reject', comment});
  expect(await reject('  ')).toMatchObject({status: 422, reason: 'required'});
  expect(await reject('x'.repeat(1001))).toMatchObject({reason: 'tooLong'});
  const {steps} = await reject('😀'.repeat(1000));
  expect(steps.map(({status}) => status)).toEqual([
    'approved',
    'rejected',
    'skipped',
  ]);
});

test('a PDF address names one version', async () => {
  const bytes = text => Buffer.from(text).toString('base64');
  const first = office.routeDocument({pdf: bytes('%PDF one')});
  const second = office.changeDocument({
    id: first.id,
    pdf: bytes('%PDF second'),
  });
  expect((await approver.get(first.pdfUrl)).json()).toMatchObject({
    status: 409,
    reason: 'changed',
  });
  expect((await approver.get(second.pdfUrl)).body).toBe('%PDF second');
  expect(second.pdfBytes).toBe(11);
});

test('paging gives each row once while rows are decided and added, though 60 share a time', async () => {
  office.reset({pending: 0});
  const routed = idsOf(office.routeDocuments({count: 60}));
  const rows = await approver.all(
    'listApprovals',
    {status: 'pending'},
    page => {
      office.decideElsewhere({id: page.items[0].id});
      office.routeDocument();
    },
  );
  expect(idsOf(rows).sort()).toEqual(routed.sort());
});

test('history is newest decision first, and a made-up cursor is refused', async () => {
  await approver.decide(laptops);
  const rows = await approver.all('listApprovals', {status: 'approved'});
  const times = rows.map(({decidedAt}) => decidedAt);
  expect(rows[0].id).toBe(laptops.id);
  expect(times).toEqual([...times].sort().reverse());
  expect(
    await approver.call('listApprovals', {query: {cursor: 'nonsense'}}),
  ).toMatchObject({status: 400});
});

test('search covers every tab and ignores case and accents', async () => {
  const rows = await approver.all('listApprovals', {q: ' JOSE alv'});
  expect(new Set(rows.map(row => row.requesterName))).toEqual(
    new Set(['José Álvarez']),
  );
  expect(new Set(rows.map(row => row.status))).toEqual(
    new Set(['pending', 'approved', 'rejected']),
  );
  expect(await approver.call('listApprovals', {query: {q: 'j'}})).toMatchObject(
    {status: 400},
  );
});

test('a waiting long-poll gets the alert for a routed document, once', async () => {
  const {cursor} = await approver.call('pollAlerts');
  const waiting = approver.call('pollAlerts', {
    query: {after: cursor, wait: 25},
  });
  while (office.state().listening === 0) {
    await new Promise(setImmediate);
  }
  const {id} = office.routeDocument();
  const feed = await waiting;
  expect(feed.items).toMatchObject([{kind: 'approvalRouted', refId: id}]);
  const next = await approver.call('pollAlerts', {query: {after: feed.cursor}});
  expect(next.items).toEqual([]);
});

test('a device is registered once, and only its owner removes it', async () => {
  const body = {token: 'a/b', platform: 'ios', kinds: []};
  const params = {token: body.token};
  await employee.send('registerDevice', {body});
  await approver.send('registerDevice', {body});
  await employee.send('removeDevice', {params});
  expect(office.ledger().devices).toEqual([{...body, account: 'approver'}]);
  expect((await approver.send('removeDevice', {params})).statusCode).toBe(204);
  expect(office.ledger().devices).toEqual([]);
});
