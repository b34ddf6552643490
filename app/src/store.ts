import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type Middleware,
  type Reducer,
  type Store,
} from '@reduxjs/toolkit';
import { baseApi } from './api/baseApi';
import { watchConnection } from './effects/session/connection';
import {
  createEffectContext,
  type AppDispatch,
  type RootState,
  type SessionEffect,
} from './effects/effect';
import { followLiveEvents } from './effects/live/followLiveEvents';
import { runOutbox } from './effects/outbox/runOutbox';
import { followLanguage } from './effects/session/language';
import { keepProfile } from './effects/session/profile';
import { keepReadCache } from './effects/storage/readCache';
import { keepSavedFields } from './effects/storage/savedFields';
import { followServerDrafts } from './effects/outbox/serverDrafts';
import { manageSessions } from './effects/session/manageSessions';
import { runUploads } from './effects/uploads/runUploads';
import { keepOpenWork } from './helpers/activity';
import { reducers } from './reducers';
import { sessionEnded, sessionOpened } from './reducers/session.reducer';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
};

/** Started in this order when someone signs in, and stopped when their session ends. */
const sessionEffects: SessionEffect[] = [
  followLanguage,
  keepSavedFields,
  keepReadCache,
  runOutbox,
  runUploads,
  followServerDrafts,
  keepProfile,
  followLiveEvents,
];

const combined = combineReducers({ ...reducers, api: baseApi.reducer });

const isHandOver = isAnyOf(sessionEnded, sessionOpened);

/** Clears a person's state when their session ends, and whatever came late when the next one opens. */
const rootReducer: Reducer<RootState> = (state, action) => {
  if (!state || !isHandOver(action)) return combined(state, action);
  const { session, connection, api } = state;
  return combined({ session, connection, api }, action);
};

const keepWorkFirst: Middleware = () => (next) => (action) => {
  if (sessionEnded.match(action)) keepOpenWork();
  return next(action);
};

/** Makes the store and starts its effects, which run until `signal` aborts. */
export function createStore(signal = new AbortController().signal): AppStore {
  const listeners = createListenerMiddleware();
  const store = configureStore({
    reducer: rootReducer,
    middleware: (defaults) =>
      // These two checks walk the whole cache on each keystroke, and uploads carry files.
      defaults({ immutableCheck: false, serializableCheck: false })
        .prepend(keepWorkFirst, listeners.middleware)
        .concat(baseApi.middleware),
  });

  const createContext = (end: AbortSignal) =>
    createEffectContext(store, listeners, end);
  manageSessions(createContext(signal), createContext, sessionEffects);
  watchConnection(createContext(signal));
  return store;
}
