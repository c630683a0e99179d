import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';

import { baseApi } from '../api/baseApi';
import {
  sessionExpired,
  sessionRestored,
  signedIn,
  signedOut,
} from './sessionSlice';

/** Keeps the keystore, the query cache and the stored files in step with the session. */
export function createSessionMiddleware({ tokenStore, fileStorage }) {
  const { middleware, startListening } = createListenerMiddleware();

  // Rehydration replaces the whole state, so the token is read after it.
  startListening({
    type: REMEMBER_REHYDRATED,
    async effect(_action, { dispatch }) {
      dispatch(sessionRestored(await tokenStore.getToken()));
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
      await Promise.all([tokenStore.clearToken(), fileStorage.deletePath('')]);
    },
  });

  return middleware;
}
