import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Instant } from '../../types/time';
import type { BookingView, TimelineEntry } from '../../types/views';

/** The pages of a long list that have been read so far. */
export interface LoadedList<Row> {
  rows: Row[];
  hasMore: boolean;
}

export type ListKey = 'upcoming' | 'past' | `timeline/${string}`;

export type RowOf<Key extends ListKey> = Key extends `timeline/${string}`
  ? TimelineEntry
  : BookingView;

/** With the state of the data, and the time, that it was read for. */
type AnyList = LoadedList<RowOf<ListKey>> & { revision: number; at: Instant };

export const listsSlice = createSlice({
  name: 'lists',
  initialState: {} as Partial<Record<ListKey, AnyList>>,
  reducers: {
    listLoaded: (
      state,
      { payload }: PayloadAction<{ key: ListKey; list: AnyList }>,
    ) => {
      state[payload.key] = Object.freeze(payload.list);
    },
    listClosed: (state, { payload }: PayloadAction<ListKey>) => {
      delete state[payload];
    },
  },
});

export const { listLoaded, listClosed } = listsSlice.actions;
