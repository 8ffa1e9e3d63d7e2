import {startFreeMode} from '../support/accountSteps.js';
import {addProduct} from '../support/catalogSteps.js';
import {getButton, getTab, openTab} from '../support/controls.js';
import {captureScreen, expect, test} from './support/fixtures.js';

async function openTraderPhone(openStandalonePhone) {
  const phone = await startFreeMode(openStandalonePhone);
  await expect(getTab(phone.page, 'Goods')).toBeVisible();
  return phone;
}

/** Captures the screen titled `title`, whose crash report is expected. */
async function captureFailure(phone, name, title) {
  await expect(phone.page.getByText(title)).toBeVisible();
  await captureScreen(phone, `failures/${name}`);
  phone.errors = phone.errors.filter(text => !text.startsWith('Crash report'));
}

test('a damaged database', async ({openStandalonePhone}) => {
  const phone = await openTraderPhone(openStandalonePhone);
  const [name] = await phone.listDatabaseNames();
  await phone.invertDatabaseFile(name);
  await phone.page.reload();
  await captureFailure(phone, 'damaged-database', 'Your data can’t be read');
  await getButton(phone.page, /^Start/).click();
  await captureScreen(phone, 'failures/start-over');
});

test('a failed migration', async ({openStandalonePhone}) => {
  const phone = await openTraderPhone(openStandalonePhone);
  await phone.queryDatabase('PRAGMA user_version = 0');
  await phone.page.reload();
  await captureFailure(phone, 'migration', 'The update didn’t finish');
});

test('a database from a newer version', async ({openStandalonePhone}) => {
  const phone = await openTraderPhone(openStandalonePhone);
  await phone.queryDatabase('PRAGMA user_version = 999');
  await phone.page.reload();
  await captureFailure(phone, 'newer-database', 'Update Routebook');
});

test('a render error', async ({openStandalonePhone}) => {
  const phone = await openTraderPhone(openStandalonePhone);
  await addProduct(phone.page, {Name: 'Honey', Price: '7.50', Balance: '4'});
  await expect(getButton(phone.page, /Honey/)).toBeVisible();
  await phone.queryDatabase("UPDATE products SET price = 'not a decimal'");
  await phone.restart();
  await openTab(phone.page, 'Goods');
  await captureFailure(phone, 'crash', 'This screen stopped working');
});
