import Papa from 'papaparse';
import {FileError} from '../files/FileError';
import {createTextCell, hasContent} from './cells';
import {countKnownHeaders} from './columns';
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_COLUMN_COUNT,
  assertSheetRowCount,
} from './limits';

const DELIMITERS = ['\t', ';', '|', ','];
const DELIMITER_SAMPLE_LENGTH = 32 * 1024;

function scoreDelimiter(sample, delimiter) {
  const {data} = Papa.parse(sample, {delimiter});
  const rows = data
    .filter(cells => cells.some(hasContent))
    .slice(0, HEADER_SEARCH_ROW_COUNT);
  return {
    delimiter,
    headerCount: Math.max(0, ...rows.map(countKnownHeaders)),
    splitRowCount: data.filter(cells => cells.length > 1).length,
  };
}

/**
 * Title rows and decimal commas mislead Papa's own guess, so the delimiter is
 * the one that yields the most known headers.
 */
function guessDelimiter(text) {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const scores = DELIMITERS.map(delimiter => scoreDelimiter(sample, delimiter));
  scores.sort(
    (left, right) =>
      right.headerCount - left.headerCount ||
      right.splitRowCount - left.splitRowCount,
  );
  return scores[0].delimiter;
}

/** Returns the non-empty rows of CSV `text`. */
export function readCsv(text) {
  if (text.includes('\0')) {
    throw new FileError('notSpreadsheet');
  }
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const rows = [];
  let rowNumber = 0;
  Papa.parse(normalizedText, {
    delimiter: guessDelimiter(normalizedText),
    newline: '\n',
    // Fast mode splits the whole text before the row limit can stop it.
    fastMode: false,
    step({data, errors}) {
      rowNumber += 1;
      if (errors.length > 0) {
        // An unbalanced quote swallows the rows after it.
        throw new FileError('unbalancedQuote', {rowNumber});
      }
      const cells = data.slice(0, MAX_COLUMN_COUNT).map(createTextCell);
      if (cells.some(hasContent)) {
        rows.push({number: rowNumber, cells});
        assertSheetRowCount(rows.length);
      }
    },
  });
  return rows;
}
