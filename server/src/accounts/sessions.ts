import { ApiError } from '@snackbox/core/api/errors';
import type { Database } from '../database/database';
import { DAY_MS } from '../scheduling/clock';
import type { ServerEvent } from '../sync/event-bus';

export const SESSION_IDLE_TIMEOUT_MS = 365 * DAY_MS;

/** Returns the new session's id. */
export async function insertSession(
  transaction: Database,
  userId: string,
  deviceName: string | undefined,
  now: number,
): Promise<string> {
  const session = await transaction
    .insertInto('sessions')
    .values({ userId, deviceName, lastSeenAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return session.id;
}

/** Replaces sessions with tombstones. Publish the returned events to close their sockets. */
export async function revokeSessions(
  transaction: Database,
  filter: { id: string } | { userId: string },
): Promise<ServerEvent[]> {
  const tombstones = await transaction
    .with('deleted', (query) =>
      query
        .deleteFrom('sessions')
        .where((builder) => builder.and(filter))
        .returning('id'),
    )
    .insertInto('revokedSessions')
    .expression((builder) => builder.selectFrom('deleted').select('id'))
    .returning('id')
    .execute();
  return tombstones.map(({ id }) => ({ type: 'session-revoked', sessionId: id }));
}

/** `session-revoked` makes a device delete its unsent work, so it requires a tombstone. */
export async function createEndedSessionError(
  database: Database,
  sessionId: string,
): Promise<ApiError> {
  const tombstone = await database
    .selectFrom('revokedSessions')
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  return tombstone
    ? new ApiError('session-revoked', 'The session was revoked')
    : new ApiError('session-expired', 'The session is unknown or was idle for too long');
}
