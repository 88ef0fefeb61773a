import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Now } from '../../types/time';

type ClockState = Pick<Now, 'at' | 'today'>;

const initialState: ClockState = { at: 0, today: '1970-01-01' };

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockMoved: (_, { payload }: PayloadAction<ClockState>) => payload,
  },
});

export const { clockMoved } = clockSlice.actions;
