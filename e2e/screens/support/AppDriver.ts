import { expect, type Locator, type Page } from '@playwright/test';
import type { i18n as I18n } from 'i18next';
import { createI18n } from '../../../src/i18n/createI18n';
import type { Language } from '../../../src/i18n/languages';

type Values = Record<string, string | number>;

/** Operates the app by translation key, so that the catalog runs in every language. */
export class AppDriver {
  private readonly i18n: I18n;

  constructor(
    private readonly page: Page,
    language: Language,
  ) {
    this.i18n = createI18n(language);
  }

  translate(key: string, values?: Values): string {
    if (!this.i18n.exists(key, values)) {
      throw new Error(`No translation has key="${key}"`);
    }
    return this.i18n.t(key as never, values as never);
  }

  getText(key: string, values?: Values): Locator {
    return this.page
      .getByText(this.translate(key, values))
      .filter({ visible: true })
      .last();
  }

  /** Matches the first words of the name. A modal's button takes precedence. */
  getButton(key: string, values?: Values): Locator {
    const escapedText = this.translate(key, values)
      .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
      .replace(/\s/g, '\\s');
    const name = new RegExp(`^${escapedText}($|[ ,])`);
    return this.page.getByRole('button', { name }).last();
  }

  getBusyButton(): Locator {
    return this.page.locator('[aria-busy="true"]').filter({ visible: true });
  }

  getLoadingIndicator(): Locator {
    const name = this.translate('loading');
    return this.page.getByRole('progressbar', { name });
  }

  async pressButton(key: string, values?: Values): Promise<void> {
    await this.getButton(key, values).click();
  }

  async openTab(tab: 'today' | 'upcoming' | 'done'): Promise<void> {
    const name = this.translate(`tabs.${tab}`);
    await this.page.getByRole('tab', { name }).click();
  }

  async dismissToast(): Promise<void> {
    await this.page.getByRole('alert').last().click();
  }

  async waitForThumbnails(count: number): Promise<void> {
    await expect(
      this.page
        .getByTestId('photo-image')
        .filter({ visible: true })
        .locator('img'),
    ).toHaveCount(count);
  }

  /** Keeps matching requests pending. The returned function sends them, and all later ones. */
  async holdRequests(url: RegExp): Promise<() => void> {
    let releaseRequests!: () => void;
    const released = new Promise<void>(resolve => (releaseRequests = resolve));
    await this.page.route(url, async route => {
      await released;
      await route.fallback();
    });
    return releaseRequests;
  }

  /** Answers the next matching request with the API's error body. */
  async refuseRequest(
    url: RegExp,
    status: number,
    code: string,
  ): Promise<void> {
    await this.page.route(
      url,
      route => route.fulfill({ status, json: { code, message: code } }),
      { times: 1 },
    );
  }
}
