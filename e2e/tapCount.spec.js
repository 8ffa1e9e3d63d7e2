import {addDaysToKey, getTodayKey} from '@routebook/domain';
import {buildCatalog} from '../dev/testing/index.js';
import {getButton} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {getOrderStatus} from './support/orderSteps.js';

/**
 * Seeds today's one-stop route, whose client buys 10 products every 14 days.
 * The tap that opens the client is the first one counted.
 */
async function openClientFromRoute({createCompany, openPhone}) {
  const company = await createCompany({
    catalog: buildCatalog({productCount: 12}),
  });
  const {rep, clients, products} = company;
  const [client] = clients;
  const lines = products.slice(0, 10).map(product => ({product, qty: '2'}));
  await company.seedOrders(
    [42, 28, 14].map(daysAgo => ({
      rep,
      client,
      lines,
      date: addDaysToKey(getTodayKey(), -daysAgo),
    })),
  );
  await company.seedRoutes([{rep, stops: [{client}]}]);
  const phone = await openPhone({user: rep});
  await getButton(phone.page, 'Route').click();
  await expect
    .poll(() => phone.queryDatabase('SELECT id FROM orders'))
    .toHaveLength(3);
  await phone.setOnline(false);
  await phone.page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });
  await getButton(phone.page, /Client 1/)
    .first()
    .click();
  return phone.page;
}

async function expectQueuedOrder(page) {
  await expect(getOrderStatus(page)).toContainText('Queued');
  await expect(page.getByRole('heading', {name: 'Items · 10'})).toBeVisible();
}

const getTapCount = page => page.evaluate(() => window.tapCount);

test('tap count: from the route, a repeated 10-line order is sent offline in 3', async ({
  createCompany,
  openPhone,
}) => {
  const page = await openClientFromRoute({createCompany, openPhone});

  await getButton(page, 'Repeat last').click();
  await getButton(page, 'Send').click();

  await expectQueuedOrder(page);
  expect(await getTapCount(page)).toBe(3);
});

test('tap count: from the route, an order of all due products is sent offline in at most 6', async ({
  createCompany,
  openPhone,
}) => {
  const page = await openClientFromRoute({createCompany, openPhone});

  await getButton(page, 'New order').click();
  await getButton(page, 'Add items').click();
  await getButton(page, 'Add all 10 due items').click();
  await getButton(page, 'Review order').click();
  await getButton(page, 'Send').click();

  await expectQueuedOrder(page);
  expect(await getTapCount(page)).toBeLessThanOrEqual(6);
});
