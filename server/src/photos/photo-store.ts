import { ApiError } from '@snackbox/core/api/errors';
import { MAX_SNACKS } from '@snackbox/core/limits';
import { sql } from 'kysely';
import type { Database } from '../database/database';

/** One per snack, and as many again for replaced photos that history still shows. */
const MAX_PHOTOS = 2 * MAX_SNACKS;

export async function listPhotoHashes(database: Database, householdId: string): Promise<string[]> {
  const photos = await database
    .selectFrom('photos')
    .select('hash')
    .where('householdId', '=', householdId)
    .execute();
  return photos.map((photo) => photo.hash);
}

export async function findPhoto(
  database: Database,
  householdId: string,
  hash: string,
): Promise<Buffer | undefined> {
  const photo = await database
    .selectFrom('photos')
    .select('jpeg')
    .where((builder) => builder.and({ householdId, hash }))
    .executeTakeFirst();
  return photo?.jpeg;
}

/** Idempotent. `transaction` must hold the household's lock, which makes the limit exact. */
export async function storePhoto(
  transaction: Database,
  householdId: string,
  hash: string,
  jpeg: Buffer,
): Promise<void> {
  const storedHashes = await listPhotoHashes(transaction, householdId);
  if (storedHashes.length >= MAX_PHOTOS && !storedHashes.includes(hash)) {
    throw new ApiError('photo-limit-reached', `A household has at most ${MAX_PHOTOS} photos`);
  }
  await transaction
    .insertInto('photos')
    .values({ householdId, hash, jpeg })
    .onConflict((conflict) =>
      conflict.columns(['householdId', 'hash']).doUpdateSet({ unusedSince: null }),
    )
    .execute();
}

/** Sets `unusedSince` on photos that no snack or confirmation shows, and clears it on the rest. */
export async function markUnusedPhotos(database: Database, now: number): Promise<void> {
  const isUsed = sql`(
    exists (
      select from snacks
      where household_id = photos.household_id and not deleted and picture ->> 'hash' = photos.hash
    ) or exists (
      select from boxes, jsonb_array_elements(confirmation -> 'slots') as snack
      where household_id = photos.household_id and snack -> 'picture' ->> 'hash' = photos.hash
    )
  )`;
  await sql`update photos set unused_since = null where unused_since is not null and ${isUsed}`.execute(
    database,
  );
  await sql`update photos set unused_since = ${now} where unused_since is null and not ${isUsed}`.execute(
    database,
  );
}
