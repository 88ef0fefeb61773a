import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../../rules/settings';
import type { Settings } from '../../types/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (_, { payload }: PayloadAction<Settings>) => payload,
  },
});

export const { settingsChanged } = settingsSlice.actions;
