import { expect, type Locator, type Page } from '@playwright/test';
import { EMPTY_SLOTS } from '@snackbox/core/records/box';
import type { Language } from '@snackbox/core/records/language';
import { CATEGORIES } from '@snackbox/core/records/snack';
import { MAX_RETRY_DELAY_MS } from '@snackbox/core/sync/backoff';
import type { FakeSmtpServer } from '@snackbox/dev/fakes/smtp-server';
import { getWrongCode } from '../../support/credentials';
import { translateText } from './translations';

type Role = Parameters<Page['getByRole']>[0];

export type TabName = 'Today' | 'Snacks' | 'Children' | 'Recipients' | 'Settings';

const DONE_DURATION_MS = 5000;

const TILE_LABEL_PATTERN = new RegExp(`, (${CATEGORIES.join('|')})(,|$)`);

/** Matches `name` alone or followed by more detail, as in "Water, drink, favorite". */
function createNamePattern(name: string): RegExp {
  const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');
  return new RegExp(`^${escapedName}(,|$)`);
}

function listLabels(elements: Locator): Promise<(string | null)[]> {
  return elements.evaluateAll((matches) => matches.map((element) => element.ariaLabel));
}

/** Operates the app as a user does: by role and name. Names are given in English. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly smtpServer: FakeSmtpServer,
    public language: Language,
  ) {}

  translate(englishText: string): string {
    return translateText(englishText, this.language);
  }

  getByRole(role: Role, name: string, scope: Page | Locator = this.page): Locator {
    return scope.getByRole(role, { name: createNamePattern(this.translate(name)) });
  }

  getButton(name: string, scope?: Locator): Locator {
    return this.getByRole('button', name, scope);
  }

  getText(text: string, scope: Page | Locator = this.page): Locator {
    const matches = scope.getByText(this.translate(text), { exact: true });
    // Only the live region, which repeats texts for screen readers, uses paragraphs.
    return matches.and(this.page.locator(':not(p)')).filter({ visible: true });
  }

  getField(label: string): Locator {
    return this.getByRole('textbox', label);
  }

  getPickerHeading(): Locator {
    return this.getByRole('heading', 'Who is packing?');
  }

  getDoneHeading(): Locator {
    return this.page.getByRole('heading', { name: 'Your box is ready' });
  }

  /** The latest message for screen readers. */
  getAnnouncement(): Locator {
    return this.page.locator('[aria-live] > p');
  }

  /** Expects `snackNames` in the first slots of the editable box, and the others to be empty. */
  async expectDraft(snackNames: readonly (string | null)[]): Promise<void> {
    await this.expectSlots('button', snackNames);
  }

  /** Like `expectDraft`, for a box that cannot be edited. */
  async expectReadOnlyBox(snackNames: readonly (string | null)[]): Promise<void> {
    await this.expectSlots('img', snackNames);
  }

  /** Expects the palette's tiles to have exactly `labels`, in this order. */
  async expectPalette(labels: readonly string[]): Promise<void> {
    const tiles = this.page.getByRole('button', { name: TILE_LABEL_PATTERN });
    await expect.poll(() => listLabels(tiles)).toEqual(labels);
  }

  private async expectSlots(role: Role, snackNames: readonly (string | null)[]): Promise<void> {
    const slots = this.page.getByRole(role, { name: /^Slot \d/ });
    const labels = EMPTY_SLOTS.map(
      (_, index) => `Slot ${index + 1}, ${snackNames[index] ?? 'empty'}`,
    );
    await expect.poll(() => listLabels(slots)).toEqual(labels);
  }

  async pressButton(name: string, scope?: Locator): Promise<void> {
    await this.getButton(name, scope).click();
  }

  async pressDialogButton(name: string): Promise<void> {
    await this.pressButton(name, this.page.getByRole('dialog'));
  }

  /** From the sign-in screen. */
  async signIn(email: string): Promise<void> {
    await this.getField('Email').fill(email);
    await this.pressButton('Send code');
    await this.enterMailedCode(email);
    await this.pressButton('Sign in');
    await expect(this.getField('Code')).toBeHidden();
  }

  async enterMailedCode(email: string): Promise<void> {
    await expect(this.getField('Code')).toBeVisible();
    await this.getField('Code').fill(this.smtpServer.getLatestCode(email));
  }

  async enterWrongCode(email: string): Promise<void> {
    await expect(this.getField('Code')).toBeVisible();
    await this.getField('Code').fill(getWrongCode(this.smtpServer.getLatestCode(email)));
  }

  async choosePin(pin: string): Promise<void> {
    await this.getField('PIN').fill(pin);
    await this.getField('Repeat PIN').fill(pin);
    await this.pressButton('Save');
    await expect(this.getField('Repeat PIN')).toBeHidden();
  }

  /** The dev entry's prompt is in English whatever the app's language. */
  async answerDeviceCheck(answer: 'Recognise' | 'Cancel' | 'No passcode'): Promise<void> {
    const prompt = this.page.getByRole('dialog', { name: 'Simulated device check' });
    await prompt.getByRole('button', { name: answer }).click();
  }

  /** From the child picker. */
  async openParentArea(tabName: TabName = 'Today'): Promise<void> {
    await this.pressButton('Parent area');
    await this.answerDeviceCheck('Recognise');
    await this.selectTab(tabName);
  }

  async selectTab(tabName: TabName): Promise<void> {
    await this.getByRole('tab', tabName).click();
  }

  /** From the builder. */
  async pickSnacks(snackNames: readonly string[]): Promise<void> {
    for (const snackName of snackNames) await this.pressButton(snackName);
  }

  /** From the builder to Done. */
  async confirmBox(): Promise<void> {
    await this.pressButton('Confirm');
    await this.pressButton('Yes');
    await expect(this.getButton('Yes')).toBeHidden();
  }

  /** From the child picker to Done. */
  async sendBox(childName: string, snackNames: readonly string[]): Promise<void> {
    await this.pressButton(childName);
    await this.pickSnacks(snackNames);
    await this.confirmBox();
  }

  /** Like `confirmBox`, but no time passes from "Yes" on, so Done stays open. */
  async confirmBoxAndPauseClock(): Promise<void> {
    await this.pressButton('Confirm');
    await expect(this.getButton('Yes')).toBeEnabled();
    await this.pauseClock();
    await this.pressButton('Yes');
    // Done announces itself in the same commit that starts its timers.
    await expect(this.getAnnouncement()).toContainText('Your box is ready');
  }

  /** From Done, after `confirmBoxAndPauseClock`, to the child picker. The clock stays paused. */
  async skipDone(): Promise<void> {
    await this.page.clock.fastForward(DONE_DURATION_MS);
    await expect(this.getPickerHeading()).toBeVisible();
  }

  /** From the builder to the child picker. */
  async finishBox(): Promise<void> {
    await this.confirmBoxAndPauseClock();
    await this.skipDone();
    await this.page.clock.resume();
  }

  /** Stops the page's time and timers where they are. */
  async pauseClock(): Promise<void> {
    const { clock } = this.page;
    const now = await this.page.evaluate(() => Date.now());
    // `pauseAt` rejects a time that has passed, so the time must not move until it has run.
    await clock.setFixedTime(now);
    await clock.pauseAt(now);
    await clock.setSystemTime(now);
  }

  async openNewTab(): Promise<AppDriver> {
    const page = await this.page.context().newPage();
    await page.goto(this.page.url());
    return new AppDriver(page, this.smtpServer, this.language);
  }

  async disconnectNetwork(): Promise<void> {
    await this.page.context().setOffline(true);
  }

  async reconnectNetwork(): Promise<void> {
    await this.page.context().setOffline(false);
    await this.skipRetryDelay();
  }

  async skipRetryDelay(): Promise<void> {
    await this.page.clock.fastForward(MAX_RETRY_DELAY_MS);
  }

  /** A headless page is always visible, so this sends the event that a browser would. */
  async setVisibility(visibilityState: DocumentVisibilityState): Promise<void> {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, visibilityState);
  }
}
