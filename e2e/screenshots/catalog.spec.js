import {startFreeMode} from '../support/accountSteps.js';
import {
  addClient,
  addProduct,
  archiveEditedRecord,
  openClient,
} from '../support/catalogSteps.js';
import {
  fillFields,
  getButton,
  getRow,
  getVisibleText,
  openTab,
  saveForm,
} from '../support/controls.js';
import {captureScreen, expect, test} from './support/fixtures.js';

async function captureConnectedScreens(phone, suffix) {
  const {page} = phone;
  await openTab(page, 'Goods');
  await getRow(page, '$').first().waitFor();
  await captureScreen(phone, `goods/list${suffix}`);
  await getRow(page, '$').first().click();
  await getVisibleText(page, 'From accounting').waitFor();
  await captureScreen(phone, `goods/product${suffix}`);
  await getButton(page, 'Back').click();

  await openTab(page, 'Clients');
  await getRow(page, 'overdue').first().waitFor();
  await captureScreen(phone, `clients/list${suffix}`);
  await getRow(page, 'overdue').first().click();
  await getVisibleText(page, 'From accounting').waitFor();
  await captureScreen(phone, `clients/client${suffix}`);
}

test('goods and clients', async ({demoCompany, openPhone}) => {
  const phone = await openPhone({user: demoCompany.admin});
  await captureConnectedScreens(phone, '');
  await getButton(phone.page, 'Edit client').click();
  await captureScreen(phone, 'clients/edit-linked');
});

test('goods and clients with long names', async ({
  extremeCompany,
  openPhone,
}) => {
  const phone = await openPhone({user: extremeCompany.admin});
  await captureConnectedScreens(phone, '-extreme');
});

test('list states', async ({company, openPhone}) => {
  const phone = await openPhone({user: company.rep});
  const {page} = phone;
  await openTab(page, 'Settings');
  await phone.setOnline(false);
  await addClient(page, {Name: 'Bakery Nord', Address: '19 Canal Walk'});
  await captureScreen(phone, 'clients/list-offline');
  await openClient(page, 'Bakery Nord');
  await captureScreen(phone, 'clients/client-pending');
  await getButton(page, 'Back').click();

  await phone.setState({heldSqlPattern: 'FROM products'});
  await openTab(page, 'Goods');
  await captureScreen(phone, 'goods/list-loading');
  await phone.setState({
    failingSqlPattern: 'FROM products',
    heldSqlPattern: null,
  });
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(phone, 'goods/list-error');
  await phone.setState({failingSqlPattern: null});
  await getButton(page, 'Close').click();
  await page.getByRole('searchbox').fill('caviar');
  await expect(getVisibleText(page, 'Nothing found')).toBeVisible();
  await captureScreen(phone, 'goods/list-no-results');
});

test('free mode', async ({openStandalonePhone}) => {
  const phone = await startFreeMode(openStandalonePhone);
  const {page} = phone;
  await openTab(page, 'Clients');
  await captureScreen(phone, 'clients/list-empty');
  await getButton(page, 'Add client').click();
  await saveForm(page, {});
  await captureScreen(phone, 'clients/edit-invalid');
  await getButton(page, 'Back').click();
  await openTab(page, 'Goods');
  await captureScreen(phone, 'goods/list-empty');

  await addProduct(page, {
    Name: 'Olive oil 5 l',
    Price: '42',
    Unit: 'can',
    Balance: '7',
    SKU: 'PA-1002',
    Group: 'Pantry',
  });
  await getRow(page, 'Olive oil').click();
  await getButton(page, 'Adjust stock').click();
  await fillFields(page, {'Quantity received': '24'});
  await captureScreen(phone, 'goods/stock-adjust');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(phone, 'goods/stock-history');
  await getButton(page, 'Edit product').click();
  await captureScreen(phone, 'goods/edit');
  await archiveEditedRecord(page);
  await expect(getButton(page, 'Restore')).toBeVisible();
  await captureScreen(phone, 'goods/product-archived');
  await getButton(page, 'Back').click();
  await getButton(page, 'Archived goods').click();
  await captureScreen(phone, 'goods/archive');
});
