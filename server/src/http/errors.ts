import { ApiError, ERROR_STATUS, type ErrorResponse } from '@snackbox/core/api/errors';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Logger } from 'pino';
import * as v from 'valibot';

/** How Fastify and its plugins report a request that they cannot read. */
const ClientError = v.object({
  statusCode: v.pipe(v.number(), v.minValue(400), v.maxValue(499)),
  message: v.string(),
});

function toErrorResponse(error: unknown, reply: FastifyReply): ErrorResponse {
  if (error instanceof ApiError && error.code !== 'unreachable') {
    return { error: error.code, message: error.message };
  }
  if (!v.is(ClientError, error)) return { error: 'server-error', message: 'Internal server error' };
  if (error.statusCode === ERROR_STATUS['payload-too-large']) {
    const { bodyLimit } = reply.request.routeOptions;
    return { error: 'payload-too-large', message: `The body exceeds ${bodyLimit} bytes` };
  }
  return { error: 'invalid-request', message: error.message };
}

export function sendError(reply: FastifyReply, error: unknown, logger: Logger): void {
  const response = toErrorResponse(error, reply);
  const status = ERROR_STATUS[response.error];
  if (status >= 500) {
    logger.error({ error, route: reply.request.routeOptions.url }, 'Request failed');
  }
  reply.code(status).send(response);
}

export function registerErrorHandlers(app: FastifyInstance, logger: Logger): void {
  app.setErrorHandler((error, _request, reply) => sendError(reply, error, logger));
  app.setNotFoundHandler((_request, reply) => {
    sendError(reply, new ApiError('not-found', 'No route matches the method and path'), logger);
  });
}
