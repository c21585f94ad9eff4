/**
 * Splits pasted text into source rows, `{ lineNumber, text, cells, layout }`.
 * Typed rows and any number of tables may follow each other. layout is null
 * for a row that is neither. Blank, title, header and total rows are dropped.
 */
import dropRightWhile from 'lodash-es/dropRightWhile';
import { parseDurationText } from '../entries/durationText';
import { isDateText } from './dateText';
import { IMPORT_LIMITS } from './importLimits';
import { DELIMITERS, isBlank, splitCells, takeRowLines } from './splitCells';
import { findTableLayout } from './tableLayout';
import { findTypedLayout } from './typedLayouts';

const INVISIBLE_PATTERN = /[\0\ufeff\u200b]/g;
const CARRIAGE_RETURN_PATTERN = /\r\n?/g;
// An empty row, a Markdown table's rule or code fence, or Excel's delimiter hint.
const BLANK_LINE_PATTERN = /^(?:[\s,;"]*|\|[\s|:-]*|```\w*\s*|sep=.)$/;
const TYPE_HEADER_PATTERN = /^[\s,;"]*(?:row |record )?type"? *[\t,;]/i;
const TOTAL_PATTERN =
  /^\s*(?:(?:\S+ ){0,3}(?:sub-?)?totals?(?: (?:for|hours|time|billable)\b.*)?|sum):?\s*$/i;
const DIGIT_PATTERN = /\d/;

/** Returns the lines that row numbers refer to. */
export function splitLines(text) {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(CARRIAGE_RETURN_PATTERN, '\n')
    .split('\n');
}

function isDurationText(text) {
  return parseDurationText(text) !== null;
}

function isEntryLine(line, { columns, delimiter }) {
  const cells = splitCells(line, delimiter);
  const durationIndex = columns.hours ?? columns.minutes ?? columns.seconds;
  return (
    isDateText(cells[columns.date]?.trim() ?? '') &&
    ('endTime' in columns || isDurationText(cells[durationIndex] ?? ''))
  );
}

/** In a table, a line that starts with "Word" may be an entry of a project with that name. */
function findLayout(line, tableLayout) {
  const typedLayout = findTypedLayout(line);
  if (!typedLayout || !tableLayout) {
    return typedLayout ?? tableLayout;
  }
  const hasTypeColumn = 'activityType' in tableLayout.columns;
  const isTypedEntry = !hasTypeColumn && isEntryLine(line, typedLayout);
  return isTypedEntry || !isEntryLine(line, tableLayout)
    ? typedLayout
    : tableLayout;
}

/**
 * Two stray quotes on different rows look like one cell with line breaks. An
 * entry between them shows that they are not, unless a program quoted the row.
 */
function hasSwallowedEntry([firstLine, ...otherLines], tableLayout) {
  return (
    !firstLine.startsWith('"') &&
    otherLines.some(line => {
      const layout = findLayout(line, tableLayout);
      return layout && isEntryLine(line, layout);
    })
  );
}

function readRow(lines, index, tableLayout) {
  const line = lines[index];
  const layout = findLayout(line, tableLayout);
  if (!layout) {
    return { text: line, lineCount: 1, cells: [], layout };
  }
  const quotedLines = takeRowLines(lines, index, layout.delimiter);
  const rowLines = hasSwallowedEntry(quotedLines, tableLayout)
    ? [line]
    : quotedLines;
  const text = rowLines.join('\n');
  const cells = splitCells(text, layout.delimiter);
  return { text, lineCount: rowLines.length, cells, layout };
}

/** Returns `{ layout, lineCount }` when a header row starts at index, or undefined. */
function readHeader(lines, index) {
  return DELIMITERS.map(delimiter => {
    const headerLines = takeRowLines(lines, index, delimiter);
    const text = headerLines.join('\n');
    const layout = findTableLayout(splitCells(text, delimiter), delimiter, {
      lineNumber: index + 1,
      text,
    });
    return { layout, lineCount: headerLines.length };
  }).find(header => header.layout);
}

export function isHeaderLine(line) {
  return (
    line.length <= IMPORT_LIMITS.rowLength && Boolean(readHeader([line], 0))
  );
}

/** `word,dt,Date, time` and `project,Company,Merger` use column names, but are records. */
function isTypedRecord({ layout }, headerLayout) {
  if (!layout || layout.header) {
    return false;
  }
  if (layout.type === 'word') {
    return headerLayout.type !== 'word';
  }
  return (
    layout.type === 'project' &&
    headerLayout.type === 'project' &&
    headerLayout.cellCount <= layout.cellCount &&
    headerLayout.ignoredColumns.length > 0
  );
}

function hasDateCell({ cells, layout }) {
  const cell = cells[layout?.columns.date] ?? '';
  return DIGIT_PATTERN.test(cell) && !TOTAL_PATTERN.test(cell);
}

function isTotalRow({ cells, layout }) {
  const [label = '', ...amounts] = cells.filter(cell => !isBlank(cell));
  return (
    layout?.type === 'entry' &&
    TOTAL_PATTERN.test(label) &&
    amounts.every(amount => DIGIT_PATTERN.test(amount))
  );
}

/** A row above a header is a title unless it could be a record. */
function isTitleRow({ text, cells, layout }) {
  if (text.length > IMPORT_LIMITS.rowLength) {
    return false;
  }
  if (layout) {
    const filledCount = cells.filter(cell => !isBlank(cell)).length;
    return layout.type === 'entry' && layout.header && filledCount === 1;
  }
  return !DELIMITERS.some(delimiter => {
    const values = splitCells(text, delimiter).map(cell => cell.trim());
    return values.some(isDateText) && values.some(isDurationText);
  });
}

export function splitRows(text) {
  const lines = splitLines(text);
  let rows = [];
  let tableLayout = null;

  /** Consumes the row at index, and returns its line count. */
  function consumeRow(index) {
    const line = lines[index];
    const lineNumber = index + 1;
    if (BLANK_LINE_PATTERN.test(line)) {
      return 1;
    }
    if (line.length > IMPORT_LIMITS.rowLength) {
      rows.push({ lineNumber, text: line, cells: [], layout: null });
      return 1;
    }
    const row = readRow(lines, index, tableLayout);
    if (!hasDateCell(row)) {
      const header = readHeader(lines, index);
      if (header && !isTypedRecord(row, header.layout)) {
        rows = dropRightWhile(rows, isTitleRow);
        tableLayout = header.layout;
        return header.lineCount;
      }
      if (isTotalRow(row) || TYPE_HEADER_PATTERN.test(line)) {
        return row.lineCount;
      }
    }
    row.lineNumber = lineNumber;
    rows.push(row);
    return row.lineCount;
  }

  let index = 0;
  while (index < lines.length) {
    index += consumeRow(index);
  }
  return rows;
}
