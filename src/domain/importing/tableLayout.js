/** Builds a layout, as `typedLayouts.js` describes it, from a table's header row. */
import pickBy from 'lodash-es/pickBy';
import words from 'lodash-es/words';
import { collapseWhitespace } from '../text/normalizeText';
import {
  COLUMN_KEYS,
  COLUMN_KEYWORDS,
  getColumnKey,
  OTHER_MEANING_PATTERN,
  TIME_RANGE_KEYS,
} from './columnNames';
import { isDateText } from './dateText';
import { dropBlankTail, isBlank } from './splitCells';

const KNOWN_KEYS = new Set(Object.values(COLUMN_KEYS).flat());
const REMARK_PATTERN = /[([].*/s;
const SHORT_UNIT_PATTERN = /[([]\s*(?:in\s+)?(min|sec)[a-z.]*\s*[)\]]/i;
const CURRENCY_PATTERN = /\(?[$€£₹]\)?/;
const MIN_PARTIAL_COLUMN_COUNT = 3;

// These may be the time of day, a running total, or only a part of the hours.
const LAST_RESORT_HOURS_PATTERN = /^time$|^total|^bill|billed$/;
const DURATION_FIELDS = ['hours', 'minutes', 'seconds', 'endTime'];
const BREAK_PATTERN = /break|lunch|pause/;

function getHeaderKey(cell) {
  const key = getColumnKey(cell.replace(REMARK_PATTERN, ''));
  if (!COLUMN_KEYS.hours.includes(key)) {
    return key;
  }
  // "Time (min)" counts minutes, and "Time (h)" is not the time of day.
  const shortUnit = SHORT_UNIT_PATTERN.exec(cell)?.[1].toLowerCase();
  return (
    shortUnit ?? (key === 'time' && REMARK_PATTERN.test(cell) ? 'hours' : key)
  );
}

/** Gives each field the unused column with its best name. */
function assignColumns(keys, keysByField) {
  const unusedKeys = [...keys];
  const columns = {};
  for (const [field, fieldKeys] of Object.entries(keysByField)) {
    const key = fieldKeys.find(fieldKey => unusedKeys.includes(fieldKey));
    if (key) {
      columns[field] = unusedKeys.indexOf(key);
      unusedKeys[columns[field]] = null;
    }
  }
  return columns;
}

function hasAnyColumn(columns, fields) {
  return fields.some(field => field in columns);
}

/** Gives each field that is still missing an unknown column with its keyword. */
function addKeywordColumns(namedColumns, names, keys) {
  const columns = { ...namedColumns };
  const unusedNames = names.map((name, index) =>
    KNOWN_KEYS.has(keys[index]) ? '' : words(name).join(' ').toLowerCase(),
  );
  for (const [field, pattern] of Object.entries(COLUMN_KEYWORDS)) {
    const fields = DURATION_FIELDS.includes(field) ? DURATION_FIELDS : [field];
    const index = unusedNames.findIndex(
      name => pattern.test(name) && !OTHER_MEANING_PATTERN.test(name),
    );
    if (index !== -1 && !hasAnyColumn(columns, fields)) {
      columns[field] = index;
      unusedNames[index] = '';
    }
  }
  return columns;
}

/** Adds `otherHours`, the second column of an export that has both clock and decimal durations. */
function refineDurationColumns(columns, keys) {
  const otherHours = keys.findIndex(
    (key, index) =>
      index !== columns.hours &&
      COLUMN_KEYS.hours.includes(key) &&
      !LAST_RESORT_HOURS_PATTERN.test(key),
  );
  const hasBetterColumn =
    'minutes' in columns ||
    'seconds' in columns ||
    keys.includes('nonbillablehours');
  const isHoursUnreliable =
    hasBetterColumn && LAST_RESORT_HOURS_PATTERN.test(keys[columns.hours]);
  const hours = isHoursUnreliable ? -1 : columns.hours;
  return pickBy({ ...columns, hours, otherHours }, index => index >= 0);
}

/** Start and end times stand in for a duration, unless a break would have to be deducted. */
function addTimeRangeColumns(columns, keys) {
  const rangeColumns = assignColumns(keys, TIME_RANGE_KEYS);
  const usesRange =
    'startTime' in rangeColumns &&
    'endTime' in rangeColumns &&
    !hasAnyColumn(columns, DURATION_FIELDS) &&
    !keys.some(key => BREAK_PATTERN.test(key));
  return usesRange ? { ...columns, ...rangeColumns } : columns;
}

function findMissingEntryColumn(columns) {
  const alternativesByField = {
    date: ['date'],
    hours: DURATION_FIELDS,
    project: ['project', 'matterNumber', 'client'],
  };
  return Object.keys(alternativesByField).find(
    field => !hasAnyColumn(columns, alternativesByField[field]),
  );
}

function findTableType(columns, cells) {
  const hasDate = 'date' in columns;
  const hasDuration = hasAnyColumn(columns, DURATION_FIELDS);
  if (hasDate && hasDuration) {
    return 'entry';
  }
  // A title such as "Client:, Harbor Co, Matter:, Lease" is not a header.
  if (cells.some(cell => cell.trim().endsWith(':'))) {
    return null;
  }
  const isProjectList = 'dueDate' in columns && !hasDuration;
  if ((hasDate || hasDuration) && !isProjectList) {
    const columnCount = Object.keys(columns).length;
    return columnCount >= MIN_PARTIAL_COLUMN_COUNT ? 'entry' : null;
  }
  if ('project' in columns) {
    const detailFields = ['client', 'matterNumber', 'dueDate'];
    return hasAnyColumn(columns, detailFields) ? 'project' : null;
  }
  if ('client' in columns && 'clientCode' in columns) {
    return 'client';
  }
  return 'word' in columns && 'expansion' in columns ? 'word' : null;
}

function listIgnoredColumns(cells, columns) {
  const usedIndexes = Object.values(columns);
  return cells
    .filter((cell, index) => !usedIndexes.includes(index) && !isBlank(cell))
    .map(collapseWhitespace);
}

/** Returns the layout of the table that cells are the header of, or null. */
export function findTableLayout(cells, delimiter, header) {
  // "Billable ($)" holds money, not a status.
  const names = cells.map(cell => cell.replace(CURRENCY_PATTERN, ' amount'));
  const keys = names.map(getHeaderKey);
  if (keys.filter(key => KNOWN_KEYS.has(key)).length < 2) {
    return null;
  }
  const namedColumns = assignColumns(keys, COLUMN_KEYS);
  const foundColumns = addKeywordColumns(namedColumns, names, keys);
  const columns = addTimeRangeColumns(
    refineDurationColumns(foundColumns, keys),
    keys,
  );
  const type = findTableType(columns, cells);
  if (!type || cells.some(cell => isDateText(cell.trim()))) {
    return null;
  }
  return {
    type,
    delimiter,
    columns,
    cellCount: dropBlankTail(cells).length,
    header,
    ignoredColumns: listIgnoredColumns(cells, columns),
    missingColumn: type === 'entry' ? findMissingEntryColumn(columns) : null,
  };
}
