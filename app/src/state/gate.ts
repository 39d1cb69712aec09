import type { CancelTimer } from '@snackbox/core/runtime';
import { AppState, Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/device';

const IDLE_TIMEOUT_MS = 5 * 60 * 1000;

interface GateState {
  /** Never persisted, so a restart locks the gate. */
  readonly isUnlocked: boolean;
  readonly hasPin: boolean;
}

export interface GateService {
  readonly store: StoreApi<GateState>;
  readonly unlockGate: () => void;
  readonly lockGate: () => void;
  /** Restarts the idle timeout. */
  readonly recordActivity: () => void;
  /** Keeps the gate unlocked while `openSystemUi`, such as the camera, backgrounds the app. */
  readonly runSystemUi: <Value>(openSystemUi: () => Promise<Value>) => Promise<Value>;
  /** Stores an encoded PIN record, or removes the PIN if `encodedPin` is null. */
  readonly storePin: (encodedPin: string | null) => Promise<void>;
  readonly close: () => void;
}

export function createGate({ secrets, runtime }: Device, hasPin: boolean): GateService {
  const store = createStore<GateState>(() => ({ isUnlocked: false, hasPin }));
  let cancelIdleTimer: CancelTimer | undefined;
  let openSystemUiCount = 0;

  function lockGate(): void {
    cancelIdleTimer?.();
    store.setState({ isUnlocked: false });
  }

  function recordActivity(): void {
    if (!store.getState().isUnlocked) return;
    cancelIdleTimer?.();
    cancelIdleTimer = runtime.startTimer(IDLE_TIMEOUT_MS, lockGate);
  }

  function unlockGate(): void {
    store.setState({ isUnlocked: true });
    recordActivity();
  }

  async function runSystemUi<Value>(openSystemUi: () => Promise<Value>): Promise<Value> {
    openSystemUiCount += 1;
    try {
      return await openSystemUi();
    } finally {
      openSystemUiCount -= 1;
    }
  }

  async function storePin(encodedPin: string | null): Promise<void> {
    if (encodedPin === null) await secrets.deleteSecret('pin');
    else await secrets.writeSecret('pin', encodedPin);
    store.setState({ hasPin: encodedPin !== null });
  }

  // Not on 'inactive', which iOS also reports for a permission prompt or Control Center.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    // On iOS the camera and the picker run inside the app, so only the user can background it.
    const isCausedBySystemUi = openSystemUiCount > 0 && Platform.OS !== 'ios';
    if (appState === 'background' && !isCausedBySystemUi) lockGate();
  });

  function close(): void {
    cancelIdleTimer?.();
    appStateSubscription.remove();
  }

  return { store, unlockGate, lockGate, recordActivity, runSystemUi, storePin, close };
}
