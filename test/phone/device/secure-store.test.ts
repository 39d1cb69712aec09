import { expect, test } from '@jest/globals';
import type { Device } from '@snackbox/app/src/device/device';
import { createPhoneDevice } from '@snackbox/app/src/device/phone/phone-device';
import { keychain } from '../fakes/secure-store';
import { deleteDatabaseFiles } from '../fakes/sqlite';

async function createSignedInDevice(): Promise<Device> {
  const device = createPhoneDevice('');
  await device.secrets.writeSecret('session', 'token');
  return device;
}

function readSessionAfterLaunch(): Promise<string | null> {
  return createPhoneDevice('').secrets.readSecret('session');
}

test('a secret survives a restart', async () => {
  await createSignedInDevice();

  expect(await readSessionAfterLaunch()).toBe('token');
});

test('a fresh install ignores the session that the keychain kept', async () => {
  await createSignedInDevice();

  deleteDatabaseFiles();

  expect(await readSessionAfterLaunch()).toBeNull();
});

test('signing in after a reinstall does not restore the old PIN', async () => {
  await createPhoneDevice('').secrets.writeSecret('pin', 'old hash');
  deleteDatabaseFiles();

  const { secrets } = await createSignedInDevice();

  expect(await secrets.readSecret('pin')).toBeNull();
});

test('a sign-in that directly follows a sign-out survives a restart', async () => {
  const { secrets, storage } = await createSignedInDevice();
  await secrets.deleteSecret('session');
  await storage.deleteAllEntries();

  await secrets.writeSecret('session', 'second token');

  expect(await readSessionAfterLaunch()).toBe('second token');
});

test('deleteAllEntries keeps the secrets', async () => {
  const { storage } = await createSignedInDevice();

  await storage.deleteAllEntries();

  expect(await readSessionAfterLaunch()).toBe('token');
});

test('deleting a secret removes it from the keychain', async () => {
  const { secrets } = await createSignedInDevice();

  await secrets.deleteSecret('session');

  expect(keychain.items.size).toBe(0);
});

test('the session is readable while the phone is locked', async () => {
  await createSignedInDevice();

  keychain.lockState = 'locked';

  expect(await readSessionAfterLaunch()).toBe('token');
});

test('a read before the first unlock rejects instead of reporting a sign-out', async () => {
  const { secrets } = await createSignedInDevice();

  keychain.lockState = 'before-first-unlock';
  await expect(secrets.readSecret('session')).rejects.toThrow();

  keychain.lockState = 'unlocked';
  expect(await secrets.readSecret('session')).toBe('token');
});
