import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Step } from '../../backup/workshop';
import type { Instant } from '../../types/time';
import { settingsChanged } from './settings';

export type JobName =
  'backUp' | 'restore' | 'connect' | 'saveFile' | 'restoreFile' | 'disconnect';

interface BackupState {
  /** Only one runs at a time. */
  job: JobName | null;
  /** Null while the job waits for the user. */
  progress: { step: Step; percent: number } | null;
  autoFailure: { reason: string; retryAt: Instant } | null;
}

const initialState: BackupState = {
  job: null,
  progress: null,
  autoFailure: null,
};

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupChanged: (
      state,
      { payload }: PayloadAction<Partial<BackupState>>,
    ) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(settingsChanged, (state, { payload }) => {
      if (!payload.autoBackup) state.autoFailure = null;
    }),
});

export const { backupChanged } = backupSlice.actions;
