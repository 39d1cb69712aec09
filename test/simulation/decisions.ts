import type { CommandOutcome } from '@snackbox/core/sync/protocol';
import type { ServerStep, Submission, Trace } from './trace';

export interface DecidedCommand extends Submission, Pick<CommandOutcome, 'rejection'> {
  readonly step: ServerStep;
}

export function listOutcomes({ input }: ServerStep): readonly CommandOutcome[] {
  return input.type === 'sync' ? input.outcomes : [];
}

/** Returns each submitted command with its first outcome, in the server's order. */
export function listDecidedCommands({ submissions, steps }: Trace): DecidedCommand[] {
  const undecided = new Map(submissions.map((submission) => [submission.commandId, submission]));
  const decidedCommands: DecidedCommand[] = [];
  for (const step of steps) {
    for (const outcome of listOutcomes(step)) {
      const submission = undecided.get(outcome.commandId);
      if (submission) decidedCommands.push({ ...submission, ...outcome, step });
      undecided.delete(outcome.commandId);
    }
  }
  return decidedCommands;
}

export function listAcceptedCommands(trace: Trace): DecidedCommand[] {
  return listDecidedCommands(trace).filter(({ rejection }) => rejection === null);
}

export function describeSubmission({ command, commandId, deviceName }: Submission): string {
  return `${command.type} ${commandId} from ${deviceName}`;
}
