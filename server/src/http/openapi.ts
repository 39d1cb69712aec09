import fastifySwagger from '@fastify/swagger';
import { ENDPOINTS, type Endpoint, type EndpointName } from '@snackbox/core/api/endpoints';
import { ErrorResponse } from '@snackbox/core/api/errors';
import { CommandEnvelope } from '@snackbox/core/commands/command';
import { PROTOCOL_VERSION, SocketHandshake, SocketMessage } from '@snackbox/core/sync/protocol';
import { toJsonSchema } from '@valibot/to-json-schema';
import type { FastifyInstance, FastifySchema } from 'fastify';
import type * as v from 'valibot';

/** Omits the checks that JSON Schema cannot express, such as those on a normalized name. */
function convertSchema(schema: v.GenericSchema): object {
  return toJsonSchema(schema, { target: 'openapi-3.0', typeMode: 'input', errorMode: 'ignore' });
}

export function describeEndpoint(name: EndpointName): FastifySchema {
  const { access, params, query, body, response }: Endpoint = ENDPOINTS[name];
  return {
    operationId: name,
    tags: [access],
    security: access === 'public' ? [] : [{ sessionToken: [] }],
    params: params && convertSchema(params),
    querystring: query && convertSchema(query),
    body: body && convertSchema(body),
    response: {
      200: { description: 'Success', ...convertSchema(response) },
      default: { description: 'Error', ...convertSchema(ErrorResponse) },
    },
  };
}

/** Serves a document of the routes that are registered after this call. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.0.3',
      info: { title: 'Child Snackbox Planner', version: String(PROTOCOL_VERSION) },
      components: {
        securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } },
        // No route's schema contains these: commands are validated singly, and sockets are not HTTP.
        schemas: {
          CommandEnvelope: convertSchema(CommandEnvelope),
          SocketHandshake: convertSchema(SocketHandshake),
          SocketMessage: convertSchema(SocketMessage),
        },
      },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
