import {
  addDaysToKey,
  getTodayKey,
  subtractDecimals,
  toDateKey,
} from '@routebook/domain';
import {describeConnectorContract} from '../accountingContract/connector.contract.js';
import {
  createOrderBuilder,
  forwardOrder,
  openConnector,
  readProducts,
} from '../accountingContract/connectorDriver.js';
import {dolibarrSystem, findOrders} from './dolibarrSystem.js';

const {connection} = dolibarrSystem;

describeConnectorContract(dolibarrSystem);

describe('Dolibarr', () => {
  let buildOrder;

  beforeAll(async () => {
    buildOrder = await createOrderBuilder(connection);
  });

  test('the balance excludes a confirmed order', async () => {
    const {SALT} = await readProducts(connection);
    await forwardOrder(connection, buildOrder({SALT: '2.5'}));
    expect((await readProducts(connection)).SALT.balance).toBe(
      subtractDecimals(SALT.balance, '2.5'),
    );
  });

  test('an order carries its dates, and its comment as text', async () => {
    const deliveryDate = addDaysToKey(getTodayKey(), 2);
    const order = buildOrder(
      {WATER: '1'},
      {deliveryDate, comment: '<b>2</b> & more\nу входа'},
    );
    await forwardOrder(connection, order);
    const [document] = await findOrders(order.id);
    expect(toDateKey(document.date * 1000)).toBe(order.date);
    expect(toDateKey(document.delivery_date * 1000)).toBe(deliveryDate);
    expect(document.note_private).toBe(
      'INV-1, Test Rep<br>&lt;b&gt;2&lt;/b&gt; &amp; more<br>у входа',
    );
  });

  test("the endpoint may include the API's path", async () => {
    const endpoint = `${connection.endpoint}/api/index.php/`;
    expect(
      await openConnector({...connection, endpoint}).checkConnection(),
    ).toEqual({currency: 'USD'});
  });
});
