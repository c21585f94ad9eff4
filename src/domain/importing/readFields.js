import sortBy from 'lodash-es/sortBy';
import { readFlag } from './billableText';
import { isDateText } from './dateText';
import { unescapeFormula } from './formulaEscaping';
import { dropBlankTail, getRemainingText } from './splitCells';

// What Toggl and Clockify write in an empty cell.
const PLACEHOLDER_PATTERN =
  /^(?:[-–—]|\((?:no|without) (?:client|project|description)\))$/i;
const SHORT_NUMBER_PATTERN = /^\d{1,2}$/;
const MAX_DATE_CELL_COUNT = 3;

function joinCells(cells, index, cellCount) {
  const joinedCell = cells.slice(index, index + cellCount).join(',');
  return [
    ...cells.slice(0, index),
    joinedCell,
    ...cells.slice(index + cellCount),
  ];
}

/** Returns how many cells "Jan 5, 2027" or "Tue, Jan 5, 2027" was split into. */
function countDateCells(cells, index) {
  for (let count = 1; count <= MAX_DATE_CELL_COUNT; count += 1) {
    const isYearComplete =
      count === 1 || /\d{4}/.test(cells[index + count - 1]);
    const text = cells.slice(index, index + count).join(',');
    if (isYearComplete && isDateText(text.trim())) {
      return count;
    }
  }
  return 1;
}

/** In "1,0,y,Call" the y is a flag; in "1,0,No, not today" a space after the comma marks prose. */
function startsWithFlag([cell = '', nextCell = '']) {
  const isProse = !cell.startsWith(' ') && nextCell.startsWith(' ');
  return !isProse && readFlag(cell.trim()) !== undefined;
}

/** Returns 2 when "1,5" was split in two. "1,0,Call, then draft" is hours, a flag and text. */
function countHoursCells(cells, index, { columns }) {
  const [whole, fraction = '', ...laterCells] = cells.slice(index);
  const isFractionAFlag =
    columns.billable === index + 1 &&
    readFlag(fraction) !== undefined &&
    !startsWithFlag(laterCells);
  const isSplit =
    SHORT_NUMBER_PATTERN.test(whole.trim()) &&
    SHORT_NUMBER_PATTERN.test(fraction) &&
    !isFractionAFlag;
  return isSplit ? 2 : 1;
}

const CELL_COUNTERS = {
  date: countDateCells,
  dueDate: countDateCells,
  hours: countHoursCells,
};

/** Rejoins the dates and hours that an unquoted comma split. */
function rejoinSplitValues(cells, layout) {
  const { columns, cellCount } = layout;
  const fields = sortBy(
    Object.keys(CELL_COUNTERS).filter(field => field in columns),
    field => columns[field],
  );
  return fields.reduce((joinedCells, field) => {
    if (joinedCells.length <= cellCount) {
      return joinedCells;
    }
    const index = columns[field];
    const count = CELL_COUNTERS[field](joinedCells, index, layout);
    return joinCells(joinedCells, index, count);
  }, cells);
}

/** Returns at most layout.cellCount filled cells, or null when no field can take the surplus. */
function fitCells({ text, cells, layout }) {
  const { columns, cellCount, delimiter, header } = layout;
  if (cells.length <= cellCount) {
    return cells;
  }
  // Cells beside a spreadsheet's table are not part of it.
  if (header && delimiter === '\t') {
    return cells;
  }
  const joinedCells =
    delimiter === ',' ? rejoinSplitValues(cells, layout) : cells;
  if (dropBlankTail(joinedCells).length <= cellCount) {
    return joinedCells;
  }
  const lastIndex = cellCount - 1;
  if ((columns.narrative ?? columns.expansion) !== lastIndex) {
    return null;
  }
  const leadingCells = joinedCells.slice(0, lastIndex);
  return [...leadingCells, getRemainingText(text, leadingCells, delimiter)];
}

function cleanTableCell(cell) {
  return PLACEHOLDER_PATTERN.test(cell) ? '' : unescapeFormula(cell);
}

/**
 * Returns the trimmed text of each field of the row's layout, or null when the
 * row has too many cells.
 */
export function readFields(sourceRow) {
  const cells = fitCells(sourceRow);
  if (!cells) {
    return null;
  }
  const { columns, header } = sourceRow.layout;
  const fields = {};
  for (const field in columns) {
    const cell = cells[columns[field]]?.trim() ?? '';
    fields[field] = header ? cleanTableCell(cell) : cell;
  }
  return fields;
}
