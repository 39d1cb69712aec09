import type { FoodKey } from '@snackbox/core/foods/foods';
import { AVATARS, CHILD_COLORS } from '@snackbox/core/records/child';
import { DEFAULT_LANGUAGE, type Language } from '@snackbox/core/records/language';
import {
  assignTimestamps,
  buildAddChild,
  buildAddRecipient,
  buildAddSnack,
  seedCommands,
} from '@snackbox/dev/runner/seeding';
import type { Account } from '@snackbox/dev/runner/sign-in';

/** Both numbers are reserved for fiction. */
export const MUM = { label: 'Mum', phone: '+491713920012' };
export const DAD = { label: 'Dad', phone: '+12025550123' };

export interface FamilyOptions {
  /** The first parent's address. By default, a new one. */
  readonly email?: string;
  /** Also the language of the snacks' names. */
  readonly language?: Language;
  readonly childNames?: readonly string[];
  readonly foods?: readonly FoodKey[];
  readonly recipients?: readonly { label: string; phone: string }[];
}

/** Creates the account's household through the API, and returns its id. */
export async function seedHousehold(
  { callApi }: Pick<Account, 'callApi'>,
  {
    language = DEFAULT_LANGUAGE,
    childNames = ['Mia', 'Leo'],
    foods = ['apple', 'banana', 'water'],
    recipients = [MUM],
  }: FamilyOptions,
  now: number,
): Promise<string> {
  const { householdId } = await callApi('createHousehold', { body: { name: 'Home', language } });
  const commands = [
    ...childNames.map((name, index) => buildAddChild(name, AVATARS[index], CHILD_COLORS[index])),
    ...foods.map((foodKey) => buildAddSnack(foodKey, language)),
    ...recipients.map(buildAddRecipient),
  ];
  await seedCommands(callApi, householdId, assignTimestamps(commands, now), now);
  return householdId;
}
