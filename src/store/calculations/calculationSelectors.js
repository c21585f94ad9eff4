import { createSelector } from '@reduxjs/toolkit';
import keyBy from 'lodash-es/keyBy';
import orderBy from 'lodash-es/orderBy';

const selectCalculationsById = state => state.calculations;

/** Saved calculations, newest first. */
export const selectCalculations = createSelector(
  [selectCalculationsById],
  calculationsById => orderBy(calculationsById, 'createdAt', 'desc'),
);

export const selectCalculation = (state, calculationId) =>
  selectCalculationsById(state)[calculationId];

/** A deadline that was typed, or calculated on another device, has no calculation. */
export const selectCalculationsByDeadlineId = createSelector(
  [selectCalculations],
  calculations => keyBy(calculations, 'deadlineId'),
);
