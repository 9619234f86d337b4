import {
  type FastifyInstance,
  type FastifyServerOptions,
  LogController,
} from 'fastify';
import {ErpUnavailable} from './adapters/errors';

/** Other errors can quote a query's values or an ERP's document, so their messages stay out of the log. */
const hasSafeMessage = (error: Error) =>
  error instanceof ErpUnavailable || error instanceof TypeError;

export const loggerOptions = (level: string): FastifyServerOptions => ({
  logController: new LogController({disableRequestLogging: true}),
  logger: {
    level,
    serializers: {
      err: error => ({
        type: error.constructor.name,
        code: error.code,
        message: hasSafeMessage(error) ? error.message : '',
        stack: (error.stack?.match(/^ {4}at .+:\d+\)?$/gm) ?? []).join('\n'),
      }),
    },
  },
});

/** By route, and not by address, which can hold a search, a code or a device's token. */
export function logCalls(app: FastifyInstance) {
  app.addHook('onResponse', async ({log, method, routeOptions, ip}, reply) => {
    const {statusCode: status, elapsedTime} = reply;
    const ms = Math.round(elapsedTime);
    log.info({method, route: routeOptions.url, status, ms, ip}, 'Answered.');
  });
}
