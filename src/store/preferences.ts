import type { Thunk } from '.';
import type { Preferences } from '../types/settings';
import { syncReminders } from './reminders';
import { updateSettings } from './settings';

export const setPreferences =
  (changes: Partial<Preferences>): Thunk =>
  async dispatch => {
    await dispatch(updateSettings(changes));
    const mayAsk = Boolean(changes.smartReminders || changes.expiryAlerts);
    await dispatch(syncReminders({ mayAsk }));
  };
