import type { Readable } from 'node:stream';
import {
  ENDPOINTS,
  type Endpoint,
  type EndpointName,
  type EndpointResponse,
  type RequestSchemas,
} from '@snackbox/core/api/endpoints';
import { ApiError } from '@snackbox/core/api/errors';
import { PHOTO_BYTE_LIMIT } from '@snackbox/core/limits';
import { PROTOCOL_VERSION } from '@snackbox/core/sync/protocol';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import type { Authenticator, Caller, MemberCaller } from '../accounts/authenticator';
import { NotAMemberError } from '../households/not-a-member-error';
import { describeEndpoint } from './openapi';

export const ACKNOWLEDGEMENT = { ok: true } as const;
export type Acknowledgement = typeof ACKNOWLEDGEMENT;

/** Exceptions to the default limit. Base64 makes a photo a third larger. */
const BODY_LIMITS: Partial<Record<EndpointName, number>> = { uploadPhoto: 1.5 * PHOTO_BYTE_LIMIT };

const UnsupportedProtocol = v.object({
  protocol: v.pipe(v.number(), v.notValue(PROTOCOL_VERSION)),
});

interface CallerByAccess {
  public: undefined;
  user: Caller;
  member: MemberCaller;
}

type HandlerInput<Name extends EndpointName> = {
  readonly [Part in keyof RequestSchemas<Name>]: v.InferOutput<RequestSchemas<Name>[Part]>;
} & {
  readonly caller: CallerByAccess[(typeof ENDPOINTS)[Name]['access']];
  readonly ipAddress: string;
};

/** A handler gets an authorized, validated request. It returns the response, or a stream of its JSON. */
export type Handlers<Names extends EndpointName = EndpointName> = {
  readonly [Name in Names]: (
    input: HandlerInput<Name>,
  ) => Promise<EndpointResponse<Name> | Readable>;
};

async function authorizeRequest(
  authenticator: Authenticator,
  access: Endpoint['access'],
  authorizationHeader: string | undefined,
): Promise<Caller | undefined> {
  if (access === 'public') return undefined;
  const caller = await authenticator.authenticateRequest(authorizationHeader);
  if (access === 'member' && caller.householdId === null) throw new NotAMemberError();
  return caller;
}

function parseRequestPart(
  endpoint: Endpoint,
  partName: 'params' | 'query' | 'body',
  input: unknown,
): unknown {
  const schema = endpoint[partName];
  if (!schema) return undefined;
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;

  // Another protocol's request may differ in any way, so its other issues mean nothing.
  if (v.is(UnsupportedProtocol, input)) {
    throw new ApiError('update-needed', `The server supports only protocol ${PROTOCOL_VERSION}`);
  }
  const [issue] = result.issues;
  const path = [partName, v.getDotPath(issue)].filter(Boolean).join('.');
  throw new ApiError('invalid-request', `${path}: ${issue.message}`);
}

/** Registers every entry of `ENDPOINTS`, so none can lack its handler, guard or validation. */
export function registerEndpointRoutes(
  app: FastifyInstance,
  authenticator: Authenticator,
  handlers: Handlers,
): void {
  for (const name of Object.keys(ENDPOINTS) as EndpointName[]) {
    const endpoint: Endpoint = ENDPOINTS[name];
    // The compiler cannot see that `endpoint` parses exactly what this handler takes.
    const handleRequest = handlers[name] as (input: object) => Promise<unknown>;

    app.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: BODY_LIMITS[name],
      config: { swaggerTransform: ({ url }) => ({ url, schema: describeEndpoint(name) }) },
      handler: async (request, reply) => {
        reply.type('application/json').header('cache-control', 'no-store');
        // After the body has arrived, so that a slow upload cannot outlast a revocation.
        const { authorization } = request.headers;
        const caller = await authorizeRequest(authenticator, endpoint.access, authorization);
        return handleRequest({
          caller,
          ipAddress: request.ip,
          params: parseRequestPart(endpoint, 'params', request.params),
          query: parseRequestPart(endpoint, 'query', request.query),
          body: parseRequestPart(endpoint, 'body', request.body),
        });
      },
    });
  }
}
