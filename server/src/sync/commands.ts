import { CommandEnvelope, decideCommand, type Command } from '@snackbox/core/commands/command';
import {
  rejectCommand,
  type Decision,
  type RejectionCode,
  type TextRequest,
} from '@snackbox/core/commands/decision';
import { applyChanges } from '@snackbox/core/records/changes';
import type { HouseholdState } from '@snackbox/core/records/household-state';
import { parseTextableNumber } from '@snackbox/core/rules/phone-number';
import type { CommandOutcome } from '@snackbox/core/sync/protocol';
import * as v from 'valibot';
import { diffStates } from './state-diff';
import type { Mutation } from './writer/commit';
import type { LoadedHousehold } from './writer/load';

interface ReceivedCommand {
  readonly id: string;
  /** Null if the command is malformed. */
  readonly envelope: CommandEnvelope | null;
}

export function parseCommand(input: { id: string }): ReceivedCommand {
  const result = v.safeParse(CommandEnvelope, input, { abortEarly: true });
  return { id: input.id, envelope: result.success ? result.output : null };
}

/** A command's schema checks only the shape of a phone number. */
function findPhoneRejection(command: Command): RejectionCode | null {
  if (command.type !== 'addRecipient' && command.type !== 'editRecipient') return null;
  const { phone } = command.fields;
  if (phone === undefined) return null;

  const result = parseTextableNumber(phone);
  if (!result.ok) return result.code;
  // A second spelling of a number would get past the duplicate check and the limit per number.
  return result.value.e164 === phone ? null : 'phone-invalid';
}

function decideEnvelope(
  state: HouseholdState,
  envelope: CommandEnvelope | null,
  serverTime: number,
): Decision {
  if (!envelope) return rejectCommand('malformed-command');
  const phoneRejection = findPhoneRejection(envelope.command);
  if (phoneRejection) return rejectCommand(phoneRejection);
  // Uncapped, a timestamp from a fast clock would win over every later edit.
  return decideCommand(state, { ...envelope, timestamp: Math.min(envelope.timestamp, serverTime) });
}

function predatesRestore(envelope: CommandEnvelope | null, cutoff: number | null): boolean {
  return envelope !== null && cutoff !== null && envelope.timestamp <= cutoff;
}

/** Decides `commands` in order, skipping each id that already has an outcome. */
export function decideCommands(
  household: LoadedHousehold,
  commands: readonly ReceivedCommand[],
): Mutation {
  const decidedIds = new Set(household.storedOutcomes.map((outcome) => outcome.commandId));
  const outcomes: CommandOutcome[] = [];
  const texts: TextRequest[] = [];
  const abandonedTexts: TextRequest[] = [];
  let state = household.state;

  for (const { id, envelope } of commands) {
    if (decidedIds.has(id)) continue;
    decidedIds.add(id);
    const decision = decideEnvelope(state, envelope, household.serverTime);
    state = applyChanges(state, decision.changes);
    outcomes.push({ commandId: id, rejection: decision.rejection });
    if (predatesRestore(envelope, household.restoreCutoff)) abandonedTexts.push(...decision.texts);
    else texts.push(...decision.texts);
  }
  return { changes: diffStates(household.state, state), outcomes, texts, abandonedTexts };
}
