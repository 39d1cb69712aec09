import fastifyCors from '@fastify/cors';
import { MAX_SYNC_BYTES } from '@snackbox/core/limits';
import type { CancelTimer } from '@snackbox/core/runtime';
import { fastify, type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Clock } from '../scheduling/clock';
import type { Services } from '../services';
import { registerSocketRoute } from '../sync/socket-route';
import { ACKNOWLEDGEMENT, registerEndpointRoutes, type Handlers } from './endpoint-routes';
import { registerErrorHandlers, sendError } from './errors';
import { registerOpenApi } from './openapi';
import { serveWebApp } from './web-app';

const REQUEST_TIMEOUT_MS = 60_000;
const SHUTDOWN_TIMEOUT_MS = 5000;

function registerRequestLog(app: FastifyInstance, logger: Logger): void {
  app.addHook('onResponse', (request, reply, done) => {
    const fields = {
      method: request.method,
      // The route's pattern, because the URL itself holds whatever the client put there.
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    };
    logger[reply.statusCode < 400 ? 'debug' : 'info'](fields, 'Request completed');
    done();
  });
}

/** Without it, a client that never finishes its request would keep `app.close()` waiting. */
function registerShutdownTimeout(app: FastifyInstance, clock: Clock): void {
  let cancelTimeout: CancelTimer | undefined;
  app.addHook('preClose', (done) => {
    cancelTimeout = clock.startTimer(SHUTDOWN_TIMEOUT_MS, () => app.server.closeAllConnections());
    done();
  });
  app.addHook('onClose', (_app, done) => {
    cancelTimeout?.();
    done();
  });
}

export async function createHttpApp(
  services: Services,
  handlers: Handlers,
): Promise<FastifyInstance> {
  const { database, authenticator, clock, logger, config } = services;
  // Fastify's own logger stays off: its lines contain URLs and error messages.
  const app = fastify({
    bodyLimit: MAX_SYNC_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies ? [...config.trustedProxies] : false,
    frameworkErrors: (error, _request, reply) => sendError(reply, error, logger),
  });
  registerRequestLog(app, logger);
  registerShutdownTimeout(app, clock);
  registerErrorHandlers(app, logger);
  if (config.allowedOrigins) {
    await app.register(fastifyCors, {
      origin: [...config.allowedOrigins],
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
    });
  }

  await registerSocketRoute(app, services);
  await registerOpenApi(app);
  registerEndpointRoutes(app, authenticator, handlers);
  app.get('/health', async () => {
    await sql`select 1`.execute(database);
    return ACKNOWLEDGEMENT;
  });
  if (config.webDirectory) await app.register(serveWebApp, { webDirectory: config.webDirectory });
  return app;
}
