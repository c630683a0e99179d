import { createSlice } from '@reduxjs/toolkit';

/** The outcome of the last write of a persisted slice. */
export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: { hasWriteFailed: false },
  reducers: {
    writeFailed: () => ({ hasWriteFailed: true }),
    writeRecovered: () => ({ hasWriteFailed: false }),
  },
  selectors: {
    selectHasWriteFailed: state => state.hasWriteFailed,
  },
});

const { writeFailed, writeRecovered } = storageStatusSlice.actions;
export const { selectHasWriteFailed } = storageStatusSlice.selectors;

/** A redux-remember driver that records the outcome of its writes in the store. */
export function createStorageDriver(keyValueStore, getStore) {
  return {
    getItem: key => keyValueStore.getItem(key),
    async setItem(key, value) {
      const hasFailed = await keyValueStore.setItem(key, value).then(
        () => false,
        () => true,
      );
      const { dispatch, getState } = getStore();
      if (hasFailed !== selectHasWriteFailed(getState())) {
        dispatch(hasFailed ? writeFailed() : writeRecovered());
      }
    },
  };
}
