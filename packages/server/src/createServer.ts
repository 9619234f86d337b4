import Fastify, {type FastifyServerOptions} from 'fastify';
import {serializerCompiler, validatorCompiler} from 'fastify-type-provider-zod';
import {answerErrorsAsProblems} from './problems';

const MAX_DEVICE_TOKEN_LENGTH = 4096;

/** A server that checks calls and replies with the contract's schemas, and answers errors as problem details. */
export function createServer(options: FastifyServerOptions) {
  const app = Fastify({
    routerOptions: {maxParamLength: MAX_DEVICE_TOKEN_LENGTH},
    ...options,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  answerErrorsAsProblems(app);
  return app;
}
