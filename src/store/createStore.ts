import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { baseApi, type ThunkExtra } from '@/api/baseApi';

import { outboxSlice } from './outboxSlice';
import { recordsSlice } from './recordsSlice';
import { storedValuesSlice } from './storedValuesSlice';

const reducer = combineReducers({
  api: baseApi.reducer,
  outbox: outboxSlice.reducer,
  records: recordsSlice.reducer,
  storedValues: storedValuesSlice.reducer,
});

export type AppState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<AppState, ThunkExtra, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };

/** Each session has its own store, so nothing cached for one member can reach another. */
export function createStore(extraArgument: ThunkExtra): AppStore {
  return configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      // Both checks walk the whole state on every action, which is too slow for years of records.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
    // The default waits for an animation frame, which never comes while the app is in the background.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
