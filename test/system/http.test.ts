import { expect } from 'vitest';
import { test } from '../support/vitest/fixture';

test('the health check passes while the database answers', async ({ system }) => {
  const response = await fetch(`${system.server.url}/health`);

  expect(await response.json()).toEqual({ ok: true });
});

test('the health check fails without the database', async ({ system }) => {
  await system.database.close();

  const response = await fetch(`${system.server.url}/health`);

  expect(response.status).toBe(500);
});

test('an unknown path answers with an error response', async ({ system }) => {
  const response = await fetch(`${system.server.url}/unknown`);

  expect(response.status).toBe(404);
  expect(await response.json()).toMatchObject({ error: 'not-found' });
});

test.for(['{', '', '[]', '{"email":"anna"}'])(
  'the body %j is an invalid request',
  async (body, { system }) => {
    const response = await fetch(`${system.server.url}/auth/otp`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body,
    });

    expect(response.status).toBe(400);
    expect(await response.json()).toMatchObject({ error: 'invalid-request' });
  },
);

test.for([
  { origin: 'http://localhost:8081', expected: 'http://localhost:8081' },
  { origin: 'https://example.com', expected: null },
])('CORS allows $expected for the origin $origin', async ({ origin, expected }, { system }) => {
  await system.server.restart({ allowedOrigins: ['http://localhost:8081'] });

  const response = await fetch(`${system.server.url}/health`, { headers: { origin } });

  expect(response.headers.get('access-control-allow-origin')).toBe(expected);
});
