import { randomInt } from 'node:crypto';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@snackbox/core/api/credentials';
import type { EndpointResponse } from '@snackbox/core/api/endpoints';
import { ApiError } from '@snackbox/core/api/errors';
import type { Database } from '../database/database';
import { HOUR_MS } from '../scheduling/clock';

const INVITE_LIFETIME_MS = 48 * HOUR_MS;

export class InviteInvalidError extends ApiError {
  constructor() {
    super('invite-invalid', 'The invite code is wrong, expired or already used');
  }
}

function generateInviteCode(): string {
  const characters = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  );
  return characters.join('');
}

/** Returns the deleted code, if there was one. The next `getOrCreateInvite` replaces it. */
export async function deleteInvite(
  transaction: Database,
  householdId: string,
): Promise<string | undefined> {
  const invite = await transaction
    .deleteFrom('invites')
    .where('householdId', '=', householdId)
    .returning('code')
    .executeTakeFirst();
  return invite?.code;
}

/** `transaction` must hold the household's lock. */
export async function getOrCreateInvite(
  transaction: Database,
  householdId: string,
  now: number,
): Promise<EndpointResponse<'getInvite'>> {
  let invite = await transaction
    .selectFrom('invites')
    .select(['code as inviteCode', 'expiresAt'])
    .where('householdId', '=', householdId)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!invite) await deleteInvite(transaction, householdId);

  // Repeats only if another household has the generated code.
  while (!invite) {
    invite = await transaction
      .insertInto('invites')
      .values({ householdId, code: generateInviteCode(), expiresAt: now + INVITE_LIFETIME_MS })
      .onConflict((conflict) => conflict.column('code').doNothing())
      .returning(['code as inviteCode', 'expiresAt'])
      .executeTakeFirst();
  }
  return invite;
}

export async function findInvitingHouseholdId(
  database: Database,
  inviteCode: string,
  now: number,
): Promise<string | undefined> {
  const invite = await database
    .selectFrom('invites')
    .select('householdId')
    .where('code', '=', inviteCode)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return invite?.householdId;
}
