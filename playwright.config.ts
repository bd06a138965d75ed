import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { PHONE, chromiumOptions } from './dev/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const previewUrl = `http://127.0.0.1:${port}`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: availableParallelism(),
  reporter: 'dot',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE,
    // APP_URL points the tests at a running dev server.
    baseURL: process.env.APP_URL ?? previewUrl,
    locale: 'en-GB',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      timeout: 600_000,
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: process.env.APP_URL
    ? undefined
    : { command: `npx sirv dev/dist --quiet --host 127.0.0.1 --port ${port}`, url: previewUrl },
});
