import { createResendRequest } from '@snackbox/core/commands/resend';
import { expect } from 'vitest';
import { buildAddAllergy, buildAnswerAllergen } from '../builders/commands';
import type { TestDevice } from '../support/device';
import { MUM } from '../support/family';
import { acceptTexts, pauseTextsTo, rejectTextsTo } from '../support/gateway-faults';
import type { Family, TestSystem } from '../support/system';
import { test } from '../support/vitest/fixture';

const BOX_TEXT = "Mia's lunchbox for 2027-01-07: Apple, Water.";
const HEADING = "ALLERGY WARNING for Mia's lunchbox for 2027-01-07.";
const WARNING_TEXT = `${HEADING} Do not pack: Apple.`;
const WARNED_BOX_TEXT = `${WARNING_TEXT} The rest: Water.`;

function answerAllergen(
  device: TestDevice,
  snackName: string,
  answer: 'contains' | 'free',
): Promise<void> {
  return device.runCommand(buildAnswerAllergen(device.getSnack(snackName), answer));
}

/** Mia is allergic to peanuts, and Apple and Water are free of them. */
async function createAllergicFamily(system: TestSystem): Promise<Family> {
  const family = await system.createFamily();
  const { tablet } = family;
  await tablet.runCommand(buildAddAllergy(tablet.getChild('Mia').id));
  await answerAllergen(tablet, 'Apple', 'free');
  await answerAllergen(tablet, 'Water', 'free');
  await system.waitUntilSynced();
  return family;
}

async function sendBox(system: TestSystem, device: TestDevice): Promise<void> {
  await device.confirmBox('Mia', ['Apple', 'Water']);
  await system.waitUntilSynced();
}

async function createFamilyWithFailedWarning(system: TestSystem): Promise<Family> {
  const family = await createAllergicFamily(system);
  await sendBox(system, family.tablet);
  rejectTextsTo(system.gateway, MUM);
  await answerAllergen(family.tablet, 'Apple', 'contains');
  await system.waitUntilSynced();
  return family;
}

function setRecipientEnabled({ tablet, recipient }: Family, enabled: boolean): Promise<void> {
  return tablet.runCommand({
    type: 'editRecipient',
    recipientId: recipient.id,
    fields: { enabled },
  });
}

async function resendBox(system: TestSystem, { parent, tablet }: Family): Promise<void> {
  const box = tablet.getConfirmedBox('Mia');
  await parent.callApi('resendBox', {
    params: { id: box.id },
    body: createResendRequest(box, tablet.getState().view),
  });
  await system.waitUntilSynced();
}

test('a new allergy warns of the unchecked snacks in a sent box', async ({ system }) => {
  const { tablet } = await system.createFamily();
  await sendBox(system, tablet);

  await tablet.runCommand(buildAddAllergy(tablet.getChild('Mia').id));
  await system.waitUntilSynced();

  expect(system.listTextsTo(MUM)).toEqual([
    BOX_TEXT,
    `${HEADING} Not checked for allergens: Apple, Water.`,
  ]);
});

test('two parents who rule out the same snack cause one warning', async ({ system }) => {
  const { parent, tablet } = await createAllergicFamily(system);
  const phone = await system.openDevice(parent);
  await sendBox(system, tablet);

  await Promise.all([tablet, phone].map((device) => answerAllergen(device, 'Apple', 'contains')));
  await system.waitUntilSynced();

  expect(system.listTextsTo(MUM)).toEqual([BOX_TEXT, WARNING_TEXT]);
});

test('an offline box with a snack since ruled out and deleted is texted with its warning', async ({
  system,
}) => {
  const { parent, tablet } = await createAllergicFamily(system);
  const apple = tablet.getSnack('Apple');
  tablet.network.disconnect();
  await tablet.confirmBox('Mia', ['Apple', 'Water']);
  await parent.sendCommands([
    buildAnswerAllergen(apple, 'contains'),
    { type: 'deleteSnack', snackId: apple.id },
  ]);

  tablet.network.reconnect();
  await system.waitUntilSynced();

  expect(system.listTextsTo(MUM)).toEqual([WARNED_BOX_TEXT]);
});

test('a box text that waits in the queue gains a warning that arises meanwhile', async ({
  system,
}) => {
  const { parent, tablet } = await createAllergicFamily(system);
  const resumeTexts = pauseTextsTo(system.gateway, MUM);
  await tablet.confirmBox('Leo', ['Banana']);
  await tablet.confirmBox('Mia', ['Apple', 'Water']);
  await tablet.requestSnapshot();

  await parent.sendCommands([buildAnswerAllergen(tablet.getSnack('Apple'), 'contains')]);
  resumeTexts();
  await system.waitUntilSynced();

  expect(system.listTextsTo(MUM)[1]).toBe(WARNED_BOX_TEXT);
});

test.for([
  ['is corrected', 'Apple', 'free', []],
  ['is followed by another', 'Water', 'contains', [`${HEADING} Do not pack: Apple, Water.`]],
] as const)(
  'a warning that %s before it leaves is cancelled',
  async ([, snackName, answer, expectedWarnings], { system }) => {
    const { tablet } = await createAllergicFamily(system);
    await sendBox(system, tablet);
    tablet.network.disconnect();
    await answerAllergen(tablet, 'Apple', 'contains');
    await answerAllergen(tablet, snackName, answer);

    tablet.network.reconnect();
    await system.waitUntilSynced();

    expect(system.listTextsTo(MUM)).toEqual([BOX_TEXT, ...expectedWarnings]);
  },
);

test('a warning that fails is mailed to the parents', async ({ system }) => {
  const { parent } = await createFamilyWithFailedWarning(system);

  await expect
    .poll(() => system.listMailsTo(parent).at(-1))
    .toMatchObject({
      subject: HEADING,
      text: expect.stringContaining(`${WARNING_TEXT}\n\n- Water\n`),
    });
});

test('Resend after a failed warning texts the box with its warning', async ({ system }) => {
  const family = await createFamilyWithFailedWarning(system);
  acceptTexts(system.gateway);

  await resendBox(system, family);

  expect(system.listTextsTo(MUM)).toEqual([BOX_TEXT, WARNING_TEXT, WARNED_BOX_TEXT]);
});

test('Resend warns a recipient who was disabled when the warning arose', async ({ system }) => {
  const family = await createAllergicFamily(system);
  await sendBox(system, family.tablet);
  await setRecipientEnabled(family, false);
  await answerAllergen(family.tablet, 'Apple', 'contains');
  await setRecipientEnabled(family, true);
  await system.waitUntilSynced();

  await resendBox(system, family);

  expect(system.listTextsTo(MUM)).toEqual([BOX_TEXT, WARNED_BOX_TEXT]);
});

test('Resend warns a recipient who was disabled while the warning was queued', async ({
  system,
}) => {
  const family = await createAllergicFamily(system);
  const { tablet } = family;
  await sendBox(system, tablet);
  // Both commands arrive in one request, so the warning cannot be sent between them.
  tablet.network.disconnect();
  await answerAllergen(tablet, 'Apple', 'contains');
  await setRecipientEnabled(family, false);
  tablet.network.reconnect();
  await system.waitUntilSynced();
  await setRecipientEnabled(family, true);
  await system.waitUntilSynced();

  await resendBox(system, family);

  expect(system.listTextsTo(MUM)).toEqual([BOX_TEXT, WARNED_BOX_TEXT]);
});
