import {readFileSync} from 'node:fs';
import {isIPv4} from 'node:net';
import {z} from 'zod';
import {StartupError} from '../utils/StartupError.js';

const ENCRYPTION_KEY_BYTE_COUNT = 32;
const KEY_MESSAGE =
  'must be 32 bytes in base64; create one with `openssl rand -base64 32`';
const URL_MESSAGE = 'must be a URL such as postgres://user:password@host/name';
const PROXY_MESSAGE = 'must be the number of proxies, or their addresses';
const PORT_MESSAGE = 'must be an integer from 0 to 65535';

function splitList(text) {
  return text
    .split(',')
    .map(item => item.trim().toLowerCase())
    .filter(Boolean);
}

/** Returns a hop count, a list of proxy addresses, or false for no proxy. */
function parseTrustProxy(text) {
  // Express's own `true` would believe an address that any client can forge.
  const hopCount = {true: 1, false: 0}[text] ?? Number(text);
  return Number.isInteger(hopCount) ? hopCount || false : splitList(text);
}

const proxyAddressSchema = z.union(
  [
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
  ],
  PROXY_MESSAGE,
);

const trustProxySchema = z
  .string()
  .transform(parseTrustProxy)
  .pipe(
    z.union(
      [
        z.literal(false),
        z.int().positive(PROXY_MESSAGE),
        z.array(proxyAddressSchema).min(1, PROXY_MESSAGE),
      ],
      PROXY_MESSAGE,
    ),
  );

const databaseSchema = z.object({
  DATABASE_URL: z.string(URL_MESSAGE).regex(/^postgres(ql)?:\/\//, URL_MESSAGE),
});

const serverSchema = databaseSchema.extend({
  ENCRYPTION_KEY: z
    .base64(KEY_MESSAGE)
    .transform(text => Buffer.from(text, 'base64'))
    .refine(key => key.length === ENCRYPTION_KEY_BYTE_COUNT, KEY_MESSAGE),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .int(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65535, PORT_MESSAGE)
    .default(3000),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: trustProxySchema.default(false),
  ACCOUNTING_ALLOWED_HOSTS: z.string().transform(splitList).default([]),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

function parseEnvironment(schema, environment) {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value !== '',
  );
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `${issue.path[0]}: ${issue.message}`,
    );
    throw new StartupError(lines.join('\n'));
  }
  return result.data;
}

function readTlsFile(variables, name) {
  if (!variables[name]) {
    throw new StartupError('Set both TLS_CERT_FILE and TLS_KEY_FILE.');
  }
  try {
    return readFileSync(variables[name]);
  } catch (error) {
    throw new StartupError(`${name} cannot be read: ${error.message}`);
  }
}

function readTls(variables) {
  if (!variables.TLS_CERT_FILE && !variables.TLS_KEY_FILE) {
    return null;
  }
  return {
    cert: readTlsFile(variables, 'TLS_CERT_FILE'),
    key: readTlsFile(variables, 'TLS_KEY_FILE'),
  };
}

function isLoopbackHost(host) {
  return isIPv4(host)
    ? host.startsWith('127.')
    : host === 'localhost' || host === '::1';
}

export function readDatabaseUrl(environment) {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

/** Converts environment variables to the `config` that `startServer` takes. */
export function readConfig(environment) {
  const variables = parseEnvironment(serverSchema, environment);
  const tls = readTls(variables);
  if (!isLoopbackHost(variables.HOST) && !tls && !variables.TRUST_PROXY) {
    throw new StartupError(
      `HOST=${variables.HOST} is not a loopback address, so traffic needs TLS. ` +
        'Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a TLS proxy.',
    );
  }
  return {
    databaseUrl: variables.DATABASE_URL,
    encryptionKey: variables.ENCRYPTION_KEY,
    host: variables.HOST,
    port: variables.PORT,
    tls,
    trustProxy: variables.TRUST_PROXY,
    accountingAllowedHosts: variables.ACCOUNTING_ALLOWED_HOSTS,
    logLevel: variables.LOG_LEVEL,
  };
}
