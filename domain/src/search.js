/** Letters that Unicode decomposition does not reduce to ASCII. */
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Lower-cases `text` and removes its diacritics. */
export function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđı]/g, letter => LETTER_REPLACEMENTS[letter]);
}

/**
 * The name comes first and a tab sorts before every printable character, so
 * ordering by the search text is ordering by name.
 */
function buildSearchText(fields) {
  return normalizeSearchText(fields.filter(Boolean).join('\t'));
}

export function getProductSearchText({name, sku, barcode}) {
  return buildSearchText([name, sku, barcode]);
}

export function getClientSearchText({name, address, taxId, phone}) {
  return buildSearchText([name, address, taxId, phone]);
}

export function getOrderSearchText({number, temporaryNumber, externalDocNo}) {
  return buildSearchText([number, temporaryNumber, externalDocNo]);
}

/** Splits `query` into normalized terms; a match contains all of them. */
export function getSearchTerms(query) {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
