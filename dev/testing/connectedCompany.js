import {createId} from '@routebook/domain';
import {findCompany} from '../../backend/src/models/companyModel.js';
import {getCompanyRecord} from '../../backend/src/services/companyService.js';
import {startMockAccounting} from '../mockAccounting/startMockAccounting.js';
import {buildOrderUpload, seedCompany} from './testCompany.js';
import {waitUntil} from './waitUntil.js';

export function buildCatalog({productCount = 3, clientCount = 2} = {}) {
  return {
    products: Array.from({length: productCount}, (_, index) => ({
      externalId: `P${index + 1}`,
      sku: `SKU-${index + 1}`,
      name: `Product ${index + 1}`,
      unit: 'kg',
      price: '10.00',
      balance: '100',
    })),
    clients: Array.from({length: clientCount}, (_, index) => ({
      externalId: `C${index + 1}`,
      name: `Client ${index + 1}`,
      address: `${index + 1} Market Street`,
      debt: '0.00',
      overdueDebt: '0.00',
    })),
  };
}

/** Returns the row of `company` with functions that drive and read its data. */
export function addCompanyActions({database}, company) {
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

    waitForRefresh: () =>
      waitUntil(async () => {
        const row = await actions.getCompanyRow();
        return !row.isRefreshRequested && row.nextRefreshAt > new Date();
      }),

    async connect(connection) {
      await company.admin.api
        .put('/company/accounting')
        .send(connection)
        .expect(200);
      await actions.waitForRefresh();
    },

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

/** A step that a mock waits in: `pause()` blocks until the test calls `resume()`. */
export function createBreakpoint() {
  const breakpoint = {};
  const resumed = new Promise(resolve => (breakpoint.resume = resolve));
  breakpoint.reached = new Promise(resolve => {
    breakpoint.pause = () => {
      resolve();
      return resumed;
    };
  });
  return breakpoint;
}
