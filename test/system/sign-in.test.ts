import type { Session } from '@snackbox/core/api/endpoints';
import { HOUR_MS, MINUTE_MS } from '@snackbox/server/scheduling/clock';
import { expect } from 'vitest';
import { countParallelResults, getResultCode } from '../support/api-results';
import { getWrongCode } from '../support/credentials';
import type { TestSystem } from '../support/system';
import { test } from '../support/vitest/fixture';

const EMAIL = 'anna@example.com';

async function requestCode(system: TestSystem): Promise<string> {
  await system.callApi('requestSignInCode', { body: { email: EMAIL } });
  return system.smtpServer.getLatestCode(EMAIL);
}

function verifyCode({ callApi }: TestSystem, code: string): Promise<Session> {
  return callApi('verifySignInCode', { body: { email: EMAIL, code } });
}

test('case and spaces do not matter in an address or a code', async ({ system }) => {
  const { userId } = await system.signIn(EMAIL);
  await system.callApi('requestSignInCode', { body: { email: ' Anna@Example.COM ' } });
  const code = system.smtpServer.getLatestCode(EMAIL);

  const session = await verifyCode(system, `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(session).toMatchObject({ userId, email: EMAIL, householdId: null });
});

test("signing in returns the parent's household", async ({ system }) => {
  const { email, householdId } = await system.seedFamily();

  expect(await system.signIn(email)).toMatchObject({ householdId });
});

test('the mail is in the requested language', async ({ system }) => {
  await system.callApi('requestSignInCode', { body: { email: EMAIL, language: 'de' } });

  const [mail] = system.smtpServer.listMailsTo(EMAIL);
  expect(mail?.subject).toMatch(/^\d{6} ist dein Anmeldecode für Snackbox$/);
});

test('a code works once, also in parallel requests', async ({ system }) => {
  const code = await requestCode(system);

  const results = await countParallelResults(4, () => verifyCode(system, code));

  expect(results).toEqual({ ok: 1, 'code-invalid': 3 });
});

test.for([
  { minutes: 9, expected: 'ok' },
  { minutes: 10, expected: 'code-invalid' },
])('after $minutes minutes a code gives $expected', async ({ minutes, expected }, { system }) => {
  const code = await requestCode(system);

  system.clock.advanceTime(minutes * MINUTE_MS);

  expect(await getResultCode(verifyCode(system, code))).toBe(expected);
});

test.for([
  { guessCount: 4, expected: 'ok' },
  { guessCount: 5, expected: 'code-invalid' },
])(
  'after $guessCount wrong guesses the code gives $expected',
  async ({ guessCount, expected }, { system }) => {
    const code = await requestCode(system);

    await countParallelResults(guessCount, () => verifyCode(system, getWrongCode(code)));

    expect(await getResultCode(verifyCode(system, code))).toBe(expected);
  },
);

test('a new code does not reset the hourly limit on guesses', async ({ system }) => {
  await countParallelResults(15, () => verifyCode(system, '000000'));

  const code = await requestCode(system);

  expect(await getResultCode(verifyCode(system, code))).toBe('rate-limited');
});

test('an address gets at most 10 codes an hour', async ({ system }) => {
  expect(await countParallelResults(12, () => requestCode(system))).toEqual({
    ok: 10,
    'rate-limited': 2,
  });

  system.clock.advanceTime(HOUR_MS);
  expect(await getResultCode(requestCode(system))).toBe('ok');
});

test('a refused mail is reported', async ({ system }) => {
  system.smtpServer.setFailing(true);

  expect(await getResultCode(requestCode(system))).toBe('mail-unavailable');
});

test('with sign-up closed, an unlisted address gets the usual response but no code', async ({
  system,
}) => {
  await system.server.restart({ signUpEmails: ['ben@example.com'] });

  const response = await system.callApi('requestSignInCode', { body: { email: EMAIL } });

  expect(response).toEqual({ ok: true });
  expect(system.smtpServer.listMailsTo(EMAIL)).toMatchObject([
    { subject: 'Signing in to Snackbox', text: expect.not.stringMatching(/\d/) },
  ]);
});

test('with sign-up closed, listed addresses and existing accounts can sign in', async ({
  system,
}) => {
  await system.signIn(EMAIL);
  await system.server.restart({ signUpEmails: ['ben@example.com'] });

  expect(await getResultCode(system.signIn('ben@example.com'))).toBe('ok');
  expect(await getResultCode(system.signIn(EMAIL))).toBe('ok');
});

test("an unauthorized caller's sign-in guesses do not block the gate code", async ({ system }) => {
  const { callApi } = await system.signIn(EMAIL);
  await countParallelResults(20, () => verifyCode(system, '000000'));

  await callApi('requestGateCode', { body: {} });
  const code = system.smtpServer.getLatestCode(EMAIL);

  expect(await getResultCode(callApi('verifyGateCode', { body: { code } }))).toBe('ok');
});

test('a gate code does not sign in', async ({ system }) => {
  const { callApi } = await system.signIn(EMAIL);
  await callApi('requestGateCode', { body: {} });

  const code = system.smtpServer.getLatestCode(EMAIL);

  expect(await getResultCode(verifyCode(system, code))).toBe('code-invalid');
});
