import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/scripts/chromium';

const SCREENSHOT_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const BACK_OFFICE_VIEWPORTS = [
  { width: 768, height: 1024 },
  { width: 1440, height: 900 },
];
const BACK_OFFICE_SCREENS = 'backOffice.screens.ts';

// Workers load this file again and inherit the variable, so one run shares one output directory.
process.env.E2E_RUN_ID ??= `${Date.now()}-${process.pid}`;

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-KE',
    timezoneId: 'Africa/Nairobi',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    ...SCREENSHOT_VIEWPORTS.map((viewport) => ({
      name: `screenshots-${viewport.width}`,
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      testIgnore: BACK_OFFICE_SCREENS,
      use: { viewport },
    })),
    ...BACK_OFFICE_VIEWPORTS.map((viewport) => ({
      name: `screenshots-${viewport.width}`,
      testDir: 'e2e/screenshots',
      testMatch: BACK_OFFICE_SCREENS,
      use: { viewport },
    })),
  ],
});
