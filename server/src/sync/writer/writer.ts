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
type DecideMutation = (household: LoadedHousehold) => Omit<Mutation, 'revocations'>;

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
  const runInOrder = createKeyedQueue();
  const loadInBatch = createBatcher((targets: WriteTarget[]) =>
    loadHouseholds(database, targets, clock.getTime()),
  );
  const saveInBatch = createBatcher((commits: Commit[]) =>
    saveCommits(database, commits, eventBus),
  );

  const commitLocked: HouseholdWriter['commitLocked'] = async (target, decide) => {
    const savedCommit = await database.transaction().execute(async (transaction) => {
      await lockHousehold(transaction, target.householdId);
      const [household] = await loadHouseholds(transaction, [target], clock.getTime());
      if (!household) throw new NotAMemberError();

      const commit = createCommit(household, await decide(household, transaction));
      // Not part of the save, which does nothing if `decide` has deleted the household.
      await eventBus.notifyOtherProcesses(transaction, commit.revocations);
      await saveCommits(transaction, [commit], eventBus);
      return commit;
    });
    eventBus.emitLocally([...savedCommit.revocations, ...savedCommit.events]);
    return savedCommit;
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
      logger.warn({ error, householdId: target.householdId }, 'Batch failed; retrying write alone');
    }
    return commitLocked(target, decide);
  }

  function commitBatched(target: WriteTarget, decide: DecideMutation): Promise<Commit> {
    // In order, so that a household is in each batch at most once, and waits on one connection.
    return runInOrder(target.householdId, () => commitOptimistically(target, decide));
  }

  return { commitBatched, commitLocked };
}
