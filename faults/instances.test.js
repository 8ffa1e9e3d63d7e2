import {createDatabase} from '../backend/src/config/database.js';
import {createLogger} from '../backend/src/config/logger.js';
import {EVENT_CHANNEL} from '../backend/src/models/eventModel.js';
import {withCompanyLock} from '../backend/src/models/revisionModel.js';
import {
  buildOrderUpload,
  createApiClient,
  createBreakpoint,
  createTestDatabase,
  createTestEnvironment,
  openEventSocket,
  startConnectedCompany,
  waitForBlockedQuery,
  waitUntil,
} from '../dev/testing/index.js';
import {startServerProcess} from './support/serverProcess.js';

/** Waiting orders must move again within this time after a fault. */
const RECOVERY_TIMEOUT_MS = 90000;
const ORDER_COUNT = 5;

jest.setTimeout(RECOVERY_TIMEOUT_MS + 60000);

let testDatabase;
let environment;
let database;
let instances;
let company;
let accounting;
let uploads;

/** PostgreSQL shows `index` as the application name of its connections. */
function startInstance(index) {
  return startServerProcess({...environment, PGAPPNAME: String(index)});
}

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  environment = createTestEnvironment(testDatabase.url);
  database = createDatabase(
    `${testDatabase.url}?application_name=test`,
    createLogger({logLevel: 'silent'}),
  );
  instances = await Promise.all([startInstance(0), startInstance(1)]);
});

beforeEach(async () => {
  const server = {url: instances[0].url, database};
  ({company, accounting} = await startConnectedCompany(server));
  const catalog = {
    products: await company.getRows('products'),
    clients: await company.getRows('clients'),
  };
  uploads = Array.from({length: ORDER_COUNT}, () => buildOrderUpload(catalog));
});

afterEach(() => accounting.close());

afterAll(async () => {
  await Promise.all(instances.map(instance => instance.kill()));
  await database.destroy();
  await testDatabase.drop();
});

function postOrder({url}, upload) {
  return createApiClient(url, company.rep.token).post('/orders').send(upload);
}

/** Repeats each upload until it is answered with 200, as a phone does. */
async function uploadOrders(instance) {
  for (const upload of uploads) {
    await waitUntil(async () => (await postOrder(instance, upload)).ok);
  }
}

/** Runs `injectFault` while the uploads wait for the company's lock. */
function interruptUploads(instance, injectFault) {
  return withCompanyLock(database, company.id, async () => {
    const responses = Promise.allSettled(
      uploads.map(upload => postOrder(instance, upload)),
    );
    await waitForBlockedQuery({database});
    await injectFault();
    return {responses};
  }).then(({responses}) => responses);
}

/** Runs `injectFault` while accounting handles the first order, then stores it. */
async function interruptForwarding(injectFault) {
  const breakpoint = createBreakpoint();
  accounting.configure({decideOrder: breakpoint.pause});
  await uploadOrders(instances[0]);
  await breakpoint.reached;
  await injectFault();
  breakpoint.resume();
}

function terminateServerConnections() {
  return database.raw(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND backend_type = 'client backend'
       AND application_name <> 'test'`,
  );
}

/** Returns the index of the instance that holds a forwarding lock. */
async function findForwardingIndex() {
  const {name} = await database('pg_locks')
    .join('pg_stat_activity', 'pg_locks.pid', 'pg_stat_activity.pid')
    .where({locktype: 'advisory', datname: database.raw('current_database()')})
    .first({name: 'application_name'});
  return Number(name);
}

/** Waits until the instance `index` listens for events, and returns that backend's pid. */
async function waitForListenerPid(index) {
  const {pid} = await waitUntil(() =>
    database('pg_stat_activity')
      .where({
        datname: database.raw('current_database()'),
        application_name: String(index),
        state: 'idle',
        query: `LISTEN ${EVENT_CHANNEL}`,
      })
      .first('pid'),
  );
  return pid;
}

async function expectEachOrderOnce() {
  const listOrders = () => company.selectRows('orders').orderBy('invoiceNo');
  await waitUntil(
    async () => (await listOrders()).every(({status}) => status === 'accepted'),
    RECOVERY_TIMEOUT_MS,
  );
  const orders = await listOrders();
  expect(orders.map(({number}) => number)).toEqual(
    uploads.map((upload, index) => `INV-${index + 1}`),
  );
  expect(accounting.getDocuments().map(({id}) => id)).toEqual(
    orders.map(({id}) => id),
  );
}

test('an instance is killed during uploads, which are repeated to the other', async () => {
  await interruptUploads(instances[0], instances[0].kill);

  await uploadOrders(instances[1]);

  await expectEachOrderOnce();
  instances[0] = await startInstance(0);
});

test('the instance that is forwarding is killed, and the other goes on', async () => {
  let killedIndex;

  await interruptForwarding(async () => {
    killedIndex = await findForwardingIndex();
    await instances[killedIndex].kill();
  });

  await expectEachOrderOnce();
  instances[killedIndex] = await startInstance(killedIndex);
});

test('database connections are terminated during uploads', async () => {
  await interruptUploads(instances[0], terminateServerConnections);

  await uploadOrders(instances[0]);

  await expectEachOrderOnce();
});

test('database connections are terminated during forwarding', async () => {
  await interruptForwarding(terminateServerConnections);

  await expectEachOrderOnce();
});

test('an event crosses instances after their connections were terminated', async () => {
  const terminatedPid = await waitForListenerPid(1);
  await terminateServerConnections();
  await waitUntil(async () => (await waitForListenerPid(1)) !== terminatedPid);
  const {socket, waitForEvent} = await openEventSocket(
    instances[1].url,
    company.supervisor.token,
  );

  await uploadOrders(instances[0]);

  await expect(waitForEvent('order')).resolves.toBe(true);
  socket.close();
});
