import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const PORT = 4173;
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: process.env.CI ? 'list' : 'dot',
  use: {
    baseURL,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'America/Mexico_City',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `sirv dev/dist --single --dev --quiet --host 127.0.0.1 --port ${PORT}`,
    url: baseURL,
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: 'screens.ts' },
  ],
});
