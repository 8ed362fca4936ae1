import {combineSlices, configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {appearanceChanged, appearanceSlice} from './appearanceSlice';
import {draftReviewSlice} from './draftReviewSlice';
import {networkSlice} from './networkSlice';
import {saveAppearance, saveRemindersEnabled} from './persistence';
import {remindersSlice, remindersToggled} from './remindersSlice';
import {sessionSlice} from './sessionSlice';

const rootReducer = combineSlices(
  appearanceSlice,
  draftReviewSlice,
  networkSlice,
  remindersSlice,
  sessionSlice,
);

export function createStore(preloadedState) {
  const listener = createListenerMiddleware();
  listener.startListening({
    actionCreator: appearanceChanged,
    effect: action => saveAppearance(action.payload),
  });
  listener.startListening({
    actionCreator: remindersToggled,
    effect: action => saveRemindersEnabled(action.payload),
  });

  return configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: getDefaultMiddleware => getDefaultMiddleware().prepend(listener.middleware),
  });
}
