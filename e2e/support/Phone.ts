import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { MemberProfile } from '@/domain/members/member';
import type { Settings } from '@/domain/settings/settings';
import type { TabRoutes } from '@/routes';
import type { Credentials } from '@/services/auth/authentication';
import type { PreviewApi } from '@dev/browser/previewApi';
import { SIMULATED_SCALE } from '@dev/scale/ScaleSimulator';
import type { WeighInOptions } from '@dev/scale/weighInTimeline';

import { saveScreenshots } from './screenshots';

/** One simulated phone: a browser context with the development entry. */
export class Phone {
  readonly credentials: Credentials = {
    email: `${randomUUID().slice(0, 8)}@example.com`,
    password: 'barefoot-e2e',
  };

  constructor(readonly page: Page) {}

  /** Starts the app, or restarts it with its stored data. */
  async launchApp(): Promise<void> {
    await this.page.goto('/');
    await this.page.waitForFunction(() => 'preview' in globalThis);
  }

  /** Launches the app with a new account that has no member. */
  async createAccount(): Promise<void> {
    await this.launchApp();
    await this.page.evaluate((credentials) => preview.signUp(credentials), this.credentials);
  }

  /** Opens Measurement for a new account with one member per profile; by default only Sam. */
  async createHousehold(profiles: Partial<MemberProfile>[] = [{}]): Promise<void> {
    await this.createAccount();
    for (const profile of profiles) {
      await this.page.evaluate((fields) => preview.addMember(fields), profile);
    }
    await expect(this.getTab('Measurement')).toBeVisible();
  }

  /** Opens Measurement for a new account with four members and `dayCount` days of readings. */
  async createSampleHousehold(dayCount = 45): Promise<void> {
    await this.createAccount();
    await this.page.evaluate((count) => preview.addSampleHousehold(count), dayCount);
    await expect(this.getTab('Measurement')).toBeVisible();
  }

  async addReading(...parameters: Parameters<PreviewApi['addReading']>): Promise<void> {
    await this.page.evaluate((values) => preview.addReading(...values), parameters);
  }

  async updateSettings(change: Partial<Settings>): Promise<void> {
    await this.page.evaluate(
      async (values) => (await preview.getServices()).settings.update(values),
      change,
    );
  }

  /** Pairs the simulated scale without the pairing screen. */
  async pairScale(): Promise<void> {
    await this.page.evaluate(
      async (scale) => (await preview.getServices()).scale.pairScale(scale),
      SIMULATED_SCALE,
    );
  }

  /** Starts a weigh-in, whose stable frame follows in about 7 s. */
  async stepOnScale(options: WeighInOptions): Promise<void> {
    await this.page.evaluate((values) => preview.platform.bluetooth.stepOn(values), options);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.evaluate((state) => preview.platform.network.setState(state), { isOnline });
  }

  async signIn({ email, password }: Credentials): Promise<void> {
    await this.getField('E-mail').fill(email);
    await this.getField('Password').fill(password);
    await this.tapButton('Sign in');
  }

  async fillMemberForm(name: string): Promise<void> {
    await this.getField('Name').fill(name);
    await this.selectOption('Male');
    await this.pickDateTime('Birth date', '1987-05-14');
    await this.getField('Height').fill('178');
  }

  getTab(name: keyof TabRoutes): Locator {
    return this.page.getByRole('tab', { name });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getOption(name: string | RegExp): Locator {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Matches only text on the screen in front; other tabs and screens stay mounted behind it. */
  getText(text: string | RegExp): Locator {
    const foreground = this.page.locator(':visible:not([aria-hidden="true"] *, [inert] *)');
    return this.page.getByText(text, { exact: true }).and(foreground);
  }

  async openTab(name: keyof TabRoutes): Promise<void> {
    await this.getTab(name).click();
  }

  /** Taps the last match, which is the one in the dialog when a dialog is open. */
  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).last().click();
  }

  async selectOption(name: string | RegExp): Promise<void> {
    await this.getOption(name).last().click();
  }

  /** Sets the date or time field called `label` to `value`, given as `YYYY-MM-DD` or `HH:mm`. */
  async pickDateTime(label: string, value: string): Promise<void> {
    await this.tapButton(new RegExp(`^${label}:`));
    await this.page.getByLabel(/^Pick a /).fill(value);
    await this.tapButton('Done');
  }

  /** Saves the screen in light and dark. */
  async saveScreenshot(name: string, { isLoading = false } = {}): Promise<void> {
    if (!isLoading) await this.page.evaluate(() => preview.waitForDatabase());
    await saveScreenshots(this.page, name);
  }

  async scrollToEnd(): Promise<void> {
    await this.page.evaluate(() => {
      for (const element of Array.from(document.querySelectorAll('div'))) {
        if (getComputedStyle(element).overflowY === 'auto')
          element.scrollTop = element.scrollHeight;
      }
    });
  }
}
