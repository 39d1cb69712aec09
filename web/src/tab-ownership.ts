import { createStore, type StoreApi } from 'zustand/vanilla';
import { isAbortError } from './abort-error';

const LOCK_NAME = 'snackbox-store';

/** After a reload, the browser may take a moment to release the previous page's lock. */
const RETRY_DELAY_MS = 500;

export type BlockedReason = 'owned-elsewhere' | 'insecure-origin' | 'unsupported-browser';
type OwnershipStatus = 'pending' | 'owner' | BlockedReason;

/** Tabs share one database, and a sync client assumes that it is the only writer. */
export interface TabOwnership {
  readonly store: Omit<StoreApi<OwnershipStatus>, 'setState'>;
  /** Makes this tab the owner. The previous owner's status becomes `owned-elsewhere`. */
  readonly takeOwnership: () => void;
}

export function requestTabOwnership(): TabOwnership {
  const store = createStore<OwnershipStatus>(() => 'pending');

  /** Stays pending for as long as this tab holds the lock. */
  async function holdLock(options: LockOptions): Promise<'unavailable' | 'stolen' | 'denied'> {
    try {
      await navigator.locks.request(LOCK_NAME, options, async (lock) => {
        if (!lock) return;
        store.setState('owner');
        await new Promise(() => {
          // Never settles, so the lock is held until the page closes or another tab steals it.
        });
      });
      return 'unavailable';
    } catch (error) {
      // A browser that blocks site data rejects with a SecurityError instead.
      return isAbortError(error) ? 'stolen' : 'denied';
    }
  }

  async function acquireOwnership(options: LockOptions): Promise<void> {
    store.setState('pending');
    let outcome = await holdLock(options);
    if (outcome === 'unavailable') {
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      outcome = await holdLock(options);
    }
    store.setState(outcome === 'denied' ? 'unsupported-browser' : 'owned-elsewhere');
  }

  function takeOwnership(): void {
    // Without this check, a double tap would steal the lock from this same tab.
    if (store.getState() === 'owned-elsewhere') void acquireOwnership({ steal: true });
  }

  if (!isSecureContext) store.setState('insecure-origin');
  else if ('locks' in navigator) void acquireOwnership({ ifAvailable: true });
  else store.setState('unsupported-browser');

  return { store, takeOwnership };
}
