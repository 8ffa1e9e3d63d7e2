/** What a trader does to import, export, back up and restore. */
import {expect} from '@playwright/test';
import {openSettings} from './accountSteps.js';
import {pressButton, pressSheetButton} from './controls.js';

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

/** `listName` is 'Goods' or 'Clients'. */
export async function openImport(phone, listName) {
  await openSettings(phone.page, 'Import from a spreadsheet');
  await pressSheetButton(phone.page, listName);
}

export async function chooseImportFile(phone, listName, file) {
  await openImport(phone, listName);
  await phone.setNextPickedFile(file);
  await pressButton(phone.page, 'Choose a file');
}

/** Ends on the report. */
export async function importPriceList(phone) {
  await chooseImportFile(phone, 'Goods', PRICE_LIST);
  await pressButton(phone.page, 'Preview');
  await pressButton(phone.page, 'Import 6 products');
  await expect(phone.page.getByText('Import finished')).toBeVisible();
}

export async function pickBackup(phone, content) {
  await openSettings(phone.page, 'Restore from a backup');
  await phone.setNextPickedFile({name: 'Routebook-backup.jsonl.gz', content});
  await pressButton(phone.page, 'Choose a backup');
}
