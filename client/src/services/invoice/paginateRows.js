/**
 * WebKit neither repeats a table header nor keeps a row whole when it prints,
 * so the invoice is split into pages here. Heights are upper estimates in CSS
 * pixels and follow `invoiceStyles.js`.
 */

/** iOS prints a CSS pixel larger than Android does, so its page is the limit. */
const PAGE_HEIGHT = 880;
const TEXT_LINE_HEIGHT = 16;
const ROW_PADDING = 11;
/** The characters that fit on one text line of each wrapping column. */
const COLUMN_LENGTHS = {name: 34, sku: 11, quantity: 12};

/** Returns the height of `text` wrapped at `lineLength` characters. */
export function estimateTextHeight(text, lineLength) {
  const lineCount = (text ?? '')
    .split('\n')
    .reduce(
      (count, line) => count + Math.max(1, Math.ceil(line.length / lineLength)),
      0,
    );
  return lineCount * TEXT_LINE_HEIGHT;
}

function estimateRowHeight(row) {
  const cellHeights = Object.entries(COLUMN_LENGTHS).map(([column, length]) =>
    estimateTextHeight(row[column], length),
  );
  return Math.max(...cellHeights) + ROW_PADDING;
}

/**
 * Splits `rows` into pages. `headingHeight` is taken from the first page, and
 * the summary of `summaryHeight` stays on one page with the last row.
 */
export function paginateRows(rows, {headingHeight, summaryHeight}) {
  const pages = [[]];
  let usedHeight = headingHeight;
  rows.forEach((row, index) => {
    const isLastRow = index === rows.length - 1;
    const height = estimateRowHeight(row) + (isLastRow ? summaryHeight : 0);
    if (index > 0 && usedHeight + height > PAGE_HEIGHT) {
      pages.push([]);
      usedHeight = 0;
    }
    pages[pages.length - 1].push(row);
    usedHeight += height;
  });
  return pages;
}
