import { startJob } from '../scheduling/job';
import type { Services } from '../services';
import { attemptText, type TextResult } from './attempt';
import { completeText } from './completion';
import { startFailureMailJob } from './failure-mails';
import { claimAbandonedTexts, claimQueuedTexts, type QueuedText } from './queue';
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
  const activeTasks = new Set<Promise<void>>();

  /** Runs in the background, so that a slow gateway or a locked household delays no other text. */
  function startCompletion(text: QueuedText, pendingResult: Promise<TextResult>): void {
    const task = pendingResult
      .then((result) => completeText(services, text, result))
      .catch((error: unknown) => {
        logger.error({ error, textId: text.id }, 'Text was not completed and will expire');
      })
      .finally(() => {
        activeTasks.delete(task);
        // The recipient's next text and the box's failure mail may have been waiting for this one.
        sendJob.requestRun();
        failureMailJob.requestRun();
      });
    activeTasks.add(task);
  }

  async function startQueuedSends(): Promise<void> {
    const maxCount = Math.max(0, MAX_CONCURRENT_SENDS - activeTasks.size);
    for (const text of await claimQueuedTexts(database, clock.getTime(), maxCount)) {
      startCompletion(text, attemptText(services, text));
    }
  }

  async function failAbandonedTexts(): Promise<void> {
    for (const text of await claimAbandonedTexts(database, clock.getTime())) {
      startCompletion(text, Promise.resolve(createFailedResult('may-have-arrived')));
    }
  }

  const failureMailJob = startFailureMailJob(services);
  const sendJob = startJob(services, {
    name: 'text-send',
    intervalMs: POLL_INTERVAL_MS,
    run: startQueuedSends,
  });
  const abandonedTextJob = startJob(services, {
    name: 'abandoned-texts',
    intervalMs: POLL_INTERVAL_MS,
    run: failAbandonedTexts,
  });
  eventBus.subscribe((event) => {
    if (event.type === 'texts-queued') sendJob.requestRun();
  });

  async function stop(): Promise<void> {
    await abandonedTextJob.stop();
    await sendJob.stop();
    await Promise.all(activeTasks);
    await failureMailJob.stop();
  }

  return { stop };
}
