/** Results are cached on the identity of filter, so callers keep one filter object while it applies. */
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import findLast from 'lodash-es/findLast';
import sortBy from 'lodash-es/sortBy';
import { getMonthKey } from '../../domain/dates/calendarDate';
import { includesDate } from '../../domain/reports/dateRanges';
import {
  buildReport,
  listGroups,
  mergeReports,
} from '../../domain/reports/report';
import { filterEntries } from '../../domain/reports/reportFilter';
import { selectDrafts } from '../drafts/draftsSlice';
import {
  listSavedEntries,
  selectEntriesByMonth,
  selectTimers,
  STABLE_RESULT,
} from '../entries/entrySelectors';
import {
  selectClientsById,
  selectProjectsById,
} from '../projects/projectSelectors';

const selectFilter = (state, filter) => filter;

const filterMonth = weakMapMemoize((month, filter, projectsById) =>
  filterEntries(listSavedEntries(month), filter, projectsById),
);
const buildMonthReport = weakMapMemoize(buildReport);
const sortOldestFirst = weakMapMemoize(entries =>
  sortBy(entries, ['date', 'createdAt']),
);

function listMonthKeys(entriesByMonth, { startDate, endDate }) {
  const firstKey = getMonthKey(startDate);
  const lastKey = getMonthKey(endDate);
  return Object.keys(entriesByMonth)
    .filter(monthKey => monthKey >= firstKey && monthKey <= lastKey)
    .sort();
}

export const selectLookups = createSelector(
  [selectProjectsById, selectClientsById],
  (projectsById, clientsById) => ({ projectsById, clientsById }),
);

/** (state, filter): the matching entries as one array for each month that has any, oldest month first. */
export const selectMonthlyEntries = createSelector(
  [selectEntriesByMonth, selectFilter, selectProjectsById],
  (entriesByMonth, filter, projectsById) =>
    listMonthKeys(entriesByMonth, filter)
      .map(key => filterMonth(entriesByMonth[key], filter, projectsById))
      .filter(entries => entries.length > 0),
  STABLE_RESULT,
);

/** (state, filter) */
export const selectReport = createSelector([selectMonthlyEntries], months =>
  mergeReports(months.map(entries => buildMonthReport(entries))),
);

/** (state, filter, groupBy) */
export const selectReportGroups = createSelector(
  [selectReport, (state, filter, groupBy) => groupBy, selectLookups],
  listGroups,
);

/** (state, filter): the matching entries, oldest first. */
export const selectReportEntries = createSelector(
  [selectMonthlyEntries],
  months => months.flatMap(entries => sortOldestFirst(entries)),
);

/** (state, range): `{ timerCount, draftIds }`, the work that the totals of range leave out. */
export const selectUncountedWork = createSelector(
  [selectTimers, selectDrafts, selectFilter],
  (timers, drafts, range) => {
    const isInRange = ({ date }) => includesDate(range, date);
    // A draft of another mode edits an entry or a timer, and adds no time of its own.
    const newDrafts = drafts.filter(draft => draft.mode === 'create');
    return {
      timerCount: timers.filter(isInRange).length,
      draftIds: newDrafts.filter(isInRange).map(draft => draft.id),
    };
  },
);

/** The range from the first saved entry to the last, or null without entries. */
export const selectRecordedRange = createSelector(
  [selectEntriesByMonth],
  entriesByMonth => {
    const months = Object.keys(entriesByMonth)
      .sort()
      .map(monthKey => entriesByMonth[monthKey]);
    const hasEntries = month => listSavedEntries(month).length > 0;
    const listDates = month =>
      listSavedEntries(month)
        .map(entry => entry.date)
        .sort();
    const firstMonth = months.find(hasEntries);
    return firstMonth
      ? {
          startDate: listDates(firstMonth)[0],
          endDate: listDates(findLast(months, hasEntries)).at(-1),
        }
      : null;
  },
  STABLE_RESULT,
);
