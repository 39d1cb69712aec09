import { ApiError } from '@snackbox/core/api/errors';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { createBatcher } from '../scheduling/batcher';
import { MINUTE_MS, type Clock } from '../scheduling/clock';
import { createEndedSessionError, SESSION_IDLE_TIMEOUT_MS } from './sessions';
import type { Tokens } from './tokens';

/** Keeps most requests from writing to their session's row. */
const LAST_SEEN_RESOLUTION_MS = 5 * MINUTE_MS;

export interface Caller {
  readonly sessionId: string;
  readonly userId: string;
  readonly email: string;
  readonly householdId: string | null;
  readonly householdVersion: number | null;
}

export interface MemberCaller extends Caller {
  readonly householdId: string;
  readonly householdVersion: number;
}

export function isMemberOf(
  caller: Caller | undefined,
  householdId: string,
): caller is MemberCaller {
  return caller?.householdId === householdId;
}

/** Caches no session, so that a revocation applies at once on every process. */
export interface Authenticator {
  /** Returns undefined if the session has ended. Otherwise the call counts as a use of it. */
  readonly findCaller: (sessionId: string) => Promise<Caller | undefined>;
  /** Like `findCaller`, but rejects with `session-expired` or `session-revoked`. */
  readonly getCaller: (sessionId: string) => Promise<Caller>;
  /** Returns the id of a session that may have ended. Rejects with `session-expired`. */
  readonly verifyBearerToken: (authorizationHeader: string | undefined) => Promise<string>;
}

export function createAuthenticator(
  database: Database,
  tokens: Tokens,
  clock: Clock,
): Authenticator {
  async function updateLastSeen(sessionIds: readonly string[], now: number): Promise<void> {
    // Waiting for a session that is being revoked would delay every other request.
    await sql`
      update sessions set last_seen_at = ${now}
      where id in (select id from sessions where id = any(${sessionIds}) for update skip locked)
    `.execute(database);
  }

  async function loadCallers(sessionIds: string[]): Promise<(Caller | undefined)[]> {
    const now = clock.getTime();
    const { rows } = await sql<Caller & { lastSeenAt: number }>`
      select
        sessions.id as session_id, sessions.user_id, sessions.last_seen_at, users.email,
        households.id as household_id, households.version as household_version
      from sessions
      join users on users.id = sessions.user_id
      left join members on members.id = users.id
      left join households on households.id = members.household_id
      where sessions.id = any(${sessionIds}) and last_seen_at > ${now - SESSION_IDLE_TIMEOUT_MS}
    `.execute(database);

    const staleIds = rows
      .filter((row) => now - row.lastSeenAt >= LAST_SEEN_RESOLUTION_MS)
      .map((row) => row.sessionId);
    if (staleIds.length > 0) await updateLastSeen(staleIds, now);
    const callersBySessionId = new Map(rows.map((row) => [row.sessionId, row]));
    return sessionIds.map((sessionId) => callersBySessionId.get(sessionId));
  }

  const findCaller = createBatcher(loadCallers);

  async function getCaller(sessionId: string): Promise<Caller> {
    const caller = await findCaller(sessionId);
    if (!caller) throw await createEndedSessionError(database, sessionId);
    return caller;
  }

  async function verifyBearerToken(authorizationHeader = ''): Promise<string> {
    const token = /^Bearer (.+)$/i.exec(authorizationHeader)?.[1];
    const sessionId = token && (await tokens.verifyToken(token));
    if (!sessionId) throw new ApiError('session-expired', 'The bearer token is missing or invalid');
    return sessionId;
  }

  return { findCaller, getCaller, verifyBearerToken };
}
