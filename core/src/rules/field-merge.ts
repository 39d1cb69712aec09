import type { FieldTimestamps } from '../records/primitives';

/**
 * Last write wins, per field: applies each of `fields` unless `record` has a later edit of it.
 * An equal `timestamp` wins, so ties go to the edit that arrives last.
 */
export function mergeFields<Row extends { editedAt: FieldTimestamps }>(
  record: Row,
  fields: NoInfer<Partial<Row>>,
  timestamp: number,
): Row {
  let mergedRecord = record;
  for (const [fieldName, value] of Object.entries<unknown>(fields)) {
    const latestEditAt = record.editedAt[fieldName] ?? 0;
    if (value === undefined || timestamp < latestEditAt) continue;
    mergedRecord = {
      ...mergedRecord,
      [fieldName]: value,
      editedAt: { ...mergedRecord.editedAt, [fieldName]: timestamp },
    };
  }
  return mergedRecord;
}
