import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { appendFile, mkdir } from 'node:fs/promises';

import { listClippedText } from './clippedText';
import type { Preview } from './Preview';

export const SCREENSHOT_DIRECTORY = 'artifacts/screenshots';
export const CAPTURED_ROUTES_PATH = `${SCREENSHOT_DIRECTORY}/routes.txt`;

const SMALL_PHONE = { width: 360, height: 640, insets: { top: 24, bottom: 0 } };
const LARGE_PHONE = { width: 430, height: 932, insets: { top: 54, bottom: 34 } };
const CAPTURES = [
  { ...SMALL_PHONE, fontScale: 1, suffix: '360' },
  { ...SMALL_PHONE, fontScale: 2, suffix: '360-large-text' },
  { ...LARGE_PHONE, fontScale: 1, suffix: '430' },
];
const LAYOUT_DELAY_MS = 400;
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

/** Saves the current screen once per entry of `CAPTURES`, and checks its text, labels and contrast. */
export async function captureScreen({ page }: Preview, name: string): Promise<void> {
  await mkdir(SCREENSHOT_DIRECTORY, { recursive: true });
  const devtools = await page.context().newCDPSession(page);
  for (const { width, height, insets, fontScale, suffix } of CAPTURES) {
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await page.evaluate((scale) => bluebellDev.setFontScale(scale), fontScale);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.waitForFunction(() =>
      Array.from(document.images).every((image) => image.complete || image.loading === 'lazy'),
    );
    await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${name}-${suffix}.png` });
    expect.soft(await page.evaluate(listClippedText), `clipped text in ${name}-${suffix}`).toEqual([]);
  }

  const routeName = await page.evaluate(() => bluebellDev.navigationRef.getCurrentRoute()?.name);
  await appendFile(CAPTURED_ROUTES_PATH, `${routeName}\n`);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(ACCESSIBILITY_RULES)
    .analyze();
  const problems = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
  );
  expect.soft(problems, `accessibility of ${name}`).toEqual([]);
}
