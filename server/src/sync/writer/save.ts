import { TABLE_NAMES } from '@snackbox/core/records/household-state';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database';
import { RECORD_TABLES } from '../../database/records';
import { buildNotifyStatement, type EventBus } from '../event-bus';
import { defineBulkDelete, defineBulkInsert } from './bulk-statements';
import type { Commit } from './commit';
import {
  listHouseholdRows,
  listOutcomeRows,
  listRecordRows,
  listTextRows,
  listTombstoneRows,
} from './rows';

const RECORD_STATEMENTS = TABLE_NAMES.map((tableName) => ({
  tableName,
  upsertRecords: defineBulkInsert(tableName, {
    keyFields: ['householdId', 'id'],
    valueFields: ['version', ...RECORD_TABLES[tableName].valueFields],
  }),
  deleteRecords: defineBulkDelete(tableName),
}));
const upsertHouseholds = defineBulkInsert('households', {
  keyFields: ['id'],
  valueFields: ['version', 'latestTimestamp', ...RECORD_TABLES.households.valueFields],
});
const upsertTombstones = defineBulkInsert('removedRecords', {
  keyFields: ['householdId', 'tableName', 'id'],
  valueFields: ['version'],
});
const insertOutcomes = defineBulkInsert('commandOutcomes', {
  valueFields: ['householdId', 'commandId', 'rejection', 'createdAt'],
});
const insertTexts = defineBulkInsert('texts', {
  valueFields: ['householdId', 'recipientId', 'boxId', 'request', 'queuedAt', 'status', 'deadline'],
});
const deleteTexts = defineBulkDelete('texts');
const upsertFailedTexts = defineBulkInsert('failedTexts', {
  keyFields: ['householdId', 'id'],
  valueFields: ['boxId', 'request', 'failedAt', 'mailDueAt'],
});

function buildWriteStatements(commits: readonly Commit[]): RawBuilder<unknown>[] {
  const tombstones = commits.flatMap(listTombstoneRows);
  const recordStatements = RECORD_STATEMENTS.flatMap(
    ({ tableName, upsertRecords, deleteRecords }) => [
      ...upsertRecords(commits.flatMap((commit) => listRecordRows(commit, tableName))),
      ...deleteRecords(tombstones.filter((tombstone) => tombstone.tableName === tableName)),
    ],
  );
  return [
    ...upsertHouseholds(commits.flatMap(listHouseholdRows)),
    ...recordStatements,
    ...upsertTombstones(tombstones),
    ...insertOutcomes(commits.flatMap(listOutcomeRows)),
    ...insertTexts(commits.flatMap(listTextRows)),
    ...deleteTexts(commits.flatMap(({ mutation }) => mutation.completedText ?? [])),
    ...upsertFailedTexts(commits.flatMap(({ mutation }) => mutation.failedText ?? [])),
  ];
}

/** Locks the households that still have the version that their commit was decided on. */
function buildLockStatement(commits: readonly Commit[], eventBus: EventBus): RawBuilder<unknown> {
  const targets = commits.map(({ household, events }) => ({
    id: household.id,
    version: household.version,
    payloads: events.map(eventBus.serializeEvent),
  }));
  // Waiting for one household's lock would stall all the others.
  return sql`
    select id, payloads
    from json_to_recordset(${JSON.stringify(targets)})
      as target (id uuid, version bigint, payloads text[])
    join households using (id, version)
    for no key update of households skip locked`;
}

/**
 * Saves and announces `candidates` in one statement, and returns whether each was saved. It is not
 * if its household is locked elsewhere, has changed since its load, or has a later candidate.
 */
export async function saveCommits(
  database: Database,
  candidates: readonly Commit[],
  eventBus: EventBus,
): Promise<boolean[]> {
  const commits = [...new Map(candidates.map((commit) => [commit.household.id, commit])).values()];
  const statements = buildWriteStatements(commits);
  const steps = [
    sql`locked as (${buildLockStatement(commits, eventBus)})`,
    ...statements.map((statement, index) => sql`${sql.raw(`step_${index}`)} as (${statement})`),
  ];
  const { rows } = await sql<{ id: string }>`
    with ${sql.join(steps)}
    select id, (${buildNotifyStatement(sql`payloads`)}) from locked
  `.execute(database);

  const savedIds = new Set(rows.map((row) => row.id));
  const savedCommits = new Set(commits.filter(({ household }) => savedIds.has(household.id)));
  return candidates.map((commit) => savedCommits.has(commit));
}
