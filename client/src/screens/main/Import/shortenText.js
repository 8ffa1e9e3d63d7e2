const MAX_LENGTH = 40;

/** A cell can hold any amount of text, and a row shows only its start. */
export function shortenText(text) {
  return text.length > MAX_LENGTH
    ? `${text.slice(0, MAX_LENGTH).trim()}…`
    : text;
}
