import type { EndpointRequest } from '@snackbox/core/api/endpoints';
import { useAccount, useServices } from './use-services';

const SIGN_OUT_TIMEOUT_MS = 3000;

export type Departure = EndpointRequest<'leaveHousehold'>['body'];

interface AccountActions {
  /** Works offline too: the token is then deleted without revoking the session. */
  readonly signOut: () => Promise<void>;
  readonly leaveHousehold: (departure: Departure) => Promise<void>;
  readonly deleteAccount: (departure: Departure) => Promise<void>;
}

/** Returns the actions that end a session. Each one erases the device. */
export function useAccountActions(): AccountActions {
  const { callApi } = useAccount();
  const { eraseDevice } = useServices().account;

  async function signOut(): Promise<void> {
    await Promise.allSettled([callApi('signOut', {}, SIGN_OUT_TIMEOUT_MS)]);
    await eraseDevice();
  }

  async function leaveHousehold(body: Departure): Promise<void> {
    await callApi('leaveHousehold', { body });
    await eraseDevice();
  }

  async function deleteAccount(body: Departure): Promise<void> {
    await callApi('deleteAccount', { body });
    await eraseDevice();
  }

  return { signOut, leaveHousehold, deleteAccount };
}
