import SQLite from 'react-native-sqlite-storage';

/** On iOS, `default` is Library/LocalDatabase, which is excluded from backups. */
const LOCATION = 'default';

/**
 * Uses the library's callbacks, because its promise mode resolves
 * `openDatabase` before the file is open and drops the failure.
 * The library fails with an Error, `{message}`, a string or nothing.
 */
function callLibrary(operation, start) {
  return new Promise((resolve, reject) => {
    start(resolve, failure =>
      reject(
        new Error(`SQLite ${operation} failed: ${failure?.message ?? failure}`),
      ),
    );
  });
}

function createConnection(name, handle) {
  let isClosed = false;

  return {
    async execute(sql, parameters = []) {
      // The library would queue the statement and never call back.
      if (isClosed) {
        throw new Error(`Database "${name}" is closed`);
      }
      const result = await callLibrary('execute', (onSuccess, onFailure) =>
        handle.executeSql(sql, parameters, onSuccess, onFailure),
      );
      return result.rows.raw();
    },

    async close() {
      if (isClosed) {
        return;
      }
      await callLibrary('close', (onSuccess, onFailure) =>
        handle.close(onSuccess, onFailure),
      );
      isClosed = true;
    },
  };
}

async function open(name) {
  const handle = await callLibrary('open', (onSuccess, onFailure) =>
    SQLite.openDatabase({name, location: LOCATION}, onSuccess, onFailure),
  );
  const connection = createConnection(name, handle);
  // In WAL mode the platforms default to NORMAL, which can lose a commit on power loss.
  await connection.execute('PRAGMA synchronous = FULL');
  return connection;
}

/** Opens the file first: the library fails on a missing file, and a damaged one must stay. */
async function remove(name) {
  const connection = await open(name);
  await connection.close();
  await callLibrary('delete', (onSuccess, onFailure) =>
    SQLite.deleteDatabase({name, location: LOCATION}, onSuccess, onFailure),
  );
}

export const database = {open, remove};
