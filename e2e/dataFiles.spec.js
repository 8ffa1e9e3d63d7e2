import {openSettings, startFreeMode} from './support/accountSteps.js';
import {getTab, openTab, pressButton} from './support/controls.js';
import {
  chooseImportFile,
  importPriceList,
  pickBackup,
  PRICE_LIST,
} from './support/dataFileSteps.js';
import {expect, test} from './support/fixtures.js';

let phone;
let page;

test.beforeEach(async ({openStandalonePhone}) => {
  phone = await startFreeMode(openStandalonePhone);
  page = phone.page;
});

function listProducts(targetPhone = phone) {
  return targetPhone.queryDatabase(
    'SELECT name, price, balance FROM products ORDER BY name',
  );
}

test('the empty goods list leads to an import that fills it', async () => {
  await openTab(page, 'Goods');
  await pressButton(phone.page, 'Import from a spreadsheet');
  await phone.setNextPickedFile(PRICE_LIST);
  await pressButton(phone.page, 'Choose a file');
  await pressButton(phone.page, 'Preview');
  await pressButton(phone.page, 'Import 6 products');
  await pressButton(phone.page, 'Done');
  await expect(
    page.getByRole('button', {name: /Aged cheddar.*14\.20.*3\.2/}),
  ).toBeVisible();
});

test('the report gives the number and cause of a skipped row', async () => {
  await importPriceList(phone);
  await expect(page.getByText('Row 10 · Green tea')).toBeVisible();
  await expect(page.getByText('Same SKU as row 6')).toBeVisible();
});

test('the trader chooses a column that was not recognized', async () => {
  await chooseImportFile(phone, 'Clients', {
    name: 'shops.csv',
    content: 'Kunde;Phone\nHarbour Deli;0131 496 0000',
  });
  await expect(page.getByRole('button', {name: 'Preview'})).toBeDisabled();
  await pressButton(phone.page, /^Name/);
  await page.getByRole('radio', {name: /Kunde/}).click();
  await pressButton(phone.page, 'Preview');
  await pressButton(phone.page, 'Import 1 client');
  await expect(page.getByText('Import finished')).toBeVisible();
  expect(await phone.queryDatabase('SELECT name, phone FROM clients')).toEqual([
    {name: 'Harbour Deli', phone: '0131 496 0000'},
  ]);
});

test('an ambiguous number is read as the trader answers', async () => {
  await chooseImportFile(phone, 'Goods', {
    name: 'prices.csv',
    content: 'Name;Price\nSaffron;1,234',
  });
  await page.getByRole('radio', {name: '1234 (thousands)'}).click();
  await pressButton(phone.page, 'Preview');
  await expect(page.getByText('$1,234.00')).toBeVisible();
});

test('going back from the preview returns to the columns', async () => {
  await chooseImportFile(phone, 'Goods', PRICE_LIST);
  await pressButton(phone.page, 'Preview');
  await expect(page.getByText('Skipped rows')).toBeVisible();
  await pressButton(phone.page, /^Back$/);
  await expect(page.getByText('Check the columns')).toBeVisible();
});

test('an app that is killed during an import keeps none of it', async () => {
  await phone.setState({heldSqlPattern: 'INTO stockMoves'});
  await chooseImportFile(phone, 'Goods', PRICE_LIST);
  await pressButton(phone.page, 'Preview');
  await pressButton(phone.page, 'Import 6 products');
  await expect(page.getByText('Importing…')).toBeVisible();
  await phone.restart();
  await expect(getTab(page, 'Goods')).toBeVisible();
  expect(await listProducts()).toEqual([]);
});

test('the stock export opens the share sheet with a workbook', async () => {
  await importPriceList(phone);
  await pressButton(phone.page, 'Done');
  await openSettings(phone.page, 'Export to a spreadsheet');
  await pressButton(phone.page, 'Stock and prices');
  expect((await phone.waitForShare()).fileName).toMatch(/^Stock-.*\.xlsx$/);
});

test('Settings shows the time of a shared backup', async () => {
  await openSettings(phone.page, 'Back up');
  await expect(page.getByText(/Last backup: Today/)).toBeVisible();
});

test('a backup restores on a new phone with the entered invoice number', async ({
  openStandalonePhone,
}) => {
  await importPriceList(phone);
  await pressButton(phone.page, 'Done');
  await openSettings(phone.page, 'Back up');
  const {bytes} = await phone.waitForShare();

  const newPhone = await startFreeMode(openStandalonePhone);
  await pickBackup(newPhone, bytes);
  await newPhone.page.getByLabel('Next invoice number').fill('58');
  await pressButton(newPhone.page, /^Restore$/);

  await expect(newPhone.page.getByText('Backup restored')).toBeVisible();
  await pressButton(newPhone.page, 'Company details');
  await expect(newPhone.page.getByLabel(/Next .*number/)).toHaveValue('58');
  expect(await listProducts(newPhone)).toEqual(await listProducts());
});

test('declining the confirmation of a restore keeps the data', async () => {
  await openSettings(phone.page, 'Back up');
  const {bytes} = await phone.waitForShare();
  await importPriceList(phone);
  await pressButton(phone.page, 'Done');
  await pickBackup(phone, bytes);
  await pressButton(phone.page, /^Restore$/);
  await pressButton(phone.page, 'Cancel');
  await expect(page.getByText('This can’t be undone.')).toBeHidden();
  expect(await listProducts()).toHaveLength(6);
});

test('a damaged backup is refused with its cause', async () => {
  await openSettings(phone.page, 'Back up');
  const {bytes} = await phone.waitForShare();
  await pickBackup(phone, bytes.slice(0, -20));
  await expect(page.getByText(/This backup is damaged/)).toBeVisible();
});
