/**
 * A cell is a trimmed string, or `{text, number}` for a numeric workbook cell.
 * A row is `{number, cells}`, numbered as a spreadsheet program shows it.
 */

/** What database and spreadsheet exports write for a missing value. */
const MISSING_VALUE_PATTERN = /^(null|\(null\)|\\N|#?n\/a|#?н\/д|[-–—]+)$/i;
/** Exports write `="007"` to make Excel keep the leading zeros. */
const TEXT_FORMULA_PATTERN = /^="(.*)"$/;

export function createTextCell(rawText) {
  const text = rawText.trim().replace(/\u00a0/g, ' ');
  if (text.startsWith('=')) {
    return text.replace(TEXT_FORMULA_PATTERN, '$1');
  }
  return MISSING_VALUE_PATTERN.test(text) ? '' : text;
}

export function getCellText(cell = '') {
  return typeof cell === 'string' ? cell : cell.text;
}

export function hasContent(cell) {
  return getCellText(cell) !== '';
}
