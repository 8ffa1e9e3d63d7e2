import {execFile, spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {StartupError} from '../../backend/src/utils/StartupError.js';
import {createTestDatabase} from '../testing/testDatabase.js';
import {waitUntil} from '../testing/waitUntil.js';
import {seedTryton} from './seedTryton.js';
import {ADMIN_CREDENTIALS} from './trytonAdmin.js';

const START_TIMEOUT_MS = 60 * 1000;
const MODULES = ['sale', 'sale_credit_limit'];
const INSTALL_MESSAGE = `Tryton 6.0 with the modules ${MODULES.join(' and ')} is required. On Debian 12:
  apt-get install --no-install-recommends tryton-server tryton-modules-sale tryton-modules-sale-credit-limit python3-psycopg2`;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await promisify(server.close.bind(server))();
  return port;
}

async function writeConfigFile({directory, databaseUrl, port}) {
  const {username, password, host} = databaseUrl;
  const configFile = path.join(directory, 'trytond.conf');
  const lines = [
    '[database]',
    `uri = postgresql://${username}:${password}@${host}/`,
    `path = ${directory}`,
    '[web]',
    `listen = 127.0.0.1:${port}`,
  ];
  await writeFile(configFile, lines.join('\n'));
  return configFile;
}

async function activateModules({directory, commonArguments, signal}) {
  const passwordFile = path.join(directory, 'admin-password');
  await writeFile(passwordFile, ADMIN_CREDENTIALS.password);
  await promisify(execFile)(
    'trytond-admin',
    [
      ...commonArguments,
      '--email=',
      '--activate-dependencies',
      '-u',
      ...MODULES,
    ],
    {env: {...process.env, TRYTONPASSFILE: passwordFile}, signal},
  );
}

/**
 * Starts a seeded Tryton on loopback and a throwaway database, calls
 * `run(endpoint)`, and removes both. Aborting `signal` ends the set-up early.
 */
export async function withTryton(run, signal) {
  if (spawnSync('trytond', ['--version']).status !== 0) {
    throw new StartupError(INSTALL_MESSAGE);
  }
  const database = await createTestDatabase();
  const directory = await mkdtemp(path.join(tmpdir(), 'routebook-tryton-'));
  let server;
  try {
    const databaseUrl = new URL(database.url);
    const databaseName = databaseUrl.pathname.slice(1);
    const port = await findFreePort();
    const configFile = await writeConfigFile({directory, databaseUrl, port});
    const commonArguments = ['-c', configFile, '-d', databaseName];
    console.log('Creating a Tryton database; this takes about two minutes.');
    await activateModules({directory, commonArguments, signal});

    server = spawn('trytond', commonArguments, {stdio: 'ignore'});
    const endpoint = `http://127.0.0.1:${port}/${databaseName}`;
    await waitUntil(() => fetch(endpoint).catch(() => null), START_TIMEOUT_MS);
    await seedTryton(endpoint);
    return await run(endpoint);
  } finally {
    if (server?.kill()) {
      await once(server, 'exit');
    }
    await database.drop();
    await rm(directory, {recursive: true});
  }
}
