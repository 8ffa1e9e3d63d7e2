import {writeFile} from 'node:fs/promises';
import {addDaysToKey, getTodayKey} from '@routebook/domain';
import {getButton, openTab} from '../support/controls.js';
import {
  cancelOpenOrder,
  getOrderStatus,
  openOrder,
  sendOrder,
  startOrder,
  submitLineSheet,
} from '../support/orderSteps.js';
import {captureScreen, expect, test} from './support/fixtures.js';

const capture = (phone, state) => captureScreen(phone, `ordering/${state}`);
const clickFirst = (page, name) => getButton(page, name).first().click();
const selectOption = (page, name) => page.getByRole('radio', {name}).click();

/** Saves the open order's invoice beside the screenshots. */
async function saveInvoice(phone, name, buttonName = 'Share invoice') {
  await getButton(phone.page, buttonName).click();
  const {bytes} = await phone.waitForShare();
  await writeFile(
    new URL(`../../out/screenshots/ordering/${name}.pdf`, import.meta.url),
    bytes,
  );
}

/** Gives the last client a fortnightly order that is due, at an older price. */
async function seedRegularClient({rep, clients, products, seedOrders}) {
  const client = clients[clients.length - 1];
  const lines = products.slice(0, 4).map((product, index) => ({
    product,
    qty: String(index * 3 + 2),
    price: index === 0 ? '1.00' : product.price,
  }));
  await seedOrders(
    [42, 28, 14].map(daysAgo => ({
      rep,
      client,
      lines,
      date: addDaysToKey(getTodayKey(), -daysAgo),
    })),
  );
  return client;
}

test('taking an order', async ({demoCompany, openPhone}) => {
  const client = await seedRegularClient(demoCompany);
  const phone = await openPhone({user: demoCompany.rep});
  const {page} = phone;
  await openTab(page, 'Orders');
  await capture(phone, 'list');
  await getButton(page, 'New order').click();
  await capture(phone, 'client-picker');
  await page.getByRole('searchbox').fill(client.name);
  await clickFirst(page, new RegExp(client.name));
  await capture(phone, 'edit-empty');

  await getButton(page, 'Add items').click();
  for (let count = 0; count < 2; count += 1) {
    await clickFirst(page, /^Add (?!.*due item)/);
  }
  await capture(phone, 'picker-usual');
  await selectOption(page, 'All goods');
  await capture(phone, 'picker-all');
  await selectOption(page, 'In order');
  await clickFirst(page, /^Quantity of/);
  await capture(phone, 'line-sheet');
  await submitLineSheet(page, {qty: '900', price: '17.25'});
  await getButton(page, 'Review order').click();
  await getButton(page, /Delivery date/).click();
  await capture(phone, 'delivery-date');
  await getButton(page, 'Close').click();
  await capture(phone, 'edit');

  await phone.setOnline(false);
  await getButton(page, 'Send').click();
  await capture(phone, 'detail-queued');
  await saveInvoice(phone, 'invoice');
  await phone.setOnline(true);
  await expect(getOrderStatus(page)).toContainText('Accepted');
  await capture(phone, 'detail-accepted');
});

test('a refused order', async ({createCompany, openPhone}) => {
  const company = await createCompany({
    behavior: 'refuse',
    reason: 'Credit limit of $2,000.00 reached.',
  });
  const phone = await openPhone({user: company.rep});
  const {page} = phone;
  await sendOrder(page, [
    {name: 'Espresso Beans', qty: '92'},
    {name: 'Greek Yogurt'},
  ]);
  await expect(getOrderStatus(page)).toContainText('Error');
  await capture(phone, 'detail-refused');
  await getButton(page, 'Edit order').click();
  await capture(phone, 'edit-refused');
  await getButton(page, 'Back').click();
  await cancelOpenOrder(page);
  await expect(getOrderStatus(page)).toContainText('Cancelled');
  await capture(phone, 'detail-cancelled');
});

test('the scanner', async ({company, openPhone}) => {
  const phone = await openPhone({
    user: company.rep,
    cameraPermission: 'denied',
  });
  const {page} = phone;
  await startOrder(page);
  await getButton(page, 'Add items').click();
  await getButton(page, 'Scan a barcode').click();
  await expect(page.getByText('Camera access is off')).toBeInViewport();
  await capture(phone, 'scanner-denied');
  await getButton(page, 'Type the code instead').click();
  await phone.setState({
    cameraPermission: 'granted',
    presentedCode: company.products[0].barcode,
  });
  await getButton(page, 'Scan a barcode').click();
  await expect(page.getByText(/in the order/)).toBeInViewport();
  await capture(phone, 'scanner');
});

test('empty, loading and failed states', async ({company, openPhone}) => {
  const phone = await openPhone({user: company.rep});
  const {page} = phone;
  await openTab(page, 'Orders');
  await capture(phone, 'list-empty');
  await phone.setState({failingSqlPattern: 'FROM orders'});
  await selectOption(page, 'Draft');
  await capture(phone, 'list-error');
  await phone.restart();
  await phone.setState({failingSqlPattern: null});
  await startOrder(page);
  await getButton(page, 'Send').click();
  await capture(phone, 'edit-invalid');
  await getButton(page, 'Add items').click();
  await selectOption(page, 'Usual');
  await capture(phone, 'picker-usual-empty');
  await phone.setState({heldSqlPattern: 'FROM products'});
  await selectOption(page, 'All goods');
  await capture(phone, 'picker-loading');
});

test('a first order in free mode', async ({openStandalonePhone}) => {
  const phone = await openStandalonePhone();
  const {page} = phone;
  const fillField = (name, text) =>
    page.getByRole('textbox', {name, exact: true}).fill(text);
  await getButton(page, 'Use without account').click();
  await openTab(page, 'Orders');
  await clickFirst(page, 'New order');
  await capture(phone, 'client-picker-empty');
  await clickFirst(page, 'New client');
  await fillField('Name', 'Pier Bakery');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add items').click();
  await capture(phone, 'picker-empty');
  await getButton(page, 'Add product').click();
  await fillField('Name', 'Honey');
  await fillField('Price', '6.50');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add Honey').click();
  await getButton(page, 'Review order').click();
  await getButton(page, 'Send').click();
  await expect(getOrderStatus(page)).toContainText('Accepted');
  await capture(phone, 'detail-free');
});

test('long names and large totals', async ({extremeCompany, openPhone}) => {
  const phone = await openPhone({user: extremeCompany.admin});
  const {page} = phone;
  await openTab(page, 'Orders');
  await capture(phone, 'list-extreme');
  await openOrder(page, /WHOLESALE.*Accepted/);
  await capture(phone, 'detail-extreme');
  await saveInvoice(phone, 'invoice-extreme');
  await getButton(page, 'Repeat order').click();
  await capture(phone, 'edit-extreme');
  await getButton(page, 'Add items').click();
  await capture(phone, 'picker-extreme');
});

test('a repeat in Russian', async ({company, openPhone}) => {
  const client = await seedRegularClient(company);
  const phone = await openPhone({user: company.rep, languageTags: ['ru-RU']});
  const {page} = phone;
  await openTab(page, 'Заказы');
  await capture(phone, 'list-ru');
  await page.getByRole('button', {name: client.name}).first().click();
  await capture(phone, 'detail-ru');
  await saveInvoice(phone, 'invoice-ru', 'Накладная');
  await getButton(page, 'Повторить').click();
  await capture(phone, 'edit-repeat-ru');
  await getButton(page, 'Добавить товары').click();
  await capture(phone, 'picker-ru');
});
