import {normalizeSearchText} from '@routebook/domain';
import {getCellText, hasContent} from './cells';
import {IMPORT_FIELDS} from './importFields';
import {HEADER_SEARCH_ROW_COUNT} from './limits';

/** The `headerIndex` of a sheet whose first row is already data. */
export const NO_HEADER = -1;

const NUMBER_PATTERN = /^\d[\d\s.,]*$/;
/** The unit in "Price (USD)" or "Цена, руб." */
const HEADER_SUFFIX_PATTERN = /\s*(\(.*\)|, [^,;|\t]*)$/s;
const IGNORED_CHARACTER_PATTERN = /[ \n_.:#*/-]/g;
/** A title with a delimiter inside is several columns that were not split. */
const DELIMITER_PATTERN = /[,;|\t]/;
const MAX_HEADER_LENGTH = 80;

function normalizeHeader(text) {
  return normalizeSearchText(text.trim())
    .replace(HEADER_SUFFIX_PATTERN, '')
    .replace(IGNORED_CHARACTER_PATTERN, '');
}

function createHeaderPatterns(fields) {
  return Object.entries(fields).map(([fieldName, {headers}]) => [
    fieldName,
    headers.split(', ').map(header => ({
      text: normalizeHeader(header),
      isPrefix: header.endsWith('*'),
    })),
  ]);
}

const HEADER_PATTERNS = {
  products: createHeaderPatterns(IMPORT_FIELDS.products),
  clients: createHeaderPatterns(IMPORT_FIELDS.clients),
};

function isMatch(header, {text, isPrefix}) {
  return isPrefix
    ? header.startsWith(text) && !DELIMITER_PATTERN.test(header)
    : header === text;
}

/** Maps each field of `entity` that `headerCells` name to its column index. */
export function guessColumns(entity, headerCells) {
  const headers = headerCells
    .map(getCellText)
    .map(text =>
      text.length > MAX_HEADER_LENGTH ? '' : normalizeHeader(text),
    );
  const columns = {};
  for (const [fieldName, patterns] of HEADER_PATTERNS[entity]) {
    const columnIndex = patterns
      .map(pattern => headers.findIndex(header => isMatch(header, pattern)))
      .find(index => index >= 0);
    if (columnIndex !== undefined) {
      columns[fieldName] = columnIndex;
    }
  }
  return columns;
}

function countColumns(entity, cells) {
  return Object.keys(guessColumns(entity, cells)).length;
}

export function countKnownHeaders(cells) {
  return Math.max(
    countColumns('products', cells),
    countColumns('clients', cells),
  );
}

function findIndexOfMaximum(values) {
  return values.indexOf(Math.max(...values));
}

/**
 * Returns the index in `rows` of the first row with the most known headers, or
 * NO_HEADER if that row has numbers and no known header.
 */
export function findHeaderIndex(entity, rows) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({cells}) => ({
    cells,
    width: cells.filter(hasContent).length,
    knownCount: countColumns(entity, cells),
  }));
  const tableWidth = Math.max(...candidates.map(({width}) => width));
  const headerIndex = findIndexOfMaximum(
    candidates.map(({width, knownCount}) => {
      // A title such as "Товары" is a known header too, but a narrow row.
      const isTitle = knownCount < 2 && width <= tableWidth / 2;
      return isTitle ? -1 : knownCount;
    }),
  );
  const {cells, knownCount} = candidates[headerIndex];
  const hasNumbers = cells.some(cell => NUMBER_PATTERN.test(getCellText(cell)));
  return knownCount === 0 && hasNumbers ? NO_HEADER : headerIndex;
}

/** Returns the index of the sheet that looks most like a list of `entity`. */
export function findSheetIndex(entity, sheets) {
  return findIndexOfMaximum(
    sheets.map(({rows}) =>
      countColumns(entity, rows[findHeaderIndex(entity, rows)]?.cells ?? []),
    ),
  );
}
