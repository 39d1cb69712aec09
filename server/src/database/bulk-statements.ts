// The rows are one JSON parameter, so the SQL text does not depend on their number and can stay
// prepared. Each builder returns one statement, or none if there are no rows.
import { sql, type Insertable, type RawBuilder } from 'kysely';
import { toSnakeCase } from './snake-case';
import type { Tables } from './tables';

type Row = Record<string, unknown>;

/** Returns a JSON array with the fields `fieldNames` of each row, under their column names. */
function serializeRows(rows: readonly Row[], fieldNames: readonly string[]): string {
  const names = fieldNames.map((fieldName) => ({ fieldName, columnName: toSnakeCase(fieldName) }));
  const renamedRows = rows.map((row) => {
    const renamedRow: Row = {};
    for (const { fieldName, columnName } of names) renamedRow[columnName] = row[fieldName];
    return renamedRow;
  });
  return JSON.stringify(renamedRows);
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
  const fieldNames = Object.keys(firstRow).sort();
  const columns = fieldNames.map((fieldName) => `"${toSnakeCase(fieldName)}"`);
  const columnList = sql.raw(columns.join());
  const statement = sql`
    insert into ${table} (${columnList})
    select ${columnList}
    from json_populate_recordset(null::${table}, ${serializeRows(rows, fieldNames)})
    ${sql.raw(keyFields ? buildConflictClause(keyFields, columns) : '')}`;
  return [statement];
}

export function buildBulkDelete(
  tableName: keyof Tables,
  rows: readonly { householdId: string; id: string | number }[],
): RawBuilder<unknown>[] {
  if (rows.length === 0) return [];

  const table = sql.table(tableName);
  const keys = serializeRows(rows, ['householdId', 'id']);
  const statement = sql`
    delete from ${table} where (household_id, id) in (
      select household_id, id from json_populate_recordset(null::${table}, ${keys})
    )`;
  return [statement];
}
