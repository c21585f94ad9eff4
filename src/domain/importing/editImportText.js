import { splitLines } from './splitRows';

/** Returns the text of the rows with errors, each table's rows below their header. */
export function getErrorText(rows) {
  let lastHeaderText = null;
  return rows
    .filter(row => row.status === 'error')
    .flatMap(({ text, headerText }) => {
      if (!headerText || headerText === lastHeaderText) {
        return [text];
      }
      lastHeaderText = headerText;
      return [headerText, text];
    })
    .join('\n');
}

/** Returns text with one of its preview rows replaced by rowText. */
export function replaceRowText(text, row, rowText) {
  const lines = splitLines(text);
  lines.splice(row.lineNumber - 1, splitLines(row.text).length, rowText);
  return lines.join('\n');
}
