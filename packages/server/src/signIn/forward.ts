import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import inject, {type InjectOptions} from 'light-my-request';
import type {default as Provider, InteractionResults} from 'oidc-provider';
import {SESSION_COOKIE} from './provider';

/** The provider parses bodies itself. */
export function keepBodiesRaw(app: FastifyInstance) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', {parseAs: 'buffer'}, (_, body, done) =>
    done(null, body),
  );
}

export const formOf = (request: FastifyRequest) =>
  new URLSearchParams(String(request.body));

/** The provider answers into a buffer, so that its replies pass through the server's hooks like any other. */
export async function forwardToProvider(
  provider: Provider,
  origin: string,
  request: Pick<FastifyRequest, 'method' | 'url' | 'headers' | 'body'>,
  reply: FastifyReply,
) {
  const {host, protocol} = new URL(origin);
  const answer = await inject(provider.callback(), {
    method: request.method as InjectOptions['method'],
    url: request.url.slice('/oidc'.length),
    headers: {
      ...request.headers,
      'x-forwarded-host': host,
      'x-forwarded-proto': protocol.slice(0, -1),
    },
    payload: request.body as Buffer | undefined,
  });
  const cookies = [answer.headers['set-cookie'] ?? []].flat();
  return reply
    .code(answer.statusCode)
    .headers(answer.headers)
    .removeHeader('set-cookie')
    .header(
      'set-cookie',
      // With no session to remember, the login page always asks.
      cookies.filter(cookie => !cookie.startsWith(SESSION_COOKIE)),
    )
    .send(answer.rawPayload);
}

/** Answers the login form with the redirect to the app. Sending the browser back to the provider for it would cost a round trip. */
export async function finishLogin(
  provider: Provider,
  origin: string,
  request: FastifyRequest,
  reply: FastifyReply,
  result: InteractionResults,
) {
  const next = await provider.interactionResult(request.raw, reply.raw, result);
  const resumption = {
    method: 'GET',
    url: new URL(next).pathname,
    headers: {cookie: request.headers.cookie},
    body: undefined,
  };
  return forwardToProvider(provider, origin, resumption, reply);
}
