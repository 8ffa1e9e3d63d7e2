import {addDaysToKey, getTodayKey, toMoney} from '@routebook/domain';
import {encodeDate} from '../../backend/src/accounting/tryton/trytonValues.js';
import {describeConnectorContract} from '../accountingContract/connector.contract.js';
import {
  createOrderBuilder,
  forwardOrder,
  openConnector,
  readClients,
  readProducts,
} from '../accountingContract/connectorDriver.js';
import {REFUSED_QUANTITY} from '../accountingContract/testCatalog.js';
import {createMoves, createProducts} from './seedTryton.js';
import {findSales, getAdmin, trytonSystem} from './trytonSystem.js';

const {connection} = trytonSystem;
let admin;

beforeAll(async () => {
  admin = await getAdmin();
});

describeConnectorContract(trytonSystem);

describe('Tryton', () => {
  /** Creates a product with 100 kg in stock; returns its SKU and id. */
  async function createProduct() {
    const sku = `TEST-${Date.now()}`;
    const product = {
      sku,
      name: sku,
      price: '2.00',
      balance: '100',
      isWeighed: true,
    };
    const [id] = await createProducts(admin, [product]);
    return {sku, id};
  }

  async function sendOrder(quantities, fields) {
    const buildOrder = await createOrderBuilder(connection);
    const order = buildOrder(quantities, fields);
    return {order, result: await forwardOrder(connection, order)};
  }

  async function readBalance(sku) {
    return (await readProducts(connection))[sku].balance;
  }

  test('the balance excludes a confirmed order at each stage of its shipment', async () => {
    const {sku} = await createProduct();
    const {order} = await sendOrder({[sku]: '2.5'});
    const [{shipments}] = await findSales(order.id, ['shipments']);
    expect(await readBalance(sku)).toBe('97.5');
    for (const stage of ['assign_try', 'pick', 'pack', 'done']) {
      await admin.call(`model.stock.shipment.out.${stage}`, shipments);
      expect(await readBalance(sku)).toBe('97.5');
    }
  });

  test('the balance excludes a confirmed order that waits for prepayment', async () => {
    const {sku} = await createProduct();
    const buildOrder = await createOrderBuilder(connection);
    const order = buildOrder({[sku]: '4'});
    await forwardOrder(connection, order, {
      beforeConfirm: () =>
        admin.call('model.sale.sale.write', [Number(order.remoteId)], {
          shipment_method: 'invoice',
        }),
    });
    expect(await readBalance(sku)).toBe('96');
  });

  test('the balance ignores incoming stock and refused orders', async () => {
    const {sku, id} = await createProduct();
    const uom = await admin.findId('product.uom', 'name', 'Kilogram');
    await createMoves(admin, {fromCode: 'SUP', toCode: 'STO'}, [
      {product: id, uom, quantity: 50},
    ]);
    await sendOrder({[sku]: REFUSED_QUANTITY});
    expect(await readBalance(sku)).toBe('100');
  });

  test('a product is listed and ordered in its sale unit', async () => {
    const {sku} = await createProduct();
    await admin.call(
      'model.product.template.write',
      [await admin.findId('product.template', 'code', sku)],
      {
        sale_uom: await admin.findId('product.uom', 'name', 'Gram'),
      },
    );
    const {result} = await sendOrder({[sku]: '500'});
    expect(toMoney(result.total)).toBe('1.00');
    expect((await readProducts(connection))[sku]).toMatchObject({
      unit: 'g',
      price: '0.002',
      balance: '99500',
    });
  });

  test('a sale carries the dates, the comment and the rep', async () => {
    const deliveryDate = addDaysToKey(getTodayKey(), 2);
    const {order} = await sendOrder(
      {WATER: '1'},
      {deliveryDate, comment: 'Back door'},
    );
    const fields = ['sale_date', 'shipping_date', 'comment', 'description'];
    expect(await findSales(order.id, fields)).toMatchObject([
      {
        sale_date: encodeDate(order.date),
        shipping_date: encodeDate(deliveryDate),
        comment: 'Back door',
        description: 'INV-1, Test Rep',
      },
    ]);
  });

  test('each line has the taxes of its own product', async () => {
    const {result} = await sendOrder({WATER: '2', COFFEE: '1', SALT: '4'});
    expect(toMoney(result.total)).toBe('16.00');
  });

  test('the company is not listed as a client', async () => {
    const clients = await readClients(connection);
    expect(clients.map(({name}) => name)).not.toContain('Test Wholesale');
  });

  test.each([
    ['no database name', ''],
    ['an unknown database name', '/missing'],
  ])('an endpoint with %s is a wrong address', async (title, path) => {
    const endpoint = new URL(connection.endpoint).origin + path;
    await expect(
      openConnector({...connection, endpoint}).checkConnection(),
    ).rejects.toMatchObject({kind: 'wrongAddress'});
  });
});
