import {
  findDevelopmentSources,
  findDuplicateReact,
  findForbiddenStrings,
} from './bundleChecks.js';

const PRODUCTION_SOURCES = [
  '__prelude__',
  '/repo/client/index.js',
  '/repo/domain/src/index.js',
  '/repo/node_modules/react/index.js',
  '/repo/node_modules/@bugsnag/react/dev/index.js',
];

test('accepts production sources', () => {
  expect(findDevelopmentSources(PRODUCTION_SOURCES, '/repo')).toEqual([]);
});

test.each(['dev/adapters/index.js', 'backend/src/app.js'])(
  'reports %s',
  source => {
    expect(
      findDevelopmentSources(
        [...PRODUCTION_SOURCES, `/repo/${source}`],
        '/repo',
      ),
    ).toEqual([expect.stringContaining(source)]);
  },
);

test('accepts one copy of React', () => {
  expect(findDuplicateReact(PRODUCTION_SOURCES)).toEqual([]);
});

test('reports a second copy of React', () => {
  expect(
    findDuplicateReact([
      ...PRODUCTION_SOURCES,
      '/repo/client/node_modules/react/index.js',
    ]),
  ).toEqual([expect.stringContaining('/repo/client/node_modules/react')]);
});

test('reports only the forbidden strings that occur in the code', () => {
  expect(
    findForbiddenStrings('signIn("dana@example.com")', [
      'dana@example.com',
      'omar@example.com',
    ]),
  ).toEqual([expect.stringContaining('dana@example.com')]);
});
