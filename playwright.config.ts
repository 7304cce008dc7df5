import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './e2e/support/chromium';

/** A running preview to test. Without it, the preview is exported and served on PREVIEW_PORT. */
const PREVIEW_URL = process.env.PREVIEW_URL;
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8083';

export default defineConfig({
  globalSetup: './test/setup/prepareSampleCatalog.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 60_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'bench', testDir: 'bench', testMatch: '*.spec.ts' },
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts', testIgnore: 'screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.spec.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npm run preview:export && expo serve build/preview --port ${PREVIEW_PORT}`,
        port: Number(PREVIEW_PORT),
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' },
        timeout: 900_000,
      },
});
