/** The server's own routes and jobs against a real Tryton. */
import {
  REFUSED_QUANTITY,
  TEST_CLIENT,
} from '../accountingContract/testCatalog.js';
import {
  addCompanyActions,
  seedCompany,
  startTestServer,
} from '../testing/index.js';
import {connectAdmin, SYNC_CREDENTIALS} from './trytonAdmin.js';

const endpoint = process.env.TRYTON_URL;
let server;
let company;
let admin;

beforeAll(async () => {
  admin = await connectAdmin(endpoint);
  server = await startTestServer();
  company = addCompanyActions(
    server,
    await seedCompany(server, {currency: 'EUR'}),
  );
  await company.connect({
    connector: 'tryton',
    endpoint,
    credentials: SYNC_CREDENTIALS,
  });
});
afterAll(() => server.stop());

function findSales(order) {
  return admin.search(
    'sale.sale',
    [['reference', '=', order.id]],
    ['state', 'number'],
  );
}

async function sendOrder(clientId, qty) {
  const product = await company
    .selectRows('products')
    .where({sku: 'WATER'})
    .first();
  return company.sendOrder({
    clientId,
    lines: [{productId: product.id, qty, price: product.price}],
  });
}

async function sendRefusedOrder() {
  const client = await company
    .selectRows('clients')
    .where({name: TEST_CLIENT.name})
    .first();
  const order = await sendOrder(client.id, REFUSED_QUANTITY);
  const {errorText} = await company.waitForOrder(order, {status: 'error'});
  expect(errorText).toMatch(/credit limit/);
  return order;
}

test('the company takes its currency and every catalog row from Tryton', async () => {
  expect(await company.getRecord()).toMatchObject({
    currency: 'USD',
    accounting: {status: 'connected', skippedRows: []},
  });
});

test("a new client's order is confirmed, and a refresh keeps one copy of the client", async () => {
  const client = await company.saveClient({name: 'Harbor Kiosk'});
  const order = await sendOrder(client.id, '1');

  const {externalDocNo} = await company.waitForOrder(order, {
    status: 'accepted',
  });
  await company.refresh();

  expect(await findSales(order)).toMatchObject([{number: externalDocNo}]);
  expect(
    await company
      .selectRows('clients')
      .where({name: 'Harbor Kiosk'})
      .pluck('id'),
  ).toEqual([client.id]);
});

test('an order above the credit limit is accepted into the same sale after an edit', async () => {
  const order = await sendRefusedOrder();

  await company.uploadOrder({
    ...order,
    version: 2,
    lines: [{...order.lines[0], qty: '1'}],
  });

  const {externalDocNo} = await company.waitForOrder(order, {
    status: 'accepted',
  });
  expect(await findSales(order)).toMatchObject([{number: externalDocNo}]);
});

test('cancelling a refused order cancels its sale', async () => {
  const order = await sendRefusedOrder();

  await company.cancelOrder(order).expect(200);

  await company.waitForOrder(order, {status: 'cancelled'});
  expect(await findSales(order)).toMatchObject([{state: 'cancelled'}]);
});
