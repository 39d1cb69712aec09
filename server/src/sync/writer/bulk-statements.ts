// The steps of the save statement. Each writes only the rows of the households in its `locked` CTE.
// The rows are one JSON parameter, so the SQL text does not depend on their number and can stay
// prepared.
import { sql, type Insertable, type RawBuilder } from 'kysely';
import { toSnakeCase } from '../../database/snake-case';
import type { Tables } from '../../database/tables';

type FieldName<Name extends keyof Tables> = { [Each in Name]: keyof Tables[Each] & string }[Name];

/** Returns one statement, or none if there are no rows. */
type BuildStatement<Row> = (rows: readonly Row[]) => RawBuilder<unknown>[];

function listColumns(fieldNames: readonly string[], prefix = ''): string {
  return fieldNames.map((fieldName) => `${prefix}"${toSnakeCase(fieldName)}"`).join();
}

/** The statement is `before`, a query that selects the fields `fieldNames` of the rows, and `after`. */
function defineStatement(
  tableName: keyof Tables,
  fieldNames: readonly string[],
  { before, after }: { before: string; after: string },
): BuildStatement<Record<string, unknown>> {
  const names = fieldNames.map((fieldName) => ({ fieldName, columnName: toSnakeCase(fieldName) }));
  const householdIdColumn = tableName === 'households' ? 'id' : 'household_id';
  const head = sql.raw(`${before} select ${listColumns(fieldNames)}`);
  const rowType = sql.raw(toSnakeCase(tableName));
  const tail = sql.raw(`where ${householdIdColumn} = any(array(select id from locked)) ${after}`);

  function renameFields(row: Record<string, unknown>): object {
    const renamedRow: Record<string, unknown> = {};
    for (const { fieldName, columnName } of names) renamedRow[columnName] = row[fieldName];
    return renamedRow;
  }

  return (rows) => {
    if (rows.length === 0) return [];
    const rowsJson = JSON.stringify(rows.map(renameFields));
    return [sql`${head} from json_populate_recordset(null::${rowType}, ${rowsJson}) ${tail}`];
  };
}

/** With `keyFields`, a row replaces the `valueFields` of the existing row that has the same key. */
export function defineBulkInsert<Name extends keyof Tables>(
  tableName: Name,
  {
    keyFields = [],
    valueFields,
  }: { keyFields?: FieldName<Name>[]; valueFields: FieldName<Name>[] },
): BuildStatement<Insertable<Tables[Name]>> {
  const fieldNames = [...keyFields, ...valueFields];
  const conflictClause = `
    on conflict (${listColumns(keyFields)}) do update
    set (${listColumns(valueFields)}) = row(${listColumns(valueFields, 'excluded.')})`;
  return defineStatement(tableName, fieldNames, {
    before: `insert into ${toSnakeCase(tableName)} (${listColumns(fieldNames)})`,
    after: keyFields.length > 0 ? conflictClause : '',
  });
}

export function defineBulkDelete(
  tableName: keyof Tables,
): BuildStatement<{ householdId: string; id: string | number }> {
  return defineStatement(tableName, ['householdId', 'id'], {
    before: `delete from ${toSnakeCase(tableName)} where (household_id, id) in (`,
    after: ')',
  });
}
