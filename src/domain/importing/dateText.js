/** Reads dates as people and spreadsheets write them. */
import {
  addCalendarDays,
  createCalendarDate,
  isCalendarDate,
} from '../dates/calendarDate';

export const DAY_FIRST = 'dayFirst';
export const MONTH_FIRST = 'monthFirst';

const MONTH_FIRST_LOCALES = ['en-US', 'en-CA'];
const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const MAX_TEXT_LENGTH = 60;
const FIRST_SHORT_YEAR_OF_1900S = 70;

// A spreadsheet cell that lost its format shows the days since this date.
const SERIAL_EPOCH = '1899-12-30';
const SERIAL_PATTERN = /^([45]\d{4})(?:[.,]\d+)?$/;

const COMPACT_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const TIME_PATTERN = /(?:t|,?\s+(?:at\s+)?)\d{1,2}:\d\d.*$/;
const FILLER_PATTERN = /\b(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|of|the)\b/g;
const ORDINAL_PATTERN = /(\d)(?:st|nd|rd|th)\b/;
const PART_PATTERN = /\d+|[a-z]+|[^\s,./'’\u2010-\u2015-]/g;
const YEAR_PATTERN = /^(?:19|20)?\d\d$/;
const LONG_YEAR_PATTERN = /^\d{4}$/;

function readYear(text) {
  if (!YEAR_PATTERN.test(text)) {
    return NaN;
  }
  const year = Number(text);
  if (text.length === 4) {
    return year;
  }
  return year + (year < FIRST_SHORT_YEAR_OF_1900S ? 2000 : 1900);
}

/** Returns 1 to 12 for a month's name or its first three or more letters, and otherwise 0. */
function readMonthName(text) {
  return text.length < 3
    ? 0
    : MONTH_NAMES.findIndex(name => name.startsWith(text)) + 1;
}

function createDate(year, month, day) {
  const date = createCalendarDate(
    readYear(year),
    readMonthName(month) || Number(month),
    Number(day),
  );
  return isCalendarDate(date) ? date : null;
}

function splitDateParts(text) {
  const dateText = text
    .toLowerCase()
    .replace(TIME_PATTERN, '')
    .replace(FILLER_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1');
  return (
    COMPACT_PATTERN.exec(dateText)?.slice(1) ??
    dateText.match(PART_PATTERN) ??
    []
  );
}

function createSingleReading(date) {
  return { [DAY_FIRST]: date, [MONTH_FIRST]: date };
}

/**
 * Reads text in both day and month orders.
 * @returns `{ dayFirst, monthFirst }`, each a calendar date or null. They
 *   differ only for an all-numeric date that ends with its year.
 */
export function readDateText(text) {
  const serialMatch = SERIAL_PATTERN.exec(text);
  if (serialMatch) {
    const dayCount = Number(serialMatch[1]);
    return createSingleReading(addCalendarDays(SERIAL_EPOCH, dayCount));
  }
  const parts = text.length <= MAX_TEXT_LENGTH ? splitDateParts(text) : [];
  if (parts.length !== 3) {
    return createSingleReading(null);
  }
  const [first, second, third] = parts;
  if (LONG_YEAR_PATTERN.test(first)) {
    return createSingleReading(createDate(first, second, third));
  }
  if (readMonthName(first)) {
    return createSingleReading(createDate(third, first, second));
  }
  if (readMonthName(second)) {
    return createSingleReading(createDate(third, second, first));
  }
  return {
    [DAY_FIRST]: createDate(third, second, first),
    [MONTH_FIRST]: createDate(third, first, second),
  };
}

export function isDateText(text) {
  const { dayFirst, monthFirst } = readDateText(text);
  return Boolean(dayFirst ?? monthFirst);
}

/**
 * Chooses the order for the dates that exist in both orders.
 * @param readings Results of readDateText.
 * @returns `{ order, source }`, or null when no date depends on the order.
 *   source is `paste`, `preference` or `locale`; it is `conflict`, with a null
 *   order, when the paste has dates in both orders and there is no preference.
 */
export function chooseDateOrder(readings, { locale, preferredDateOrder }) {
  const numericReadings = readings.filter(
    reading => reading.dayFirst !== reading.monthFirst,
  );
  if (numericReadings.length === 0) {
    return null;
  }
  const hasDayFirst = numericReadings.some(reading => !reading.monthFirst);
  const hasMonthFirst = numericReadings.some(reading => !reading.dayFirst);
  if (hasDayFirst !== hasMonthFirst) {
    return { order: hasDayFirst ? DAY_FIRST : MONTH_FIRST, source: 'paste' };
  }
  if (preferredDateOrder) {
    return { order: preferredDateOrder, source: 'preference' };
  }
  if (hasDayFirst) {
    return { order: null, source: 'conflict' };
  }
  const order = MONTH_FIRST_LOCALES.includes(locale) ? MONTH_FIRST : DAY_FIRST;
  return { order, source: 'locale' };
}
