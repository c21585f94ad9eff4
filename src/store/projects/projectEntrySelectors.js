/** The time logged on a project or a client, read from the caches of each month. */
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { getMonthKey } from '../../domain/dates/calendarDate';
import { sumTotals } from '../../domain/entries/hours';
import { selectToday } from '../device/deviceSlice';
import {
  groupByProject,
  selectEntriesByMonth,
  selectMonth,
  selectTimers,
  sortNewestFirst,
  STABLE_RESULT,
  sumByProject,
  ZERO_TOTALS,
} from '../entries/entrySelectors';
import { selectClientProjects } from './projectListSelectors';

const selectProjectId = (state, projectId) => projectId;

const selectCurrentMonth = state =>
  selectMonth(state, getMonthKey(selectToday(state)));

function getProjectTotals(month, projectId) {
  return sumByProject(month)[projectId] ?? ZERO_TOTALS;
}

function sumProjects(month, projects) {
  return sumTotals(projects.map(({ id }) => getProjectTotals(month, id)));
}

const listProjectEntries = weakMapMemoize((month, projectId) =>
  sortNewestFirst(groupByProject(month)[projectId]),
);

export const selectProjectMonthTotals = (state, projectId) =>
  getProjectTotals(selectCurrentMonth(state), projectId);

/** (state, projectId): `[{ monthKey, entries, totals }]` for each month with saved entries, newest first. */
export const selectProjectMonths = createSelector(
  [selectEntriesByMonth, selectProjectId],
  (entriesByMonth, projectId) =>
    Object.keys(entriesByMonth)
      .sort()
      .reverse()
      .map(monthKey => ({
        monthKey,
        entries: listProjectEntries(entriesByMonth[monthKey], projectId),
        totals: getProjectTotals(entriesByMonth[monthKey], projectId),
      }))
      .filter(({ entries }) => entries.length > 0),
);

/** (state, projectId) */
export const selectProjectAllTimeTotals = createSelector(
  [selectProjectMonths],
  months => sumTotals(months.map(month => month.totals)),
);

/** (state, projectId): every saved entry, newest first. */
export const selectProjectEntries = createSelector(
  [selectProjectMonths],
  months => months.flatMap(month => month.entries),
);

/** (state, projectId): the running and paused timers. */
export const selectProjectTimers = createSelector(
  [selectTimers, selectProjectId],
  (timers, projectId) => timers.filter(timer => timer.projectId === projectId),
  STABLE_RESULT,
);

/** (state, clientId) */
export const selectClientMonthTotals = createSelector(
  [selectCurrentMonth, selectClientProjects],
  sumProjects,
);

/** (state, clientId) */
export const selectClientAllTimeTotals = createSelector(
  [selectEntriesByMonth, selectClientProjects],
  (entriesByMonth, projects) =>
    sumTotals(
      Object.values(entriesByMonth).map(month => sumProjects(month, projects)),
    ),
);
