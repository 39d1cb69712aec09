// The rows that a commit writes. A record is spread last, because on Node 20 an object that adds
// properties to a leading spread gets a hidden class of its own, which only a full GC frees.
import type { TextRequest } from '@snackbox/core/commands/decision';
import { getBoxId } from '@snackbox/core/records/box';
import type { TableName } from '@snackbox/core/records/household-state';
import type { Insertable } from 'kysely';
import type { Tables } from '../../database/tables';
import type { Commit } from './commit';

type Rows<Name extends keyof Tables> = Insertable<Tables[Name]>[];

export function listHouseholdRows({ household, delta }: Commit): Rows<'households'> {
  const record = delta.changes.household ?? household.state.household;
  if (!record || delta.version === delta.baseVersion) return [];
  return [{ version: delta.version, latestTimestamp: delta.serverTime, ...record }];
}

export function listRecordRows(
  { household, delta }: Commit,
  tableName: TableName,
): Rows<TableName> {
  const records = delta.changes[tableName] ?? [];
  return records.map((record) => ({
    householdId: household.id,
    version: delta.version,
    ...record,
  }));
}

export function listTombstoneRows({ household, delta }: Commit): Rows<'removedRecords'> {
  const { removedMemberIds = [], removedRecipientIds = [] } = delta.changes;
  const columns = { householdId: household.id, version: delta.version };
  return [
    ...removedMemberIds.map((id) => ({ tableName: 'members' as const, id, ...columns })),
    ...removedRecipientIds.map((id) => ({ tableName: 'recipients' as const, id, ...columns })),
  ];
}

export function listOutcomeRows({ household, mutation }: Commit): Rows<'commandOutcomes'> {
  return (mutation.outcomes ?? []).map((outcome) => ({
    householdId: household.id,
    createdAt: household.serverTime,
    ...outcome,
  }));
}

export function listTextRows({ household, mutation }: Commit): Rows<'texts'> {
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
