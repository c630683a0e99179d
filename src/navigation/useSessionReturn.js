import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectHasSessionExpired, selectToken } from '../store/sessionSlice';

/** Drops the keys, and the params of a navigator, which would select its tab again. */
function toInitialState({ index, routes }) {
  return {
    index,
    routes: routes.map(({ name, params, state }) =>
      state ? { name, state: toInitialState(state) } : { name, params },
    ),
  };
}

/**
 * Keeps the navigation state of `userId` in memory across an expired session.
 * A sign-out, or the sign-in of another user, discards it.
 *
 * @param {string | null} userId Null until the signed-in routes are mounted.
 * @returns Props of a NavigationContainer that is remounted when `userId` changes.
 */
export function useSessionReturn(userId) {
  const snapshotRef = useRef(null);
  const isSignedOut = useSelector(
    state => selectToken(state) === null && !selectHasSessionExpired(state),
  );

  useEffect(() => {
    const isOtherUser = userId && snapshotRef.current?.userId !== userId;
    if (isSignedOut || isOtherUser) {
      snapshotRef.current = null;
    }
  }, [isSignedOut, userId]);

  const snapshot = snapshotRef.current;
  return {
    initialState: snapshot?.userId === userId ? snapshot.state : undefined,
    onStateChange(state) {
      if (userId && state) {
        snapshotRef.current = { userId, state: toInitialState(state) };
      }
    },
  };
}
