import type { BoxTextRequest } from '@snackbox/core/commands/decision';
import { getBoxId } from '@snackbox/core/records/box';
import { applyChanges } from '@snackbox/core/records/changes';
import { EMPTY_STATE, type HouseholdState } from '@snackbox/core/records/household-state';
import { listAllergyWarnings, type AllergyWarning } from '@snackbox/core/rules/allergies';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { findHouseholdRecords } from '../database/records';

/** Reads a household with only the boxes and snacks that `requests` concern. */
export async function readBoxState(
  database: Database,
  householdId: string,
  requests: readonly BoxTextRequest[],
): Promise<HouseholdState> {
  const snackIds = requests.flatMap(({ items }) => items.map(({ snack }) => snack.id));
  const conditions = {
    snacks: sql`id = any(${snackIds})`,
    boxes: sql`id = any(${requests.map(getBoxId)})`,
  };
  const records = await findHouseholdRecords(database, householdId, conditions);
  return applyChanges(EMPTY_STATE, records ?? {});
}

export function listTextWarnings(
  state: HouseholdState,
  { childId, items }: BoxTextRequest,
): AllergyWarning[] {
  const child = state.children.get(childId);
  const snacks = items.map(({ snack }) => snack);
  return child ? listAllergyWarnings(snacks, state.snacks, child) : [];
}
