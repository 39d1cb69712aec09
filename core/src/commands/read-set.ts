import type { BoxKey } from '../records/box';
import type { CalendarDate } from '../records/calendar-date';
import { TABLE_NAMES, type TableName } from '../records/household-state';
import { getPossibleDates } from '../rules/box-date';
import { getSlotIds } from '../rules/contents';
import { listSnackIds } from '../rules/slots';
import type { Command } from './command';

/**
 * The records that `decideCommand` reads for some commands, so that the server need not load the
 * whole household. The snacks in a box's confirmation are loaded with the box.
 */
export interface ReadSet {
  /** Of snacks and boxes, only those below are read. The other tables are small and read whole. */
  readonly tableNames: readonly TableName[];
  /** Includes soft-deleted snacks. */
  readonly snackIds: readonly string[];
  readonly readsAllActiveSnacks: boolean;
  readonly boxKeys: readonly BoxKey[];
  /** All boxes from this date on are read too. */
  readonly boxesFrom: CalendarDate | undefined;
}

/** The commands that single taps send. Any other command may read every table. */
const TABLE_NAMES_BY_COMMAND: Partial<Record<Command['type'], readonly TableName[]>> = {
  editDraft: ['children', 'boxes'],
  markStock: ['snacks'],
  tickSnack: ['boxes'],
};

function readsTable({ type }: Command, tableName: TableName): boolean {
  return (TABLE_NAMES_BY_COMMAND[type] ?? TABLE_NAMES).includes(tableName);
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
    tableNames: TABLE_NAMES.filter((name) => commands.some((command) => readsTable(command, name))),
    snackIds: commands.flatMap(listReferencedSnackIds),
    readsAllActiveSnacks: commands.some((command) => command.type === 'addSnack'),
    boxKeys: commands.flatMap(listReferencedBoxKeys),
    boxesFrom: dates.sort()[0],
  };
}
