import { startJob } from '../scheduling/job';
import type { Services } from '../services';
import { attemptText } from './attempt';
import { completeText } from './completion';
import { startFailureMailJob } from './failure-mails';
import { claimAbandonedTexts, claimQueuedTexts, type ClaimedText } from './queue';
import { createFailedResult } from './sender';

/** Polling only recovers from a crash or a lost event. Normally `texts-queued` starts a send. */
const POLL_INTERVAL_MS = 5000;

/** Per process. A household occupies at most one per recipient. */
const MAX_CONCURRENT_SENDS = 500;

interface TextDispatcher {
  /** Claims no more texts, and resolves once the results of the claimed ones are stored. */
  readonly stop: () => Promise<void>;
}

export function startTextDispatcher(services: Services): TextDispatcher {
  const { database, eventBus, clock, logger } = services;
  const activeSends = new Map<number, Promise<void>>();

  async function sendText(text: ClaimedText): Promise<void> {
    try {
      await completeText(services, text, await attemptText(services, text));
    } catch (error) {
      logger.error({ error, textId: text.id }, 'Text was not completed and will expire');
    }
    activeSends.delete(text.id);
    // The recipient's next text and the box's failure mail may have been waiting for this one.
    sendJob.requestRun();
    failureMailJob.requestRun();
  }

  async function startQueuedSends(): Promise<void> {
    const maxCount = MAX_CONCURRENT_SENDS - activeSends.size;
    const texts = await claimQueuedTexts(database, clock.getTime(), maxCount);
    // Not awaited, so that a slow gateway request delays no other recipient.
    for (const text of texts) activeSends.set(text.id, sendText(text));
  }

  async function expireAbandonedTexts(): Promise<void> {
    for (const text of await claimAbandonedTexts(database, clock.getTime())) {
      await completeText(services, text, createFailedResult('may-have-arrived'));
      sendJob.requestRun();
      failureMailJob.requestRun();
    }
  }

  const failureMailJob = startFailureMailJob(services);
  const sendJob = startJob(services, {
    name: 'text-send',
    intervalMs: POLL_INTERVAL_MS,
    run: startQueuedSends,
  });
  const expiryJob = startJob(services, {
    name: 'text-expiry',
    intervalMs: POLL_INTERVAL_MS,
    run: expireAbandonedTexts,
  });
  eventBus.subscribe((event) => {
    if (event.type === 'texts-queued') sendJob.requestRun();
  });

  async function stop(): Promise<void> {
    await expiryJob.stop();
    await sendJob.stop();
    await Promise.all(activeSends.values());
    await failureMailJob.stop();
  }

  return { stop };
}
