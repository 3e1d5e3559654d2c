function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns whether every word of `search` occurs in `texts`, ignoring case and accents. */
export function matchesSearch(search, ...texts) {
  const content = normalizeText(texts.filter(Boolean).join(' '));
  return normalizeText(search)
    .split(/\s+/)
    .every((word) => content.includes(word));
}
