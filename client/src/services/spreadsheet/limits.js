import {FileError} from '../files/FileError';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_UNPACKED_MEGABYTES = 100;
export const MAX_ROW_COUNT = 100000;
export const MAX_COLUMN_COUNT = 256;

/** The header is one of this many first non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;

export function assertDataRowCount(rowCount) {
  if (rowCount > MAX_ROW_COUNT) {
    throw new FileError('tooManyRows', {limit: MAX_ROW_COUNT});
  }
}

/** The early check of a parser, which cannot tell title rows from data yet. */
export function assertSheetRowCount(rowCount) {
  assertDataRowCount(rowCount - HEADER_SEARCH_ROW_COUNT);
}
