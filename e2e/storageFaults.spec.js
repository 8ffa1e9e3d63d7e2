import {
  getButton,
  getTab,
  getVisibleText,
  openTab,
} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {
  addLines,
  getOrderStatus,
  sendOrder,
  startOrder,
} from './support/orderSteps.js';

const STORAGE_FULL_TEXT = 'There is no room to save on this phone';
const QUEUED_ORDERS = [{status: 'queued'}];

function listOrders(phone) {
  return phone.queryDatabase('SELECT status FROM orders');
}

async function openPhoneWithUnsentOrder(openPhone, company) {
  const phone = await openPhone({user: company.rep});
  await openTab(phone.page, 'Orders');
  await phone.setOnline(false);
  await sendOrder(phone.page);
  await expect(getOrderStatus(phone.page)).toContainText('Queued');
  return phone;
}

/** Restarts into the screen titled `title`, whose crash report is expected. */
async function restartIntoError(phone, title) {
  const {page} = phone;
  await page.reload();
  await expect(page.getByText(title)).toBeVisible();
  await expect(page.getByText('Nothing has been deleted')).toBeVisible();
  phone.errors = phone.errors.filter(text => !text.startsWith('Crash report'));
}

async function retryStart(phone) {
  await getButton(phone.page, 'Try again').click();
  await expect(getTab(phone.page, 'Orders')).toBeVisible();
}

test('a full disk during Send keeps the draft, which is then sent once', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({user: company.rep});
  const {page} = phone;
  await startOrder(page);
  await addLines(page, [{name: 'Apple Juice'}]);
  await expect(page.getByText('Draft saved')).toBeVisible();
  await phone.setState({failingSqlPattern: 'INTO outbox'});

  await getButton(page, 'Send').click();
  await expect(getVisibleText(page, STORAGE_FULL_TEXT).first()).toBeVisible();
  expect(await listOrders(phone)).toEqual([{status: 'draft'}]);

  await phone.setState({failingSqlPattern: null});
  await getButton(page, 'Send').click();
  await expect(getOrderStatus(page)).toContainText('Accepted');
  expect(company.accounting.getDocuments()).toHaveLength(1);
});

test('a full disk during a pull is shown, and the pull resumes without a gap', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({user: company.rep});
  const listPrices = () =>
    phone.queryDatabase(
      "SELECT price FROM products WHERE name = 'Apple Juice'",
    );
  await openTab(phone.page, 'Orders');
  // The cursor is the last write of a page, so the rows must roll back with it.
  await phone.setState({failingSqlPattern: 'INTO metadata'});

  company.accounting.catalog.products.find(
    ({name}) => name === 'Apple Juice',
  ).price = '9.00';
  await company.rep.api.post('/company/accounting/refresh');
  await expect(
    getVisibleText(phone.page, STORAGE_FULL_TEXT).first(),
  ).toBeVisible();
  expect(await listPrices()).toEqual([{price: '1.50'}]);

  await phone.setState({failingSqlPattern: null});
  await phone.setOnline(false);
  await phone.setOnline(true);
  await expect.poll(listPrices).toEqual([{price: '9.00'}]);
});

test('a full disk at start keeps an unsent order', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhoneWithUnsentOrder(openPhone, company);
  await phone.setState({failingSqlPattern: 'PRAGMA'});

  await restartIntoError(phone, 'The phone is out of space');

  await phone.setState({failingSqlPattern: null});
  await retryStart(phone);
  expect(await listOrders(phone)).toEqual(QUEUED_ORDERS);
});

test('a damaged database file is reported and left as it is', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhoneWithUnsentOrder(openPhone, company);
  const [name] = await phone.listDatabaseNames();
  await phone.invertDatabaseFile(name);

  await restartIntoError(phone, 'Your data can’t be read');

  await phone.invertDatabaseFile(name);
  await retryStart(phone);
  expect(await listOrders(phone)).toEqual(QUEUED_ORDERS);
});

test('a failed migration is reported and changes nothing', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhoneWithUnsentOrder(openPhone, company);
  const [name] = await phone.listDatabaseNames();
  // The first migration runs again, and fails on a table that exists.
  await phone.queryDatabase('PRAGMA user_version = 0');
  const fileBefore = Buffer.from(await phone.readDatabaseFile(name));

  await restartIntoError(phone, 'The update didn’t finish');

  expect(fileBefore.equals(await phone.readDatabaseFile(name))).toBe(true);
});
