import type { TextRequest } from '@snackbox/core/commands/decision';
import type { Changes } from '@snackbox/core/records/changes';
import type { CommandOutcome, Delta } from '@snackbox/core/sync/protocol';
import type { Tables } from '../../database/tables';
import type { ServerEvent } from '../event-bus';
import type { LoadedHousehold } from './load';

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
  readonly revocations?: readonly ServerEvent[];
  /** Whether the transaction has deleted the household, so that there is nothing to save. */
  readonly isHouseholdDeleted?: boolean;
}

export interface Commit<Decided extends Mutation = Mutation> {
  readonly household: LoadedHousehold;
  readonly mutation: Decided;
  readonly delta: Delta;
  /** Announce the changes and the texts. */
  readonly events: readonly ServerEvent[];
}

export function createCommit<Decided extends Mutation>(
  household: LoadedHousehold,
  mutation: Decided,
): Commit<Decided> {
  const { changes = {}, outcomes = [], texts = [], revocations = [] } = mutation;
  // `revocations` take a version, so that a write that was authorized before them is not saved.
  const takesVersion = Object.keys(changes).length > 0 || revocations.length > 0;
  const version = takesVersion ? household.version + 1 : household.version;
  const delta: Delta = {
    type: 'delta',
    baseVersion: household.version,
    version,
    serverTime: household.serverTime,
    changes,
    outcomes: [...household.storedOutcomes, ...outcomes],
  };

  const events: ServerEvent[] = [];
  if (takesVersion) {
    events.push({ type: 'household-changed', householdId: household.id, version, delta });
  }
  if (texts.length > 0) events.push({ type: 'texts-queued' });
  return { household, mutation, delta, events };
}
