import {
  AVATARS,
  CHILD_COLORS,
  DAILY_CONFIRM_LIMITS,
  DEFAULT_CHILD_OPTIONS,
  type ChildFields,
} from '@snackbox/core/records/child';
import { ALL_CHILDREN } from '@snackbox/core/records/child-selection';
import type { RecipientFields } from '@snackbox/core/records/recipient';
import { CATEGORIES, type SnackFields } from '@snackbox/core/records/snack';
import { createName } from '../text-matching';
import type { Random } from '../random';

export function generateChildFields(childId: string, random: Random): ChildFields {
  return {
    ...DEFAULT_CHILD_OPTIONS,
    name: createName(childId, random),
    color: random.pickItem(CHILD_COLORS),
    avatar: random.pickItem(AVATARS),
    dailyConfirmLimit: random.pickItem(DAILY_CONFIRM_LIMITS),
    fixedLayout: random.getBoolean(),
  };
}

export function generateSnackFields(
  snackId: string,
  random: Random,
): Omit<SnackFields, 'available'> {
  return {
    name: createName(snackId, random),
    picture: { kind: 'icon', iconKey: random.pickItem(['apple', 'banana', 'water']) },
    category: random.pickItem(CATEGORIES),
    offeredTo: ALL_CHILDREN,
    note: `Note ${random.getInteger(1, 9999)}`,
  };
}

export function generateRecipientFields(recipientId: string, random: Random): RecipientFields {
  return {
    label: createName(recipientId, random),
    // Reserved for fiction, and few enough that two devices sometimes enter the same number.
    phone: `+1202555010${random.getInteger(0, 9)}`,
    enabled: random.getBoolean(0.85),
  };
}

/** Returns a random subset, so that concurrent edits overlap in some fields only. */
export function pickFields<Fields extends object>(fields: Fields, random: Random): Partial<Fields> {
  const entries = Object.entries(fields).filter(() => random.getBoolean(0.4));
  return Object.fromEntries(entries) as Partial<Fields>;
}
