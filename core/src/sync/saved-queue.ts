import { getLocalDate } from '../rules/box-date';
import type { Runtime } from '../runtime';
import { takeBatch } from './batch';
import type { KeyValueStore } from './key-value-store';
import { PROTOCOL_VERSION } from './protocol';
import { decodeState, getHouseholdKeyPrefix } from './state-entries';
import type { SyncTransport } from './transport';

interface SavedQueueOptions {
  readonly householdId: string;
  readonly readEntries: KeyValueStore['readEntries'];
  readonly sendRequest: SyncTransport['sendRequest'];
  readonly getTime: Runtime['getTime'];
}

/**
 * Sends the queue on disk in order, and rejects at the first request that fails.
 *
 * It writes nothing, because a sync client may own the store. That client sends the same commands
 * again, and the server answers with their stored outcomes instead of applying them twice.
 */
export async function sendSavedQueue({
  householdId,
  readEntries,
  sendRequest,
  getTime,
}: SavedQueueOptions): Promise<void> {
  const entries = await readEntries(getHouseholdKeyPrefix(householdId));
  const { queue, cursor } = decodeState(householdId, entries).state;
  let version = cursor.version;
  let sentCount = 0;
  let commands = takeBatch(queue);

  while (commands.length > 0) {
    const update = await sendRequest({
      protocol: PROTOCOL_VERSION,
      householdId,
      version,
      today: getLocalDate(getTime()),
      commands,
    });
    version = update.version;
    sentCount += commands.length;
    commands = takeBatch(queue.slice(sentCount));
  }
}
