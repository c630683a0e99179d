import { createAction, createNextState } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';

/** Its payload is a list of cache keys. The entries keep their status and subscribers. */
export const queryDataDeleted = createAction('queryCache/dataDeleted');

/** RTK Query's reducer, which has no action that deletes the data of a mounted query. */
export function queryCacheReducer(state, action) {
  if (!queryDataDeleted.match(action)) {
    return baseApi.reducer(state, action);
  }
  return createNextState(state, draft => {
    action.payload.forEach(cacheKey => delete draft.queries[cacheKey].data);
  });
}

export function selectQueries(state) {
  return state[baseApi.reducerPath].queries;
}

export function selectProvidedTags(state, cacheKey) {
  return state[baseApi.reducerPath].provided.keys[cacheKey] ?? [];
}
