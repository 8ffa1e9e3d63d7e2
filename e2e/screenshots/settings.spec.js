import {openSettings, queueInvalidLocation} from '../support/accountSteps.js';
import {
  fillFields,
  openTab,
  pressButton,
  pressSheetButton,
} from '../support/controls.js';
import {captureScreen, expect, test} from './support/fixtures.js';

test('a rep’s settings', async ({openPhone, demoCompany}) => {
  const phone = await openPhone({user: demoCompany.rep});
  const {page} = phone;
  await openSettings(page);
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await captureScreen(phone, 'settings/rep');

  await pressButton(page, 'Company details');
  await captureScreen(phone, 'settings/company-read-only');
  await pressButton(page, 'Back');

  await pressButton(page, 'Change password');
  await fillFields(page, {'New password': 'short'});
  await pressButton(page, 'Save');
  await captureScreen(phone, 'settings/password');
  await pressButton(page, 'Back');

  await queueInvalidLocation(phone, demoCompany.clients[0]);
  await pressButton(page, 'Sync now');
  await pressButton(page, 'The server rejected 1 change');
  await expect(page.getByText('Client location')).toBeVisible();
  await captureScreen(phone, 'settings/rejected');
  await pressButton(page, 'Back');

  await phone.setOnline(false);
  await captureScreen(phone, 'settings/offline');
  await pressButton(page, 'Sign out');
  await expect(page.getByText('Sign out with unsent work?')).toBeVisible();
  await captureScreen(phone, 'settings/sign-out');
});

test('a trader’s settings', async ({openStandalonePhone}) => {
  const phone = await openStandalonePhone();
  const {page} = phone;
  await pressButton(page, 'Use without account');
  await openSettings(page);
  await captureScreen(phone, 'settings/free-mode');

  await pressButton(page, 'Company details');
  await captureScreen(phone, 'settings/company');
  await fillFields(page, {'Company name': 'Maple Market'});
  await pressButton(page, 'Back');
  await captureScreen(phone, 'settings/discard');
  await pressSheetButton(page, 'Discard');

  await pressButton(page, 'Language');
  await captureScreen(phone, 'settings/language');
});

test('an admin’s settings in Russian, with long names', async ({
  openPhone,
  extremeCompany,
}) => {
  const phone = await openPhone({
    user: extremeCompany.admin,
    languageTags: ['ru-RU'],
  });
  await openTab(phone.page, 'Настройки');
  await captureScreen(phone, 'settings/admin-russian');

  await pressButton(phone.page, 'Сотрудники');
  await captureScreen(phone, 'admin/users-russian');
  await pressButton(phone.page, 'Пригласить сотрудника');
  await captureScreen(phone, 'admin/invite-russian');
});
