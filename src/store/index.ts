import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services';
import { createContext, type Context } from './context';
import { appSlice } from './slices/app';
import { backupSlice } from './slices/backup';
import { cardsSlice } from './slices/cards';
import { clockSlice } from './slices/clock';
import { listsSlice } from './slices/lists';
import { settingsSlice } from './slices/settings';
import { statsSlice } from './slices/stats';

const reducer = combineSlices(
  appSlice,
  backupSlice,
  cardsSlice,
  clockSlice,
  listsSlice,
  settingsSlice,
  statsSlice,
);

export const createStore = (services: Services) =>
  configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: createContext(services) },
        // Both walk the whole state after every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

export type Store = ReturnType<typeof createStore>;
export type State = ReturnType<typeof reducer>;
export type Thunk<Result = Promise<void>> = ThunkAction<
  Result,
  State,
  Context,
  UnknownAction
>;
