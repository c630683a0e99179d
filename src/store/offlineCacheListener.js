import { createListenerMiddleware, isAnyOf, isPending } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import { filesApi } from '../api/filesApi';
import { meApi } from '../api/meApi';
import { selectQueries } from './queryCache';
import { userIdentified } from './sessionSlice';

// Searches, look-ups, files, previews, and the lab's forms, which must not start from outdated values.
const TRANSIENT_ENDPOINT_PATTERN =
  /^(search|lookUp|getLab(?!Order$))|(File|Sheet|Grid|Preview)$/;

const selectProfileQuery = meApi.endpoints.getProfile.select();
const selectUserId = state => selectProfileQuery(state).data?.id;

function isPersistable({ endpointName, originalArgs }) {
  const isSearch = typeof originalArgs === 'object' && originalArgs?.search;
  return !TRANSIENT_ENDPOINT_PATTERN.test(endpointName) && !isSearch;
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
    predicate: action => isPending(action) && action.meta.arg?.type === 'query',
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

  startListening({
    matcher: isAnyOf(
      filesApi.endpoints.getFile.matchFulfilled,
      filesApi.endpoints.downloadFile.matchFulfilled,
    ),
    effect: ({ payload }) => offlineCache.trackFile(payload.path),
  });

  return middleware;
}
