export const IMPORT_LIMITS = {
  lineCount: 5000,
  characterCount: 12_000_000,
  // Far above the longest valid row; it bounds the work that one row can cause.
  rowLength: 50_000,
};

// A line of only delimiters is an empty spreadsheet row.
const FILLED_LINE_PATTERN = /[^\s,;][^\r\n]*/g;

/** Counts the lines that are not blank. */
export function countLines(text) {
  return text.match(FILLED_LINE_PATTERN)?.length ?? 0;
}

function checkCount(count, maxCount, code) {
  return count > maxCount ? { code, count, maxCount } : null;
}

/** Returns `{ code, count, maxCount }` when text is too large to import, or null. */
export function checkImportSize(text) {
  const { characterCount, lineCount } = IMPORT_LIMITS;
  return (
    checkCount(text.length, characterCount, 'tooManyCharacters') ??
    checkCount(countLines(text), lineCount, 'tooManyLines')
  );
}
