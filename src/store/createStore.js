import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { rememberEnhancer, rememberReducer } from 'redux-remember';

import { createApiClient } from '../api/apiClient';
import { baseApi } from '../api/baseApi';
import { createBusinessMiddleware } from './businessListener';
import { farmScopeSlice } from './farmScopeSlice';
import { networkSlice } from './networkSlice';
import { orderDraftSlice } from './orderDraftSlice';
import { preferencesSlice } from './preferencesSlice';
import { createSessionMiddleware } from './sessionListener';
import { selectToken, sessionSlice } from './sessionSlice';

const PERSISTED_SLICES = [
  farmScopeSlice.reducerPath,
  preferencesSlice.reducerPath,
];

const rootReducer = combineSlices(
  baseApi,
  farmScopeSlice,
  networkSlice,
  orderDraftSlice,
  preferencesSlice,
  sessionSlice,
);

/**
 * Thunks and endpoints receive `services` and `apiClient` as their extra argument.
 *
 * @param {import('../context/ServicesContext').Services} services
 */
export function createStore(services) {
  const apiClient = createApiClient({
    apiUrl: services.config.apiUrl,
    getToken: () => selectToken(store.getState()),
  });

  const store = configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, apiClient } },
        // Both development checks traverse the whole query cache on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        createSessionMiddleware(services),
        createBusinessMiddleware(services),
        baseApi.middleware,
      ),
    // Prepended, so that its rehydration action passes through the middleware.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers().prepend(
        rememberEnhancer(services.keyValueStore, PERSISTED_SLICES),
      ),
  });

  return store;
}
