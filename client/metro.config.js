const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const WORKSPACE_ROOT = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // domain/ and the hoisted node_modules/ are outside this project's root.
  watchFolders: [WORKSPACE_ROOT],
});
