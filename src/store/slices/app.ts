import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { PhoneLocale } from '../../types/settings';
import { cardsChanged, cardsLoaded } from './cards';

interface AppState {
  ready: boolean;
  /** Why the app could not start. */
  problem: { message: string; cause: string | null } | null;
  locked: boolean;
  locale: PhoneLocale;
  /** Null until the phone has been asked. */
  notificationsAllowed: boolean | null;
  /** Rises whenever stored data may have changed. The screen in view then reads again. */
  revision: number;
}

const initialState: AppState = {
  ready: false,
  problem: null,
  locked: false,
  locale: { languageTags: ['en'], currency: null, uses24HourClock: false },
  notificationsAllowed: null,
  revision: 0,
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    appChanged: (state, { payload }: PayloadAction<Partial<AppState>>) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(cardsLoaded, cardsChanged), state => {
      state.revision++;
    }),
});

export const { appChanged } = appSlice.actions;
