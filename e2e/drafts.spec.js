import {addDaysToKey, getTodayKey} from '@routebook/domain';
import {openSettings, signIn} from './support/accountSteps.js';
import {
  getButton,
  getRow,
  getVisibleText,
  pressButton,
  pressSheetButton,
} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {
  addLines,
  getOrderStatus,
  getOrderTotal,
  getQuantityButton,
  openOrder,
  startOrder,
  submitLineSheet,
} from './support/orderSteps.js';
import {findByName} from './support/routeSteps.js';

const today = getTodayKey();

/** A rep's phone on Order edit, with 2 Apple Juice for Harbour Deli. */
let phone;
let page;

/** Changes the catalog in accounting, and has the server read it. */
async function changeCatalog({accounting, admin}, applyChange) {
  applyChange(accounting.catalog);
  await admin.api.post('/company/accounting/refresh');
}

test.beforeEach(async ({company, openPhone}) => {
  phone = await openPhone({user: company.rep, now: new Date(`${today}T23:50`)});
  ({page} = phone);
  await startOrder(page);
  await addLines(page, [{name: 'Apple Juice', qty: '2'}]);
  await expect(page.getByText('Draft saved')).toBeVisible();
});

test('Home leads back to a draft that was left unfinished', async () => {
  await phone.restart();

  await getRow(page, '1 draft to finish').click();

  await expect(getRow(page, /Harbour Deli.*\$3\.00/)).toBeVisible();
});

test('a draft keeps its lines when its client changes', async () => {
  await getRow(page, 'Harbour Deli').click();
  await getRow(page, 'Corner Pantry').click();
  await getButton(page, 'Send').click();

  await expect(getOrderStatus(page)).toContainText('Accepted');
  await expect(getRow(page, 'Corner Pantry')).toBeVisible();
  await expect(page.getByText('2 pcs × $1.50')).toBeVisible();
});

test('a quantity with a comma between thousands is refused', async () => {
  await getQuantityButton(page, 'Apple Juice').click();

  await submitLineSheet(page, {qty: '1,000'});

  await expect(page.getByText('Remove the comma')).toBeVisible();
});

test('an open draft offers a list price that has just changed', async ({
  company,
}) => {
  await changeCatalog(company, ({products}) => {
    findByName(products, 'Apple Juice').price = '2.00';
  });
  await expect(page.getByText('List price is now $2.00')).toBeVisible();
  await expect(getOrderTotal(page)).toHaveText('$3.00');

  await getButton(page, 'Use the new prices').click();

  await expect(getOrderTotal(page)).toHaveText('$4.00');
});

test('an open draft marks a product that has left the catalog', async ({
  company,
}) => {
  await changeCatalog(company, catalog => {
    catalog.products = catalog.products.slice(1);
  });

  await expect(page.getByText('No longer in the catalog')).toBeVisible();
});

test('an open draft says that its client has been archived', async ({
  company,
}) => {
  await changeCatalog(company, catalog => {
    catalog.clients = catalog.clients.slice(1);
  });

  await expect(page.getByText('This client is archived')).toBeVisible();
});

test('a draft that is sent after midnight is dated on the new day', async ({
  company,
  server,
}) => {
  await page.clock.fastForward('15:00');

  await getButton(page, 'Send').click();

  await expect
    .poll(() =>
      server.database('orders').where({companyId: company.id}).pluck('date'),
    )
    .toEqual([addDaysToKey(today, 1)]);
});

test('sign-out names a draft, which is there at the next sign-in', async ({
  company,
}) => {
  await getButton(page, 'Back').click();
  await openSettings(page);

  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 draft');
  await pressSheetButton(page, 'Sign out');
  await signIn(page, company.rep);

  await openOrder(page, 'Harbour Deli');
  await expect(getVisibleText(page, '2 pcs × $1.50')).toBeVisible();
});
