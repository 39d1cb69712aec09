import type { BoxTextRequest, TextRequest } from '@snackbox/core/commands/decision';
import type { Box } from '@snackbox/core/records/box';
import type { Child } from '@snackbox/core/records/child';
import type { Favorites } from '@snackbox/core/records/favorites';
import type { Household } from '@snackbox/core/records/household';
import type { Member } from '@snackbox/core/records/member';
import type { Recipient } from '@snackbox/core/records/recipient';
import type { Snack } from '@snackbox/core/records/snack';
import type { CommandOutcome } from '@snackbox/core/sync/protocol';
import type { Generated } from 'kysely';

interface SyncColumns {
  householdId: string;
  /** The household's version when the row last changed. */
  version: number;
}

/** The schema after all migrations. Every time is in milliseconds since the Unix epoch. */
export interface Tables {
  users: { id: Generated<string>; email: string; createdAt: number };
  sessions: {
    id: Generated<string>;
    userId: string;
    deviceName: string | null;
    lastSeenAt: number;
  };
  /** Tombstones, which tell a session that was ended on purpose from one that is unknown. */
  revokedSessions: { id: string };
  oneTimeCodes: {
    email: string;
    purpose: 'sign-in' | 'gate';
    codeHash: string;
    attemptCount: number;
    expiresAt: number;
  };
  rateLimits: { key: string; useCount: number; expiresAt: number };

  households: Household & {
    version: number;
    latestTimestamp: number;
    /** When the database that the latest restore replaced stopped taking commands. */
    restoreCutoff: number | null;
  };
  members: Member & SyncColumns;
  children: Child & SyncColumns;
  snacks: Snack & SyncColumns;
  recipients: Recipient & SyncColumns;
  favorites: Favorites & SyncColumns;
  boxes: Box & SyncColumns;
  /** Tombstones, from which a delta lists the hard-deleted records. */
  removedRecords: SyncColumns & { tableName: 'members' | 'recipients'; id: string };
  commandOutcomes: CommandOutcome & { householdId: string; createdAt: number };

  /** The queue. A text is deleted when its result is stored in its delivery. */
  texts: {
    householdId: string;
    id: Generated<number>;
    recipientId: string;
    boxId: string | null;
    request: TextRequest;
    status: Generated<'queued' | 'sending'>;
    queuedAt: number;
    /** When a `sending` text counts as abandoned by its process. */
    deadline: number | null;
  };
  /** Failed texts whose mail to the parents has not been sent yet. */
  failedTexts: {
    householdId: string;
    id: number;
    boxId: string;
    request: BoxTextRequest;
    failedAt: number;
    mailDueAt: number;
  };
  invites: { householdId: string; code: string; expiresAt: number };
  photos: { householdId: string; hash: string; jpeg: Buffer; unusedSince: number | null };
}
