import {once} from 'node:events';
import {createServer} from 'node:http';
import {URL} from 'node:url';
import {FEATURES} from '@companion/contract';
import {RULE_NAMES} from '../src/checkErp';
import {isSafeAddress} from '../src/send';
import {BREACHES} from './breaches';
import {startTamperingErp} from './tamperingErp';

const EVERY_RULE = ['company', 'profile', ...RULE_NAMES].sort();

let erp;
beforeAll(async () => {
  erp = await startTamperingErp();
});
beforeEach(() => erp.tamperWith(undefined));
afterAll(() => erp.stop());

const thatAre = (outcome, verdicts) =>
  Object.keys(verdicts).filter(rule => verdicts[rule].startsWith(outcome));
const withRecord = change =>
  erp.tamperWith({on: /companies\/DEMO/, reply: ({json}) => change(json)});
const sentAToken = () => erp.calls.some(({authorization}) => authorization);

test('the demo ERP over HTTPS passes every rule', async () => {
  expect(thatAre('pass', await erp.check()).sort()).toEqual(EVERY_RULE);
});

test('without test records it only reads', async () => {
  const verdicts = await erp.check(undefined, {testRecords: undefined});

  expect(thatAre('fail', verdicts)).toEqual([]);
  expect(verdicts['decision-repeat']).toMatch(/^skip: .*--test-approval/);
  expect(erp.calls.filter(({line}) => !line.startsWith('GET '))).toEqual([]);
});

describe('what a server does not offer is skipped, and never called', () => {
  afterEach(() => erp.office.setFeatures({features: FEATURES}));

  test('one that names no features', async () => {
    erp.office.setFeatures({features: null});
    const verdicts = await erp.check();

    expect(thatAre('fail', verdicts)).toEqual([]);
    expect(thatAre('skip', verdicts).sort()).toEqual([
      'absences',
      'approval-changes',
      'attachments',
      'question-repeat',
      'request-search',
      'upload-name',
      'wide-search',
    ]);
  });

  test('one that offers only leave', async () => {
    erp.office.setFeatures({features: ['leave']});
    const verdicts = await erp.check();

    expect(thatAre('fail', verdicts)).toEqual([]);
    expect(verdicts.calendar).toMatch(/^pass/);
    expect(verdicts.search).toBe('skip: the server does not offer approvals');
    expect(
      erp.calls.filter(({line}) =>
        /\/(approval|alerts|devices|eform|expense)/.test(line),
      ),
    ).toEqual([]);
  });
});

describe('a server that breaks a rule', () => {
  test('exists for every rule', () => {
    expect(Object.keys(BREACHES).sort()).toEqual(EVERY_RULE);
  });

  test.each(
    Object.entries(BREACHES).flatMap(([rule, breaches]) =>
      Object.entries(breaches).map(breach => [rule, ...breach]),
    ),
  )('fails %s with "%s", and no claim stays', async (rule, reason, breach) => {
    const waiting = erp.office.state().pendingRequests;
    erp.tamperWith(breach);
    const first = rule === 'decision-conflict' ? ['decision-repeat'] : [];
    const verdicts = await erp.check([...first, rule]);

    expect(verdicts[rule]).toMatch(/^fail: /);
    expect(verdicts[rule]).toContain(reason);
    expect(erp.office.state().pendingRequests).toEqual(waiting);
  });
});

test.each([
  ['https://erp.example', true],
  ['http://localhost:4380', true],
  ['http://erp.example', false],
  ['http://localhost.example', false],
  ['http://127.0.0.1@erp.example', false],
])('%s may be called: %s', (address, allowed) => {
  expect(isSafeAddress(new URL(address))).toBe(allowed);
});

describe('certificates', () => {
  test('a pin may name the authority', async () => {
    const {authority, spare} = erp.tls.pins;
    withRecord(({origins}) => (origins[0].pins = [authority, spare]));

    expect((await erp.check(['pins'])).pins).toMatch(/^pass/);
  });

  test('a key that matches no pin is named, and gets no token', async () => {
    withRecord(({origins}) => origins[0].pins.shift());
    const verdicts = await erp.check();

    expect(verdicts.pins).toContain(erp.tls.pins.server);
    expect(thatAre('fail', verdicts)).toEqual(['origins', 'pins', 'profile']);
    expect(verdicts.search).toBe('skip: it needs the profile');
    expect(sentAToken()).toBe(false);
  });

  test('a matching pin does not excuse an untrusted certificate', async () => {
    const {company} = await erp.check([], {
      ca: undefined,
      resolverPins: [erp.tls.pins.server],
    });

    expect(company).toMatch(/^fail: .*certificate/);
  });

  test('the resolver is held to its pins when they are given', async () => {
    const {server, spare} = erp.tls.pins;
    const check = resolverPins => erp.check([], {resolverPins});

    expect((await check([spare, server])).company).toMatch(/^pass/);
    expect((await check([spare])).company).toContain('matches no pin');
  });
});

describe('the token', () => {
  let stranger, address, visits;
  beforeAll(async () => {
    stranger = createServer((_, response) => response.end(String(++visits)));
    await once(stranger.listen(0, '127.0.0.1'), 'listening');
    address = `http://127.0.0.1:${stranger.address().port}`;
  });
  beforeEach(() => {
    visits = 0;
  });
  afterAll(() => {
    stranger.close();
  });

  test('does not go to the resolver', async () => {
    await erp.check(['unknown-company', 'company-by-host']);

    expect(erp.calls.filter(({authorization}) => authorization)).toMatchObject([
      {line: 'GET /api/me'},
    ]);
  });

  test('does not go to an API on an unlisted origin', async () => {
    withRecord(company => (company.apiBaseUrl = address));

    expect((await erp.check([])).profile).toMatch(/^fail: .*not in origins/);
    expect(visits).toBe(0);
  });

  test('does not go to a PDF on an unlisted origin', async () => {
    erp.tamperWith({
      on: /approvals\?/,
      reply: ({json}) => json.items.forEach(item => (item.pdfUrl = address)),
    });

    expect((await erp.check(['pdf'])).pdf).toMatch(/^fail: .*not in origins/);
    expect(visits).toBe(0);
  });

  test('does not follow a redirect', async () => {
    erp.tamperWith({
      on: /\/me/,
      reply: reply =>
        Object.assign(reply, {status: 307, headers: {location: address}}),
    });

    expect((await erp.check([])).profile).toMatch(/^fail: .*307/);
    expect(visits).toBe(0);
  });

  test('is asked for when it is missing', async () => {
    const {profile} = await erp.check([], {token: undefined});

    expect(profile).toMatch(/^fail: set ERP_TOKEN/);
  });
});
