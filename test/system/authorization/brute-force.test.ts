import type { CallApi } from '@snackbox/core/api/client';
import { connectApi } from '@snackbox/dev/runner/sign-in';
import { expect } from 'vitest';
import { countParallelResults, getResultCode } from '../../support/api-results';
import { getWrongCode } from '../../support/credentials';
import { createRange } from '../../support/range';
import { recordSocket } from '../../support/socket-recorder';
import { testWithProcesses } from '../../support/vitest/fixture';

const EMAIL = 'anna@example.com';

/** Returns a client whose calls alternate between two processes. */
type ConnectToBoth = (token?: string) => CallApi;

const test = testWithProcesses.extend<{ connectToBoth: ConnectToBoth }>({
  connectToBoth: async ({ system }, provideFixture) => {
    const otherServer = await system.addServer();
    let callCount = 0;
    await provideFixture((token) => (name, request) => {
      callCount += 1;
      const { url } = callCount % 2 === 0 ? system.server : otherServer;
      return connectApi(url, token)(name, request);
    });
  },
});

function guessInvite(callApi: CallApi): Promise<unknown> {
  return callApi('joinHousehold', { body: { inviteCode: 'AAAAAA' } });
}

test.for([
  {
    purpose: 'sign-in',
    email: 'ben@example.com',
    request: 'requestSignInCode',
    verify: 'verifySignInCode',
  },
  { purpose: 'gate', email: EMAIL, request: 'requestGateCode', verify: 'verifyGateCode' },
] as const)(
  'two processes allow 15 guesses at a $purpose code between them',
  async ({ email, request, verify }, { system, connectToBoth }) => {
    const callApi = connectToBoth((await system.signIn(EMAIL)).token);
    await callApi(request, { body: { email } });
    const code = getWrongCode(system.smtpServer.getLatestCode(email));

    const results = await countParallelResults(60, () =>
      callApi(verify, { body: { email, code } }),
    );

    expect(results).toEqual({ 'code-invalid': 15, 'rate-limited': 45 });
    expect(await system.database.runQuery('select attempt_count from one_time_codes')).toEqual([
      { attempt_count: 5 },
    ]);
  },
);

test('two processes allow an account 10 guesses at an invite between them', async ({
  system,
  connectToBoth,
}) => {
  const invite = await (await system.seedFamily()).callApi('getInvite', {});
  const callApi = connectToBoth((await system.signIn()).token);

  const results = await countParallelResults(25, () => guessInvite(callApi));

  expect(results).toEqual({ 'invite-invalid': 10, 'rate-limited': 15 });
  expect(await getResultCode(callApi('joinHousehold', { body: invite }))).toBe('rate-limited');
});

test('more accounts give a client no more than 30 guesses at an invite', async ({
  system,
  connectToBoth,
}) => {
  const accounts = await Promise.all(createRange(6).map(() => system.signIn()));

  const guesses = accounts.flatMap(({ token }) =>
    createRange(10).map(() => guessInvite(connectToBoth(token))),
  );

  const resultCodes = await Promise.all(guesses.map(getResultCode));
  expect(resultCodes.filter((code) => code !== 'rate-limited')).toHaveLength(30);
});

test('an unauthorized caller who exhausts every sign-in limit does not sign the family out', async ({
  system,
  connectToBoth,
}) => {
  const { parent, tablet } = await system.createFamily({ email: EMAIL });
  const socket = await recordSocket(parent);
  const callApi = connectToBoth();

  await countParallelResults(110, () =>
    callApi('verifySignInCode', { body: { email: EMAIL, code: '000000' } }),
  );
  await countParallelResults(70, () => callApi('requestSignInCode', { body: { email: EMAIL } }));
  await tablet.confirmBox('Mia', ['Apple']);
  await system.waitUntilSynced();

  expect(tablet.getBoxStatus('Mia')).toBe('sent');
  expect(socket.isClosed()).toBe(false);
});
