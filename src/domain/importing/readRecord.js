/**
 * Converts a row's fields to a record whose client and project are still
 * names. Each reader returns `{ record }` or `{ error: { code, ...parameters } }`.
 */
import { countDaysBetween } from '../dates/calendarDate';
import { parseDurationText } from '../entries/durationText';
import { collapseWhitespace } from '../text/normalizeText';
import { readBillable } from './billableText';
import { IMPORT_LIMITS } from './importLimits';
import { countMinutesBetween } from './timeRangeText';

const EXPENSE_PATTERN = /^(?:expense|(?:hard|soft) ?cost|disbursement)/i;
const PLAIN_NUMBER_PATTERN = /^\d+(?:[.,]\d+)?$/;

function createError(code, parameters) {
  return { error: { code, ...parameters } };
}

function cleanName(text = '') {
  return collapseWhitespace(text);
}

function chooseDate(text, { readDate, dateOrder }) {
  const reading = readDate(text);
  const { dayFirst, monthFirst } = reading;
  if (!dayFirst && !monthFirst) {
    return createError('unreadableDate', { text });
  }
  if (!dayFirst || !monthFirst || dayFirst === monthFirst) {
    return { date: dayFirst ?? monthFirst };
  }
  return dateOrder.order
    ? { date: reading[dateOrder.order] }
    : createError('ambiguousDate', { text });
}

/** Returns the row's duration in a form that parseDurationText reads, or ''. */
function getDurationText({ hours = '', otherHours = '', minutes, seconds }) {
  // A decimal column is rounded, so a clock column is the more exact one.
  if (otherHours.includes(':') && !hours.includes(':')) {
    return otherHours;
  }
  const isMinutePart = /^\d+$/.test(hours) && /^[0-5]?\d$/.test(minutes);
  if (isMinutePart) {
    return `${hours}h ${minutes}m`;
  }
  if (hours || otherHours) {
    return hours || otherHours;
  }
  if (minutes) {
    return PLAIN_NUMBER_PATTERN.test(minutes) ? `${minutes}m` : minutes;
  }
  return /^\d+$/.test(seconds) ? `${seconds / 60}m` : (seconds ?? '');
}

function readDuration(fields) {
  const text = getDurationText(fields);
  if (!text) {
    return createError('missingHours');
  }
  const minutes = parseDurationText(text);
  return minutes === null
    ? createError('unreadableHours', { text })
    : { minutes };
}

/** The end's date is in its own column or in its time's cell, or else it is startDate. */
function readTimeRange({ startTime, endTime, endDate }, startDate, context) {
  const end = chooseDate(endDate || endTime, context);
  if (endDate && end.error) {
    return end;
  }
  const dayCount = countDaysBetween(startDate, end.date ?? startDate);
  const minutes = countMinutesBetween(startTime, endTime, dayCount);
  return minutes === null
    ? createError('unreadableTimes', { text: `${startTime} – ${endTime}` })
    : { minutes };
}

function readEntry(fields, context) {
  if (EXPENSE_PATTERN.test(fields.activityType ?? '')) {
    return createError('expense');
  }
  if (!fields.date) {
    return createError('missingDate');
  }
  const { date, error } = chooseDate(fields.date, context);
  if (error) {
    return { error };
  }
  if (context.latestEntryDate && date > context.latestEntryDate) {
    return createError('futureDate', { text: fields.date });
  }
  const duration =
    'endTime' in fields
      ? readTimeRange(fields, date, context)
      : readDuration(fields);
  if (duration.error) {
    return duration;
  }
  const billable = readBillable(fields);
  if (billable === undefined) {
    const text = fields.billable || fields.nonBillable;
    return createError('unreadableBillable', { text });
  }
  // A sheet with no project column gets one project for each client.
  const projectName = cleanName(
    fields.project ?? fields.matterNumber ?? fields.client,
  );
  if (!projectName) {
    return createError('missingProject');
  }
  const record = {
    type: 'entry',
    clientName: cleanName(fields.client),
    projectName,
    matterNumber: fields.matterNumber || null,
    date,
    durationMin: Math.round(duration.minutes),
    billable,
    narrative: fields.narrative ?? '',
  };
  return { record };
}

function readProject(fields, context) {
  const { date = null, error } = fields.dueDate
    ? chooseDate(fields.dueDate, context)
    : {};
  const record = {
    type: 'project',
    clientName: cleanName(fields.client),
    name: cleanName(fields.project),
    matterNumber: fields.matterNumber || null,
    dueDate: date,
  };
  return error ? { error } : { record };
}

function readClient({ client, clientCode }) {
  const name = cleanName(client);
  return { record: { type: 'client', name, code: clientCode || null } };
}

function readWord({ word, expansion }) {
  return { record: { type: 'word', word: word.replace(/^;/, ''), expansion } };
}

const READERS = {
  client: readClient,
  project: readProject,
  entry: readEntry,
  word: readWord,
};

/**
 * @param context `{ readDate, dateOrder, latestEntryDate }`: readDateText, the
 *   result of chooseDateOrder and an optional date.
 */
export function readRecord({ text, layout }, fields, context) {
  if (text.length > IMPORT_LIMITS.rowLength) {
    return createError('rowTooLong');
  }
  if (!layout) {
    return createError('unknownRow');
  }
  if (layout.missingColumn) {
    return createError('missingColumn', { column: layout.missingColumn });
  }
  return fields
    ? READERS[layout.type](fields, context)
    : createError('tooManyCells');
}
