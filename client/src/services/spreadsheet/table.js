import {utils} from '@e965/xlsx';
import {getCellText, hasContent} from './cells';
import {assertDataRowCount} from './limits';
import {detectDecimalSeparator} from './numbers';

/** Splits the rows of sheet `sheetIndex` into the header and the data below. */
export function createTable(spreadsheet, sheetIndex, headerIndex) {
  const sheetRows = spreadsheet.sheets[sheetIndex].rows;
  const rows = sheetRows.slice(headerIndex + 1);
  assertDataRowCount(rows.length);
  const headers = sheetRows[headerIndex]?.cells.map(getCellText) ?? [];
  const hasCsvHeader = spreadsheet.encoding !== null && headers.length > 0;
  return {
    headers,
    rows,
    // In a CSV, cells past the header mean that a delimiter split a value.
    maxCellCount: hasCsvHeader ? headers.length : Infinity,
  };
}

/** Returns `{index, letter, header, sample}` for each column that is not empty. */
export function describeColumns({headers, rows}) {
  const samples = headers.map(() => '');
  for (const {cells} of rows) {
    cells.forEach((cell, index) => {
      samples[index] ||= getCellText(cell);
    });
  }
  return samples
    .map((sample, index) => ({
      index,
      letter: utils.encode_col(index),
      header: headers[index] ?? '',
      sample,
    }))
    .filter(({header, sample}) => header || sample);
}

export function hasExtraCells(table, {cells}) {
  return (
    cells.length > table.maxCellCount &&
    cells.slice(table.maxCellCount).some(hasContent)
  );
}

/** See `detectDecimalSeparator`. Numeric workbook cells need no separator. */
export function detectColumnFormat(table, columnIndex) {
  const texts = new Set();
  for (const row of table.rows) {
    const cell = row.cells[columnIndex];
    if (typeof cell === 'string' && !hasExtraCells(table, row)) {
      texts.add(cell);
    }
  }
  return detectDecimalSeparator([...texts]);
}
