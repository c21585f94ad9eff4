import dropRightWhile from 'lodash-es/dropRightWhile';
import memoize from 'lodash-es/memoize';
import Papa from 'papaparse';
import { IMPORT_LIMITS } from './importLimits';

export const DELIMITERS = ['\t', ',', ';', '|'];

const QUOTE_PATTERN = /["“]/;

// Papa Parse recognizes only a straight quote that is the first character of a cell.
const getIrregularQuotePattern = memoize(
  delimiter => new RegExp(String.raw`(?:^|[${delimiter}])(?:\s+"|\s*“)`),
);

/** Matches a separator and the cell after it, as a quoted cell or else as plain text. */
const getCellPattern = memoize(delimiter => {
  const separators = String.raw`${delimiter}\n`;
  const padding = String.raw`[^\S${separators}]*`;
  const quotedText = String.raw`"[^"]*(?:""[^"]*)*"|“[^“”\n]*”`;
  const quotedCell = `${padding}(${quotedText})${padding}(?=[${separators}]|$)`;
  return new RegExp(
    `([${separators}])(?:${quotedCell}|([^${separators}]*))`,
    'g',
  );
});

function quoteText(text) {
  return `"${text.replace(/"/g, '""')}"`;
}

function repairQuotedCell(cell, delimiter) {
  if (cell.startsWith('"')) {
    return cell;
  }
  // Curly quotes are part of the text unless they protect a delimiter.
  return quoteText(cell.includes(delimiter) ? cell.slice(1, -1) : cell);
}

/** Rewrites text as strict CSV: padding around quotes goes, and a stray quote becomes text. */
function repairQuotes(text, delimiter) {
  const repairCell = (match, separator, quotedCell, plainCell) =>
    separator +
    (quotedCell
      ? repairQuotedCell(quotedCell, delimiter)
      : quoteText(plainCell));
  return (delimiter + text)
    .replace(getCellPattern(delimiter), repairCell)
    .slice(1);
}

function parseRows(text, delimiter) {
  // Guessing these two options is about 100 times slower on Hermes.
  const options = { delimiter, newline: '\n' };
  const { data, errors } = Papa.parse(text, options);
  const isStrict =
    errors.length === 0 && !getIrregularQuotePattern(delimiter).test(text);
  return isStrict
    ? data
    : Papa.parse(repairQuotes(text, delimiter), options).data;
}

/** Returns the cells of one row, without their quotes. */
export function splitCells(text, delimiter) {
  return QUOTE_PATTERN.test(text)
    ? parseRows(text, delimiter)[0]
    : text.split(delimiter);
}

function hasOddQuoteCount(line) {
  let isOdd = false;
  let index = line.indexOf('"');
  while (index !== -1) {
    isOdd = !isOdd;
    index = line.indexOf('"', index + 1);
  }
  return isOdd;
}

/**
 * Returns the lines of the row that starts at startIndex: several when a
 * quoted cell holds line breaks. A quote that never closes properly stays on
 * its own line, so that it cannot swallow the rows below it.
 */
export function takeRowLines(lines, startIndex, delimiter) {
  const firstLine = lines[startIndex];
  if (!hasOddQuoteCount(firstLine)) {
    return [firstLine];
  }
  let endIndex = startIndex + 1;
  while (endIndex < lines.length && !hasOddQuoteCount(lines[endIndex])) {
    endIndex += 1;
  }
  const rowLines = lines.slice(startIndex, endIndex + 1);
  const text = rowLines.join('\n');
  const isOneRow =
    text.length <= IMPORT_LIMITS.rowLength &&
    parseRows(text, delimiter).length === 1;
  return isOneRow ? rowLines : [firstLine];
}

/** Returns text as it was written, from the cell after leadingCells to the last filled cell. */
export function getRemainingText(text, leadingCells, delimiter) {
  const skippedCount = leadingCells.join(delimiter).split(delimiter).length;
  const parts = text.split(delimiter).slice(skippedCount);
  return dropBlankTail(parts).join(delimiter === '\t' ? ' ' : delimiter);
}

export function isBlank(cell) {
  return cell.trim() === '';
}

export function dropBlankTail(cells) {
  return dropRightWhile(cells, isBlank);
}
