import type { EndpointResponse } from '@snackbox/core/api/endpoints';
import { ApiError } from '@snackbox/core/api/errors';
import type { Database } from '../database/database';
import { leaveHousehold } from '../households/membership';
import { ACKNOWLEDGEMENT, type Acknowledgement, type Handlers } from '../http/endpoint-routes';
import type { Services } from '../services';
import type { ServerEvent } from '../sync/event-bus';
import type { Caller } from './authenticator';
import { listDevices } from './devices';
import { revokeSessions } from './sessions';
import { deleteUser, lockUser } from './users';

export function createAccountHandlers({
  database,
  writer,
  eventBus,
}: Services): Handlers<'signOut' | 'deleteAccount' | 'listDevices' | 'revokeSession'> {
  /** Commits and publishes a revocation that changes no household. */
  async function commitRevocation(
    revoke: (transaction: Database) => Promise<ServerEvent[]>,
  ): Promise<void> {
    const committedEvents = await database.transaction().execute(async (transaction) => {
      const events = await revoke(transaction);
      await eventBus.notifyOtherProcesses(transaction, events);
      return events;
    });
    eventBus.emitLocally(committedEvents);
  }

  async function deleteNonMember(transaction: Database, caller: Caller): Promise<ServerEvent[]> {
    if (await lockUser(transaction, caller)) {
      throw new ApiError(
        'already-in-household',
        'The caller joined a household during the request',
      );
    }
    const events = await revokeSessions(transaction, { userId: caller.userId });
    await deleteUser(transaction, caller);
    return events;
  }

  return {
    signOut: async ({ caller }): Promise<Acknowledgement> => {
      await commitRevocation((transaction) =>
        revokeSessions(transaction, { id: caller.sessionId }),
      );
      return ACKNOWLEDGEMENT;
    },

    deleteAccount: async ({ caller, body }): Promise<Acknowledgement> => {
      const { householdId, sessionId, userId } = caller;
      if (householdId === null) {
        await commitRevocation((transaction) => deleteNonMember(transaction, caller));
        return ACKNOWLEDGEMENT;
      }
      await writer.commitLocked({ householdId, sessionId }, async (household, transaction) => {
        await lockUser(transaction, caller);
        const mutation = await leaveHousehold(transaction, household, userId, body);
        await deleteUser(transaction, caller);
        return mutation;
      });
      return ACKNOWLEDGEMENT;
    },

    listDevices: async ({ caller }): Promise<EndpointResponse<'listDevices'>> => ({
      devices: await listDevices(database, caller),
    }),

    revokeSession: async ({ caller, params }): Promise<Acknowledgement> => {
      await writer.commitLocked(caller, async (_household, transaction) => {
        const devices = await listDevices(transaction, caller);
        if (!devices.some((device) => device.sessionId === params.id)) {
          throw new ApiError('not-found', `No member has the session ${params.id}`);
        }
        return { revocations: await revokeSessions(transaction, { id: params.id }) };
      });
      return ACKNOWLEDGEMENT;
    },
  };
}
