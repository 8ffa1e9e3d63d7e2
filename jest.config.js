const path = require('node:path');

/** Jest runs CommonJS, so packages published only as ES modules are transformed. */
const ES_MODULE_PACKAGES = [
  'uuid',
  'request-filtering-agent',
  'mobx',
  '@exodus/bytes',
];
const REACT_NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  '@bugsnag/react-native',
  '@react-navigation',
  '@shopify/flash-list',
];

function ignoreDependenciesExcept(packageNames) {
  return [`node_modules/(?!(${packageNames.join('|')}))`];
}

/** Rules, the server, and the app's code below its screens: `*.test.js`. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{backend,client,dev,domain,faults}/**/*.test.js'],
  testPathIgnorePatterns: ['/node_modules/', '/client/src/adapters/'],
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', {targets: {node: 'current'}}]],
        plugins: ['babel-plugin-transform-import-meta'],
      },
    ],
  },
  transformIgnorePatterns: ignoreDependenciesExcept(ES_MODULE_PACKAGES),
};

/** Components and hooks (`*.test.jsx`), and the native adapters. */
const reactNativeProject = {
  displayName: 'react-native',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: [
    '<rootDir>/client/**/*.test.jsx',
    '<rootDir>/client/src/adapters/**/*.test.js',
  ],
  transform: {
    '\\.(js|jsx|mjs|ts|tsx)$': [
      'babel-jest',
      {configFile: path.join(__dirname, 'client/babel.config.js')},
    ],
  },
  transformIgnorePatterns: ignoreDependenciesExcept([
    ...ES_MODULE_PACKAGES,
    ...REACT_NATIVE_PACKAGES,
  ]),
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/client/jest.setup.js',
  ],
};

module.exports = {
  projects: [nodeProject, reactNativeProject],
  testTimeout: 60000,
};
