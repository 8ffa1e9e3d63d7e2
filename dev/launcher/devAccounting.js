import {startMockAccounting} from '../mockAccounting/startMockAccounting.js';

/** Long enough to see an order in the status "sent". */
const PENDING_MS = 1500;
const SETTINGS_BY_BEHAVIOR = {
  accept: {behavior: 'accept'},
  refuse: {behavior: 'refuse'},
  timeout: {behavior: 'timeoutBeforeStoring'},
};

/**
 * Starts the mock accounting with its state in the development database, so the
 * two are kept and dropped together. `hasMoved` tells that the company is not
 * connected to this address yet; call `saveState` once it is.
 */
export async function startDevAccounting(database, {port, catalog}) {
  await database.raw(`CREATE TABLE IF NOT EXISTS "mockAccounting" (
    id integer PRIMARY KEY, port integer NOT NULL, state json NOT NULL)`);
  const savedRow = await database('mockAccounting').first();
  let lastSave = Promise.resolve();

  function saveState() {
    lastSave = lastSave.then(() =>
      database('mockAccounting')
        .insert({id: 1, port, state: JSON.stringify(accounting.getState())})
        .onConflict('id')
        .merge()
        .catch(error =>
          console.error('Cannot save the mock accounting:', error.message),
        ),
    );
    return lastSave;
  }

  const accounting = await startMockAccounting({
    port,
    catalog,
    savedState: savedRow?.state,
    pendingMs: PENDING_MS,
    onChange: saveState,
  });

  return {
    connection: accounting.connection,
    hasMoved: savedRow?.port !== port,
    saveState,
    setBehavior: behavior =>
      accounting.configure(SETTINGS_BY_BEHAVIOR[behavior]),
    async close() {
      await accounting.close();
      await lastSave;
    },
  };
}
