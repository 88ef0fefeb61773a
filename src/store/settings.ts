import type { Thunk } from '.';
import {
  clearPendingSettings,
  readPendingSettings,
} from '../database/pendingSettings';
import { eraseDeletedRows } from '../database/tables';
import { speak } from '../i18n';
import { languageFor } from '../i18n/locale';
import { parseSettings, settingsFrom } from '../rules/settings';
import type { Settings } from '../types/settings';
import { quietly } from '../utils/promises';
import { appChanged } from './slices/app';
import { settingsChanged } from './slices/settings';

/** Puts the settings into effect, together with the phone's own. */
export const applySettings =
  (settings: Settings): Thunk<void> =>
  (dispatch, _, { phone, deviceLock }) => {
    const locale = phone.locale();
    speak(languageFor(settings.language, locale.languageTags));
    phone.setColorScheme(settings.theme);
    quietly(deviceLock.hideInSwitcher(settings.appLock));
    dispatch(appChanged({ locale }));
    dispatch(settingsChanged(settings));
  };

/** Does what is left after all data was replaced. The pending settings mark it as not yet done. */
export const finishReplacing =
  (): Thunk =>
  async (_, __, { settingsStorage, db }) => {
    const pending = await db.read(readPendingSettings);
    if (pending === null) return;
    await settingsStorage.write(pending);
    await quietly(db.read(eraseDeletedRows));
    await db.write(clearPendingSettings);
  };

export const loadSettings =
  (): Thunk =>
  async (dispatch, _, { settingsStorage, db }) => {
    // Applied at once, so that even a database that will not open is reported in the user's language.
    const applyStored = async () =>
      dispatch(applySettings(parseSettings(await settingsStorage.read())));
    const applied = applyStored();
    const [pending] = await Promise.all([
      db.read(readPendingSettings).finally(() => applied),
      applied,
    ]);
    if (pending === null) return;
    dispatch(applySettings(parseSettings(pending)));
    await quietly(dispatch(finishReplacing()));
  };

export const updateSettings =
  (changes: Partial<Settings>): Thunk =>
  (dispatch, getState, { inTurn, settingsStorage }) =>
    inTurn.settings(async () => {
      const settings = settingsFrom({ ...getState().settings, ...changes });
      await dispatch(finishReplacing());
      await settingsStorage.write(JSON.stringify(settings));
      dispatch(applySettings(settings));
    });

export const openSystemSettings =
  (): Thunk =>
  (_, __, { phone, outings }) =>
    outings.during(phone.openSettings);
