import type { Database } from '../database/database';
import type { Caller } from './authenticator';
import { createEndedSessionError } from './sessions';

export async function hasUser(database: Database, email: string): Promise<boolean> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  return user !== undefined;
}

/** Returns the id of the user with `email`, who is created if there is none. */
export async function upsertUser(
  transaction: Database,
  email: string,
  now: number,
): Promise<string> {
  const user = await transaction
    .insertInto('users')
    .values({ email, createdAt: now })
    // Unlike `do nothing`, this returns an existing user and locks it against deletion.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

/**
 * Orders the caller's concurrent attempts to create a household, join one or delete the account.
 * Returns their household id as of the lock. Lock the household first, if there is one to lock.
 */
export async function lockUser(
  transaction: Database,
  { userId, sessionId }: Caller,
): Promise<string | null> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();

  const session = await transaction
    .selectFrom('sessions')
    .leftJoin('members', 'members.id', 'sessions.userId')
    .select('members.householdId')
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  if (!session) throw await createEndedSessionError(transaction, sessionId);
  return session.householdId;
}

/** The same transaction must revoke the user's sessions first, and must end their membership. */
export async function deleteUser(transaction: Database, { userId, email }: Caller): Promise<void> {
  await transaction.deleteFrom('oneTimeCodes').where('email', '=', email).execute();
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
}
