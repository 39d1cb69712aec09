import { ApiError } from '@snackbox/core/api/errors';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { computeKeyedHash } from '../keyed-hash';
import { createBatcher } from '../scheduling/batcher';
import type { Clock } from '../scheduling/clock';

export interface RateLimit {
  readonly name: string;
  readonly maxUses: number;
  /** Windows are aligned to UTC, so limits with the same window length reset together. */
  readonly windowMs: number;
}

/** Counts in PostgreSQL under a hash of `subject`, so a count outlives the record that it is for. */
export interface RateLimiter {
  /** Counts one use, and returns whether it is within the limit. */
  readonly tryConsume: (limit: RateLimit, subject: string) => Promise<boolean>;
  /** Counts one use, and rejects with `rate-limited` if it exceeds the limit. */
  readonly enforceLimit: (limit: RateLimit, subject: string) => Promise<void>;
}

interface Use {
  readonly key: string;
  readonly expiresAt: number;
}

/** Returns each use's ordinal number within its counter. */
async function countUses(database: Database, uses: readonly Use[]): Promise<number[]> {
  // Sorted by key, so that two processes cannot deadlock on the same counters.
  const { rows } = await sql<{ key: string; useCount: number }>`
    insert into rate_limits (key, expires_at, use_count)
    select key, "expiresAt", count(*)
    from json_to_recordset(${JSON.stringify(uses)}) as uses (key text, "expiresAt" bigint)
    group by key, "expiresAt"
    order by key
    on conflict (key) do update set use_count = rate_limits.use_count + excluded.use_count
    returning key, use_count
  `.execute(database);

  const useCountsByKey = new Map(rows.map((row) => [row.key, row.useCount]));
  return uses.map(({ key }, index) => {
    const laterUseCount = uses.slice(index + 1).filter((use) => use.key === key).length;
    return (useCountsByKey.get(key) ?? Infinity) - laterUseCount;
  });
}

export function createRateLimiter(database: Database, clock: Clock, secret: string): RateLimiter {
  // Batched because every text increments the server's counter, and would queue on its row lock.
  const countUse = createBatcher((uses: Use[]) => countUses(database, uses));

  async function tryConsume(
    { name, maxUses, windowMs }: RateLimit,
    subject: string,
  ): Promise<boolean> {
    const expiresAt = (Math.floor(clock.getTime() / windowMs) + 1) * windowMs;
    const key = computeKeyedHash(secret, [name, subject, expiresAt]);
    const ordinal = await countUse({ key, expiresAt });
    return ordinal <= maxUses;
  }

  async function enforceLimit(limit: RateLimit, subject: string): Promise<void> {
    if (await tryConsume(limit, subject)) return;
    throw new ApiError('rate-limited', `Exceeded the limit of ${limit.maxUses} ${limit.name}`);
  }

  return { tryConsume, enforceLimit };
}
