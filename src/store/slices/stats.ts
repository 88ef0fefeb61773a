import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Stats, StatsSpan } from '../../rules/stats';
import type { DayRange } from '../../types/time';

type ShownStats = Stats & { span: StatsSpan; period: DayRange };

export const statsSlice = createSlice({
  name: 'stats',
  initialState: null as ShownStats | null,
  reducers: {
    statsLoaded: (_, { payload }: PayloadAction<ShownStats>) => payload,
  },
});

export const { statsLoaded } = statsSlice.actions;
