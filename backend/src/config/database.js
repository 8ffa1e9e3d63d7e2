import {runMigrations} from 'graphile-worker';
import knex from 'knex';
import pg from 'pg';
import {migrationSource} from '../../migrations/index.js';
import {StartupError} from '../utils/StartupError.js';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 5000;
const ACQUIRE_TIMEOUT_MS = 20000;
/** Frees a company's lock when its holder's host disappears. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60000;
const MIGRATION_LOCK_KEY = 1;

/** A calendar date stays a string, so that no time zone shifts it. */
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, text => text);
types.setTypeParser(pg.types.builtins.INT8, Number);

export function getConnectionOptions(databaseUrl) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    types,
  };
}

/** Returns a knex instance. It connects on the first query. */
export function createDatabase(databaseUrl, logger) {
  const logMessage = message => logger.debug(String(message));
  return knex({
    client: 'pg',
    connection: {
      ...getConnectionOptions(databaseUrl),
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    },
    pool: {min: 0, max: POOL_SIZE},
    acquireConnectionTimeout: ACQUIRE_TIMEOUT_MS,
    // Keeps bound values out of error messages, and so out of the log.
    compileSqlOnError: false,
    log: {warn: logMessage, error: logMessage},
  });
}

/** Returns a connected pg client, or throws a message that names the address. */
export async function connectClient(databaseUrl) {
  const client = new pg.Client(getConnectionOptions(databaseUrl));
  try {
    await client.connect();
  } catch (error) {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}/${client.database} ` +
        `(${error.message || error.code}). ` +
        'Start PostgreSQL, or set DATABASE_URL to a database that exists.',
    );
  }
  return client;
}

/**
 * Applies pending migrations. Instances that start together wait on an
 * advisory lock, which a crash frees.
 */
export async function migrateDatabase(database, databaseUrl) {
  const lockClient = await connectClient(databaseUrl);
  // Unhandled, a lost connection would crash the process. The migration's own
  // queries report it.
  lockClient.on('error', () => {});
  try {
    await lockClient.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    await database.migrate.latest({migrationSource});
    await runMigrations({connectionString: databaseUrl});
  } finally {
    await lockClient.end();
  }
}
