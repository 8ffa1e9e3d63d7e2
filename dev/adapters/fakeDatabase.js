import {
  assertSupportedStatement,
  toAndroidParameters,
} from './androidSqlite.js';

const QUERY = /^\s*(SELECT|WITH|EXPLAIN)\b/i;
const PRAGMA_ASSIGNMENT = /^\s*PRAGMA\s+(?!user_version)\w+\s*=/i;

function runStatement(database, sql, parameters) {
  const statement = database.prepare(sql);
  try {
    statement.bind(toAndroidParameters(sql, parameters));
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** sql.js throws strings, and errors of another realm under Jest. */
function toError(thrown) {
  return new Error(thrown.message ?? thrown);
}

/**
 * SQLite through sql.js. A database's bytes go to `storage` when it closes
 * and, if `isSavedOnCommit`, after each commit, so that a reload loses nothing.
 */
export function createFakeDatabase({
  deviceState,
  loadSqlJs,
  storage,
  isSavedOnCommit,
}) {
  const openConnections = new Map();

  async function open(name) {
    await openConnections.get(name)?.close();
    const {Database} = await loadSqlJs();
    const storageKey = `database:${name}`;
    const database = new Database(await storage.get(storageKey));
    const connectionPragmas = new Set();
    let isInTransaction = false;
    let isOpen = true;

    function save() {
      // export() reopens the file, which forgets the pragmas.
      const bytes = database.export();
      connectionPragmas.forEach(pragma => database.run(pragma));
      return storage.set(storageKey, bytes);
    }

    function trackConnectionState(sql) {
      if (/^\s*BEGIN\b/i.test(sql)) {
        isInTransaction = true;
      } else if (/^\s*(COMMIT|END|ROLLBACK)\b/i.test(sql)) {
        isInTransaction = false;
      } else if (PRAGMA_ASSIGNMENT.test(sql)) {
        connectionPragmas.delete(sql);
        connectionPragmas.add(sql);
      }
    }

    async function execute(sql, parameters = []) {
      await deviceState.waitWhileMatching('heldSqlPattern', sql);
      if (!isOpen) {
        throw new Error(`Database "${name}" is closed`);
      }
      if (deviceState.isMatching('failingSqlPattern', sql)) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      assertSupportedStatement(sql, parameters);
      let rows;
      try {
        rows = runStatement(database, sql, parameters);
      } catch (thrown) {
        throw toError(thrown);
      }
      trackConnectionState(sql);
      // A connection's pragma writes nothing, and succeeds on a damaged file.
      const isReadOnly = QUERY.test(sql) || PRAGMA_ASSIGNMENT.test(sql);
      if (isSavedOnCommit && !isInTransaction && !isReadOnly) {
        await save();
      }
      return rows;
    }

    async function close() {
      if (!isOpen) {
        return;
      }
      isOpen = false;
      openConnections.delete(name);
      if (isInTransaction) {
        database.run('ROLLBACK');
      }
      const saving = save();
      database.close();
      await saving;
    }

    openConnections.set(name, {execute, close});
    return {execute, close};
  }

  async function remove(name) {
    await openConnections.get(name)?.close();
    await storage.delete(`database:${name}`);
  }

  async function closeDatabases() {
    await Promise.all([...openConnections.values()].map(({close}) => close()));
  }

  async function listDatabaseNames() {
    const storedNames = [...(await storage.keys())]
      .filter(key => key.startsWith('database:'))
      .map(key => key.slice('database:'.length));
    return [...new Set([...storedNames, ...openConnections.keys()])];
  }

  /** Reads the one database that the app has open. */
  function queryDatabase(sql, parameters) {
    if (openConnections.size !== 1) {
      throw new Error(
        `Expected 1 open database, found ${openConnections.size}`,
      );
    }
    const [connection] = openConnections.values();
    return connection.execute(sql, parameters);
  }

  function readDatabaseFile(name) {
    return storage.get(`database:${name}`);
  }

  /** Damages the file by inverting every byte. A second call repairs it. */
  async function invertDatabaseFile(name) {
    await openConnections.get(name)?.close();
    const bytes = await readDatabaseFile(name);
    await storage.set(
      `database:${name}`,
      bytes.map(byte => 255 - byte),
    );
  }

  return {
    adapter: {open, remove},
    controls: {
      closeDatabases,
      invertDatabaseFile,
      listDatabaseNames,
      queryDatabase,
      readDatabaseFile,
    },
  };
}
