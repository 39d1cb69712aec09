import type { Command } from '@snackbox/core/commands/command';
import fc from 'fast-check';
import {
  buildConfirmBox,
  buildEditDraft,
  buildMarkUnavailable,
  buildQueue,
  buildRenameSnack,
} from './commands';
import { APPLE, buildId, buildSnack, CHEESE, DAD, LEO, MIA_BOX_KEY, MUM, WATER } from './records';

export const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 100 };

const anySnack = fc.constantFrom(APPLE, CHEESE, WATER, buildSnack(50));
const anySnacks = fc.array(anySnack, { maxLength: 4 });
const anyBoxKey = fc.constantFrom(MIA_BOX_KEY, { childId: LEO.id, date: '2027-01-08' });

const anyCommand = fc.oneof(
  fc.tuple(anySnacks, anyBoxKey).map(([snacks, boxKey]) => buildEditDraft(snacks, boxKey)),
  fc.tuple(anySnacks, anyBoxKey).map(([snacks, boxKey]) => buildConfirmBox(snacks, boxKey)),
  fc.tuple(anyBoxKey, fc.nat(3)).map(([boxKey, index]): Command => ({
    type: 'unlockBox',
    ...boxKey,
    confirmationId: buildId(index),
  })),
  anySnack.map(buildMarkUnavailable),
  anySnack.map(({ id, name, picture, category, available, offeredTo, note }): Command => ({
    type: 'addSnack',
    snackId: id,
    fields: { name, picture, category, available, offeredTo, note },
  })),
  fc.constantFrom<Command>(
    buildRenameSnack(APPLE, 'Äpfel 🍎'),
    { type: 'deleteSnack', snackId: CHEESE.id },
    { type: 'deleteChild', childId: LEO.id },
    { type: 'deleteRecipient', recipientId: DAD.id },
    { type: 'sendTestText', recipientId: MUM.id },
    { type: 'editHousehold', fields: { language: 'fr' } },
  ),
);

/** Commands for the household of `buildState`, of which some are rejected. */
export const anyQueue = fc.array(anyCommand, { maxLength: 25, size: 'max' }).map(buildQueue);
