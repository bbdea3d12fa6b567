import type { Page } from '@playwright/test';

import type { RootStackParamList } from '@/navigation/types';

import type { Account } from './accounts';

// Chromium's own line for a failed request, and Reanimated's note that the tests ask for reduced motion.
const EXPECTED_MESSAGE_PATTERN =
  /^Failed to load resource|^WebSocket connection to|^\[Reanimated] Reduced motion/;

/** The app running in one browser context, which plays the part of one phone. */
export class Preview {
  readonly consoleProblems: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) =>
      this.consoleProblems.push(error.stack || `${error.name}: ${error.message}`),
    );
    page.on('console', (message) => {
      const isProblem =
        ['error', 'warning'].includes(message.type()) && !EXPECTED_MESSAGE_PATTERN.test(message.text());
      if (isProblem) this.consoleProblems.push(message.text());
    });
  }

  /** Launches the app for the first time, signed in as `account` if given. `settings` are dev settings by key. */
  async launch(account?: Account, settings: Record<string, unknown> = {}): Promise<void> {
    const devSettings = Object.entries({ apiUrl: process.env.E2E_API_URL, isPanelHidden: true, ...settings });
    const entries: [string, unknown][] = devSettings.map(([key, value]) => [`dev/${key}`, value]);
    if (account) {
      entries.push([
        'standIn/secure/session',
        JSON.stringify({ userId: account.id, token: account.token, issuedAtMs: Date.now() }),
      ]);
    }
    await this.page.addInitScript((initialEntries) => {
      if (location.protocol === 'about:' || localStorage.length > 0) return;
      for (const [key, value] of initialEntries) localStorage.setItem(key, JSON.stringify(value));
    }, entries);
    await this.restart();
  }

  /** Terminates the app and launches it again. Storage is kept. */
  async restart(): Promise<void> {
    await this.page.goto(process.env.E2E_PREVIEW_URL!);
    await this.page.waitForFunction(() => globalThis.bluebellDev?.navigationRef.isReady());
  }

  async setDevSetting(key: string, value: unknown): Promise<void> {
    await this.page.evaluate((setting) => bluebellDev.settings.set(setting.key, setting.value), {
      key,
      value,
    });
  }

  /** Airplane mode also holds across `restart`, and blocks images, video and new sockets. */
  async setOnline(isOnline: boolean): Promise<void> {
    const apiPattern = `${process.env.E2E_API_URL}/**`;
    if (isOnline) {
      await this.page.unroute(apiPattern);
    } else {
      // Otherwise what is cached and what is queued would depend on which requests had finished.
      await this.page.evaluate(() => bluebellDev.waitUntilIdle());
      await this.page.route(apiPattern, (route) => route.abort('internetdisconnected'));
    }
    await this.setDevSetting('isOnline', isOnline);
  }

  /** Returns the arguments of the stand-in calls named `name` since the last launch. */
  listCalls<Argument>(name: string): Promise<Argument[]> {
    return this.page.evaluate(
      (callName) =>
        bluebellDev.calls.filter((call) => call.name === callName).map((call) => call.argument as Argument),
      name,
    );
  }

  async openTab(name: 'Today' | 'Plan' | 'Food' | 'Walk' | 'Community'): Promise<void> {
    await this.page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name }).click();
  }

  /** Opens a route directly, for set-up and screenshots. Journeys tap their way there. */
  async navigate<Name extends keyof RootStackParamList>(
    name: Name,
    params?: RootStackParamList[Name],
  ): Promise<void> {
    await this.page.waitForFunction(
      (routeName) => bluebellDev.navigationRef.getRootState()?.routeNames.includes(routeName),
      name as string,
    );
    await this.page.evaluate((payload) => bluebellDev.navigationRef.dispatch({ type: 'NAVIGATE', payload }), {
      name: name as string,
      params: params as object | undefined,
    });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  /** Finds text on the screen that is showing; screens behind it stay in the document. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }
}
