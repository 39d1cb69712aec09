import type { SignedInDevice } from '@snackbox/core/api/endpoints';
import type { Database } from '../database/database';
import type { MemberCaller } from './authenticator';

/** Returns the sessions of all members of the caller's household, latest contact first. */
export async function listDevices(
  database: Database,
  caller: MemberCaller,
): Promise<SignedInDevice[]> {
  const sessions = await database
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'sessions.userId')
    .select(['sessions.id as sessionId', 'userId', 'deviceName', 'lastSeenAt'])
    .where('members.householdId', '=', caller.householdId)
    .orderBy('lastSeenAt', 'desc')
    .execute();
  return sessions.map((session) => ({
    ...session,
    isCurrent: session.sessionId === caller.sessionId,
  }));
}
