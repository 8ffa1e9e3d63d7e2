import {once} from 'node:events';
import {createProtocolApp} from './createProtocolApp.js';

const DEFAULT_SETTINGS = {
  credentials: {username: 'routebook', password: 'mock-accounting'},
  /** For orders: accept, refuse, timeoutBeforeStoring or timeoutAfterStoring. */
  behavior: 'accept',
  reason: 'Credit limit exceeded',
  /** How long a stored order is reported as pending. */
  pendingMs: 0,
  /** How long a timed-out request hangs before its socket closes. */
  hangMs: 60 * 1000,
  /** A decimal fraction that is added to the total of an accepted order. */
  taxRate: '0',
  pageSize: 1000,
  /** `(order) → {behavior?, reason?, pendingMs?}`; may be async. */
  decideOrder: null,
  /** `(client) → {behavior?, reason?}`; without it, clients are accepted. */
  decideClient: null,
  /** `({method, path, query}) → HTTP status`, or nothing to go on; may be async. */
  interceptRequest: null,
};

/**
 * Starts an in-memory accounting system on loopback. It serves a copy of
 * `catalog` (`{products, clients}`), or resumes from `savedState`, a result of
 * `getState()`. `onChange` is called after each write. Other options override
 * DEFAULT_SETTINGS, as `configure` does later.
 */
export async function startMockAccounting({
  port = 0,
  catalog = {products: [], clients: []},
  savedState,
  onChange,
  ...initialSettings
} = {}) {
  const state = JSON.parse(
    JSON.stringify(
      savedState ?? {catalog, documents: [], issuedNumberCount: 0},
    ),
  );
  const settings = {...DEFAULT_SETTINGS, ...initialSettings};
  const requests = [];
  const app = createProtocolApp({state, settings, requests, onChange});
  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  const endpoint = `http://127.0.0.1:${server.address().port}`;

  return {
    /** The body of `PUT /company/accounting`. */
    connection: {
      connector: 'http',
      endpoint,
      credentials: settings.credentials,
    },
    /** Changes to these lists show in the next refresh. */
    catalog: state.catalog,
    /** `{method, path}` of every request so far. */
    requests,
    configure: changes => Object.assign(settings, changes),
    /** Each is the order as sent, with `status` accepted, rejected or withdrawn. */
    getDocuments: () => state.documents,
    getState: () => state,
    async close() {
      const closed = new Promise(resolve => server.close(resolve));
      server.closeAllConnections();
      await closed;
    },
  };
}
