// The demo ERP, a sign-in service and the network between them and the app, all in this process.
import {buildErp} from '@companion/demo-erp';
import {phone} from '../native/phone';

const ORIGIN = 'http://localhost:4380';
const TOKEN_LIFE_SECONDS = 300;

export const RESOLVER = {url: `${ORIGIN}/resolver`, pins: []};

/** As strict as real providers: a refresh token that is used twice revokes all of them. */
function createTokens() {
  const access = new Set();
  let refreshToken;
  let issued = 0;
  return {
    accountOf: bearer => (access.has(bearer) ? 'approver' : undefined),
    expire: () => access.clear(),
    revoke() {
      access.clear();
      refreshToken = undefined;
    },
    grant(form) {
      if (
        form.has('refresh_token') &&
        form.get('refresh_token') !== refreshToken
      ) {
        this.revoke();
        return undefined;
      }
      refreshToken = `refresh-${++issued}`;
      access.add(`access-${issued}`);
      return {
        access_token: `access-${issued}`,
        refresh_token: refreshToken,
        expires_in: TOKEN_LIFE_SECONDS,
      };
    },
  };
}

export async function createWorld() {
  const tokens = createTokens();
  const {app, office} = buildErp({tokens});
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    {parseAs: 'string'},
    (_, body, done) => done(null, new URLSearchParams(body)),
  );
  app.post(
    '/oidc/token',
    {config: {call: 'token'}},
    async ({body}, reply) => tokens.grant(body) ?? reply.code(400).send(),
  );
  await app.ready();

  global.fetch = async request => {
    const aborted = new Promise((_, reject) =>
      request.signal.addEventListener('abort', () =>
        reject(request.signal.reason),
      ),
    );
    // Once a request has left, it reaches the ERP whether or not the app still waits for it.
    const answered = request.arrayBuffer().then(body =>
      app.inject({
        method: request.method,
        url: request.url,
        headers: Object.fromEntries(request.headers),
        payload: body.byteLength > 0 ? Buffer.from(body) : undefined,
      }),
    );
    const {
      statusCode: status,
      headers,
      rawPayload,
    } = await Promise.race([answered, aborted]);
    return new Response(status === 204 ? null : rawPayload, {status, headers});
  };

  return {
    office,
    tokens,
    /** `pending` and `features` are the demo ERP's. */
    reset(erp) {
      phone.reset();
      phone.onLogin(async () => ({code: 'code', codeVerifier: 'verifier'}));
      tokens.revoke();
      office.reset({history: 4, ...erp});
      // Fetching thirty PDFs ahead would take most of a story's time.
      phone.setConnection({metered: erp.pending > 5});
    },
    close: () => app.close(),
  };
}
