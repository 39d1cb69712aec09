import { Session } from '@snackbox/core/api/endpoints';
import { decodeEntry, encodeEntry } from '@snackbox/core/sync/saved-format';
import * as v from 'valibot';
import type { SecretStore } from '../device/device';

// The server's address is saved with the token, so the token is never sent to another server.
const SavedSession = v.object({ ...Session.entries, serverUrl: v.string() });
export type SavedSession = v.InferOutput<typeof SavedSession>;

export async function loadSession(secrets: SecretStore): Promise<SavedSession | null> {
  const text = await secrets.readSecret('session');
  if (text === null) return null;
  return decodeEntry(SavedSession, text) ?? null;
}

export async function saveSession(secrets: SecretStore, session: SavedSession): Promise<void> {
  await secrets.writeSecret('session', encodeEntry(session));
}
