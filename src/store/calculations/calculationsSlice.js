import { createSlice } from '@reduxjs/toolkit';

/** Saved deadline calculations by id. They stay on the device. */
const calculationsSlice = createSlice({
  name: 'calculations',
  initialState: {},
  reducers: {
    calculationsSaved(calculations, action) {
      for (const calculation of action.payload) {
        calculations[calculation.id] = calculation;
      }
    },
  },
});

export const { calculationsSaved } = calculationsSlice.actions;
export const calculationsReducer = calculationsSlice.reducer;
