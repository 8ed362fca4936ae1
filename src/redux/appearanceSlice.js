import {createSlice} from '@reduxjs/toolkit';

export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState: 'system',
  reducers: {
    appearanceChanged: (_state, {payload: appearance}) => appearance,
  },
  selectors: {
    selectAppearance: state => state,
  },
});

export const {appearanceChanged} = appearanceSlice.actions;
export const {selectAppearance} = appearanceSlice.selectors;
