import {fileURLToPath} from 'node:url';
import {defineConfig} from '@playwright/test';
import {getChromiumLaunchOptions} from '../dev/preview/server/chromium.js';

function resolvePath(relativePath) {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig({
  testDir: resolvePath('.'),
  testIgnore: '**/screenshots/**',
  outputDir: resolvePath('../out/e2e'),
  globalSetup: resolvePath('support/buildPreviewOnce.js'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  retries: 0,
  timeout: 90000,
  expect: {timeout: 15000},
  reporter: 'list',
  use: {
    actionTimeout: 15000,
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-US',
    screenshot: 'only-on-failure',
    trace: 'off',
  },
});
