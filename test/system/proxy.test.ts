import { ERROR_STATUS } from '@snackbox/core/api/errors';
import { expect } from 'vitest';
import type { TestSystem } from '../support/system';
import { createRange } from '../support/range';
import { test } from '../support/vitest/fixture';

const ATTEMPTS_PER_CLIENT = 100;

/** Makes one attempt more than a client may, each for another address. Counts the refusals. */
async function countRateLimited(
  { server }: TestSystem,
  getForwardedFor: (index: number) => string,
): Promise<number> {
  const requests = createRange(ATTEMPTS_PER_CLIENT + 1).map((index) =>
    fetch(`${server.url}/auth/verify`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': getForwardedFor(index) },
      body: JSON.stringify({ email: `parent${index}@example.com`, code: '000000' }),
    }),
  );
  const responses = await Promise.all(requests);
  return responses.filter(({ status }) => status === ERROR_STATUS['rate-limited']).length;
}

test('X-Forwarded-For is ignored without a trusted proxy', async ({ system }) => {
  expect(await countRateLimited(system, (index) => `192.0.2.${index}`)).toBe(1);
});

test('clients behind a trusted proxy are limited separately', async ({ system }) => {
  await system.server.restart({ trustedProxies: ['127.0.0.1'] });

  expect(await countRateLimited(system, (index) => `192.0.2.${index}`)).toBe(0);
});

test('addresses that a client adds in front of a trusted proxy are ignored', async ({ system }) => {
  await system.server.restart({ trustedProxies: ['127.0.0.1'] });

  expect(await countRateLimited(system, (index) => `192.0.2.${index}, 198.51.100.1`)).toBe(1);
});

test('the addresses of one IPv6 network count as one client', async ({ system }) => {
  await system.server.restart({ trustedProxies: ['127.0.0.1'] });

  expect(await countRateLimited(system, (index) => `2001:db8::${index}`)).toBe(1);
});
