import {fileURLToPath} from 'node:url';
import react from '@vitejs/plugin-react';
import {PREVIEW_BASE_PATH} from '../paths.js';
import {createWorkletsPlugin} from './workletsPlugin.js';

const SOURCE_EXTENSIONS = ['.mjs', '.js', '.jsx', '.ts', '.tsx'];
/** Libraries ship their browser code in `.web` files. */
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
const MODULE_TYPES = {'.js': 'jsx'};

export function createViteConfig({
  isDevelopment,
  buildDirectory,
  plugins = [],
}) {
  return {
    configFile: false,
    root: fileURLToPath(new URL('..', import.meta.url)),
    base: PREVIEW_BASE_PATH,
    logLevel: isDevelopment ? 'warn' : 'error',
    plugins: [createWorkletsPlugin(), react(), ...plugins],
    define: {global: 'globalThis', __DEV__: JSON.stringify(isDevelopment)},
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        moduleTypes: MODULE_TYPES,
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      outDir: buildDirectory,
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {moduleTypes: MODULE_TYPES},
    },
  };
}
