/** Trims `text` and replaces each run of whitespace with one space. */
export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the comparison key of `text`: lower case, without diacritics, whitespace collapsed. */
export function foldText(text) {
  return collapseWhitespace(text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')).toLowerCase();
}
