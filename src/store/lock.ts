import type { Thunk } from '.';
import { t } from '../i18n';
import { Refusal } from '../utils/refusal';
import { updateSettings } from './settings';
import { appChanged } from './slices/app';

/** A phone that cannot check its owner lets them in, so that nobody is ever locked out. */
const isOwner =
  (): Thunk<Promise<boolean>> =>
  async (_, __, { deviceLock, outings }) => {
    const result = await outings.during(() =>
      deviceLock.unlock(t('lock.prompt'), t('common.cancel')),
    );
    outings.expectNoMore();
    return result !== 'refused';
  };

export const unlock = (): Thunk => async dispatch => {
  if (await dispatch(isOwner())) dispatch(appChanged({ locked: false }));
};

/** Returns whether the app is now locked. */
export const lockIfOn = (): Thunk<boolean> => (dispatch, getState) => {
  const locked = getState().settings.appLock;
  dispatch(appChanged({ locked }));
  return locked;
};

export const setAppLock =
  (appLock: boolean): Thunk =>
  async (dispatch, _, { deviceLock }) => {
    if (appLock && !(await deviceLock.canLock()))
      throw new Refusal(t('lock.needsPasscode'));
    if (await dispatch(isOwner())) await dispatch(updateSettings({ appLock }));
  };
