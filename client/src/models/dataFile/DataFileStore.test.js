import {gunzipSync, gzipSync} from 'node:zlib';
import {read, utils} from '@e965/xlsx';
import {createId} from '@routebook/domain';
import fc from 'fast-check';
import {createTestTrader} from '../../../../dev/testing/testTrader';
import {i18n} from '../../locales';

/** Adds a product and a client named `name`, and an order of 3 units. */
async function addSale(trader, {name, price = '1.50', status = 'accepted'}) {
  const {catalogStore, clientStore, salesOrderStore} = trader;
  const product = {name, sku: null, unit: 'pcs', price};
  const productId = await catalogStore.saveProduct({...product, balance: '10'});
  const clientId = await clientStore.saveClient({name});
  const draft = {
    ...salesOrderStore.createDraft(clientId),
    lines: [{...product, id: createId(), productId, qty: '3'}],
  };
  await salesOrderStore.saveDraft(draft);
  if (status !== 'draft') {
    await salesOrderStore.sendOrder(draft);
  }
  if (status === 'cancelled') {
    await salesOrderStore.cancelOrder(draft.id);
  }
}

async function createTraderWithSale(name = 'Tea') {
  const trader = await createTestTrader();
  await addSale(trader, {name});
  return trader;
}

/** Every table, so that a new one which the backup lacks fails the test. */
async function dumpDatabase({database}) {
  const tables = await database.execute(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  const dump = {};
  for (const {name} of tables) {
    const order = name === 'metadata' ? 'id' : 'rowid';
    dump[name] = await database.execute(
      `SELECT * FROM ${name} ORDER BY ${order}`,
    );
  }
  return dump;
}

function getSharedBytes(trader) {
  return trader.controls.records.shares.at(-1).bytes;
}

async function createBackupBytes(trader) {
  await trader.dataFileStore.shareBackup();
  return getSharedBytes(trader);
}

function pickBackup(trader, content) {
  trader.controls.setNextPickedFile({name: 'backup.gz', content});
  return trader.dataFileStore.pickBackup();
}

describe('backup and restore', () => {
  const saleArbitrary = fc.record({
    name: fc
      .string({unit: 'grapheme', minLength: 1})
      .filter(name => name.trim() && !name.includes('\0')),
    price: fc.nat(99999999).map(units => (units / 10000).toFixed(4)),
    status: fc.constantFrom('draft', 'accepted', 'cancelled'),
  });

  test('a restore on another phone gives identical data', () =>
    fc.assert(
      fc.asyncProperty(fc.array(saleArbitrary, {maxLength: 8}), async sales => {
        const source = await createTestTrader();
        await source.companyStore.updateCompany({invoicePrefix: 'A/'});
        for (const sale of sales) {
          await addSale(source, sale);
        }
        const target = await createTraderWithSale('Replaced');
        const {backup, nextInvoiceNo} = await pickBackup(
          target,
          await createBackupBytes(source),
        );
        await target.dataFileStore.restoreBackup(backup, nextInvoiceNo);
        expect(await dumpDatabase(target)).toEqual(await dumpDatabase(source));
      }),
      {seed: 3, numRuns: 25},
    ));

  test('a table of several pages is backed up and restored whole', async () => {
    const trader = await createTestTrader();
    const rows = Array.from({length: 2001}, (_, index) => `Product ${index}`);
    trader.controls.setNextPickedFile({content: `Name\n${rows.join('\n')}`});
    const importStore = trader.dataFileStore.createImport('products');
    await importStore.pickFile();
    await importStore.createPreview();
    await importStore.save();
    const {backup} = await pickBackup(trader, await createBackupBytes(trader));
    await trader.dataFileStore.restoreBackup(backup, 1);
    const products = await trader.database.execute(
      'SELECT name FROM products ORDER BY rowid',
    );
    expect(products.map(({name}) => name)).toEqual(rows);
  });

  test('suggests a number after the invoices issued since the backup', async () => {
    const trader = await createTraderWithSale();
    const bytes = await createBackupBytes(trader);
    await addSale(trader, {name: 'Milk'});
    expect((await pickBackup(trader, bytes)).nextInvoiceNo).toBe(3);
  });

  test('a restore that fails at its last step changes nothing', async () => {
    const bytes = await createBackupBytes(await createTraderWithSale());
    const trader = await createTraderWithSale('Milk');
    const expected = await dumpDatabase(trader);
    const {backup} = await pickBackup(trader, bytes);
    await expect(
      trader.dataFileStore.restoreBackup(backup, 1),
    ).rejects.toMatchObject({code: 'INVOICE_NUMBER_IN_USE'});
    expect(await dumpDatabase(trader)).toEqual(expected);
  });

  const replaceContent = (pattern, text) => bytes =>
    gzipSync(gunzipSync(bytes).toString().replace(pattern, text));
  const flipChecksumBit = bytes =>
    bytes.map((byte, index) =>
      index === bytes.length - 8 ? (byte + 1) % 256 : byte,
    );

  test.each([
    ['a spreadsheet', 'notBackup', () => 'Name,Price'],
    ['other gzipped JSON', 'notBackup', () => gzipSync('{}')],
    ['a truncated file', 'damagedBackup', bytes => bytes.slice(0, -40)],
    ['a wrong checksum', 'damagedBackup', flipChecksumBit],
    [
      'a missing table',
      'damagedBackup',
      replaceContent(/.*"table":"orders".*\n/, ''),
    ],
    ['an invalid price', 'damagedBackup', replaceContent('"1.50"', '"free"')],
    [
      'a newer version',
      'newerBackup',
      replaceContent(/"version":\d+/, '"version":999'),
    ],
  ])('refuses %s as %s', async (description, code, changeBytes) => {
    const trader = await createTraderWithSale();
    const content = changeBytes(await createBackupBytes(trader));
    await expect(pickBackup(trader, content)).rejects.toMatchObject({code});
  });

  test.each([
    [false, expect.any(String)],
    [true, null],
  ])(
    'with isShareDismissed %s the last backup time is %s',
    async (isShareDismissed, expected) => {
      const trader = await createTestTrader();
      trader.controls.setState({isShareDismissed});
      await trader.dataFileStore.shareBackup();
      expect(await trader.dataFileStore.getLastBackupTime()).toEqual(expected);
    },
  );
});

describe('export', () => {
  afterEach(() => i18n.changeLanguage('en'));

  function readSharedSheets(trader) {
    return read(getSharedBytes(trader)).Sheets;
  }

  test('a name that starts with = stays text', async () => {
    const trader = await createTraderWithSale('=1+1');
    await trader.dataFileStore.shareStock();
    const cell = readSharedSheets(trader).Stock.B2;
    expect(cell).toMatchObject({t: 's', v: '=1+1'});
    expect(cell).not.toHaveProperty('f');
  });

  test.each(['en', 'ru'])(
    'stock in %s imports on another phone',
    async language => {
      await i18n.changeLanguage(language);
      const product = {
        sku: '007',
        name: 'Творог',
        group: 'Dairy',
        unit: 'kg',
        barcode: '0012345678905',
        price: '1234.5678',
        balance: '1.234',
      };
      const source = await createTestTrader();
      await source.catalogStore.saveProduct(product);
      await source.dataFileStore.shareStock();
      const target = await createTestTrader();
      target.controls.setNextPickedFile({content: getSharedBytes(source)});
      const importStore = target.dataFileStore.createImport('products');
      await importStore.pickFile();
      await importStore.createPreview();
      expect(importStore.entries).toMatchObject([{values: product}]);
    },
  );

  test('lists the numbered orders and their lines, without drafts', async () => {
    const trader = await createTraderWithSale();
    await addSale(trader, {name: 'Milk', status: 'draft'});
    await trader.dataFileStore.shareOrders({});
    const sheets = readSharedSheets(trader);
    const [{date}] = await trader.database.execute('SELECT date FROM orders');
    expect(sheets.Orders.B2.w).toBe(date);
    expect(utils.sheet_to_json(sheets.Orders)).toMatchObject([
      {Number: 'INV-1', Client: 'Tea', Status: 'Accepted', Total: 4.5},
    ]);
    expect(utils.sheet_to_json(sheets['Order lines'])).toMatchObject([
      {Number: 'INV-1', Name: 'Tea', Quantity: 3, Price: 1.5, Sum: 4.5},
    ]);
  });

  test('shares no file for a period without orders', async () => {
    const trader = await createTraderWithSale();
    await expect(
      trader.dataFileStore.shareOrders({endDate: '2000-01-01'}),
    ).rejects.toMatchObject({code: 'nothingToExport'});
  });
});
