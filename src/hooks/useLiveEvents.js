import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { subscribeToLiveEvents } from '../api/liveEvents';
import { selectToken } from '../store/sessionSlice';
import { useIsOffline } from './useIsOffline';

/** Receives live events while there is a session and a network. */
export function useLiveEvents() {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const isOffline = useIsOffline();

  useEffect(
    () =>
      token && !isOffline ? dispatch(subscribeToLiveEvents(token)) : undefined,
    [dispatch, isOffline, token],
  );
}
