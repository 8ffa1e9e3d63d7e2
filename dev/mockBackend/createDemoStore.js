import {
  createId,
  deriveId,
  getClientSearchText,
  getProductSearchText,
} from '@routebook/domain';
import {buildDemoActivity, listOrders} from '../demo/demoActivity.js';
import {getClientDetails} from '../demo/demoClients.js';
import {DEMO_PROFILE} from '../demo/demoProfile.js';
import {toOrderRow, toPlanRow, toRouteRow} from '../testing/rowBuilders.js';
import {MemoryStore} from './MemoryStore.js';
import {NEW_ORDER_FIELDS} from './mockOrders.js';

/** Returns a MemoryStore that holds the demo company. */
export function createDemoStore() {
  const now = new Date();
  const {company, users, catalog} = DEMO_PROFILE;
  const store = new MemoryStore({
    ...company,
    id: createId(),
    mode: 'connected',
    invoicePrefix: 'INV-',
    nextInvoiceNo: 1,
    accounting: {connector: 'http', status: 'connected'},
  });
  const companyId = store.company.id;

  const [admin, ...reps] = users.map(user =>
    store.save('users', {
      id: deriveId('user', user.email),
      companyId,
      isAdmin: false,
      active: true,
      isInvited: false,
      lastSyncAt: now,
      ...user,
    }),
  );
  const products = catalog.products.map(product =>
    store.save('products', {
      ...product,
      id: createId(),
      archived: false,
      searchText: getProductSearchText(product),
    }),
  );
  const clients = catalog.clients.map((client, index) =>
    store.save('clients', {
      ...client,
      ...getClientDetails(client, index),
      id: createId(),
      syncState: 'synced',
      errorText: null,
      archived: false,
      searchText: getClientSearchText(client),
    }),
  );

  const {days, plans} = buildDemoActivity({reps, products, clients, now});
  plans.forEach(plan => store.save('plans', toPlanRow(plan)));
  days.forEach(day =>
    store.save('routes', toRouteRow({...day, createdBy: admin})),
  );
  const orders = listOrders(days);
  orders.forEach((order, index) =>
    store.save('orders', {
      ...NEW_ORDER_FIELDS,
      ...toOrderRow(order, store.company, index),
      id: createId(),
      companyId,
    }),
  );
  store.company.nextInvoiceNo += orders.length;
  return store;
}
