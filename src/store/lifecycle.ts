import type { Thunk } from '.';
import { NewerDatabase } from '../database/open';
import { t } from '../i18n';
import { quietly } from '../utils/promises';
import { backUpIfDue } from './backupAuto';
import { loadCards } from './clock';
import { lockIfOn, unlock } from './lock';
import { syncReminders } from './reminders';
import { applySettings, loadSettings } from './settings';
import { appChanged } from './slices/app';

/** What each opening of the app sets off, once the screen is drawn. */
const catchUp =
  (): Thunk =>
  async (dispatch, _, { phone }) => {
    await phone.afterPaint();
    await dispatch(syncReminders());
    quietly(dispatch(backUpIfDue()));
  };

const tidyFiles =
  (): Thunk =>
  async (_, __, { photoFolder, scratch }) => {
    await photoFolder.sweep();
    await scratch.dropLeftovers();
  };

const askForOwner = (): Thunk<void> => dispatch => {
  if (dispatch(lockIfOn())) quietly(dispatch(unlock()));
};

/** A failure is shown and can be tried again. Nothing is ever reset. */
export const start = (): Thunk => async dispatch => {
  try {
    await dispatch(loadSettings());
    await dispatch(loadCards());
  } catch (error) {
    const problem =
      error instanceof NewerDatabase
        ? { message: t('startup.newerData'), cause: null }
        : { message: t('startup.cannotOpen'), cause: String(error) };
    dispatch(appChanged({ problem }));
    return;
  }
  dispatch(askForOwner());
  dispatch(appChanged({ ready: true, problem: null }));
  quietly(dispatch(catchUp()).then(() => dispatch(tidyFiles())));
};

export const wentToBack =
  (): Thunk<void> =>
  (dispatch, _, { outings }) => {
    if (!outings.leave()) dispatch(lockIfOn());
  };

/** The day, the zone, the language and the permissions may all have changed. */
export const cameToFront =
  (): Thunk =>
  async (dispatch, getState, { outings }) => {
    const hadLeft = outings.comeBack();
    if (!getState().app.ready) return;
    if (hadLeft) dispatch(askForOwner());
    dispatch(applySettings(getState().settings));
    await dispatch(loadCards());
    await dispatch(catchUp());
  };
