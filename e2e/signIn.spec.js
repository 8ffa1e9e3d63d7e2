import {
  expireSessions,
  openSettings,
  queueInvalidLocation,
  signIn,
  startFreeMode,
} from './support/accountSteps.js';
import {
  fillFields,
  getTab,
  pressButton,
  pressSheetButton,
} from './support/controls.js';
import {expect, test} from './support/fixtures.js';

test('a wrong password is named, and the e-mail stays', async ({
  openPhone,
  company,
}) => {
  const {page} = await openPhone();

  await signIn(page, {...company.rep, password: 'wrong password'});

  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
  await expect(page.getByLabel('E-mail')).toHaveValue(company.rep.email);
});

test('signing in works once an unreachable server is back', async ({
  openPhone,
  company,
}) => {
  const phone = await openPhone({isServerReachable: false});
  await signIn(phone.page, company.rep);
  await expect(phone.page.getByText('Can’t reach the server')).toBeVisible();

  await phone.setState({isServerReachable: true});
  await pressButton(phone.page, /^Sign in$/);

  await expect(getTab(phone.page, 'Settings')).toBeVisible();
});

test('a deactivated user is told that they cannot sign in', async ({
  openPhone,
  company,
}) => {
  await company.admin.api
    .patch(`/users/${company.rep.id}`)
    .send({active: false})
    .expect(200);
  const {page} = await openPhone();

  await signIn(page, company.rep);

  await expect(page.getByText('You cannot sign in')).toBeVisible();
});

test('a release build refuses a server address without HTTPS', async ({
  openPhone,
  company,
}) => {
  const {page} = await openPhone({
    config: {defaultServerUrl: null, isCleartextAllowed: false},
  });

  await fillFields(page, {'Server address': 'http://127.0.0.1'});
  await signIn(page, company.rep);

  await expect(page.getByText('connects only over HTTPS')).toBeVisible();
});

test('an interrupted first sync resumes when the phone is back online', async ({
  openPhone,
  company,
}) => {
  const phone = await openPhone({heldRequestPattern: 'GET .*/sync'});
  await signIn(phone.page, company.rep);
  await expect(phone.page.getByText('Getting ready')).toBeVisible();
  await phone.setState({isOnline: false, heldRequestPattern: null});
  await expect(phone.page.getByText('Can’t reach the server')).toBeVisible();

  await phone.setOnline(true);

  await expect(getTab(phone.page, 'Settings')).toBeVisible();
});

test('an expired session asks for the password and then syncs', async ({
  openPhone,
  company,
  server,
}) => {
  const {page} = await openPhone({user: company.rep});
  await openSettings(page);
  await expireSessions(server, company.rep);
  await pressButton(page, 'Sync now');

  await fillFields(page, {Password: company.rep.password});
  await pressButton(page, 'Continue');

  await expect(page.getByText('Everything is synced')).toBeVisible();
});

test('sign-out removes a fully synced database', async ({
  openPhone,
  company,
}) => {
  const phone = await openPhone({user: company.rep});
  await openSettings(phone.page, 'Sign out');

  await pressSheetButton(phone.page, 'Sign out');

  await expect.poll(() => phone.listDatabaseNames()).toEqual([]);
});

test('sign-out names unsent work and keeps it for the next sign-in', async ({
  openPhone,
  company,
}) => {
  const phone = await openPhone({user: company.rep});
  const {page} = phone;
  await openSettings(page);
  await queueInvalidLocation(phone, company.clients[0]);

  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 change to a client');
  await pressSheetButton(page, 'Sign out');
  await signIn(page, company.rep);

  await expect(page.getByText('The server rejected 1 change')).toBeVisible();
});

test('a start on a full disk succeeds once there is space', async ({
  openStandalonePhone,
}) => {
  const phone = await openStandalonePhone({failingSqlPattern: 'CREATE TABLE'});
  await pressButton(phone.page, 'Use without account');
  await expect(phone.page.getByText('The phone is out of space')).toBeVisible();

  await phone.setState({failingSqlPattern: null});
  await pressButton(phone.page, 'Try again');

  await expect(getTab(phone.page, 'Settings')).toBeVisible();
});

test('a database of a newer version asks for an update and is kept', async ({
  openStandalonePhone,
}) => {
  const phone = await startFreeMode(openStandalonePhone);
  await expect(getTab(phone.page, 'Settings')).toBeVisible();
  await phone.queryDatabase('PRAGMA user_version = 999');

  await phone.restart();

  await expect(phone.page.getByText('Update Routebook')).toBeVisible();
  expect(await phone.listDatabaseNames()).toHaveLength(1);
  expect(phone.errors.splice(0)).toEqual([expect.stringContaining('999')]);
});
