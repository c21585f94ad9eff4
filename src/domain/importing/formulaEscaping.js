/**
 * A spreadsheet runs a cell that starts with one of these characters as a
 * formula, so the export puts an apostrophe before it. Text that already has
 * such apostrophes gets one more, which makes the escaping reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(text) {
  return text[0] === "'" && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
