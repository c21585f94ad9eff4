/**
 * A record set holds everything that syncs, tombstones included: `clients`,
 * `projects` and `triggerWords` by id, and entries as `entries[YYYY-MM][id]`.
 * Updates keep the reference of every unchanged collection and month, which
 * selectors and persistence rely on.
 */
import keyBy from 'lodash-es/keyBy';
import { getMonthKey } from '../dates/calendarDate';

export const EMPTY_RECORD_SET = {
  clients: {},
  projects: {},
  entries: {},
  triggerWords: {},
};

function findMonthKey(entriesByMonth, entryId) {
  for (const monthKey in entriesByMonth) {
    if (entriesByMonth[monthKey][entryId]) {
      return monthKey;
    }
  }
  return null;
}

export function findEntry(entriesByMonth, entryId) {
  return entriesByMonth[findMonthKey(entriesByMonth, entryId)]?.[entryId];
}

export function listEntries(entriesByMonth) {
  return Object.values(entriesByMonth).flatMap(Object.values);
}

function upsertById(recordsById, records) {
  return records.length === 0
    ? recordsById
    : { ...recordsById, ...keyBy(records, 'id') };
}

function upsertEntries(entriesByMonth, entries) {
  if (entries.length === 0) {
    return entriesByMonth;
  }
  const changedMonths = {};
  function getChangedMonth(monthKey) {
    changedMonths[monthKey] ??= { ...entriesByMonth[monthKey] };
    return changedMonths[monthKey];
  }

  for (const entry of entries) {
    const monthKey = getMonthKey(entry.date);
    const previousMonthKey = findMonthKey(entriesByMonth, entry.id);
    if (previousMonthKey !== null && previousMonthKey !== monthKey) {
      delete getChangedMonth(previousMonthKey)[entry.id];
    }
    getChangedMonth(monthKey)[entry.id] = entry;
  }
  return { ...entriesByMonth, ...changedMonths };
}

/** Inserts or replaces whole records, moving an entry whose month changed. */
export function upsertRecords(
  recordSet,
  { clients = [], projects = [], entries = [], triggerWords = [] },
) {
  return {
    clients: upsertById(recordSet.clients, clients),
    projects: upsertById(recordSet.projects, projects),
    entries: upsertEntries(recordSet.entries, entries),
    triggerWords: upsertById(recordSet.triggerWords, triggerWords),
  };
}
