import type { Snack } from '../records/snack';

export function isOnShoppingList(snack: Snack): boolean {
  return !snack.available || snack.runningLow;
}
