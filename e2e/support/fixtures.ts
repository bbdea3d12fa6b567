import { test as baseTest, expect } from '@playwright/test';

import { Preview } from './Preview';

interface Fixtures {
  app: Preview;
  /** Another phone, with its own storage. */
  secondApp: Preview;
}

/** Every test also fails when a screen logs an error or a warning. */
export const test = baseTest.extend<Fixtures>({
  app: async ({ page }, provide) => {
    const app = new Preview(page);
    await provide(app);
    expect(app.consoleProblems).toEqual([]);
  },
  secondApp: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const app = new Preview(await context.newPage());
    await provide(app);
    await context.close();
    expect(app.consoleProblems).toEqual([]);
  },
});

export { expect };
