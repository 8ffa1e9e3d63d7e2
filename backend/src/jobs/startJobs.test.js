import {startMockAccounting} from '../../../dev/mockAccounting/startMockAccounting.js';
import {
  addCompanyActions,
  buildCatalog,
  createBreakpoint,
  seedClients,
  seedCompany,
  seedProducts,
  startConnectedCompany,
  startTestServer,
  waitUntil,
} from '../../../dev/testing/index.js';
import {connectClient} from '../config/database.js';
import {updateCompany} from '../models/companyModel.js';
import {EVENT_CHANNEL} from '../models/eventModel.js';
import {startJobs, sweepCompanies} from './startJobs.js';

let server;
let stopJobs;
let company;
let accounting;

beforeEach(async () => {
  server = await startTestServer({areJobsEnabled: false});
  stopJobs = startJobs(server);
  ({company, accounting} = await startConnectedCompany(server, {hangMs: 0}));
});

afterEach(async () => {
  await stopJobs();
  await accounting.close();
  await server.stop();
});

function getSubmissionCount({requests} = accounting) {
  return requests.filter(({method}) => method === 'PUT').length;
}

/** Sends an order and holds its call to accounting. */
async function sendHeldOrder() {
  const breakpoint = createBreakpoint();
  accounting.configure({decideOrder: breakpoint.pause});
  const order = await company.sendOrder();
  await breakpoint.reached;
  return {order, breakpoint};
}

test('orders of a company without a connection go once it is connected', async () => {
  const newCompany = addCompanyActions(server, await seedCompany(server));
  await seedProducts(server, newCompany.id, [{externalId: 'P1'}]);
  await seedClients(server, newCompany.id, [{externalId: 'C1'}]);
  const order = await newCompany.sendOrder();

  await newCompany.connect(accounting.connection);

  await newCompany.waitForOrder(order, {status: 'accepted'});
  expect(accounting.getDocuments()).toHaveLength(1);
});

test('forwards an order that arrives during a run', async () => {
  const {breakpoint} = await sendHeldOrder();
  const lateOrder = await company.sendOrder();
  // The late order's own job finds the lock held and ends.
  await waitUntil(
    async () => (await server.database('graphile_worker.jobs')).length === 1,
  );

  breakpoint.resume();

  await company.waitForOrder(lateOrder, {status: 'accepted'});
  expect(getSubmissionCount()).toBe(2);
});

test('more hanging companies than pooled connections block no other', async () => {
  const hangingAccounting = await startMockAccounting({
    catalog: buildCatalog(),
    behavior: 'timeoutBeforeStoring',
  });
  const hangingCount = 12;
  for (let index = 0; index < hangingCount; index += 1) {
    const hangingCompany = addCompanyActions(server, await seedCompany(server));
    await hangingCompany.connect(hangingAccounting.connection);
    await hangingCompany.sendOrder();
  }
  await waitUntil(() => getSubmissionCount(hangingAccounting) === hangingCount);

  await company.waitForOrder(await company.sendOrder(), {status: 'accepted'});

  expect(
    await server.database('orders').where({status: 'queued', failureCount: 0}),
  ).toHaveLength(hangingCount);
  await hangingAccounting.close();
});

test('two instances submit each order once, in the order of upload', async () => {
  const stopOtherJobs = startJobs(server);

  const orders = await Promise.all(
    Array.from({length: 30}, () => company.sendOrder()),
  );
  await Promise.all(
    orders.map(order => company.waitForOrder(order, {status: 'accepted'})),
  );
  await stopOtherJobs();

  expect(getSubmissionCount()).toBe(30);
  expect(accounting.getDocuments().map(({number}) => number)).toEqual(
    orders.map((_, index) => `INV-${index + 1}`),
  );
});

test('the next instance finishes an order that a shutdown interrupted', async () => {
  const {order, breakpoint} = await sendHeldOrder();
  await stopJobs();
  breakpoint.resume();

  stopJobs = startJobs(server);

  await company.waitForOrder(order, {
    status: 'accepted',
    externalDocNo: 'SO-1001',
  });
  expect(accounting.getDocuments()).toHaveLength(1);
});

test('the sweep finishes an order after every database connection was cut', async () => {
  const {order, breakpoint} = await sendHeldOrder();
  await server.database.raw(`
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()`);
  breakpoint.resume();

  await waitUntil(async () => {
    await sweepCompanies(server);
    return (await company.getRow('orders', order)).status === 'accepted';
  });

  expect(accounting.getDocuments()).toHaveLength(1);
});

test('the periodic sweep refreshes a catalog that is due', async () => {
  accounting.catalog.products[0].balance = '7';
  await updateCompany(server.database, company.id, {
    nextRefreshAt: new Date(0),
  });

  await company.waitForRefresh();
  expect((await company.getRows('products'))[0].balance).toBe('7');
});

test('an order that changed during a run keeps its position in the queue', async () => {
  await stopJobs();
  const orders = [
    await company.sendOrder(),
    await company.sendOrder(),
    await company.sendOrder(),
  ];
  const breakpoint = createBreakpoint();
  accounting.configure({decideOrder: breakpoint.pause});
  stopJobs = startJobs(server);
  await breakpoint.reached;

  // As a worker does that has lost its lock.
  await company
    .selectRows('orders')
    .where({id: orders[1].id})
    .update({remoteId: orders[1].id});
  breakpoint.resume();

  await company.waitForOrder(orders[2], {status: 'accepted'});
  expect(accounting.getDocuments().map(({id}) => id)).toEqual(
    orders.map(({id}) => id),
  );
});

test('announces a finished refresh and a settled order', async () => {
  const events = [];
  const listener = await connectClient(server.config.databaseUrl);
  listener.on('notification', ({payload}) => events.push(JSON.parse(payload)));
  const {breakpoint} = await sendHeldOrder();
  await listener.query(`LISTEN ${EVENT_CHANNEL}`);

  await company.refresh();
  breakpoint.resume();
  await waitUntil(() => events.length === 2).finally(() => listener.end());

  expect(events).toEqual([
    {companyId: company.id, type: 'catalog', repId: null},
    {companyId: company.id, type: 'order', repId: company.rep.id},
  ]);
});
