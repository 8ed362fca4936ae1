import {createSlice} from '@reduxjs/toolkit';

const initialState = {
  /** @type {'resume' | 'letter'} */
  document: 'resume',
  selectedLineId: null,
};

export const draftReviewSlice = createSlice({
  name: 'draftReview',
  initialState,
  reducers: {
    documentSelected: (state, {payload: document}) => {
      state.document = document;
    },
    lineSelected: (state, {payload: lineId}) => {
      state.selectedLineId = lineId;
    },
    reviewClosed: () => initialState,
  },
  selectors: {
    selectReviewDocument: state => state.document,
    selectSelectedLineId: state => state.selectedLineId,
  },
});

export const {documentSelected, lineSelected, reviewClosed} = draftReviewSlice.actions;
export const {selectReviewDocument, selectSelectedLineId} = draftReviewSlice.selectors;
