import type { ReadSet } from '@snackbox/core/commands/read-set';
import { getBoxId } from '@snackbox/core/records/box';
import { applyChanges, type Changes } from '@snackbox/core/records/changes';
import {
  EMPTY_STATE,
  TABLE_NAMES,
  type HouseholdState,
} from '@snackbox/core/records/household-state';
import type { CommandOutcome } from '@snackbox/core/sync/protocol';
import { sql, type RawBuilder } from 'kysely';
import { SESSION_IDLE_TIMEOUT_MS } from '../../accounts/sessions';
import type { Database } from '../../database/database';
import {
  buildBoxRangeCondition,
  selectConfirmedSnackIds,
  selectHouseholdRecords,
} from '../../database/records';

export interface WriteTarget {
  readonly householdId: string;
  /** Must be a member's session. Null if the write is not a member's. */
  readonly sessionId: string | null;
  /** By default, all tables are loaded, but no snacks or boxes. */
  readonly readSet?: Partial<ReadSet>;
  /** The commands whose stored outcomes to load. */
  readonly commandIds?: readonly string[];
}

export interface LoadedHousehold {
  readonly id: string;
  readonly version: number;
  /** The clock's time, or the household's latest timestamp if the clock is behind it. */
  readonly serverTime: number;
  /** A command from before this time may have been applied, and its outcome lost in a restore. */
  readonly restoreCutoff: number | null;
  readonly state: HouseholdState;
  readonly storedOutcomes: readonly CommandOutcome[];
}

type HouseholdRow = Omit<LoadedHousehold, 'state'> & {
  readonly targetIndex: number;
  readonly records: Changes;
};

// The conditions are lists of ids. Joined by `or`, they would scan all of the household's rows.
const IS_BOX_IN_READ_SET = sql`id = any(target.box_ids || array(
  select id from boxes
  where household_id = households.id and ${buildBoxRangeCondition(sql`target.boxes_from`)}
))`;
const ACTIVE_SNACK_IDS = sql`array(
  select id from snacks
  where target.reads_all_active_snacks and household_id = households.id and not deleted
)`;

/** Omits the tables that no target reads, because PostgreSQL sets up every subquery on each run. */
function selectReadSetRecords(targets: readonly WriteTarget[]): RawBuilder<Changes> {
  const tableNames = TABLE_NAMES.filter((name) =>
    targets.some(({ readSet }) => (readSet?.tableNames ?? TABLE_NAMES).includes(name)),
  );
  const snackIdLists = [sql`target.snack_ids`, ACTIVE_SNACK_IDS];
  if (tableNames.includes('boxes')) snackIdLists.push(selectConfirmedSnackIds(IS_BOX_IN_READ_SET));

  const isSnackInReadSet = sql`id = any(${sql.join(snackIdLists, sql` || `)})`;
  return selectHouseholdRecords(
    { snacks: isSnackInReadSet, boxes: IS_BOX_IN_READ_SET },
    tableNames,
  );
}

function toTargetRow(
  { householdId, sessionId, readSet = {}, commandIds }: WriteTarget,
  index: number,
): object {
  return {
    index,
    id: householdId,
    session_id: sessionId,
    snack_ids: readSet.snackIds,
    reads_all_active_snacks: readSet.readsAllActiveSnacks,
    box_ids: readSet.boxKeys?.map(getBoxId),
    boxes_from: readSet.boxesFrom,
    command_ids: commandIds,
  };
}

/** Returns each target's household, or undefined if it is gone or the session is not a member's. */
export async function loadHouseholds(
  database: Database,
  targets: readonly WriteTarget[],
  now: number,
): Promise<(LoadedHousehold | undefined)[]> {
  const { rows } = await sql<HouseholdRow>`
    select
      target.index as target_index,
      households.id,
      households.version,
      households.restore_cutoff,
      greatest(households.latest_timestamp, ${now}) as server_time,
      ${selectReadSetRecords(targets)} as records,
      (
        select coalesce(json_agg(json_build_object('commandId', command_id, 'rejection', rejection)), '[]')
        from command_outcomes
        where household_id = households.id and command_id = any(target.command_ids)
      ) as stored_outcomes
    from json_to_recordset(${JSON.stringify(targets.map(toTargetRow))}) as target (
      index integer, id uuid, session_id uuid, snack_ids uuid[], reads_all_active_snacks boolean,
      box_ids text[], boxes_from date, command_ids uuid[]
    )
    join households on households.id = target.id
    where target.session_id is null or target.id = (
      select members.household_id
      from sessions join members on members.id = sessions.user_id
      where sessions.id = target.session_id and last_seen_at > ${now - SESSION_IDLE_TIMEOUT_MS}
    )
  `.execute(database);

  const householdsByIndex = new Map<number, LoadedHousehold>();
  for (const { targetIndex, records, ...household } of rows) {
    householdsByIndex.set(targetIndex, { state: applyChanges(EMPTY_STATE, records), ...household });
  }
  return targets.map((_, index) => householdsByIndex.get(index));
}
