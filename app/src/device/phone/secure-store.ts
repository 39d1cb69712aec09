import type { KeyValueStore } from '@snackbox/core/sync/key-value-store';
import { Mutex } from 'async-mutex';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  type SecureStoreOptions,
} from 'expo-secure-store';
import type { SecretName, SecretStore } from '../device';

// The background task reads the session while the phone is locked. No backup moves it elsewhere.
const KEYCHAIN_OPTIONS: SecureStoreOptions = {
  keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/**
 * The iOS keychain outlives an uninstall, and `markerStore` does not. A secret counts only if it
 * has a marker there, so a fresh install ignores the previous owner's session and PIN.
 */
export function createSecureStore(markerStore: KeyValueStore): SecretStore {
  // Each operation has two steps, which must not interleave with another's.
  const mutex = new Mutex();

  async function readSecret(name: SecretName): Promise<string | null> {
    const markers = await markerStore.readEntries(name);
    return markers.has(name) ? getItemAsync(name, KEYCHAIN_OPTIONS) : null;
  }

  async function writeSecret(name: SecretName, value: string): Promise<void> {
    await setItemAsync(name, value, KEYCHAIN_OPTIONS);
    await markerStore.writeEntries(new Map([[name, 'written']]));
  }

  async function deleteSecret(name: SecretName): Promise<void> {
    await markerStore.writeEntries(new Map([[name, null]]));
    await deleteItemAsync(name, KEYCHAIN_OPTIONS);
  }

  return {
    readSecret: (name) => mutex.runExclusive(() => readSecret(name)),
    writeSecret: (name, value) => mutex.runExclusive(() => writeSecret(name, value)),
    deleteSecret: (name) => mutex.runExclusive(() => deleteSecret(name)),
  };
}
