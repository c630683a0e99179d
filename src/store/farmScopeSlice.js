import { createSlice } from '@reduxjs/toolkit';

import { signedOut, userIdentified } from './sessionSlice';

/**
 * @typedef {object} FarmScope Also the query parameters of the lists that it filters.
 * @property {string | null} businessId Null selects all businesses.
 * @property {string | null} farmId Null selects all farms of `businessId`.
 */

/** @type {FarmScope} */
export const ALL_FARMS_SCOPE = { businessId: null, farmId: null };

export function isScopeFiltered({ businessId, farmId }) {
  return businessId !== null || farmId !== null;
}

export function isFarmInScope(farm, { businessId, farmId }) {
  return (
    (businessId === null || farm.businessId === businessId) &&
    (farmId === null || farm.id === farmId)
  );
}

/** The selection of the business and farm switcher, by user ID. */
export const farmScopeSlice = createSlice({
  name: 'farmScope',
  initialState: {},
  reducers: {
    farmScopeSelected(state, { payload: { userId, scope } }) {
      state[userId] = scope;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => ({}))
      .addCase(userIdentified, (state, { payload: userId }) =>
        userId in state ? { [userId]: state[userId] } : {},
      ),
  selectors: {
    selectFarmScope: (state, userId) => state[userId] ?? ALL_FARMS_SCOPE,
  },
});

export const { farmScopeSelected } = farmScopeSlice.actions;
export const { selectFarmScope } = farmScopeSlice.selectors;
