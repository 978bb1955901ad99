import { expect, type Locator, type Page } from '@playwright/test';
import type { Language } from '@vieiro/common/languages';
import {
  DEFAULT_SWITCHES,
  SWITCHES_STORAGE_KEY,
  type LogEntry,
  type SimulatedPosition,
  type Switches,
} from '../../dev/preview/control';
import type { PermissionName, PermissionStatus } from '../../mobile/src/native/services';
import type { Settings } from '../../mobile/src/store/settingsSlice';
import { exposeStore } from './storeHook';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const SETTINGS_STORAGE_KEY = 'persist:vieiro';
const LAUNCH_TIMEOUT_MS = 60_000;

export interface OpenAppOptions {
  /** Defaults to English. */
  language?: Language;
  theme?: Settings['themeMode'];
  /** Applied after the content download, if there is one. */
  isOffline?: boolean;
  /** Also grants the location permission, unless `permissions` says otherwise. */
  position?: SimulatedPosition;
  permissions?: Partial<Switches['permissions']>;
  /** An ISO 8601 time with an offset. The phone's clock runs on from it. */
  time?: string;
  /** False is the state after "Skip, use online", on a cellular connection. Defaults to true. */
  hasContent?: boolean;
  /** True stops at the language picker, with nothing stored. */
  isFirstRun?: boolean;
  settings?: Partial<Settings>;
  switches?: Partial<Switches>;
}

/** One phone with the app open: its page, and the preview's switches. */
export class Phone {
  constructor(readonly page: Page) {}

  async setSwitches(changes: Partial<Switches>): Promise<void> {
    await this.page.evaluate((values) => window.vieiroPreview.setSwitches(values), changes);
  }

  setNetwork(network: Switches['network']): Promise<void> {
    return this.setSwitches({ network });
  }

  setPosition(position: SimulatedPosition | null): Promise<void> {
    return this.setSwitches({ position });
  }

  setTime(isoTime: string): Promise<void> {
    return this.setSwitches({ clockOffsetMs: Date.parse(isoTime) - Date.now() });
  }

  async setPermission(name: PermissionName, status: PermissionStatus): Promise<void> {
    const { permissions } = await this.page.evaluate(() => window.vieiroPreview.getSwitches());
    await this.setSwitches({ permissions: { ...permissions, [name]: status } });
  }

  /** Changes the app's settings without leaving the current screen. */
  async updateSettings(changes: Partial<Settings>): Promise<void> {
    await this.page.evaluate((payload) => {
      window.vieiroStore.dispatch({ type: 'settings/updateSettings', payload });
    }, changes);
  }

  getLog(): Promise<LogEntry[]> {
    return this.page.evaluate(() => window.vieiroPreview.getLog());
  }

  async listOpenedUrls(): Promise<string[]> {
    return (await this.getLog()).flatMap((entry) => (entry.kind === 'link' ? [entry.url] : []));
  }

  async pressNotification(notificationId: string): Promise<void> {
    await this.page.evaluate((id) => window.vieiroPreview.pressNotification(id), notificationId);
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Presses `button`, which opens the camera or the gallery, and answers with the files. */
  async pickPhotos(button: Locator, filePaths: string[]): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      button.click(),
    ]);
    await fileChooser.setFiles(filePaths);
  }

  /** Kills the app and launches it again. */
  async relaunch(): Promise<void> {
    await this.page.reload();
    await this.waitUntilStarted();
  }

  async resetInstall(): Promise<void> {
    await Promise.all([
      this.page.waitForEvent('load'),
      this.page.evaluate(() => void window.vieiroPreview.resetInstall()),
    ]);
    await this.waitUntilStarted();
  }

  async waitUntilStarted(): Promise<void> {
    await this.page.waitForFunction(() => 'vieiroPreview' in window, null, {
      timeout: LAUNCH_TIMEOUT_MS,
    });
  }
}

function createInitialStorage(options: OpenAppOptions): Record<string, string> {
  const { language = 'en', theme = 'system', hasContent = true, position = null, time } = options;
  const switches: Partial<Switches> = {
    position,
    permissions: {
      ...DEFAULT_SWITCHES.permissions,
      ...(position && { location: 'granted' }),
      ...options.permissions,
    },
    clockOffsetMs: time ? Date.parse(time) - Date.now() : 0,
    // On Wi-Fi the app would download the content by itself.
    ...(!hasContent && { network: 'cellular' }),
    ...options.switches,
    ...(options.isOffline && (!hasContent || options.isFirstRun) && { network: 'offline' }),
  };
  const settings: Partial<Settings> = {
    lang: language,
    themeMode: theme,
    isOnboarded: !hasContent,
    ...options.settings,
  };
  return {
    [SWITCHES_STORAGE_KEY]: JSON.stringify(switches),
    ...(!options.isFirstRun && {
      [SETTINGS_STORAGE_KEY]: JSON.stringify({ settings: JSON.stringify(settings) }),
    }),
  };
}

export async function launchApp(page: Page, options: OpenAppOptions): Promise<Phone> {
  await page.addInitScript(exposeStore);
  await page.addInitScript(
    ({ items, markerKey }) => {
      if (localStorage.getItem(markerKey) !== null) return;
      Object.entries(items).forEach(([key, value]) => localStorage.setItem(key, value));
    },
    { items: createInitialStorage(options), markerKey: SWITCHES_STORAGE_KEY },
  );
  await page.goto('/');
  const phone = new Phone(page);
  await phone.waitUntilStarted();
  if (!options.isFirstRun) {
    await expect(page.getByRole('tab').first()).toBeVisible({ timeout: LAUNCH_TIMEOUT_MS });
  }
  if (options.isOffline) await phone.setNetwork('offline');
  return phone;
}
