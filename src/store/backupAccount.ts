import type { Thunk } from '.';
import { t } from '../i18n';
import { asJob } from './backupJob';
import { updateSettings } from './settings';

export const cloudName =
  (): Thunk<string> =>
  (_, __, { cloud }) =>
    t(`backup.clouds.${cloud.provider}`);

export const canDisconnectCloud =
  (): Thunk<Promise<boolean>> =>
  (_, __, { cloud }) =>
    cloud.canDisconnect();

export const disconnectCloud =
  (): Thunk =>
  (dispatch, _, { cloud }) =>
    dispatch(
      asJob('disconnect', async () => {
        await cloud.disconnect();
        await dispatch(updateSettings({ autoBackup: false }));
      }),
    );
