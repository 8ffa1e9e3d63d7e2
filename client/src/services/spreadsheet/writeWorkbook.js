import {utils, write} from '@e965/xlsx';

export const WORKBOOK_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Excel's day number of 1 January 1970. */
const UNIX_EPOCH_SERIAL = 25569;
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** A cell has an explicit type, so text such as "=1+1" or "007" stays text. */
const CELL_FACTORIES = {
  text: text => ({t: 's', v: text, z: '@'}),
  quantity: decimal => ({t: 'n', v: Number(decimal)}),
  money: decimal => ({t: 'n', v: Number(decimal), z: '#,##0.00##'}),
  date: dateKey => ({
    t: 'n',
    v: UNIX_EPOCH_SERIAL + Date.parse(dateKey) / MILLISECONDS_PER_DAY,
    z: 'yyyy-mm-dd',
  }),
};

function createSheet({columns, records}) {
  const headerCells = columns.map(({header}) => CELL_FACTORIES.text(header));
  const rows = records.map(record =>
    columns.map(({key, type}) =>
      record[key] ? CELL_FACTORIES[type](record[key]) : null,
    ),
  );
  const sheet = utils.aoa_to_sheet([headerCells, ...rows], {dense: true});
  sheet['!cols'] = columns.map(({width}) => ({wch: width}));
  sheet['!autofilter'] = {ref: sheet['!ref']};
  return sheet;
}

/**
 * Returns the bytes of an XLSX file. A sheet is `{name, columns, records}`, a
 * column `{key, header, type, width}`, and a record's values strings or null.
 */
export function writeWorkbook(sheets) {
  const workbook = utils.book_new();
  for (const sheet of sheets) {
    utils.book_append_sheet(workbook, createSheet(sheet), sheet.name);
  }
  const options = {type: 'array', bookSST: true, compression: true};
  return new Uint8Array(write(workbook, options));
}
