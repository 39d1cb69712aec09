// What a parent does on screen, where several spec files need it.
import { readFile } from 'node:fs/promises';
import { expect, type Locator } from '@playwright/test';
import type { AppDriver } from './app-driver';
import type { AppOptions } from './fixtures';

export const CLIPBOARD_ACCESS: AppOptions = { permissions: ['clipboard-read', 'clipboard-write'] };

/** The child's box on Today, or their row on Children. */
export function getChildCard(app: AppDriver, childName: string): Locator {
  return app.getByRole('group', childName);
}

/** From an editor back to its tab. */
export async function saveEditor(app: AppDriver): Promise<void> {
  await app.pressButton('Save');
  await expect(app.page.getByRole('tablist')).toBeVisible();
}

/** From the tab that lists the record, and back to it. */
export async function deleteRecord(app: AppDriver, recordName: string): Promise<void> {
  await app.pressButton(recordName);
  await app.pressButton('Delete');
  await app.pressDialogButton('Delete');
  await expect(app.page.getByRole('tablist')).toBeVisible();
}

/** Puts the app in the background, which locks the gate, then returns and passes the gate. */
export async function leaveAppAndReturn(app: AppDriver): Promise<void> {
  await app.setVisibility('hidden');
  await app.setVisibility('visible');
  await app.pressButton('Parent area');
  await app.answerDeviceCheck('Recognise');
}

/** Taps where `target` is, as a finger does, even if something covers it. */
export async function tapPosition(target: Locator): Promise<void> {
  await expect(target).toBeVisible();
  await target.click({ force: true });
}

/** Scrolls a virtualized list of `items` down until it has rendered `target`. */
export async function scrollUntilRendered(items: Locator, target: Locator): Promise<void> {
  for (;;) {
    // Taken before the check, so that rows rendered in between are not scrolled past.
    const lastItem = await items.last().elementHandle();
    if (await target.isVisible()) return;
    await lastItem?.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  }
}

/** Needs `CLIPBOARD_ACCESS`. */
export async function readCopiedText(app: AppDriver): Promise<string> {
  await expect(app.getAnnouncement()).toHaveText('Copied');
  return app.page.evaluate(() => navigator.clipboard.readText());
}

export async function downloadFile(
  app: AppDriver,
  buttonName: string,
): Promise<{ fileName: string; content: string }> {
  const downloadEvent = app.page.waitForEvent('download');
  await app.pressButton(buttonName);
  const download = await downloadEvent;
  const content = await readFile(await download.path(), 'utf8');
  return { fileName: download.suggestedFilename(), content };
}

/** From the snack editor. */
export async function choosePhoto(
  app: AppDriver,
  buffer: Buffer,
  mimeType = 'image/jpeg',
): Promise<void> {
  const chooserEvent = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose photo');
  const chooser = await chooserEvent;
  await chooser.setFiles({ name: 'photo', mimeType, buffer });
}

/** Photos are hidden from screen readers, which get the snack's name instead. */
export function getPhoto(scope: Locator): Locator {
  return scope.locator('img[src^="data:image/jpeg"]');
}

/** From the Snacks tab, and back to it. */
export async function addPhotoSnack(
  app: AppDriver,
  snackName: string,
  buffer: Buffer,
  mimeType?: string,
): Promise<void> {
  await app.pressButton('Add snack');
  await app.getField('Name').fill(snackName);
  await choosePhoto(app, buffer, mimeType);
  await expect(getPhoto(app.page.getByRole('main'))).toBeVisible();
  await saveEditor(app);
}
