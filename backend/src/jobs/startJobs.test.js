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

function getSubmissionCount() {
  return accounting.requests.filter(({method}) => method === 'PUT').length;
}

function getMinutesUntil(instant) {
  return Math.round((instant - Date.now()) / 60000);
}

function waitForOutage(outageCount) {
  return waitUntil(() =>
    server.database('companies').where({id: company.id, outageCount}).first(),
  );
}

/** Sends an order and holds its call to accounting. */
async function sendHeldOrder() {
  const breakpoint = createBreakpoint();
  accounting.configure({decideOrder: breakpoint.pause});
  const order = await company.sendOrder();
  await breakpoint.reached;
  return {order, breakpoint};
}

describe('backoff', () => {
  test('a failing order waits 1, 5, then 15 minutes', async () => {
    accounting.configure({behavior: 'timeoutBeforeStoring'});
    const order = await company.sendOrder();
    const delays = [];

    for (const failureCount of [1, 2, 3, 4]) {
      const row = await company.waitForOrder(order, {failureCount});
      delays.push(getMinutesUntil(row.nextAttemptAt));
      await company.selectRows('orders').update({nextAttemptAt: new Date(0)});
      await sweepCompanies(server);
    }

    expect(delays).toEqual([1, 5, 15, 15]);
  });

  test('an outage makes the whole queue wait 1, 5, then 15 minutes', async () => {
    accounting.configure({interceptRequest: () => 503});
    await company.sendOrder();
    const delays = [];

    for (const outageCount of [1, 2, 3]) {
      delays.push(
        getMinutesUntil((await waitForOutage(outageCount)).outageRetryAt),
      );
      await server.database('companies').update({outageRetryAt: new Date(0)});
      await sweepCompanies(server);
    }

    expect(delays).toEqual([1, 5, 15]);
  });

  test('"Sync now" during a failing call is not lost', async () => {
    accounting.configure({behavior: 'timeoutBeforeStoring'});
    const {order, breakpoint} = await sendHeldOrder();
    accounting.configure({decideOrder: () => ({behavior: 'accept'})});

    await company.refresh();
    breakpoint.resume();

    await company.waitForOrder(order, {status: 'accepted'});
    expect(getSubmissionCount()).toBe(2);
  });
});

describe('an outage', () => {
  test('shows its cause to the admin and keeps orders queued', async () => {
    accounting.configure({
      credentials: {username: 'routebook', password: 'changed'},
    });

    await company.sendOrder();
    await waitForOutage(1);

    expect((await company.getRecord()).accounting).toMatchObject({
      status: 'invalidCredentials',
      lastError: 'Accounting answered with HTTP status 401',
      waitingOrderCount: 1,
    });
  });

  test('keeps the order of upload', async () => {
    accounting.configure({interceptRequest: () => 503});
    const orders = [];
    for (const outageCount of [1, 2, 3]) {
      orders.push(await company.sendOrder());
      await waitForOutage(outageCount);
    }

    accounting.configure({interceptRequest: null});
    await company.refresh();

    await company.waitForOrder(orders[2], {status: 'accepted'});
    expect(accounting.getDocuments().map(({id}) => id)).toEqual(
      orders.map(({id}) => id),
    );
  });

  test('ends when a periodic refresh succeeds', async () => {
    accounting.configure({interceptRequest: () => 503});
    const order = await company.sendOrder();
    await waitForOutage(1);

    accounting.configure({interceptRequest: null});
    await server.database('companies').update({nextRefreshAt: new Date(0)});
    await sweepCompanies(server);

    await company.waitForOrder(order, {status: 'accepted'});
    expect((await company.getRecord()).accounting.status).toBe('connected');
  });
});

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
  await waitUntil(
    () =>
      hangingAccounting.requests.filter(({method}) => method === 'PUT')
        .length === hangingCount,
  );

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
