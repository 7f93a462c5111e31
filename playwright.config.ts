import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/findChromium.mts';

const VITE_CONFIG = '--config dev/vite.config.mts';

// Playwright exports the named group as E2E_BASE_URL, which each worker reads
// when it loads this file.
const productionServer = {
  command: `npx vite build ${VITE_CONFIG} && npx vite preview ${VITE_CONFIG} --port 0`,
  wait: { stdout: /Local:\s+(?<e2e_base_url>http:\S+)/ },
  env: { NO_COLOR: '1', FORCE_COLOR: '0' },
  timeout: 600_000,
};

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Timeouts are sized for two busy cores; no test measures speed.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.E2E_BASE_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: process.env.E2E_BASE_URL ? undefined : productionServer,
});
