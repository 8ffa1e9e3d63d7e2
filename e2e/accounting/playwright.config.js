import {fileURLToPath} from 'node:url';
import baseConfig from '../playwright.config.js';

/** The app against a real accounting system; each project needs its system. */
export default {
  ...baseConfig,
  testDir: fileURLToPath(new URL('.', import.meta.url)),
  testMatch: '*.journey.js',
  outputDir: `${baseConfig.outputDir}-accounting`,
  workers: 1,
  expect: {timeout: 30000},
  projects: [{name: 'tryton'}, {name: 'dolibarr'}],
};
