import {estimateTextHeight, getColumnWidths} from './invoiceLayout';

/** Ten characters fit in this width, and a line is 16 pixels high. */
const WIDTH = 80;

test.each([
  ['words that fit', 'abcd efghi', 1],
  ['words that each start a line', 'abcdef ghijkl mnopqr', 3],
  ['a word longer than two lines', 'a'.repeat(25), 3],
  ['line breaks', 'a\n\nb', 3],
])('estimates the height of %s', (_, text, expectedLineCount) => {
  expect(estimateTextHeight(text, WIDTH)).toBe(expectedLineCount * 16);
});

test('a long price fits its column on one line', () => {
  const row = {index: '1', quantity: '1', price: '$2,148,151.80', sum: '$1'};
  const {price: width} = getColumnWidths([row]);
  expect(estimateTextHeight(row.price, width - 12)).toBe(16);
});
