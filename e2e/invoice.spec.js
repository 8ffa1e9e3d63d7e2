import {extractText} from 'unpdf';
import {buildCatalog} from '../dev/testing/index.js';
import {getButton} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {
  addLines,
  getOrderStatus,
  getOrderTotal,
  openOrder,
  sendOrder,
  startOrder,
} from './support/orderSteps.js';

async function shareInvoice(phone) {
  await getButton(phone.page, 'Share invoice').click();
  return phone.waitForSharedPdf();
}

test('acceptance 8: Share invoice hands a PDF with the number, lines and total to the share sheet', async ({
  company,
  openPhone,
}) => {
  const {rep, clients, products} = company;
  const lines = [
    {product: products[0], qty: '12'},
    {product: products[2], qty: '2'},
  ];
  const [order] = await company.seedOrders([{rep, client: clients[0], lines}]);
  const phone = await openPhone({user: rep});
  await openOrder(phone.page, order.number);

  const {fileName, mimeType, text} = await shareInvoice(phone);

  expect(mimeType).toBe('application/pdf');
  expect(fileName).toContain(order.number);
  expect(text).toContain(order.number);
  expect(text).toMatch(/Apple Juice\s+JUI-1\s+12\spcs\s+\$1\.50\s+\$18\.00/);
  expect(text).toMatch(/Espresso Beans\s+COF-3\s+2\sbag\s+\$25\.00\s+\$50\.00/);
  expect(text).toMatch(/Total\s+\$68\.00/);
});

for (const {title, lines, expectedTotal} of [
  {
    title: '0.5 × 2.01',
    lines: [{name: 'Product 1', qty: '0.5', price: '2.01'}],
    expectedTotal: '1.01',
  },
  {
    title: 'three lines of 0.333 × 1.00',
    lines: [1, 2, 3].map(number => ({
      name: `Product ${number}`,
      qty: '0.333',
      price: '1.00',
    })),
    expectedTotal: '0.99',
  },
]) {
  test(`${title} total ${expectedTotal} on screen, server and PDF`, async ({
    createCompany,
    openPhone,
    server,
  }) => {
    const company = await createCompany({catalog: buildCatalog()});
    const phone = await openPhone({user: company.rep});
    await startOrder(phone.page, 'Client 1');
    await addLines(phone.page, lines);
    await expect(getOrderTotal(phone.page)).toHaveText(`$${expectedTotal}`);

    await getButton(phone.page, 'Send').click();
    await expect(getOrderStatus(phone.page)).toContainText('Accepted');

    expect(
      await server
        .database('orders')
        .where({companyId: company.id})
        .pluck('total'),
    ).toEqual([expectedTotal]);
    expect((await shareInvoice(phone)).text).toContain(
      `Total $${expectedTotal}`,
    );
  });
}

test('an 80-line invoice keeps the exact client name and whole rows, repeats the header and has one total', async ({
  createCompany,
  openPhone,
}) => {
  const clientName = 'ООО "Рога & Копыта" <опт>';
  const catalog = buildCatalog({productCount: 80, clientCount: 1});
  catalog.clients[0].name = clientName;
  catalog.products.forEach((product, index) => {
    product.name = `First ${'wrapping words '.repeat(index % 5)}last`;
  });
  const company = await createCompany({catalog});
  const lines = company.products.map(product => ({product, qty: '1'}));
  await company.seedOrders([
    {rep: company.rep, client: company.clients[0], lines},
  ]);
  const phone = await openPhone({user: company.rep});
  await openOrder(phone.page, clientName);

  const {bytes, text, pageCount} = await shareInvoice(phone);

  const {text: pageTexts} = await extractText(bytes);
  const countMatches = (source, pattern) => source.match(pattern)?.length ?? 0;
  const wholeRowPattern =
    /First[a-z\s]+last\s+SKU-\d+\s+1\skg\s+\$10\.00\s+\$10\.00/g;
  const wholeRowCount = pageTexts.reduce(
    (count, pageText) => count + countMatches(pageText, wholeRowPattern),
    0,
  );
  expect(text).toContain(clientName);
  expect(pageCount).toBeGreaterThan(1);
  expect(wholeRowCount).toBe(80);
  pageTexts.forEach((pageText, index) => {
    expect(pageText).toMatch(/Item\s+SKU\s+Quantity\s+Price\s+Amount/);
    expect(pageText).toContain(`Page ${index + 1} of ${pageCount}`);
  });
  expect(countMatches(text, /Total/g)).toBe(1);
});

test('a temporary number is marked on the invoice', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({
    user: company.rep,
    heldRequestPattern: 'POST .*/orders',
  });
  await sendOrder(phone.page);

  const {text} = await shareInvoice(phone);

  expect(text).toMatch(/TMP-\w{6}/);
  expect(text).toContain('Temporary number');
});

test('Order detail and the invoice show both totals when accounting adds tax', async ({
  createCompany,
  openPhone,
}) => {
  const company = await createCompany({taxRate: '0.2'});
  const phone = await openPhone({user: company.rep});
  await sendOrder(phone.page, [{name: 'Espresso Beans'}]);

  await expect(phone.page.getByText('$30.00 in accounting')).toBeVisible();
  expect((await shareInvoice(phone)).text).toMatch(
    /Total\s+\$25\.00\s+Total in accounting\s+\$30\.00/,
  );
});

test('closing the share sheet shows no error', async ({company, openPhone}) => {
  const phone = await openPhone({user: company.rep, isShareDismissed: true});
  await sendOrder(phone.page);

  const {isCompleted} = await shareInvoice(phone);

  expect(isCompleted).toBe(false);
  await expect(getButton(phone.page, 'Share invoice')).toHaveAttribute(
    'aria-busy',
    'false',
  );
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
});
