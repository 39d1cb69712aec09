import { beforeEach, expect, test, vi } from 'vitest';
import { TEST_RUNTIME } from '../../../test/fakes/runtime';
import { createApiClient, type Fetch } from './client';

const fetch = vi.fn<Fetch>();
const onServerError = vi.fn();
const callApi = createApiClient({
  serverUrl: 'https://api.test',
  token: 'secret',
  fetch,
  startTimer: TEST_RUNTIME.startTimer,
  onServerError,
});

beforeEach(() => {
  vi.resetAllMocks();
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

test('a call sends its body as JSON with the bearer token', async () => {
  fetch.mockResolvedValue(Response.json({ ok: true }));
  await callApi('verifyGateCode', { body: { code: '123456' } });
  expect(fetch.mock.lastCall).toMatchObject([
    'https://api.test/auth/gate/verify',
    {
      method: 'POST',
      headers: { authorization: 'Bearer secret', 'content-type': 'application/json' },
      body: '{"code":"123456"}',
    },
  ]);
});

test('path parameters are encoded', async () => {
  fetch.mockResolvedValue(Response.json({ ok: true }));
  await callApi('removeMember', { params: { id: 'a/b' } });
  expect(fetch.mock.lastCall?.[0]).toBe('https://api.test/household/members/a%2Fb');
});

test('a query is appended to the path', async () => {
  fetch.mockResolvedValue(Response.json({ boxes: [], nextBefore: null }));
  await callApi('listHistory', { query: { before: '2027-01-07' } });
  expect(fetch.mock.lastCall?.[0]).toBe('https://api.test/boxes?before=2027-01-07');
});

test('an error from the server is reported and thrown', async () => {
  fetch.mockResolvedValue(
    Response.json({ error: 'session-revoked', message: '' }, { status: 401 }),
  );
  await expect(callApi('signOut', {})).rejects.toMatchObject({ code: 'session-revoked' });
  expect(onServerError).toHaveBeenCalledOnce();
});

test.each([
  [200, '<html>Hotel Wi-Fi</html>'],
  [200, ''],
  [200, '{}'],
  [401, 'Unauthorized'],
  [502, '{"error":"session-revoked","message":""}'],
])('status %i with body %j is not taken as a response of the API', async (status, body) => {
  fetch.mockResolvedValue(new Response(body, { status }));
  await expect(callApi('signOut', {})).rejects.toMatchObject({ code: 'unreachable' });
  expect(onServerError).not.toHaveBeenCalled();
});

test('a network failure is unreachable and leaves no timer', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  await expect(callApi('signOut', {})).rejects.toMatchObject({ code: 'unreachable' });
  expect(vi.getTimerCount()).toBe(0);
});

test('a request is aborted after 15 s', () => {
  fetch.mockReturnValue(new Promise(vi.fn()));
  void callApi('signOut', {});
  const signal = fetch.mock.lastCall?.[1].signal;
  vi.advanceTimersByTime(14_999);
  expect(signal?.aborted).toBe(false);
  vi.advanceTimersByTime(1);
  expect(signal?.aborted).toBe(true);
});
