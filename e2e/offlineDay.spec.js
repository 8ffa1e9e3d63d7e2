import {getTodayKey} from '@routebook/domain';
import {openSettings} from './support/accountSteps.js';
import {addClient} from './support/catalogSteps.js';
import {getButton, getVisibleText, openTab} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {addLines, getOrderStatus, startOrder} from './support/orderSteps.js';
import {
  checkIn,
  getCurrentStop,
  openRoute,
  openSupervisorTab,
  seedRoute,
  seedSale,
  skipStop,
} from './support/routeSteps.js';

async function sendLine(page, line) {
  await addLines(page, [line]);
  await getButton(page, 'Send').click();
  await expect(getOrderStatus(page)).toContainText('Queued');
}

async function visitAndOrder(page, line) {
  await checkIn(page);
  await expect(getCurrentStop(page)).toContainText('Checked in');
  await getCurrentStop(page).getByRole('button', {name: 'New order'}).click();
  await sendLine(page, line);
}

async function openOfflinePhone(openPhone, options) {
  const phone = await openPhone(options);
  await expect(getVisibleText(phone.page, /^Synced/)).toBeVisible();
  await phone.setOnline(false);
  return phone;
}

test('a day of offline work with restarts reaches the server once and in order', async ({
  company,
  openPhone,
  server,
}) => {
  test.slow();
  await seedRoute(company);
  const phone = await openOfflinePhone(openPhone, {
    user: company.rep,
    locationPermission: 'granted',
  });
  const {page} = phone;

  await visitAndOrder(page, {name: 'Apple Juice', qty: '10'});
  await phone.restart();
  await openRoute(page);
  await skipStop(page, 'Closed today');
  await phone.restart();
  await visitAndOrder(page, {name: 'Cheddar Cheese', qty: '2,5'});
  await phone.restart();
  await addClient(page, {Name: 'New Bakery'});
  await startOrder(page, 'New Bakery');
  await sendLine(page, {name: 'Espresso Beans'});
  await phone.restart();
  await expect(page.getByText('3 orders are saved on this')).toBeVisible();
  await phone.setOnline(true);

  const companyId = company.id;
  await expect
    .poll(() =>
      server.database('orders').where({companyId}).orderBy('invoiceNo'),
    )
    .toMatchObject([
      {total: '15.00', status: 'accepted'},
      {total: '7.50', status: 'accepted'},
      {total: '25.00', status: 'accepted'},
    ]);
  expect(company.accounting.getDocuments()).toHaveLength(3);
  expect(await server.database('routes').where({companyId})).toMatchObject([
    {stops: [{status: 'visited'}, {status: 'skipped'}, {status: 'visited'}]},
  ]);
  await openSettings(page);
  await expect(page.getByText('Everything is synced')).toBeVisible();
});

test.describe('a screen that stays open past midnight', () => {
  const now = new Date(`${getTodayKey()}T23:50`);
  const DATED_TIME = String.raw`\d+ \w+( \d{4})?, 23:5\d`;

  test('Orders lists the day’s orders under Yesterday', async ({
    company,
    openPhone,
  }) => {
    await seedSale(company, {total: '10'});
    const {page} = await openOfflinePhone(openPhone, {user: company.rep, now});
    await openTab(page, 'Orders');
    await expect(getVisibleText(page, /^Today$/).last()).toBeVisible();

    await page.clock.fastForward('15:00');

    await expect(getVisibleText(page, 'Yesterday')).toBeVisible();
  });

  test('Home adds the date to the time of the last sync', async ({
    company,
    openPhone,
  }) => {
    const {page} = await openOfflinePhone(openPhone, {user: company.rep, now});

    await page.clock.fastForward('15:00');

    await expect(
      getVisibleText(page, new RegExp(`Offline · ${DATED_TIME}`)),
    ).toBeVisible();
  });

  test('Plans adds the date to "Data as of"', async ({company, openPhone}) => {
    const user = company.supervisor;
    const {page} = await openOfflinePhone(openPhone, {user, now});
    await openSupervisorTab(page, 'Plans');

    await page.clock.fastForward('15:00');

    await expect(
      getVisibleText(page, new RegExp(`Data as of ${DATED_TIME}`)).last(),
    ).toBeVisible();
  });
});
