import { listAcceptedCommands, listDecidedCommands } from './decisions';
import type { Fault } from './faults';
import type { Trace } from './trace';

export const CATEGORIES = [
  'Accepted commands',
  'Rejected commands',
  'Resend requests',
  'Faults',
  'Gateway calls',
] as const;

/** The name of each event of a day, by category. */
export type Statistics = Record<(typeof CATEGORIES)[number], readonly string[]>;

export function collectStatistics(trace: Trace, faults: readonly Fault[]): Statistics {
  return {
    'Accepted commands': listAcceptedCommands(trace).map(({ command }) => command.type),
    'Rejected commands': listDecidedCommands(trace).flatMap(({ rejection }) => rejection ?? []),
    'Resend requests': trace.steps
      .filter(({ input }) => input.type === 'resend')
      .map(({ before, after }) => (after === before ? 'ignored' : 'queued')),
    Faults: faults,
    'Gateway calls': trace.steps
      .flatMap((step) => step.startedCalls)
      .map(({ result }) => (result.status === 'failed' ? result.failure.code : result.status)),
  };
}
