import { createSlice } from '@reduxjs/toolkit';

/**
 * Saved deadline calculations by id. They stay on the device. A calculation
 * holds its inputs and its result as it was counted, so a later change to the
 * holiday table or the closures does not alter it:
 * `{ id, projectId, deadlineId, title, triggerAt, amount, unit, direction,
 * serviceMethod, allowsServiceDays, state, closures, resultAt, steps, warnings,
 * cautious, createdAt }`.
 * Each step is a text whose first line is its date.
 */
const calculationsSlice = createSlice({
  name: 'calculations',
  initialState: {},
  reducers: {
    calculationsSaved(calculations, action) {
      for (const calculation of action.payload) {
        calculations[calculation.id] = calculation;
      }
    },
    calculationDeleted(calculations, action) {
      delete calculations[action.payload];
    },
  },
});

export const { calculationsSaved, calculationDeleted } =
  calculationsSlice.actions;
export const calculationsReducer = calculationsSlice.reducer;
