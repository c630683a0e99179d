import { createAction, createSlice } from '@reduxjs/toolkit';

/** Dispatched with the user's ID once the profile of a session is known. */
export const userIdentified = createAction('session/userIdentified');

/** The token is persisted by `tokenStore` alone, never with the Redux state. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isRestored: false, token: null, hasExpired: false },
  reducers: {
    sessionRestored(state, { payload: token }) {
      state.isRestored = true;
      state.token = token;
    },
    signedIn(state, { payload: { token } }) {
      state.token = token;
      state.hasExpired = false;
    },
    signedOut(state) {
      state.token = null;
      state.hasExpired = false;
    },
    sessionExpired(state) {
      state.token = null;
      state.hasExpired = true;
    },
  },
  selectors: {
    selectIsSessionRestored: state => state.isRestored,
    selectToken: state => state.token,
    selectHasSessionExpired: state => state.hasExpired,
  },
});

export const { sessionRestored, signedIn, signedOut, sessionExpired } =
  sessionSlice.actions;
export const { selectIsSessionRestored, selectToken, selectHasSessionExpired } =
  sessionSlice.selectors;
