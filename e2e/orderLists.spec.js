import {updateRow} from '../dev/testing/index.js';
import {openClient} from './support/catalogSteps.js';
import {getButton, getRow} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {getOrderStatus, openOrder} from './support/orderSteps.js';
import {
  findByName,
  getCard,
  openSupervisorTab,
  seedSale,
} from './support/routeSteps.js';

function getOrderCards(page) {
  return getRow(page, /\$\d+\.\d\d.*(Accepted|Queued)/);
}

test.beforeEach(async ({company}) => {
  const client = findByName(company.clients, 'Corner Pantry');
  await seedSale(company, {total: '10'});
  await seedSale(company, {total: '20', client});
  await seedSale(company, {total: '30', client, rep: company.otherRep});
});

test('Client detail opens the orders of that client', async ({
  company,
  openPhone,
}) => {
  const {page} = await openPhone({user: company.rep});
  await openClient(page, 'Corner Pantry');

  await getButton(page, 'See all').click();

  await expect(getOrderCards(page)).toHaveText([/Corner Pantry\$20\.00/]);
});

test('a new order in a client’s list is for that client', async ({
  company,
  openPhone,
}) => {
  const {page} = await openPhone({user: company.rep});
  await openClient(page, 'Corner Pantry');
  await getButton(page, 'See all').click();

  await getButton(page, 'New order').click();

  await expect(getRow(page, /Corner Pantry.*Debt/)).toBeVisible();
});

test('a rep’s day opens the orders of that rep', async ({
  company,
  openPhone,
}) => {
  const {page} = await openPhone({user: company.supervisor});
  await openSupervisorTab(page, 'Team');
  await getCard(page, 'memberCard', company.otherRep).click();

  await getButton(page, 'All orders').click();

  await expect(getOrderCards(page)).toHaveText([/\$30\.00/]);
});

test('a supervisor’s unsent orders are their own', async ({
  company,
  openPhone,
}) => {
  const {page} = await openPhone({user: company.supervisor});

  await getRow(page, 'Unsent orders').click();

  await expect(
    getButton(page, `Remove filter: ${company.supervisor.name}`),
  ).toBeVisible();
});

test('an order of an archived client cannot be repeated', async ({
  company,
  openPhone,
  server,
}) => {
  const client = findByName(company.clients, 'Harbour Deli');
  await updateRow(server, 'clients', client, {archived: true});
  const {page} = await openPhone({user: company.rep});

  await openOrder(page, 'Harbour Deli');

  await expect(getOrderStatus(page)).toContainText('Accepted');
  await expect(getButton(page, 'Repeat order')).toBeHidden();
});
