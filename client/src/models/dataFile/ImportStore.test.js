import {sumDecimals} from '@routebook/domain';
import {createTestTrader} from '../../../../dev/testing/testTrader';

const PRICE_LIST =
  'SKU,Name,Price,Stock,Group\nA1,Tea,3.60,10,Drinks\n,Salt,1,2.5,';

let trader;

beforeEach(async () => {
  trader = await createTestTrader();
});

async function pickFile(content, {entity = 'products', size} = {}) {
  trader.controls.setNextPickedFile({name: 'list.csv', content, size});
  const store = trader.dataFileStore.createImport(entity);
  await store.pickFile();
  return store;
}

async function importFile(
  content,
  {entity, shouldUpdateBalances = false} = {},
) {
  const store = await pickFile(content, {entity});
  await store.createPreview();
  store.setShouldUpdateBalances(shouldUpdateBalances);
  await store.save();
  return store;
}

function importClients(content, options) {
  return importFile(content, {entity: 'clients', ...options});
}

function listRows(table) {
  return trader.database.execute(`SELECT * FROM ${table} ORDER BY searchText`);
}

async function listMoveQuantities(name) {
  const moves = await trader.database.execute(
    `SELECT qty FROM stockMoves JOIN products ON products.id = productId
     WHERE name = ? ORDER BY stockMoves.rowid`,
    [name],
  );
  return moves.map(move => move.qty);
}

describe('products', () => {
  test('adds each row, with its balance as a stock move', async () => {
    await importFile(PRICE_LIST);
    expect(await listRows('products')).toMatchObject([
      {name: 'Salt', sku: null, unit: 'pcs', price: '1.00', balance: '2.5'},
      {name: 'Tea', sku: 'A1', group: 'Drinks', price: '3.60', balance: '10'},
    ]);
    expect(await listMoveQuantities('Tea')).toEqual(['10']);
  });

  test('the same file again changes nothing', async () => {
    await importFile(PRICE_LIST);
    const products = await listRows('products');
    const {report} = await importFile(PRICE_LIST, {shouldUpdateBalances: true});
    expect(report).toMatchObject({addedCount: 0, unchangedCount: 2});
    expect(await listRows('products')).toEqual(products);
  });

  test('a matching SKU renames the product and keeps what the file lacks', async () => {
    await importFile(PRICE_LIST);
    await importFile('SKU,Name,Price\na1,Green tea,');
    expect(await listRows('products')).toMatchObject([
      {name: 'Green tea', price: '3.60', group: 'Drinks', balance: '10'},
      {name: 'Salt'},
    ]);
  });

  test('matches by name where either side has no SKU', async () => {
    await importFile(PRICE_LIST);
    await importFile('SKU,Name,Price\n,Tea,4\nB2,Salt,2');
    expect(await listRows('products')).toMatchObject([
      {sku: 'B2', price: '2.00'},
      {sku: 'A1', price: '4.00'},
    ]);
  });

  test('another SKU with the same name is another product', async () => {
    await importFile(PRICE_LIST);
    const {report} = await importFile('SKU,Name,Price\nA2,Tea,4');
    expect(report).toMatchObject({addedCount: 1, updatedCount: 0});
  });

  test('keeps a stored balance by default', async () => {
    await importFile(PRICE_LIST);
    await importFile('SKU,Name,Price,Stock\nA1,Tea,4,7');
    expect((await listRows('products'))[1].balance).toBe('10');
  });

  test('replaces a stored balance through a move if the trader chooses', async () => {
    await importFile(PRICE_LIST);
    await importFile('SKU,Name,Stock\nA1,Tea,0', {shouldUpdateBalances: true});
    expect((await listRows('products'))[1].balance).toBe('0');
    expect(await listMoveQuantities('Tea')).toEqual(['10', '-10']);
  });

  test('updates an archived product instead of adding it again', async () => {
    await importFile('SKU,Name\nA1,Tea');
    const [{id}] = await listRows('products');
    await trader.catalogStore.setProductArchived(id, true);
    await importFile('SKU,Name\nA1,Green tea');
    expect(await listRows('products')).toMatchObject([{id, archived: 1}]);
  });

  test.each([
    ['A1,Tea,\nA1,Milk,', {cause: 'duplicateSku', firstRowNumber: 2}],
    [',Tea,\n,TEA,', {cause: 'duplicateName', firstRowNumber: 2}],
    ['A1,Tea,46001\nA2,Milk,46001', {cause: 'usedBarcode', text: 'Tea'}],
  ])('skips the second row of %j', async (rows, expected) => {
    const {report} = await importFile(`SKU,Name,Barcode\n${rows}`);
    expect(report.skippedRows).toMatchObject([{rowNumber: 3, ...expected}]);
  });

  test('skips a name that several stored products have', async () => {
    await importFile('SKU,Name\nA1,Tea\nA2,Tea');
    const {report} = await importFile('Name,Price\nTea,4');
    expect(report.skippedRows).toMatchObject([{cause: 'ambiguousName'}]);
  });

  test('a file of several batches imports once', async () => {
    const rows = Array.from({length: 2500}, (_, index) => `${index},Tea,2`);
    const content = `SKU,Name,Stock\n${rows.join('\n')}`;
    const {progress} = await importFile(content);
    await importFile(content);
    const balances = (await listRows('products')).map(row => row.balance);
    expect(progress).toEqual({savedCount: 2500, totalCount: 2500});
    expect(sumDecimals(balances)).toBe('5000');
  });

  test('a large file leaves the indexes as they were', async () => {
    const listSchema = () =>
      trader.database.execute('SELECT sql FROM sqlite_master ORDER BY name');
    const schema = await listSchema();
    const names = Array.from({length: 2000}, (_, index) => `Tea ${index}`);

    const store = await importFile(`Name\n${names.join('\n')}`);

    expect(store.report.addedCount).toBe(names.length);
    expect(await listSchema()).toEqual(schema);
  });

  test('a failed write imports nothing and returns to the preview', async () => {
    trader.controls.setState({failingSqlPattern: 'INTO stockMoves'});
    const store = await importFile(PRICE_LIST);
    expect(store).toMatchObject({step: 'preview', error: expect.any(Error)});
    expect(await listRows('products')).toEqual([]);
  });
});

describe('clients', () => {
  test('the shops of a chain stay apart on every import', async () => {
    const content = 'Name,Address\nPantry,1 Quay St\nPantry,8 Mill Rd';
    await importClients(content);
    await importClients(content);
    expect(await listRows('clients')).toHaveLength(2);
  });

  test('a unique name takes its new address', async () => {
    await importClients('Name,Address\nPantry,1 Quay St');
    await importClients('Name,Address\nPantry,8 Mill Rd');
    expect(await listRows('clients')).toMatchObject([{address: '8 Mill Rd'}]);
  });

  test('another tax ID with the same name is another client', async () => {
    await importClients('Name,Address,Tax ID\nPantry,1 Quay St,11');
    await importClients('Name,Address,Tax ID\nPantry,8 Mill Rd,22');
    expect(await listRows('clients')).toHaveLength(2);
  });

  test('a file without the city keeps it in the address', async () => {
    await importClients('Name,Address,City\nPantry,1 Quay St,Leith');
    await importClients('Name,Address\nPantry,1 Quay St');
    expect(await listRows('clients')).toMatchObject([
      {address: '1 Quay St, Leith'},
    ]);
  });

  test.each([
    [false, {debt: '100.00', overdueDebt: '80.00'}],
    [true, {debt: '30.00', overdueDebt: '30.00'}],
  ])(
    'shouldUpdateBalances %s leaves %j',
    async (shouldUpdateBalances, expected) => {
      await trader.clientStore.saveClient({
        name: 'Pantry',
        debt: '100',
        overdueDebt: '80',
      });
      await importClients('Name,Debt\nPantry,30', {shouldUpdateBalances});
      expect(await listRows('clients')).toMatchObject([expected]);
    },
  );
});

describe('the steps before the preview', () => {
  test('refuses a file above 20 MB', async () => {
    const store = await pickFile(PRICE_LIST, {size: 20 * 1024 * 1024 + 1});
    expect(store).toMatchObject({step: 'file', error: {code: 'fileTooLarge'}});
  });

  test('an ambiguous column needs an answer', async () => {
    const {mapping} = await pickFile('Name;Price\nTea;1,234');
    expect(mapping.isComplete).toBe(false);
    mapping.setSeparator('price', ',');
    expect(mapping.isComplete).toBe(true);
  });

  test('a file without column titles keeps its first row', async () => {
    const {mapping} = await pickFile('Tea,3.60\nSalt,1');
    expect(mapping.table.rows).toHaveLength(2);
  });

  test('a chosen column leaves the field that had it', async () => {
    const {mapping} = await pickFile('Name,Price\nTea,5');
    mapping.setColumn('balance', 1);
    expect(mapping.columns).toEqual({name: 0, balance: 1});
  });

  test('a chosen encoding reads the file again', async () => {
    const bytes = Buffer.from('Name\n\xd1\xfb\xf0', 'latin1');
    const {mapping} = await pickFile(bytes);
    mapping.setEncoding('windows-1251');
    expect(mapping.table.rows[0].cells).toEqual(['Сыр']);
  });
});
