import {buildCatalog} from '../dev/testing/index.js';
import {getButton, getVisibleText} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {
  addLines,
  getOrderStatus,
  getOrderTotal,
  getQuantityButton,
  openOrder,
  openPicker,
  sendOrder,
  startOrder,
  submitLineSheet,
  typeLine,
} from './support/orderSteps.js';

async function openNewOrder(openPhone, company, options) {
  const phone = await openPhone({user: company.rep, ...options});
  await startOrder(phone.page);
  return phone;
}

test('acceptance 2: an order without lines is not sent', async ({
  company,
  openPhone,
}) => {
  const phone = await openNewOrder(openPhone, company);

  await getButton(phone.page, 'Send').click();

  await expect(phone.page.getByText('Add at least one item')).toBeVisible();
  expect(await phone.queryDatabase('SELECT id FROM orders')).toEqual([]);
});

test('acceptance 3: 2 × 1.50 and 0.333 × 3.00 total 4.00', async ({
  company,
  openPhone,
}) => {
  const {page} = await openNewOrder(openPhone, company);

  await addLines(page, [
    {name: 'Apple Juice', qty: '2'},
    {name: 'Cheddar Cheese', qty: '0.333'},
  ]);

  await expect(getOrderTotal(page)).toHaveText('$4.00');
});

test('a quantity and a price take a decimal comma', async ({
  company,
  openPhone,
}) => {
  const {page} = await openNewOrder(openPhone, company);

  await addLines(page, [{name: 'Cheddar Cheese', qty: '1,5', price: '2,40'}]);

  await expect(getOrderTotal(page)).toHaveText('$3.60');
});

test('a unit without decimals refuses a fraction', async ({
  company,
  openPhone,
}) => {
  const {page} = await openNewOrder(openPhone, company);
  await addLines(page, [{name: 'Apple Juice'}]);

  await getQuantityButton(page, 'Apple Juice').click();
  await submitLineSheet(page, {qty: '1.5'});

  await expect(page.getByText('Enter a whole number')).toBeVisible();
  await expect(getOrderTotal(page)).toHaveText('$1.50');
});

test('a typed quantity stays with its product when rows are recycled', async ({
  createCompany,
  openPhone,
}) => {
  const catalog = buildCatalog({productCount: 200});
  catalog.products.forEach((product, index) => {
    product.name = `Product ${String(index + 1).padStart(3, '0')}`;
  });
  const company = await createCompany({catalog});
  const {page} = await openPhone({user: company.rep});
  const steppers = page.getByRole('button', {name: /^Quantity of/});
  async function scrollToProduct(name, deltaY) {
    await page.mouse.move(100, 500);
    await expect(async () => {
      await page.mouse.wheel(0, deltaY);
      await expect(getVisibleText(page, name)).toBeInViewport({timeout: 100});
    }).toPass({intervals: [0]});
  }
  await startOrder(page, 'Client 1');
  await openPicker(page);
  await scrollToProduct('Product 040', 300);
  await getButton(page, 'Add Product 040').click();
  await typeLine(page, {name: 'Product 040', qty: '7'});

  await scrollToProduct('Product 120', 300);
  await expect(steppers).toHaveCount(0);
  await scrollToProduct('Product 040', -300);

  await expect(steppers).toHaveText(['7']);
  await expect(steppers).toHaveAccessibleName('Quantity of Product 040: 7');
});

test('a killed app keeps the draft', async ({company, openPhone}) => {
  const phone = await openNewOrder(openPhone, company);
  const {page} = phone;
  await addLines(page, [{name: 'Apple Juice', qty: '12'}]);
  await page.getByRole('textbox', {name: 'Comment'}).fill('Back door');
  await expect
    .poll(() => phone.queryDatabase('SELECT comment FROM orders'))
    .toEqual([{comment: 'Back door'}]);

  await phone.restart();
  await openOrder(page, 'Harbour Deli');

  await expect(getOrderStatus(page)).toContainText('Draft');
  await expect(page.getByText('12 pcs × $1.50')).toBeVisible();
  await expect(page.getByText('Back door')).toBeVisible();
});

test('a double tap on Send makes one order', async ({company, openPhone}) => {
  const phone = await openNewOrder(openPhone, company);
  await addLines(phone.page, [{name: 'Apple Juice'}]);

  await expect(getButton(phone.page, 'Send')).toBeEnabled();
  await getButton(phone.page, 'Send').evaluate(button => {
    button.click();
    button.click();
  });

  await expect(getOrderStatus(phone.page)).toContainText('Accepted');
  expect(await phone.queryDatabase('SELECT version FROM orders')).toEqual([
    {version: 1},
  ]);
  expect(company.accounting.getDocuments()).toHaveLength(1);
});

test('an order takes no more items while Send waits for the database', async ({
  company,
  openPhone,
}) => {
  const phone = await openNewOrder(openPhone, company);
  const {page} = phone;
  await addLines(page, [{name: 'Apple Juice'}]);
  await phone.setState({heldSqlPattern: 'INTO outbox'});
  await getButton(page, 'Send').click();

  await getButton(page, 'Add items').click({force: true});
  await phone.setState({heldSqlPattern: null});

  await expect(getOrderStatus(page)).toContainText('Accepted');
});

test('a double tap on Review order does not send the order', async ({
  company,
  openPhone,
}) => {
  const phone = await openNewOrder(openPhone, company, {now: new Date()});
  const {page} = phone;
  await openPicker(page);
  await getButton(page, 'Add Apple Juice').click();
  const {x, y} = await getButton(page, 'Review order').boundingBox();
  await page.clock.pauseAt(Date.now() + 60000);

  await page.mouse.click(x + 20, y + 20);
  await expect(getButton(page, 'Send')).toBeVisible();
  await page.mouse.click(x + 20, y + 20);
  await page.clock.resume();

  await expect(getButton(page, 'Send')).toBeEnabled();
  expect(await phone.queryDatabase('SELECT status FROM orders')).toEqual([
    {status: 'draft'},
  ]);
});

test('a failed save is shown, and a retry stores the change', async ({
  company,
  openPhone,
}) => {
  const phone = await openNewOrder(openPhone, company);
  const {page} = phone;
  await phone.setState({failingSqlPattern: 'INTO orders'});
  await addLines(page, [{name: 'Apple Juice'}]);
  await expect(
    getVisibleText(page, 'Your last change isn’t saved'),
  ).toBeVisible();

  await phone.setState({failingSqlPattern: null});
  await getButton(page, 'Try again').click();

  await expect(page.getByText('Draft saved')).toBeVisible();
  expect(await phone.queryDatabase('SELECT total FROM orders')).toEqual([
    {total: '1.50'},
  ]);
});

test('overdue debt, a changed price and short stock are shown without blocking Send', async ({
  company,
  openPhone,
}) => {
  const {page} = await openNewOrder(openPhone, company);
  await addLines(page, [{name: 'Cheddar Cheese', qty: '30', price: '2.75'}]);

  await expect(getVisibleText(page, '$420.00 overdue')).toBeVisible();
  await expect(page.getByText('List price $3.00')).toBeVisible();
  await expect(page.getByText('More than the 25.5 kg in stock')).toBeVisible();
  await expect(getVisibleText(page, /Stock as of \d\d:\d\d/)).toBeVisible();
  await getButton(page, 'Send').click();
  await expect(getOrderStatus(page)).toContainText('Accepted');
});

test('a line shows what unsent orders take from the balance', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({user: company.rep});
  const {page} = phone;
  await startOrder(page);
  await phone.setOnline(false);
  await addLines(page, [{name: 'Apple Juice', qty: '60'}]);
  await getButton(page, 'Send').click();

  await getButton(page, 'Repeat order').click();

  await expect(
    page.getByText('Your unsent orders take 60 of 100 pcs'),
  ).toBeVisible();
});

test('a client made in the picker gets the order', async ({
  company,
  openPhone,
}) => {
  const {page} = await openNewOrder(openPhone, company);
  await addLines(page, [{name: 'Apple Juice'}]);
  await page.getByRole('button', {name: 'Harbour Deli'}).click();

  await getButton(page, 'New client').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Pier Bakery');
  await page.getByRole('button', {name: /^(Save|Add client)/}).click();
  await getButton(page, 'Send').click();

  await expect(getOrderStatus(page)).toContainText('Accepted');
  await expect(page.getByRole('button', {name: 'Pier Bakery'})).toBeVisible();
});

test('a repeat keeps last time’s prices in one action', async ({
  company,
  openPhone,
}) => {
  const [product] = company.products;
  const lines = [{product, qty: '10', price: '1.20'}];
  await company.seedOrders([
    {rep: company.rep, client: company.clients[0], lines},
  ]);
  const {page} = await openPhone({user: company.rep});
  await openOrder(page, 'Harbour Deli');
  await getButton(page, 'Repeat order').click();
  await expect(page.getByText('Last time $1.20')).toBeVisible();
  await expect(getOrderTotal(page)).toHaveText('$15.00');

  await getButton(page, 'Keep last time’s prices').click();

  await expect(getOrderTotal(page)).toHaveText('$12.00');
});

test('one tap on the Usual tab adds the usual quantity', async ({
  company,
  openPhone,
}) => {
  const {page} = await openPhone({user: company.rep});
  await sendOrder(page, [{name: 'Apple Juice', qty: '24'}]);
  await getButton(page, 'Back').click();
  await startOrder(page);
  await getButton(page, 'Add items').click();

  await expect(page.getByText('Last time 24 pcs at $1.50')).toBeVisible();
  await getButton(page, 'Add Apple Juice').click();

  await expect(getQuantityButton(page, 'Apple Juice')).toHaveText('24');
});
