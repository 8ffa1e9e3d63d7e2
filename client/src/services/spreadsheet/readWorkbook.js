import {read} from '@e965/xlsx';
import {Unzip, UnzipInflate, strFromU8} from 'fflate';
import {BYTES_PER_MEGABYTE} from '../files/deviceFiles';
import {FileError, toFileError} from '../files/FileError';
import {hasSignature} from '../files/signature';
import {createTextCell, hasContent} from './cells';
import {
  MAX_COLUMN_COUNT,
  MAX_UNPACKED_MEGABYTES,
  assertSheetRowCount,
} from './limits';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of XLS and of password-protected XLSX. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** Deflate expands at most 1,032 times, so a chunk unpacks to about 16 MB. */
const ARCHIVE_CHUNK_SIZE = 16 * 1024;
const ROW_END_PATTERN = /<\/(\w+:)?row>/g;
/** The digits that Excel keeps; the rest is binary rounding noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;

export function isWorkbook(bytes) {
  return (
    hasSignature(bytes, ZIP_SIGNATURE) ||
    hasSignature(bytes, COMPOUND_FILE_SIGNATURE)
  );
}

function assertUnpackedSize(byteCount) {
  if (byteCount > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new FileError('unpackedTooLarge', {limit: MAX_UNPACKED_MEGABYTES});
  }
}

/**
 * SheetJS unpacks a whole archive into memory. This streams through it first,
 * keeps nothing, and throws at the first limit that it passes.
 */
function assertArchiveLimits(bytes) {
  let unpackedSize = 0;
  const archive = new Unzip(entry => {
    let rowCount = 0;
    assertUnpackedSize(unpackedSize + (entry.originalSize ?? 0));
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      unpackedSize += chunk.length;
      assertUnpackedSize(unpackedSize);
      if (entry.name.includes('worksheets/')) {
        rowCount += strFromU8(chunk, true).match(ROW_END_PATTERN)?.length ?? 0;
        assertSheetRowCount(rowCount);
      }
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += ARCHIVE_CHUNK_SIZE) {
    const end = start + ARCHIVE_CHUNK_SIZE;
    archive.push(bytes.subarray(start, end), end >= bytes.length);
  }
}

function toCell(sheetCell) {
  if (sheetCell?.t !== 'n' || !Number.isFinite(sheetCell.v)) {
    return createTextCell(String(sheetCell?.w ?? sheetCell?.v ?? ''));
  }
  const number = Number(sheetCell.v.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  // The displayed text keeps leading zeros, but shortens a barcode to 4.6E+12.
  const displayedText = sheetCell.w?.trim();
  const isDisplayComplete = displayedText && !displayedText.includes('E+');
  return {number, text: isDisplayComplete ? displayedText : String(number)};
}

function toRows(sheet) {
  const rows = [];
  sheet['!data']?.forEach((sheetCells, rowIndex) => {
    const cells = Array.from(sheetCells.slice(0, MAX_COLUMN_COUNT), toCell);
    if (cells.some(hasContent)) {
      rows.push({number: rowIndex + 1, cells});
    }
  });
  return rows;
}

function parseWorkbook(bytes) {
  try {
    if (hasSignature(bytes, ZIP_SIGNATURE)) {
      assertArchiveLimits(bytes);
    }
    return read(bytes, {
      type: 'array',
      dense: true,
      cellFormula: false,
      cellHTML: false,
    });
  } catch (cause) {
    throw toFileError(cause, 'unreadableWorkbook');
  }
}

/** Returns `{name, rows}` for each visible sheet, without its empty rows. */
export function readWorkbook(bytes) {
  const workbook = parseWorkbook(bytes);
  return workbook.SheetNames.filter(
    (name, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden,
  ).map(name => ({name, rows: toRows(workbook.Sheets[name] ?? {})}));
}
