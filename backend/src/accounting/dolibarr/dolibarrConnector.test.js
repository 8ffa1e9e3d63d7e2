import {createId} from '@routebook/domain';
import {
  CLIENT,
  DRAFT,
  ORDER,
  RIGHTS,
  WATER,
  createError,
  createFixture,
  createResult,
} from '../../../../dev/dolibarr/responseFixtures.js';
import {collectRows} from '../catalogReading.js';

function readProducts(options) {
  return collectRows(createFixture(options).connector.listProducts());
}

function readClients(options) {
  return collectRows(createFixture(options).connector.listClients());
}

describe('products', () => {
  test('maps a product', async () => {
    const rows = {
      '/products': [WATER],
      '/categories': [
        {id: '1', label: 'Groceries'},
        {id: '2', label: 'Sale'},
      ],
    };
    expect(await readProducts({rows})).toEqual([
      {
        externalId: '1',
        sku: 'WATER',
        name: 'Water',
        unit: 'p',
        group: 'Groceries',
        price: '1.50000000',
        balance: '100',
        barcode: '4006381333931',
        qtyDecimals: 0,
      },
    ]);
  });

  test('maps a product without a unit, a barcode or any stock movement', async () => {
    const product = {...WATER, fk_unit: null, barcode: null, stock_reel: null};
    expect(await readProducts({rows: {'/products': [product]}})).toMatchObject([
      {unit: '', group: null, barcode: null, balance: '0', qtyDecimals: null},
    ]);
  });

  test('takes the first of several price levels', async () => {
    const product = {...WATER, multiprices: {1: '2.00000000', 2: '1.50000000'}};
    expect(await readProducts({rows: {'/products': [product]}})).toMatchObject([
      {price: '2.00000000'},
    ]);
  });

  test.each([
    ['STOCK_CALCULATE_ON_SHIPMENT', '94'],
    ['STOCK_CALCULATE_ON_BILL', '90'],
    ['STOCK_CALCULATE_ON_VALIDATE_ORDER', '100'],
  ])(
    'subtracts what is ordered and still in stock under %s',
    async (name, balance) => {
      const rows = {
        '/products': [WATER],
        '/orders': [
          {
            id: '1',
            statut: '2',
            date_creation: 1799558299,
            lines: [{id: '5', fk_product: '1', qty: '10'}],
          },
        ],
        '/shipments': [
          {id: '1', lines: [{fk_elementdet: '5', qty_shipped: '4'}]},
        ],
      };
      expect(
        await readProducts({
          rows,
          settings: {[name]: '1', MAIN_MODULE_EXPEDITION: '1'},
        }),
      ).toMatchObject([{balance}]);
    },
  );
});

describe('clients', () => {
  afterEach(() => jest.useRealTimers());

  test('maps a third party; an invoice that is due today is not overdue', async () => {
    jest.useFakeTimers({now: new Date('2027-01-10T23:00:00+03:00')});
    const invoices = [
      ['2027-01-09', '100'],
      ['2027-01-10', '7'],
      ['2027-02-09', '40'],
    ].map(([dueDate, remaintopay], index) => ({
      id: String(index + 1),
      socid: '1',
      date_lim_reglement: Date.parse(`${dueDate}T00:00:00+03:00`) / 1000,
      remaintopay,
    }));
    expect(
      await readClients({
        rows: {'/thirdparties': [CLIENT], '/invoices': invoices},
      }),
    ).toEqual([
      {
        externalId: '1',
        clientId: null,
        name: 'Corner Shop',
        taxId: 'TAX-100',
        address: '1 Market Street, Springfield',
        phone: '+15550100',
        debt: '147',
        overdueDebt: '100',
      },
    ]);
  });

  test('lists only the first of two records with the same client id', async () => {
    const client = {...CLIENT, ref_ext: createId()};
    expect(
      await readClients({
        rows: {'/thirdparties': [client, {...client, id: '2'}]},
      }),
    ).toMatchObject([{externalId: '1', clientId: client.ref_ext}]);
  });

  test('does not take an unknown route for an empty list', async () => {
    const responses = {'/thirdparties': createError(404, 'Not Found')};
    await expect(readClients({responses})).rejects.toMatchObject({
      kind: 'wrongAddress',
    });
  });
});

describe('failures', () => {
  test.each([
    [
      'a wrong key',
      '/users/info',
      createError(401, 'Unauthorized'),
      'invalidCredentials',
    ],
    [
      'a disabled API',
      '/users/info',
      createResult('Module Api must be enabled'),
      'wrongAddress',
    ],
    [
      'a path outside the API',
      '/users/info',
      {status: 501, body: ''},
      'wrongAddress',
    ],
    [
      'a database outage',
      '/users/info',
      createError(503, 'Service Unavailable'),
      'unavailable',
    ],
    [
      'a user who sees only some third parties',
      '/users/info',
      createResult({rights: {...RIGHTS, societe: {lire: 1, creer: 1}}}),
      'missingRights',
    ],
    [
      'a user who cannot read stock',
      '/users/info',
      createResult({rights: {...RIGHTS, stock: {}}}),
      'missingRights',
    ],
    [
      'a user who cannot read settings',
      '/setup/conf/MAIN_MONNAIE',
      createError(403, 'Forbidden'),
      'missingRights',
    ],
  ])('classifies %s', async (title, path, response, kind) => {
    const {connector} = createFixture({responses: {[path]: response}});
    await expect(connector.checkConnection()).rejects.toMatchObject({kind});
  });

  function confirmDraft(response) {
    return createFixture({
      rows: {'/orders': [DRAFT]},
      responses: {'/orders/7/validate': response},
    }).connector.confirmOrder(ORDER);
  }

  test.each([
    [
      'numbered reasons',
      createError(500, 'Internal Server Error: Error creating order', {
        0: 'Quantit&eacute; insuffisante',
        1: 'Quantit&eacute; insuffisante',
      }),
      'Quantité insuffisante',
    ],
    [
      'message',
      createError(
        500,
        'Internal Server Error: Error when validating Order: No stock',
      ),
      'Error when validating Order: No stock',
    ],
  ])(
    "rejects an order with the refusal's %s",
    async (title, response, reason) => {
      expect(await confirmDraft(response)).toEqual({
        status: 'rejected',
        version: 2,
        reason,
      });
    },
  );

  test.each([
    [
      'a PHP error page',
      {status: 500, body: '<b>Fatal error</b>'},
      'unavailable',
    ],
    [
      'a missing right to validate',
      createError(
        500,
        'Internal Server Error: Error when validating Order: NotEnoughPermissions',
      ),
      'missingRights',
    ],
  ])('keeps an order queued after %s', async (title, response, kind) => {
    await expect(confirmDraft(response)).rejects.toMatchObject({kind});
  });
});

test('names the warehouse when validation lowers the stock', async () => {
  const {connector, requests} = createFixture({
    rows: {'/orders': [DRAFT]},
    settings: {
      STOCK_CALCULATE_ON_VALIDATE_ORDER: '1',
      MAIN_DEFAULT_WAREHOUSE: '3',
    },
    responses: {'/orders/7/validate': createError(500, 'No stock')},
  });
  await connector.confirmOrder(ORDER);
  expect(requests).toContainEqual({
    path: '/orders/7/validate',
    body: {idwarehouse: 3},
  });
});
