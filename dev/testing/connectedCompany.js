import {createId} from '@routebook/domain';
import {findCompany} from '../../backend/src/models/companyModel.js';
import {getCompanyRecord} from '../../backend/src/services/companyService.js';
import {startMockAccounting} from '../mockAccounting/startMockAccounting.js';
import {buildCatalog} from './testCatalog.js';
import {seedCompany} from './testCompany.js';
import {buildOrderUpload} from './testOrders.js';
import {waitUntil} from './waitUntil.js';

function waitForRefresh({database}, companyId) {
  return waitUntil(async () => {
    const row = await findCompany(database, companyId);
    return !row.isRefreshRequested && row.nextRefreshAt > new Date();
  });
}

/** Connects as an admin does, and waits for the catalog refresh. */
export async function connectAccounting(server, admin, {connection}) {
  await admin.api.put('/company/accounting').send(connection).expect(200);
  await waitForRefresh(server, admin.companyId);
}

/** Returns the row of `company` with functions that drive and read its data. */
export function addCompanyActions(server, company) {
  const {database} = server;
  const companyId = company.id;
  const selectRows = table => database(table).where({companyId});

  const actions = {
    selectRows,
    getRows: table => selectRows(table).orderBy(['externalId', 'name']),
    getRow: (table, {id}) => selectRows(table).where({id}).first(),
    getCompanyRow: () => findCompany(database, companyId),

    /** Returns the company's API record as its admin sees it. */
    getRecord: async () =>
      getCompanyRecord(database, await actions.getCompanyRow(), company.admin),

    waitForRefresh: () => waitForRefresh(server, companyId),
    connect: connection =>
      connectAccounting(server, company.admin, {connection}),

    /** "Sync now": also retries waiting orders. */
    async refresh() {
      await company.rep.api.post('/company/accounting/refresh').expect(202);
      await actions.waitForRefresh();
    },

    async uploadOrder(upload) {
      await company.rep.api.post('/orders').send(upload).expect(200);
      return upload;
    },

    /** Uploads a new order and returns its upload body. */
    async sendOrder(fields) {
      const products = await actions.getRows('products');
      const clients = await actions.getRows('clients');
      return actions.uploadOrder(buildOrderUpload({products, clients}, fields));
    },

    cancelOrder: ({id}) => company.rep.api.post(`/orders/${id}/cancel`),

    async saveClient({id = createId(), ...fields} = {}) {
      const {body} = await company.rep.api
        .put(`/clients/${id}`)
        .send({name: 'Corner Shop', address: '5 Hill Road', ...fields})
        .expect(200);
      return body;
    },

    /** Waits until the row of `record` has the `expected` values, and returns it. */
    waitForRow: (table, {id}, expected) =>
      waitUntil(() =>
        selectRows(table)
          .where({id, ...expected})
          .first(),
      ),

    waitForOrder: (order, expected) =>
      actions.waitForRow('orders', order, expected),
  };
  return {...company, ...actions};
}

/**
 * Creates a company that is connected to its own mock accounting, with the
 * first refresh done. The caller closes `accounting`.
 */
export async function startConnectedCompany(server, mockOptions) {
  const accounting = await startMockAccounting({
    catalog: buildCatalog(),
    ...mockOptions,
  });
  const company = addCompanyActions(server, await seedCompany(server));
  await company.connect(accounting.connection);
  return {company, accounting};
}
