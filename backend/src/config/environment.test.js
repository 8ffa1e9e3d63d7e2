import {createTestEnvironment} from '../../../dev/testing/index.js';
import {readConfig} from './environment.js';

const {DATABASE_URL, ENCRYPTION_KEY} = createTestEnvironment(
  'postgres://127.0.0.1/routebook',
);

function readConfigWith(variables) {
  return readConfig({DATABASE_URL, ENCRYPTION_KEY, ...variables});
}

test('defaults to loopback, no trusted proxy and no allowed private host', () => {
  expect(readConfigWith({HOST: '', PORT: ''})).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    tls: null,
    trustProxy: false,
    accountingAllowedHosts: [],
  });
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'localhost:5432'],
  ['ENCRYPTION_KEY', undefined],
  ['ENCRYPTION_KEY', 'c2hvcnQ='],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['LOG_LEVEL', 'loud'],
  ['TLS_CERT_FILE', '/missing/certificate.pem'],
  ['TLS_KEY_FILE', '/missing/key.pem'],
  ['TRUST_PROXY', 'yes please'],
])('names %s when it is %s', (name, value) => {
  expect(() => readConfigWith({[name]: value})).toThrow(name);
});

test.each([
  {HOST: '0.0.0.0'},
  {HOST: '::'},
  {HOST: '127.example.com'},
  {HOST: '0.0.0.0', TRUST_PROXY: 'false'},
  {HOST: '0.0.0.0', TRUST_PROXY: '0'},
])('refuses to serve without TLS for %j', variables => {
  expect(() => readConfigWith(variables)).toThrow('traffic needs TLS');
});

test.each([
  ['true', 1],
  ['2', 2],
  ['10.0.0.0/8, loopback', ['10.0.0.0/8', 'loopback']],
])('allows a public HOST with TRUST_PROXY=%s', (TRUST_PROXY, expectedValue) => {
  const {trustProxy} = readConfigWith({HOST: '0.0.0.0', TRUST_PROXY});

  expect(trustProxy).toEqual(expectedValue);
});

test('splits the allowed accounting hosts', () => {
  const config = readConfigWith({
    ACCOUNTING_ALLOWED_HOSTS: 'ERP.local, 10.0.0.5,',
  });

  expect(config.accountingAllowedHosts).toEqual(['erp.local', '10.0.0.5']);
});
