const javascript = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

const TEST_FILES = [
  '**/*.test.{js,jsx}',
  '**/*.contract.js',
  '**/jest.setup.js',
];

/** Each layer may import only the layers after it. */
const CLIENT_LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'models',
  'services',
  'repositories',
];
const BACKEND_LAYERS = [
  'routes',
  ['controllers', 'commands', 'jobs', 'realtime'],
  'middleware',
  'services',
  ['models', 'accounting'],
  ['config', 'utils'],
];

function createLayerZones(sourceDirectory, layers) {
  const directories = layers.map(layer =>
    [layer].flat().map(name => `${sourceDirectory}/${name}`),
  );
  return directories.slice(1).map((target, index) => ({
    target,
    from: directories.slice(0, index + 1).flat(),
  }));
}

const IMPORT_ZONES = [
  ...createLayerZones('client/src', CLIENT_LAYERS),
  ...createLayerZones('backend/src', BACKEND_LAYERS),
  {
    target: ['components', 'constants', 'locales', 'utils'].map(
      name => `client/src/${name}`,
    ),
    from: CLIENT_LAYERS.map(layer => `client/src/${layer}`),
  },
  {target: 'client/src/screens', from: 'client/src/repositories'},
  {
    target: ['models', 'services', 'repositories'].map(
      name => `client/src/${name}`,
    ),
    from: 'client/src/components',
  },
  {
    target: ['client/src/!(adapters)/**', 'client/src/*.jsx'],
    from: 'client/src/adapters',
  },
  {target: 'backend/src/routes', from: 'backend/src/services'},
  {
    target: ['routes', 'controllers', 'accounting'].map(
      name => `backend/src/${name}`,
    ),
    from: 'backend/src/models',
  },
  {target: 'backend/src/models', from: 'backend/src/accounting'},
  {target: 'domain', from: ['backend', 'client']},
  {target: 'client', from: 'backend'},
  {target: 'backend', from: 'client'},
  {
    target: ['backend', 'client', 'domain'],
    from: ['bench', 'dev', 'e2e', 'faults'],
  },
];

const HERMES_MESSAGE = 'Hermes does not implement it.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...[
      'structuredClone',
      'TextDecoder',
      'crypto',
      'Buffer',
      'document',
      'window',
    ].map(name => ({name, message: HERMES_MESSAGE})),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      {property: 'toSorted'},
      {object: 'Object', property: 'groupBy'},
      {object: 'Map', property: 'groupBy'},
      {object: 'Intl', property: 'DisplayNames'},
      {object: 'Intl', property: 'ListFormat'},
      {object: 'Intl', property: 'RelativeTimeFormat'},
      {object: 'Intl', property: 'Segmenter'},
    ].map(restriction => ({...restriction, message: HERMES_MESSAGE})),
  ],
};

module.exports = [
  {ignores: ['out/', 'client/android/', 'client/ios/', 'client/vendor/']},
  javascript.configs.recommended,
  ...reactNativeConfig,
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: {
      parserOptions: {
        requireConfigFile: false,
        babelOptions: {configFile: false, parserOpts: {plugins: ['jsx']}},
      },
    },
    plugins: {import: importPlugin},
    settings: {
      'import/resolver': {node: {extensions: ['.js', '.jsx']}},
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
    },
    rules: {
      curly: 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-restricted-paths': [
        'error',
        {basePath: __dirname, zones: IMPORT_ZONES},
      ],
      // The zones do not see a workspace that is imported by its package name.
      'no-restricted-imports': [
        'error',
        {patterns: ['@routebook/*', '!@routebook/domain']},
      ],
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['{backend,bench,dev,e2e,faults}/**', ...TEST_FILES],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['{dev,e2e}/**'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: ['{client,domain}/**'],
    ignores: TEST_FILES,
    rules: {...HERMES_RULES, 'no-console': 'error'},
  },
  {
    files: TEST_FILES,
    languageOptions: {globals: globals.jest},
    rules: {'import/no-restricted-paths': 'off'},
  },
];
