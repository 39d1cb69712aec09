import type { BoxKey } from '../records/box';
import type { CalendarDate } from '../records/calendar-date';
import { getPossibleDates } from '../rules/box-date';
import { getSlotIds } from '../rules/contents';
import { listSnackIds } from '../rules/slots';
import type { Command } from './command';

/**
 * The snacks and boxes that `decideCommand` reads for some commands, so that the server need not
 * load those tables whole. The snacks in a box's confirmation are loaded with the box. The other
 * tables are small and always loaded.
 */
export interface ReadSet {
  /** Includes soft-deleted snacks. */
  readonly snackIds: readonly string[];
  readonly readsAllActiveSnacks: boolean;
  readonly boxKeys: readonly BoxKey[];
  /** All boxes from this date on are read too. */
  readonly boxesFrom: CalendarDate | undefined;
}

function listReferencedSnackIds(command: Command): string[] {
  if (command.type === 'confirmBox') return listSnackIds(getSlotIds(command.slots));
  if (command.type === 'answerAllergen') return [command.snack.id];
  return 'snackId' in command ? [command.snackId] : [];
}

function listReferencedBoxKeys(command: Command): BoxKey[] {
  return 'date' in command ? [{ childId: command.childId, date: command.date }] : [];
}

/** `earliestTimestamp` is at most the timestamp with which any of `commands` will be decided. */
export function getReadSet(commands: readonly Command[], earliestTimestamp: number): ReadSet {
  const dates = commands.flatMap((command) =>
    'today' in command ? [command.today, getPossibleDates(earliestTimestamp).earliest] : [],
  );
  return {
    snackIds: commands.flatMap(listReferencedSnackIds),
    readsAllActiveSnacks: commands.some((command) => command.type === 'addSnack'),
    boxKeys: commands.flatMap(listReferencedBoxKeys),
    boxesFrom: dates.sort()[0],
  };
}
