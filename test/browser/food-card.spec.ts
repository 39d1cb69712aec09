import { expect, type Page } from '@playwright/test';
import { addMilkAllergy, editSnack } from '../support/household-actions';
import { createImage, uploadPhoto } from '../support/photos';
import type { AppDriver } from './support/app-driver';
import { test } from './support/fixtures';
import { STOCKED_FOODS } from './support/foods';
import { downloadFile } from './support/parent-actions';

const MARKUP_NOTE = '<i>peeled</i> & cut';

/** `STOCKED_FOODS` without its two dairy foods. */
const OFFERED_FOOD_COUNT = 10;

test.use({ familyOptions: { childNames: ['Mia'], foods: STOCKED_FOODS } });

test.beforeEach(async ({ otherDevice }) => {
  const hash = await uploadPhoto(otherDevice.parent, createImage());
  await editSnack(otherDevice, 'Cookie', { picture: { kind: 'photo', hash } });
  await editSnack(otherDevice, 'Apple', { note: MARKUP_NOTE });
  await addMilkAllergy(otherDevice, 'Mia');
});

/** From the Children tab. */
async function openSharedCard(app: AppDriver): Promise<Page> {
  await app.pressButton('Food card');
  const { content } = await downloadFile(app, 'Share');
  const cardPage = await app.page.context().newPage();
  await cardPage.setContent(content);
  return cardPage;
}

test("the card lists the child's allergies, foods and notes as plain text", async ({
  openParentArea,
}) => {
  const card = await openSharedCard(await openParentArea('Children'));

  await expect(card.getByRole('heading', { name: 'What Mia eats' })).toBeVisible();
  await expect(card.getByText('Allergies: Milk')).toBeVisible();
  await expect(card.getByRole('listitem')).toHaveCount(OFFERED_FOOD_COUNT);
  await expect(card.getByRole('listitem').first()).toHaveText(`Apple ${MARKUP_NOTE}`);
  await expect(card.getByText('Yoghurt')).toBeHidden();
});

test('the card fits one sheet of A4 or Letter', async ({ openParentArea }) => {
  const card = await openSharedCard(await openParentArea('Children'));

  for (const format of ['A4', 'Letter']) {
    const pdf = await card.pdf({ format });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g), format).toHaveLength(1);
  }
});

test("Print gets every picture and style under the server's CSP", async ({ openParentArea }) => {
  const app = await openParentArea('Children');
  // Replaces the print dialog, which a test cannot operate, in frames created from now on.
  await app.page.addInitScript(() => {
    window.print = () => document.body.setAttribute('data-printed', '');
  });

  await app.pressButton('Food card');
  await app.pressButton('Print');

  const card = app.page.frameLocator('iframe');
  await expect(card.locator('body')).toHaveAttribute('data-printed');
  await expect(card.locator('header')).toHaveCSS('display', 'flex');
  const loadedImageCount = await card
    .locator('li img')
    .evaluateAll(
      (images: HTMLImageElement[]) => images.filter((image) => image.naturalWidth > 0).length,
    );
  expect(loadedImageCount).toBe(OFFERED_FOOD_COUNT);
});
