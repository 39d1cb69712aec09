import { useEffect, useEffectEvent } from 'react';

/** Calls `onClose` when `shouldClose` becomes true. */
export function useCloseWhen(shouldClose: boolean, onClose: () => void): void {
  const closeScreen = useEffectEvent(onClose);
  useEffect(() => {
    if (shouldClose) closeScreen();
  }, [shouldClose]);
}
