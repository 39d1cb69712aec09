import { useLingui } from '@lingui/react/macro';
import type { EndpointRequest } from '@snackbox/core/api/endpoints';
import { useAccount, useServices, useShowToast } from './use-services';

const SIGN_OUT_TIMEOUT_MS = 3000;

export type Departure = EndpointRequest<'leaveHousehold'>['body'];

interface AccountActions {
  /** Never rejects. Offline, the token is deleted without revoking the session. */
  readonly signOut: () => Promise<void>;
  readonly leaveHousehold: (departure: Departure) => Promise<void>;
  readonly deleteAccount: (departure: Departure) => Promise<void>;
}

/** Returns the actions that end a session. Each one erases the device. */
export function useAccountActions(): AccountActions {
  const { t } = useLingui();
  const { callApi } = useAccount();
  const { account } = useServices();
  const showToast = useShowToast();

  async function eraseDevice(): Promise<void> {
    try {
      await account.eraseDevice();
    } catch {
      // A toast, because the calling screen has closed with the session.
      showToast(
        'error',
        t`Your family's data couldn't be deleted from this device. Sign in and out to try again.`,
      );
    }
  }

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
