import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';

import { baseApi } from '../api/baseApi';
import { meApi } from '../api/meApi';
import {
  sessionExpired,
  sessionRestored,
  signedIn,
  signedOut,
} from './sessionSlice';

/** Keeps the keystore, the query cache and the offline cache in step with the session. */
export function createSessionMiddleware(tokenStore, offlineCache) {
  const { middleware, startListening } = createListenerMiddleware();

  // Rehydration replaces the whole state, so the token is read after it.
  startListening({
    type: REMEMBER_REHYDRATED,
    async effect(_action, { dispatch }) {
      const token = await tokenStore.getToken();
      await (token ? offlineCache.loadEntries() : offlineCache.clearAll());
      dispatch(sessionRestored(token));
      // Loads the saved profile before the first render, which then skips the loading screen.
      if (offlineCache.userId !== null) {
        dispatch(meApi.util.prefetch('getProfile', undefined));
      }
    },
  });

  startListening({
    actionCreator: signedIn,
    effect: ({ payload }) => tokenStore.setToken(payload.token),
  });

  startListening({
    matcher: isAnyOf(signedOut, sessionExpired),
    async effect(_action, { dispatch }) {
      dispatch(baseApi.util.resetApiState());
      await Promise.all([tokenStore.clearToken(), offlineCache.clearAll()]);
    },
  });

  return middleware;
}
