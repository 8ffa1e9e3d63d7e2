import {
  createId,
  getClientSearchText,
  getProductSearchText,
} from '@routebook/domain';
import argon2 from 'argon2';
import {insertCompany} from '../../backend/src/models/companyModel.js';
import {
  updateSyncedRow,
  withCompanyLock,
} from '../../backend/src/models/revisionModel.js';
import {openSession} from '../../backend/src/services/sessionService.js';
import {createApiClient} from './testServer.js';

export const TEST_PASSWORD = 'test-password';

let passwordHashPromise;

/** Inserts `rows` into a synced table, and returns the stored rows. */
export function insertRows({database}, companyId, table, rows) {
  return withCompanyLock(database, companyId, transaction =>
    transaction
      .batchInsert(
        table,
        rows.map(row => ({companyId, id: createId(), ...row})),
      )
      .returning('*'),
  );
}

/** Changes a stored row as a job would, with a new revision. */
export function updateRow({database}, table, row, changes) {
  return withCompanyLock(database, row.companyId, transaction =>
    updateSyncedRow(transaction, table, row, changes),
  );
}

/** Returns the user's row with `password`, `token` and a signed-in `api`. */
export async function seedUser(server, companyId, fields) {
  passwordHashPromise ??= argon2.hash(TEST_PASSWORD);
  const [user] = await insertRows(server, companyId, 'users', [
    {
      email: `${createId()}@example.com`,
      passwordHash: await passwordHashPromise,
      ...fields,
    },
  ]);
  const token = await openSession(server.database, user.id);
  const api = createApiClient(server.url, token);
  return {...user, password: TEST_PASSWORD, token, api};
}

/** Creates a company with four signed-in users and no catalog. */
export async function seedCompany(server, fields = {}) {
  const company = await insertCompany(server.database, {
    name: 'Test Wholesale',
    currency: 'USD',
    ...fields,
  });
  const addUser = (name, role, isAdmin = false) =>
    seedUser(server, company.id, {name, role, isAdmin});
  return {
    ...company,
    admin: await addUser('Admin', 'supervisor', true),
    supervisor: await addUser('Supervisor', 'supervisor'),
    rep: await addUser('Rep', 'rep'),
    otherRep: await addUser('Other rep', 'rep'),
  };
}

/** Inserts one product, as if from accounting, per entry of `fieldsList`. */
export function seedProducts(server, companyId, fieldsList) {
  const products = fieldsList.map((fields, index) => ({
    externalId: createId(),
    sku: `SKU-${index + 1}`,
    name: `Product ${index + 1}`,
    unit: 'kg',
    price: '10.00',
    balance: '100',
    ...fields,
  }));
  return insertRows(
    server,
    companyId,
    'products',
    products.map(row => ({...row, searchText: getProductSearchText(row)})),
  );
}

/** Inserts one client, as if from accounting, per entry of `fieldsList`. */
export function seedClients(server, companyId, fieldsList) {
  const clients = fieldsList.map((fields, index) => ({
    externalId: createId(),
    name: `Client ${index + 1}`,
    address: `${index + 1} Market Street`,
    syncState: 'synced',
    ...fields,
  }));
  return insertRows(
    server,
    companyId,
    'clients',
    clients.map(row => ({...row, searchText: getClientSearchText(row)})),
  );
}

/** Creates a company with its users, three products and three clients. */
export async function seedCompanyWithCatalog(server, fields) {
  const company = await seedCompany(server, fields);
  return {
    ...company,
    products: await seedProducts(server, company.id, [{}, {}, {}]),
    clients: await seedClients(server, company.id, [{}, {}, {}]),
  };
}

/** Returns a body for `POST /orders` with the first client and product. */
export function buildOrderUpload({clients, products}, fields = {}) {
  const {lines = [{}], ...orderFields} = fields;
  return {
    id: createId(),
    version: 1,
    clientId: clients[0].id,
    date: '2026-01-15',
    lines: lines.map(line => ({
      id: createId(),
      productId: products[0].id,
      qty: '2',
      price: '10.00',
      ...line,
    })),
    ...orderFields,
  };
}

/** Returns a body for `PUT /recovery/orders/:id`: the rep's queued order. */
export function buildOrderCopy(company, fields) {
  return buildOrderUpload(company, {
    repId: company.rep.id,
    number: 'INV-7',
    status: 'queued',
    cancelRequested: false,
    isSentByCaller: true,
    lines: [{name: 'Product 1', sku: 'SKU-1', unit: 'kg'}],
    ...fields,
  });
}

/** Uploads an order as `user`, and returns the stored record. */
export async function storeOrder(company, user, fields) {
  const upload = buildOrderUpload(company, fields);
  const {body} = await user.api.post('/orders').send(upload).expect(200);
  return body;
}
