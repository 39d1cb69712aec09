import { createApiClient } from '@snackbox/core/api/client';
import { sendSavedQueue } from '@snackbox/core/sync/saved-queue';
import { Mutex } from 'async-mutex';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { loadSession } from '../../state/saved-session';
import type { Device } from '../device';

const TASK_NAME = 'send-saved-queue';

/** The shortest interval that Android allows. Both systems may wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

type BackgroundSyncOptions = Pick<Device, 'storage' | 'secrets' | 'runtime' | 'fetch'>;

async function sendQueue({
  storage,
  secrets,
  runtime,
  fetch,
}: BackgroundSyncOptions): Promise<void> {
  const session = await loadSession(secrets);
  if (!session?.householdId) return;

  const { serverUrl, token, householdId } = session;
  const callApi = createApiClient({ serverUrl, token, fetch, startTimer: runtime.startTimer });
  await sendSavedQueue({
    householdId,
    readEntries: storage.readEntries,
    sendRequest: (body) => callApi('sync', { body }),
    getTime: runtime.getTime,
  });
}

/**
 * Defines the task that sends the queue while the app is closed, and returns its on/off switch.
 * Must run while the entry module loads: a background launch mounts no component.
 */
export function defineBackgroundSync(
  options: BackgroundSyncOptions,
): Device['setBackgroundSyncEnabled'] {
  // Registering takes several native calls, which a later unregistering must not overtake.
  const mutex = new Mutex();
  let isEnabledByApp = false;

  function updateRegistration(): Promise<void> {
    return mutex.runExclusive(() => {
      if (!isEnabledByApp) return unregisterTaskAsync(TASK_NAME);
      return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
    });
  }

  defineTask(TASK_NAME, async () => {
    try {
      await sendQueue(options);
      // Unregisters the task, unless a running app needs it for commands queued in the meantime.
      await updateRegistration();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });

  return (isEnabled) => {
    isEnabledByApp = isEnabled;
    updateRegistration().catch((error: unknown) => {
      console.warn(`Updating the registration of task "${TASK_NAME}" failed`, error);
    });
  };
}
