import {addDaysToKey, getTodayKey} from '@routebook/domain';
import {getButton, getVisibleText, openTab} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {
  addLines,
  cancelOpenOrder,
  getOrderStatus,
  openOrder,
  sendOrder,
  startOrder,
  typeLine,
} from './support/orderSteps.js';

const REFUSAL = {behavior: 'refuse', reason: 'Credit limit reached'};

async function sendOrderOffline(phone) {
  await startOrder(phone.page);
  await phone.setOnline(false);
  await addLines(phone.page, [{name: 'Apple Juice'}]);
  await getButton(phone.page, 'Send').click();
  await expect(getOrderStatus(phone.page)).toContainText('Queued');
}

test('acceptance 4: an offline order is queued, then sent, then accepted', async ({
  company,
  openPhone,
}) => {
  company.accounting.configure({pendingMs: 2000});
  const phone = await openPhone({user: company.rep});
  const {page} = phone;
  await sendOrderOffline(phone);
  await expect(page.getByText('Waiting for the server')).toBeVisible();

  await phone.setOnline(true);

  await expect(getOrderStatus(page)).toContainText('Sent');
  await expect(getOrderStatus(page)).toContainText('Accepted', {
    timeout: 20000,
  });
  await expect(page.getByText(/^SO-\d+$/)).toBeVisible();
});

test('acceptance 5: a refused order shows the reason, and is edited and sent again', async ({
  company,
  openPhone,
}) => {
  company.accounting.configure(REFUSAL);
  const {page} = await openPhone({user: company.rep});
  await sendOrder(page, [{name: 'Espresso Beans', qty: '30'}]);
  await expect(getOrderStatus(page)).toContainText('Error');
  await expect(getVisibleText(page, REFUSAL.reason)).toBeVisible();

  company.accounting.configure({behavior: 'accept'});
  await getButton(page, 'Edit order').click();
  await typeLine(page, {name: 'Espresso Beans', qty: '3'});
  await getButton(page, 'Send').click();

  await expect(getOrderStatus(page)).toContainText('Accepted');
  await expect(page.getByText('3 bag × $25.00')).toBeVisible();
  await expect(getButton(page, 'Edit order')).toBeHidden();
});

test('an order on the server says that it waits for accounting', async ({
  company,
  openPhone,
}) => {
  company.accounting.configure({behavior: 'timeoutBeforeStoring'});
  const {page} = await openPhone({user: company.rep});

  await sendOrder(page);

  await expect(page.getByText('Waiting for accounting')).toBeVisible();
  await expect(getOrderStatus(page)).toContainText('Queued');
});

test('an order sent at 23:30 on 31 January at UTC−6 keeps that date when it syncs in February', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone({
    user: company.rep,
    timezoneId: 'America/Chicago',
    now: new Date('2027-01-31T23:30:00-06:00'),
  });
  await sendOrderOffline(phone);

  await phone.page.clock.setSystemTime(new Date('2027-02-01T08:00:00-06:00'));
  await phone.setOnline(true);

  await expect(getOrderStatus(phone.page)).toContainText('Accepted');
  await expect(phone.page.getByText(/^31 January/)).toBeVisible();
  expect(
    await server
      .database('orders')
      .where({companyId: company.id})
      .pluck('date'),
  ).toEqual(['2027-01-31']);
});

test('a cancelled order offers no invoice', async ({company, openPhone}) => {
  const phone = await openPhone({user: company.rep});
  await sendOrderOffline(phone);

  await cancelOpenOrder(phone.page);

  await expect(getOrderStatus(phone.page)).toContainText('Cancelled');
  await expect(getButton(phone.page, 'Share invoice')).toBeHidden();
});

test('a supervisor corrects a rep’s refused order, which stays the rep’s', async ({
  company,
  openPhone,
}) => {
  company.accounting.configure(REFUSAL);
  const repPhone = await openPhone({user: company.rep});
  await sendOrder(repPhone.page);
  await expect(getOrderStatus(repPhone.page)).toContainText('Error');
  company.accounting.configure({behavior: 'accept'});

  const {page} = await openPhone({user: company.supervisor});
  await openOrder(page, 'Harbour Deli');
  await getButton(page, 'Edit order').click();
  await getButton(page, 'More Apple Juice').click();
  await getButton(page, 'Send').click();

  await expect(getOrderStatus(repPhone.page)).toContainText('Accepted');
  await expect(repPhone.page.getByText('2 pcs × $1.50')).toBeVisible();
});

test.describe('the Orders list', () => {
  const getCards = page => page.getByRole('button', {name: /\$1\.50/});

  async function openOrders(openPhone, company, user) {
    const {rep, otherRep, clients, products} = company;
    const lines = [{product: products[0], qty: '1'}];
    await company.seedOrders([
      {rep, client: clients[0], lines, date: addDaysToKey(getTodayKey(), -1)},
      {rep, client: clients[1], lines, status: 'error', errorText: 'No credit'},
      {rep: otherRep, client: clients[2], lines},
    ]);
    const {page} = await openPhone({user});
    await openTab(page, 'Orders');
    return page;
  }

  test('groups orders by day', async ({company, openPhone}) => {
    const page = await openOrders(openPhone, company, company.supervisor);

    await expect(page.getByRole('heading')).toHaveText([
      'Orders',
      'Today',
      'Yesterday',
    ]);
    await expect(getVisibleText(page, /^\d orders?$/)).toHaveText([
      '2 orders',
      '1 order',
    ]);
  });

  test('filters by status', async ({company, openPhone}) => {
    const page = await openOrders(openPhone, company, company.rep);

    await page.getByRole('radio', {name: 'Error 1'}).click();

    await expect(getCards(page)).toContainText([/Corner Pantry.*No credit/]);
    await expect(getCards(page)).toHaveCount(1);
  });

  test('searches by client', async ({company, openPhone}) => {
    const page = await openOrders(openPhone, company, company.rep);

    await page.getByRole('searchbox').fill('HARBOUR');

    await expect(getCards(page)).toHaveText([/Harbour Deli/]);
  });

  test('filters by date', async ({company, openPhone}) => {
    const page = await openOrders(openPhone, company, company.rep);

    await getButton(page, 'Filter by dates').click();
    await page
      .getByRole('dialog')
      .getByRole('button', {
        name: new RegExp(`\\b${new Date().getDate()} \\p{L}`, 'u'),
      })
      .first()
      .click();
    await getButton(page, 'Apply').click();

    await expect(getCards(page)).toHaveText([/Corner Pantry/]);
  });

  test('lets a supervisor filter by rep', async ({company, openPhone}) => {
    const page = await openOrders(openPhone, company, company.supervisor);

    await getButton(page, 'Filter by representative').click();
    await page.getByRole('radio', {name: company.otherRep.name}).click();

    await expect(getCards(page)).toHaveText([/Station Kiosk/]);
  });
});
