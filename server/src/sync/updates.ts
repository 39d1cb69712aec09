import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import { TABLE_NAMES } from '@snackbox/core/records/household-state';
import { getWorkingSetStart } from '@snackbox/core/rules/box-date';
import type { Delta, SyncUpdate } from '@snackbox/core/sync/protocol';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/database';
import {
  buildBoxRangeCondition,
  selectConfirmedSnackIds,
  selectHouseholdRecords,
  type RecordConditions,
} from '../database/records';
import type { Tables } from '../database/tables';
import { NotAMemberError } from '../households/not-a-member-error';

type UpdateRow = Pick<SyncUpdate, 'version' | 'serverTime' | 'changes'>;

interface UpdateSource {
  readonly database: Database;
  readonly householdId: string;
  readonly now: number;
}

/** One statement, so that the version and the records come from the same database snapshot. */
function selectUpdate(
  { database, householdId, now }: UpdateSource,
  conditions: RecordConditions,
): SelectQueryBuilder<Tables, 'households', UpdateRow> {
  return database
    .selectFrom('households')
    .where('id', '=', householdId)
    .select([
      'version',
      sql<number>`greatest(latest_timestamp, ${now})`.as('serverTime'),
      selectHouseholdRecords(conditions).as('changes'),
    ]);
}

function selectRemovedIds(
  tableName: Tables['removedRecords']['tableName'],
  baseVersion: number,
): RawBuilder<string[]> {
  return sql`array(
    select id from removed_records
    where household_id = households.id and table_name = ${tableName} and version > ${baseVersion}
  )`;
}

export async function readSnapshot(source: UpdateSource, today: CalendarDate): Promise<SyncUpdate> {
  const isInWorkingSet = buildBoxRangeCondition(sql.val(getWorkingSetStart(today)));
  const row = await selectUpdate(source, {
    // A deleted snack's allergen answers still decide whether its box needs a warning.
    snacks: sql`not deleted or id = any(${selectConfirmedSnackIds(isInWorkingSet)})`,
    boxes: isInWorkingSet,
  }).executeTakeFirstOrThrow(NotAMemberError);
  return { type: 'snapshot', ...row, outcomes: [] };
}

export async function readDelta(source: UpdateSource, baseVersion: number): Promise<Delta> {
  const isChanged = sql`version > ${baseVersion}`;
  const conditions = Object.fromEntries(TABLE_NAMES.map((name) => [name, isChanged]));
  const { version, serverTime, changes, ...removedIds } = await selectUpdate(source, conditions)
    .select([
      selectRemovedIds('members', baseVersion).as('removedMemberIds'),
      selectRemovedIds('recipients', baseVersion).as('removedRecipientIds'),
    ])
    .executeTakeFirstOrThrow(NotAMemberError);

  return {
    type: 'delta',
    baseVersion,
    version,
    serverTime,
    changes: version === baseVersion ? {} : { ...changes, ...removedIds },
    outcomes: [],
  };
}
