/**
 * The JSON text that the cloud file and a backup share: their own fields, then
 * `clients`, `projects`, `entries` and `triggerWords`. Each month of entries is
 * one line, so that ten years are written and read without blocking input.
 */
import attempt from 'lodash-es/attempt';
import concat from 'lodash-es/concat';
import isPlainObject from 'lodash-es/isPlainObject';
import { mapInSlices } from '../async/mapInSlices';

// JSON escapes a line break inside a string, so this text cannot occur in a record.
const MONTH_SEPARATOR = ',\n';

// Keyed by the immutable month or collection, so a save serializes one month again.
const jsonByPartition = new WeakMap();

/** Returns the records in id order as JSON array items, without brackets. */
function serializePartition(recordsById) {
  if (!jsonByPartition.has(recordsById)) {
    const records = Object.keys(recordsById)
      .sort()
      .map(id => recordsById[id]);
    jsonByPartition.set(recordsById, JSON.stringify(records).slice(1, -1));
  }
  return jsonByPartition.get(recordsById);
}

async function serializeMonths(entriesByMonth) {
  const monthLines = await mapInSlices(
    Object.keys(entriesByMonth).sort(),
    monthKey => serializePartition(entriesByMonth[monthKey]),
  );
  return monthLines.filter(Boolean);
}

/** Equal fields and record sets give equal text. */
export async function serializeRecordFile(fields, recordSet) {
  const monthLines = await serializeMonths(recordSet.entries);
  return [
    `${JSON.stringify(fields).slice(0, -1)},`,
    `"clients":[${serializePartition(recordSet.clients)}],`,
    `"projects":[${serializePartition(recordSet.projects)}],`,
    '"entries":[',
    monthLines.join(MONTH_SEPARATOR),
    `],"triggerWords":[${serializePartition(recordSet.triggerWords)}]}`,
  ].join('');
}

/** The first and last lines also hold the rest of the file. An indented file has no month lines. */
function isMonthLine(line, index, lines) {
  return index > 0 && index < lines.length - 1 && line.startsWith('{');
}

/**
 * Resolves the file's content, not yet validated, or null when it is not a JSON
 * object. A month that does not parse leaves an Error in entries.
 * @param knownEntriesByMonth Months that equal one of these are left out unparsed.
 */
export async function parseRecordFile(json, knownEntriesByMonth = {}) {
  const lines = json.split(MONTH_SEPARATOR);
  const otherLines = lines.filter(
    (line, index) => !isMonthLine(line, index, lines),
  );
  const content = attempt(JSON.parse, otherLines.join(MONTH_SEPARATOR));
  if (!isPlainObject(content)) {
    return null;
  }
  const knownLines = await serializeMonths(knownEntriesByMonth);
  const months = await mapInSlices(lines.filter(isMonthLine), line =>
    knownLines.includes(line) ? [] : attempt(JSON.parse, `[${line}]`),
  );
  return { ...content, entries: concat(content.entries, ...months) };
}
