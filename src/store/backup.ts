import type { Thunk } from '.';
import { packBundle } from '../backup/pack';
import { t } from '../i18n';
import { preferencesFrom } from '../rules/settings';
import type { Instant } from '../types/time';
import { nowOn } from '../utils/days';
import { Refusal } from '../utils/refusal';
import { selectHasCards } from './backupDue';
import { asJob, type Job } from './backupJob';
import { updateSettings } from './settings';
import { backupChanged } from './slices/backup';

/** Asked about a cloud backup that this install neither wrote nor restored. */
export type MayReplace = (madeAt: Instant) => Promise<boolean>;

export interface BackupResult {
  missingPhotos: number;
}

const pack =
  (job: Job): Thunk<ReturnType<typeof packBundle>> =>
  (_, getState, { clock }) =>
    packBundle(job, preferencesFrom(getState().settings), clock.now());

/** Resolves to when each cloud backup was made, or to null if they must stay. */
const replaceableBackups =
  (
    job: Job,
    mayReplace: MayReplace,
    agreed: Instant[] = [],
  ): Thunk<Promise<Instant[] | null>> =>
  async (_, getState, { cloud }) => {
    const times = (await cloud.list()).map(({ madeAt }) => madeAt);
    const known = [...getState().settings.knownBackups, ...agreed];
    const strange = times.find(time => !known.includes(time));
    if (strange === undefined) return times;
    job.pause();
    return (await mayReplace(strange)) ? times : null;
  };

/** For a job that has connected. */
export const sendBackup =
  (job: Job, mayReplace: MayReplace): Thunk<Promise<BackupResult | null>> =>
  async (dispatch, getState, { cloud, inTurn }) => {
    // Waits for a "Delete all data" that is under way.
    const settledState = () => inTurn.settings(getState);
    const checkHasCards = async () => {
      if (!selectHasCards(await settledState()))
        throw new Refusal(t('backup.problems.noCards'));
    };
    await checkHasCards();
    let replaceable = await dispatch(replaceableBackups(job, mayReplace));
    if (!replaceable) return null;
    const { missingPhotos, ...bundle } = await dispatch(pack(job));

    // Another phone may have backed up in the meantime.
    if ((await cloud.lastModified()) !== (replaceable[0] ?? null)) {
      replaceable = await dispatch(
        replaceableBackups(job, mayReplace, replaceable),
      );
      if (!replaceable) return null;
    }
    // Or the user may have deleted all data.
    await checkHasCards();

    // Noted first, so that a sudden stop cannot leave this install a stranger to its own backup.
    await dispatch(
      updateSettings({ knownBackups: [bundle.madeAt, ...replaceable] }),
    );
    await cloud.upload(bundle, job.begin('uploading'));
    // It is no longer known if all data was deleted during the upload.
    if ((await settledState()).settings.knownBackups.includes(bundle.madeAt)) {
      await dispatch(updateSettings({ lastBackupAt: bundle.madeAt }));
    }
    dispatch(backupChanged({ autoFailure: null }));
    return { missingPhotos };
  };

/** Resolves to null if the user keeps the cloud's backup instead. */
export const backUpNow =
  (mayReplace: MayReplace): Thunk<Promise<BackupResult | null>> =>
  dispatch =>
    dispatch(
      asJob('backUp', async job => {
        await job.connect({ mayAsk: true });
        return dispatch(sendBackup(job, mayReplace));
      }),
    );

export const saveBackupFile =
  (): Thunk<Promise<BackupResult>> =>
  (dispatch, _, { clock, files, outings, scratch, sharing }) =>
    dispatch(
      asJob('saveFile', async job => {
        // Outside the job's folder, since the receiving app may read it later.
        const shared = await scratch.pathFor(
          `Stampwell-${nowOn(clock).today}.tar`,
        );
        await files.remove(shared);
        const { path, missingPhotos } = await dispatch(pack(job));
        await files.move(path, shared);
        job.pause();
        await outings.during(() => sharing.shareFile(shared, 'tar'));
        return { missingPhotos };
      }),
    );
