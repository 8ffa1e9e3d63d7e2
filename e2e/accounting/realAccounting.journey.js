import {
  REFUSED_QUANTITY,
  TEST_CLIENT,
} from '../../dev/accountingContract/testCatalog.js';
import {connectAccounting, seedCompany} from '../../dev/testing/index.js';
import {getButton, getVisibleText, openTab} from '../support/controls.js';
import {test as baseTest, expect} from '../support/fixtures.js';
import {
  addLines,
  cancelOpenOrder,
  getOrderStatus,
  startOrder,
  typeLine,
} from '../support/orderSteps.js';

/** A system's module reads its settings on import, so only one is loaded. */
const SYSTEM_LOADERS = {
  tryton: async () =>
    (await import('../../dev/tryton/trytonSystem.js')).trytonSystem,
  dolibarr: async () =>
    (await import('../../dev/dolibarr/dolibarrSystem.js')).dolibarrSystem,
};

const test = baseTest.extend({
  /** A rep's phone in a new company that is connected to the project's system. */
  rep: async ({server, openPhone}, provide, {project}) => {
    const system = await SYSTEM_LOADERS[project.name]();
    const company = await seedCompany(server);
    await connectAccounting(server, company.admin, system);
    const {page} = await openPhone({user: company.rep});
    async function listDocuments() {
      const [orderId] = await server
        .database('orders')
        .where({companyId: company.id})
        .pluck('id');
      return system.listDocuments(orderId);
    }
    await provide({page, system, listDocuments});
  },
});

async function sendOrder(page, lines) {
  await startOrder(page, TEST_CLIENT.name);
  await addLines(page, lines);
  await getButton(page, 'Send').click();
}

async function sendRefusedOrder({page, system}) {
  await sendOrder(page, [{name: 'Water', qty: REFUSED_QUANTITY}]);
  await expect(getVisibleText(page, system.refusalPattern)).toBeVisible();
}

test('an order is confirmed, and its number and gross total reach the phone', async ({
  rep: {page, listDocuments},
}) => {
  await sendOrder(page, [{name: 'Coffee', qty: '2'}]);

  await expect(getOrderStatus(page)).toContainText('Accepted');
  const documents = await listDocuments();
  expect(documents).toMatchObject([{isConfirmed: true, quantities: [2]}]);
  await expect(
    page.getByText(documents[0].number, {exact: true}).filter({visible: true}),
  ).toBeVisible();
  await expect(getVisibleText(page, '$24.00')).toBeVisible();
});

test('a refusal reaches the phone, and the edited order is accepted', async ({
  rep,
}) => {
  const {page, listDocuments} = rep;
  await sendRefusedOrder(rep);

  await getButton(page, 'Edit order').click();
  await typeLine(page, {name: 'Water', qty: '3'});
  await getButton(page, 'Send').click();

  await expect(getOrderStatus(page)).toContainText('Accepted');
  expect(await listDocuments()).toMatchObject([
    {isConfirmed: true, quantities: [3]},
  ]);
});

test('cancelling a refused order withdraws its document', async ({rep}) => {
  await sendRefusedOrder(rep);

  await cancelOpenOrder(rep.page);

  await expect(getOrderStatus(rep.page)).toContainText('Cancelled');
  expect(await rep.listDocuments()).toEqual([]);
});

test("the phone shows the system's own debts", async ({
  rep: {page, system},
}) => {
  const {debt, overdueDebt} = await system.getDebts();

  await openTab(page, 'Clients');
  await page.getByRole('searchbox').fill(TEST_CLIENT.name);
  await page.getByRole('button', {name: TEST_CLIENT.name}).click();

  await expect(getVisibleText(page, `$${debt}`).last()).toBeVisible();
  await expect(getVisibleText(page, `$${overdueDebt}`).last()).toBeVisible();
});
