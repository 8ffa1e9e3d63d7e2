import {subtractDecimals, toMoney} from '@routebook/domain';
import {cacheResult} from '../../backend/src/accounting/cacheResult.js';
import {TEST_CLIENT} from '../accountingContract/testCatalog.js';
import {
  connectAdmin,
  RESTRICTED_CREDENTIALS,
  SYNC_CREDENTIALS,
} from './trytonAdmin.js';

const WRITE_METHOD_PATTERN = /\.(create|write|draft|quote|confirm|cancel)$/;
const AMOUNT_DUE_TODAY = '7';

const connection = {
  connector: 'tryton',
  endpoint: process.env.TRYTON_URL,
  credentials: SYNC_CREDENTIALS,
};

/** Connects on first use, so that importing this module needs no Tryton. */
export const getAdmin = cacheResult(() => connectAdmin(connection.endpoint));

export async function findSales(orderId, fields) {
  const domain = [
    ['reference', '=', orderId],
    ['state', '!=', 'cancelled'],
  ];
  const admin = await getAdmin();
  return admin.search('sale.sale', domain, fields);
}

/** The Tryton at TRYTON_URL, as `describeConnectorContract` takes it. */
export const trytonSystem = {
  connection,
  currency: 'USD',
  refusalPattern: /credit limit/,
  invalidCredentials: {...SYNC_CREDENTIALS, password: 'wrong'},
  restrictedConnection: {...connection, credentials: RESTRICTED_CREDENTIALS},
  isWrite: ({body}) => WRITE_METHOD_PATTERN.test(JSON.parse(body).method),
  async countClients(id) {
    const admin = await getAdmin();
    return admin.call('model.party.party.search_count', [['code', '=', id]]);
  },
  async getDebts() {
    const admin = await getAdmin();
    const [party] = await admin.search(
      'party.party',
      [['name', '=', TEST_CLIENT.name]],
      ['receivable', 'receivable_today'],
    );
    return {
      debt: toMoney(party.receivable.decimal),
      overdueDebt: toMoney(
        subtractDecimals(party.receivable_today.decimal, AMOUNT_DUE_TODAY),
      ),
    };
  },
  async listDocuments(orderId) {
    const sales = await findSales(orderId, [
      'state',
      'number',
      'lines.quantity',
    ]);
    return sales.map(sale => ({
      isConfirmed: ['confirmed', 'processing'].includes(sale.state),
      number: sale.number,
      quantities: sale['lines.'].map(line => line.quantity),
    }));
  },
};
