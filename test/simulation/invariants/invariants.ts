// The invariants compare what devices, server and gateway were seen to do. None of them calls the
// product's commands or rules, so a bug there cannot make its own check pass.
import type { CompletedTrace } from '../trace';
import { findMissingWarnings } from './allergy-warnings';
import {
  findLostCommands,
  findRepeatedCommands,
  findReorderedCommands,
  findUnreportedRejections,
  findUnsavedCommandsApplied,
} from './commands';
import { findDivergedDevices, findInconsistentReplicas } from './convergence';
import { findWrongDeliveryStatuses } from './delivery-statuses';
import { findEarlierEditsThatWon, findSeenEditsThatWon } from './edit-order';
import { findLostRecords, findRestoredRecords } from './record-lifetimes';
import { findMissingTexts, findOverlappingTexts, findUnexpectedTexts } from './texts';

/** Each function yields a message for each violation that it finds. */
const INVARIANTS = {
  'devices-converge': findDivergedDevices,
  'replica-matches-its-version': findInconsistentReplicas,
  'saved-command-is-decided': findLostCommands,
  'unsaved-command-is-not-applied': findUnsavedCommandsApplied,
  'command-is-applied-once': findRepeatedCommands,
  'commands-keep-their-order': findReorderedCommands,
  'rejection-is-reported': findUnreportedRejections,
  'edit-beats-seen-edits': findSeenEditsThatWon,
  'later-edit-wins': findEarlierEditsThatWon,
  'added-record-exists': findLostRecords,
  'deleted-record-stays-deleted': findRestoredRecords,
  'due-text-is-sent': findMissingTexts,
  'due-warning-is-sent': findMissingWarnings,
  'texts-are-sent-once-in-order': findUnexpectedTexts,
  'texts-to-a-recipient-do-not-overlap': findOverlappingTexts,
  'delivery-shows-gateway-result': findWrongDeliveryStatuses,
} satisfies Record<string, (trace: CompletedTrace) => Iterable<string>>;

export type InvariantName = keyof typeof INVARIANTS;

export interface Violation {
  readonly invariant: string;
  readonly message: string;
}

/** Returns each invariant's first violation only, since later ones mostly follow from it. */
export function listViolations(trace: CompletedTrace): Violation[] {
  return Object.entries(INVARIANTS).flatMap(([invariant, findViolations]) => {
    const [message] = findViolations(trace);
    return message === undefined ? [] : { invariant, message };
  });
}
