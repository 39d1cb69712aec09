import type { TextRequest } from '@snackbox/core/commands/decision';
import { getBoxId } from '@snackbox/core/records/box';
import { TABLE_NAMES, type TableName } from '@snackbox/core/records/household-state';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import { buildBulkDelete, buildBulkInsert } from '../../database/bulk-statements';
import type { Database } from '../../database/database';
import type { Tables } from '../../database/tables';
import { hasChanges, type Commit } from './commit';

type Rows<Name extends keyof Tables> = Insertable<Tables[Name]>[];

function listHouseholdRows(commit: Commit): Rows<'households'> {
  const { household, delta } = commit;
  const record = delta.changes.household ?? household.state.household;
  if (!record || !hasChanges(commit)) return [];
  return [{ ...record, version: delta.version, latestTimestamp: delta.serverTime }];
}

function listRecordRows({ household, delta }: Commit, tableName: TableName): Rows<TableName> {
  const records = delta.changes[tableName] ?? [];
  return records.map((record) => ({
    ...record,
    householdId: household.id,
    version: delta.version,
  }));
}

function listTombstoneRows({ household, delta }: Commit): Rows<'removedRecords'> {
  const { removedMemberIds = [], removedRecipientIds = [] } = delta.changes;
  const columns = { householdId: household.id, version: delta.version };
  return [
    ...removedMemberIds.map((id) => ({ ...columns, tableName: 'members' as const, id })),
    ...removedRecipientIds.map((id) => ({ ...columns, tableName: 'recipients' as const, id })),
  ];
}

function listOutcomeRows({ household, mutation }: Commit): Rows<'commandOutcomes'> {
  return (mutation.outcomes ?? []).map((outcome) => ({
    ...outcome,
    householdId: household.id,
    createdAt: household.serverTime,
  }));
}

function listTextRows({ household, mutation }: Commit): Rows<'texts'> {
  function createRow(request: TextRequest, isAbandoned: boolean): Insertable<Tables['texts']> {
    return {
      householdId: household.id,
      recipientId: request.recipientId,
      boxId: request.kind === 'test' ? null : getBoxId(request),
      request,
      queuedAt: household.serverTime,
      status: isAbandoned ? 'sending' : 'queued',
      deadline: isAbandoned ? 0 : null,
    };
  }

  const { texts = [], abandonedTexts = [] } = mutation;
  return [
    ...abandonedTexts.map((request) => createRow(request, true)),
    ...texts.map((request) => createRow(request, false)),
  ];
}

function buildRecordStatements(commits: readonly Commit[]): RawBuilder<unknown>[] {
  const tombstones = commits.flatMap(listTombstoneRows);
  const statements = [
    ...buildBulkInsert('households', commits.flatMap(listHouseholdRows), ['id']),
    ...buildBulkInsert('removedRecords', tombstones, ['householdId', 'tableName', 'id']),
  ];
  for (const tableName of TABLE_NAMES) {
    const changedRows = commits.flatMap((commit) => listRecordRows(commit, tableName));
    const removedKeys = tombstones.filter((tombstone) => tombstone.tableName === tableName);
    statements.push(
      ...buildBulkInsert(tableName, changedRows, ['householdId', 'id']),
      ...buildBulkDelete(tableName, removedKeys),
    );
  }
  return statements;
}

function buildTextStatements(commits: readonly Commit[]): RawBuilder<unknown>[] {
  const completedTexts = commits.flatMap(({ mutation }) => mutation.completedText ?? []);
  const failedTexts = commits.flatMap(({ mutation }) => mutation.failedText ?? []);
  return [
    ...buildBulkInsert('texts', commits.flatMap(listTextRows)),
    ...buildBulkDelete('texts', completedTexts),
    ...buildBulkInsert('failedTexts', failedTexts, ['householdId', 'id']),
  ];
}

/** Writes `commits` and runs `notifyStatement`, all in one round trip. */
export async function saveCommits(
  transaction: Database,
  commits: readonly Commit[],
  notifyStatement: RawBuilder<unknown>,
): Promise<void> {
  const statements = [
    ...buildRecordStatements(commits),
    ...buildBulkInsert('commandOutcomes', commits.flatMap(listOutcomeRows)),
    ...buildTextStatements(commits),
  ];
  const steps = statements.map(
    (statement, index) => sql`${sql.raw(`step_${index}`)} as (${statement})`,
  );
  const withClause = steps.length > 0 ? sql`with ${sql.join(steps)}` : sql``;
  await sql`${withClause} ${notifyStatement}`.execute(transaction);
}
