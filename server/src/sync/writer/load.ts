import type { ReadSet } from '@snackbox/core/commands/read-set';
import { getBoxId } from '@snackbox/core/records/box';
import { applyChanges, type Changes } from '@snackbox/core/records/changes';
import { EMPTY_STATE, type HouseholdState } from '@snackbox/core/records/household-state';
import type { CommandOutcome } from '@snackbox/core/sync/protocol';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import {
  buildBoxRangeCondition,
  selectConfirmedSnackIds,
  selectHouseholdRecords,
} from '../../database/records';
import type { Clock } from '../../scheduling/clock';

export interface WriteTarget {
  readonly householdId: string;
  /** Must be a member's session once the lock is held. Null if the write is not a member's. */
  readonly sessionId: string | null;
  /** The snacks and boxes to load. By default, none. */
  readonly readSet?: Partial<ReadSet>;
  /** The commands whose stored outcomes to load. */
  readonly commandIds?: readonly string[];
}

export interface LockedHousehold {
  readonly id: string;
  readonly version: number;
  /** The clock's time, or the household's latest timestamp if the clock is behind it. */
  readonly serverTime: number;
  /** A command from before this time may have been applied, and its outcome lost in a restore. */
  readonly restoreCutoff: number | null;
  readonly state: HouseholdState;
  readonly storedOutcomes: readonly CommandOutcome[];
}

type HouseholdRow = Omit<LockedHousehold, 'state'> & { readonly records: Changes };

const IS_BOX_IN_READ_SET = sql`id = any(target.box_ids) or ${buildBoxRangeCondition(sql`target.boxes_from`)}`;

const READ_SET_RECORDS = selectHouseholdRecords({
  snacks: sql`
    id = any(target.snack_ids || ${selectConfirmedSnackIds(IS_BOX_IN_READ_SET)})
    or (target.reads_all_active_snacks and not deleted)`,
  boxes: IS_BOX_IN_READ_SET,
});

function toTargetRow({ householdId, sessionId, readSet = {}, commandIds }: WriteTarget): object {
  return {
    id: householdId,
    session_id: sessionId,
    snack_ids: readSet.snackIds,
    reads_all_active_snacks: readSet.readsAllActiveSnacks,
    box_ids: readSet.boxKeys?.map(getBoxId),
    boxes_from: readSet.boxesFrom,
    command_ids: commandIds,
  };
}

/** Takes the row locks that order each household's writes. Returns the ids that were locked. */
export async function lockHouseholds(
  transaction: Database,
  householdIds: readonly string[],
  whenLocked: 'wait' | 'skip',
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from households where id = any(${householdIds})
    for no key update ${sql.raw(whenLocked === 'skip' ? 'skip locked' : '')}
  `.execute(transaction);
  return rows.map((row) => row.id);
}

/**
 * Returns the households by id, without those whose target is not authorized. This is not part of
 * `lockHouseholds` because a statement does not see what was committed while it took a lock.
 */
export async function loadHouseholds(
  transaction: Database,
  targets: readonly WriteTarget[],
  clock: Clock,
): Promise<Map<string, LockedHousehold>> {
  const { rows } = await sql<HouseholdRow>`
    select
      households.id,
      households.version,
      households.restore_cutoff,
      greatest(households.latest_timestamp, ${clock.getTime()}) as server_time,
      ${READ_SET_RECORDS} as records,
      (
        select coalesce(json_agg(json_build_object('commandId', command_id, 'rejection', rejection)), '[]')
        from command_outcomes
        where household_id = households.id and command_id = any(target.command_ids)
      ) as stored_outcomes
    from json_to_recordset(${JSON.stringify(targets.map(toTargetRow))}) as target (
      id uuid, session_id uuid, snack_ids uuid[], reads_all_active_snacks boolean,
      box_ids text[], boxes_from date, command_ids uuid[]
    )
    join households on households.id = target.id
    where target.session_id is null or target.id = (
      select members.household_id
      from sessions join members on members.id = sessions.user_id
      where sessions.id = target.session_id
    )
  `.execute(transaction);

  const households = new Map<string, LockedHousehold>();
  for (const { records, ...household } of rows) {
    households.set(household.id, { ...household, state: applyChanges(EMPTY_STATE, records) });
  }
  return households;
}
