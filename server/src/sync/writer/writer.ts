import type { Logger } from 'pino';
import type { Database } from '../../database/database';
import { NotAMemberError } from '../../households/not-a-member-error';
import { createBatcher } from '../../scheduling/batcher';
import type { Clock } from '../../scheduling/clock';
import type { EventBus, ServerEvent } from '../event-bus';
import { createCommit, listEvents, type Commit, type Mutation } from './commit';
import { loadHouseholds, lockHouseholds, type LockedHousehold, type WriteTarget } from './load';
import { saveCommits } from './save';

/** Must be pure: it runs again if its batch fails. */
type DecideMutation = (household: LockedHousehold) => Mutation;

interface BatchedWrite extends WriteTarget {
  readonly decide: DecideMutation;
}

/**
 * The path of every change to a household: lock, load, decide, save, commit, publish.
 * Both methods reject with `not-a-member` if the household or the target's membership is gone.
 */
export interface HouseholdWriter {
  /** Shares one transaction with the writes that other households have waiting. */
  readonly commitBatched: (target: WriteTarget, decide: DecideMutation) => Promise<Commit>;
  /** Uses a transaction of its own, in which `decide` may run queries and may throw. */
  readonly commitAlone: <Decided extends Mutation>(
    target: WriteTarget,
    decide: (household: LockedHousehold, transaction: Database) => Decided | Promise<Decided>,
  ) => Promise<Commit<Decided>>;
}

interface WriterDependencies {
  readonly database: Database;
  readonly eventBus: EventBus;
  readonly clock: Clock;
  readonly logger: Logger;
}

export function createHouseholdWriter({
  database,
  eventBus,
  clock,
  logger,
}: WriterDependencies): HouseholdWriter {
  async function saveAndNotify(transaction: Database, commits: Commit[]): Promise<ServerEvent[]> {
    const events = commits.flatMap(listEvents);
    await saveCommits(transaction, commits, eventBus.buildNotifyStatement(events));
    return events;
  }

  const commitAlone: HouseholdWriter['commitAlone'] = async (target, decide) => {
    const result = await database.transaction().execute(async (transaction) => {
      await lockHouseholds(transaction, [target.householdId], 'wait');
      const households = await loadHouseholds(transaction, [target], clock);
      const household = households.get(target.householdId);
      if (!household) throw new NotAMemberError();

      const commit = createCommit(household, await decide(household, transaction));
      return { commit, events: await saveAndNotify(transaction, [commit]) };
    });
    eventBus.emitLocally(result.events);
    return result.commit;
  };

  /** Commits one write per household. Skips locked households, so that none can stall the rest. */
  async function commitBatch(writes: BatchedWrite[]): Promise<Map<BatchedWrite, Commit>> {
    const writesByHouseholdId = new Map(writes.map((write) => [write.householdId, write]));
    const result = await database.transaction().execute(async (transaction) => {
      const lockedIds = await lockHouseholds(transaction, [...writesByHouseholdId.keys()], 'skip');
      const lockedWrites = lockedIds.flatMap((id) => writesByHouseholdId.get(id) ?? []);
      const households = await loadHouseholds(transaction, lockedWrites, clock);

      const commits = new Map<BatchedWrite, Commit>();
      for (const write of lockedWrites) {
        const household = households.get(write.householdId);
        if (household) commits.set(write, createCommit(household, write.decide(household)));
      }
      return { commits, events: await saveAndNotify(transaction, [...commits.values()]) };
    });
    eventBus.emitLocally(result.events);
    return result.commits;
  }

  const addToBatch = createBatcher(commitBatch);

  async function commitBatched(target: WriteTarget, decide: DecideMutation): Promise<Commit> {
    try {
      const commit = await addToBatch({ ...target, decide });
      if (commit) return commit;
    } catch (error) {
      logger.warn({ error, householdId: target.householdId }, 'Batch failed; retrying write alone');
    }
    return commitAlone(target, decide);
  }

  return { commitBatched, commitAlone };
}
