import assert from 'node:assert/strict';
import type { Logger } from 'pino';
import type { Database } from '../../database/database';
import { NotAMemberError } from '../../households/not-a-member-error';
import { createBatcher } from '../../scheduling/batcher';
import type { Clock } from '../../scheduling/clock';
import { createKeyedQueue } from '../../scheduling/keyed-queue';
import type { EventBus } from '../event-bus';
import { createCommit, type Commit, type Mutation } from './commit';
import { loadHouseholds, type LoadedHousehold, type WriteTarget } from './load';
import { saveCommits } from './save';

/** Must be pure: it runs again if another write gets there first or its batch fails. */
type DecideMutation = (
  household: LoadedHousehold,
) => Omit<Mutation, 'revocations' | 'isHouseholdDeleted'>;

/**
 * The path of every change to a household: load, decide, save, publish.
 * Both methods reject with `not-a-member` if the household or the target's membership is gone.
 */
export interface HouseholdWriter {
  /**
   * Takes two statements, which it shares with the writes that other households have waiting.
   * It holds no lock between them, and falls back to `commitLocked` after a conflict or an error.
   */
  readonly commitBatched: (target: WriteTarget, decide: DecideMutation) => Promise<Commit>;
  /** Holds the household's lock in a transaction, in which `decide` may run queries and throw. */
  readonly commitLocked: <Decided extends Mutation>(
    target: WriteTarget,
    decide: (household: LoadedHousehold, transaction: Database) => Decided | Promise<Decided>,
  ) => Promise<Commit<Decided>>;
}

interface WriterDependencies {
  readonly database: Database;
  readonly eventBus: EventBus;
  readonly clock: Clock;
  readonly logger: Logger;
}

/** Not part of the load, because a statement does not see what was committed while it waited. */
async function lockHousehold(transaction: Database, householdId: string): Promise<void> {
  await transaction
    .selectFrom('households')
    .select('id')
    .where('id', '=', householdId)
    .forNoKeyUpdate()
    .execute();
}

export function createHouseholdWriter({
  database,
  eventBus,
  clock,
  logger,
}: WriterDependencies): HouseholdWriter {
  // Concurrent writes, such as the results of one box's texts, would conflict with each other.
  const runBatchedInOrder = createKeyedQueue();
  // Writes that wait for one household's lock would otherwise take all of the pool's connections.
  const runLockedInOrder = createKeyedQueue();
  const loadInBatch = createBatcher((targets: WriteTarget[]) =>
    loadHouseholds(database, targets, clock.getTime()),
  );
  const saveInBatch = createBatcher((commits: Commit[]) =>
    saveCommits(database, commits, eventBus),
  );

  const commitInTransaction: HouseholdWriter['commitLocked'] = (target, decide) =>
    database.transaction().execute(async (transaction) => {
      await lockHousehold(transaction, target.householdId);
      const [household] = await loadHouseholds(transaction, [target], clock.getTime());
      if (!household) throw new NotAMemberError();

      const mutation = await decide(household, transaction);
      const commit = createCommit(household, mutation);
      await eventBus.notifyOtherProcesses(transaction, mutation.revocations ?? []);
      const [isSaved] = await saveCommits(transaction, [commit], eventBus);
      assert(isSaved || mutation.isHouseholdDeleted, 'A household changed while it was locked');
      return commit;
    });

  const commitLocked: HouseholdWriter['commitLocked'] = async (target, decide) => {
    const commit = await runLockedInOrder(target.householdId, () =>
      commitInTransaction(target, decide),
    );
    eventBus.emitLocally([...(commit.mutation.revocations ?? []), ...commit.events]);
    return commit;
  };

  async function commitOptimistically(
    target: WriteTarget,
    decide: DecideMutation,
  ): Promise<Commit> {
    try {
      const household = await loadInBatch(target);
      if (!household) throw new NotAMemberError();
      const commit = createCommit(household, decide(household));
      const isSaved = await saveInBatch(commit);
      if (isSaved) {
        eventBus.emitLocally(commit.events);
        return commit;
      }
    } catch (error) {
      if (error instanceof NotAMemberError) throw error;
      logger.warn({ error, householdId: target.householdId }, 'Write failed; retrying it alone');
    }
    return commitLocked(target, decide);
  }

  function commitBatched(target: WriteTarget, decide: DecideMutation): Promise<Commit> {
    // By session, because one that is not yet authorized must not delay the household's others.
    const key = target.sessionId ?? target.householdId;
    return runBatchedInOrder(key, () => commitOptimistically(target, decide));
  }

  return { commitBatched, commitLocked };
}
