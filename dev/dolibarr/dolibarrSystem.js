import {getTodayKey, sumDecimals, toMoney} from '@routebook/domain';
import axios from 'axios';
import {readTestClient} from '../accountingContract/connectorDriver.js';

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

export function findOrders(orderId) {
  return findRecords('/orders', `(t.ref_ext:=:'${orderId}')`);
}

/** The Dolibarr at DOLIBARR_URL, as `describeConnectorContract` takes it. */
export const dolibarrSystem = {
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
