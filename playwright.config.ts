import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium';

const port = process.env.E2E_PORT || '8082';
const url = `http://localhost:${port}`;
const inCi = Boolean(process.env.CI);

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: inCi,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: url,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npm run preview',
    env: { PORT: port },
    url,
    reuseExistingServer: !inCi,
    timeout: 300_000,
  },
});
