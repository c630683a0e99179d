import { createAction } from '@reduxjs/toolkit';
import { AppState } from 'react-native';

import { selectToken, sessionExpired } from '../store/sessionSlice';
import { baseApi, TAG_TYPES } from './baseApi';
import { createTagBatcher, getEventTags } from './liveEventsInvalidation';
import { openEventSocket } from './liveEventsSocket';

/** Dispatched for each WebSocket message. Its payload is a validated `LiveEvent`. */
export const liveEventReceived = createAction('liveEvents/received');

/** Ignores the `inactive` state, which iOS reports while a system dialog is open. */
function subscribeToForeground(listener) {
  let wasInBackground = AppState.currentState === 'background';
  return AppState.addEventListener('change', appState => {
    if (appState === 'background') {
      wasInBackground = true;
    } else if (appState === 'active' && wasInBackground) {
      wasInBackground = false;
      listener();
    }
  });
}

/** Thunk that keeps the query cache of the session `token` current. Returns the unsubscribe function. */
export function subscribeToLiveEvents(token) {
  return (dispatch, getState, { config }) => {
    const batcher = createTagBatcher(tags =>
      dispatch(baseApi.util.invalidateTags(tags)),
    );

    // Sign-out and account deletion close the socket before their response
    // arrives. Their callers end the session first, which is not an expiry.
    async function expireSession() {
      await Promise.all(dispatch(baseApi.util.getRunningMutationsThunk()));
      setTimeout(() => {
        if (selectToken(getState()) === token) {
          dispatch(sessionExpired());
        }
      }, 0);
    }

    const socket = openEventSocket({
      apiUrl: config.apiUrl,
      token,
      onEvent(event) {
        batcher.addTags(getEventTags(event));
        dispatch(liveEventReceived(event));
      },
      onUnauthenticated: expireSession,
    });

    // A socket that the system suspended may be dead without having closed.
    const foregroundSubscription = subscribeToForeground(() => {
      socket.reconnect();
      batcher.addTags(TAG_TYPES);
    });

    return () => {
      foregroundSubscription.remove();
      socket.disconnect();
      batcher.cancelBatch();
    };
  };
}
