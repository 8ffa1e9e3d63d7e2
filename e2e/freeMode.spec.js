import {startFreeMode} from './support/accountSteps.js';
import {
  addClient,
  addProduct,
  archiveEditedRecord,
  openClient,
} from './support/catalogSteps.js';
import {
  getButton,
  getRow,
  getVisibleText,
  openTab,
  saveForm,
} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {
  addLines,
  cancelOpenOrder,
  getOrderStatus,
} from './support/orderSteps.js';

const HONEY = {Name: 'Honey', Price: '7,50', Unit: 'jar', Balance: '10'};

async function sellHoney(page, qty) {
  await addProduct(page, HONEY);
  await addClient(page, {Name: 'Corner Shop'});
  await openClient(page, 'Corner Shop');
  await getButton(page, 'New order').click();
  await addLines(page, [{name: 'Honey', qty}]);
  await getButton(page, 'Send').click();
}

async function reopenGoods(phone) {
  await phone.restart();
  await openTab(phone.page, 'Goods');
}

test('acceptance 1: a free-mode order from a fresh app lowers the balance', async ({
  openStandalonePhone,
}) => {
  const phone = await startFreeMode(openStandalonePhone);
  const {page} = phone;

  await sellHoney(page, '3');

  await expect(getOrderStatus(page)).toContainText('Accepted');
  expect((await phone.getRecords()).requests).toEqual([]);
  await reopenGoods(phone);
  await expect(getRow(page, 'Honey')).toContainText('7 jar');
  await getRow(page, 'Honey').click();
  await expect(getRow(page, 'Order INV-1')).toContainText('−3');
});

test('cancelling an accepted order returns its stock', async ({
  openStandalonePhone,
}) => {
  const phone = await startFreeMode(openStandalonePhone);
  const {page} = phone;
  await sellHoney(page, '3');

  await cancelOpenOrder(page);

  await expect(getOrderStatus(page)).toContainText('Cancelled');
  await reopenGoods(phone);
  await expect(getRow(page, 'Honey')).toContainText('10 jar');
});

test('a write-off below zero is saved with a warning', async ({
  openStandalonePhone,
}) => {
  const {page} = await startFreeMode(openStandalonePhone);
  await addProduct(page, HONEY);
  await getRow(page, 'Honey').click();
  await getButton(page, 'Adjust stock').click();
  await page.getByRole('radio', {name: 'Write-off'}).click();

  await saveForm(page, {'Quantity written off': '12'});

  await expect(
    getVisibleText(page, 'More went out than came in'),
  ).toBeVisible();
  await expect(getVisibleText(page, '−12')).toBeVisible();
});

test('an invalid price is named beside its field and the typed name stays', async ({
  openStandalonePhone,
}) => {
  const {page} = await startFreeMode(openStandalonePhone);
  await openTab(page, 'Goods');
  await getButton(page, 'Add product').click();

  await saveForm(page, {Name: 'Honey', Price: 'cheap'});

  await expect(page.getByRole('alert')).toHaveText('Enter a number, like 12.5');
  await expect(
    page.getByRole('textbox', {name: 'Name', exact: true}),
  ).toHaveValue('Honey');
});

test('an unknown scanned code can become a new product', async ({
  openStandalonePhone,
}) => {
  const phone = await startFreeMode(openStandalonePhone, {
    presentedCode: '4601234567893',
  });
  const {page} = phone;
  await addProduct(page, HONEY);

  await getButton(page, 'Scan a barcode').click();
  await getButton(page, 'Add product').click();

  await expect(
    page.getByRole('textbox', {name: 'Barcode', exact: true}),
  ).toHaveValue('4601234567893');
});

test('a scan fills the barcode field of a product', async ({
  openStandalonePhone,
}) => {
  const {page} = await startFreeMode(openStandalonePhone, {
    presentedCode: '4601234567893',
  });
  await openTab(page, 'Goods');
  await getButton(page, 'Add product').click();

  await getButton(page, 'Scan a barcode').click();

  await expect(
    page.getByRole('textbox', {name: 'Barcode', exact: true}),
  ).toHaveValue('4601234567893');
});

test('an archived product leaves the list and can be restored', async ({
  openStandalonePhone,
}) => {
  const {page} = await startFreeMode(openStandalonePhone);
  await addProduct(page, HONEY);
  await getRow(page, 'Honey').click();
  await getButton(page, 'Edit product').click();

  await archiveEditedRecord(page);
  await expect(getButton(page, 'Restore')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'Add your first product')).toBeVisible();

  await getButton(page, 'Archived goods').click();
  await getRow(page, 'Honey').click();
  await getButton(page, 'Restore').click();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'The archive is empty')).toBeVisible();
});

test("the trader edits a client's debt", async ({openStandalonePhone}) => {
  const {page} = await startFreeMode(openStandalonePhone);
  await addClient(page, {Name: 'Corner Shop'});
  await openClient(page, 'Corner Shop');
  await getButton(page, 'Edit client').click();

  await saveForm(page, {Debt: '120,5'});

  await expect(getVisibleText(page, '$120.50')).toBeVisible();
});
