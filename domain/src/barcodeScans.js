/**
 * A code must stay unread this long before it counts again. It exceeds the
 * gaps that autofocus and an unsteady hand cause between two reads.
 */
const ABSENCE_THRESHOLD_MS = 1200;

/**
 * A camera reports a code on every frame that shows it. Returns a predicate of
 * `(code, timestampMs)` that is true only for the first read of a presentation.
 */
export function createScanFilter() {
  const lastReadMsByCode = new Map();
  return function isNewPresentation(code, timestampMs) {
    const lastReadMs = lastReadMsByCode.get(code) ?? -Infinity;
    lastReadMsByCode.set(code, timestampMs);
    return timestampMs - lastReadMs >= ABSENCE_THRESHOLD_MS;
  };
}

/**
 * Returns the spellings under which a scanned `code` may be stored. iOS reports
 * a 12-digit UPC-A code as EAN-13 with a leading zero, and Android does not.
 */
export function getBarcodeVariants(code) {
  const text = code.trim();
  if (/^0\d{12}$/.test(text)) {
    return [text, text.slice(1)];
  }
  return /^\d{12}$/.test(text) ? [text, `0${text}`] : [text];
}
