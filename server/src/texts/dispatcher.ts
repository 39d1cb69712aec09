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
  const { database, eventBus, clock } = services;
  const activeTasks = new Set<Promise<void>>();

  /** Runs in the background, so that a slow gateway or a locked household delays no other text. */
  function startTask(completion: Promise<void>): void {
    const task = completion.finally(() => {
      activeTasks.delete(task);
      // The recipient's next text and the box's failure mail may have been waiting for this one.
      sendJob.requestRun();
      failureMailJob.requestRun();
    });
    activeTasks.add(task);
  }

  async function sendText(text: ClaimedText): Promise<void> {
    await completeText(services, text, await attemptText(services, text), text.deadline);
  }

  async function startQueuedSends(): Promise<void> {
    const maxCount = Math.max(0, MAX_CONCURRENT_SENDS - activeTasks.size);
    for (const text of await claimQueuedTexts(database, clock.getTime(), maxCount)) {
      startTask(sendText(text));
    }
  }

  async function failAbandonedTexts(): Promise<void> {
    const now = clock.getTime();
    for (const text of await claimAbandonedTexts(database, now)) {
      // Without retries, because a later run claims the text again.
      startTask(completeText(services, text, createFailedResult('may-have-arrived'), now));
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
