import {createSlice} from '@reduxjs/toolkit';

export const networkSlice = createSlice({
  name: 'network',
  initialState: {isOnline: true},
  reducers: {
    connectivityChanged: (state, {payload: isOnline}) => {
      state.isOnline = isOnline;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
  },
});

export const {connectivityChanged} = networkSlice.actions;
export const {selectIsOnline} = networkSlice.selectors;
