import type { Recipient } from '@snackbox/core/records/recipient';
import { HOUR_MS } from '@snackbox/server/scheduling/clock';
import { listAcceptedCommands, type DecidedCommand } from '../decisions';
import type { GatewayCall, ServerStep, Trace } from '../trace';

/** Steps that start and end with an empty text queue, so they hold each text and its cause. */
export interface BusyPeriod {
  readonly steps: readonly ServerStep[];
  readonly acceptedCommands: readonly DecidedCommand[];
  readonly calls: readonly GatewayCall[];
  /** Enabled throughout with one number, and no text to them could expire or be cancelled. */
  readonly reachableRecipients: readonly Recipient[];
}

function canCancelTexts({ command }: DecidedCommand, recipient: Recipient): boolean {
  if (command.type === 'deleteRecipient') return command.recipientId === recipient.id;
  if (command.type !== 'editRecipient' || command.recipientId !== recipient.id) return false;
  return command.fields.phone !== undefined || command.fields.enabled === false;
}

export function* listBusyPeriods(trace: Trace): Generator<BusyPeriod> {
  const allAcceptedCommands = listAcceptedCommands(trace);
  let firstStep: ServerStep | undefined;

  for (const lastStep of trace.steps) {
    firstStep ??= lastStep;
    if (lastStep.openCallCount > 0) continue;

    const steps = trace.steps.slice(firstStep.index, lastStep.index + 1);
    const acceptedCommands = allAcceptedCommands.filter(({ step }) => steps.includes(step));
    const canTextsExpire = lastStep.time - firstStep.time > HOUR_MS;
    const reachableRecipients = [...firstStep.before.recipients.values()].filter(
      (recipient) =>
        recipient.enabled &&
        !canTextsExpire &&
        !acceptedCommands.some((accepted) => canCancelTexts(accepted, recipient)),
    );
    const calls = steps.flatMap((step) => step.startedCalls);
    yield { steps, acceptedCommands, calls, reachableRecipients };
    firstStep = undefined;
  }
}

export function listCallsTo({ calls }: BusyPeriod, phone: string): GatewayCall[] {
  return calls.filter((call) => call.recipient === phone);
}
