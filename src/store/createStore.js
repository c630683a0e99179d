import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { rememberEnhancer, rememberReducer } from 'redux-remember';

import { createApiClient } from '../api/apiClient';
import { baseApi } from '../api/baseApi';
import { createAccessMiddleware } from './accessListener';
import { farmScopeSlice } from './farmScopeSlice';
import { networkSlice } from './networkSlice';
import { OfflineCache } from './OfflineCache';
import { createOfflineCacheMiddleware } from './offlineCacheListener';
import { orderDraftSlice } from './orderDraftSlice';
import { preferencesSlice } from './preferencesSlice';
import { queryCacheReducer } from './queryCache';
import { createSessionMiddleware } from './sessionListener';
import { selectToken, sessionSlice } from './sessionSlice';
import { createStorageDriver, storageStatusSlice } from './storageStatusSlice';

/** Increment its version when the shape of a persisted slice changes. */
const STORAGE_KEY_PREFIX = 'state:v1:';

const PERSISTED_SLICES = [
  farmScopeSlice.reducerPath,
  orderDraftSlice.reducerPath,
  preferencesSlice.reducerPath,
];

const rootReducer = combineSlices(
  { [baseApi.reducerPath]: queryCacheReducer },
  farmScopeSlice,
  networkSlice,
  orderDraftSlice,
  preferencesSlice,
  sessionSlice,
  storageStatusSlice,
);

/**
 * Thunks and endpoints receive `services`, `apiClient` and `offlineCache` as their extra argument.
 *
 * @param {import('../context/ServicesContext').Services} services
 */
export function createStore(services) {
  const apiClient = createApiClient({
    apiUrl: services.config.apiUrl,
    getToken: () => selectToken(store.getState()),
  });

  const offlineCache = new OfflineCache(services);

  const store = configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, apiClient, offlineCache } },
        // Both development checks traverse the whole query cache on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        createSessionMiddleware(services.tokenStore, offlineCache),
        createAccessMiddleware(offlineCache),
        createOfflineCacheMiddleware(offlineCache),
        baseApi.middleware,
      ),
    // Prepended, so that its rehydration action passes through the middleware.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers().prepend(
        rememberEnhancer(
          createStorageDriver(services.keyValueStore, () => store),
          PERSISTED_SLICES,
          { prefix: STORAGE_KEY_PREFIX },
        ),
      ),
  });

  return store;
}
