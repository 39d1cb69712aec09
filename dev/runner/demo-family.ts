import { setTimeout as delay } from 'node:timers/promises';
import type { FoodKey } from '@snackbox/core/foods/foods';
import type { ChosenSnack } from '@snackbox/core/records/box';
import { addCalendarDays, getLocalDate, getStartOfDate } from '@snackbox/core/rules/box-date';
import { DAY_MS, HOUR_MS } from '@snackbox/server/scheduling/clock';
import type { FakeSmtpServer } from '../fakes/smtp-server';
import { runQuery } from './postgres';
import {
  assignTimestamps,
  buildAddChild,
  buildAddRecipient,
  buildAddSnack,
  buildConfirmBox,
  seedCommands,
  type TimedCommand,
} from './seeding';
import { signIn } from './sign-in';

export const DEMO_EMAIL = 'demo@example.com';

const POLL_INTERVAL_MS = 50;
const BREAKFAST_TIME_MS = 7.25 * HOUR_MS;

/** The numbers 555-0100 to 555-0199 are reserved for fiction. */
const RECIPIENTS = [
  { label: 'Mum', phone: '+12025550101' },
  { label: 'Dad', phone: '+12025550102' },
];

const UNAVAILABLE_FOOD: FoodKey = 'strawberries';

/** One box per day, from yesterday backwards. A food in three of them is a favorite. */
type BoxHistory = readonly (readonly FoodKey[])[];

const MIA_HISTORY: BoxHistory = [
  ['sandwich_cheese', 'apple', 'cucumber_slices', 'cookie', 'water'],
  ['pretzel', 'apple', 'yoghurt', 'carrot_sticks', 'water'],
  ['sandwich_cheese', 'grapes', 'grapes', 'cheese_cubes', 'water'],
  ['sandwich_cheese', 'apple', 'blueberries', 'crackers', 'juice_box'],
];

const LEO_HISTORY: BoxHistory = [
  ['pretzel', 'pretzel', 'banana', 'juice_box'],
  ['crackers', 'banana', 'cheese_cubes', 'water'],
  ['pretzel', 'banana', 'yoghurt', 'cookie', 'water'],
  ['pretzel', 'carrot_sticks', 'blueberries', 'juice_box'],
];

function buildDemoCommands(now: number): TimedCommand[] {
  const addMia = buildAddChild('Mia', 'fox', 'orange');
  const addLeo = buildAddChild('Leo', 't-rex', 'blue');
  const addUnavailableSnack = buildAddSnack(UNAVAILABLE_FOOD);
  const chosenFoods = new Set([...MIA_HISTORY, ...LEO_HISTORY].flat());
  const addSnacksByFood = new Map([...chosenFoods].map((key) => [key, buildAddSnack(key)]));

  function getChosenSnack(foodKey: FoodKey): ChosenSnack {
    const addSnack = addSnacksByFood.get(foodKey);
    if (!addSnack) throw new Error(`The demo family has no snack for ${foodKey}`);
    return { id: addSnack.snackId, name: addSnack.fields.name, picture: addSnack.fields.picture };
  }

  function buildHistory(childId: string, history: BoxHistory): TimedCommand[] {
    return history.map((foodKeys, index) => {
      const date = addCalendarDays(getLocalDate(now), -(index + 1));
      return {
        timestamp: getStartOfDate(date).getTime() + BREAKFAST_TIME_MS,
        command: buildConfirmBox(foodKeys.map(getChosenSnack), { childId, date }),
      };
    });
  }

  const setupCommands = assignTimestamps(
    [
      addMia,
      addLeo,
      ...addSnacksByFood.values(),
      addUnavailableSnack,
      { type: 'markStock', snackId: addUnavailableSnack.snackId, stock: 'out' },
      ...RECIPIENTS.map(buildAddRecipient),
    ],
    now - 7 * DAY_MS,
  );
  return [
    ...setupCommands,
    ...buildHistory(addMia.childId, MIA_HISTORY),
    ...buildHistory(addLeo.childId, LEO_HISTORY),
  ];
}

async function isDemoSeeded(databaseUrl: string): Promise<boolean> {
  const statement = 'select from members join children using (household_id) where email = $1';
  const rows = await runQuery(databaseUrl, statement, [DEMO_EMAIL]);
  return rows.length > 0;
}

async function hasQueuedTexts(databaseUrl: string, householdId: string): Promise<boolean> {
  const statement = 'select from texts where household_id = $1';
  const rows = await runQuery(databaseUrl, statement, [householdId]);
  return rows.length > 0;
}

/** Does nothing if the family exists. Otherwise resolves once its history's texts were sent. */
export async function seedDemoFamily(
  databaseUrl: string,
  serverUrl: string,
  smtpServer: FakeSmtpServer,
  now: number,
): Promise<void> {
  if (await isDemoSeeded(databaseUrl)) return;

  const { callApi } = await signIn(serverUrl, smtpServer, DEMO_EMAIL);
  const { householdId } = await callApi('createHousehold', {
    body: { name: 'The Parkers', language: 'en' },
  });
  await seedCommands(callApi, householdId, buildDemoCommands(now), now);
  await callApi('signOut', {});
  while (await hasQueuedTexts(databaseUrl, householdId)) await delay(POLL_INTERVAL_MS);
}
