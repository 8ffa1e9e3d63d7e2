const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const WORKSPACE_ROOT = path.resolve(__dirname, '..');
/** An optional dependency of react-native-sortables; its native code is not linked. */
const HAPTIC_FEEDBACK_PATTERN = /[\\/]react-native-haptic-feedback[\\/].*/;

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // domain/ and the hoisted node_modules/ are outside this project's root.
  watchFolders: [WORKSPACE_ROOT],
  resolver: {
    blockList: [defaultConfig.resolver.blockList, HAPTIC_FEEDBACK_PATTERN],
  },
});
