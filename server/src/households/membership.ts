import { randomUUID } from 'node:crypto';
import type { EndpointRequest, EndpointResponse } from '@snackbox/core/api/endpoints';
import { ApiError } from '@snackbox/core/api/errors';
import { MAX_MEMBERS } from '@snackbox/core/limits';
import type { HouseholdFields } from '@snackbox/core/records/household';
import { DEFAULT_SCHEDULE } from '@snackbox/core/records/schedule';
import type * as v from 'valibot';
import type { Caller } from '../accounts/authenticator';
import { revokeSessions } from '../accounts/sessions';
import { lockUser } from '../accounts/users';
import type { Database } from '../database/database';
import type { Mutation } from '../sync/writer/commit';
import type { LoadedHousehold } from '../sync/writer/load';
import { deleteInvite, InviteInvalidError } from './invites';

/** Above the version 0 of a device that has never synced. */
const INITIAL_VERSION = 1;

type Departure = Required<EndpointRequest<'leaveHousehold'>['body']>;

/** Returns the new household, or the one that the caller already has. */
export async function createHousehold(
  transaction: Database,
  caller: Caller,
  fields: v.InferOutput<typeof HouseholdFields>,
  now: number,
): Promise<EndpointResponse<'createHousehold'>> {
  const currentHouseholdId = await lockUser(transaction, caller);
  if (currentHouseholdId) return { householdId: currentHouseholdId, isNewMember: false };

  const household = {
    id: randomUUID(),
    ...fields,
    ...DEFAULT_SCHEDULE,
    createdAt: now,
    editedAt: {},
  };
  const member = { id: caller.userId, email: caller.email, joinedAt: now };
  const householdRow = { ...household, version: INITIAL_VERSION, latestTimestamp: now };
  const memberRow = { ...member, version: INITIAL_VERSION, householdId: household.id };
  await transaction.insertInto('households').values(householdRow).execute();
  await transaction.insertInto('members').values(memberRow).execute();
  return { householdId: household.id, isNewMember: true };
}

export async function joinHousehold(
  transaction: Database,
  household: LoadedHousehold,
  caller: Caller,
  inviteCode: string,
): Promise<Mutation & { readonly isNewMember: boolean }> {
  const currentHouseholdId = await lockUser(transaction, caller);
  if (currentHouseholdId === household.id) return { isNewMember: false };
  if (currentHouseholdId) {
    throw new ApiError('already-in-household', 'The caller is a member of another household');
  }
  // Someone else may have used the code before the lock was taken. Throwing rolls this back.
  const deletedCode = await deleteInvite(transaction, household.id);
  if (deletedCode !== inviteCode) throw new InviteInvalidError();
  if (household.state.members.size >= MAX_MEMBERS) {
    throw new ApiError('member-limit-reached', `A household has at most ${MAX_MEMBERS} members`);
  }
  const member = { id: caller.userId, email: caller.email, joinedAt: household.serverTime };
  return { changes: { members: [member] }, isNewMember: true };
}

/** Also invalidates the invite code, with which the member could otherwise join again. */
export async function removeMember(
  transaction: Database,
  household: LoadedHousehold,
  userId: string,
): Promise<Mutation> {
  if (!household.state.members.has(userId)) {
    throw new ApiError('not-found', `The household has no member ${userId}`);
  }
  await deleteInvite(transaction, household.id);
  const revocations = await revokeSessions(transaction, { userId });
  return { changes: { removedMemberIds: [userId] }, revocations };
}

export async function leaveHousehold(
  transaction: Database,
  household: LoadedHousehold,
  userId: string,
  { recipientIds, allowHouseholdDeletion }: Departure,
): Promise<Mutation> {
  const { members, recipients } = household.state;
  if (members.size > 1) {
    const { changes, revocations } = await removeMember(transaction, household, userId);
    const removedRecipientIds = [...recipients.keys()].filter((id) => recipientIds.includes(id));
    return { changes: { ...changes, removedRecipientIds }, revocations };
  }

  if (!allowHouseholdDeletion) {
    throw new ApiError('last-member', 'The last member must set allowHouseholdDeletion to true');
  }
  await transaction.deleteFrom('households').where('id', '=', household.id).execute();
  return { isHouseholdDeleted: true, revocations: await revokeSessions(transaction, { userId }) };
}
