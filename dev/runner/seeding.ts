import { randomUUID } from 'node:crypto';
import type { CallApi } from '@snackbox/core/api/client';
import type { Command } from '@snackbox/core/commands/command';
import { createSnackFields } from '@snackbox/core/foods/food-lookup';
import { FOODS, type FoodKey } from '@snackbox/core/foods/foods';
import { EMPTY_SLOTS, type BoxKey, type ChosenSnack } from '@snackbox/core/records/box';
import {
  DEFAULT_CHILD_OPTIONS,
  type AvatarKey,
  type ChildColor,
} from '@snackbox/core/records/child';
import { DEFAULT_LANGUAGE, type Language } from '@snackbox/core/records/language';
import { getLocalDate } from '@snackbox/core/rules/box-date';
import { PROTOCOL_VERSION, type SyncUpdate } from '@snackbox/core/sync/protocol';

type CommandOfType<Type extends Command['type']> = Extract<Command, { type: Type }>;

export function buildAddChild(
  name: string,
  avatar: AvatarKey = 'fox',
  color: ChildColor = 'orange',
): CommandOfType<'addChild'> {
  const fields = { name, avatar, color, ...DEFAULT_CHILD_OPTIONS };
  return { type: 'addChild', childId: randomUUID(), fields };
}

export function buildAddSnack(
  foodKey: FoodKey,
  language: Language = DEFAULT_LANGUAGE,
): CommandOfType<'addSnack'> {
  const food = FOODS.find(({ key }) => key === foodKey);
  if (!food) throw new Error(`No built-in food has the key ${foodKey}`);
  return {
    type: 'addSnack',
    snackId: randomUUID(),
    fields: createSnackFields(food, language),
  };
}

export function buildAddRecipient({
  label,
  phone,
}: {
  label: string;
  phone: string;
}): CommandOfType<'addRecipient'> {
  return {
    type: 'addRecipient',
    recipientId: randomUUID(),
    fields: { label, phone, enabled: true },
  };
}

export function buildConfirmBox(snacks: readonly ChosenSnack[], boxKey: BoxKey): Command {
  const slots = EMPTY_SLOTS.map((_slot, index) => snacks[index] ?? null);
  return { type: 'confirmBox', ...boxKey, slots };
}

export interface TimedCommand {
  readonly timestamp: number;
  readonly command: Command;
}

/** Gives `commands` increasing timestamps that end just before `endTime`. */
export function assignTimestamps(commands: readonly Command[], endTime: number): TimedCommand[] {
  const startTime = endTime - commands.length;
  return commands.map((command, index) => ({ timestamp: startTime + index, command }));
}

/** Applies `commands` in one request and returns a snapshot. Throws if any is rejected. */
export async function seedCommands(
  callApi: CallApi,
  householdId: string,
  commands: readonly TimedCommand[],
  now: number,
): Promise<SyncUpdate> {
  const snapshot = await callApi('sync', {
    body: {
      protocol: PROTOCOL_VERSION,
      householdId,
      version: null,
      today: getLocalDate(now),
      commands: commands.map((timedCommand) => ({ id: randomUUID(), ...timedCommand })),
    },
  });
  const rejections = snapshot.outcomes.flatMap((outcome) => outcome.rejection ?? []);
  if (rejections.length > 0) throw new Error(`Seed commands were rejected: ${rejections.join()}`);
  return snapshot;
}
