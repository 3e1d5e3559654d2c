/** Returns the length that the server validates: code points after trimming. */
export function countCharacters(text) {
  return Array.from((text ?? '').trim()).length;
}

/** Returns the trimmed text, or null when it is blank. */
export function trimToNull(text) {
  return text?.trim() || null;
}
