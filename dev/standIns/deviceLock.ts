import type { DeviceLock, UnlockResult } from '../../src/services/deviceLock';
import { createCell } from './cell';

export interface DeviceLockState {
  /** How each attempt ends. 'unavailable' is a phone without a passcode. */
  outcome: UnlockResult;
  attempts: number;
  hiddenInSwitcher: boolean;
}

export const createDeviceLockStandIn = () => {
  const state = createCell<DeviceLockState>({
    outcome: 'unlocked',
    attempts: 0,
    hiddenInSwitcher: false,
  });

  const service: DeviceLock = {
    canLock: async () => state.get().outcome !== 'unavailable',
    unlock: async () => {
      state.set({ attempts: state.get().attempts + 1 });
      return state.get().outcome;
    },
    hideInSwitcher: async hiddenInSwitcher => state.set({ hiddenInSwitcher }),
  };

  return { service, state };
};
