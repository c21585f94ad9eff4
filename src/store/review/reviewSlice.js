import { createSelector, createSlice } from '@reduxjs/toolkit';
import { draftRemoved, selectDrafts } from '../drafts/draftsSlice';

const CLOSED_REVIEW = { draftIds: [], index: 0 };

/** The queue of drafts in the Review sheet. It is never stored. */
const reviewSlice = createSlice({
  name: 'review',
  initialState: CLOSED_REVIEW,
  reducers: {
    reviewOpened: (review, action) => ({ draftIds: action.payload, index: 0 }),
    reviewClosed: () => CLOSED_REVIEW,
  },
  extraReducers: builder =>
    builder.addCase(draftRemoved, (review, action) => {
      if (review.draftIds[review.index] === action.payload) {
        review.index += 1;
      }
    }),
});

export const { reviewOpened, reviewClosed } = reviewSlice.actions;
export const reviewReducer = reviewSlice.reducer;

export const selectReview = state => state.review;

export const selectReviewedDraft = ({ review, drafts }) =>
  drafts[review.draftIds[review.index]];

/** The drafts that are not in the open Review sheet. */
export const selectWaitingDrafts = createSelector(
  [selectDrafts, selectReview],
  (drafts, { draftIds }) =>
    drafts.filter(draft => !draftIds.includes(draft.id)),
);
