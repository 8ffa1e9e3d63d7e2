import {parseServerUrl} from './serverUrl';

const RELEASE = {isCleartextAllowed: false};

test.each([
  [' Orders.Example.com ', 'https://orders.example.com'],
  ['HTTPS://example.com:8443/', 'https://example.com:8443'],
  ['example.com/routebook/', 'https://example.com/routebook'],
])('reads %p as %p', (address, expectedUrl) => {
  expect(parseServerUrl(address, RELEASE)).toBe(expectedUrl);
});

test.each([
  ['', 'INVALID_SERVER_ADDRESS'],
  ['name@example.com', 'INVALID_SERVER_ADDRESS'],
  ['ftp://example.com', 'INVALID_SERVER_ADDRESS'],
  ['HTTP://example.com', 'INSECURE_SERVER_ADDRESS'],
])('a release build refuses %p with %s', (address, code) => {
  expect(() => parseServerUrl(address, RELEASE)).toThrow(
    expect.objectContaining({code}),
  );
});

test('a debug build allows plain HTTP', () => {
  expect(
    parseServerUrl('http://localhost:3000', {isCleartextAllowed: true}),
  ).toBe('http://localhost:3000');
});
