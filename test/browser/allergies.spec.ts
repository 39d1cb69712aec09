import { expect, type Locator } from '@playwright/test';
import { TODAY } from '../builders/records';
import { MUM } from '../support/family';
import { addMilkAllergy, runBoxCommand } from '../support/household-actions';
import type { AppDriver } from './support/app-driver';
import { test } from './support/fixtures';
import { getChildCard, tapPosition } from './support/parent-actions';

test.use({ familyOptions: { childNames: ['Mia'], foods: ['apple', 'cheese', 'water'] } });

function getAnswer(
  app: AppDriver,
  snackName: string,
  answer: 'Contains it' | 'Free of it',
): Locator {
  return app.getByRole('radio', answer, app.getByRole('radiogroup', `${snackName}: Milk?`));
}

test('a new allergy leads into a check with hints and no answers', async ({ openParentArea }) => {
  const app = await openParentArea('Children');

  await app.pressButton('Allergies');
  await app.getByRole('checkbox', 'Milk').click();

  await expect(app.getText('Often contains: Milk')).toHaveCount(1);
  await expect(app.page.getByRole('radiogroup')).toHaveCount(3);
  await expect(app.page.getByRole('radio', { checked: true })).toHaveCount(0);
});

test('only snacks checked as free are offered, and the parent sees why', async ({
  openParentArea,
}) => {
  const app = await openParentArea('Children');
  await app.pressButton('Allergies');
  await app.getByRole('checkbox', 'Milk').click();

  await getAnswer(app, 'Apple', 'Free of it').click();
  await getAnswer(app, 'Cheese', 'Contains it').click();
  await app.pressButton('Later (1 left)');

  await expect(app.getButton('Cheese, Contains: Milk')).toBeVisible();
  await expect(app.getButton('Water, Not checked for: Milk')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Lock');
  await app.pressButton('Mia');
  await app.expectPalette(['Apple, fruit']);
});

test('the second tap of a double tap on an allergen answers nothing', async ({
  openParentArea,
}) => {
  const app = await openParentArea('Children');
  await app.pressButton('Allergies');
  await app.getByRole('checkbox', 'Milk').click({ trial: true });
  await app.pauseClock();

  await app.getByRole('checkbox', 'Milk').click();
  await tapPosition(getAnswer(app, 'Cheese', 'Free of it'));

  // Answers apply in order, so a later one shows that none is still on its way.
  await app.page.clock.resume();
  await getAnswer(app, 'Apple', 'Free of it').click();
  await expect(getAnswer(app, 'Apple', 'Free of it')).toBeChecked();
  await expect(getAnswer(app, 'Cheese', 'Free of it')).not.toBeChecked();
});

test("a household's own allergen is checked like the others", async ({ openParentArea }) => {
  const app = await openParentArea('Children');
  await app.pressButton('Allergies');

  await app.getField('Another allergen').fill('Kiwi');
  await app.pressButton('Add allergen');

  await expect(app.getByRole('radiogroup', 'Apple: Kiwi?')).toBeVisible();
});

test.describe('after the check', () => {
  test.beforeEach(({ otherDevice }) => addMilkAllergy(otherDevice, 'Mia'));

  test('renaming a snack asks again', async ({ openParentArea }) => {
    const app = await openParentArea('Snacks');

    await app.pressButton('Apple');
    await app.getField('Name').fill('Apple pie');
    await app.pressButton('Save');

    await expect(getAnswer(app, 'Apple pie', 'Free of it')).not.toBeChecked();
    await app.pressButton('Later (1 left)');
    await expect(app.getButton('Apple pie')).toContainText(
      'Hidden from Mia (Not checked for: Milk)',
    );
  });

  test('a wrong "Free of it" can be corrected from the snack', async ({ openParentArea }) => {
    const app = await openParentArea('Snacks');

    await app.pressButton('Apple');
    await app.pressButton('Check for allergens');
    await getAnswer(app, 'Apple', 'Contains it').click();
    await app.pressButton('Done');
    await app.pressButton('Save');

    await expect(app.getButton('Apple')).toContainText('Hidden from Mia (Contains: Milk)');
  });

  test('removing the allergy asks first', async ({ otherDevice, openParentArea }) => {
    const app = await openParentArea('Children');
    await app.pressButton('Allergies');

    await app.getByRole('checkbox', 'Milk').click();
    await expect(app.page.getByRole('dialog')).toContainText(
      'Mia will be offered snacks that contain',
    );
    await app.pressDialogButton('Remove allergy');

    await expect.poll(() => otherDevice.getChild('Mia').allergies).toEqual([]);
  });
});

test.describe('a box with a snack that is ruled out later', () => {
  test.beforeEach(({ otherDevice }) => otherDevice.confirmBox('Mia', ['Cheese', 'Water']));

  test('is warned of on Today and by text, even when packed', async ({
    system,
    otherDevice,
    openParentArea,
  }) => {
    await runBoxCommand(otherDevice, 'markPacked', 'Mia');
    await addMilkAllergy(otherDevice, 'Mia');

    const card = getChildCard(await openParentArea('Today'), 'Mia');

    await expect(card).toContainText(
      'Allergy warning. Keep this out of the box: Cheese (Contains: Milk)',
    );
    await expect(card).toContainText('Warning to Mum: sent');
    expect(system.listTextsTo(MUM).at(-1)).toMatch(/^ALLERGY WARNING .* Do not pack: Cheese\./);
  });

  test('can be packed only after the swap', async ({ system, otherDevice, openParentArea }) => {
    await addMilkAllergy(otherDevice, 'Mia');
    const app = await openParentArea('Today');
    await expect(app.page.getByRole('checkbox')).toHaveText(['Water']);
    await expect(app.getButton('Packed')).toBeHidden();

    await app.pressButton('Choose for Mia');
    await app.pickSnacks(['Apple']);
    await app.confirmBox();

    await expect(app.getButton('Packed')).toBeVisible();
    await expect(getChildCard(app, 'Mia')).not.toContainText('Allergy warning');
    await expect
      .poll(() => system.listTextsTo(MUM).at(-1))
      .toBe(`Mia's lunchbox for ${TODAY}: Apple, Water.`);
  });
});

test('deleting a child elsewhere closes their allergies below the open check', async ({
  otherDevice,
  openParentArea,
}) => {
  const app = await openParentArea('Children');
  await app.pressButton('Allergies');
  await app.getByRole('checkbox', 'Milk').click();
  await expect(app.getButton('Later (3 left)')).toBeVisible();

  await otherDevice.runCommand({ type: 'deleteChild', childId: otherDevice.getChild('Mia').id });
  await expect(app.page.getByText('No children yet')).toBeAttached();
  await app.pressButton('Later (3 left)');

  await expect(app.getText('No children yet')).toBeVisible();
});
