import initSqlJs from 'sql.js';
import WebSocket from 'ws';
import {createFakeDevice} from './createFakeDevice.js';

/**
 * The fake phone for tests in Node. Returns `{adapters, controls}`. `options`
 * holds `config` and initial values for the keys of deviceState.js. Using the
 * same adapters after `controls.closeDatabases()` is an app restart.
 */
export function createFakeAdapters(options) {
  return createFakeDevice(
    {
      storage: new Map(),
      isSavedOnCommit: false,
      loadSqlJs: initSqlJs,
      openSocket: (url, token) =>
        new WebSocket(url, {headers: {Authorization: `Bearer ${token}`}}),
      // Tests in Node read the `html` of a shared PDF; the preview prints it.
      renderPdf: async () => new Uint8Array(),
      chooseFile: async () => null,
      Viewfinder: () => null,
    },
    options,
  );
}
