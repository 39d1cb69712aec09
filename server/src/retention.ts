import { getLocalDate } from '@snackbox/core/rules/box-date';
import { SESSION_IDLE_TIMEOUT_MS } from './accounts/sessions';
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

async function deleteExpiredData({ database, clock, config, logger }: Services): Promise<void> {
  const now = clock.getTime();
  if (config.historyDays !== undefined) {
    const earliestDate = getLocalDate(now - config.historyDays * DAY_MS);
    await database.deleteFrom('boxes').where('date', '<', earliestDate).execute();
  }
  await markUnusedPhotos(database, now);

  const deletions = [
    database.deleteFrom('oneTimeCodes').where('expiresAt', '<', now),
    database.deleteFrom('invites').where('expiresAt', '<', now),
    database.deleteFrom('rateLimits').where('expiresAt', '<', now),
    database.deleteFrom('sessions').where('lastSeenAt', '<', now - SESSION_IDLE_TIMEOUT_MS),
    database.deleteFrom('commandOutcomes').where('createdAt', '<', now - OUTCOME_RETENTION_MS),
    database.deleteFrom('failedTexts').where('failedAt', '<', now - FAILED_TEXT_RETENTION_MS),
    database.deleteFrom('photos').where('unusedSince', '<', now - UNUSED_PHOTO_RETENTION_MS),
  ];
  for (const deletion of deletions) await deletion.execute();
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
