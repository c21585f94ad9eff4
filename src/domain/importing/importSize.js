import { IMPORT_LIMITS } from './importLimits';
import { isHeaderLine } from './splitRows';

// A line of only delimiters is an empty spreadsheet row.
const FILLED_LINE_PATTERN = /[^\s,;][^\r\n]*/g;

/** A leading header is not counted, so that a table of lineCount rows fits. */
function countLines(text) {
  const lines = text.match(FILLED_LINE_PATTERN) ?? [''];
  return lines.length - (isHeaderLine(lines[0]) ? 1 : 0);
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
