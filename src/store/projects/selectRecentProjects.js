import { createSelector } from '@reduxjs/toolkit';
import uniq from 'lodash-es/uniq';
import {
  listSavedEntries,
  selectEntriesByMonth,
  selectTimers,
  sortNewestFirst,
} from '../entries/entrySelectors';
import { selectProjects, selectProjectsById } from './projectSelectors';

const RECENT_MONTH_COUNT = 2;

const isOpen = project => project?.status === 'open';

/** The open projects with a timer or an entry in the last months that have entries, most recent first. */
export const selectRecentProjects = createSelector(
  [selectEntriesByMonth, selectTimers, selectProjectsById],
  (entriesByMonth, timers, projectsById) => {
    const monthKeys = Object.keys(entriesByMonth)
      .sort()
      .slice(-RECENT_MONTH_COUNT);
    const entries = monthKeys.flatMap(monthKey =>
      listSavedEntries(entriesByMonth[monthKey]),
    );
    const projectIds = uniq(
      [...timers, ...sortNewestFirst(entries)].map(entry => entry.projectId),
    );
    return projectIds.map(id => projectsById[id]).filter(isOpen);
  },
);

/** Every open project: the recent ones, then the others by name. */
export const selectOpenProjectsByRecency = createSelector(
  [selectRecentProjects, selectProjects],
  (recentProjects, projects) =>
    uniq([...recentProjects, ...projects.filter(isOpen)]),
);
