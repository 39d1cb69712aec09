import { once } from 'node:events';
import { ENDPOINTS, type EndpointName } from '@snackbox/core/api/endpoints';
import { ErrorResponse } from '@snackbox/core/api/errors';
import { parseJson } from '@snackbox/core/json';
import { LIVE_SOCKET_PATH, PROTOCOL_VERSION } from '@snackbox/core/sync/protocol';
import fc from 'fast-check';
import { expect } from 'vitest';
import { WebSocket } from 'ws';
import { PROPERTY_OPTIONS } from '../../builders/arbitraries';
import { createExampleRequests } from '../../support/example-requests';
import { anyCorruptJsonOf, listEdgeMutations } from '../../support/json-mutations';
import { testWithExamples as test } from '../../support/vitest/example-fixture';

interface RawRequest {
  readonly params?: Record<string, unknown> | null;
  readonly query?: Record<string, unknown> | null;
  readonly body?: unknown;
}

/** The round trip through UTF-8 replaces lone surrogates, on which `encodeURIComponent` throws. */
function encodeValue(value: unknown): string {
  return encodeURIComponent(Buffer.from(String(value)).toString());
}

function buildPath(pathTemplate: string, { params, query }: RawRequest): string {
  const path = pathTemplate.replace(/:(\w+)/, (_match, name: string) =>
    encodeValue(params?.[name]),
  );
  const pairs = Object.entries(query ?? {}).map((pair) => pair.map(encodeValue).join('='));
  return typeof query === 'object' ? `${path}?${pairs.join('&')}` : path;
}

async function expectNoServerError(response: Response, label: string): Promise<void> {
  const text = await response.text();
  expect(response.status, label).not.toBe(500);
  if (!response.ok) expect(parseJson(ErrorResponse, text), `${label}: ${text}`).toBeDefined();
}

test('no edge value in any field of a request causes a server error', async ({
  system,
  family,
  saveDatabase,
}) => {
  const examples = await createExampleRequests(system, family);
  const headers = {
    authorization: `Bearer ${family.parent.token}`,
    'content-type': 'application/json',
  };
  const resetDatabase = await saveDatabase();

  for (const [name, { method, path }] of Object.entries(ENDPOINTS)) {
    for (const request of listEdgeMutations(examples[name as EndpointName]) as RawRequest[]) {
      const url = system.server.url + buildPath(path, request);
      const response = await fetch(url, { method, headers, body: JSON.stringify(request.body) });

      await expectNoServerError(response, `${name} ${JSON.stringify(request)}`);
      if (response.ok) await resetDatabase();
    }
  }
});

test('no body of any content type causes a server error', async ({ system, family }) => {
  const { token } = family.parent;
  const examples = await createExampleRequests(system, family);
  const anyEndpoint = fc.constantFrom(
    ...Object.entries(ENDPOINTS)
      .filter(([, endpoint]) => 'body' in endpoint)
      .map(([name, { method, path }]) => ({
        method,
        path: buildPath(path, examples[name as EndpointName]),
      })),
  );
  const anyContentType = fc.constantFrom(
    'application/json',
    'application/json; charset=utf-16',
    'text/plain',
    'image/jpeg',
    ';',
  );
  const anyBody = fc.oneof(
    fc.json(),
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    fc.constantFrom('{"__proto__":{"ok":true}}', '['.repeat(100_000) + ']'.repeat(100_000)),
  );

  const property = fc.asyncProperty(
    anyEndpoint,
    anyContentType,
    anyBody,
    async ({ method, path }, contentType, body) => {
      const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };

      await expectNoServerError(
        await fetch(system.server.url + path, { method, headers, body }),
        path,
      );
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('no path causes a server error', async ({ system }) => {
  await system.server.restart({ webDirectory: import.meta.dirname });
  const anySegment = fc.constantFrom(
    '',
    'photos',
    'boxes',
    '%',
    '%00',
    '%ff',
    '..%2f',
    '%5c',
    'a'.repeat(300),
  );

  const property = fc.asyncProperty(fc.array(anySegment, { maxLength: 3 }), async (segments) => {
    const path = `/${segments.join('/')}`;

    await expectNoServerError(await fetch(system.server.url + path), path);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('any corrupt handshake closes the socket without a server error', async ({ system }) => {
  const { token, householdId } = await system.seedFamily();
  const handshake = { protocol: PROTOCOL_VERSION, token, householdId };
  const anyMessage = fc.oneof(anyCorruptJsonOf(handshake), fc.uint8Array());

  const property = fc.asyncProperty(anyMessage, fc.boolean(), async (message, binary) => {
    fc.pre(message !== JSON.stringify(handshake));
    const socket = new WebSocket(system.server.url + LIVE_SOCKET_PATH);
    await once(socket, 'open');

    socket.send(message, { binary });

    await once(socket, 'close');
  });
  await fc.assert(property, PROPERTY_OPTIONS);
  expect(system.logLines.join('')).not.toContain('"error"');
});
