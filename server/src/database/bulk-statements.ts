// The rows are one JSON parameter, so the SQL text does not depend on their number and can stay
// prepared. Each builder returns one statement, or none if there are no rows.
import { sql, type Insertable, type RawBuilder } from 'kysely';
import { toSnakeCase } from './snake-case';
import type { Tables } from './tables';

function toColumnValues(row: object): object {
  const entries = Object.entries(row).map(([key, value]): [string, unknown] => [
    toSnakeCase(key),
    value,
  ]);
  return Object.fromEntries(entries);
}

function buildConflictClause(keyFields: readonly string[], columns: readonly string[]): string {
  const keyColumns = keyFields.map(toSnakeCase);
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  return `on conflict (${keyColumns.join()}) do update set ${assignments.join()}`;
}

/** With `keyFields`, a row replaces the existing row that has the same key. */
export function buildBulkInsert<Name extends keyof Tables>(
  tableName: Name,
  rows: readonly Insertable<Tables[Name]>[],
  keyFields?: readonly (keyof Tables[Name] & string)[],
): RawBuilder<unknown>[] {
  const [firstRow] = rows;
  if (!firstRow) return [];

  const table = sql.table(tableName);
  const columns = Object.keys(firstRow)
    .map((key) => `"${toSnakeCase(key)}"`)
    .sort();
  const columnList = sql.raw(columns.join());
  const statement = sql`
    insert into ${table} (${columnList})
    select ${columnList}
    from json_populate_recordset(null::${table}, ${JSON.stringify(rows.map(toColumnValues))})
    ${sql.raw(keyFields ? buildConflictClause(keyFields, columns) : '')}`;
  return [statement];
}

export function buildBulkDelete(
  tableName: keyof Tables,
  rows: readonly { householdId: string; id: string | number }[],
): RawBuilder<unknown>[] {
  if (rows.length === 0) return [];

  const table = sql.table(tableName);
  const keys = rows.map(({ householdId, id }) => toColumnValues({ householdId, id }));
  const statement = sql`
    delete from ${table} where (household_id, id) in (
      select household_id, id from json_populate_recordset(null::${table}, ${JSON.stringify(keys)})
    )`;
  return [statement];
}
