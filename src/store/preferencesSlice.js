import { createSlice } from '@reduxjs/toolkit';

/** Settings of the device, which outlive a session. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { theme: 'system' },
  reducers: {
    /** @param {{ payload: 'system' | 'light' | 'dark' }} action */
    themeSelected(state, action) {
      state.theme = action.payload;
    },
  },
  selectors: {
    selectThemePreference: state => state.theme,
  },
});

export const { themeSelected } = preferencesSlice.actions;
export const { selectThemePreference } = preferencesSlice.selectors;
