import { getLocalDate } from '@snackbox/core/rules/box-date';
import type { Compilable } from 'kysely';
import { SESSION_IDLE_TIMEOUT_MS } from './accounts/sessions';
import { runBulkTransaction } from './database/planner-settings';
import { markUnusedPhotos } from './photos/photo-store';
import { DAY_MS, HOUR_MS } from './scheduling/clock';
import { startJob, type Job } from './scheduling/job';
import type { Services } from './services';

// docs/privacy.md states these periods.
const RETENTION_INTERVAL_MS = 6 * HOUR_MS;
const OUTCOME_RETENTION_MS = 90 * DAY_MS;
const FAILED_TEXT_RETENTION_MS = DAY_MS;

/** Long, because the command that refers to a photo may still be queued on an offline device. */
const UNUSED_PHOTO_RETENTION_MS = 30 * DAY_MS;

function buildDeletions({ database, config }: Services, now: number): Compilable[] {
  const deletions: Compilable[] = [
    database.deleteFrom('oneTimeCodes').where('expiresAt', '<', now),
    database.deleteFrom('invites').where('expiresAt', '<', now),
    database.deleteFrom('rateLimits').where('expiresAt', '<', now),
    database.deleteFrom('sessions').where('lastSeenAt', '<', now - SESSION_IDLE_TIMEOUT_MS),
    database.deleteFrom('commandOutcomes').where('createdAt', '<', now - OUTCOME_RETENTION_MS),
    database.deleteFrom('failedTexts').where('failedAt', '<', now - FAILED_TEXT_RETENTION_MS),
  ];
  if (config.historyDays !== undefined) {
    const earliestDate = getLocalDate(now - config.historyDays * DAY_MS);
    deletions.push(database.deleteFrom('boxes').where('date', '<', earliestDate));
  }
  return deletions;
}

async function deleteExpiredData(services: Services): Promise<void> {
  const { database, clock, logger } = services;
  const now = clock.getTime();
  for (const deletion of buildDeletions(services, now)) {
    await runBulkTransaction(database, (transaction) => transaction.executeQuery(deletion));
  }
  // Last, because marking is the slowest step, and a timeout skips the steps after it.
  await runBulkTransaction(database, (transaction) => markUnusedPhotos(transaction, now));
  await runBulkTransaction(database, (transaction) =>
    transaction
      .deleteFrom('photos')
      .where('unusedSince', '<', now - UNUSED_PHOTO_RETENTION_MS)
      .execute(),
  );
  logger.info({ expiredBefore: now }, 'Expired data deleted');
}

/** Idempotent, so every process runs it without coordination. */
export function startRetentionJob(services: Services): Job {
  return startJob(services, {
    name: 'retention',
    intervalMs: RETENTION_INTERVAL_MS,
    run: () => deleteExpiredData(services),
  });
}
