import {FileError} from '../files/FileError';
import {decodeText, guessEncoding} from './decodeText';
import {readCsv} from './readCsv';
import {isWorkbook, readWorkbook} from './readWorkbook';

/**
 * Reads a CSV or a workbook, whatever its file name says, into
 * `{encoding, sheets: [{name, rows}]}`. `encoding` is null for a workbook.
 */
export function readSpreadsheet(bytes, chosenEncoding) {
  const encoding = isWorkbook(bytes)
    ? null
    : (chosenEncoding ?? guessEncoding(bytes));
  const allSheets = encoding
    ? [{name: null, rows: readCsv(decodeText(bytes, encoding))}]
    : readWorkbook(bytes);
  const sheets = allSheets.filter(sheet => sheet.rows.length > 0);
  if (sheets.length === 0) {
    throw new FileError('emptyFile');
  }
  return {encoding, sheets};
}
