import multipart from '@fastify/multipart';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {
  ACCEPT_KINDS_HEADER,
  type Feature,
  MAX_ATTACHMENT_BYTES,
  OPT_IN_KINDS,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteReply,
  routes,
} from '@companion/contract';
import {Refusal} from './refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    routeName?: RouteName;
  }
}

/** One call: who made it, and its HTTP exchange. */
export type Call<Caller> = Caller & {
  request: FastifyRequest;
  reply: FastifyReply;
  /** Kinds of request and alert that this app cannot show, and is not to be sent. */
  hiddenKinds: string[];
};

export type Handlers<Caller> = {
  [Name in RouteName]?: (
    call: Call<Caller>,
    input: RouteInput<(typeof routes)[Name]>,
  ) =>
    | RouteReply<(typeof routes)[Name]>
    | Promise<RouteReply<(typeof routes)[Name]>>;
};

interface Backend<Caller> {
  /** Undefined if the token is no good. It throws a `Refusal` for a blocked account. */
  authenticate(
    bearer: string,
    request: FastifyRequest,
  ): Promise<Caller | undefined>;
  offers(caller: Caller, feature: Feature): boolean;
  handlers: Handlers<Caller>;
}

function hiddenKindsOf({headers}: FastifyRequest) {
  const accepted = String(headers[ACCEPT_KINDS_HEADER.toLowerCase()]).split(
    /\s*,\s*/,
  );
  return OPT_IN_KINDS.filter(kind => !accepted.includes(kind));
}

/**
 * Adds the contract's routes to a plugin's scope, in which every call then needs a token.
 * Resolves to a way for the scope's other routes, such as files, to learn who is calling.
 */
export async function serveContract<Caller extends object>(
  app: FastifyInstance,
  {authenticate, offers, handlers}: Backend<Caller>,
) {
  await app.register(multipart, {limits: {fileSize: MAX_ATTACHMENT_BYTES}});
  app.decorateRequest('caller');
  app.addHook('onRequest', async request => {
    const [, bearer] =
      /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    const caller = bearer && (await authenticate(bearer, request));
    if (!caller) {
      throw new Refusal(401, 'unauthorized', 'Sign in again.');
    }
    request.setDecorator('caller', caller);
    // Phones name a content type even for a POST with no body, which Fastify would refuse.
    if (request.headers['content-length'] === '0') {
      delete request.headers['content-type'];
    }
  });
  const callerOf = (request: FastifyRequest) =>
    request.getDecorator<Caller>('caller');

  for (const routeName of Object.keys(handlers) as RouteName[]) {
    const route: Route = routes[routeName];
    const {method, path, params, query, body, feature} = route;
    // The schemas of the same name have checked the input by now.
    const handle = handlers[routeName] as (
      call: Call<Caller>,
      input: object,
    ) => unknown;
    app.route({
      method,
      url: path,
      config: {routeName},
      schema: {
        ...(params && {params}),
        ...(query && {querystring: query}),
        ...(body && {body}),
        ...(route.reply && {response: {200: route.reply}}),
      },
      async handler(request, reply) {
        const caller = callerOf(request);
        if (feature && !offers(caller, feature)) {
          throw new Refusal(404, 'notOffered', 'The ERP does not offer this.');
        }
        const hiddenKinds = hiddenKindsOf(request);
        const result = await handle(
          {...caller, request, reply, hiddenKinds},
          request,
        );
        return reply.code(route.reply ? 200 : 204).send(result);
      },
    });
  }
  return callerOf;
}
