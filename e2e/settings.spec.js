import {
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

async function openTraderSettings(openPhone, rowName) {
  const phone = await startFreeMode(openPhone);
  await openSettings(phone.page, rowName);
  return phone;
}

test('the chosen language persists across a restart', async ({
  openStandalonePhone,
}) => {
  const phone = await openTraderSettings(openStandalonePhone, 'Language');
  const russianTab = getTab(phone.page, 'Настройки');
  await phone.page.getByRole('radio', {name: 'Русский'}).click();
  await expect(russianTab).toBeVisible();

  await phone.restart();

  await expect(russianTab).toBeVisible();
});

test('leaving an edited form asks first and keeps the text', async ({
  openStandalonePhone,
}) => {
  const {page} = await openTraderSettings(
    openStandalonePhone,
    'Company details',
  );
  await fillFields(page, {'Company name': 'Maple Market'});

  await pressButton(page, /^Back$/);
  await pressSheetButton(page, 'Keep editing');

  await expect(page.getByLabel('Company name')).toHaveValue('Maple Market');
});

test('a trader’s data is unchanged after signing in to a company and back', async ({
  openPhone,
  company,
}) => {
  const {page} = await openTraderSettings(openPhone, 'Company details');
  await fillFields(page, {'Company name': 'Maple Market', Currency: 'eur'});
  await pressButton(page, 'Save');

  await pressButton(page, 'Sign in to a company');
  await pressSheetButton(page, 'Go to sign-in');
  await signIn(page, company.rep);
  await openSettings(page, 'Sign out');
  await pressSheetButton(page, 'Sign out');
  await pressButton(page, 'Use without account');
  await openSettings(page);

  await expect(page.getByText('Maple Market · EUR')).toBeVisible();
});

test('a wrong current password is named under its field', async ({
  openPhone,
  company,
}) => {
  const {page} = await openPhone({user: company.rep});
  await openSettings(page, 'Change password');

  await fillFields(page, {
    'Current password': 'wrong',
    'New password': 'a new password',
  });
  await pressButton(page, 'Save');

  await expect(
    page.getByText('That isn’t your current password.'),
  ).toBeVisible();
});

test('a changed password signs in', async ({openPhone, company, server}) => {
  const {email, password} = company.rep;
  const {page} = await openPhone({user: company.rep});
  await openSettings(page, 'Change password');

  await fillFields(page, {
    'Current password': password,
    'New password': 'a new password',
  });
  await pressButton(page, 'Save');

  await expect(page.getByText('Password changed')).toBeVisible();
  await server.api
    .post('/auth/login')
    .send({email, password: 'a new password'})
    .expect(200);
});

test('a rejected change can be discarded', async ({openPhone, company}) => {
  const phone = await openPhone({user: company.rep});
  const {page} = phone;
  await openSettings(page);
  await queueInvalidLocation(phone, company.clients[0]);
  await pressButton(page, 'Sync now');

  await pressButton(page, 'The server rejected 1 change');
  await pressButton(page, 'Discard');
  await pressSheetButton(page, 'Discard');

  await expect(page.getByText('No rejected changes')).toBeVisible();
});

test('a rep reads the company details and cannot edit them', async ({
  openPhone,
  company,
}) => {
  const {page} = await openPhone({user: company.rep});

  await openSettings(page, 'Company details');

  await expect(page.getByText('Only an admin can change them.')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('a supervisor switches between the two areas', async ({
  openPhone,
  company,
}) => {
  const {page} = await openPhone({user: company.supervisor});

  await openSettings(page, 'Switch to supervising');
  await expect(getTab(page, 'Goods')).toBeHidden();
  await openSettings(page, 'Switch to selling');

  await expect(getTab(page, 'Goods')).toBeVisible();
});
