// A parent's commands on a `TestDevice`, with records given by name.
import type { Stock } from '@snackbox/core/commands/snacks';
import type { ChildFields } from '@snackbox/core/records/child';
import type { SnackFields } from '@snackbox/core/records/snack';
import { addCalendarDays } from '@snackbox/core/rules/box-date';
import { getConfirmationKey } from '@snackbox/core/rules/confirmation';
import { buildConfirmBox } from '@snackbox/dev/runner/seeding';
import type { TestDevice } from './device';

export function markStock(device: TestDevice, snackName: string, stock: Stock): Promise<void> {
  return device.runCommand({ type: 'markStock', snackId: device.getSnack(snackName).id, stock });
}

export function editSnack(
  device: TestDevice,
  snackName: string,
  fields: Partial<SnackFields>,
): Promise<void> {
  const snackId = device.getSnack(snackName).id;
  return device.runCommand({ type: 'editSnack', snackId, fields, today: device.getToday() });
}

export function editChild(
  device: TestDevice,
  childName: string,
  fields: Partial<ChildFields>,
): Promise<void> {
  return device.runCommand({ type: 'editChild', childId: device.getChild(childName).id, fields });
}

/** Runs a command on the latest confirmation of the child's box for today. */
export function runBoxCommand(
  device: TestDevice,
  type: 'unlockBox' | 'markPacked',
  childName: string,
): Promise<void> {
  const box = device.getConfirmedBox(childName);
  return device.runCommand({ type, ...getConfirmationKey(box) });
}

/** Confirms one of `boxes` per day, ending yesterday. Each box is a list of snack names. */
export async function confirmPastBoxes(
  device: TestDevice,
  childName: string,
  boxes: readonly (readonly string[])[],
): Promise<void> {
  const { childId, date: today } = device.getBox(childName);
  for (const [index, snackNames] of boxes.entries()) {
    const date = addCalendarDays(today, index - boxes.length);
    await device.runCommand(buildConfirmBox(snackNames.map(device.getSnack), { childId, date }));
  }
}

/** Also checks every snack: dairy snacks contain milk, and the others are free of it. */
export async function addMilkAllergy(device: TestDevice, childName: string): Promise<void> {
  const fields = { allergen: { kind: 'standard', key: 'milk' }, today: device.getToday() } as const;
  await device.runCommand({
    type: 'addAllergy',
    childId: device.getChild(childName).id,
    ...fields,
  });
  for (const snack of device.getState().view.snacks.values()) {
    const answer = { snack, contains: snack.category === 'dairy', previousAnswerId: null };
    await device.runCommand({ type: 'answerAllergen', ...answer, ...fields });
  }
}
