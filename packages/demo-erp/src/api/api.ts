import type {FastifyInstance, FastifyRequest} from 'fastify';
import {REASONS} from '@companion/contract';
import {found, Refusal, sendFile, serveContract} from '@companion/server';
import {documentFor} from '../erp/documents';
import {filesOfRequest, type StoredFile} from '../erp/files';
import {asItem, versionOf} from '../erp/presentation';
import {requestOf} from '../erp/requests';
import {offers, type RoutedDocument} from '../erp/world';
import {type Erp, originOf} from './erp';
import {type Caller, handlers} from './handlers';

async function authenticate(erp: Erp, bearer: string, request: FastifyRequest) {
  const account = await erp.tokens.accountOf(bearer);
  const {world, network} = erp;
  if (!account) {
    return undefined;
  }
  // Someone who is blocked can still sign out.
  const isSigningOut = request.routeOptions.config.routeName === 'removeDevice';
  if (!isSigningOut && !world.mobileEnabled) {
    throw new Refusal(403, REASONS.mobileDisabled, 'Mobile access is off.');
  }
  if (!isSigningOut && !world.desks[account].active) {
    throw new Refusal(403, REASONS.accountInactive, 'The account is inactive.');
  }
  return {world, network, account, origin: originOf(request)};
}

async function bytesOf(erp: Erp, {content}: StoredFile, of?: RoutedDocument) {
  if (content === 'quotation') {
    return erp.print({...found(of, 'document'), docType: 'Quotation'});
  }
  return Buffer.isBuffer(content) ? content : erp.drawReceipt(content.receipt);
}

export async function api(app: FastifyInstance, {erp}: {erp: Erp}) {
  const callerOf = await serveContract<Caller>(app, {
    authenticate: (bearer, request) => authenticate(erp, bearer, request),
    offers: ({world}, feature) => offers(world, feature),
    handlers,
  });

  app.get<{Params: {id: string; version: string}}>(
    '/approvals/:id/pdf/:version',
    {config: {call: 'pdf'}},
    async (request, reply) => {
      const {id, version} = request.params;
      const caller = callerOf(request);
      const document = documentFor(caller.world, caller.account, id);
      if (version !== versionOf(document)) {
        throw new Refusal(409, REASONS.changed, 'There is a newer version.', {
          item: asItem(caller, document),
        });
      }
      const pdf = found(document.pdf ?? undefined, 'PDF');
      const bytes = pdf === 'generated' ? await erp.print({...document}) : pdf;
      return reply.type('application/pdf').send(bytes);
    },
  );

  app.get<{Params: {list: string; id: string; fileId: string}}>(
    '/:list(^approvals|requests$)/:id/attachments/:fileId',
    {config: {call: 'attachment'}},
    async (request, reply) => {
      const {list, id, fileId} = request.params;
      const {world, account} = callerOf(request);
      const document =
        list === 'approvals' ? documentFor(world, account, id) : undefined;
      const files = document
        ? document.files
        : filesOfRequest(world.desks[account], requestOf(world, account, id));
      const file = found(
        files?.find(other => other.id === fileId),
        'file',
      );
      return sendFile(reply, {
        ...file,
        bytes: await bytesOf(erp, file, document),
      });
    },
  );
}
