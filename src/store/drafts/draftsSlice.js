import { createSelector, createSlice } from '@reduxjs/toolkit';
import without from 'lodash-es/without';

/** Drafts by id. They stay on the device and outside every total. */
const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftsAdded(drafts, action) {
      for (const draft of action.payload) {
        drafts[draft.id] = draft;
      }
    },
    draftChanged(drafts, action) {
      const draft = drafts[action.payload.id];
      if (draft) {
        Object.assign(draft, action.payload);
        draft.uncertainFields = without(
          draft.uncertainFields,
          ...Object.keys(action.payload),
        );
      }
    },
    draftRemoved(drafts, action) {
      delete drafts[action.payload];
    },
  },
});

export const { draftsAdded, draftChanged, draftRemoved } = draftsSlice.actions;
export const draftsReducer = draftsSlice.reducer;

export const selectDraft = (state, draftId) => state.drafts[draftId];

/** Each draft has a `date`; `entryId` is set when it edits an existing entry. */
export const selectDrafts = createSelector([state => state.drafts], drafts =>
  Object.values(drafts),
);

export const selectEntryDraft = (state, entryId) =>
  selectDrafts(state).find(draft => draft.entryId === entryId);
