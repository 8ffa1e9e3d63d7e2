import {read, utils} from '@e965/xlsx';
import fc from 'fast-check';
import {WorkbookWriter} from './WorkbookWriter';

function createColumn(type) {
  return {key: type, header: type, type, width: 10};
}

async function writeAndRead(columns, records) {
  const writer = new WorkbookWriter();
  writer.addRows(writer.addSheet('Sheet', columns), records);
  return read(await writer.finish(), {cellNF: true}).Sheets.Sheet;
}

async function readTextBack(text) {
  return (await writeAndRead([createColumn('text')], [{text}])).A2.v;
}

test.each([
  ' padded ',
  '<b>"A" & \'B\'</b>',
  'line\nbreak\ttab',
  'bell\u0007',
  '_x0041_',
  'Ёж 🍎',
])('the text %j is read back unchanged', async text => {
  expect(await readTextBack(text)).toBe(text);
});

test('any printable text is read back unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.string({unit: 'grapheme', minLength: 1}),
      async text => {
        expect(await readTextBack(text)).toBe(text);
      },
    ),
    {seed: 1, numRuns: 30},
  );
});

test('amounts and dates are numbers with a display format', async () => {
  const sheet = await writeAndRead(
    ['money', 'quantity', 'date'].map(createColumn),
    [{money: '1234.5', quantity: '-0.125', date: '2026-03-31'}],
  );
  expect([sheet.A2, sheet.B2, sheet.C2]).toMatchObject([
    {t: 'n', v: 1234.5, z: '#,##0.00##'},
    {t: 'n', v: -0.125, z: 'General'},
    {t: 'n', v: 46112, w: '2026-03-31'},
  ]);
});

test('rows added to two sheets in turn stay in their own sheet', async () => {
  const writer = new WorkbookWriter();
  const sheets = ['A', 'B'].map(name =>
    writer.addSheet(name, [createColumn('text')]),
  );
  for (const suffix of ['1', '2']) {
    sheets.forEach(sheet => writer.addRows(sheet, []));
    sheets.forEach(sheet =>
      writer.addRows(sheet, [{text: sheet.name + suffix}]),
    );
  }
  const rows = Object.values(read(await writer.finish()).Sheets).map(sheet =>
    utils.sheet_to_json(sheet),
  );
  expect(rows).toEqual([
    [{text: 'A1'}, {text: 'A2'}],
    [{text: 'B1'}, {text: 'B2'}],
  ]);
});

test('more rows than Excel opens are refused', async () => {
  const records = Array(2 ** 20).fill({text: 'Tea'});
  await expect(
    writeAndRead([createColumn('text')], records),
  ).rejects.toMatchObject({code: 'exportTooLarge'});
});
