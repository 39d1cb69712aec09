import { createApiClient, type CallApi } from '@snackbox/core/api/client';
import type { ApiError } from '@snackbox/core/api/errors';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/device';
import { openHouseholdConnection, type HouseholdConnection } from './household-connection';
import { saveSession, type SavedSession } from './saved-session';

export interface Account {
  readonly session: SavedSession;
  readonly callApi: CallApi;
  /** Null until the parent has created or joined a household. */
  readonly connection: HouseholdConnection | null;
}

interface AccountState {
  readonly account: Account | null;
  /** The session that the server last reported as expired, to prefill the sign-in form. */
  readonly expiredSession: SavedSession | null;
}

export interface AccountService {
  readonly store: StoreApi<AccountState>;
  /** Saves and opens `session`, which replaces the current one. */
  readonly startSession: (session: SavedSession) => Promise<void>;
  /** Signs out locally and deletes the family's data. If deleting fails, signs out and rejects. */
  readonly eraseDevice: () => Promise<void>;
  readonly close: () => Promise<void>;
}

interface AccountListeners {
  readonly onSessionEnd: () => void;
  readonly resetFamilySettings: () => Promise<void>;
}

export async function openAccount(
  device: Device,
  savedSession: SavedSession | null,
  { onSessionEnd, resetFamilySettings }: AccountListeners,
): Promise<AccountService> {
  const store = createStore<AccountState>(() => ({ account: null, expiredSession: null }));

  async function close(): Promise<void> {
    await store.getState().account?.connection?.close();
  }

  /** Keeps the household's data, so that unsent commands survive signing in again. */
  async function expireSession(session: SavedSession | null): Promise<void> {
    await close();
    store.setState({ account: null, expiredSession: session });
    onSessionEnd();
  }

  async function deleteFamilyData(): Promise<void> {
    await close();
    device.setBackgroundSyncEnabled(false);
    await device.storage.deleteAllEntries();
    device.deleteCachedFiles();
    // After the data: if the app is killed in between, the revoked token triggers another erase.
    await device.secrets.deleteSecret('session');
    store.setState({ account: null, expiredSession: null });
    onSessionEnd();
    await resetFamilySettings();
  }

  async function eraseDevice(): Promise<void> {
    const session = store.getState().account?.session ?? null;
    try {
      await deleteFamilyData();
    } catch (error) {
      await expireSession(session);
      // Offline the token is still valid, and the next launch would open the household with it.
      await device.secrets.deleteSecret('session');
      throw error;
    }
  }

  function handleServerError(session: SavedSession, { code }: ApiError): void {
    if (store.getState().account?.session.token !== session.token) return;
    // If erasing fails, the household still closes, and the next launch erases again.
    if (code === 'session-revoked') void deleteFamilyData().catch(() => expireSession(session));
    if (code === 'session-expired' || code === 'not-a-member') void expireSession(session);
  }

  async function openSession(session: SavedSession): Promise<void> {
    const { serverUrl, token, householdId } = session;
    const callApi = createApiClient({
      serverUrl,
      token,
      fetch: device.fetch,
      startTimer: device.runtime.startTimer,
      onServerError: (error) => handleServerError(session, error),
    });
    await close();
    const connection =
      householdId === null
        ? null
        : await openHouseholdConnection(device, { serverUrl, token, householdId, callApi });
    store.setState({ account: { session, callApi, connection }, expiredSession: null });
  }

  async function startSession(session: SavedSession): Promise<void> {
    // The previous household's queue stays on disk, in case its parent signs in again.
    const { expiredSession } = store.getState();
    if (expiredSession && expiredSession.householdId !== session.householdId) {
      await resetFamilySettings();
    }
    await saveSession(device.secrets, session);
    await openSession(session);
  }

  if (savedSession) await openSession(savedSession);
  return { store, startSession, eraseDevice, close };
}
