import {openSettings} from '../support/accountSteps.js';
import {
  getButton,
  getRow,
  getVisibleText,
  openTab,
  pressSheetButton,
} from '../support/controls.js';
import {captureScreen, expect, test} from './support/fixtures.js';

/** Holds the SQL that `openScreen` starts, then fails it, then lets it through. */
async function captureLoadingAndError(phone, {name, sqlPattern, openScreen}) {
  const retryButton = getButton(phone.page, 'Try again');
  await phone.setState({heldSqlPattern: sqlPattern});
  await openScreen();
  await captureScreen(phone, `${name}-loading`);
  await phone.setState({failingSqlPattern: sqlPattern, heldSqlPattern: null});
  await expect(retryButton).toBeVisible();
  await captureScreen(phone, `${name}-error`);
  await phone.setState({failingSqlPattern: null});
  await retryButton.click();
}

/** The banner of a failed statement stays until it is closed. */
function closeStorageBanner(page) {
  return getButton(page, 'Close').click();
}

async function captureNoResults(phone, name) {
  await phone.page.getByRole('searchbox').fill('caviar');
  await expect(getVisibleText(phone.page, 'Nothing found')).toBeVisible();
  await captureScreen(phone, `${name}-no-results`);
}

test('Clients and a client', async ({company, openPhone}) => {
  const phone = await openPhone({user: company.rep});
  const {page} = phone;
  await expect(getVisibleText(page, /^Synced/)).toBeVisible();
  await captureLoadingAndError(phone, {
    name: 'clients/list',
    sqlPattern: 'FROM clients',
    openScreen: () => openTab(page, 'Clients'),
  });
  await expect(getRow(page, 'Harbour Deli')).toBeVisible();
  await captureLoadingAndError(phone, {
    name: 'clients/client',
    sqlPattern: 'FROM clients',
    openScreen: () => getRow(page, 'Harbour Deli').click(),
  });
  await getButton(page, 'Back').click();
  await closeStorageBanner(page);
  await captureNoResults(phone, 'clients/list');
});

test('Orders and an order', async ({demoCompany, openPhone}) => {
  const phone = await openPhone({user: demoCompany.rep});
  const {page} = phone;
  const orderRow = getRow(page, /INV-.*Accepted/).first();
  await openTab(page, 'Orders');
  await expect(orderRow).toBeVisible();
  await captureLoadingAndError(phone, {
    name: 'ordering/detail',
    sqlPattern: 'FROM orders',
    openScreen: () => orderRow.click(),
  });
  await getButton(page, 'Back').click();
  await closeStorageBanner(page);
  await getButton(page, 'Filter by dates').click();
  await captureScreen(phone, 'ordering/list-dates');
  await pressSheetButton(page, 'Close');
  await captureNoResults(phone, 'ordering/list');
});

test('the route and a product', async ({company, openPhone}) => {
  const phone = await openPhone({user: company.rep});
  const {page} = phone;
  await expect(getVisibleText(page, /^Synced/)).toBeVisible();
  await expect(getButton(page, 'Route')).toBeVisible();
  await captureLoadingAndError(phone, {
    name: 'home/route',
    sqlPattern: 'FROM route',
    openScreen: () => getButton(page, 'Route').click(),
  });
  await getButton(page, 'Back').click();
  await openTab(page, 'Goods');
  await expect(getRow(page, 'Apple Juice')).toBeVisible();
  await captureLoadingAndError(phone, {
    name: 'goods/product',
    sqlPattern: 'FROM products',
    openScreen: () => getRow(page, 'Apple Juice').click(),
  });
});

test('Users', async ({company, openPhone}) => {
  const phone = await openPhone({user: company.admin});
  const {page} = phone;
  await expect(getVisibleText(page, /^Synced/)).toBeVisible();
  await openSettings(page);
  await captureLoadingAndError(phone, {
    name: 'admin/users',
    sqlPattern: 'FROM users',
    openScreen: () => getRow(page, 'Users').click(),
  });
});

test('Orders while it loads', async ({company, openPhone}) => {
  const phone = await openPhone({user: company.rep});
  await expect(getVisibleText(phone.page, /^Synced/)).toBeVisible();
  await phone.setState({heldSqlPattern: 'FROM orders'});
  await openTab(phone.page, 'Orders');
  await captureScreen(phone, 'ordering/list-loading');
});

test('offline screens', async ({demoCompany, openPhone}) => {
  const phone = await openPhone({user: demoCompany.admin});
  const {page} = phone;
  await expect(getVisibleText(page, /^Synced/)).toBeVisible();
  await phone.setOnline(false);
  await openTab(page, 'Orders');
  await captureScreen(phone, 'ordering/list-offline');
  await openTab(page, 'Goods');
  await captureScreen(phone, 'goods/list-offline');
  await openSettings(page, 'Users');
  await captureScreen(phone, 'admin/users-offline');
  await getButton(page, 'Back').click();
  await openSettings(page, /Accounting/);
  await captureScreen(phone, 'admin/accounting-offline');
});
