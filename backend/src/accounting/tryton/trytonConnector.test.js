import {
  ACCESS,
  ORDER,
  PARTY,
  QUOTATION,
  WATER,
  createError,
  createFixture,
  createResult,
} from '../../../../dev/tryton/responseFixtures.js';
import {collectRows} from '../catalogReading.js';
import {encodeDecimal} from './trytonValues.js';

function readProducts(rows) {
  return collectRows(createFixture({rows}).connector.listProducts());
}

function readClients(rows) {
  return collectRows(createFixture({rows}).connector.listClients());
}

describe('products', () => {
  test('maps a product', async () => {
    expect(await readProducts({'product.product': [WATER]})).toEqual([
      {
        externalId: '1',
        sku: 'WATER',
        name: 'Water',
        unit: 'u',
        group: 'Groceries',
        price: '1.5000000000000',
        balance: '100',
        barcode: '4006381333931',
        qtyDecimals: 0,
      },
    ]);
  });

  test('leaves a missing price null instead of zero', async () => {
    const [product] = await readProducts({
      'product.product': [{...WATER, sale_price_uom: null}],
    });
    expect(product.price).toBeNull();
  });

  test('subtracts undelivered quantities and converts to the sale unit', async () => {
    const [product] = await readProducts({
      'product.product': [
        {...WATER, 'sale_uom.': {digits: 0, symbol: 'box', factor: 12}},
      ],
      'sale.line': [{id: 1, product: 1, quantity: 2, 'unit.': {factor: 12}}],
      'stock.move': [{id: 1, product: 1, quantity: 4, 'uom.': {factor: 1}}],
    });
    expect(product.balance).toBe('6');
  });

  test('reads pages in the context of the company and its warehouses', async () => {
    const products = Array.from({length: 1200}, (_, index) => ({
      ...WATER,
      id: index + 1,
    }));
    const {connector, findCalls} = createFixture({
      rows: {'product.product': products},
    });
    expect(await collectRows(connector.listProducts())).toHaveLength(1200);
    const contexts = findCalls('model.product.product.search_read').map(
      ({params}) => params.at(-1),
    );
    expect(contexts).toEqual(
      Array(4).fill({company: 1, language: 'en', locations: [5]}),
    );
  });
});

describe('clients', () => {
  test('maps a party, with its delivery address and without what is due today', async () => {
    const clients = await readClients({
      'party.party': [PARTY],
      'account.move.line': [{id: 5, party: 2, debit: encodeDecimal('7')}],
    });
    expect(clients).toEqual([
      {
        externalId: '2',
        clientId: null,
        name: 'Corner Shop',
        taxId: 'TAX-100',
        address: '1 Market Street, Rear, 62701, Springfield',
        phone: '+15550100',
        debt: '147',
        overdueDebt: '100',
      },
    ]);
  });

  test.each([
    ['a prepayment', '-20', '-20', '0'],
    ['a credit note that is not due', '50', '107', '50'],
  ])(
    'keeps the overdue debt within the debt after %s',
    async (title, debt, dueDebt, overdueDebt) => {
      const party = {
        ...PARTY,
        receivable: encodeDecimal(debt),
        receivable_today: encodeDecimal(dueDebt),
      };
      expect(await readClients({'party.party': [party]})).toMatchObject([
        {debt, overdueDebt},
      ]);
    },
  );
});

describe('failures', () => {
  test.each([
    [
      'a wrong password',
      'common.db.login',
      {status: 401},
      'invalidCredentials',
    ],
    ['a blocked login', 'common.db.login', {status: 429}, 'invalidCredentials'],
    [
      'a second factor',
      'common.db.login',
      createError('LoginException', ['sms_code', 'SMS Code', 'char']),
      'invalidCredentials',
    ],
    ['an unknown database', 'common.db.login', {status: 404}, 'wrongAddress'],
    [
      'no database name',
      'common.db.login',
      createError("'common.db.login'", 'Traceback'),
      'wrongAddress',
    ],
    [
      'a web page',
      'common.db.login',
      {status: 200, body: '<html>'},
      'wrongAddress',
    ],
    ['a gateway error', 'common.db.login', {status: 502}, 'unavailable'],
    [
      'a user without a company',
      'model.res.user.get_preferences',
      createResult({company: null}),
      'missingRights',
    ],
    [
      'a read-only user',
      'model.ir.model.access.get_access',
      createResult({...ACCESS, 'sale.sale': {read: 1}}),
      'missingRights',
    ],
    [
      'a denied read',
      'model.company.company.read',
      createError('UserError', [
        'You are not allowed to access "Company".',
        '',
        null,
      ]),
      'missingRights',
    ],
  ])('classifies %s', async (title, method, response, kind) => {
    const {connector} = createFixture({responses: {[method]: response}});
    await expect(connector.checkConnection()).rejects.toMatchObject({kind});
  });

  test('logs in again when the session has expired', async () => {
    const {connector, findCalls} = createFixture({
      responses: {'model.company.company.read': [{status: 401}]},
    });
    expect(await connector.checkConnection()).toEqual({currency: 'USD'});
    expect(findCalls('common.db.login')).toHaveLength(2);
  });

  function confirmQuotation(response) {
    return createFixture({
      rows: {'sale.sale': [QUOTATION]},
      responses: {'model.sale.sale.confirm': response},
    }).connector.confirmOrder(ORDER);
  }

  test.each([
    ['UserError', ['Credit limit reached.', '', null]],
    [
      'UserWarning',
      ['credit_limit_amount_sale.sale,7', 'Credit limit reached.', ''],
    ],
  ])('rejects an order with the text of a %s', async (type, details) => {
    expect(await confirmQuotation(createError(type, details))).toEqual({
      status: 'rejected',
      version: 2,
      reason: 'Credit limit reached.',
    });
  });

  test.each([
    ['a programming error', createError('division by zero', 'Traceback')],
    [
      'a concurrent change',
      createError(
        'ConcurrencyException',
        'Records were modified in the meanwhile',
      ),
    ],
    ['a confirmation that changes nothing', createResult(null)],
  ])('keeps an order queued after %s', async (title, response) => {
    await expect(confirmQuotation(response)).rejects.toMatchObject({
      kind: 'unavailable',
    });
  });

  test('accepts an order that an earlier request confirmed before the refusal', async () => {
    const {connector} = createFixture({
      rows: {'sale.sale': [{...QUOTATION, state: 'processing'}]},
      responses: {
        'model.sale.sale.search_read': [createResult([QUOTATION])],
        'model.sale.sale.confirm': createError('UserError', [
          'Credit limit reached.',
          '',
          null,
        ]),
      },
    });
    expect(await connector.confirmOrder(ORDER)).toEqual({
      status: 'accepted',
      version: 2,
      documentNumber: '12',
      total: '3.00',
    });
  });
});
