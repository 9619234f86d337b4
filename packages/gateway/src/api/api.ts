import type {FastifyInstance, FastifyRequest} from 'fastify';
import type Provider from 'oidc-provider';
import {DatabaseError} from 'pg';
import {found, Refusal, sendFile, serveContract} from '@companion/server';
import {ErpRefusal, ErpUnavailable, SessionEnded} from '../adapters/errors';
import {readApprovalFile, readRequestFile} from '../files/attachments';
import {readPdf} from '../files/pdfs';
import type {Caller, Gateway} from '../Gateway';
import {endSession} from '../signIn/sessions';
import {ERP_RETRY_SECONDS, tryAgainIn} from '../tryAgain';
import {authenticate} from './authenticate';
import {handlers} from './handlers';
import {featuresOf} from './profile';

/** PostgreSQL's codes for a null character, and for a time that is none. */
const UNREADABLE_INPUT = ['22021', '22007', '22008'];

async function asRefusal(
  gateway: Gateway,
  error: unknown,
  request: FastifyRequest,
) {
  if (error instanceof ErpUnavailable) {
    request.log.warn({err: error}, 'The ERP is unavailable.');
    return tryAgainIn(
      ERP_RETRY_SECONDS,
      'erpUnavailable',
      `${gateway.adapter.erpName} is not answering.`,
    );
  }
  if (error instanceof SessionEnded) {
    await endSession(gateway, request.getDecorator<string>('sessionId'));
    return new Refusal(401, 'unauthorized', 'Sign in again.');
  }
  if (error instanceof ErpRefusal) {
    return new Refusal(422, 'refusedByErp', error.message);
  }
  return error instanceof DatabaseError &&
    UNREADABLE_INPUT.includes(String(error.code))
    ? new Refusal(400, 'badRequest', 'An id, a name or a cursor is unreadable.')
    : error;
}

export async function api(
  app: FastifyInstance,
  {gateway, provider}: {gateway: Gateway; provider: Provider},
) {
  app.decorateRequest('sessionId', '');
  // What this throws goes on to the handler that writes problem details.
  app.setErrorHandler(async (error, request) => {
    throw await asRefusal(gateway, error, request);
  });
  app.addHook('onSend', async (_, reply) => {
    reply.header('Cache-Control', 'no-store');
  });
  const callerOf = await serveContract<Caller>(app, {
    authenticate: (bearer, request) =>
      authenticate(gateway, provider, bearer, request),
    offers: ({account}, feature) => featuresOf(account).includes(feature),
    handlers,
  });

  app.get<{Params: {id: string; version: string}}>(
    '/approvals/:id/pdf/:version',
    async (request, reply) => {
      const bytes = await readPdf(callerOf(request), request.params);
      return reply.type('application/pdf').send(bytes);
    },
  );

  const readers = {approvals: readApprovalFile, requests: readRequestFile};
  for (const [list, read] of Object.entries(readers)) {
    app.get<{Params: {id: string; fileId: string}}>(
      `/${list}/:id/attachments/:fileId`,
      async (request, reply) => {
        const {id, fileId} = request.params;
        const file = await read(callerOf(request), id, fileId);
        return sendFile(reply, found(file, 'file'));
      },
    );
  }
}
