// NUL and unpaired surrogates, which the server removes before it validates a text.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

const cleanText = (text) => (text ?? '').replace(UNSTORABLE_CHARACTERS, '').trim();

/** Returns the length that the server validates: code points after trimming. */
export function countCharacters(text) {
  return Array.from(cleanText(text)).length;
}

/** Returns the trimmed text, or null when it is blank. */
export function trimToNull(text) {
  return cleanText(text) || null;
}

/** Returns the size of `value` as JSON in UTF-8. */
export function countJsonBytes(value) {
  return encodeURIComponent(JSON.stringify(value)).replace(/%../g, '.').length;
}
