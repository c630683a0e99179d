import { createSlice } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';

export const networkSlice = createSlice({
  name: 'network',
  initialState: { isOffline: false },
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOffline = !isOnline;
    },
  },
  selectors: {
    selectIsOffline: state => state.isOffline,
  },
});

const { connectivityChanged } = networkSlice.actions;
export const { selectIsOffline } = networkSlice.selectors;

/** Thunk that mirrors `networkMonitor` into the store. Returns the unsubscribe function. */
export function subscribeToNetwork() {
  return (dispatch, getState, { networkMonitor }) =>
    networkMonitor.subscribe(isOnline => {
      const hasReconnected = isOnline && selectIsOffline(getState());
      dispatch(connectivityChanged(isOnline));
      if (hasReconnected) {
        dispatch(baseApi.internalActions.onOnline());
      }
    });
}
