import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {activateUser} from '../backend/src/services/authService.js';
import {inviteUser} from '../backend/src/services/userService.js';
import {buildCatalog, TEST_PASSWORD, waitUntil} from '../dev/testing/index.js';
import {answerWithError} from '../dev/testing/phoneFixture.js';
import {
  findRoute,
  listPlans,
  savePhoneClient,
  savePlan,
  saveRoute,
  visitStop,
} from './support/phoneData.js';
import {signInAgain} from './support/restorableServer.js';
import {setUpRestoreFixture} from './support/restoreFixture.js';

const fixture = setUpRestoreFixture();

async function listClientIds(phone) {
  return (await phone.listClients()).map(({id}) => id);
}

async function syncAll(...phones) {
  for (const phone of phones) {
    await phone.sync();
  }
}

test('the server starts on a loaded dump only after the command has run', async () => {
  const {server} = fixture;
  await server.loadBackup(await server.createBackup());
  await expect(server.start()).rejects.toThrow('npm run database:restored');

  const {stdout} = await promisify(execFile)(
    'npm',
    ['run', 'database:restored'],
    {env: {...process.env, DATABASE_URL: server.config.databaseUrl}},
  );
  await server.start();

  expect(stdout).toMatch(/Test Wholesale: the next invoice is INV-1\d{3}\./);
});

test('a session that was ended after the backup does not work again', async () => {
  const {server, company} = fixture;
  const backup = await server.createBackup();
  await company.rep.api.post('/auth/logout');

  await fixture.restore(backup);

  expect((await company.rep.api.get('/sync')).status).toBe(401);
});

describe('clients', () => {
  test('one that accounting already has keeps its id and its note', async () => {
    const {server, company, accounting, phone} = fixture;
    const backup = await server.createBackup();
    const id = await savePhoneClient(phone, {note: 'Back door'});
    await company.waitForRow('clients', {id}, {syncState: 'synced'});
    await phone.sync();

    await fixture.restore(backup);
    await fixture.reconnect(phone);

    expect(await company.getRow('clients', {id})).toMatchObject({
      note: 'Back door',
      archived: false,
    });
    expect(accounting.catalog.clients).toHaveLength(3);
  });

  test('one that accounting lacks goes before the unsent order that needs it', async () => {
    const {server, accounting, phone} = fixture;
    const backup = await server.createBackup();
    accounting.configure({decideClient: () => ({behavior: 'refuse'})});
    const clientId = await savePhoneClient(phone);
    await phone.sync();

    await fixture.restore(backup);
    accounting.configure({decideClient: null});
    const order = await phone.sendOrder({clientId});
    await fixture.reconnect(phone);

    await phone.waitForStatus(order, 'accepted');
    expect(accounting.catalog.clients).toHaveLength(3);
  });

  test('a note written after the restore outlasts an older copy', async () => {
    const {server, company, phone} = fixture;
    const [id] = await listClientIds(phone);
    const backup = await server.createBackup();
    await savePhoneClient(phone, {id, note: 'Older'});
    await phone.sync();
    await fixture.restore(backup);
    const otherPhone = await fixture.openPhone(company.otherRep);
    await savePhoneClient(otherPhone, {id, note: 'Newer'});
    await otherPhone.sync();

    await fixture.reconnect(phone);

    expect((await phone.listClients())[0].note).toBe('Newer');
  });
});

test('an order for a product that the backup lacks waits for accounting to be read', async () => {
  const {server, company, accounting, phone} = fixture;
  const backup = await server.createBackup();
  accounting.catalog.products.push(buildCatalog({productCount: 4}).products[3]);
  await company.refresh();
  await phone.sync();
  const product = (await phone.listProducts())[3];
  accounting.configure({interceptRequest: () => 503});
  await fixture.restore(backup);
  const order = await phone.sendOrder({lines: [{product}]});
  await signInAgain(phone, company.rep);
  expect((await phone.findOrder(order)).status).toBe('queued');

  accounting.configure({interceptRequest: null});
  await phone.stores.syncStore.syncNow();

  await phone.waitForStatus(order, 'accepted');
});

describe('routes and plans', () => {
  test("a lost route takes the newest stops and the rep's visits", async () => {
    const {server, company, phone} = fixture;
    const supervisorPhone = await fixture.openPhone(company.supervisor);
    const [firstId, secondId] = await listClientIds(phone);
    const backup = await server.createBackup();
    await saveRoute(supervisorPhone, company.rep, [firstId]);
    await syncAll(supervisorPhone, phone);
    phone.controls.setOnline(false);
    await visitStop(phone, (await findRoute(phone, company.rep)).stops[0]);
    await saveRoute(supervisorPhone, company.rep, [secondId, firstId]);
    await supervisorPhone.sync();

    await fixture.restore(backup);
    await fixture.reconnect(supervisorPhone);
    await fixture.reconnect(phone);

    expect((await findRoute(phone, company.rep)).stops).toMatchObject([
      {clientId: secondId, status: 'planned'},
      {clientId: firstId, status: 'visited'},
    ]);
  });

  test("a changed plan returns from the supervisor's phone", async () => {
    const {server, company, phone} = fixture;
    const supervisorPhone = await fixture.openPhone(company.supervisor);
    await savePlan(supervisorPhone, company.rep, 10);
    await supervisorPhone.sync();
    const backup = await server.createBackup();
    await savePlan(supervisorPhone, company.rep, 20);
    await supervisorPhone.sync();

    await fixture.restore(backup);
    await fixture.reconnect(supervisorPhone);
    await fixture.reconnect(phone);

    expect(await listPlans(phone)).toMatchObject([{targetVisits: 20}]);
  });
});

describe('a copy that has not reached the server', () => {
  async function failRecovery(status, code) {
    const {server, company, phone} = fixture;
    const backup = await server.createBackup();
    const order = await phone.waitForStatus(
      await phone.sendOrder(),
      'accepted',
    );
    await fixture.restore(backup);
    const isCopy = request => request.url.startsWith('/recovery');
    phone.interceptRequest = answerWithError(isCopy, status, code);
    await signInAgain(phone, company.rep);
    await waitUntil(async () => {
      await phone.sync();
      return !(await phone.stores.syncStore.countUnsentWork()).isEmpty;
    });
    return order;
  }

  test('is sent after a restart of the app', async () => {
    const {company, phone} = fixture;
    const order = await failRecovery(503, 'SERVICE_UNAVAILABLE');

    await phone.stop();
    phone.interceptRequest = null;
    await phone.start();

    await company.waitForOrder(order, {status: 'accepted', number: 'INV-1'});
  });

  test('stays on the phone when it is rejected, and can be retried', async () => {
    const {company, phone} = fixture;
    const order = await failRecovery(422, 'UNKNOWN_USER');
    const [entry] = await phone.stores.syncStore.listRejectedChanges();
    expect((await phone.findOrder(order)).status).toBe('accepted');

    phone.interceptRequest = null;
    await phone.stores.syncStore.retryRejectedChange(entry.id);

    await company.waitForOrder(order, {status: 'accepted'});
  });

  test('leaves the phone when the user discards it', async () => {
    const {phone} = fixture;
    await failRecovery(422, 'UNKNOWN_USER');
    const [entry] = await phone.stores.syncStore.listRejectedChanges();

    await phone.stores.syncStore.discardRejectedChange(entry.id);

    expect(await phone.listOrders()).toEqual([]);
  });
});

test('a user whom the backup lacks is invited again and returns their orders', async () => {
  const {server, company} = fixture;
  const user = {email: `new-${company.rep.email}`, password: TEST_PASSWORD};
  const inviteRep = () =>
    inviteUser(server, company.admin, {
      email: user.email,
      name: 'New rep',
      role: 'rep',
    });
  const backup = await server.createBackup();
  await activateUser(server, {...(await inviteRep()), ...user}, '127.0.0.1');
  const phone = await fixture.openPhone(user);
  const order = await phone.waitForStatus(await phone.sendOrder(), 'accepted');
  await fixture.restore(backup);
  phone.controls.setOnline(true);
  await phone.sync();
  await phone.sessionStore.signOut();

  const {invitationCode} = await inviteRep();
  await phone.sessionStore.activate({invitationCode, password: user.password});

  await company.waitForOrder(order, {status: 'accepted', number: 'INV-1'});
});
