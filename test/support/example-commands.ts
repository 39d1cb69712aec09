import assert from 'node:assert';
import type { Command } from '@snackbox/core/commands/command';
import { getConfirmationKey } from '@snackbox/core/rules/confirmation';
import { listByCreation } from '@snackbox/core/records/household-state';
import { buildAddChild, buildAddRecipient, buildAddSnack } from '@snackbox/dev/runner/seeding';
import { buildChosenSlots, buildSlots, KIWI } from '../builders/records';
import type { ExampleFamily } from './example-family';

/** Returns one command of each type, with every field. Each is accepted, alone and in this order. */
export function buildExampleCommands({ tablet }: ExampleFamily): Command[] {
  const apple = tablet.getSnack('Apple');
  const banana = tablet.getSnack('Banana');
  const water = tablet.getSnack('Water');
  const box = tablet.getConfirmedBox('Mia');
  const leoId = tablet.getChild('Leo').id;
  const [allergy] = tablet.getChild('Mia').allergies;
  const [mum, dad] = listByCreation(tablet.getState().view.recipients);
  assert(allergy && mum && dad);
  const { childId, date: today } = box;
  const confirmationKey = getConfirmationKey(box);

  return [
    {
      type: 'editHousehold',
      fields: {
        name: 'Nest',
        language: 'de',
        choosingTime: 'evening',
        switchHour: 15,
        schoolDays: [6],
      },
    },
    buildAddChild('Zoë'),
    {
      type: 'editChild',
      childId: leoId,
      fields: {
        name: 'León',
        color: 'teal',
        avatar: 'owl',
        dailyConfirmLimit: 5,
        categoryLimits: { treat: 1 },
        speech: true,
        fixedLayout: true,
        calm: true,
        steadyTaps: true,
      },
    },
    { type: 'extendLayout', childId, snackIds: [apple.id] },
    buildAddSnack('pear'),
    buildAddRecipient({ label: 'Gran', phone: '+12025550150' }),
    { type: 'sendTestText', recipientId: mum.id },
    {
      type: 'editRecipient',
      recipientId: dad.id,
      fields: { label: 'Papa', phone: '+12025550151', enabled: false },
    },
    { type: 'editDraft', childId: leoId, date: today, slots: buildSlots([banana]) },
    { type: 'tickSnack', ...confirmationKey, snackId: apple.id, ticked: true },
    { type: 'markPacked', ...confirmationKey },
    { type: 'unlockBox', ...confirmationKey },
    { type: 'markStock', snackId: water.id, stock: 'out' },
    {
      type: 'confirmBox',
      childId,
      date: today,
      slots: buildChosenSlots([apple, banana]),
      swap: { confirmationId: box.confirmation.id, snackIds: [water.id] },
    },
    { type: 'addAllergy', childId, allergen: { kind: 'standard', key: 'milk' }, today },
    {
      type: 'answerAllergen',
      snack: { id: apple.id, name: apple.name, picture: apple.picture },
      allergen: KIWI,
      contains: true,
      previousAnswerId: null,
      today,
    },
    { type: 'removeAllergy', childId, allergen: KIWI, allergyId: allergy.id },
    {
      type: 'editSnack',
      snackId: water.id,
      fields: {
        name: 'Thé glacé 🧊',
        picture: { kind: 'icon', iconKey: 'milk' },
        category: 'treat',
        offeredTo: { kind: 'only', childIds: [childId] },
        note: 'In the blue bottle',
      },
      today,
    },
    { type: 'deleteSnack', snackId: banana.id },
    { type: 'deleteRecipient', recipientId: dad.id },
    { type: 'deleteChild', childId: leoId },
  ];
}
