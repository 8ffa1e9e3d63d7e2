import {startFreeMode} from './support/accountSteps.js';
import {addClient, addProduct} from './support/catalogSteps.js';
import {
  getButton,
  getTab,
  getVisibleText,
  openTab,
} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {addLines, getOrderStatus, sendOrder} from './support/orderSteps.js';
import {interruptHistory, openSupervisorTab} from './support/routeSteps.js';

async function returnHome(page, status) {
  await expect(getOrderStatus(page)).toContainText(status);
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
}

test('counts an unsent order until the phone is online', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({user: company.rep});
  const {page} = phone;
  await expect(getVisibleText(page, /^Synced/)).toBeVisible();
  await phone.setOnline(false);

  await sendOrder(page);
  await returnHome(page, 'Queued');
  await expect(getVisibleText(page, /^Offline · \d\d:\d\d/)).toBeVisible();
  await expect(getButton(page, 'Unsent orders 1')).toBeVisible();
  await expect(getVisibleText(page, 'the app is open')).toBeVisible();

  await phone.setOnline(true);
  await expect(getButton(page, 'Unsent orders 0')).toBeVisible();
  await expect(getVisibleText(page, 'the app is open')).toBeHidden();
});

test('a banner leads to a refused order', async ({company, openPhone}) => {
  company.accounting.configure({behavior: 'refuse', reason: 'Credit limit'});
  const {page} = await openPhone({user: company.rep});
  await sendOrder(page);
  await returnHome(page, 'Error');

  await getButton(page, /1 order was refused/).click();

  await expect(getButton(page, /Harbour Deli.*Credit limit/)).toBeVisible();
});

test('shows progress instead of figures until the history has arrived', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({user: company.rep});
  const {page} = phone;

  await interruptHistory(phone);
  await expect(page.getByRole('progressbar', {name: 'Loaded'})).toHaveAttribute(
    'aria-valuenow',
    '50',
  );
  await expect(getButton(page, /^Today/)).toBeHidden();

  await phone.setOnline(true);
  await expect(getButton(page, /^Today/)).toBeVisible();
});

test('a supervisor switches to the supervisor area and back', async ({
  company,
  openPhone,
}) => {
  const {page} = await openPhone({user: company.supervisor});

  await openSupervisorTab(page, 'Team');
  await getButton(page, 'Sales area').click();

  await expect(getTab(page, 'Home')).toBeVisible();
});

test('a trader’s first steps are replaced by sales and out-of-stock goods', async ({
  openStandalonePhone,
}) => {
  const {page} = await startFreeMode(openStandalonePhone);
  await expect(getVisibleText(page, 'Make your first sale')).toBeVisible();
  await addProduct(page, {Name: 'Honey', Price: '7', Balance: '3'});
  await addClient(page, {Name: 'Corner Shop'});
  await openTab(page, 'Home');

  await getButton(page, /Take an order/).click();
  await getButton(page, /Corner Shop/).click();
  await addLines(page, [{name: 'Honey', qty: '3'}]);
  await getButton(page, 'Send').click();
  await returnHome(page, 'Accepted');

  await expect(getButton(page, 'Today $21')).toBeVisible();
  await expect(getVisibleText(page, 'Ran out · 1')).toBeVisible();
});
