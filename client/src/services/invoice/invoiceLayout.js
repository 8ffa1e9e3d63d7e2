/**
 * WebKit neither repeats a table header nor keeps a row whole when it prints,
 * so the invoice is split into pages here. Sizes are upper estimates in CSS
 * pixels and follow `invoiceStyles.js`.
 */

/** iOS prints a CSS pixel larger than Android does, so its page is the limit. */
const PAGE_WIDTH = 640;
const PAGE_HEIGHT = 880;
const CHARACTER_WIDTH = 7.6;
const TEXT_LINE_HEIGHT = 16;
const CELL_PADDING = 12;
/** These columns grow with their longest text, so that no number wraps. */
const MIN_NUMBER_WIDTHS = {index: 32, quantity: 80, price: 80, sum: 96};
const SKU_WIDTH = 90;
const MIN_NAME_WIDTH = 120;
/** A longer text, such as a unit that is a sentence, wraps after all. */
const MAX_NUMBER_WIDTH = 160;

/** Counts the lines of `paragraph` when it wraps between words, as a browser does. */
function countWrappedLines(paragraph, lineLength) {
  let lineCount = 1;
  let usedLength = 0;
  for (const {length} of paragraph.split(' ')) {
    if (usedLength > 0 && usedLength + length > lineLength) {
      lineCount += 1;
      usedLength = 0;
    }
    // A word that is longer than a line is broken.
    const breakCount = Math.max(0, Math.ceil(length / lineLength) - 1);
    lineCount += breakCount;
    usedLength += length - breakCount * lineLength + 1;
  }
  return lineCount;
}

/** Returns the height of `text` wrapped within `width`. */
export function estimateTextHeight(text, width) {
  const lineLength = Math.floor(width / CHARACTER_WIDTH);
  const lineCount = (text ?? '')
    .split('\n')
    .reduce((count, line) => count + countWrappedLines(line, lineLength), 0);
  return lineCount * TEXT_LINE_HEIGHT;
}

/** Returns the width of each column. `name` is the least that it is left with. */
export function getColumnWidths(rows) {
  const widths = {sku: SKU_WIDTH};
  for (const [column, minWidth] of Object.entries(MIN_NUMBER_WIDTHS)) {
    const length = Math.max(...rows.map(row => row[column].length));
    const textWidth = Math.ceil(length * CHARACTER_WIDTH) + CELL_PADDING;
    widths[column] = Math.min(MAX_NUMBER_WIDTH, Math.max(minWidth, textWidth));
  }
  const usedWidth = Object.values(widths).reduce((sum, width) => sum + width);
  return {...widths, name: Math.max(MIN_NAME_WIDTH, PAGE_WIDTH - usedWidth)};
}

function estimateRowHeight(row, widths) {
  const textHeights = Object.entries(widths).map(([column, width]) =>
    estimateTextHeight(row[column], width - CELL_PADDING),
  );
  return Math.max(...textHeights) + CELL_PADDING;
}

/**
 * Splits `rows` into pages. `headingHeight` is taken from the first page, and
 * the summary of `summaryHeight` stays on one page with the last row.
 */
export function paginateRows(rows, {widths, headingHeight, summaryHeight}) {
  const pages = [[]];
  let usedHeight = headingHeight;
  rows.forEach((row, index) => {
    const isLastRow = index === rows.length - 1;
    const height =
      estimateRowHeight(row, widths) + (isLastRow ? summaryHeight : 0);
    if (index > 0 && usedHeight + height > PAGE_HEIGHT) {
      pages.push([]);
      usedHeight = 0;
    }
    pages[pages.length - 1].push(row);
    usedHeight += height;
  });
  return pages;
}
