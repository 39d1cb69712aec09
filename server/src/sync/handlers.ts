import { getReadSet } from '@snackbox/core/commands/read-set';
import type { Delta, SyncRequest, SyncUpdate } from '@snackbox/core/sync/protocol';
import { NotAMemberError } from '../households/not-a-member-error';
import type { Handlers } from '../http/endpoint-routes';
import type { Services } from '../services';
import { decideCommands, parseCommand } from './commands';
import { readDelta, readSnapshot } from './updates';

export function createSyncHandlers({ database, writer, clock }: Services): Handlers<'sync'> {
  /** Returns the committed delta, with one outcome per command of `request`, in order. */
  async function commitCommands(request: SyncRequest, sessionId: string): Promise<Delta> {
    const commands = request.commands.map(parseCommand);
    const commandIds = commands.map((command) => command.id);
    const readSet = getReadSet(commands.flatMap(({ envelope }) => envelope?.command ?? []));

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
      // A device is ahead of the server after the database was restored from a backup.
      const isDeviceAhead = body.version !== null && body.version > caller.householdVersion;
      const request = isDeviceAhead ? { ...body, version: null } : body;
      if (request.commands.length === 0) return readUpdate(request);

      const delta = await commitCommands(request, caller.sessionId);
      if (delta.baseVersion === request.version) return delta;
      return { ...(await readUpdate(request)), outcomes: delta.outcomes };
    },
  };
}
