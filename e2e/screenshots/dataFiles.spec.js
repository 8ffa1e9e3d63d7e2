import {openSettings, startFreeMode} from '../support/accountSteps.js';
import {openTab, pressButton} from '../support/controls.js';
import {
  chooseImportFile,
  importPriceList,
  openImport,
  pickBackup,
  PRICE_LIST,
} from '../support/dataFileSteps.js';
import {captureScreen, expect, test} from './support/fixtures.js';

/** Captures the screen as `files/NAME` once it shows `text`. */
async function captureWithText(phone, name, text) {
  await expect(phone.page.getByText(text).last()).toBeVisible();
  await captureScreen(phone, `files/${name}`);
}

test('the steps of an import', async ({openStandalonePhone}) => {
  const phone = await startFreeMode(openStandalonePhone);
  await openImport(phone, 'Goods');
  await captureWithText(phone, 'import-file', 'Bring in your price list');

  await phone.setNextPickedFile(PRICE_LIST);
  await pressButton(phone.page, 'Choose a file');
  await captureWithText(phone, 'import-columns', 'Check the columns');

  await pressButton(phone.page, /^Price/);
  await captureWithText(phone, 'import-column-choice', 'Which column holds');
  await phone.page.getByRole('radio', {name: 'Price (USD)'}).click();

  await pressButton(phone.page, 'Preview');
  await captureWithText(phone, 'import-preview', 'First 5 of 6');

  await phone.setState({heldSqlPattern: 'COMMIT'});
  await pressButton(phone.page, 'Import 6 products');
  await captureWithText(phone, 'import-saving', 'Importing…');

  await phone.setState({heldSqlPattern: null});
  await captureWithText(phone, 'import-report', 'Import finished');
});

test('the questions and failures of an import', async ({
  openStandalonePhone,
}) => {
  const phone = await startFreeMode(openStandalonePhone);
  await importPriceList(phone);
  await pressButton(phone.page, 'Done');
  await chooseImportFile(phone, 'Goods', {...PRICE_LIST, size: 30e6});
  await captureWithText(phone, 'import-refused', 'larger than 20 MB');

  await phone.setNextPickedFile({
    name: 'Stock count of the main warehouse on the second of February.csv',
    content:
      'SKU;Bezeichnung;Stock at the end of the day;Qty\nPA-1002;Olive oil 5 l;;1,250',
  });
  await pressButton(phone.page, 'Choose another file');
  await captureWithText(phone, 'import-questions', 'what does “1,250” mean');

  await phone.page.getByRole('radio', {name: /thousands/}).click();
  await pressButton(phone.page, /^Name/);
  await phone.page.getByRole('radio', {name: /Bezeichnung/}).click();
  await pressButton(phone.page, 'Preview');
  await captureWithText(phone, 'import-unchanged', 'Replace my stock balances');

  await phone.page.getByRole('switch').click();
  await phone.setState({failingSqlPattern: 'INTO stockMoves'});
  await pressButton(phone.page, 'Import 1 product');
  await captureWithText(phone, 'import-failed', 'Nothing was imported');
});

test('export, backup and restore', async ({openStandalonePhone}) => {
  const phone = await startFreeMode(openStandalonePhone);
  await importPriceList(phone);
  await pressButton(phone.page, 'Done');
  await captureWithText(phone, 'settings', 'No backup yet');

  await openSettings(phone.page, 'Export to a spreadsheet');
  await captureWithText(phone, 'export', 'Orders last month');
  await pressButton(phone.page, 'Stock and prices');
  await phone.waitForShare();

  await openSettings(phone.page, 'Back up');
  const {bytes} = await phone.waitForShare(1);
  await captureWithText(phone, 'settings-backed-up', 'Last backup');

  await pickBackup(phone, bytes.slice(0, -20));
  await captureWithText(phone, 'restore-refused', 'This backup is damaged');

  await phone.setNextPickedFile({name: 'backup.jsonl.gz', content: bytes});
  await pressButton(phone.page, 'Choose a backup');
  await captureWithText(phone, 'restore', 'This replaces everything');

  await pressButton(phone.page, /^Restore$/);
  await captureWithText(phone, 'restore-confirmation', 'This can’t be undone');
});

test('an import of clients in Russian', async ({openStandalonePhone}) => {
  const phone = await openStandalonePhone({languageTags: ['ru-RU']});
  await pressButton(phone.page, /без аккаунта/i);
  await openTab(phone.page, 'Клиенты');
  await pressButton(phone.page, /из таблицы/);
  await captureWithText(phone, 'russian-file', 'Загрузите список клиентов');

  await phone.setNextPickedFile({
    name: 'Контрагенты.csv',
    content: [
      'Контрагент;Фактический адрес доставки;ИНН;Долг, руб.',
      'ООО «Северо-Западная торгово-закупочная компания»;пр. Мира, 14;7701234567;123 456 789,50',
      'Кафе «Липа»;ул. Речная, 8;7,70123E+11;0',
    ].join('\n'),
  });
  await pressButton(phone.page, 'Выбрать файл');
  await captureWithText(phone, 'russian-columns', 'Проверьте столбцы');

  await pressButton(phone.page, 'Предпросмотр');
  await captureWithText(phone, 'russian-preview', 'Пропущенные строки');
});
