import { createSelector } from '@reduxjs/toolkit';
import { createEntryParser } from '../../domain/parsing/entryParser';
import { getRecognizerHints } from '../../domain/parsing/recognizerHints';
import {
  selectClients,
  selectClientsById,
  selectProjects,
} from '../projects/projectSelectors';
import { selectOpenProjectsByRecency } from '../projects/selectRecentProjects';
import { selectSettings } from '../settings/settingsSlice';
import { selectTriggerWords } from '../triggerWords/triggerWordSelectors';

export const selectEntryParser = createSelector(
  [selectClients, selectProjects, selectTriggerWords, selectSettings],
  (clients, projects, triggerWords, settings) =>
    createEntryParser({ clients, projects, triggerWords, settings }),
);

export const selectRecognizerHints = createSelector(
  [selectOpenProjectsByRecency, selectClientsById],
  (projects, clientsById) => getRecognizerHints({ projects, clientsById }),
);
