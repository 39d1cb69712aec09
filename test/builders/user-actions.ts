import { Command } from '@snackbox/core/commands/command';
import type { Allergen } from '@snackbox/core/records/allergen';
import type { Box, BoxKey, ConfirmationKey, PackingKey } from '@snackbox/core/records/box';
import type { Child } from '@snackbox/core/records/child';
import { getBox, type HouseholdState } from '@snackbox/core/records/household-state';
import type { Snack } from '@snackbox/core/records/snack';
import { findByAllergen } from '@snackbox/core/rules/allergies';
import { getConfirmationKey, hasConfirmation } from '@snackbox/core/rules/confirmation';
import { findSwap } from '@snackbox/core/rules/swap';
import * as v from 'valibot';
import {
  buildAddAllergy,
  buildAnswerAllergen,
  buildConfirmBox,
  buildEditDraft,
  buildRenameSnack,
} from './commands';
import {
  APPLE,
  buildChild,
  buildId,
  buildSnack,
  CHEESE,
  DAD,
  MIA,
  MUM,
  TODAY,
  WATER,
} from './records';

const NEW_CHILD = buildChild(51);
const NEW_SNACK = buildSnack(50, { name: 'Pretzel' });
const UNKNOWN_ID = buildId(999);
const RENAME_SUFFIX = ' 🍎';

export const SNACK_POOL = [APPLE, CHEESE, WATER, NEW_SNACK];
export const COMMAND_TYPES = Command.options.map((schema) => schema.entries.type.literal);

/** What a user does, apart from the records that their device shows at that time. */
export interface UserAction {
  readonly type: Command['type'];
  readonly boxKey: BoxKey;
  readonly snack: Snack;
  readonly boxSnacks: readonly Snack[];
  readonly allergen: Allergen;
  /** Selects the second form of a command that has two. */
  readonly isAlternative: boolean;
}

/** An action whose snacks are the records of `view`. */
interface ActionContext extends UserAction {
  readonly view: HouseholdState;
  readonly child: Child;
  readonly box: Box;
}

function getSeenKey({ box, boxKey }: ActionContext): ConfirmationKey & PackingKey {
  if (hasConfirmation(box)) return getConfirmationKey(box);
  return { ...boxKey, confirmationId: UNKNOWN_ID, foodsKey: '' };
}

function buildConfirmOrSwap({
  view,
  child,
  box,
  boxKey,
  boxSnacks,
  isAlternative,
}: ActionContext): Command {
  const swap = findSwap(box, view.snacks, child);
  if (!swap || !box.confirmation || isAlternative) return buildConfirmBox(boxSnacks, boxKey);
  const slots = box.confirmation.slots.map((snack, index) =>
    snack && swap.snackIds.includes(snack.id) ? (boxSnacks[index] ?? null) : snack,
  );
  return { type: 'confirmBox', ...boxKey, slots, swap };
}

/** A second rename restores the first name. */
function buildEditSnack({ snack, isAlternative }: ActionContext): Command {
  const { id: snackId, name } = snack;
  if (isAlternative) {
    const picture = { kind: 'icon', iconKey: 'pear' } as const;
    return { type: 'editSnack', snackId, fields: { picture, note: 'Peeled' }, today: TODAY };
  }
  const isRenamed = name.endsWith(RENAME_SUFFIX);
  return buildRenameSnack(
    snack,
    isRenamed ? name.replace(RENAME_SUFFIX, '') : name + RENAME_SUFFIX,
  );
}

// Mum, the children's names and the language never change, so that tests can read her texts.
const COMMAND_BUILDERS: Record<Command['type'], (context: ActionContext) => Command> = {
  editHousehold: () => ({ type: 'editHousehold', fields: { choosingTime: 'evening' } }),
  addChild: () => ({ type: 'addChild', childId: NEW_CHILD.id, fields: NEW_CHILD }),
  editChild: ({ child, isAlternative }) => ({
    type: 'editChild',
    childId: child.id,
    fields: { fixedLayout: !isAlternative, categoryLimits: { drink: 1 } },
  }),
  extendLayout: ({ child, snack }) => ({
    type: 'extendLayout',
    childId: child.id,
    snackIds: [snack.id],
  }),
  deleteChild: ({ child, isAlternative }) => ({
    type: 'deleteChild',
    childId: isAlternative ? child.id : NEW_CHILD.id,
  }),
  addSnack: () => ({ type: 'addSnack', snackId: NEW_SNACK.id, fields: NEW_SNACK }),
  editSnack: buildEditSnack,
  markStock: ({ snack, isAlternative }) => ({
    type: 'markStock',
    snackId: snack.id,
    stock: isAlternative ? 'low' : 'out',
  }),
  deleteSnack: ({ snack }) => ({ type: 'deleteSnack', snackId: snack.id }),
  addRecipient: () => ({ type: 'addRecipient', recipientId: DAD.id, fields: DAD }),
  editRecipient: ({ isAlternative }) => ({
    type: 'editRecipient',
    recipientId: DAD.id,
    fields: { enabled: isAlternative },
  }),
  deleteRecipient: () => ({ type: 'deleteRecipient', recipientId: DAD.id }),
  sendTestText: () => ({ type: 'sendTestText', recipientId: MUM.id }),
  editDraft: ({ boxSnacks, boxKey }) => buildEditDraft(boxSnacks, boxKey),
  confirmBox: buildConfirmOrSwap,
  unlockBox: (context) => ({ type: 'unlockBox', ...getSeenKey(context) }),
  tickSnack: (context) => ({
    type: 'tickSnack',
    ...getSeenKey(context),
    snackId: context.snack.id,
    ticked: !context.isAlternative,
  }),
  markPacked: (context) => ({ type: 'markPacked', ...getSeenKey(context) }),
  addAllergy: ({ child, allergen }) => buildAddAllergy(child.id, allergen),
  removeAllergy: ({ child, allergen }) => ({
    type: 'removeAllergy',
    childId: child.id,
    allergen,
    allergyId: findByAllergen(child.allergies, allergen)?.id ?? UNKNOWN_ID,
  }),
  answerAllergen: ({ snack, allergen, isAlternative }) =>
    buildAnswerAllergen(snack, isAlternative ? 'contains' : 'free', allergen),
};

/** Returns the command that a device which shows `view` submits for `action`. */
export function buildActionCommand(action: UserAction, view: HouseholdState): Command {
  function getSeenSnack(snack: Snack): Snack {
    return view.snacks.get(snack.id) ?? snack;
  }
  const command = COMMAND_BUILDERS[action.type]({
    ...action,
    view,
    snack: getSeenSnack(action.snack),
    boxSnacks: action.boxSnacks.map(getSeenSnack),
    child: view.children.get(action.boxKey.childId) ?? MIA,
    box: getBox(view.boxes, action.boxKey),
  });
  return v.parse(Command, command);
}
