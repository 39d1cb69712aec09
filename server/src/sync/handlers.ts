import { getReadSet } from '@snackbox/core/commands/read-set';
import type { Delta, SyncRequest, SyncUpdate } from '@snackbox/core/sync/protocol';
import { NotAMemberError } from '../households/not-a-member-error';
import type { Handlers } from '../http/endpoint-routes';
import type { Services } from '../services';
import { decideCommands, parseCommand } from './commands';
import { readDelta, readSnapshot } from './updates';

/** A delta grows with the versions that it spans, up to all history. A snapshot does not. */
const MAX_VERSIONS_PER_DELTA = 500;

function canUseDelta(deviceVersion: number | null, serverVersion: number): boolean {
  if (deviceVersion === null) return false;
  // A device is ahead of the server after the database was restored from a backup.
  const missedVersionCount = serverVersion - deviceVersion;
  return missedVersionCount >= 0 && missedVersionCount <= MAX_VERSIONS_PER_DELTA;
}

export function createSyncHandlers({ database, writer, clock }: Services): Handlers<'sync'> {
  /** Returns the committed delta, with one outcome per command of `request`, in order. */
  async function commitCommands(request: SyncRequest, sessionId: string): Promise<Delta> {
    const commands = request.commands.map(parseCommand);
    const commandIds = commands.map((command) => command.id);
    const envelopes = commands.flatMap(({ envelope }) => envelope ?? []);
    const earliestTimestamp = Math.min(
      clock.getTime(),
      ...envelopes.map(({ timestamp }) => timestamp),
    );
    const readSet = getReadSet(
      envelopes.map(({ command }) => command),
      earliestTimestamp,
    );

    const { delta } = await writer.commitBatched(
      { householdId: request.householdId, sessionId, readSet, commandIds },
      (household) => decideCommands(household, commands),
    );
    const outcomesById = new Map(delta.outcomes.map((outcome) => [outcome.commandId, outcome]));
    return { ...delta, outcomes: commandIds.flatMap((id) => outcomesById.get(id) ?? []) };
  }

  async function readUpdate({ householdId, version, today }: SyncRequest): Promise<SyncUpdate> {
    const source = { database, householdId, now: clock.getTime() };
    return version === null ? readSnapshot(source, today) : readDelta(source, version);
  }

  return {
    sync: async ({ caller, body }): Promise<SyncUpdate> => {
      if (body.householdId !== caller.householdId) throw new NotAMemberError();
      const version = canUseDelta(body.version, caller.householdVersion) ? body.version : null;
      const request = { ...body, version };
      if (request.commands.length === 0) return readUpdate(request);

      const delta = await commitCommands(request, caller.sessionId);
      if (delta.baseVersion === request.version) return delta;
      return { ...(await readUpdate(request)), outcomes: delta.outcomes };
    },
  };
}
