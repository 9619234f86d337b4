import {openErp} from './inProcess';

let app, office, approver;
beforeEach(() => {
  ({app, office, approver} = openErp());
});
afterEach(() => jest.useRealTimers());

const UNTIMED = ['nextTick', 'setImmediate', 'queueMicrotask'];
const laptops = {id: 'po-10482', version: 'v1'};
const until = async isSo => {
  while (!isSo()) {
    await new Promise(setImmediate);
  }
};

test('a status fault is answered as often as asked, and commits nothing', async () => {
  office.addFault({route: 'decide', kind: 'status', status: 503, count: 2});
  expect(await approver.decide(laptops)).toMatchObject({status: 503});
  expect(await approver.decide(laptops)).toMatchObject({status: 503});
  expect(office.ledger().decisions).toEqual([]);
  expect(await approver.decide(laptops)).toMatchObject({status: 'approved'});
  expect(office.log().map(({status}) => status)).toEqual([503, 503, 200]);
});

test('a 429 says when to come back', async () => {
  office.addFault({route: 'any', kind: 'status', status: 429, retryAfter: 7});
  const {headers} = await approver.send('getProfile');
  expect(headers['retry-after']).toBe('7');
  expect(headers['content-type']).toMatch('application/problem+json');
});

test.each([
  ['loseRequest', 0],
  ['loseReply', 1],
])('%s fails the call and leaves %i decisions', async (kind, applied) => {
  office.addFault({route: 'decide', kind});
  await expect(approver.decide(laptops)).rejects.toBeDefined();
  expect(office.ledger().decisions).toHaveLength(applied);
});

test('a held reply says what was true before it was held', async () => {
  office.addFault({route: 'listApprovals', kind: 'hold'});
  const late = approver.call('listApprovals');
  await until(() => office.state().held === 1);
  await approver.decide(laptops);
  office.release();
  expect((await late).counts.pending).toBe(12);
  expect((await approver.call('listApprovals')).counts.pending).toBe(11);
});

test('replies can be spoilt', async () => {
  const spoilt = kind => {
    office.addFault({route: 'listApprovals', kind});
    return approver.send('listApprovals');
  };
  const whole = await approver.send('listApprovals');
  expect(await spoilt('captivePortal')).toMatchObject({
    statusCode: 200,
    body: expect.stringMatching(/^<!doctype html>/),
  });
  expect((await spoilt('truncate')).rawPayload).toHaveLength(
    Math.floor(whole.rawPayload.length / 2),
  );
  const {items} = (await spoilt('malformedRow')).json();
  expect(items.filter(({id}) => id === null)).toHaveLength(1);
  await expect(spoilt('cutOff')).rejects.toBeDefined();
});

test('latency and long-polls run on the injected clock', async () => {
  await app.ready();
  jest.useFakeTimers({doNotFake: UNTIMED});
  const {cursor} = await approver.call('pollAlerts');
  office.setLatency({ms: 300});
  const answered = jest.fn();
  approver
    .call('pollAlerts', {query: {after: cursor, wait: 25}})
    .then(answered);

  await until(() => jest.getTimerCount() > 0);
  await jest.advanceTimersByTimeAsync(25_299);
  expect(answered).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await until(() => answered.mock.calls.length > 0);
  expect(answered).toHaveBeenCalledWith({items: [], cursor});
});

test('the Date header and new records follow the shifted clock', async () => {
  jest.useFakeTimers({
    now: new Date('2030-03-04T10:00:00Z'),
    doNotFake: UNTIMED,
  });
  office.shiftClock({ms: 2 * 86_400_000});
  const {headers} = await approver.send('getProfile');
  expect(headers.date).toBe('Wed, 06 Mar 2030 10:00:00 GMT');
  expect(office.routeDocument().routedAt).toBe('2030-03-06T10:00:00.000Z');
});

test('with mobile access off, the resolver and the API both say so', async () => {
  office.setMobileAccess({enabled: false});
  const company = await app.inject('/resolver/companies/DEMO');
  expect(company.json().mobileEnabled).toBe(false);
  expect(await approver.call('getProfile')).toMatchObject({
    status: 403,
    reason: 'mobileDisabled',
  });
});

test('a misspelt command is refused', () => {
  expect(() => office.addFault({route: 'decision', kind: 'hold'})).toThrow(
    'route',
  );
  expect(() => office.reset({histroy: 3})).toThrow('histroy');
});
