import type { TextRequest } from '@snackbox/core/commands/decision';
import type { Language } from '@snackbox/core/records/language';
import type { Recipient } from '@snackbox/core/records/recipient';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { SEND_TIMEOUT_MS } from './sender';

/** Leaves time for the checks before the gateway request, and for storing its result. */
const SEND_DEADLINE_MS = SEND_TIMEOUT_MS + 20_000;

export interface QueuedText {
  readonly householdId: string;
  readonly id: number;
  readonly request: TextRequest;
}

export interface ClaimedText extends QueuedText {
  readonly queuedAt: number;
  readonly deadline: number;
  readonly language: Language;
  /** Whether the box's child has allergies, as of the claim. */
  readonly hasAllergies: boolean;
  /** As of the claim. Null if the recipient was deleted. */
  readonly recipient: Pick<Recipient, 'phone' | 'phoneRevision' | 'enabled'> | null;
}

/**
 * Marks up to `maxCount` texts as `sending`, each the oldest of its recipient. That commits before
 * any gateway request and is never undone, so no text is sent twice, even after a crash.
 */
export async function claimQueuedTexts(
  database: Database,
  now: number,
  maxCount: number,
): Promise<ClaimedText[]> {
  const { rows } = await sql<ClaimedText>`
    with claimable as (
      select household_id, id from texts
      where status = 'queued' and id = (
        select min(id) from texts as other
        where other.household_id = texts.household_id and other.recipient_id = texts.recipient_id
      )
      order by id
      limit ${maxCount}
      for update skip locked
    )
    update texts set status = 'sending', deadline = ${now + SEND_DEADLINE_MS}
    where (household_id, id) in (select household_id, id from claimable)
    returning
      household_id, id, request, queued_at, deadline,
      (select language from households where id = texts.household_id),
      exists (
        select from children
        where household_id = texts.household_id
          and id = (request ->> 'childId')::uuid
          and allergies <> '[]'
      ) as has_allergies,
      (
        select json_build_object('phone', phone, 'phoneRevision', phone_revision, 'enabled', enabled)
        from recipients
        where household_id = texts.household_id and id = texts.recipient_id
      ) as recipient
  `.execute(database);
  return rows;
}

/** Takes over the texts whose process did not store a result before their deadline. */
export function claimAbandonedTexts(database: Database, now: number): Promise<QueuedText[]> {
  return database
    .updateTable('texts')
    .set({ deadline: now + SEND_DEADLINE_MS })
    .where('status', '=', 'sending')
    .where('deadline', '<', now)
    .returning(['householdId', 'id', 'request'])
    .execute();
}
