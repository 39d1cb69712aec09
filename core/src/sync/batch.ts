import type { CommandEnvelope } from '../commands/command';
import { MAX_SYNC_BYTES, MAX_SYNC_COMMANDS } from '../limits';

/** An upper bound for the request's other fields and the commas between commands. */
const REQUEST_OVERHEAD_BYTES = 1024;

/** Returns the longest prefix of `queue` that fits into one sync request. */
export function takeBatch(queue: readonly CommandEnvelope[]): CommandEnvelope[] {
  const encoder = new TextEncoder();
  const batch: CommandEnvelope[] = [];
  let byteCount = REQUEST_OVERHEAD_BYTES;
  for (const envelope of queue.slice(0, MAX_SYNC_COMMANDS)) {
    byteCount += encoder.encode(JSON.stringify(envelope)).length;
    if (byteCount > MAX_SYNC_BYTES) break;
    batch.push(envelope);
  }
  return batch;
}
