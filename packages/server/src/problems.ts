import {STATUS_CODES} from 'node:http';
import type {FastifyError, FastifyInstance, FastifyReply} from 'fastify';
import type {Problem} from '@companion/contract';
import {Refusal} from './refusal';

/** RFC 6750's challenge. It names no error for a call that had no token. */
function bearerChallenge({request}: FastifyReply, status: number) {
  const error = status === 401 ? 'invalid_token' : 'insufficient_scope';
  return /^Bearer /i.test(request.headers.authorization ?? '')
    ? `Bearer realm="api", error="${error}"`
    : 'Bearer realm="api"';
}

export function sendProblem(reply: FastifyReply, refusal: Refusal) {
  const {status, reason, message, current} = refusal;
  const problem: Problem = {
    title: STATUS_CODES[status],
    status,
    reason,
    detail: message,
    ...current,
  };
  if (refusal.retryAfter !== undefined) {
    reply.header('Retry-After', refusal.retryAfter);
  }
  if (status === 401 || status === 403) {
    reply.header('WWW-Authenticate', bearerChallenge(reply, status));
  }
  return reply.code(status).type('application/problem+json').send(problem);
}

export function answerErrorsAsProblems(app: FastifyInstance) {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    if (error instanceof Refusal) {
      return sendProblem(reply, error);
    }
    const status = error.statusCode ?? 500;
    if (status < 500) {
      return sendProblem(
        reply,
        new Refusal(status, 'badRequest', error.message),
      );
    }
    request.log.error({err: error}, 'A call failed.');
    return sendProblem(
      reply,
      new Refusal(status, 'serverError', 'The server failed.'),
    );
  });
  app.setNotFoundHandler((_, reply) =>
    sendProblem(reply, new Refusal(404, 'notFound', 'There is no such path.')),
  );
}
