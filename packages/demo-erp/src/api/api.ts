import multipart from '@fastify/multipart';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {
  MAX_ATTACHMENT_BYTES,
  REASONS,
  type Route,
  type RouteName,
  routes,
} from '@companion/contract';
import type {AccountName} from '../erp/accounts';
import {wakeAlertListeners} from '../erp/alerts';
import {asItem, documentFor, versionOf} from '../erp/documents';
import {found, Refusal} from '../erp/refusal';
import {type Erp, originOf} from './erp';
import {type Caller, handlers} from './handlers';

async function authenticate(erp: Erp, request: FastifyRequest) {
  const [, bearer] =
    /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  const account = bearer && (await erp.tokens.accountOf(bearer));
  if (!account) {
    throw new Refusal(401, 'unauthorized', 'Sign in again.');
  }
  if (!erp.world.mobileEnabled) {
    throw new Refusal(403, REASONS.mobileDisabled, 'Mobile access is off.');
  }
  if (!erp.world.desks[account].active) {
    throw new Refusal(403, REASONS.accountInactive, 'The account is inactive.');
  }
  return account;
}

export async function api(app: FastifyInstance, {erp}: {erp: Erp}) {
  await app.register(multipart, {limits: {fileSize: MAX_ATTACHMENT_BYTES}});
  app.decorateRequest('account');
  app.addHook('onRequest', async request => {
    request.setDecorator('account', await authenticate(erp, request));
    // Phones name a content type even for a POST with no body, which Fastify would refuse.
    if (request.headers['content-length'] === '0') {
      delete request.headers['content-type'];
    }
  });
  const accountOf = (request: FastifyRequest) =>
    request.getDecorator<AccountName>('account');

  for (const name of Object.keys(routes) as RouteName[]) {
    const {method, path, params, query, body, reply}: Route = routes[name];
    // The schemas of the same name have checked the input by now.
    const handle = handlers[name] as (caller: Caller, input: object) => unknown;
    app.route({
      method,
      url: path,
      config: {call: name},
      schema: {
        ...(params && {params}),
        ...(query && {querystring: query}),
        ...(body && {body}),
        ...(reply && {response: {200: reply}}),
      },
      async handler(request, response) {
        const {world, network} = erp;
        if (name === 'pollAlerts') {
          response.raw.once('close', () => wakeAlertListeners(world));
        }
        const caller = {
          world,
          account: accountOf(request),
          origin: originOf(request),
          request,
          isOpen: () => network.openCalls.has(response),
        };
        const result = await handle(caller, request);
        return response.code(reply ? 200 : 204).send(result);
      },
    });
  }

  app.get<{Params: {id: string; version: string}}>(
    '/approvals/:id/pdf/:version',
    {config: {call: 'pdf'}},
    async (request, response) => {
      const {id, version} = request.params;
      const document = documentFor(erp.world, accountOf(request), id);
      if (version !== versionOf(document)) {
        throw new Refusal(409, REASONS.changed, 'There is a newer version.', {
          item: asItem(document, originOf(request)),
        });
      }
      const pdf = found(document.pdf ?? undefined, 'PDF');
      const bytes = pdf === 'generated' ? await erp.print({...document}) : pdf;
      return response.type('application/pdf').send(bytes);
    },
  );
}
