/**
 * A layout says how to read a row's cells:
 * - `type`: `client`, `project`, `entry` or `word`
 * - `delimiter`
 * - `columns`: the cell index of each field
 * - `cellCount`
 * - `header`: `{ lineNumber, text }` of a table's header row, or null for a
 *   typed row, whose first cell names its type
 * - `ignoredColumns`: the names in a table's header that match no field
 * - `missingColumn`: a required field that a table's header does not name
 */
import memoize from 'lodash-es/memoize';

const FIELDS_BY_TYPE = {
  client: ['client', 'clientCode'],
  project: ['client', 'project', 'dueDate'],
  entry: ['project', 'date', 'hours', 'billable', 'narrative'],
  word: ['word', 'expansion'],
};

// The groups are the empty cells before the type, its quote, the type and the delimiter.
const TYPE_PATTERN =
  /^([\s,;]*)("?)[^\S\t]*(client|project|entry|word)[^\S\t]*\2[^\S\t]*([\t,;])/i;

// In `word;;tc;Call`, the trigger's own semicolon makes an empty cell.
const SEMICOLON_TRIGGER_PATTERN = /^[\s;]*word *; *;[^;]+;/i;

const createLayout = memoize(
  (type, delimiter, startIndex) => {
    const fields = FIELDS_BY_TYPE[type];
    const columns = Object.fromEntries(
      fields.map((field, index) => [field, startIndex + index]),
    );
    const cellCount = startIndex + fields.length;
    return { type, delimiter, columns, cellCount, header: null };
  },
  (...parameters) => parameters.join(),
);

/** Returns the layout of a line that starts with a row type, or null. Each line has its own delimiter. */
export function findTypedLayout(line) {
  const match = TYPE_PATTERN.exec(line);
  if (!match) {
    return null;
  }
  const [, indentation, , type, delimiter] = match;
  const prefixCellCount = SEMICOLON_TRIGGER_PATTERN.test(line) ? 1 : 0;
  const startIndex = indentation.split(delimiter).length + prefixCellCount;
  return createLayout(type.toLowerCase(), delimiter, startIndex);
}
