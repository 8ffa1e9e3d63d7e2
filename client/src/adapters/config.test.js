import {createConfig} from './config';

afterEach(() => jest.restoreAllMocks());

test('a debug build defaults to the dev server over cleartext', () => {
  expect(createConfig()).toMatchObject({
    defaultServerUrl: 'http://localhost:3000',
    isCleartextAllowed: true,
  });
});

test('a release build has no default server and no cleartext', () => {
  jest.replaceProperty(global, '__DEV__', false);
  expect(createConfig()).toMatchObject({
    defaultServerUrl: null,
    isCleartextAllowed: false,
  });
});
