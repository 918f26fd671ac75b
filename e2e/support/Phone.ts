import { expect, type Locator, type Page } from '@playwright/test';
import type { Inbox } from '../../dev/backend/inbox';
import { DISCONNECT_PATH } from '../../dev/preview/protocol';
import {
  APP_DATABASE_NAME,
  DEVICE_STATE_KEY,
  PHOTO_CACHE_NAME,
} from '../../dev/standIns/browser/storageNames';
import type { DeviceState } from '../../dev/standIns/deviceState';

/** Drives the simulated phone on the app's own page, /phone.html. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly inbox: Inbox,
    private readonly defaultEmail: string,
  ) {}

  /** Loads the page with the app not yet running. */
  async powerOn(): Promise<void> {
    await this.page.addInitScript(key => {
      if (location.protocol === 'http:' && !localStorage.getItem(key)) {
        const state = { isAppRunning: false };
        localStorage.setItem(key, JSON.stringify({ state, version: 0 }));
      }
    }, DEVICE_STATE_KEY);
    await this.page.goto('/phone.html');
  }

  // Unlike evaluate, waitForFunction outlasts the reload that ends the app's process.
  async setDeviceState(changes: Partial<DeviceState>): Promise<void> {
    await this.page.waitForFunction(state => {
      const { device } = window;
      device?.setState(state);
      return Boolean(device);
    }, changes);
    if (changes.network && changes.network !== 'online') {
      await this.page.request.post(DISCONNECT_PATH);
    }
  }

  async getDeviceState(): Promise<DeviceState> {
    const state = await this.page.waitForFunction(() =>
      window.device?.getState(),
    );
    return (await state.jsonValue())!;
  }

  /** `await phone.expectDeviceField('calendarEvents').toHaveLength(1)` */
  expectDeviceField(field: keyof DeviceState): ReturnType<typeof expect.poll> {
    return expect.poll(async () => (await this.getDeviceState())[field]);
  }

  /** Launches the app, or brings it to the foreground. */
  async openApp(): Promise<void> {
    await this.setDeviceState({ isAppRunning: true, appStatus: 'active' });
  }

  async killApp(): Promise<void> {
    if ((await this.getDeviceState()).isAppRunning) {
      const loaded = this.page.waitForEvent('load');
      await this.page.evaluate(() =>
        window.device!.setState({ isAppRunning: false }),
      );
      await loaded;
    }
  }

  async restartApp(): Promise<void> {
    await this.killApp();
    await this.openApp();
  }

  /** Launches the app and signs in through its screens, in any language. */
  async signIn(email = this.defaultEmail): Promise<void> {
    const previousMessageCount = this.inbox.listMessages(email).length;
    await this.openApp();
    const emailField = this.page.locator('input[autocomplete="email"]');
    await emailField.fill(email);
    await emailField.press('Enter');
    const codeField = this.page.locator('input[autocomplete="one-time-code"]');
    await codeField.waitFor({ state: 'attached' });
    expect(this.inbox.listMessages(email).length).toBeGreaterThan(
      previousMessageCount,
    );
    await codeField.fill(this.inbox.findSignInCode(email)!);
    await codeField.waitFor({ state: 'detached' });
    await this.expectDeviceField('credentials').not.toBeNull();
  }

  /** Opens the notification shade, and returns its notifications. */
  async openNotifications(): Promise<Locator> {
    await this.setDeviceState({ isNotificationShadeOpen: true });
    return this.page
      .getByRole('region', { name: 'Phone notifications' })
      .getByRole('button');
  }

  /** Waits for the notification and taps it, which also launches a killed app. */
  async tapNotification(text: string | RegExp): Promise<void> {
    const notifications = await this.openNotifications();
    await notifications.filter({ hasText: text }).click();
  }

  /** Clicks `button`, and picks `filePaths` in the gallery that it opens. */
  async pickFromGallery(button: Locator, filePaths: string[]): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await button.click();
    await (await chooser).setFiles(filePaths);
  }

  /** Everything that the app wrote to AsyncStorage, as one JSON text. */
  async readAppStorage(): Promise<string> {
    const { origins } = await this.page
      .context()
      .storageState({ indexedDB: true });
    const databases = origins.flatMap(
      origin => (origin as { indexedDB?: { name: string }[] }).indexedDB ?? [],
    );
    return JSON.stringify(
      databases.filter(({ name }) => name === APP_DATABASE_NAME),
    );
  }

  listPhotoFileNames(): Promise<string[]> {
    return this.page.evaluate(async cacheName => {
      const requests = await (await caches.open(cacheName)).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(1));
    }, PHOTO_CACHE_NAME);
  }

  async deletePhotoFiles(): Promise<void> {
    await this.page.evaluate(name => caches.delete(name), PHOTO_CACHE_NAME);
  }
}
