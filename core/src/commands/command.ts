import * as v from 'valibot';
import type { HouseholdState } from '../records/household-state';
import { Id, Timestamp } from '../records/primitives';
import {
  AddAllergy,
  addAllergy,
  AnswerAllergen,
  answerAllergen,
  RemoveAllergy,
  removeAllergy,
} from './allergies';
import { ConfirmBox, confirmBox, EditDraft, editDraft } from './boxes';
import {
  AddChild,
  addChild,
  DeleteChild,
  deleteChild,
  EditChild,
  editChild,
  ExtendLayout,
  extendLayout,
} from './children';
import type { CommandContext, Decision } from './decision';
import { EditHousehold, editHousehold } from './household';
import { MarkPacked, markPacked, TickSnack, tickSnack, UnlockBox, unlockBox } from './packing';
import {
  AddRecipient,
  addRecipient,
  DeleteRecipient,
  deleteRecipient,
  EditRecipient,
  editRecipient,
  SendTestText,
  sendTestText,
} from './recipients';
import {
  AddSnack,
  addSnack,
  DeleteSnack,
  deleteSnack,
  EditSnack,
  editSnack,
  MarkStock,
  markStock,
} from './snacks';

export const Command = v.variant('type', [
  EditHousehold,
  AddChild,
  EditChild,
  ExtendLayout,
  DeleteChild,
  AddSnack,
  EditSnack,
  MarkStock,
  DeleteSnack,
  AddRecipient,
  EditRecipient,
  DeleteRecipient,
  SendTestText,
  EditDraft,
  ConfirmBox,
  UnlockBox,
  TickSnack,
  MarkPacked,
  AddAllergy,
  RemoveAllergy,
  AnswerAllergen,
]);
export type Command = v.InferOutput<typeof Command>;

export const CommandEnvelope = v.object({
  /** Random. The server stores each id's outcome, so a command that is sent again applies once. */
  id: Id,
  /** Assigned once, when the user acts. Decides which of two edits is the later one. */
  timestamp: Timestamp,
  command: Command,
});
export type CommandEnvelope = v.InferOutput<typeof CommandEnvelope>;

/** The pure function behind every change. A device runs it optimistically, the server finally. */
export function decideCommand(
  state: HouseholdState,
  { id, timestamp, command }: CommandEnvelope,
): Decision {
  const context: CommandContext = { state, commandId: id, timestamp };
  switch (command.type) {
    case 'editHousehold':
      return editHousehold(command, context);
    case 'addChild':
      return addChild(command, context);
    case 'editChild':
      return editChild(command, context);
    case 'extendLayout':
      return extendLayout(command, context);
    case 'deleteChild':
      return deleteChild(command, context);
    case 'addSnack':
      return addSnack(command, context);
    case 'editSnack':
      return editSnack(command, context);
    case 'markStock':
      return markStock(command, context);
    case 'deleteSnack':
      return deleteSnack(command, context);
    case 'addRecipient':
      return addRecipient(command, context);
    case 'editRecipient':
      return editRecipient(command, context);
    case 'deleteRecipient':
      return deleteRecipient(command, context);
    case 'sendTestText':
      return sendTestText(command, context);
    case 'editDraft':
      return editDraft(command, context);
    case 'confirmBox':
      return confirmBox(command, context);
    case 'unlockBox':
      return unlockBox(command, context);
    case 'tickSnack':
      return tickSnack(command, context);
    case 'markPacked':
      return markPacked(command, context);
    case 'addAllergy':
      return addAllergy(command, context);
    case 'removeAllergy':
      return removeAllergy(command, context);
    case 'answerAllergen':
      return answerAllergen(command, context);
  }
}
