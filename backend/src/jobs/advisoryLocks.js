import pg from 'pg';
import {getConnectionOptions} from '../config/database.js';

/** PostgreSQL frees the locks of an unreachable machine after about 25 s. */
const KEEPALIVE_SQL = `SET tcp_keepalives_idle = 10;
  SET tcp_keepalives_interval = 5;
  SET tcp_keepalives_count = 3`;

/**
 * Exclusive locks across server instances. One connection holds all the locks
 * of this instance, so a slow accounting system occupies no pooled connection,
 * and a crash frees them at once.
 */
export function createAdvisoryLocks({databaseUrl, logger}) {
  // PostgreSQL grants a session its own lock again, so it is tracked here too.
  const controllersByLockName = new Map();
  let currentSession = null;
  let isClosed = false;

  function openSession() {
    const client = new pg.Client(getConnectionOptions(databaseUrl));
    let isOpen = true;
    let lastQuery = client.connect().then(() => client.query(KEEPALIVE_SQL));

    function closeSession(error) {
      if (isOpen) {
        isOpen = false;
        currentSession = null;
        controllersByLockName.forEach(controller => controller.abort(error));
      }
      return client.end();
    }

    /** Runs one query at a time. A failure ends the session and its locks. */
    async function callLockFunction(functionName, lockName) {
      lastQuery = lastQuery.then(() =>
        client.query(`SELECT ${functionName}(hashtextextended($1, 0)) AS ok`, [
          lockName,
        ]),
      );
      try {
        return (await lastQuery).rows[0].ok;
      } catch (error) {
        await closeSession(error);
        throw error;
      }
    }

    client.on('error', error => {
      logger.warn({err: error}, 'The advisory lock connection failed');
      closeSession(error);
    });
    return {callLockFunction, closeSession};
  }

  /**
   * Runs `work(signal)` unless `lockName` is held, and tells whether it ran.
   * `signal` aborts if the lock is lost.
   */
  async function tryWithLock(lockName, work) {
    if (isClosed || controllersByLockName.has(lockName)) {
      return false;
    }
    const controller = new AbortController();
    const {signal} = controller;
    controllersByLockName.set(lockName, controller);
    try {
      currentSession ??= openSession();
      const {callLockFunction} = currentSession;
      if (!(await callLockFunction('pg_try_advisory_lock', lockName))) {
        return false;
      }
      try {
        await work(signal);
      } finally {
        if (!signal.aborted) {
          await callLockFunction('pg_advisory_unlock', lockName);
        }
      }
      return true;
    } finally {
      controllersByLockName.delete(lockName);
    }
  }

  async function close() {
    isClosed = true;
    await currentSession?.closeSession();
  }

  return {tryWithLock, close};
}
