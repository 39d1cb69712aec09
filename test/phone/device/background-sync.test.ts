import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { beforeEach, expect, jest, test } from '@jest/globals';
import type { Device } from '@snackbox/app/src/device/device';
import { createPhoneDevice } from '@snackbox/app/src/device/phone/phone-device';
import { saveSession } from '@snackbox/app/src/state/saved-session';
import { createLocalState } from '@snackbox/core/sync/local-state';
import type { SyncUpdate } from '@snackbox/core/sync/protocol';
import { openStateStorage } from '@snackbox/core/sync/state-storage';
import { BackgroundTaskResult } from 'expo-background-task';
import { registeredTaskNames, runRegisteredTasks } from '../fakes/background-task';
import { keychain } from '../fakes/secure-store';

const SESSION = {
  serverUrl: 'https://family.example',
  token: 'token',
  userId: randomUUID(),
  email: 'anna@example.com',
  householdId: randomUUID(),
};
const COMMAND = {
  type: 'addRecipient',
  recipientId: randomUUID(),
  fields: { label: 'Anna', phone: '+4915123456789', enabled: true },
} as const;
const UPDATE: SyncUpdate = {
  type: 'snapshot',
  version: 1,
  serverTime: 0,
  changes: {},
  outcomes: [],
};

const fetchMock = jest.spyOn(globalThis, 'fetch');

beforeEach(() => {
  fetchMock.mockImplementation(async () => new Response(JSON.stringify(UPDATE)));
});

function launchApp(): Device {
  return createPhoneDevice('https://default.example');
}

/** Returns a running app with one queued command and the task registered. */
async function launchAppWithQueue(): Promise<Device> {
  const device = launchApp();
  await saveSession(device.secrets, SESSION);
  const storage = await openStateStorage(device.storage, SESSION.householdId, device.runtime);
  await createLocalState(storage, device.runtime).enqueueCommand(COMMAND);
  device.setBackgroundSyncEnabled(true);
  await setImmediate();
  return device;
}

/** Starts a new process, as the system does for a closed app, and runs its tasks. */
function runTasksInNewProcess(): Promise<unknown[]> {
  launchApp();
  return runRegisteredTasks();
}

test("a closed app sends its queue to the session's server while the phone is locked", async () => {
  await launchAppWithQueue();
  keychain.lockState = 'locked';

  await runTasksInNewProcess();

  expect(fetchMock).toHaveBeenCalledWith(
    'https://family.example/sync',
    expect.objectContaining({
      headers: expect.objectContaining({ authorization: 'Bearer token' }),
      body: expect.stringContaining(JSON.stringify(COMMAND)),
    }),
  );
});

test('the task does not write to the store', async () => {
  const { storage } = await launchAppWithQueue();
  const entriesBefore = await storage.readEntries('');

  await runTasksInNewProcess();

  expect(await storage.readEntries('')).toEqual(entriesBefore);
});

test('the task unregisters after success', async () => {
  await launchAppWithQueue();

  expect(await runTasksInNewProcess()).toEqual([BackgroundTaskResult.Success]);
  expect(registeredTaskNames.size).toBe(0);
});

test('the task stays registered while a running app has it enabled', async () => {
  await launchAppWithQueue();

  expect(await runRegisteredTasks()).toEqual([BackgroundTaskResult.Success]);
  expect(registeredTaskNames.size).toBe(1);
});

test('the task stays registered when the server is unreachable', async () => {
  await launchAppWithQueue();
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  expect(await runTasksInNewProcess()).toEqual([BackgroundTaskResult.Failed]);
  expect(registeredTaskNames.size).toBe(1);
});

test('the task stays registered when the keychain is unreadable', async () => {
  await launchAppWithQueue();
  keychain.lockState = 'before-first-unlock';

  expect(await runTasksInNewProcess()).toEqual([BackgroundTaskResult.Failed]);
  expect(registeredTaskNames.size).toBe(1);
});

test('the task sends nothing without a session', async () => {
  const { secrets } = await launchAppWithQueue();
  await secrets.deleteSecret('session');

  await runTasksInNewProcess();

  expect(fetchMock).not.toHaveBeenCalled();
});

test('disabling directly after enabling leaves no task', async () => {
  const device = launchApp();

  device.setBackgroundSyncEnabled(true);
  device.setBackgroundSyncEnabled(false);
  await setImmediate();

  expect(registeredTaskNames.size).toBe(0);
});
