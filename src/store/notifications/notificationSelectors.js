import { createSelector } from '@reduxjs/toolkit';
import { STABLE_RESULT } from '../entries/entrySelectors';
import { selectProjects } from '../projects/projectSelectors';
import { selectSettings } from '../settings/settingsSlice';

const selectRemindersEnabled = state => selectSettings(state).remindersEnabled;

/** The projects that can have reminders; none while reminders are turned off. */
export const selectRemindedProjects = createSelector(
  [selectProjects, selectRemindersEnabled],
  (projects, remindersEnabled) =>
    remindersEnabled
      ? projects.filter(project => project.deadlines.length > 0)
      : [],
  STABLE_RESULT,
);
