import { getReadSet } from '@snackbox/core/commands/read-set';
import type { Delta, SyncRequest, SyncUpdate } from '@snackbox/core/sync/protocol';
import { isMemberOf } from '../accounts/authenticator';
import { NotAMemberError } from '../households/not-a-member-error';
import type { Handlers } from '../http/endpoint-routes';
import type { Services } from '../services';
import { decideCommands, parseCommand } from './commands';
import { readDelta, readSnapshot } from './updates';

/** A delta grows with the versions that it spans, up to all history. A snapshot does not. */
const MAX_VERSIONS_PER_DELTA = 500;

function canUseDelta(deviceVersion: number, serverVersion: number): boolean {
  // A device is ahead of the server after the database was restored from a backup.
  const missedVersionCount = serverVersion - deviceVersion;
  return missedVersionCount >= 0 && missedVersionCount <= MAX_VERSIONS_PER_DELTA;
}

export function createSyncHandlers({
  database,
  writer,
  authenticator,
  clock,
}: Services): Handlers<'sync'> {
  /** Returns one outcome per command, in order. The writer rejects a session that is no member's. */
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

  /** Returns the household's version. */
  async function authorizeRead({ householdId }: SyncRequest, sessionId: string): Promise<number> {
    const caller = await authenticator.findCaller(sessionId);
    if (!isMemberOf(caller, householdId)) throw new NotAMemberError();
    return caller.householdVersion;
  }

  function readUpdate(
    { householdId, version, today }: SyncRequest,
    serverVersion: number,
  ): Promise<SyncUpdate> {
    const source = { database, householdId, now: clock.getTime() };
    const usesDelta = version !== null && canUseDelta(version, serverVersion);
    return usesDelta ? readDelta(source, version) : readSnapshot(source, today);
  }

  return {
    sync: async ({ caller: { sessionId }, body: request }): Promise<SyncUpdate> => {
      if (request.commands.length === 0) {
        return readUpdate(request, await authorizeRead(request, sessionId));
      }
      const delta = await commitCommands(request, sessionId);
      if (delta.baseVersion === request.version) return delta;
      return { ...(await readUpdate(request, delta.baseVersion)), outcomes: delta.outcomes };
    },
  };
}
