import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { parseImport } from '../../domain/importing/parseImport';
import { selectToday } from '../device/deviceSlice';
import {
  listSavedEntries,
  selectEntriesByMonth,
} from '../entries/entrySelectors';
import { selectClients, selectProjects } from '../projects/projectSelectors';
import { selectLocale, selectSettings } from '../settings/settingsSlice';
import { selectCustomTriggerWords } from '../triggerWords/triggerWordSelectors';

// The default cache would keep every version of a pasted text in memory.
const LAST_RESULT_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };

/** Everything that the preview of a text depends on. */
export const selectImportWorkspace = createSelector(
  [
    selectClients,
    selectProjects,
    selectEntriesByMonth,
    selectCustomTriggerWords,
    selectSettings,
    selectLocale,
    selectToday,
  ],
  (
    clients,
    projects,
    entriesByMonth,
    triggerWords,
    settings,
    locale,
    today,
  ) => ({
    clients,
    projects,
    entriesByMonth,
    triggerWords,
    settings,
    locale,
    today,
  }),
);

/** (state, text, preferredDateOrder): the result of parseImport. */
export const selectImportPreview = createSelector(
  [
    selectImportWorkspace,
    (state, text) => text,
    (state, text, preferredDateOrder) => preferredDateOrder,
  ],
  ({ entriesByMonth, ...workspace }, text, preferredDateOrder) => {
    const entries = Object.values(entriesByMonth).flatMap(month =>
      listSavedEntries(month),
    );
    return parseImport(text, { ...workspace, entries, preferredDateOrder });
  },
  LAST_RESULT_ONLY,
);
