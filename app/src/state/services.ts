import { getApiErrorCode } from '@snackbox/core/api/errors';
import { ALL_CHILDREN } from '@snackbox/core/records/child-selection';
import { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/device';
import { openAccount, type AccountService } from './account';
import { startClock, type ClockService } from './clock';
import { createGate, type GateService } from './gate';
import { loadSession } from './saved-session';
import { openSettings, type SettingsService } from './settings';

/** A mutation's variables can hold a one-time code, so it is not cached after unmounting. */
const MUTATION_GC_TIME_MS = 100;

export interface Toast {
  readonly kind: 'error' | 'success';
  readonly message: string;
}

/** The state of one `<App>`. No module holds any, so several apps can run in one process. */
export interface Services {
  readonly device: Device;
  readonly settings: SettingsService;
  readonly account: AccountService;
  readonly gate: GateService;
  readonly clock: ClockService;
  readonly queryClient: QueryClient;
  /** Toasts wait here because the toaster loads lazily. */
  readonly toastQueue: StoreApi<{ toasts: readonly Toast[] }>;
  /** The device time of each child's latest "Yes", by child id. */
  readonly lastConfirmTimes: Map<string, number>;
  /** The values of forms that were open when the gate locked itself, by form key. */
  readonly formDrafts: Map<string, unknown>;
  readonly close: () => Promise<void>;
}

function createQueryClient(): QueryClient {
  const options = {
    // The server's responses show whether it is reachable; the system's network flag does not.
    networkMode: 'always',
    retry: (failureCount: number, error: Error): boolean =>
      failureCount < 1 && getApiErrorCode(error) === 'unreachable',
  } as const;
  return new QueryClient({
    defaultOptions: { queries: options, mutations: { ...options, gcTime: MUTATION_GC_TIME_MS } },
  });
}

/** Loads the device's saved state. Rejects if its storage cannot be read. */
export async function openServices(device: Device): Promise<Services> {
  const [settings, savedPin, savedSession] = await Promise.all([
    openSettings(device),
    device.secrets.readSecret('pin'),
    loadSession(device.secrets),
  ]);
  const gate = createGate(device, savedPin !== null);
  const queryClient = createQueryClient();
  const formDrafts = new Map<string, unknown>();

  function onSessionEnd(): void {
    gate.lockGate();
    formDrafts.clear();
    queryClient.removeQueries();
  }

  async function resetFamilySettings(): Promise<void> {
    await gate.storePin(null);
    // Also saves the language and appearance again, which are not the family's data.
    await settings.updateSettings({ visibleChildren: ALL_CHILDREN });
  }

  const account = await openAccount(device, savedSession, {
    onSessionEnd,
    resetFamilySettings,
  }).catch((error: unknown) => {
    gate.close();
    throw error;
  });
  const clock = startClock(device.runtime);
  const toastQueue = createStore<{ toasts: readonly Toast[] }>(() => ({ toasts: [] }));

  async function close(): Promise<void> {
    gate.close();
    clock.close();
    queryClient.clear();
    await account.close();
  }

  return {
    device,
    settings,
    account,
    gate,
    clock,
    queryClient,
    toastQueue,
    lastConfirmTimes: new Map(),
    formDrafts,
    close,
  };
}
