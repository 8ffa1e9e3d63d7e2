import {
  activateOnNewPhone,
  fillConnection,
  openSettings,
  shareInvitationCode,
} from './support/accountSteps.js';
import {
  fillFields,
  getTab,
  pressButton,
  pressSheetButton,
} from './support/controls.js';
import {expect, test} from './support/fixtures.js';

async function openUser(openPhone, admin, user) {
  const phone = await openPhone({user: admin});
  await openSettings(phone.page, 'Users');
  await pressButton(phone.page, new RegExp(`^${user.name} `));
  return phone;
}

test('an invited rep signs in with the shared code', async ({
  openPhone,
  company,
}) => {
  const email = `noor.${company.admin.email}`;
  const phone = await openPhone({user: company.admin});
  await openSettings(phone.page, 'Users');
  await pressButton(phone.page, 'Invite a user');
  await fillFields(phone.page, {Name: 'Noor Haddad', 'E-mail': email});
  await pressButton(phone.page, 'Create code');

  const {page: repPage} = await activateOnNewPhone(
    openPhone,
    await shareInvitationCode(phone),
  );
  await openSettings(repPage);

  await expect(repPage.getByText(email)).toBeVisible();
});

test('inviting a used e-mail names the cause', async ({openPhone, company}) => {
  const {page} = await openPhone({user: company.admin});
  await openSettings(page, 'Users');
  await pressButton(page, 'Invite a user');

  await fillFields(page, {Name: 'Noor Haddad', 'E-mail': company.rep.email});
  await pressButton(page, 'Create code');

  await expect(
    page.getByText('Someone already uses this e-mail.'),
  ).toBeVisible();
});

test('a password reset gives a code that signs the user in', async ({
  openPhone,
  company,
}) => {
  const phone = await openUser(openPhone, company.admin, company.rep);
  await pressButton(phone.page, 'Reset password');
  await pressSheetButton(phone.page, 'Create code');

  const {page: repPage} = await activateOnNewPhone(
    openPhone,
    await shareInvitationCode(phone),
  );
  await openSettings(repPage);

  await expect(repPage.getByText(company.rep.email)).toBeVisible();
});

test('a rep who is made a supervisor can switch to supervising', async ({
  openPhone,
  company,
}) => {
  const repPhone = await openPhone({user: company.rep});
  const {page} = await openUser(openPhone, company.admin, company.rep);

  await pressButton(page, 'Change name or role');
  await page.getByRole('radio', {name: 'Supervisor'}).click();
  await pressSheetButton(page, 'Save');

  await expect(async () => {
    await openSettings(repPhone.page);
    expect(
      await repPhone.page.getByText('Switch to supervising').isVisible(),
    ).toBe(true);
  }).toPass();
});

test('the last admin cannot drop the admin role', async ({
  openPhone,
  company,
}) => {
  const {page} = await openUser(openPhone, company.admin, company.admin);

  await pressButton(page, 'Change name or role');
  await page.getByRole('switch', {name: 'Admin'}).click();
  await pressSheetButton(page, 'Save');

  await expect(
    page.getByText('The company needs one active admin.'),
  ).toBeVisible();
});

test('deactivation first shows the rep’s refused orders and routes', async ({
  openPhone,
  company,
}) => {
  const {
    rep,
    clients: [client],
    products: [product],
  } = company;
  await company.seedOrders([
    {
      rep,
      client,
      lines: [{product, qty: '1'}],
      status: 'error',
      errorText: 'Credit limit',
    },
  ]);
  await company.seedRoutes([{rep, stops: [{client}]}]);
  const {page} = await openUser(openPhone, company.admin, rep);

  await pressButton(page, 'Deactivate');

  await expect(page.getByRole('dialog')).toContainText(
    /Refused orders1Routes ahead1/,
  );
});

test('deactivation signs the rep out and says why', async ({
  openPhone,
  company,
}) => {
  const repPhone = await openPhone({user: company.rep});
  const {page} = await openUser(openPhone, company.admin, company.rep);

  await pressButton(page, 'Deactivate');
  await pressSheetButton(page, 'Deactivate');

  await expect(repPhone.page.getByText('You cannot sign in')).toBeVisible();
});

test('the next invoice number cannot be decreased', async ({
  openPhone,
  company,
}) => {
  await company.admin.api
    .patch('/company')
    .send({nextInvoiceNo: 50})
    .expect(200);
  const {page} = await openPhone({user: company.admin});
  await openSettings(page, 'Company details');

  await fillFields(page, {'Next number': '7'});
  await pressButton(page, 'Save');

  await expect(page.getByText('can only go up')).toBeVisible();
});

test('an admin tests and saves the accounting connection', async ({
  openPhone,
  createCompany,
}) => {
  const company = await createCompany({isConnected: false});
  const {page} = await openPhone({user: company.admin});
  await openSettings(page, /^Accounting/);
  await pressButton(page, 'Connect accounting');
  await fillConnection(page, company.accounting.connection);

  await pressButton(page, 'Test');
  await expect(page.getByRole('dialog')).toContainText('Apple Juice');
  await pressSheetButton(page, 'Done');
  await pressButton(page, 'Save');

  await expect(
    page.getByRole('heading', {name: 'Connected', exact: true}),
  ).toBeVisible();
});

test('a switch to another database is confirmed and replaces the goods', async ({
  openPhone,
  company,
  addAccounting,
}) => {
  const product = {
    externalId: '1',
    sku: 'TEA',
    name: 'Green Tea',
    unit: 'box',
    price: '4',
    balance: '9',
  };
  const {accounting} = await addAccounting(company, {
    isConnected: false,
    catalog: {products: [product], clients: []},
  });
  const phone = await openPhone({user: company.admin});
  await openSettings(phone.page, /^Accounting/);
  await pressButton(phone.page, 'Edit');
  await fillConnection(phone.page, accounting.connection);

  await phone.page.getByRole('switch', {name: 'different database'}).click();
  await pressButton(phone.page, 'Save');
  await pressSheetButton(phone.page, 'Switch database');

  await expect
    .poll(() =>
      phone.queryDatabase('SELECT name FROM products WHERE archived = 0'),
    )
    .toEqual([{name: 'Green Tea'}]);
});

test('the checklist on Home leads a new admin to accounting', async ({
  openPhone,
  createCompany,
}) => {
  const company = await createCompany({isConnected: false});
  const {page} = await openPhone({user: company.admin});
  const checklistTitle = page.getByText('Set up your company');
  await expect(checklistTitle).toBeVisible();

  await pressButton(page, 'Connect accounting');
  await fillConnection(page, company.accounting.connection);
  await pressButton(page, 'Save');

  await expect(getTab(page, 'Home')).toBeVisible();
  await expect(checklistTitle).toBeHidden();
});

test('a supervisor who is no admin is told whom to ask', async ({
  openPhone,
  createCompany,
}) => {
  const {admin, supervisor} = await createCompany({isConnected: false});

  const {page} = await openPhone({user: supervisor});

  await expect(
    page.getByText(`finish the set-up: ${admin.name}`),
  ).toBeVisible();
});
