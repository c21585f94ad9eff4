import { createSlice } from '@reduxjs/toolkit';

const EMPTY_FIELD = { text: '', expandedSpans: [] };

/** The unsent text of Log's field. It is stored because an interrupted dictation waits there. */
const entryFieldSlice = createSlice({
  name: 'entryField',
  initialState: EMPTY_FIELD,
  reducers: {
    entryFieldChanged: (field, action) => action.payload,
    entryFieldCleared: () => EMPTY_FIELD,
    textAppended(field, action) {
      field.text =
        field.text.trim() === ''
          ? action.payload
          : `${field.text} ${action.payload}`;
    },
  },
});

export const { entryFieldChanged, entryFieldCleared, textAppended } =
  entryFieldSlice.actions;
export const entryFieldReducer = entryFieldSlice.reducer;

export const selectEntryField = state => state.entryField;
