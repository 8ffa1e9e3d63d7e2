import {addClient, openClient} from './support/catalogSteps.js';
import {
  getButton,
  getRow,
  getVisibleText,
  openTab,
} from './support/controls.js';
import {expect, test} from './support/fixtures.js';

test('acceptance 6: a synced debt has a timestamp and cannot be edited', async ({
  company,
  openPhone,
}) => {
  const {page} = await openPhone({user: company.rep});

  await openClient(page, 'Harbour Deli');

  await expect(
    getVisibleText(page, /From accounting, as of \d\d:\d\d/),
  ).toBeVisible();
  await expect(getVisibleText(page, '$1,860.00')).toBeVisible();
  await getButton(page, 'Edit client').click();
  await expect(
    page.getByRole('textbox', {name: 'Name', exact: true}),
  ).not.toBeEditable();
  await expect(
    page.getByRole('textbox', {name: 'Debt', exact: true}),
  ).toHaveCount(0);
});

test('acceptance 7: the saved zero-stock filter survives a restart', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({user: company.rep});
  const {page} = phone;
  await openTab(page, 'Goods');
  await expect(getRow(page, 'Greek Yogurt')).toBeVisible();
  await page.getByRole('switch', {name: 'Include zero stock'}).click();
  await getButton(page, 'Save as default').click();
  await expect(getButton(page, 'Save as default')).toBeHidden();

  await phone.restart();
  await openTab(page, 'Goods');

  await expect(getRow(page, 'Apple Juice')).toBeVisible();
  await expect(getRow(page, 'Greek Yogurt')).toBeHidden();
});

test('a group narrows the goods', async ({company, openPhone}) => {
  const {page} = await openPhone({user: company.rep});
  await openTab(page, 'Goods');

  await page.getByRole('radio', {name: 'Dairy'}).click();

  await expect(getRow(page, 'Apple Juice')).toBeHidden();
  await expect(getRow(page, 'Cheddar Cheese')).toBeVisible();
});

test('a camera scan opens the product', async ({company, openPhone}) => {
  const {page} = await openPhone({
    user: company.rep,
    presentedCode: '2000000000022',
  });
  await openTab(page, 'Goods');

  await getButton(page, 'Scan a barcode').click();

  await expect(
    page.getByRole('heading', {name: 'Cheddar Cheese'}),
  ).toBeVisible();
});

test('a barcode typed into search with Enter opens the product', async ({
  company,
  openPhone,
}) => {
  const {page} = await openPhone({user: company.rep});
  await openTab(page, 'Goods');

  await page.getByRole('searchbox').pressSequentially('2000000000022\n');

  await expect(
    page.getByRole('heading', {name: 'Cheddar Cheese'}),
  ).toBeVisible();
});

test('a client made offline is pending until accounting has it', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({user: company.rep});
  const {page} = phone;
  await openTab(page, 'Clients');
  await phone.setOnline(false);

  await addClient(page, {Name: 'Bakery Nord', Address: '19 Canal Walk'});
  await expect(getRow(page, 'Bakery Nord')).toContainText(
    'Pending in accounting',
  );

  await phone.setOnline(true);
  await expect(getRow(page, 'Bakery Nord')).toContainText('No debt');
});

test('leaving a changed client form asks first', async ({
  company,
  openPhone,
}) => {
  const {page} = await openPhone({user: company.rep});
  await openTab(page, 'Clients');
  await getButton(page, 'New client').click();
  const nameField = page.getByRole('textbox', {name: 'Name', exact: true});
  await nameField.fill('Bakery Nord');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(nameField).toHaveValue('Bakery Nord');
});

test('a client can be called and opened in maps', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({user: company.rep});
  await openClient(phone.page, 'Harbour Deli');

  await getRow(phone.page, 'Call').click();
  await getRow(phone.page, 'Open in maps').click();

  expect(await phone.getRecords()).toMatchObject({
    phoneCalls: ['555 0142'],
    openedMaps: [{address: '14 Quay Street'}],
  });
});
