// Every name starts with a prefix of its record's id, so a text identifies its child and snacks
// even after they were renamed.
import type { BoxKey, ChosenSlots } from '@snackbox/core/records/box';
import type { Random } from './random';

const TAG_OR_DATE = /#[0-9a-f]{8}|\d{4}-\d{2}-\d{2}/g;

function getTag(recordId: string): string {
  return `#${recordId.slice(0, 8)}`;
}

function joinUnique(values: readonly string[]): string {
  return [...new Set(values)].sort().join();
}

export function createName(recordId: string, random: Random): string {
  return `${getTag(recordId)} v${random.getInteger(1, 9999)}`;
}

export function isTextAboutBox(content: string, { childId, date }: BoxKey): boolean {
  return content.includes(getTag(childId)) && content.includes(date);
}

/** Whether `content` names the box and exactly the snacks in `slots`. */
export function isBoxText(content: string, { childId, date }: BoxKey, slots: ChosenSlots): boolean {
  const snackTags = slots.flatMap((snack) => (snack ? getTag(snack.id) : []));
  const expected = joinUnique([getTag(childId), date, ...snackTags]);
  return joinUnique(content.match(TAG_OR_DATE) ?? []) === expected;
}

export function isWarningText(content: string): boolean {
  return content.startsWith('ALLERGY WARNING');
}

export function isTestText(content: string): boolean {
  return content.match(TAG_OR_DATE) === null;
}
