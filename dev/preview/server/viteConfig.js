import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {PREVIEW_BASE_PATH} from '../paths.js';

const SOURCE_EXTENSIONS = ['.mjs', '.js', '.jsx', '.ts', '.tsx'];
/** Libraries ship their browser code in `.web` files. */
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
const MODULE_TYPES = {'.js': 'jsx'};
const WORKLET_PATH =
  /(client\/src|node_modules\/react-native-(reanimated|worklets|gesture-handler|sortables))\/[^?]*\.jsx?$/;
const WORKLET_SOURCE =
  /worklet|reanimated|gesture-handler|useAnimated|useDerivedValue/i;

/** Without this Babel plugin, animation and dragging silently do nothing. */
function createWorkletsPlugin() {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(source, id) {
      if (!WORKLET_PATH.test(id) || !WORKLET_SOURCE.test(source)) {
        return null;
      }
      const {code, map} = await transformAsync(source, {
        filename: id,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {plugins: ['jsx']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code, map};
    },
  };
}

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
