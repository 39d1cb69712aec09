import { createApiClient, type CallApi } from '@snackbox/core/api/client';
import type { Session } from '@snackbox/core/api/endpoints';
import { systemClock } from '@snackbox/server/scheduling/clock';
import type { FakeSmtpServer } from '../fakes/smtp-server';

export interface Account extends Session {
  readonly callApi: CallApi;
}

export function connectApi(serverUrl: string, token?: string): CallApi {
  return createApiClient({ serverUrl, token, fetch, startTimer: systemClock.startTimer });
}

/** Signs in as a parent does: requests a code, reads it from the mail and submits it. */
export async function signIn(
  serverUrl: string,
  smtpServer: FakeSmtpServer,
  email: string,
  deviceName?: string,
): Promise<Account> {
  const callPublicApi = connectApi(serverUrl);
  await callPublicApi('requestSignInCode', { body: { email } });
  const code = smtpServer.getLatestCode(email);
  const session = await callPublicApi('verifySignInCode', { body: { email, code, deviceName } });
  return { ...session, callApi: connectApi(serverUrl, session.token) };
}
