import {createHash} from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import {createRequire} from 'node:module';
import {transformAsync} from '@babel/core';

const WORKLET_PATH =
  /(client\/src|node_modules\/react-native-(reanimated|worklets|gesture-handler|sortables))\/[^?]*\.jsx?$/;
const WORKLET_SOURCE =
  /worklet|reanimated|gesture-handler|useAnimated|useDerivedValue/i;
const CACHE_DIRECTORY = new URL(
  '../../../node_modules/.cache/preview-worklets/',
  import.meta.url,
);
const {version: WORKLETS_VERSION} = createRequire(import.meta.url)(
  'react-native-worklets/package.json',
);

async function transformWorklets(source, filename) {
  const {code, map} = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    parserOpts: {plugins: ['jsx']},
    plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
  });
  return {code, map};
}

/** Babel takes most of a build's time, so its results are kept between runs. */
async function transformWithCache(source, filename) {
  const cacheKey = createHash('sha256')
    .update([WORKLETS_VERSION, filename, source].join('\n'))
    .digest('hex');
  const cacheFile = new URL(cacheKey, CACHE_DIRECTORY);
  if (!existsSync(cacheFile)) {
    // The rename keeps a concurrent build from reading a partial file.
    const partialFile = new URL(`${cacheKey}.${process.pid}`, CACHE_DIRECTORY);
    const result = await transformWorklets(source, filename);
    mkdirSync(CACHE_DIRECTORY, {recursive: true});
    writeFileSync(partialFile, JSON.stringify(result));
    renameSync(partialFile, cacheFile);
  }
  return JSON.parse(readFileSync(cacheFile, 'utf8'));
}

/** Without this Babel plugin, animation and dragging silently do nothing. */
export function createWorkletsPlugin() {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: (source, id) =>
      WORKLET_PATH.test(id) && WORKLET_SOURCE.test(source)
        ? transformWithCache(source, id)
        : null,
  };
}
