import { splitLines } from './splitRows';

/** Returns the text of the rows with errors, each table's rows below their header. */
export function getErrorText(rows) {
  let lastHeader = null;
  return rows
    .filter(row => row.status === 'error')
    .flatMap(({ text, header }) => {
      if (!header || header === lastHeader) {
        return [text];
      }
      lastHeader = header;
      return [header.text, text];
    })
    .join('\n');
}

/** Returns text with a preview row, or a row's header, replaced by rowText. */
export function replaceRowText(text, row, rowText) {
  const lines = splitLines(text);
  lines.splice(row.lineNumber - 1, splitLines(row.text).length, rowText);
  return lines.join('\n');
}
