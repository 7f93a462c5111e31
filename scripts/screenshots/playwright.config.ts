import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  testMatch: 'capture.ts',
  webServer: testConfig.webServer && { ...testConfig.webServer, cwd: '../..' },
});
