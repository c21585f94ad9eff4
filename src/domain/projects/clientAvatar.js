const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}'’.]*/gu;

/** Returns the first letters of the first two words, or the first two letters of a single word. */
export function getInitials(name) {
  const words = (name.match(WORD_PATTERN) ?? [name]).map(word => [...word]);
  const letters =
    words.length > 1 ? [words[0][0], words[1][0]] : words[0].slice(0, 2);
  return letters.join('').toUpperCase();
}

/** Returns an index below colorCount that depends only on clientId. */
export function getColorIndex(clientId, colorCount) {
  const codeSum = [...clientId].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return codeSum % colorCount;
}
