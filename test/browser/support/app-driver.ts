import { expect, type Locator, type Page } from '@playwright/test';
import type { Language } from '@snackbox/core/records/language';
import type { FakeSmtpServer } from '@snackbox/dev/fakes/smtp-server';
import { translateText } from './translations';

type Role = Parameters<Page['getByRole']>[0];

export type TabName = 'Today' | 'Snacks' | 'Children' | 'Recipients' | 'Settings';

/** Matches `name` alone or followed by more detail, as in "Water, drink, favorite". */
function createNamePattern(name: string): RegExp {
  const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');
  return new RegExp(`^${escapedName}(,|$)`);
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
}
