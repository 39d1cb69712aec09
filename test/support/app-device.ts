import { randomUUID } from 'node:crypto';
import type { Device } from '@snackbox/app/src/device/device';
import type { KeyValueStore } from '@snackbox/core/sync/key-value-store';
import { systemClock } from '@snackbox/server/scheduling/clock';

/** Returns as much of a `Device` as the app needs to store its settings, session and PIN. */
export function createAppDevice(storage: KeyValueStore, secrets: Map<string, string>): Device {
  const device: Partial<Device> = {
    storage,
    secrets: {
      readSecret: async (name) => secrets.get(name) ?? null,
      writeSecret: async (name, value) => void secrets.set(name, value),
      deleteSecret: async (name) => void secrets.delete(name),
    },
    languageTags: [],
    runtime: { ...systemClock, createId: randomUUID, getRandomFraction: Math.random },
  };
  return device as Device;
}
