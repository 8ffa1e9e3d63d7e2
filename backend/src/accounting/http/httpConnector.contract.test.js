import {describeConnectorContract} from '../../../../dev/accountingContract/connector.contract.js';
import {
  CREDIT_LIMIT,
  TEST_CLIENT,
  TEST_PRODUCTS,
} from '../../../../dev/accountingContract/testCatalog.js';
import {startMockAccounting} from '../../../../dev/mockAccounting/startMockAccounting.js';

const DEBTS = {debt: '147.00', overdueDebt: '100.00'};
const catalog = {
  products: Object.values(TEST_PRODUCTS).map(product => ({
    ...product,
    externalId: product.sku,
    group: 'Groceries',
    unit: product.isWeighed ? 'kg' : 'pcs',
    qtyDecimals: product.isWeighed ? 3 : 0,
  })),
  clients: [{externalId: 'C-1', ...TEST_CLIENT, ...DEBTS}],
};

let accounting;
let restrictedAccounting;

const system = {
  currency: null,
  refusalPattern: /Credit limit exceeded/,
  invalidCredentials: {username: 'routebook', password: 'wrong'},
  isWrite: ({method}) => method !== 'GET',
  getDebts: () => DEBTS,
  countClients: id =>
    accounting.catalog.clients.filter(({clientId}) => clientId === id).length,
  listDocuments: orderId =>
    accounting
      .getDocuments()
      .filter(({id, status}) => id === orderId && status !== 'withdrawn')
      .map(({status, documentNumber, lines}) => ({
        isConfirmed: status === 'accepted',
        number: documentNumber,
        quantities: lines.map(({qty}) => Number(qty)),
      })),
};

beforeAll(async () => {
  accounting = await startMockAccounting({
    catalog,
    pageSize: 2,
    taxRate: '0.2',
    decideOrder: ({total}) => ({
      behavior: Number(total) > Number(CREDIT_LIMIT) ? 'refuse' : 'accept',
    }),
  });
  restrictedAccounting = await startMockAccounting({
    interceptRequest: () => 403,
  });
  system.connection = accounting.connection;
  system.restrictedConnection = restrictedAccounting.connection;
});

afterAll(() => Promise.all([accounting.close(), restrictedAccounting.close()]));

describeConnectorContract(system);
