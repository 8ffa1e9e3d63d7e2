const UNIT =
  '[A-Z]{0,2}[$€£¥₽₴₸₹₺]|[A-Z]{3}|(?:[Рр]уб|р|грн|тг|шт|кг|уп|л|м|pcs?|ea|kg|l|m)\\.?';
const UNIT_PATTERN = new RegExp(
  `^(-?)(?:${UNIT})\\s*(?=[-\\d.,])|\\s*(?:${UNIT})$`,
  'g',
);
/** "-5", "5-" and the accountant's "(5)". */
const NEGATIVE_PATTERN = /^-\s*(.*)$|^(.*)-$|^\((.*)\)$/;

/** Thousands come in groups of three, or of two in India: 12,34,567. */
function createNumberPattern(decimalSeparator, groupSeparator) {
  const group = `[${groupSeparator}\\s'’]`;
  const groupedDigits = `[1-9]\\d{0,2}(?:${group}\\d{2,3})*${group}\\d{3}`;
  return new RegExp(
    `^(\\d*|${groupedDigits})(?:[${decimalSeparator}](\\d*))?(e[+-]?\\d\\d?)?$`,
    'i',
  );
}

const NUMBER_PATTERNS = {
  '.': createNumberPattern('.', ','),
  ',': createNumberPattern(',', '.'),
};

const PLAIN_NUMBER_PATTERN = /^(0|[1-9]\d{0,7})(?:[.,](\d\d?))?$/;
const OTHER_SEPARATORS = {'.': ',', ',': '.'};
const THREE_DIGIT_GROUP_PATTERN = /[.,][\d０-９]{3}/;

function removeUnit(text) {
  return text.replace(UNIT_PATTERN, '$1');
}

/**
 * Reads `text` as people write numbers ("1 234,50 ₽", "$1,234.50", "(5)") into
 * a decimal string, or null if it is no number with that `decimalSeparator`.
 */
export function parseNumber(text, decimalSeparator) {
  const signedText = removeUnit(
    text.normalize('NFKC').replace(/[−–]/, '-').replace(/^[+']/, ''),
  );
  const negativeMatch = NEGATIVE_PATTERN.exec(signedText);
  const unsignedText = negativeMatch
    ? removeUnit(negativeMatch.slice(1).join(''))
    : signedText;
  const [, integer, fraction, exponent = ''] =
    NUMBER_PATTERNS[decimalSeparator].exec(unsignedText) ?? [];
  if (!integer && !fraction) {
    return null;
  }
  const sign = negativeMatch ? '-' : '';
  return `${sign}${integer.replace(/\D/g, '') || 0}.${fraction || 0}${exponent}`;
}

function isAmbiguous(text) {
  return (
    THREE_DIGIT_GROUP_PATTERN.test(text) &&
    parseNumber(text, '.') !== null &&
    parseNumber(text, ',') !== null
  );
}

/**
 * Decides the decimal separator of a column from the `texts` that only one
 * separator can read. Returns `{decimalSeparator, ambiguousText}`: when a text
 * such as "1,234" needs the separator and the others do not settle it, the
 * separator is null and the trader has to choose.
 */
export function detectDecimalSeparator(texts) {
  const ambiguousText = texts.find(isAmbiguous);
  if (!ambiguousText) {
    return {decimalSeparator: '.', ambiguousText: null};
  }
  const provenSeparators = ['.', ','].filter(separator =>
    texts.some(
      text =>
        parseNumber(text, separator) &&
        !parseNumber(text, OTHER_SEPARATORS[separator]),
    ),
  );
  return provenSeparators.length === 1
    ? {decimalSeparator: provenSeparators[0], ambiguousText: null}
    : {decimalSeparator: null, ambiguousText};
}

/** A cell that only the other separator can read is unambiguous by itself. */
export function parseColumnNumber(text, decimalSeparator) {
  return (
    parseNumber(text, decimalSeparator) ??
    parseNumber(text, OTHER_SEPARATORS[decimalSeparator])
  );
}

/**
 * The fast path for most cells: a small positive number with up to 2 decimals
 * is valid in every field and needs no decimal arithmetic. Returns it with at
 * least `minDecimals`, or null for any other `text`.
 */
export function formatPlainNumber(text, minDecimals) {
  const match = PLAIN_NUMBER_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const fraction = (match[2] ?? '').replace(/0+$/, '').padEnd(minDecimals, '0');
  return fraction ? `${match[1]}.${fraction}` : match[1];
}
