import {
  createId,
  getClientSearchText,
  getProductSearchText,
} from '@routebook/domain';
import {insertRows} from './testRows.js';

function buildProduct(index) {
  return {
    externalId: `P${index + 1}`,
    sku: `SKU-${index + 1}`,
    name: `Product ${index + 1}`,
    unit: 'kg',
    price: '10.00',
    balance: '100',
  };
}

function buildClient(index) {
  return {
    externalId: `C${index + 1}`,
    name: `Client ${index + 1}`,
    address: `${index + 1} Market Street`,
    debt: '0.00',
    overdueDebt: '0.00',
  };
}

/** Returns a catalog for the mock accounting. */
export function buildCatalog({productCount = 3, clientCount = 2} = {}) {
  return {
    products: Array.from({length: productCount}, (_, index) =>
      buildProduct(index),
    ),
    clients: Array.from({length: clientCount}, (_, index) =>
      buildClient(index),
    ),
  };
}

/** Inserts one product, as if from accounting, per entry of `fieldsList`. */
export function seedProducts(server, companyId, fieldsList) {
  const rows = fieldsList.map((fields, index) => {
    const product = {...buildProduct(index), externalId: createId(), ...fields};
    return {...product, searchText: getProductSearchText(product)};
  });
  return insertRows(server, companyId, 'products', rows);
}

/** Inserts one client, as if from accounting, per entry of `fieldsList`. */
export function seedClients(server, companyId, fieldsList) {
  const rows = fieldsList.map((fields, index) => {
    const client = {...buildClient(index), externalId: createId(), ...fields};
    return {
      syncState: 'synced',
      ...client,
      searchText: getClientSearchText(client),
    };
  });
  return insertRows(server, companyId, 'clients', rows);
}

/** Returns the server's `{products, clients}`, each in `externalId` order. */
export async function readCatalog({database}, companyId) {
  const readTable = table =>
    database(table)
      .where({companyId, archived: false})
      .whereNotNull('externalId')
      .orderBy('externalId');
  return {
    products: await readTable('products'),
    clients: await readTable('clients'),
  };
}
