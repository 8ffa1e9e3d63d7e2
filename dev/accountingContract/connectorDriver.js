import {
  calculateLineSum,
  createId,
  getTodayKey,
  sumDecimals,
  toMoney,
} from '@routebook/domain';
import {collectRows} from '../../backend/src/accounting/catalogReading.js';
import {
  parseClientRow,
  parseProductRow,
} from '../../backend/src/accounting/catalogRows.js';
import {createConnector} from '../../backend/src/accounting/connectors.js';
import {TEST_CLIENT} from './testCatalog.js';

export function openConnector(connection) {
  const allowedHosts = [new URL(connection.endpoint).hostname];
  return createConnector(connection, {allowedHosts});
}

/** Reads the products as the server stores them, keyed by SKU. */
export async function readProducts(connection) {
  const items = await collectRows(openConnector(connection).listProducts());
  return Object.fromEntries(
    items.map(item => [item.sku, parseProductRow(item).row]),
  );
}

export async function readClients(connection) {
  const items = await collectRows(openConnector(connection).listClients());
  return items.map(item => parseClientRow(item).row);
}

export async function readTestClient(connection) {
  const clients = await readClients(connection);
  return clients.find(({name}) => name === TEST_CLIENT.name);
}

export function buildClient(fields) {
  const id = createId();
  const name = `Магазин O'Neil & Co ${id}`;
  return {id, name, taxId: null, address: '', phone: null, ...fields};
}

/** Returns `buildOrder({SKU: qty}, fields)` for the catalog of `connection`. */
export async function createOrderBuilder(connection) {
  const products = await readProducts(connection);
  const client = await readTestClient(connection);
  return function buildOrder(quantities, fields) {
    const lines = Object.entries(quantities).map(([sku, qty]) => {
      const {externalId: productExternalId, price} = products[sku];
      return {
        productExternalId,
        qty,
        price,
        sum: calculateLineSum({qty, price}),
      };
    });
    return {
      id: createId(),
      remoteId: null,
      version: 1,
      number: 'INV-1',
      date: getTodayKey(),
      deliveryDate: null,
      comment: null,
      repName: 'Test Rep',
      clientExternalId: client.externalId,
      lines,
      total: toMoney(sumDecimals(lines.map(({sum}) => sum))),
      ...fields,
    };
  };
}

/**
 * Forwards `order` as the server does, and stores its `remoteId` in it. Each
 * call has a new connector, as a restarted server has.
 */
export async function forwardOrder(connection, order, {beforeConfirm} = {}) {
  const connector = openConnector(connection);
  const result = await connector.prepareOrder(order);
  if (result.status !== 'prepared') {
    return result;
  }
  order.remoteId = result.remoteId;
  await beforeConfirm?.();
  return connector.confirmOrder(order);
}

/** Leaves `order` in accounting unconfirmed, as a crash before confirmation does. */
export async function prepareDraft(connection, order) {
  const {remoteId} = await openConnector(connection).prepareOrder(order);
  return {...order, remoteId};
}
