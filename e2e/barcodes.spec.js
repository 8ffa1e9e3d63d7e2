import {getButton} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {
  getQuantityButton,
  openPicker,
  startOrder,
} from './support/orderSteps.js';

const JUICE_BARCODE = '2000000000015';

async function openScanner(openPhone, company, options) {
  const phone = await openPhone({user: company.rep, ...options});
  await startOrder(phone.page);
  await openPicker(phone.page);
  await getButton(phone.page, 'Scan a barcode').click();
  return phone;
}

test('the camera counts a code once per presentation', async ({
  company,
  openPhone,
}) => {
  const phone = await openScanner(openPhone, company, {now: new Date()});
  const {page} = phone;
  await phone.setState({presentedCode: JUICE_BARCODE});
  await page.clock.runFor(3000);
  await expect(page.getByText('1 pcs in the order')).toBeVisible();

  await phone.setState({presentedCode: null});
  await page.clock.runFor(2000);
  await phone.setState({presentedCode: JUICE_BARCODE});

  await expect(page.getByText('2 pcs in the order')).toBeVisible();
});

test('a blocked JavaScript thread does not count a held code again', async ({
  company,
  openPhone,
}) => {
  const {page} = await openScanner(openPhone, company, {
    now: new Date(),
    presentedCode: JUICE_BARCODE,
  });
  await expect(page.getByText('1 pcs in the order')).toBeVisible();

  await page.clock.fastForward(5000);
  await page.clock.runFor(500);
  await getButton(page, 'Done').click();

  await expect(getQuantityButton(page, 'Apple Juice')).toHaveText('1');
});

test('an unknown code is named', async ({company, openPhone}) => {
  const {page} = await openScanner(openPhone, company, {
    presentedCode: '4006381333931',
  });

  await expect(
    page.getByText('No product has the code 4006381333931.'),
  ).toBeVisible();
});

test('a denied camera offers the phone’s settings', async ({
  company,
  openPhone,
}) => {
  const phone = await openScanner(openPhone, company, {
    cameraPermission: 'denied',
  });

  await expect(phone.page.getByText('Camera access is off')).toBeVisible();
  await getButton(phone.page, 'Open settings').click();

  expect((await phone.getRecords()).appSettingsOpenCount).toBe(1);
});

test('codes typed into search with Enter are added', async ({
  company,
  openPhone,
}) => {
  const {page} = await openPhone({user: company.rep});
  await startOrder(page);
  await openPicker(page);
  await page.getByRole('searchbox').focus();

  for (const expectedQuantity of ['1', '2']) {
    await page.keyboard.type(`${JUICE_BARCODE}\n`);
    await expect(getQuantityButton(page, 'Apple Juice')).toHaveText(
      expectedQuantity,
    );
    await expect(page.getByRole('searchbox')).toHaveValue('');
  }
});
