const NON_ASCII_PATTERN = /[^ -~]/;

/** Trims text and collapses each run of white space to one space. */
export function collapseWhitespace(text) {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns the key under which two names count as the same name. */
export function getNameKey(name) {
  return collapseWhitespace(name).normalize('NFC').toLowerCase();
}

/** Lowercases text and removes accents and curly quotes, for search and matching. */
export function foldText(text) {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

/** Splits a search query into folded terms. */
export function splitSearchTerms(query) {
  return foldText(query).split(/\s+/).filter(Boolean);
}

export function includesAllTerms(foldedText, terms) {
  return terms.every(term => foldedText.includes(term));
}
