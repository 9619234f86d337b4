// A company that is not the demo: HTTPS names with pins, and a sign-in service with other habits.
import {network} from './phoneNetwork';
import {routes} from '@companion/contract';
import {createHash} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {phone} from '../../../../../test/native/phone';
import {createApp} from '../../app/createApp';

export {network};

const pinOf = key => createHash('sha256').update(key).digest('base64');
export const pinsOf = name => [pinOf(name), pinOf(`${name} spare`)];

export const RESOLVER = 'resolver.test';
export const LOGIN = 'login.acme.test';
export const ERP = 'erp.acme.test';
export const STRANGER = 'stranger.test';

export const listed = (host, pins = pinsOf(host)) => ({
  origin: `https://${host}`,
  pins,
});

export const json =
  (body, status = 200) =>
  reply =>
    reply
      .writeHead(status, {'Content-Type': 'application/json'})
      .end(JSON.stringify(body));

export const EMPLOYEE = {
  id: '7',
  number: 'A-7',
  displayName: 'Ana Lima',
  isApprover: true,
};

const newRecord = () => ({
  code: 'ACME',
  name: 'Acme',
  mobileEnabled: true,
  apiBaseUrl: `https://${ERP}/api`,
  signIn: {
    authorizationEndpoint: `https://${LOGIN}/authorize`,
    tokenEndpoint: `https://${LOGIN}/token`,
    clientId: 'phone',
    scopes: ['openid'],
  },
  origins: [listed(ERP), listed(LOGIN)],
});

export const failureOf = promise =>
  promise.then(
    () => undefined,
    error => error.failure ?? error,
  );

/** Call it at the top of a test file. Tests replace `answers[path]`, and read `received`. */
export function setUpOtherCompany(modules = []) {
  const acme = {
    create({origin, pins} = listed(RESOLVER)) {
      acme.app = createApp({url: origin, pins}, modules);
      acme.session = acme.app.session;
    },
    async launch(resolver) {
      acme.kill();
      acme.create(resolver);
      await acme.session.start();
    },
    /** Pins live in memory, so they go with the app. */
    kill() {
      const stored = phone.snapshot();
      acme.session?.stop();
      phone.reset();
      phone.restore(stored);
      phone.onLogin(async () => ({code: 'code'}));
    },
    async open() {
      await acme.launch();
      await acme.session.connect('acme');
      await acme.session.signIn();
    },
    client: () => acme.session.getState().workspace.services.client,
    getProfile: () => acme.client().call(routes.getProfile, {}),
    callsTo: path => acme.received.filter(call => call.path === path),
    showKey(host, key) {
      network.hosts.get(host).key = key;
    },
    expireToken() {
      acme.validToken = undefined;
    },
  };

  // It never rotates the refresh token, and never says when a token expires.
  function grant(reply, {body}) {
    acme.validToken = `access-${acme.received.length}`;
    const isFirst = body.includes('grant_type=authorization_code');
    json({
      access_token: acme.validToken,
      refresh_token: isFirst ? 'refresh-1' : undefined,
    })(reply);
  }

  const server = createServer(async (request, reply) => {
    const {headers, url: path} = request;
    const call = {path, headers, body: await text(request)};
    acme.received.push(call);
    const isRefused =
      headers.host === ERP &&
      headers.authorization !== `Bearer ${acme.validToken}`;
    (isRefused ? json({}, 401) : (acme.answers[path] ?? json({}, 404)))(
      reply,
      call,
    );
  });

  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  beforeEach(() => {
    phone.reset();
    network.attempts = [];
    for (const host of [RESOLVER, LOGIN, ERP, STRANGER, 'localhost']) {
      network.hosts.set(host, {port: server.address().port, key: pinOf(host)});
    }
    acme.record = newRecord();
    acme.received = [];
    acme.answers = {
      '/companies/ACME': reply => json(acme.record)(reply),
      '/token': grant,
      '/api/me': json(EMPLOYEE),
    };
  });
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
    acme.session?.stop();
    server.closeAllConnections();
  });
  afterAll(() => once(server.close(), 'close'));
  return acme;
}
