import { expect } from '@playwright/test';
import { editSnack } from '../support/household-actions';
import { test } from './support/fixtures';
import { saveEditor } from './support/parent-actions';

test('a suggestion fills in the picture, the category and the rest of the name', async ({
  openParentArea,
}) => {
  const app = await openParentArea('Snacks');
  await app.pressButton('Add snack');

  await app.getField('Name').fill('pret');
  await app.pressButton('Pretzel', app.getByRole('group', 'Suggested pictures'));
  await saveEditor(app);

  await expect(app.getButton('Pretzel, Grain')).toBeVisible();
});

test('a picture fills in an empty name and category', async ({ openParentArea }) => {
  const app = await openParentArea('Snacks');
  await app.pressButton('Add snack');

  await app.pressButton('Choose picture');
  await app.pressDialogButton('Banana');

  await expect(app.getField('Name')).toHaveValue('Banana');
  await expect(app.getByRole('radio', 'Fruit')).toBeChecked();
});

test('a picture that another snack has shows a warning', async ({ openParentArea }) => {
  const app = await openParentArea('Snacks');
  await app.pressButton('Add snack');

  await app.pressButton('Choose picture');
  await app.pressDialogButton('Banana');

  await expect(app.page.getByRole('main')).toContainText('“Banana” has this picture too.');
});

test('a picture keeps the name and category that the parent set', async ({ openParentArea }) => {
  const app = await openParentArea('Snacks');
  await app.pressButton('Add snack');
  await app.getField('Name').fill('Pear drops');
  await app.getByRole('radio', 'Treat').click();

  await app.pressButton('Choose picture');
  await app.pressDialogButton('Pear');
  await saveEditor(app);

  await expect(app.getButton('Pear drops, Treat')).toBeVisible();
});

test('Save names each missing field', async ({ openParentArea }) => {
  const app = await openParentArea('Snacks');
  await app.pressButton('Add snack');

  await app.pressButton('Save');

  await expect(app.page.getByRole('alert')).toHaveText([
    'Enter a name.',
    'Choose a picture, so that your child can recognise the snack.',
  ]);
});

test('a double tap on Save adds one snack', async ({ openParentArea }) => {
  const app = await openParentArea('Snacks');
  await app.pressButton('Add snack');
  await app.getField('Name').fill('Pear');
  await app.pressButton('Pear');

  await app.getButton('Save').dblclick();

  await expect(app.getButton('Pear, Fruit')).toHaveCount(1);
});

test('Back asks before it discards an edit', async ({ openParentArea }) => {
  const app = await openParentArea('Snacks');
  await app.pressButton('Apple');
  await app.getField('Name').fill('Pink Lady');

  await app.pressButton('Back');
  await app.pressDialogButton('Keep editing');
  await expect(app.getField('Name')).toHaveValue('Pink Lady');

  await app.pressButton('Back');
  await app.pressDialogButton('Discard');
  await expect(app.getButton('Apple')).toBeVisible();
});

test('Delete asks about the saved name, not the edited one', async ({ openParentArea }) => {
  const app = await openParentArea('Snacks');
  await app.pressButton('Apple');
  await app.getField('Name').clear();

  await app.pressButton('Delete');

  await expect(app.getByRole('dialog', 'Delete Apple?')).toBeVisible();
});

test("Save keeps another parent's edit to a different field", async ({
  system,
  otherDevice,
  openParentArea,
}) => {
  const app = await openParentArea('Snacks');
  await app.pressButton('Apple');
  await editSnack(otherDevice, 'Apple', { note: 'peeled' });
  await system.waitUntilSynced();

  await app.getByRole('radio', 'Treat').click();
  await saveEditor(app);

  await expect
    .poll(() => otherDevice.getSnack('Apple'))
    .toMatchObject({ category: 'treat', note: 'peeled' });
});

test('a snack for one child is offered to nobody once that child is deleted', async ({
  otherDevice,
  openParentArea,
}) => {
  const app = await openParentArea('Snacks');
  await app.pressButton('Apple');
  await app.getByRole('checkbox', 'Mia').click();
  await saveEditor(app);
  await expect(app.getButton('Apple, Fruit, Only for Leo')).toBeVisible();

  await otherDevice.runCommand({ type: 'deleteChild', childId: otherDevice.getChild('Leo').id });

  await expect(app.getButton('Apple, Fruit, Offered to nobody')).toBeVisible();
  await app.pressButton('Lock');
  await app.pressButton('Mia');
  await app.expectPalette(['Banana, fruit', 'Water, drink']);
});

test('markup and placeholders in a name stay text', async ({ openParentArea }) => {
  const name = "<b>Nut</b> &amp; {name} '{0}'";
  const app = await openParentArea('Snacks');
  await app.pressButton('Apple');

  await app.getField('Name').fill(name);
  await saveEditor(app);

  await expect(app.getText(name)).toBeVisible();
  await expect(app.getByRole('switch', `${name} available`)).toBeVisible();
});
