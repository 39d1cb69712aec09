// A record's row has one column per field of its schema, named in snake case. A new field
// therefore needs a migration that adds its column, and no mapping code.
import { Box } from '@snackbox/core/records/box';
import type { Changes } from '@snackbox/core/records/changes';
import { Child } from '@snackbox/core/records/child';
import { Favorites } from '@snackbox/core/records/favorites';
import { Household } from '@snackbox/core/records/household';
import { TABLE_NAMES, type TableName } from '@snackbox/core/records/household-state';
import { Member } from '@snackbox/core/records/member';
import { Recipient } from '@snackbox/core/records/recipient';
import { Snack } from '@snackbox/core/records/snack';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from './database';
import { toSnakeCase } from './snake-case';

/** Five times a full working set. Without it, a clock reset to 1970 would load all history. */
const MAX_BOXES_PER_READ = 2000;

/** An SQL condition per table. A table without one is read whole. */
export type RecordConditions = Partial<Record<TableName, RawBuilder<unknown>>>;

interface RecordTable<FieldName> {
  /** All fields but `id`. */
  readonly valueFields: readonly FieldName[];
  /** The record of the enclosing query's row. */
  readonly jsonObject: RawBuilder<unknown>;
}

function defineRecordTable<FieldName extends string>(
  tableName: TableName | 'households',
  schema: { readonly entries: Record<FieldName, unknown> },
): RecordTable<FieldName> {
  const fieldNames = Object.keys(schema.entries) as FieldName[];
  const pairs = fieldNames.map((name) => `'${name}', ${tableName}.${toSnakeCase(name)}`);
  return {
    valueFields: fieldNames.filter((name) => name !== 'id'),
    jsonObject: sql.raw(`json_build_object(${pairs.join()})`),
  };
}

export const RECORD_TABLES = {
  households: defineRecordTable('households', Household),
  members: defineRecordTable('members', Member),
  children: defineRecordTable('children', Child),
  snacks: defineRecordTable('snacks', Snack),
  recipients: defineRecordTable('recipients', Recipient),
  favorites: defineRecordTable('favorites', Favorites),
  boxes: defineRecordTable('boxes', Box),
};

/** Selects a table's records that belong to the `households` row of the enclosing query. */
export function selectTableRecords<Name extends TableName>(
  tableName: Name,
  condition: RawBuilder<unknown> = sql`true`,
): RawBuilder<NonNullable<Changes[Name]>> {
  return sql`(
    select coalesce(json_agg(${RECORD_TABLES[tableName].jsonObject}), '[]')
    from ${sql.raw(tableName)}
    where household_id = households.id and (${condition})
  )`;
}

/** Selects the `households` row of the enclosing query with its records. */
export function selectHouseholdRecords(
  conditions: RecordConditions,
  tableNames: readonly TableName[] = TABLE_NAMES,
): RawBuilder<Changes> {
  const tables = tableNames.map(
    (name) => sql`${sql.lit(name)}, ${selectTableRecords(name, conditions[name])}`,
  );
  const household = sql`'household', ${RECORD_TABLES.households.jsonObject}`;
  return sql`json_build_object(${sql.join([household, ...tables])})`;
}

/** Returns undefined if the household does not exist. */
export async function findHouseholdRecords(
  database: Database,
  householdId: string,
  conditions: RecordConditions,
  tableNames?: readonly TableName[],
): Promise<Changes | undefined> {
  const row = await database
    .selectFrom('households')
    .select(selectHouseholdRecords(conditions, tableNames).as('records'))
    .where('id', '=', householdId)
    .executeTakeFirst();
  return row?.records;
}

/** Selects the ids of the snacks in the confirmations of the enclosing query's household. */
export function selectConfirmedSnackIds(boxCondition: RawBuilder<unknown>): RawBuilder<string[]> {
  return sql`array(
    select (jsonb_path_query(confirmation, '$.slots[*].id') #>> '{}')::uuid
    from boxes
    where household_id = households.id and (${boxCondition})
  )`;
}

/** Matches the enclosing query's household's boxes from `startDate` on, in whole days. */
export function buildBoxRangeCondition(startDate: RawBuilder<unknown>): RawBuilder<unknown> {
  const firstOmittedDate = sql`(
    select date from boxes
    where household_id = households.id and date >= ${startDate}
    order by date
    offset ${sql.lit(MAX_BOXES_PER_READ)} limit 1
  )`;
  return sql`(date >= ${startDate} and date < coalesce(${firstOmittedDate}, 'infinity'))`;
}
