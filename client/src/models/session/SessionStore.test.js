import {waitUntil} from '../../../../dev/testing';
import {setUpConnectedPhone} from '../../../../dev/testing/phoneFixture';

const fixture = setUpConnectedPhone();

async function queueOrderOffline(phone) {
  phone.controls.setOnline(false);
  return phone.sendOrder();
}

test('the token is kept out of the settings', async () => {
  const {settings, keychain} = fixture.phone.adapters;

  expect(await settings.getItem('account')).not.toContain(
    await keychain.getToken(),
  );
});

test('the app starts offline with the stored data', async () => {
  const {phone} = fixture;
  phone.controls.setOnline(false);

  await phone.restart();

  expect(await phone.listProducts()).toHaveLength(3);
});

test('sign-out deletes a database that the server has in full', async () => {
  const {phone} = fixture;

  await phone.sessionStore.signOut();

  expect(await phone.controls.listDatabaseNames()).toEqual([]);
});

test('sign-out keeps a queued order for the next sign-in', async () => {
  const {phone, company} = fixture;
  const order = await queueOrderOffline(phone);

  await phone.sessionStore.signOut();
  phone.controls.setOnline(true);
  await phone.signIn(company.rep);

  expect(await phone.waitForStatus(order, 'accepted')).toMatchObject({
    number: 'INV-1',
  });
});

test("another user does not see the previous user's draft", async () => {
  const {phone, company} = fixture;
  await phone.saveDraft();

  await phone.sessionStore.signOut();
  await phone.signIn(company.otherRep);

  expect(await phone.listOrders()).toEqual([]);
});

test('an ended session asks for the password and then sends the queue', async () => {
  const {phone, company, server} = fixture;
  const order = await queueOrderOffline(phone);
  await server.database('sessions').where({userId: company.rep.id}).delete();
  phone.controls.setOnline(true);
  await phone.sync();
  expect(phone.stores.syncStore.isPasswordRequired).toBe(true);

  await phone.sessionStore.confirmPassword(company.rep.password);

  await phone.waitForStatus(order, 'accepted');
  expect(phone.stores.syncStore.isPasswordRequired).toBe(false);
});

test('a deactivated user is signed out and the queue is kept', async () => {
  const {phone, company} = fixture;
  const setActive = active =>
    company.admin.api
      .patch(`/users/${company.rep.id}`)
      .send({active})
      .expect(200);
  const order = await queueOrderOffline(phone);
  await setActive(false);

  phone.controls.setOnline(true);
  await waitUntil(() => phone.sessionStore.status === 'signedOut');
  expect(phone.sessionStore.error.code).toBe('USER_DEACTIVATED');

  await setActive(true);
  await phone.signIn(company.rep);
  await phone.waitForStatus(order, 'accepted');
});

test("the trader's data is unchanged after a visit to a company", async () => {
  const {phone, company} = fixture;
  await phone.sessionStore.startFreeMode();
  await phone.stores.catalogStore.saveProduct({
    name: 'Honey',
    unit: 'jar',
    price: '7',
    balance: '10',
  });
  const products = await phone.listProducts();

  await phone.signIn(company.rep);
  await phone.sessionStore.signOut();
  await phone.sessionStore.startFreeMode();

  expect(await phone.listProducts()).toEqual(products);
});

test('starting over keeps the damaged file and loads the data again', async () => {
  const {phone} = fixture;
  const {database} = phone.adapters;
  const [damagedName] = await phone.controls.listDatabaseNames();
  const {open} = database;
  database.open = name =>
    name === damagedName
      ? Promise.reject(new Error('file is not a database'))
      : open(name);
  await phone.sessionStore.start();
  expect(phone.sessionStore.error.code).toBe('DATABASE_DAMAGED');

  await phone.sessionStore.startWithEmptyDatabase();
  await phone.sessionStore.stores.syncStore.syncNow();

  expect(await phone.listProducts()).toHaveLength(3);
  expect(await phone.controls.listDatabaseNames()).toContain(damagedName);
});
