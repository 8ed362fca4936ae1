import {createSlice} from '@reduxjs/toolkit';

export const remindersSlice = createSlice({
  name: 'remindersEnabled',
  initialState: true,
  reducers: {
    remindersToggled: (_state, {payload: isEnabled}) => isEnabled,
  },
  selectors: {
    selectRemindersEnabled: state => state,
  },
});

export const {remindersToggled} = remindersSlice.actions;
export const {selectRemindersEnabled} = remindersSlice.selectors;
