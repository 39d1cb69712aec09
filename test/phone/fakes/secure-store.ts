// expo-secure-store with the restrictions of the iOS keychain.
import { beforeEach } from '@jest/globals';
import type { SecureStoreOptions } from 'expo-secure-store';

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
const MAX_VALUE_BYTES = 2048;

interface KeychainItem {
  readonly value: string;
  readonly isReadableWhileLocked: boolean;
}

interface Keychain {
  lockState: 'unlocked' | 'locked' | 'before-first-unlock';
  readonly items: Map<string, KeychainItem>;
}

export const keychain: Keychain = { lockState: 'unlocked', items: new Map() };

function isReadable(item: KeychainItem): boolean {
  if (keychain.lockState === 'locked') return item.isReadableWhileLocked;
  return keychain.lockState === 'unlocked';
}

async function getItemAsync(key: string): Promise<string | null> {
  const item = keychain.items.get(key);
  if (item && !isReadable(item)) throw new Error('User interaction is not allowed');
  return item?.value ?? null;
}

async function setItemAsync(
  key: string,
  value: string,
  options?: SecureStoreOptions,
): Promise<void> {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key "${key}"`);
  if (Buffer.byteLength(value) > MAX_VALUE_BYTES) throw new Error(`Value of "${key}" is too large`);
  const isReadableWhileLocked = options?.keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  keychain.items.set(key, { value, isReadableWhileLocked });
}

async function deleteItemAsync(key: string): Promise<void> {
  keychain.items.delete(key);
}

export const secureStoreModule = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  getItemAsync,
  setItemAsync,
  deleteItemAsync,
};

beforeEach(() => {
  keychain.lockState = 'unlocked';
  keychain.items.clear();
});
