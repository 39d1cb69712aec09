import type { SecretName, SecretStore } from '@snackbox/app/src/device/device';
import type { KeyValueStore } from '@snackbox/core/sync/key-value-store';

/** Browsers have no keychain, so only the same-origin policy protects these values. */
export function createSecretStore(store: KeyValueStore): SecretStore {
  async function readSecret(name: SecretName): Promise<string | null> {
    const entries = await store.readEntries(name);
    return entries.get(name) ?? null;
  }

  return {
    readSecret,
    writeSecret: (name, value) => store.writeEntries(new Map([[name, value]])),
    deleteSecret: (name) => store.writeEntries(new Map([[name, null]])),
  };
}
