import * as v from 'valibot';
import { parseJson } from '../json';
import type { KeyValueStore } from './key-value-store';

/** Increase this, and migrate older entries in `decodeEntry`, when a saved schema changes. */
const FORMAT_VERSION = 1;

const QUARANTINE_KEY_PREFIX = 'quarantine/';

const VersionedEntry = v.object({ formatVersion: v.literal(FORMAT_VERSION), data: v.unknown() });

export function encodeEntry(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Returns undefined if `text` is corrupt or was written in a format that this app does not know. */
export function decodeEntry<Data>(
  schema: v.GenericSchema<unknown, Data>,
  text: string,
): Data | undefined {
  const result = v.safeParse(schema, parseJson(VersionedEntry, text)?.data);
  return result.success ? result.output : undefined;
}

/** Moves unreadable entries to keys that nothing overwrites: they may hold an unsent box. */
export async function quarantineEntries(
  store: KeyValueStore,
  entries: ReadonlyMap<string, string>,
  quarantineId: string,
): Promise<void> {
  const writes = new Map<string, string | null>();
  for (const [key, text] of entries) {
    writes.set(key, null);
    writes.set(`${QUARANTINE_KEY_PREFIX}${quarantineId}/${key}`, text);
  }
  await store.writeEntries(writes);
}
