import { expect } from '@playwright/test';
import { MAX_CHILD_NAME_LENGTH, MAX_CHILDREN } from '@snackbox/core/limits';
import { createRange } from '../support/range';
import { test } from './support/fixtures';
import { getChildCard, saveEditor } from './support/parent-actions';

test('a new child needs only a name, and looks like no sibling', async ({
  otherDevice,
  openParentArea,
}) => {
  const app = await openParentArea('Children');

  await app.pressButton('Add child');
  await app.getField('Name').fill('Zoë');
  await saveEditor(app);

  await expect.poll(() => otherDevice.getState().view.children.size).toBe(3);
  expect(otherDevice.getChild('Zoë')).toMatchObject({
    color: 'green',
    avatar: 'unicorn',
    dailyConfirmLimit: 2,
  });
});

test("a child's color, avatar and daily limit can be changed", async ({
  otherDevice,
  openParentArea,
}) => {
  const app = await openParentArea('Children');

  await app.pressButton('Mia');
  await app.getByRole('radio', 'Purple').click();
  await app.getByRole('radio', 'Owl').click();
  await app.getByRole('radio', '1').click();
  await saveEditor(app);

  await expect(getChildCard(app, 'Mia')).toContainText('once a day');
  await expect
    .poll(() => otherDevice.getChild('Mia'))
    .toMatchObject({ color: 'purple', avatar: 'owl', dailyConfirmLimit: 1 });
});

test("a child's options and house rules are saved", async ({ otherDevice, openParentArea }) => {
  const app = await openParentArea('Children');

  await app.pressButton('Mia');
  await app.getByRole('switch', 'Calm').click();
  await app.getByRole('switch', 'House rules').click();
  await app.getByRole('radio', '1', app.getByRole('radiogroup', 'Treat')).click();
  await saveEditor(app);

  await expect
    .poll(() => otherDevice.getChild('Mia'))
    .toMatchObject({ calm: true, speech: false, categoryLimits: { treat: 1 } });
});

test('a name that is too long is refused, not cut off', async ({ openParentArea }) => {
  const longName = 'M'.repeat(MAX_CHILD_NAME_LENGTH + 1);
  const app = await openParentArea('Children');

  await app.pressButton('Mia');
  await app.getField('Name').fill(longName);
  await app.pressButton('Save');

  await expect(app.page.getByRole('alert')).toHaveText(
    `Use up to ${MAX_CHILD_NAME_LENGTH} characters.`,
  );
  await expect(app.getField('Name')).toHaveValue(longName);
});

test.describe('in a full household', () => {
  test.use({
    familyOptions: { childNames: createRange(MAX_CHILDREN).map((index) => `Child ${index}`) },
  });

  test('Save names the limit and keeps the form', async ({ openParentArea }) => {
    const app = await openParentArea('Children');

    await app.pressButton('Add child');
    await app.getField('Name').fill('Zoë');
    await app.pressButton('Save');

    await expect(app.getText(`A household can have up to ${MAX_CHILDREN} children.`)).toBeVisible();
    await expect(app.getField('Name')).toHaveValue('Zoë');
  });
});

test("a child's daily limit is available to screen readers", async ({ openParentArea }) => {
  const app = await openParentArea('Children');

  await expect(app.getButton('Mia')).toHaveAccessibleDescription(/^Can send a box .+ a day$/);
});
