import {fillConnection, openSettings} from '../support/accountSteps.js';
import {
  fillFields,
  pressButton,
  pressSheetButton,
} from '../support/controls.js';
import {captureScreen, expect, test} from './support/fixtures.js';

test('users', async ({openPhone, demoCompany}) => {
  const phone = await openPhone({user: demoCompany.admin});
  const {page} = phone;
  await openSettings(page, 'Users');
  await pressButton(page, 'Invite a user');
  await fillFields(page, {
    Name: 'Noor Haddad',
    'E-mail': `noor.${demoCompany.admin.email}`,
  });
  await page.getByRole('radio', {name: 'Supervisor'}).click();
  await captureScreen(phone, 'admin/invite');

  await pressButton(page, 'Create code');
  await expect(page.getByText('Send this code to')).toBeVisible();
  await captureScreen(phone, 'admin/invitation-code');

  await pressButton(page, 'Done');
  await expect(page.getByText('Invited')).toBeVisible();
  await captureScreen(phone, 'admin/users');

  await pressButton(page, demoCompany.rep.name);
  await captureScreen(phone, 'admin/user');
  await pressButton(page, 'Change name or role');
  await captureScreen(phone, 'admin/user-edit');
  await pressSheetButton(page, 'Close');
  await pressButton(page, 'Deactivate');
  await captureScreen(phone, 'admin/deactivation');
});

test('connecting accounting', async ({openPhone, emptyCompany}) => {
  const phone = await openPhone({user: emptyCompany.admin});
  const {page} = phone;
  const {connection} = emptyCompany.accounting;
  await expect(page.getByText('Set up your company')).toBeVisible();
  await captureScreen(phone, 'admin/setup-checklist');

  await openSettings(page, /Accounting/);
  await captureScreen(phone, 'admin/accounting-not-connected');

  await pressButton(page, 'Connect accounting');
  await captureScreen(phone, 'admin/connection');

  await fillConnection(page, connection);
  await fillFields(page, {Password: 'wrong'});
  await pressButton(page, 'Test');
  await expect(page.getByText('refused these credentials')).toBeVisible();
  await captureScreen(phone, 'admin/connection-refused');

  await fillConnection(page, connection);
  await pressButton(page, 'Test');
  await expect(page.getByText('The connection works')).toBeVisible();
  await captureScreen(phone, 'admin/connection-test');
});

test('accounting status', async ({openPhone, company}) => {
  const phone = await openPhone({user: company.admin});
  const {page} = phone;
  company.accounting.catalog.products[0].price = 'unknown';
  await openSettings(page, /Accounting/);
  await pressButton(page, 'Refresh');
  await expect(page.getByText('Skipped rows · 1')).toBeVisible();
  await captureScreen(phone, 'admin/accounting');

  company.accounting.configure({interceptRequest: () => 401});
  await pressButton(page, 'Refresh');
  await expect(page.getByText('Last error')).toBeVisible();
  await captureScreen(phone, 'admin/accounting-failing');

  await pressButton(page, 'Edit');
  await fillConnection(page, company.accounting.connection);
  await page.getByRole('switch').click();
  await captureScreen(phone, 'admin/connection-edit');
  await pressButton(page, 'Save');
  await captureScreen(phone, 'admin/new-database');
});
