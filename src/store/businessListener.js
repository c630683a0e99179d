import { createListenerMiddleware } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import { farmsApi } from '../api/farmsApi';

const selectFarmsQuery = farmsApi.endpoints.listFarms.select();

function selectBusinessIds(state) {
  const farms = selectFarmsQuery(state).data?.items ?? [];
  return new Set(farms.map(farm => farm.businessId));
}

/** Deletes the files and invalidates the cached data of a business that leaves the farm list. */
export function createBusinessMiddleware({ fileStorage }) {
  const { middleware, startListening } = createListenerMiddleware();

  startListening({
    matcher: farmsApi.endpoints.listFarms.matchFulfilled,
    async effect(_action, { dispatch, getOriginalState, getState }) {
      const businessIds = selectBusinessIds(getState());
      const removedIds = [...selectBusinessIds(getOriginalState())].filter(
        id => !businessIds.has(id),
      );
      if (removedIds.length > 0) {
        dispatch(
          baseApi.util.invalidateTags(['Order', 'Report', 'Notification']),
        );
        await Promise.all(removedIds.map(id => fileStorage.deletePath(id)));
      }
    },
  });

  return middleware;
}
