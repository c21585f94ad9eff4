/**
 * Each derived value is cached on the identity of its month, so a save
 * recomputes one month whatever the size of the store.
 */
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import groupBy from 'lodash-es/groupBy';
import mapValues from 'lodash-es/mapValues';
import orderBy from 'lodash-es/orderBy';
import sortBy from 'lodash-es/sortBy';
import { shallowEqual } from 'react-redux';
import { getMonthKey } from '../../domain/dates/calendarDate';
import { createTotals, sumEntries } from '../../domain/entries/hours';
import { findEntry } from '../../domain/records/recordSet';
import { isTimer } from '../../domain/timers/timer';

const EMPTY_MONTH = {};
const NO_ENTRIES = [];
export const ZERO_TOTALS = createTotals();

/** Options for a selector that keeps its previous result while the items are the same. */
export const STABLE_RESULT = {
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

/** Returns a month's saved entries: no timers and no tombstones. */
export const listSavedEntries = weakMapMemoize(month =>
  Object.values(month).filter(
    entry => entry.state === 'saved' && !entry.deleted,
  ),
);

const listTimers = weakMapMemoize(month =>
  Object.values(month).filter(entry => isTimer(entry) && !entry.deleted),
);

const groupByDate = weakMapMemoize(month =>
  groupBy(listSavedEntries(month), 'date'),
);

/** Returns a month's saved entries by project id. */
export const groupByProject = weakMapMemoize(month =>
  groupBy(listSavedEntries(month), 'projectId'),
);

/** Returns a month's totals by project id. */
export const sumByProject = weakMapMemoize(month =>
  mapValues(groupByProject(month), sumEntries),
);

export function sortNewestFirst(entries) {
  return orderBy(entries, ['date', 'createdAt'], ['desc', 'desc']);
}

export const selectEntriesByMonth = state => state.records.entries;

export const selectMonth = (state, monthKey) =>
  selectEntriesByMonth(state)[monthKey] ?? EMPTY_MONTH;

export const selectEntry = (state, entryId) =>
  findEntry(selectEntriesByMonth(state), entryId);

const selectUnsortedEntriesOnDate = (state, date) =>
  groupByDate(selectMonth(state, getMonthKey(date)))[date] ?? NO_ENTRIES;

/** (state, date): the saved entries of date, newest first. */
export const selectEntriesOnDate = createSelector(
  [selectUnsortedEntriesOnDate],
  sortNewestFirst,
);

/** (state, date): the totals of date. */
export const selectTotalsOnDate = createSelector(
  [selectUnsortedEntriesOnDate],
  sumEntries,
);

/** Running and paused timers, oldest first. */
export const selectTimers = createSelector(
  [selectEntriesByMonth],
  entriesByMonth =>
    sortBy(
      Object.values(entriesByMonth).flatMap(month => listTimers(month)),
      'createdAt',
    ),
  STABLE_RESULT,
);
