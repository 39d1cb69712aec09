import type { EndpointResponse } from '@snackbox/core/api/endpoints';
import { ApiError } from '@snackbox/core/api/errors';
import { ACKNOWLEDGEMENT, type Acknowledgement, type Handlers } from '../http/endpoint-routes';
import { getClientNetwork } from '../limits/client-network';
import { HOUR_MS } from '../scheduling/clock';
import type { Services } from '../services';
import { findInvitingHouseholdId, getOrCreateInvite, InviteInvalidError } from './invites';
import { createHousehold, joinHousehold, leaveHousehold, removeMember } from './membership';

const JOIN_LIMITS = {
  perClient: { name: 'invite attempts per client and hour', maxUses: 30, windowMs: HOUR_MS },
  perEmail: { name: 'invite attempts per address and hour', maxUses: 10, windowMs: HOUR_MS },
};

export function createMembershipHandlers({
  database,
  writer,
  authenticator,
  rateLimiter,
  clock,
}: Services): Handlers<
  'createHousehold' | 'joinHousehold' | 'getInvite' | 'leaveHousehold' | 'removeMember'
> {
  return {
    createHousehold: ({ caller, body }): Promise<EndpointResponse<'createHousehold'>> =>
      database
        .transaction()
        .execute((transaction) => createHousehold(transaction, caller, body, clock.getTime())),

    joinHousehold: async ({
      caller,
      body: { inviteCode },
      ipAddress,
    }): Promise<EndpointResponse<'joinHousehold'>> => {
      await rateLimiter.enforceLimit(JOIN_LIMITS.perClient, getClientNetwork(ipAddress));
      await rateLimiter.enforceLimit(JOIN_LIMITS.perEmail, caller.email);

      const householdId = await findInvitingHouseholdId(database, inviteCode, clock.getTime());
      if (householdId) {
        const { mutation } = await writer.commitLocked(
          { householdId, sessionId: null },
          (household, transaction) => joinHousehold(transaction, household, caller, inviteCode),
        );
        return { householdId, isNewMember: mutation.isNewMember };
      }

      // A repeated request finds its code used up, possibly only since it was authenticated.
      const currentCaller = await authenticator.findCaller(caller.sessionId);
      if (!currentCaller?.householdId) throw new InviteInvalidError();
      return { householdId: currentCaller.householdId, isNewMember: false };
    },

    getInvite: async ({ caller }): Promise<EndpointResponse<'getInvite'>> => {
      const { mutation } = await writer.commitLocked(caller, async (household, transaction) => {
        const invite = await getOrCreateInvite(transaction, household.id, clock.getTime());
        return { changes: {}, invite };
      });
      return mutation.invite;
    },

    leaveHousehold: async ({ caller, body }): Promise<Acknowledgement> => {
      await writer.commitLocked(caller, (household, transaction) =>
        leaveHousehold(transaction, household, caller.userId, body),
      );
      return ACKNOWLEDGEMENT;
    },

    removeMember: async ({ caller, params }): Promise<Acknowledgement> => {
      if (params.id === caller.userId) {
        throw new ApiError('invalid-request', 'params.id is the caller; use POST /household/leave');
      }
      await writer.commitLocked(caller, (household, transaction) =>
        removeMember(transaction, household, params.id),
      );
      return ACKNOWLEDGEMENT;
    },
  };
}
