import { useContext, useSyncExternalStore, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLazyModule } from '../state/use-lazy-module';
import { AccountContext, useServices } from '../state/use-services';

function subscribeToNothing(): () => void {
  return () => undefined;
}

function useHasRejections(): boolean {
  const syncStore = useContext(AccountContext)?.connection?.syncClient.store;
  return useSyncExternalStore(syncStore?.subscribe ?? subscribeToNothing, () =>
    Boolean(syncStore?.getState().rejections.length),
  );
}

/** Loads the toaster only once it may be needed: evaluating it would delay a child's first taps. */
export function ToastHost(): ReactNode {
  const { gate, toastQueue } = useServices();
  const isGateUnlocked = useStore(gate.store, ({ isUnlocked }) => isUnlocked);
  const hasToasts = useStore(toastQueue, ({ toasts }) => toasts.length > 0);
  const hasRejections = useHasRejections();
  const isNeeded = isGateUnlocked || hasToasts || hasRejections;
  const toasterModule = useLazyModule(() => import('./toaster'), isNeeded);
  return toasterModule && <toasterModule.Toaster />;
}
