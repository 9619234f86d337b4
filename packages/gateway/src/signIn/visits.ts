import type {FastifyReply, FastifyRequest} from 'fastify';
import {errorPage, sendPage, troublePage} from '@companion/server/signIn';
import type {Gateway} from '../Gateway';
import {count, createLimiter, networkOf, TooManyAttempts} from './limiter';

/** A visit that ends in a sign-in is given back, so an office of any size gets through. */
const UNFINISHED_PER_ADDRESS = 1000;
const MAX_REQUEST_BYTES = 2000;

/** The provider stores each authorization request, before anyone has shown who they are. */
export function createVisitLimit(gateway: Gateway) {
  const visits = createLimiter(gateway, 'visit', UNFINISHED_PER_ADDRESS);
  return {
    async check({url, body, ip}: FastifyRequest, reply: FastifyReply) {
      if (url.length + String(body ?? '').length > MAX_REQUEST_BYTES) {
        return sendPage(reply.code(413), errorPage('the request is too long'));
      }
      try {
        await count(visits, networkOf(ip));
      } catch (error) {
        if (!(error instanceof TooManyAttempts)) {
          throw error;
        }
        return sendPage(
          reply.code(429).header('Retry-After', error.seconds),
          troublePage(
            `Too many sign-ins were started from this network. ${error.advice}`,
          ),
        );
      }
    },
    giveBack: ({ip}: FastifyRequest) => visits.reward(networkOf(ip)),
  };
}
