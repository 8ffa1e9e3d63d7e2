/**
 * A connector adapts one accounting system. Its factory takes
 * `{httpClient, endpoint, credentials}` and makes no request. An instance
 * serves one background run, so it may cache a session or a dictionary.
 *
 * A refusal is a result. A call without a usable answer rejects with an
 * AccountingError, and every call is safe to repeat after one.
 *
 * Catalog
 * - `checkConnection()` → `{currency}`, null if the system names none.
 * - `listProducts()`: async iterable of pages, each an array of `{externalId,
 *   sku, name, unit, group?, price, balance, barcode?, qtyDecimals?}`.
 * - `listClients()`: the same, of `{externalId, clientId?, name, taxId?,
 *   address, phone?, debt, overdueDebt}`. `clientId` is our UUID on a client
 *   that we created. The caller validates and rounds the rows of both lists.
 * - `saveClient({id, name, taxId, address, phone})` → `{status: 'accepted',
 *   externalId}` or `{status: 'rejected', reason}`; one record per `id`.
 *
 * Orders. `order` is `{id, remoteId, version, number, date, deliveryDate,
 * comment, repName, clientExternalId, lines: [{productExternalId, qty, price,
 * sum}], total}`, with a null `remoteId` until one is stored. A result is
 * `{status: 'pending', version}`, `{status: 'accepted', version,
 * documentNumber, total?}` or `{status: 'rejected', version, reason}`.
 * - `prepareOrder(order)` looks the document up by `id`. If it is confirmed,
 *   returns its result. Otherwise creates or rewrites it, unconfirmed, and
 *   returns `{status: 'prepared', remoteId}` or a rejection.
 * - `confirmOrder(order)` confirms the document `remoteId` → a result. The
 *   caller stores `remoteId` first, and skips this call after a cancel request.
 * - `getOrderResult(order)` → a result, or null if no document is confirmed or
 *   being processed. The caller polls pending orders with it.
 * - `withdrawOrder(order)` → `{status: 'withdrawn'}`, also for an unknown
 *   order, or the result of a pending or accepted one.
 */
import {createDolibarrConnector} from './dolibarr/dolibarrConnector.js';
import {createHttpConnector} from './http/httpConnector.js';
import {createHttpClient} from './httpClient.js';
import {createTrytonConnector} from './tryton/trytonConnector.js';

const CONNECTOR_FACTORIES = {
  http: createHttpConnector,
  tryton: createTrytonConnector,
  dolibarr: createDolibarrConnector,
};

/** `httpOptions` is `{allowedHosts, timeoutMs?, signal?}`. */
export function createConnector(
  {connector, endpoint, credentials},
  httpOptions,
) {
  const httpClient = createHttpClient({endpoint, ...httpOptions});
  return CONNECTOR_FACTORIES[connector]({httpClient, endpoint, credentials});
}
