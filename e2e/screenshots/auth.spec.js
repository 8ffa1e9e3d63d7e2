import {expireSessions, openSettings, signIn} from '../support/accountSteps.js';
import {fillFields, pressButton} from '../support/controls.js';
import {captureScreen, expect, test} from './support/fixtures.js';

test('sign-in and invitation', async ({openPhone, company}) => {
  const phone = await openPhone();
  const {page} = phone;
  await expect(page.getByText('Take orders anywhere')).toBeVisible();
  await captureScreen(phone, 'auth/sign-in');

  await signIn(page, {...company.rep, password: 'wrong password'});
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
  await captureScreen(phone, 'auth/sign-in-refused');

  await pressButton(page, 'I have an invitation code');
  await fillFields(page, {
    'Invitation code': 'AAAA',
    'New password': 'a long password',
  });
  await pressButton(page, 'Set password and sign in');
  await expect(page.getByText('This code is wrong')).toBeVisible();
  await captureScreen(phone, 'auth/invitation');
});

test('sign-in without a default server', async ({openStandalonePhone}) => {
  const phone = await openStandalonePhone();
  await pressButton(phone.page, /^Sign in$/);
  await expect(phone.page.getByText('Fill in this field')).toHaveCount(3);
  await captureScreen(phone, 'auth/sign-in-no-server');
});

test('first sync', async ({openPhone, company}) => {
  const phone = await openPhone({heldRequestPattern: 'GET .*/sync'});
  await signIn(phone.page, company.rep);
  await expect(phone.page.getByText('Getting ready')).toBeVisible();
  await captureScreen(phone, 'auth/first-sync');

  await phone.setOnline(false);
  await expect(phone.page.getByText('Can’t reach the server')).toBeVisible();
  await captureScreen(phone, 'auth/first-sync-offline');
});

test('expired session', async ({openPhone, company, server}) => {
  const phone = await openPhone({user: company.rep});
  await openSettings(phone.page);
  await expireSessions(server, company.rep);
  await pressButton(phone.page, 'Sync now');
  await expect(phone.page.getByText('Sign in again')).toBeVisible();
  await captureScreen(phone, 'auth/password-prompt');

  await pressButton(phone.page, 'Back');
  await captureScreen(phone, 'auth/password-alert');
});

test('full disk at start', async ({openStandalonePhone}) => {
  const phone = await openStandalonePhone({failingSqlPattern: 'CREATE TABLE'});
  await pressButton(phone.page, 'Use without account');
  await expect(phone.page.getByText('The phone is out of space')).toBeVisible();
  await captureScreen(phone, 'auth/storage-full');
});
