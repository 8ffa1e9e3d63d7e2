import {randomBytes} from 'node:crypto';
import {connectClient} from '../../backend/src/config/database.js';
import {waitUntil} from './waitUntil.js';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@127.0.0.1:5432/postgres';

/** The PostgreSQL server in which development and tests create databases. */
export function getBaseDatabaseUrl() {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

async function runStatement(sql, parameters) {
  const client = await connectClient(getBaseDatabaseUrl());
  try {
    return await client.query(sql, parameters);
  } finally {
    await client.end();
  }
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name) {
  const {rowCount} = await runStatement(
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await runStatement(`CREATE DATABASE ${name}`);
  }
  const url = new URL(getBaseDatabaseUrl());
  url.pathname = name;
  return url.href;
}

/** Creates an empty database. Returns `{url, drop}`. */
export async function createTestDatabase() {
  const name = `routebook_test_${randomBytes(8).toString('hex')}`;
  return {
    url: await ensureDatabase(name),
    drop: () => runStatement(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}

/** Waits until a query in `database` waits for a lock. Returns its process id. */
export async function waitForBlockedQuery({database}) {
  const {pid} = await waitUntil(() =>
    database('pg_stat_activity')
      .where({
        wait_event_type: 'Lock',
        datname: database.raw('current_database()'),
      })
      .first('pid'),
  );
  return pid;
}
