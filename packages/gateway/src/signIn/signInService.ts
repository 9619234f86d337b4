import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {errors, type default as Provider} from 'oidc-provider';
import {
  errorPage,
  finishLogin,
  formOf,
  forwardToProvider,
  keepBodiesRaw,
  sendPage,
} from '@companion/server/signIn';
import type {Gateway} from '../Gateway';
import {createLogin} from './login';
import {accessOffPage, loginPage} from './pages';
import {createVisitLimit} from './visits';

const MAX_FORM_BYTES = 16_000;

/** The login page, and the provider's own routes. */
export async function signInService(
  app: FastifyInstance,
  {gateway, provider}: {gateway: Gateway; provider: Provider},
) {
  const {settings} = gateway;
  const logIn = createLogin(gateway, provider);
  const visitLimit = createVisitLimit(gateway);
  keepBodiesRaw(app);

  app.route<{Querystring: {step?: string}}>({
    method: ['GET', 'POST'],
    url: '/auth/:uid/login',
    bodyLimit: MAX_FORM_BYTES,
    errorHandler(err, request, reply) {
      if (err instanceof errors.SessionNotFound) {
        return sendPage(reply.code(400), errorPage('it has expired'));
      }
      request.log.error({err}, 'Sign-in failed.');
      return sendPage(
        reply.code(err.statusCode ?? 500),
        errorPage('the server could not handle it'),
      );
    },
    async handler(request, reply) {
      if (settings.GATEWAY_MOBILE_ACCESS === 'off') {
        return sendPage(reply.code(403), accessOffPage(gateway));
      }
      // This needs the provider's cookie, so no other site can post the form.
      const {uid} = await provider.interactionDetails(request.raw, reply.raw);
      if (request.method !== 'POST') {
        const step = request.query.step === 'key' ? 'key' : 'password';
        return sendPage(reply, loginPage(gateway, {step}));
      }
      const fields = formOf(request);
      const outcome = await logIn({uid, address: request.ip, fields});
      if ('form' in outcome) {
        const {form, status, problem} = outcome;
        return sendPage(reply.code(status), loginPage(gateway, form, problem));
      }
      await visitLimit.giveBack(request);
      return finishLogin(
        provider,
        settings.GATEWAY_URL,
        request,
        reply,
        outcome.granted,
      );
    },
  });

  const forward = (request: FastifyRequest, reply: FastifyReply) =>
    forwardToProvider(provider, settings.GATEWAY_URL, request, reply);
  const options = {bodyLimit: MAX_FORM_BYTES};
  app.post('/token', options, forward);
  app.post('/token/revocation', options, forward);
  // All the rest counts as a visit, since the provider takes many spellings of `/auth`.
  app.all('/*', {...options, preHandler: visitLimit.check}, forward);
}
