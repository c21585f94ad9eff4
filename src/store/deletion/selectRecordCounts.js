import { createSelector } from '@reduxjs/toolkit';
import sumBy from 'lodash-es/sumBy';
import {
  listSavedEntries,
  selectEntriesByMonth,
} from '../entries/entrySelectors';
import { selectClients, selectProjects } from '../projects/projectSelectors';
import { selectCustomTriggerWords } from '../triggerWords/triggerWordSelectors';

/** The number of visible records in each collection. */
export const selectRecordCounts = createSelector(
  [
    selectEntriesByMonth,
    selectProjects,
    selectClients,
    selectCustomTriggerWords,
  ],
  (entriesByMonth, projects, clients, triggerWords) => ({
    entries: sumBy(
      Object.values(entriesByMonth),
      month => listSavedEntries(month).length,
    ),
    projects: projects.length,
    clients: clients.length,
    triggerWords: triggerWords.length,
  }),
);
