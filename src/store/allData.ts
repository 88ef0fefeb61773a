import type { Thunk } from '.';
import { readCardTotals } from '../database/cardTotals';
import { setPendingSettings } from '../database/pendingSettings';
import { deleteAllRows } from '../database/tables';
import { DEFAULT_SETTINGS } from '../rules/settings';
import type { Settings } from '../types/settings';
import type { Sql } from '../types/sql';
import { nowOn } from '../utils/days';
import { quietly } from '../utils/promises';
import { syncReminders } from './reminders';
import { applySettings, finishReplacing } from './settings';
import { cardsLoaded } from './slices/cards';

/**
 * Replaces every row and the settings in one transaction. Nothing after the
 * commit can reject: the next start finishes whatever was left undone.
 */
export const replaceAllData =
  (
    fill: (sql: Sql) => Promise<void>,
    newSettings: (old: Settings) => Settings,
  ): Thunk =>
  async (dispatch, getState, { db, clock, photoFolder, inTurn }) => {
    await inTurn.settings(async () => {
      const settings = newSettings(getState().settings);
      const replace = async (sql: Sql) => {
        await deleteAllRows(sql);
        await fill(sql);
        await setPendingSettings(sql, JSON.stringify(settings));
        return readCardTotals(sql, nowOn(clock));
      };
      await db.write(replace, cards => {
        dispatch(cardsLoaded(cards));
        dispatch(applySettings(settings));
      });
      await quietly(dispatch(finishReplacing()));
    });
    await photoFolder.sweep();
    await dispatch(syncReminders({ mayAsk: true }));
  };

/** Makes the install new again. The cloud's backups stay where they are. */
export const deleteAllData =
  (): Thunk =>
  async (dispatch, _, { cloud, scratch }) => {
    await dispatch(
      replaceAllData(
        async () => {},
        () => DEFAULT_SETTINGS,
      ),
    );
    await quietly(scratch.empty());
    const signOut = async () => {
      if (await cloud.canDisconnect()) await cloud.disconnect();
    };
    await quietly(signOut());
  };
