import {
  addDaysToKey,
  getTodayKey,
  subtractDecimals,
  sumDecimals,
  toDateKey,
  toMoney,
} from '@routebook/domain';
import axios from 'axios';
import {describeConnectorContract} from '../accountingContract/connector.contract.js';
import {
  createOrderBuilder,
  forwardOrder,
  openConnector,
  readProducts,
  readTestClient,
} from '../accountingContract/connectorDriver.js';

const {DOLIBARR_URL, DOLIBARR_API_KEY, DOLIBARR_RESTRICTED_API_KEY} =
  process.env;
if (!DOLIBARR_URL || !DOLIBARR_API_KEY || !DOLIBARR_RESTRICTED_API_KEY) {
  throw new Error(
    'Set DOLIBARR_URL, DOLIBARR_API_KEY and DOLIBARR_RESTRICTED_API_KEY to a test installation, as described in docs/accounting.md',
  );
}

const connection = {
  connector: 'dolibarr',
  endpoint: DOLIBARR_URL,
  credentials: {apiKey: DOLIBARR_API_KEY},
};
const api = axios.create({
  baseURL: `${DOLIBARR_URL}/api/index.php`,
  headers: {DOLAPIKEY: DOLIBARR_API_KEY},
  proxy: false,
});

async function findRecords(path, sqlfilters) {
  return (await api.get(path, {params: {sqlfilters}})).data;
}

function findOrders(orderId) {
  return findRecords('/orders', `(t.ref_ext:=:'${orderId}')`);
}

const system = {
  connection,
  currency: 'USD',
  refusalPattern: /Stock is not enough/,
  invalidCredentials: {apiKey: 'wrong'},
  restrictedConnection: {
    ...connection,
    credentials: {apiKey: DOLIBARR_RESTRICTED_API_KEY},
  },
  isWrite: ({method}) => method !== 'GET',
  countClients: async id =>
    (await findRecords('/thirdparties', `(t.ref_ext:=:'${id}')`)).length,
  async getDebts() {
    const {externalId} = await readTestClient(connection);
    const {data} = await api.get(
      `/thirdparties/${externalId}/outstandinginvoices`,
    );
    const overdueInvoices = await findRecords(
      '/invoices',
      `(t.fk_soc:=:${externalId}) and (t.fk_statut:=:1) and (t.date_lim_reglement:<:'${getTodayKey()}')`,
    );
    return {
      debt: toMoney(data.opened),
      overdueDebt: toMoney(
        sumDecimals(overdueInvoices.map(({remaintopay}) => remaintopay)),
      ),
    };
  },
  async listDocuments(orderId) {
    return (await findOrders(orderId)).map(order => ({
      isConfirmed: Number(order.statut) > 0,
      number: order.ref,
      quantities: order.lines.map(line => Number(line.qty)),
    }));
  },
};

describeConnectorContract(system);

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
    const endpoint = `${DOLIBARR_URL}/api/index.php/`;
    expect(
      await openConnector({...connection, endpoint}).checkConnection(),
    ).toEqual({currency: 'USD'});
  });
});
