import {
  EMPLOYEE,
  failureOf,
  json,
  network,
  setUpOtherCompany,
} from './otherCompany';
import {routes} from '@companion/contract';
import {erpClock} from '../../time/erpClock';
import {certainlyNotApplied} from '../failure';

const acme = setUpOtherCompany();
beforeEach(acme.open);

const DAY_MS = 86_400_000;
const WITHDRAWAL = '/api/requests/1/withdrawal';
const problem = status => json({reason: 'no'}, status);
const page = status => reply =>
  reply.writeHead(status, {'Content-Type': 'text/html'}).end('<h1>No</h1>');
const withdraw = () =>
  failureOf(acme.client().call(routes.withdrawRequest, {params: {id: '1'}}));

test.each([
  ['a 422 problem', problem(422), 'refused', true],
  ['a 429 problem', problem(429), 'busy', true],
  ['a 401 problem, twice', problem(401), 'unauthorized', true],
  ['a 403 page', page(403), 'httpError', false],
  ['a 404 with other JSON', json({message: 'no'}, 404), 'httpError', false],
  ['a 429 page', page(429), 'busy', false],
  ['a 500 problem', problem(500), 'busy', false],
  ['a 204', reply => reply.writeHead(204).end(), 'malformed', false],
  ['a 200 page', page(200), 'offline', false],
  ['no answer', reply => reply.destroy(), 'offline', false],
])('%s to a write', async (_, answer, kind, isCertain) => {
  acme.answers[WITHDRAWAL] = answer;
  const failure = await withdraw();
  expect([failure.kind, certainlyNotApplied(failure)]).toEqual([
    kind,
    isCertain,
  ]);
});

test('when a session ends, a write that got a 401 had no effect, but one still on its way may have', async () => {
  const arrived = new Promise(resolve => (acme.answers[WITHDRAWAL] = resolve));
  const onItsWay = withdraw();
  await arrived;
  acme.expireToken();
  acme.answers['/token'] = json({error: 'invalid_grant'}, 400);
  expect(certainlyNotApplied(await withdraw())).toBe(true);
  expect(certainlyNotApplied(await onItsWay)).toBe(false);
});

test('replies are read generously, new kinds are asked for, and what is not offered is not called', async () => {
  acme.answers['/api/me'] = json({...EMPLOYEE, id: 7, features: ['leave']});
  await acme.session.retryBlocked();
  expect(acme.session.getState().workspace.services.employee.id).toBe('7');
  expect(acme.received.at(-1).headers['accept-kinds']).toContain('reminder');

  const calls = network.attempts.length;
  expect(
    await failureOf(acme.client().call(routes.listEFormTemplates, {})),
  ).toEqual({kind: 'notOffered'});
  expect(network.attempts).toHaveLength(calls);
});

test.each([
  ['says that it is 200 MB', {'Content-Length': 200e6}, 1000],
  ['has no end', {}, 21e6],
])('a reply that %s is cut off', async (_, headers, bytes) => {
  const closed = new Promise(resolve => {
    acme.answers['/api/me'] = reply => {
      reply.writeHead(200, headers).write(' '.repeat(bytes));
      reply.on('close', resolve);
    };
  });
  expect(await failureOf(acme.getProfile())).toEqual({
    kind: 'replyTooLarge',
    limit: 20e6,
  });
  await closed;
});

describe('the ERP’s clock', () => {
  const daysAhead = () => Math.round((erpClock.now() - Date.now()) / DAY_MS);
  const dated = (days, headers) => ({
    Date: new Date(Date.now() + days * DAY_MS).toUTCString(),
    ...headers,
  });
  function hear(headers) {
    acme.answers['/api/me'] = reply =>
      reply.writeHead(200, headers).end(JSON.stringify(EMPLOYEE));
    return acme.getProfile();
  }

  test('is not set back by one old reply, however often it is served', async () => {
    const cached = dated(-6);
    await hear(cached);
    await hear(cached);
    expect(daysAhead()).toBeCloseTo(0);
  });

  test('heeds Age', async () => {
    await hear(dated(-6, {Age: 8 * 86_400}));
    expect(daysAhead()).toBe(2);
  });

  test('goes back when two replies agree', async () => {
    await hear(dated(-2));
    await hear(dated(-2 + 1 / 86_400));
    expect(daysAhead()).toBe(-2);
  });
});
