import { defineConfig } from '@playwright/test';
import which from 'which';

const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');

export default defineConfig({
  globalSetup: './e2e/support/startServers.ts',
  outputDir: './artifacts/e2e',
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKERS ?? 2),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    permissions: ['camera'],
    launchOptions: {
      executablePath,
      args: ['--use-fake-device-for-media-stream', '--autoplay-policy=no-user-gesture-required'],
    },
  },
  projects: [
    {
      name: 'e2e',
      testDir: './e2e',
      testMatch: '*.spec.ts',
      testIgnore: process.env.MEAL_PHOTO_DIRECTORY ? [] : 'realAnalyser.spec.ts',
    },
    {
      name: 'screenshots',
      testDir: './e2e/screenshots',
      testMatch: '*.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
    {
      name: 'route-coverage',
      testDir: './e2e/support',
      testMatch: 'routeCoverage.ts',
      dependencies: ['screenshots'],
    },
  ],
});
