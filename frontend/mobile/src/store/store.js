import { configureStore } from '@reduxjs/toolkit';
import { records } from './records';
import { lastSavedSlice } from './slices/lastSavedSlice';
import { liveSlice } from './slices/liveSlice';

export const createStore = () =>
  configureStore({
    reducer: {
      [records.reducerPath]: records.reducer,
      lastSaved: lastSavedSlice.reducer,
      live: liveSlice.reducer,
    },
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }).concat(
        records.middleware,
      ),
    // The default waits for an animation frame, which would hold back every first paint.
    enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
    devTools: __DEV__,
  });
