import type { ChosenSlots, ChosenSnack, Slots } from '../records/box';
import { listSnackIds } from './slots';

export interface PackingItem {
  readonly snack: ChosenSnack;
  readonly count: number;
}

export function getSlotIds(slots: ChosenSlots): Slots {
  return slots.map((snack) => snack?.id ?? null);
}

/** Returns a key that is equal for the same snacks in the same quantities, in any order. */
export function getSnackIdsKey(snackIds: readonly string[]): string {
  return [...snackIds].sort().join(',');
}

export function getContentsKey(slots: ChosenSlots): string {
  return getSnackIdsKey(listSnackIds(getSlotIds(slots)));
}

/** Groups `slots` by snack, in the order of each snack's first slot. */
export function listPackingItems(slots: ChosenSlots): PackingItem[] {
  const itemsBySnackId = new Map<string, PackingItem>();
  for (const snack of slots) {
    if (!snack) continue;
    const previousCount = itemsBySnackId.get(snack.id)?.count ?? 0;
    itemsBySnackId.set(snack.id, { snack, count: previousCount + 1 });
  }
  return [...itemsBySnackId.values()];
}
