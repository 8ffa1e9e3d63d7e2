import {utils} from '@e965/xlsx';
import {strToU8, Zip, ZipDeflate} from 'fflate';
import {concatBytes} from '../files/concatBytes';
import {FileError} from '../files/FileError';
import {
  getSheetPath,
  renderPackageParts,
  renderSheetEnd,
  renderSheetStart,
  STYLE_INDEXES,
} from './workbookParts';

/** Excel opens no sheet with more rows. */
const MAX_SHEET_ROW_COUNT = 1048576;
/** Excel's day number of 1 January 1970. */
const UNIX_EPOCH_SERIAL = 25569;
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

function toDateSerial(dateKey) {
  return UNIX_EPOCH_SERIAL + Date.parse(dateKey) / MILLISECONDS_PER_DAY;
}

/**
 * Writes an XLSX file, compressing its rows as they arrive. SheetJS can only
 * write a workbook that is whole in memory, which takes gigabytes for 100,000
 * orders.
 */
export class WorkbookWriter {
  sheets = [];
  /** Each distinct text is stored once, and a cell holds its index. */
  textIndexes = new Map();

  constructor() {
    const chunks = [];
    // fflate emits a file that had to wait for another in a later microtask.
    this.bytesPromise = new Promise((resolve, reject) => {
      this.zip = new Zip((error, chunk, isFinal) => {
        if (error) {
          reject(error);
          return;
        }
        chunks.push(chunk);
        if (isFinal) {
          resolve(concatBytes(chunks));
        }
      });
    });
  }

  /** A column is `{key, header, type, width}`. Returns the sheet for `addRows`. */
  addSheet(name, columns) {
    const sheet = {
      name,
      columns: columns.map((column, index) => ({
        ...column,
        letter: utils.encode_col(index),
      })),
      file: this.addFile(`xl/${getSheetPath(this.sheets.length)}`),
      rowCount: 0,
    };
    this.sheets.push(sheet);
    const headerRow = this.renderRow(
      sheet,
      sheet.columns.map(column => ({...column, type: 'text'})),
      Object.fromEntries(columns.map(({key, header}) => [key, header])),
    );
    sheet.file.push(strToU8(renderSheetStart(columns) + headerRow));
    return sheet;
  }

  /** The values of `records` are strings or null. */
  addRows(sheet, records) {
    if (sheet.rowCount + records.length > MAX_SHEET_ROW_COUNT) {
      throw new FileError('exportTooLarge', {limit: MAX_SHEET_ROW_COUNT});
    }
    const rows = records.map(record =>
      this.renderRow(sheet, sheet.columns, record),
    );
    sheet.file.push(strToU8(rows.join('')));
  }

  /** Resolves to the bytes of the file. */
  finish() {
    for (const {file, columns, rowCount} of this.sheets) {
      file.push(
        strToU8(renderSheetEnd(columns.at(-1).letter + rowCount)),
        true,
      );
    }
    const parts = renderPackageParts(
      this.sheets.map(sheet => sheet.name),
      [...this.textIndexes.keys()],
    );
    for (const [path, xml] of parts) {
      this.addFile(path).push(strToU8(xml), true);
    }
    this.zip.end();
    return this.bytesPromise;
  }

  addFile(path) {
    const file = new ZipDeflate(path, {level: 1});
    this.zip.add(file);
    return file;
  }

  /** Renders the next row of `sheet`, and counts it. */
  renderRow(sheet, columns, record) {
    sheet.rowCount += 1;
    let xml = `<row r="${sheet.rowCount}">`;
    for (const {key, type, letter} of columns) {
      if (record[key]) {
        xml += this.renderCell(letter + sheet.rowCount, type, record[key]);
      }
    }
    return `${xml}</row>`;
  }

  /** A cell has an explicit type, so text such as "=1+1" or "007" stays text. */
  renderCell(address, type, value) {
    const start = `<c r="${address}" s="${STYLE_INDEXES[type]}"`;
    if (type === 'text') {
      return `${start} t="s"><v>${this.getTextIndex(value)}</v></c>`;
    }
    const number = type === 'date' ? toDateSerial(value) : Number(value);
    return `${start}><v>${number}</v></c>`;
  }

  getTextIndex(text) {
    if (!this.textIndexes.has(text)) {
      this.textIndexes.set(text, this.textIndexes.size);
    }
    return this.textIndexes.get(text);
  }
}
