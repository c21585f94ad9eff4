import { weakMapMemoize } from '@reduxjs/toolkit';
import { sumEntries, sumTotals } from '../../domain/entries/hours';
import { createSearchIndex } from '../../domain/reports/searchEntries';
import { listSavedEntries, sortNewestFirst } from '../entries/entrySelectors';
import { mapInSlices } from './mapInSlices';

const indexMonth = weakMapMemoize(month =>
  createSearchIndex(sortNewestFirst(listSavedEntries(month))),
);

const searchMonth = weakMapMemoize((month, search) => {
  const entries = search(indexMonth(month));
  return { entries, totals: sumEntries(entries) };
});

function listMonthsNewestFirst(entriesByMonth) {
  return Object.keys(entriesByMonth)
    .sort()
    .reverse()
    .map(monthKey => entriesByMonth[monthKey]);
}

/** Builds the index of every month ahead of the first search, until signal is aborted. */
export async function prepareSearch(entriesByMonth, signal) {
  await mapInSlices(
    listMonthsNewestFirst(entriesByMonth),
    month => indexMonth(month),
    { signal },
  );
}

/**
 * Resolves `{ entries, totals }` with the entries newest first, or null once
 * signal is aborted. search is a result of createEntrySearch; repeating it
 * after an edit reads only the changed month.
 */
export async function searchMonths(entriesByMonth, search, signal) {
  const results = await mapInSlices(
    listMonthsNewestFirst(entriesByMonth),
    month => searchMonth(month, search),
    { signal },
  );
  return (
    results && {
      entries: [].concat(...results.map(result => result.entries)),
      totals: sumTotals(results.map(result => result.totals)),
    }
  );
}
