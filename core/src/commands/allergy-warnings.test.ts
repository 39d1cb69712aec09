import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildAddAllergy,
  buildAnswerAllergen,
  buildConfirmBox,
  buildRenameSnack,
} from '../../../test/builders/commands';
import { APPLE, CHEESE, DAD, KIWI, LEO, MIA, MUM, WATER } from '../../../test/builders/records';
import {
  createCheckedHousehold,
  listTextedIds,
  type TestHousehold,
} from '../../../test/builders/test-household';

let household: TestHousehold;

beforeEach(() => {
  household = createCheckedHousehold();
  household.confirmBox([APPLE, WATER]);
  household.completeText(MUM, 'accepted');
  household.completeText(DAD, 'accepted');
});

test.each([
  ['an answer of "contains"', buildAnswerAllergen(APPLE, 'contains')],
  ['a new allergy', buildAddAllergy(MIA.id, KIWI)],
  ['a rename', buildRenameSnack(APPLE, 'Nut bar')],
])('%s warns each recipient, even of a packed box', (_, command) => {
  household.markPacked();
  expect(household.runCommand(command).texts).toMatchObject([
    { kind: 'warning', recipientId: MUM.id },
    { kind: 'warning', recipientId: DAD.id },
  ]);
});

test.each([
  ['a snack that is not in the box', buildAnswerAllergen(CHEESE, 'contains')],
  ['an allergen that the child tolerates', buildAnswerAllergen(APPLE, 'contains', KIWI)],
  ["a sibling's allergy", buildAddAllergy(LEO.id, KIWI)],
])('%s sends no warning', (_, command) => {
  expect(household.runCommand(command).texts).toEqual([]);
});

test('a disabled recipient is not warned', () => {
  household.editRecipient(MUM, { enabled: false });
  expect(listTextedIds(household.addAllergy(KIWI))).toEqual([DAD.id]);
});

test.each([
  ['right', '2027-01-07'],
  ['a year behind', '2026-01-07'],
  ['a year ahead', '2028-01-07'],
])("with a date that is %s, tomorrow's box is warned of and yesterday's is not", (_, today) => {
  for (const date of ['2027-01-06', '2027-01-08']) {
    household.runCommand(buildConfirmBox([CHEESE], { childId: MIA.id, date }));
  }
  const command = { ...buildAnswerAllergen(CHEESE, 'contains'), today };
  const { changes } = household.runCommand(command, Date.parse('2027-01-07T18:00Z'));
  expect(changes.boxes).toMatchObject([{ date: '2027-01-08' }]);
});

test('a deleted snack in the box is warned of', () => {
  household.runCommand({ type: 'deleteSnack', snackId: APPLE.id });
  expect(household.answerAllergen(APPLE, 'contains').texts).toHaveLength(2);
});

test('an unchecked snack that proves to contain the allergen is warned of again', () => {
  household.addAllergy(KIWI);
  expect(household.answerAllergen(APPLE, 'contains', KIWI).texts).toHaveLength(2);
});

test('a warning is not repeated when its snack is renamed and answered again', () => {
  household.answerAllergen(APPLE, 'contains');
  expect(household.runCommand(buildRenameSnack(APPLE, 'Apples')).texts).toEqual([]);
  expect(household.answerAllergen(APPLE, 'contains').texts).toEqual([]);
});

test('a food is warned of although an earlier food of the same snack already was', () => {
  const pear = { ...APPLE, name: 'Pear' };
  household.runCommand(buildRenameSnack(APPLE, 'Pear'));
  household.answerAllergen(pear, 'free');
  household.confirmBox([APPLE, pear]);
  expect(household.addAllergy(KIWI).texts).toHaveLength(2);
});

describe('a warning that fails', () => {
  beforeEach(() => {
    household.answerAllergen(APPLE, 'contains');
    household.completeText(MUM, 'accepted');
    household.completeText(DAD, 'failed', 'gateway-rejected');
  });

  test('makes the box failed', () => {
    expect(household.boxStatus).toBe('failed');
  });

  test('is resent only to the recipient who lacks it', () => {
    expect(listTextedIds(household.resendBox())).toEqual([DAD.id]);
  });

  test('no longer counts once the resent text is accepted', () => {
    household.resendBox();
    household.completeText(DAD, 'accepted');
    expect(household.boxStatus).toBe('sent');
  });
});

function disableDadBeforeWarning(): void {
  household.editRecipient(DAD, { enabled: false });
  household.answerAllergen(APPLE, 'contains');
  household.completeText(MUM, 'accepted');
}

function disableDadWhileWarningIsQueued(): void {
  household.answerAllergen(APPLE, 'contains');
  household.editRecipient(DAD, { enabled: false });
  household.completeText(MUM, 'accepted');
  household.completeText(DAD, 'cancelled');
}

describe.each([
  ['before a warning', disableDadBeforeWarning],
  ['while a warning is queued', disableDadWhileWarningIsQueued],
])('a recipient who is disabled %s', (_, disableDad) => {
  beforeEach(disableDad);

  test('leaves the box sent', () => {
    expect(household.boxStatus).toBe('sent');
  });

  test('is not offered Resend', () => {
    expect(household.createResendRequest().recipients).toEqual([]);
  });

  test('is not texted on being enabled', () => {
    expect(household.editRecipient(DAD, { enabled: true }).texts).toEqual([]);
  });

  describe('and enabled again', () => {
    beforeEach(() => {
      household.editRecipient(DAD, { enabled: true });
    });

    test('turns the box back to confirmed', () => {
      expect(household.boxStatus).toBe('confirmed');
    });

    test('is the only recipient of a Resend', () => {
      expect(listTextedIds(household.resendBox())).toEqual([DAD.id]);
    });

    test('is not texted by a repeated confirmation', () => {
      expect(household.confirmBox([APPLE, WATER]).texts).toEqual([]);
    });

    test('is not offered Resend once the resent text is accepted', () => {
      household.resendBox();
      household.completeText(DAD, 'accepted');
      expect(household.createResendRequest().recipients).toEqual([]);
    });

    test('is not offered Resend once the warning is lifted', () => {
      household.answerAllergen(APPLE, 'free');
      expect(household.createResendRequest().recipients).toEqual([]);
    });

    test('is not texted by a Resend that arrives after the warning is lifted', () => {
      const request = household.createResendRequest();
      household.answerAllergen(APPLE, 'free');
      expect(household.resendBox(request).texts).toEqual([]);
    });
  });
});

test('a recipient who was warned before being disabled is not offered Resend', () => {
  household.answerAllergen(APPLE, 'contains');
  household.completeText(DAD, 'accepted');
  household.editRecipient(DAD, { enabled: false });
  household.answerAllergen(APPLE, 'contains');
  household.editRecipient(DAD, { enabled: true });
  expect(household.createResendRequest().recipients).toEqual([]);
});

test('no warning is recorded for a disabled recipient without the box text', () => {
  household.editRecipient(DAD, { enabled: false });
  household.confirmBox([CHEESE]);
  household.answerAllergen(CHEESE, 'contains');
  const warnings = household.box.deliveries.filter(({ kind }) => kind === 'warning');
  expect(warnings).toMatchObject([{ recipientId: MUM.id }]);
});

describe('a warning that was cancelled because its cause was lifted', () => {
  beforeEach(() => {
    household.answerAllergen(APPLE, 'contains');
    household.answerAllergen(APPLE, 'free');
    household.completeText(MUM, 'cancelled');
    household.completeText(DAD, 'cancelled');
  });

  test('leaves the box sent', () => {
    expect(household.boxStatus).toBe('sent');
  });

  test('offers no Resend', () => {
    expect(household.createResendRequest().recipients).toEqual([]);
  });

  test('offers no Resend when another warning is queued', () => {
    household.answerAllergen(WATER, 'contains');
    expect(household.createResendRequest().recipients).toEqual([]);
  });
});
