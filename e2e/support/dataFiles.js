import {expect} from '@playwright/test';

/** Six valid rows under a title, and three that are skipped. */
export const PRICE_LIST = {
  name: 'Price list January.csv',
  content: [
    'Price list, January',
    '',
    'Code;Product;Category;Price (USD);In stock;Unit',
    'DA-2210;Aged cheddar;Dairy;14,20;3,2;kg',
    'PA-1180;Basmati rice 10 kg;Pantry;23,10;148;bag',
    'DR-0412;Black tea 100 bags;Drinks;3,60;0;box',
    'CO-0031;Espresso beans 1 kg;Coffee;18,50;240;bag',
    'PA-1002;Olive oil 5 l;Pantry;42,00;36;can',
    'PA-1377;Rye crackers 250 g;Pantry;2,35;1 180;pcs',
    'DR-0412;Green tea;Drinks;3,90;12;box',
    'PA-1400;Saffron 1 g;Pantry;on request;4;pcs',
    'Total;;;;1 623,2;',
  ].join('\n'),
};

export function pressButton({page}, name) {
  return page.getByRole('button', {name}).click();
}

export async function openFreeMode(openStandalonePhone) {
  const phone = await openStandalonePhone();
  await pressButton(phone, 'Use without account');
  return phone;
}

export async function openSetting(phone, name) {
  await phone.page.getByRole('tab', {name: 'Settings'}).click();
  await pressButton(phone, name);
}

/** `listName` is 'Goods' or 'Clients'. */
export async function openImport(phone, listName) {
  await openSetting(phone, 'Import from a spreadsheet');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', {name: listName})
    .click();
}

export async function chooseImportFile(phone, listName, file) {
  await openImport(phone, listName);
  await phone.setNextPickedFile(file);
  await pressButton(phone, 'Choose a file');
}

/** Ends on the report. */
export async function importPriceList(phone) {
  await chooseImportFile(phone, 'Goods', PRICE_LIST);
  await pressButton(phone, 'Preview');
  await pressButton(phone, 'Import 6 products');
  await expect(phone.page.getByText('Import finished')).toBeVisible();
}

export async function pickBackup(phone, content) {
  await openSetting(phone, 'Restore from a backup');
  await phone.setNextPickedFile({name: 'Routebook-backup.jsonl.gz', content});
  await pressButton(phone, 'Choose a backup');
}
