import {STATUS_CODES} from 'node:http';
import type {FastifyError, FastifyInstance, FastifyReply} from 'fastify';
import type {Problem} from '@companion/contract';
import {Refusal} from '../erp/refusal';

export function sendProblem(reply: FastifyReply, refusal: Refusal) {
  const {status, reason, message, current} = refusal;
  const problem: Problem = {
    title: STATUS_CODES[status],
    status,
    reason,
    detail: message,
    ...current,
  };
  if (status === 401) {
    reply.header('WWW-Authenticate', 'Bearer error="invalid_token"');
  }
  return reply.code(status).type('application/problem+json').send(problem);
}

export function answerErrorsAsProblems(app: FastifyInstance) {
  app.setErrorHandler((error: FastifyError, _, reply) => {
    if (error instanceof Refusal) {
      return sendProblem(reply, error);
    }
    const status = error.statusCode ?? 500;
    const reason = status < 500 ? 'badRequest' : 'serverError';
    return sendProblem(reply, new Refusal(status, reason, error.message));
  });
  app.setNotFoundHandler((_, reply) =>
    sendProblem(reply, new Refusal(404, 'notFound', 'There is no such path.')),
  );
}
