import type { TextRequest } from '@snackbox/core/commands/decision';
import type { Changes } from '@snackbox/core/records/changes';
import type { CommandOutcome, Delta } from '@snackbox/core/sync/protocol';
import type { Tables } from '../../database/tables';
import type { ServerEvent } from '../event-bus';
import type { LockedHousehold } from './load';

/** Everything that one write commits. */
export interface Mutation {
  readonly changes?: Changes;
  /** The outcomes of commands that had none stored. */
  readonly outcomes?: readonly CommandOutcome[];
  readonly texts?: readonly TextRequest[];
  /** Texts that may already have been sent. They fail as `may-have-arrived`. */
  readonly abandonedTexts?: readonly TextRequest[];
  /** A text to remove from the queue. */
  readonly completedText?: { readonly householdId: string; readonly id: number };
  /** A text to report to the parents by mail. */
  readonly failedText?: Tables['failedTexts'];
  /** Published before `changes`, so that a session revoked here does not receive them. */
  readonly events?: readonly ServerEvent[];
}

export interface Commit<Decided extends Mutation = Mutation> {
  readonly household: LockedHousehold;
  readonly mutation: Decided;
  readonly delta: Delta;
}

export function createCommit<Decided extends Mutation>(
  household: LockedHousehold,
  mutation: Decided,
): Commit<Decided> {
  const { changes = {}, outcomes = [] } = mutation;
  const isUnchanged = Object.keys(changes).length === 0;
  const delta: Delta = {
    type: 'delta',
    baseVersion: household.version,
    version: isUnchanged ? household.version : household.version + 1,
    serverTime: household.serverTime,
    changes,
    outcomes: [...household.storedOutcomes, ...outcomes],
  };
  return { household, mutation, delta };
}

export function hasChanges({ delta }: Commit): boolean {
  return delta.version !== delta.baseVersion;
}

export function listEvents(commit: Commit): ServerEvent[] {
  const { household, mutation, delta } = commit;
  const events = [...(mutation.events ?? [])];
  if (hasChanges(commit)) {
    events.push({
      type: 'household-changed',
      householdId: household.id,
      version: delta.version,
      deltaJson: JSON.stringify(delta),
    });
  }
  if (mutation.texts?.length) events.push({ type: 'texts-queued' });
  return events;
}
