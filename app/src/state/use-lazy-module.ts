import { useEffect, useEffectEvent, useState } from 'react';
import { useTimeout } from '../ui/timing';

const RETRY_DELAY_MS = 3000;

/**
 * Starts `importModule` after the calling component has mounted, and retries until it loads.
 * Unlike `React.lazy`, this recovers from a failed download and suspends nothing.
 */
export function useLazyModule<Module>(
  importModule: () => Promise<Module>,
  isNeeded = true,
): Module | undefined {
  const [module, setModule] = useState<Module>();
  const [hasFailed, setHasFailed] = useState(false);
  useTimeout(hasFailed ? RETRY_DELAY_MS : null, () => setHasFailed(false));

  const loadModule = useEffectEvent(() => importModule().then(setModule, () => setHasFailed(true)));
  const shouldLoad = isNeeded && !hasFailed && module === undefined;
  useEffect(() => {
    if (shouldLoad) void loadModule();
  }, [shouldLoad]);
  return module;
}
