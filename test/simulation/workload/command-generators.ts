import type { Command } from '@snackbox/core/commands/command';
import type { Allergen } from '@snackbox/core/records/allergen';
import { findByAllergen } from '@snackbox/core/rules/allergies';
import { getConfirmationKey } from '@snackbox/core/rules/confirmation';
import { getSlotIds, listPackingItems } from '@snackbox/core/rules/contents';
import type { Random } from '../random';
import { generateChoice, generateSlots } from './box-choices';
import {
  generateChildFields,
  generateRecipientFields,
  generateSnackFields,
  pickFields,
} from './fields';
import type { Screen } from './screen';

const ALLERGENS: readonly Allergen[] = [
  { kind: 'standard', key: 'peanuts' },
  { kind: 'custom', name: 'Kiwi' },
];

export interface CommandGenerator<Generated = Command> {
  /** The command's frequency, relative to other actions. */
  readonly weight: number;
  /** Returns a command for each record on `screen` that it can apply to. */
  readonly listCandidates: (screen: Screen, random: Random) => Generated[];
}

type CommandGenerators = {
  readonly [Type in Command['type']]: CommandGenerator<Extract<Command, { type: Type }>>;
};

export const COMMAND_GENERATORS: CommandGenerators = {
  editHousehold: {
    weight: 4,
    listCandidates: (_screen, random) => {
      // The language stays English, in which the invariants read the texts.
      const fields = {
        name: `Home ${random.getInteger(1, 9999)}`,
        switchHour: random.getInteger(1, 23),
      };
      return [{ type: 'editHousehold', fields: pickFields(fields, random) }];
    },
  },
  addChild: {
    weight: 1,
    listCandidates: (_screen, random) => {
      const childId = random.createId();
      return [{ type: 'addChild', childId, fields: generateChildFields(childId, random) }];
    },
  },
  editChild: {
    weight: 6,
    listCandidates: ({ children }, random) =>
      children.map(({ id }) => ({
        type: 'editChild',
        childId: id,
        fields: pickFields(generateChildFields(id, random), random),
      })),
  },
  extendLayout: {
    weight: 1,
    listCandidates: ({ children, snacks }) => {
      const snackIds = snacks.map(({ id }) => id);
      return children.map(({ id }) => ({ type: 'extendLayout', childId: id, snackIds }));
    },
  },
  deleteChild: {
    weight: 1,
    listCandidates: ({ children }) =>
      children.map(({ id }) => ({ type: 'deleteChild', childId: id })),
  },
  addSnack: {
    weight: 3,
    listCandidates: (_screen, random) => {
      const snackId = random.createId();
      const fields = { ...generateSnackFields(snackId, random), available: true };
      return [{ type: 'addSnack', snackId, fields }];
    },
  },
  editSnack: {
    weight: 6,
    listCandidates: ({ snacks, today }, random) =>
      snacks.map(({ id }) => ({
        type: 'editSnack',
        snackId: id,
        fields: pickFields(generateSnackFields(id, random), random),
        today,
      })),
  },
  markStock: {
    weight: 6,
    listCandidates: ({ snacks }, random) => {
      const stock = random.pickItem(['full', 'low', 'out'] as const);
      return snacks.map(({ id }) => ({ type: 'markStock', snackId: id, stock }));
    },
  },
  deleteSnack: {
    weight: 2,
    listCandidates: ({ snacks }) => snacks.map(({ id }) => ({ type: 'deleteSnack', snackId: id })),
  },
  addRecipient: {
    weight: 2,
    listCandidates: (_screen, random) => {
      const recipientId = random.createId();
      const fields = generateRecipientFields(recipientId, random);
      return [{ type: 'addRecipient', recipientId, fields }];
    },
  },
  editRecipient: {
    weight: 4,
    listCandidates: ({ recipients }, random) =>
      recipients.map(({ id }) => ({
        type: 'editRecipient',
        recipientId: id,
        fields: pickFields(generateRecipientFields(id, random), random),
      })),
  },
  deleteRecipient: {
    weight: 2,
    listCandidates: ({ recipients }) =>
      recipients.map(({ id }) => ({ type: 'deleteRecipient', recipientId: id })),
  },
  sendTestText: {
    weight: 3,
    listCandidates: ({ recipients }) =>
      recipients.map(({ id }) => ({ type: 'sendTestText', recipientId: id })),
  },
  editDraft: {
    weight: 8,
    listCandidates: (screen, random) => {
      const draft = { date: screen.today, slots: getSlotIds(generateSlots(screen, random)) };
      return screen.children.map(({ id }) => ({ type: 'editDraft', childId: id, ...draft }));
    },
  },
  confirmBox: {
    weight: 18,
    listCandidates: (screen, random) =>
      screen.children.map((child) => ({
        type: 'confirmBox',
        childId: child.id,
        date: screen.today,
        ...generateChoice(child, screen, random),
      })),
  },
  unlockBox: {
    weight: 5,
    listCandidates: ({ confirmedBoxes }) =>
      confirmedBoxes.map((box) => ({ type: 'unlockBox', ...getConfirmationKey(box) })),
  },
  tickSnack: {
    weight: 6,
    listCandidates: ({ confirmedBoxes }, random) =>
      confirmedBoxes.map((box) => ({
        type: 'tickSnack',
        ...getConfirmationKey(box),
        snackId: random.pickItem(listPackingItems(box.confirmation.slots)).snack.id,
        ticked: random.getBoolean(),
      })),
  },
  markPacked: {
    weight: 3,
    listCandidates: ({ confirmedBoxes }) =>
      confirmedBoxes.map((box) => ({ type: 'markPacked', ...getConfirmationKey(box) })),
  },
  addAllergy: {
    weight: 2,
    listCandidates: ({ children, today }, random) => {
      const allergen = random.pickItem(ALLERGENS);
      return children.map(({ id }) => ({ type: 'addAllergy', childId: id, allergen, today }));
    },
  },
  removeAllergy: {
    weight: 3,
    listCandidates: ({ children }) =>
      children.flatMap(({ id: childId, allergies }) =>
        allergies.map(({ id: allergyId, allergen }) => ({
          type: 'removeAllergy',
          childId,
          allergen,
          allergyId,
        })),
      ),
  },
  answerAllergen: {
    weight: 5,
    listCandidates: ({ snacks, today }, random) => {
      const allergen = random.pickItem(ALLERGENS);
      return snacks.map((snack) => ({
        type: 'answerAllergen',
        snack,
        allergen,
        contains: random.getBoolean(),
        previousAnswerId: findByAllergen(snack.allergenAnswers, allergen)?.id ?? null,
        today,
      }));
    },
  },
};
