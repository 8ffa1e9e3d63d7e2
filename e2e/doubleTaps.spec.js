import {startFreeMode} from './support/accountSteps.js';
import {addProduct} from './support/catalogSteps.js';
import {fillFields, getButton, getRow, openTab} from './support/controls.js';
import {expect, test} from './support/fixtures.js';

const HONEY = {Name: 'Honey', Price: '5', Balance: '10'};

let phone;
let page;

function doubleTapSave() {
  return getButton(page, 'Save').dblclick({delay: 40});
}

test.beforeEach(async ({openStandalonePhone}) => {
  phone = await startFreeMode(openStandalonePhone);
  ({page} = phone);
});

test('a double tap on Save makes one client', async () => {
  await openTab(page, 'Clients');
  await getButton(page, 'New client').click();
  await fillFields(page, {Name: 'Corner Shop'});

  await doubleTapSave();

  await expect(getButton(page, 'Save')).toBeHidden();
  expect(await phone.queryDatabase('SELECT id FROM clients')).toHaveLength(1);
});

test('a double tap on Save records one receipt', async () => {
  await addProduct(page, HONEY);
  await getRow(page, 'Honey').click();
  await getButton(page, 'Adjust stock').click();
  await fillFields(page, {'Quantity received': '5'});

  await doubleTapSave();

  await expect
    .poll(() => phone.queryDatabase('SELECT balance FROM products'))
    .toEqual([{balance: '15'}]);
});
