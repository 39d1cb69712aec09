import type { CancelTimer } from '@snackbox/core/runtime';
import type { Logger } from 'pino';
import type { Clock } from './clock';

interface JobDefinition {
  readonly name: string;
  readonly intervalMs: number;
  readonly run: () => Promise<void>;
}

export interface Job {
  /** Runs the job now, or once more after the run in progress. */
  readonly requestRun: () => void;
  /** Resolves once the runs that were already requested have finished. */
  readonly stop: () => Promise<void>;
}

/** Calls `run` now and every `intervalMs`, never concurrently. A failed run is logged. */
export function startJob(
  { clock, logger }: { clock: Clock; logger: Logger },
  { name, intervalMs, run }: JobDefinition,
): Job {
  let activeRun: Promise<void> | undefined;
  let cancelTimer: CancelTimer;
  let isRunRequested = false;
  let isStopped = false;

  async function runWhileRequested(): Promise<void> {
    while (isRunRequested) {
      isRunRequested = false;
      await run().catch((error: unknown) => logger.error({ error, job: name }, 'Job failed'));
    }
    activeRun = undefined;
  }

  function requestRun(): void {
    if (isStopped) return;
    isRunRequested = true;
    activeRun ??= runWhileRequested();
  }

  function handleInterval(): void {
    cancelTimer = clock.startTimer(intervalMs, handleInterval);
    requestRun();
  }

  async function stop(): Promise<void> {
    isStopped = true;
    cancelTimer();
    await activeRun;
  }

  handleInterval();
  return { requestRun, stop };
}
