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
import type { FastifyInstance, FastifyRequest } from 'fastify';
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

/** `sync` checks the session itself, within a statement that it runs anyway. */
type TokenHolder = Pick<Caller, 'sessionId'>;

interface CallerByAccess {
  public: undefined;
  user: Caller;
  member: MemberCaller;
}

type HandlerInput<Name extends EndpointName> = {
  readonly [Part in keyof RequestSchemas<Name>]: v.InferOutput<RequestSchemas<Name>[Part]>;
} & {
  readonly caller: Name extends 'sync'
    ? TokenHolder
    : CallerByAccess[(typeof ENDPOINTS)[Name]['access']];
  readonly ipAddress: string;
};

/** A handler gets a validated request. It returns the response, or a stream of its JSON. */
export type Handlers<Names extends EndpointName = EndpointName> = {
  readonly [Name in Names]: (
    input: HandlerInput<Name>,
  ) => Promise<EndpointResponse<Name> | Readable>;
};

async function authorizeSession(
  authenticator: Authenticator,
  { access }: Endpoint,
  sessionId: string,
): Promise<Caller> {
  const caller = await authenticator.getCaller(sessionId);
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

/** Registers every entry of `ENDPOINTS`, each with its handler, authentication and validation. */
export function registerEndpointRoutes(
  app: FastifyInstance,
  authenticator: Authenticator,
  handlers: Handlers,
): void {
  function callHandler(
    name: EndpointName,
    request: FastifyRequest,
    caller?: TokenHolder,
  ): Promise<unknown> {
    const endpoint: Endpoint = ENDPOINTS[name];
    // The compiler cannot see that `endpoint` parses exactly what this handler takes.
    const handler = handlers[name] as (input: object) => Promise<unknown>;
    return handler({
      caller,
      ipAddress: request.ip,
      params: parseRequestPart(endpoint, 'params', request.params),
      query: parseRequestPart(endpoint, 'query', request.query),
      body: parseRequestPart(endpoint, 'body', request.body),
    });
  }

  /** Runs after the body has arrived, so that a slow upload cannot outlast a revocation. */
  async function handleRequest(name: EndpointName, request: FastifyRequest): Promise<unknown> {
    const endpoint: Endpoint = ENDPOINTS[name];
    if (endpoint.access === 'public') return callHandler(name, request);
    const sessionId = await authenticator.verifyBearerToken(request.headers.authorization);
    if (name !== 'sync') {
      return callHandler(name, request, await authorizeSession(authenticator, endpoint, sessionId));
    }

    try {
      return await callHandler(name, request, { sessionId });
    } catch (error) {
      // An ended session is reported in preference to any other refusal.
      if (error instanceof ApiError) await authorizeSession(authenticator, endpoint, sessionId);
      throw error;
    }
  }

  for (const name of Object.keys(ENDPOINTS) as EndpointName[]) {
    app.route({
      method: ENDPOINTS[name].method,
      url: ENDPOINTS[name].path,
      bodyLimit: BODY_LIMITS[name],
      config: { swaggerTransform: ({ url }) => ({ url, schema: describeEndpoint(name) }) },
      handler: (request, reply) => {
        reply.type('application/json').header('cache-control', 'no-store');
        return handleRequest(name, request);
      },
    });
  }
}
