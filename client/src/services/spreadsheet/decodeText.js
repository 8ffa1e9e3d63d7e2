import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import chardet from 'chardet';

/** The encodings that the trader can choose from. */
export const ENCODINGS = [
  'UTF-8',
  'UTF-16LE',
  'windows-1251',
  'windows-1252',
  'windows-1250',
];

/** chardet's other names for those, as the Encoding Standard reads them. */
const ENCODING_ALIASES = {ASCII: 'UTF-8', 'ISO-8859-1': 'windows-1252'};
/** chardet's confidence for valid UTF-8 with only a few non-ASCII letters. */
const VALID_UTF8_CONFIDENCE = 80;
const SAMPLE_RADIUS = 8 * 1024;

/** chardet is slow, so it reads only the bytes around the first non-ASCII one. */
function getSample(bytes) {
  const index = bytes.findIndex(byte => byte > 0x7f);
  return bytes.subarray(
    Math.max(0, index - SAMPLE_RADIUS),
    index + SAMPLE_RADIUS,
  );
}

export function guessEncoding(bytes) {
  const matches = chardet
    .analyse(getSample(bytes))
    .map(({name, confidence}) => ({
      name: ENCODING_ALIASES[name] ?? name,
      confidence,
    }))
    .filter(({name}) => ENCODINGS.includes(name));
  const utf8Match = matches.find(
    ({name, confidence}) =>
      name === 'UTF-8' && confidence >= VALID_UTF8_CONFIDENCE,
  );
  return (utf8Match ?? matches[0])?.name ?? 'UTF-8';
}

/** A byte order mark takes precedence over `encoding`. */
export function decodeText(bytes, encoding) {
  return legacyHookDecode(bytes, encoding);
}
