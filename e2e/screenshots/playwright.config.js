import {fileURLToPath} from 'node:url';
import {defineConfig} from '@playwright/test';
import e2eConfig from '../playwright.config.js';

export default defineConfig(e2eConfig, {
  testDir: fileURLToPath(new URL('.', import.meta.url)),
  testIgnore: [],
  outputDir: fileURLToPath(
    new URL('../../out/screenshot-failures', import.meta.url),
  ),
  timeout: 300000,
  use: {deviceScaleFactor: 2},
});
