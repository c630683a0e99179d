import { createListenerMiddleware, isPending } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import { selectProfile } from '../api/meApi';
import { selectQueries } from './queryCache';
import { SAVED_ENDPOINT_NAMES } from './savedEndpoints';
import { userIdentified } from './sessionSlice';

const selectUserId = state => selectProfile(state)?.id;

function isPersistable({ endpointName, originalArgs }) {
  const isSearch = typeof originalArgs === 'object' && originalArgs?.search;
  return SAVED_ENDPOINT_NAMES.has(endpointName) && !isSearch;
}

/** Saves each response, and gives a query its saved data while its request runs. */
export function createOfflineCacheMiddleware(offlineCache) {
  const { middleware, startListening } = createListenerMiddleware();

  startListening({
    predicate: (_action, state, previousState) =>
      selectQueries(state) !== selectQueries(previousState),
    effect(_action, { dispatch, getOriginalState, getState }) {
      const previousQueries = selectQueries(getOriginalState());
      const userId = selectUserId(getState());
      if (userId && userId !== selectUserId(getOriginalState())) {
        offlineCache.setUser(userId);
        dispatch(userIdentified(userId));
      }
      for (const [key, query] of Object.entries(selectQueries(getState()))) {
        const hasNewData =
          query.data !== undefined && query.data !== previousQueries[key]?.data;
        if (hasNewData && isPersistable(query)) {
          offlineCache.saveData(key, query.data);
        }
      }
    },
  });

  startListening({
    predicate: action =>
      isPending(action) &&
      action.meta.arg?.type === 'query' &&
      isPersistable(action.meta.arg),
    effect({ meta }, { dispatch, getState }) {
      const { endpointName, originalArgs: arg, queryCacheKey } = meta.arg;
      if (selectQueries(getState())[queryCacheKey]?.data !== undefined) {
        return;
      }
      const value = offlineCache.getData(queryCacheKey);
      if (value !== undefined) {
        dispatch(
          baseApi.util.upsertQueryEntries([{ endpointName, arg, value }], {
            keepRequestState: true,
          }),
        );
      }
    },
  });

  return middleware;
}
