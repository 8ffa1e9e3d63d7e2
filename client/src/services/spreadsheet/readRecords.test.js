import {utils, write} from '@e965/xlsx';
import {createSinglebyteEncoder} from '@exodus/bytes/single-byte.js';
import {zipSync} from 'fflate';
import {findHeaderIndex, findSheetIndex, guessColumns} from './columns';
import {readRecords} from './readRecords';
import {readSpreadsheet} from './readSpreadsheet';
import {createTable} from './table';

function readFile(content, {entity = 'products', chosenSeparators} = {}) {
  const spreadsheet = readSpreadsheet(new Uint8Array(Buffer.from(content)));
  const sheetIndex = findSheetIndex(entity, spreadsheet.sheets);
  const {rows} = spreadsheet.sheets[sheetIndex];
  const headerIndex = findHeaderIndex(entity, rows);
  const table = createTable(spreadsheet, sheetIndex, headerIndex);
  const columns = guessColumns(entity, table.headers);
  return readRecords({entity, table, columns, chosenSeparators});
}

function readValues(content, options) {
  return readFile(content, options).records.map(({values}) => values);
}

function createWorkbook(...sheetRows) {
  const workbook = utils.book_new();
  for (const rows of sheetRows) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows));
  }
  return write(workbook, {type: 'buffer', compression: true});
}

function createErrorMatcher(code) {
  return expect.objectContaining({code});
}

describe('a price list as people save it', () => {
  const PLAIN_CSV =
    'SKU,Name,Price,Stock\n007,Творог,1234.50,3\n7,Молоко,2.40,0.5';
  const RUSSIAN_CSV =
    'Артикул;Наименование;Цена, руб.;Остаток на 10.01\r\n007;Творог;1 234,50;3\r\n7;Молоко;2,40;0,5\r\n';

  test.each([
    ['commas', PLAIN_CSV],
    ['tabs', PLAIN_CSV.replaceAll(',', '\t')],
    ['semicolons and decimal commas', RUSSIAN_CSV],
    ['a byte order mark', `\ufeff${PLAIN_CSV}`],
    ['UTF-16', Buffer.from(`\ufeff${RUSSIAN_CSV}`, 'utf16le')],
    ['Windows-1251', createSinglebyteEncoder('windows-1251')(RUSSIAN_CSV)],
    ['title rows', `Товары\nООО Ромашка, январь\n\n${RUSSIAN_CSV}`],
    ['empty rows', RUSSIAN_CSV.replaceAll('\r\n', '\r\n;;;\n\n')],
    ['a text formula', PLAIN_CSV.replace('007', '="007"')],
    [
      'XLSX with a cover sheet and a zero-padded number format',
      createWorkbook(
        [['Price list']],
        [
          ['January'],
          [],
          ['SKU', 'Name', 'Price', 'Stock'],
          [{t: 'n', v: 7, z: '000'}, 'Творог', 1234.5, 3],
          [7, 'Молоко', 0.8 * 3, '0,5'],
        ],
      ),
    ],
  ])('gives the same records with %s', (description, content) => {
    expect(readValues(content)).toEqual([
      {sku: '007', name: 'Творог', price: '1234.50', balance: '3'},
      {sku: '7', name: 'Молоко', price: '2.40', balance: '0.5'},
    ]);
  });
});

describe('cells', () => {
  test.each(['utf8', 'latin1'])('keeps one accent in %s English', encoding => {
    const text = 'Name,Price\nCafé,1\nThe other thing and the rest of them,2';
    expect(readValues(Buffer.from(text, encoding))[0].name).toBe('Café');
  });

  test('reads full-width digits and a code saved as a float', () => {
    expect(readValues('Name,EAN,Stock\nTea,4601234.0,３９')).toEqual([
      {name: 'Tea', barcode: '4601234', balance: '39'},
    ]);
  });

  test('treats NULL as blank', () => {
    expect(
      readValues('companyName,phone\nHarbour Deli,NULL', {entity: 'clients'}),
    ).toEqual([{name: 'Harbour Deli'}]);
  });

  test('keeps every digit of a numeric barcode in a workbook', () => {
    const workbook = createWorkbook([
      ['Name', 'EAN'],
      ['Tea', 4601234567893],
    ]);
    expect(readValues(workbook)[0].barcode).toBe('4601234567893');
  });

  test.each([
    ['.', '1234.00'],
    [',', '1.234'],
  ])('reads 1,234 with the chosen separator "%s"', (separator, expected) => {
    const chosenSeparators = {price: separator};
    const [values] = readValues('Name;Price\nTea;1,234', {chosenSeparators});
    expect(values.price).toBe(expected);
  });

  test('never guesses an ambiguous number', () => {
    expect(() => readFile('Name;Price\nTea;1,234')).toThrow('ambiguous price');
  });

  test('prefers the selling price and the stock to similar columns', () => {
    const headers = [
      'productName',
      'quantityPerUnit',
      'Price (cost)',
      'Selling price',
      'unitsInStock',
      'categoryID',
    ];
    expect(guessColumns('products', headers)).toEqual({
      name: 0,
      price: 3,
      balance: 4,
    });
  });
});

describe('skipped rows', () => {
  test.each([
    ['A1,,5', 'missingName'],
    ['A1,Tea,on request', 'invalidNumber'],
    ['A1,Tea,-5', 'negative'],
    ['A1,Tea,1000000000', 'numberTooLarge'],
    ['A1,Tea,2,50', 'extraCells'],
    ['4.60123E+12,Tea,5', 'shortenedCode'],
    ['Total,,120', 'totalRow'],
    [',Drinks,', 'headingRow'],
    ['SKU,Name,Price', 'repeatedHeader'],
  ])('reports %s as %s with its spreadsheet row number', (line, cause) => {
    const {skippedRows} = readFile(
      `Title\n\nSKU,Name,Price\nB2,"Two\nlines",1\n${line}`,
    );
    expect(skippedRows).toMatchObject([{rowNumber: 5, cause}]);
  });

  test('keeps a product that is named Total', () => {
    expect(readValues('SKU,Name,Price\nA1,Total,5')).toHaveLength(1);
  });
});

describe('refused files', () => {
  const createCsv = rowCount => `Name\n${'Tea\n'.repeat(rowCount)}`;
  const createArchive = xml =>
    zipSync({'xl/worksheets/sheet1.xml': Buffer.from(xml)}, {level: 1});

  test('accepts exactly 100,000 rows', () => {
    expect(readFile(createCsv(100000)).records).toHaveLength(100000);
  });

  test.each([
    ['emptyFile', () => '\n,,\n'],
    ['notSpreadsheet', () => '%PDF-1.7\n\0\x01binary content of a document'],
    ['unbalancedQuote', () => 'Name,Price\n"Tea,1\nMilk,2'],
    ['unreadableWorkbook', () => createWorkbook([['Name']]).subarray(0, 900)],
    ['tooManyRows', () => createCsv(100001)],
    ['tooManyRows', () => createArchive('<row><c/></row>'.repeat(200000))],
    ['unpackedTooLarge', () => createArchive(Buffer.alloc(101 * 1024 * 1024))],
  ])('refuses a file with %s', (code, createContent) => {
    expect(() => readFile(createContent())).toThrow(createErrorMatcher(code));
  });

  test('refuses an archive that understates its unpacked size', () => {
    const UNPACKED_SIZE_OFFSET = 22;
    const archive = Buffer.from(createArchive(Buffer.alloc(101 * 1024 * 1024)));
    archive.writeUInt32LE(1000, UNPACKED_SIZE_OFFSET);
    expect(() => readFile(archive)).toThrow(
      createErrorMatcher('unpackedTooLarge'),
    );
  });
});
