import { expect, type Locator } from '@playwright/test';
import { DAD, MUM } from '../support/family';
import type { AppDriver } from './support/app-driver';
import { test } from './support/fixtures';
import { VIEWPORTS } from './support/viewports';

const SUNDAY = '2027-01-10';
const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';
const THURSDAY = '2027-01-14';
const FRIDAY = '2027-01-15';

/** The child's first card in Today, which is the box to pack next. */
function getBoxCard(phone: AppDriver, childName: string): Locator {
  return phone.getByRole('group', childName).first();
}

test.use({ startTime: `${SUNDAY}T18:00:00` });

test('a school week on a shared tablet and two phones', async ({ system, openApp }) => {
  test.slow();
  const mum = await system.seedFamily({ recipients: [MUM, DAD] });
  const tablet = await openApp(mum, { viewport: VIEWPORTS.landscapeTablet });
  const mumsPhone = await openApp(mum);
  const dadsPhone = await openApp(await system.addParent(mum));
  const expectedTexts: string[] = [];

  /** Moves every clock, which also locks the parent area on both phones. */
  async function advanceClocksTo(date: string, time: string): Promise<void> {
    const durationMs = new Date(`${date}T${time}`).getTime() - system.clock.getTime();
    system.clock.advanceTime(durationMs);
    for (const app of [tablet, mumsPhone, dadsPhone]) await app.page.clock.fastForward(durationMs);
  }

  async function expectNewText(text: string): Promise<void> {
    expectedTexts.push(text);
    await expect.poll(() => system.listTextsTo(MUM)).toEqual(expectedTexts);
    await expect.poll(() => system.listTextsTo(DAD)).toEqual(expectedTexts);
    await system.waitUntilSynced();
  }

  await test.step("Sunday evening: Mia fills Monday's box", async () => {
    await mumsPhone.openParentArea();
    await mumsPhone.getByRole('radio', 'The evening before').click();
    await tablet.pressButton('Mia');
    await expect(tablet.getText('Tomorrow, Monday')).toBeVisible();
    await tablet.pickSnacks(['Apple', 'Water']);
    await tablet.finishBox();
    await expectNewText(`Mia's lunchbox for ${MONDAY}: Apple, Water.`);
  });

  await test.step('Monday morning: both parents pack it', async () => {
    await advanceClocksTo(MONDAY, '07:00');
    await mumsPhone.openParentArea();
    await dadsPhone.openParentArea();
    await mumsPhone.getByRole('checkbox', 'Apple').click();
    await expect(dadsPhone.getByRole('checkbox', 'Apple')).toBeChecked();
    await dadsPhone.pressButton('Packed');
    await tablet.pressButton('Mia, box packed');
    await expect(tablet.getText('Today, Monday')).toBeVisible();
    await tablet.expectReadOnlyBox(['Apple', 'Water']);
    await tablet.pressButton('Home');
  });

  await test.step('Monday morning: Dad chooses for Leo', async () => {
    await expect(dadsPhone.getText('Still to choose: Leo')).toBeVisible();
    await dadsPhone.pressButton('Choose for Leo');
    await dadsPhone.pickSnacks(['Banana']);
    await dadsPhone.confirmBox();
    await expectNewText(`Leo's lunchbox for ${MONDAY}: Banana.`);
  });

  await test.step('Monday evening: the tablet is offline until morning', async () => {
    await advanceClocksTo(MONDAY, '18:00');
    await tablet.disconnectNetwork();
    await tablet.sendBox('Mia', ['Apple', 'Water']);
    await advanceClocksTo(TUESDAY, '07:00');
    await expect(tablet.getButton('Mia, box waiting to be sent')).toBeVisible();
    await mumsPhone.openParentArea();
    await expect(mumsPhone.getText('Still to choose: Mia, Leo')).toBeVisible();
    await tablet.reconnectNetwork();
    await expectNewText(`Mia's lunchbox for ${TUESDAY}: Apple, Water.`);
    await mumsPhone.pressButton('Packed');
    await expect(tablet.getButton('Mia, box packed')).toBeVisible();
  });

  await test.step('Tuesday evening: Mia takes her usual', async () => {
    await advanceClocksTo(TUESDAY, '18:00');
    await tablet.pressButton('Mia');
    await tablet.pressButton('My usual');
    await tablet.finishBox();
    await expectNewText(`Mia's lunchbox for ${WEDNESDAY}: Apple, Water.`);
  });

  await test.step('Wednesday morning: the apples have run out, and Mia swaps', async () => {
    await advanceClocksTo(WEDNESDAY, '07:00');
    await dadsPhone.openParentArea('Snacks');
    await dadsPhone.getByRole('switch', 'Apple available').click();
    await mumsPhone.openParentArea();
    await expect(getBoxCard(mumsPhone, 'Mia')).toContainText('Ran out');
    await tablet.pressButton('Mia, something to swap');
    await tablet.pickSnacks(['Banana']);
    await tablet.finishBox();
    await expectNewText(`Mia's lunchbox for ${WEDNESDAY}: Banana, Water.`);
    await expect(getBoxCard(mumsPhone, 'Mia').getByRole('listitem')).toHaveText([
      'Banana',
      'Water',
    ]);
  });

  await test.step('Wednesday evening: Mum has bought apples', async () => {
    await advanceClocksTo(WEDNESDAY, '18:00');
    await mumsPhone.openParentArea('Snacks');
    await mumsPhone.pressButton('Shopping list');
    await mumsPhone.getByRole('checkbox', 'Apple').click();
    await tablet.sendBox('Mia', ['Apple', 'Apple']);
    await expectNewText(`Mia's lunchbox for ${THURSDAY}: Apple ×2.`);
  });

  await test.step("Thursday evening: Leo fills Friday's box", async () => {
    await advanceClocksTo(THURSDAY, '18:00');
    await tablet.sendBox('Leo', ['Water']);
    await expectNewText(`Leo's lunchbox for ${FRIDAY}: Water.`);
  });

  await test.step("Friday: the builder moves on to Monday's box at 13:00", async () => {
    await advanceClocksTo(FRIDAY, '12:50');
    await tablet.pressButton('Leo, box ready');
    await tablet.expectReadOnlyBox(['Water']);
    await advanceClocksTo(FRIDAY, '13:10');
    await expect(tablet.getText('Monday')).toBeVisible();
    await tablet.expectDraft([]);
  });
});
