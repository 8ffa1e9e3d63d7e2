import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {createDatabase} from '../../backend/src/config/database.js';
import {readConfig} from '../../backend/src/config/environment.js';
import {createLogger} from '../../backend/src/config/logger.js';
import {finishRestore} from '../../backend/src/services/recovery/restoreService.js';
import {startServer} from '../../backend/src/startServer.js';
import {
  createTestDatabase,
  createTestEnvironment,
  ensureDatabase,
} from '../../dev/testing/index.js';

const runProgram = promisify(execFile);

/** The real server at a fixed address, with the steps of the restore procedure. */
export async function startRestorableServer() {
  const testDatabase = await createTestDatabase();
  const {url: databaseUrl} = testDatabase;
  const config = readConfig(createTestEnvironment(databaseUrl));
  let instance = await startServer(config);
  config.port = Number(new URL(instance.url).port);
  const database = createDatabase(databaseUrl, createLogger(config));

  async function createBackup() {
    const {stdout} = await runProgram(
      'pg_dump',
      ['--format=custom', databaseUrl],
      {encoding: 'buffer', maxBuffer: Infinity},
    );
    return stdout;
  }

  /** Stops the server and replaces its database with `backup`. */
  async function loadBackup(backup) {
    await instance.stop();
    await testDatabase.drop();
    await ensureDatabase(new URL(databaseUrl).pathname.slice(1));
    const run = runProgram('pg_restore', [
      '--single-transaction',
      '--no-owner',
      `--dbname=${databaseUrl}`,
    ]);
    run.child.stdin.end(backup);
    await run;
  }

  async function start() {
    instance = await startServer(config);
  }

  return {
    url: instance.url,
    config,
    database,
    createBackup,
    loadBackup,
    start,
    async restore(backup) {
      await loadBackup(backup);
      await finishRestore({database});
      await start();
    },
    async stop() {
      await instance.stop();
      await database.destroy();
      await testDatabase.drop();
    },
  };
}

/** A restore ends every session, so each phone asks for its user's password. */
export async function signInAgain(phone, {password}) {
  phone.controls.setOnline(true);
  await phone.sessionStore.confirmPassword(password);
}
