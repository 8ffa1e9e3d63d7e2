import {createScanFilter, getBarcodeVariants} from './barcodeScans.js';

/** `reads` is a list of `[code, timestampMs]`. */
function getCountedCodes(reads) {
  const isNewPresentation = createScanFilter();
  return reads.filter(read => isNewPresentation(...read)).map(([code]) => code);
}

function createReads(code, timestampsMs) {
  return timestampsMs.map(timestampMs => [code, timestampMs]);
}

test('a code held in view for 10 seconds counts once', () => {
  const timestampsMs = Array.from({length: 100}, (_, index) => index * 100);
  expect(getCountedCodes(createReads('A', timestampsMs))).toEqual(['A']);
});

test('a short loss of focus does not count the code again', () => {
  expect(getCountedCodes(createReads('A', [0, 100, 900]))).toEqual(['A']);
});

test('a code that leaves the view and returns counts again', () => {
  expect(getCountedCodes(createReads('A', [0, 100, 2000]))).toEqual(['A', 'A']);
});

test('two codes in view count once each', () => {
  const reads = ['A', 'B', 'A', 'B'].map((code, index) => [code, index * 50]);
  expect(getCountedCodes(reads)).toEqual(['A', 'B']);
});

test.each([
  ['036000291452', ['036000291452', '0036000291452']],
  ['0036000291452', ['0036000291452', '036000291452']],
  [' 4006381333931\n', ['4006381333931']],
])('the variants of %j are %j', (code, expectedVariants) => {
  expect(getBarcodeVariants(code)).toEqual(expectedVariants);
});
