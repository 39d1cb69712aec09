import { ENDPOINTS } from '@snackbox/core/api/endpoints';
import { expect } from 'vitest';
import { test } from '../support/vitest/fixture';

test('the document lists every endpoint with its access', async ({ system }) => {
  const response = await fetch(`${system.server.url}/openapi.json`);
  const { paths } = await response.json();

  for (const [name, { method, path, access }] of Object.entries(ENDPOINTS)) {
    const pathTemplate = path.replace(/:(\w+)/, '{$1}');
    expect(paths[pathTemplate][method.toLowerCase()]).toMatchObject({
      operationId: name,
      security: access === 'public' ? [] : [{ sessionToken: [] }],
    });
  }
});

test("an operation has its endpoint's schemas", async ({ system }) => {
  const response = await fetch(`${system.server.url}/openapi.json`);
  const { paths } = await response.json();

  expect(paths['/photos/{hash}'].put).toMatchObject({
    parameters: [{ in: 'path', name: 'hash', schema: { pattern: '^[0-9a-f]{64}$' } }],
    requestBody: { content: { 'application/json': { schema: { required: ['jpegBase64'] } } } },
    responses: { 200: { content: { 'application/json': { schema: { required: ['ok'] } } } } },
  });
});
