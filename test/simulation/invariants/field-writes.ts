import { getBoxId, type Box, type BoxKey } from '@snackbox/core/records/box';
import { getBox, type HouseholdState } from '@snackbox/core/records/household-state';
import type { Submission } from '../trace';
import { describeContents } from './contents';

export interface FieldWrite {
  readonly path: string;
  readonly value: unknown;
  /** Returns undefined once the field is gone, such as the draft of a confirmed box. */
  readonly readValue: (state: HouseholdState) => unknown;
}

function listRecordWrites(
  recordId: string,
  fields: object,
  findRecord: (state: HouseholdState) => Record<string, unknown> | null | undefined,
): FieldWrite[] {
  return Object.entries(fields).map(([fieldName, value]) => ({
    path: `${recordId}.${fieldName}`,
    value,
    readValue: (state) => findRecord(state)?.[fieldName],
  }));
}

function listBoxWrites(
  boxKey: BoxKey,
  fieldName: string,
  value: unknown,
  readBoxValue: (box: Box) => unknown,
): FieldWrite[] {
  const path = `${getBoxId(boxKey)}.${fieldName}`;
  return [{ path, value, readValue: ({ boxes }) => readBoxValue(getBox(boxes, boxKey)) }];
}

/** A new confirmation may start the packing again. */
function hasSameConfirmation(box: Box, view: HouseholdState): boolean {
  return box.confirmation?.id === view.boxes.get(box.id)?.confirmation?.id;
}

/** Returns the values that `command` sets in fields where the later edit must win. */
export function listFieldWrites({ command, state }: Submission): FieldWrite[] {
  switch (command.type) {
    case 'editHousehold':
      return listRecordWrites('household', command.fields, ({ household }) => household);
    case 'addChild':
    case 'editChild': {
      const { childId, fields } = command;
      return listRecordWrites(childId, fields, ({ children }) => children.get(childId));
    }
    case 'addSnack':
    case 'editSnack': {
      const { snackId, fields } = command;
      return listRecordWrites(snackId, fields, ({ snacks }) => snacks.get(snackId));
    }
    case 'markStock': {
      const { snackId, stock } = command;
      const fields = { available: stock !== 'out', runningLow: stock === 'low' };
      return listRecordWrites(snackId, fields, ({ snacks }) => snacks.get(snackId));
    }
    case 'addRecipient':
    case 'editRecipient': {
      const { recipientId, fields } = command;
      return listRecordWrites(recipientId, fields, ({ recipients }) => recipients.get(recipientId));
    }
    case 'editDraft':
      return listBoxWrites(command, 'draftSlots', command.slots, (box) =>
        box.confirmation ? undefined : box.draftSlots,
      );
    case 'confirmBox':
      return listBoxWrites(command, 'contents', describeContents(command.slots), (box) =>
        describeContents(box.confirmation?.slots ?? []),
      );
    case 'tickSnack':
      return listBoxWrites(command, `ticks.${command.snackId}`, command.ticked, (box) =>
        hasSameConfirmation(box, state.view)
          ? box.packing.ticks.some(({ snackId, ticked }) => snackId === command.snackId && ticked)
          : undefined,
      );
    case 'markPacked':
    case 'unlockBox':
      return listBoxWrites(command, 'packed', command.type === 'markPacked', (box) =>
        hasSameConfirmation(box, state.view) ? box.packing.packed : undefined,
      );
    default:
      return [];
  }
}
