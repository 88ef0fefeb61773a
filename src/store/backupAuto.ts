import type { Thunk } from '.';
import { t } from '../i18n';
import { MINUTE_MS } from '../utils/days';
import { messageOf, Refusal } from '../utils/refusal';
import { sendBackup, type MayReplace } from './backup';
import { selectAutoBackupIsDue } from './backupDue';
import { asJob, backupTime, type Job } from './backupJob';
import { updateSettings } from './settings';
import { backupChanged } from './slices/backup';

/** Keeps a full cloud from costing a whole bundle at each opening. */
const REST_AFTER_WASTED_WORK_MS = 60 * MINUTE_MS;

/** Asks nothing and never rejects: a failure is kept for Settings to show. */
export const backUpIfDue =
  (): Thunk =>
  async (dispatch, getState, { clock }) => {
    if (!selectAutoBackupIsDue(getState())) return;
    const leaveAlone: MayReplace = async madeAt => {
      throw new Refusal(
        t('backup.problems.notOurs', { when: dispatch(backupTime(madeAt)) }),
      );
    };
    let retryAt = 0;
    const work = async (job: Job) => {
      try {
        await job.connect({ mayAsk: false });
        await dispatch(sendBackup(job, leaveAlone));
      } finally {
        if (getState().backup.progress?.step === 'uploading') {
          retryAt = clock.now() + REST_AFTER_WASTED_WORK_MS;
        }
      }
    };
    try {
      await dispatch(asJob('backUp', work));
    } catch (error) {
      const reason = messageOf(error);
      dispatch(backupChanged({ autoFailure: { reason, retryAt } }));
    }
  };

/** Turning it on signs in now, since the backups themselves never will. */
export const setAutoBackup =
  (autoBackup: boolean): Thunk =>
  async dispatch => {
    if (autoBackup)
      await dispatch(asJob('connect', job => job.connect({ mayAsk: true })));
    await dispatch(updateSettings({ autoBackup }));
    await dispatch(backUpIfDue());
  };

export const dismissBackupHint =
  (): Thunk =>
  (dispatch, _, { clock }) =>
    dispatch(updateSettings({ backupHintDismissedAt: clock.now() }));
