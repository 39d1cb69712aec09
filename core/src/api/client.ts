import { parseJson } from '../json';
import type { Runtime } from '../runtime';
import {
  ENDPOINTS,
  type Endpoint,
  type EndpointName,
  type EndpointRequest,
  type EndpointResponse,
} from './endpoints';
import { ApiError, ERROR_STATUS, ErrorResponse } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

interface ApiClientOptions {
  /** Without a trailing slash. */
  readonly serverUrl: string;
  readonly token?: string;
  readonly fetch: Fetch;
  readonly startTimer: Runtime['startTimer'];
  /** Called with each error that the server itself reports, before it is thrown. */
  readonly onServerError?: (error: ApiError) => void;
}

/** Calls an endpoint and validates its response. Rejects with an `ApiError`. */
export type CallApi = <Name extends EndpointName>(
  name: Name,
  request: EndpointRequest<Name>,
  timeoutMs?: number,
) => Promise<EndpointResponse<Name>>;

interface RequestParts {
  readonly params?: Record<string, string>;
  readonly query?: Record<string, string>;
  readonly body?: unknown;
}

interface RawResponse {
  readonly status: number;
  readonly text: string;
}

function buildPath(pathTemplate: string, { params = {}, query }: RequestParts): string {
  let path = pathTemplate;
  for (const [name, value] of Object.entries(params)) {
    path = path.replace(`:${name}`, encodeURIComponent(value));
  }
  return query ? `${path}?${new URLSearchParams(query).toString()}` : path;
}

export function createApiClient({
  serverUrl,
  token,
  fetch,
  startTimer,
  onServerError,
}: ApiClientOptions): CallApi {
  async function sendRequest(
    { method, path }: Endpoint,
    request: RequestParts,
    timeoutMs: number,
  ): Promise<RawResponse> {
    const headers: Record<string, string> = {};
    if (token) headers.authorization = `Bearer ${token}`;
    if (request.body) headers['content-type'] = 'application/json';

    const abortController = new AbortController();
    const cancelTimeout = startTimer(timeoutMs, () => abortController.abort());
    try {
      const response = await fetch(serverUrl + buildPath(path, request), {
        method,
        headers,
        body: JSON.stringify(request.body),
        signal: abortController.signal,
      });
      return { status: response.status, text: await response.text() };
    } catch (cause) {
      throw new ApiError('unreachable', `${method} ${path} received no response`, { cause });
    } finally {
      cancelTimeout();
    }
  }

  return async (name, request, timeoutMs = REQUEST_TIMEOUT_MS) => {
    const endpoint = ENDPOINTS[name];
    const { status, text } = await sendRequest(endpoint, request, timeoutMs);

    const response = status === 200 ? parseJson(endpoint.response, text) : undefined;
    if (response) return response;

    const errorResponse = parseJson(ErrorResponse, text);
    if (!errorResponse || ERROR_STATUS[errorResponse.error] !== status) {
      const message = `${endpoint.method} ${endpoint.path} returned status ${status} with an unrecognized body`;
      throw new ApiError('unreachable', message);
    }
    const error = new ApiError(errorResponse.error, errorResponse.message);
    onServerError?.(error);
    throw error;
  };
}
