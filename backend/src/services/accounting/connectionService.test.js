import {startMockAccounting} from '../../../../dev/mockAccounting/startMockAccounting.js';
import {
  addCompanyActions,
  buildCatalog,
  createBreakpoint,
  seedCompany,
  startTestServer,
} from '../../../../dev/testing/index.js';

const logLines = [];
let server;
let company;
let accounting;
let otherAccounting;

beforeAll(async () => {
  server = await startTestServer({
    logLevel: 'debug',
    logDestination: {write: line => logLines.push(line)},
  });
});
afterAll(() => server.stop());

beforeEach(async () => {
  company = addCompanyActions(server, await seedCompany(server));
  accounting = await startMockAccounting({catalog: buildCatalog()});
  otherAccounting = await startMockAccounting({catalog: buildCatalog()});
});
afterEach(() => Promise.all([accounting.close(), otherAccounting.close()]));

function putConnection(body) {
  return company.admin.api.put('/company/accounting').send(body);
}

test('the connection test shows products and saves nothing', async () => {
  const {body} = await company.admin.api
    .post('/company/accounting/test')
    .send(accounting.connection);

  expect(body.products[0]).toEqual({
    name: 'Product 1',
    sku: 'SKU-1',
    unit: 'kg',
    price: '10.00',
    balance: '100',
  });
  expect((await company.getRecord()).accounting.status).toBe('notConfigured');
});

test('only an admin may test or save a connection', async () => {
  const {api} = company.supervisor;

  await api
    .post('/company/accounting/test')
    .send(accounting.connection)
    .expect(403);
  await api.put('/company/accounting').send(accounting.connection).expect(403);

  expect(accounting.requests).toEqual([]);
});

test.each([
  [401, 'ACCOUNTING_INVALID_CREDENTIALS'],
  [403, 'ACCOUNTING_MISSING_RIGHTS'],
  [404, 'ACCOUNTING_WRONG_ADDRESS'],
  [200, 'ACCOUNTING_WRONG_ADDRESS'],
  [503, 'ACCOUNTING_UNAVAILABLE'],
])(
  'a plain-text answer with status %i is refused as %s',
  async (status, code) => {
    accounting.configure({interceptRequest: () => status});

    const {body} = await putConnection(accounting.connection).expect(422);

    expect(body.error.code).toBe(code);
    expect((await company.getCompanyRow()).accountingSettings).toBeNull();
  },
);

test.each([
  ['connector', {connector: 'constructor'}],
  ['endpoint', {endpoint: 'not an address'}],
  ['endpoint', {endpoint: 'https://user:password@127.0.0.1'}],
  ['credentials.password', {credentials: {username: 'routebook'}}],
])('names the invalid field %s', async (field, changes) => {
  const {body} = await putConnection({
    ...accounting.connection,
    ...changes,
  }).expect(422);

  expect(body.error.details[0].field).toBe(field);
});

test('keeps the endpoint and password out of responses, rows and the log', async () => {
  const {endpoint, credentials} = accounting.connection;
  const {body} = await putConnection(accounting.connection).expect(200);
  await company.waitForRefresh();
  accounting.configure({interceptRequest: () => 500});
  await company.refresh();

  const text = JSON.stringify([body, await company.getCompanyRow(), logLines]);

  expect(text).toContain('A call to accounting failed');
  expect(text).not.toContain(endpoint);
  expect(text).not.toContain(credentials.password);
});

test("cannot use settings that were copied from another company's row", async () => {
  await company.connect(accounting.connection);
  const {accountingSettings} = await company.getCompanyRow();
  const otherCompany = addCompanyActions(
    server,
    await seedCompany(server, {accountingSettings}),
  );

  await otherCompany.refresh();

  expect((await otherCompany.getRecord()).accounting.status).toBe(
    'invalidCredentials',
  );
});

test('a moved address keeps the links', async () => {
  await company.connect(accounting.connection);
  const products = await company.getRows('products');

  await company.connect(otherAccounting.connection);

  expect(await company.getRows('products')).toEqual(products);
});

test('refuses another connector unless it is declared a new database', async () => {
  await company.connect(accounting.connection);
  await server
    .database('companies')
    .where({id: company.id})
    .update({accountingConnector: 'tryton'});

  const {body} = await putConnection(otherAccounting.connection).expect(422);

  expect(body.error.details[0].field).toBe('isNewDatabase');
});

describe('a new database', () => {
  beforeEach(() => company.connect(accounting.connection));

  function getNewConnection() {
    return {...otherAccounting.connection, isNewDatabase: true};
  }

  test('archives the catalog and imports the same external ids as new rows', async () => {
    const [previousProduct] = await company.getRows('products');

    await company.connect(getNewConnection());

    expect(await company.getRow('products', previousProduct)).toMatchObject({
      archived: true,
      externalId: null,
    });
    expect(
      await company.selectRows('products').where({archived: false}),
    ).toHaveLength(3);
  });

  test('is refused while an order waits', async () => {
    accounting.configure({pendingMs: 60000});
    await company.sendOrder();

    const {body} = await putConnection(getNewConnection()).expect(422);

    expect(body.error.code).toBe('ACCOUNTING_ORDERS_WAITING');
  });

  test('never receives an order that names rows of the previous one', async () => {
    const [client] = await company.getRows('clients');
    await company.connect(getNewConnection());

    const order = await company.sendOrder({clientId: client.id});

    await company.waitForOrder(order, {
      status: 'error',
      errorText: 'Client 1 is not in accounting.',
    });
    expect(otherAccounting.getDocuments()).toEqual([]);
  });

  test('takes no row from a refresh of the previous one', async () => {
    const breakpoint = createBreakpoint();
    accounting.catalog.products[0].externalId = 'OLD';
    accounting.configure({interceptRequest: breakpoint.pause});
    await company.rep.api.post('/company/accounting/refresh');
    await breakpoint.reached;

    await putConnection(getNewConnection()).expect(200);
    breakpoint.resume();
    await company.waitForRefresh();

    expect(
      await company.selectRows('products').where({externalId: 'OLD'}),
    ).toEqual([]);
  });
});
