import type { Thunk } from '.';
import { BadBundle, checkLimit, checkRoom, damaged } from '../backup/problems';
import { unpackBundle } from '../backup/unpack';
import { readCounts, type Counts } from '../database/snapshot';
import { t } from '../i18n';
import type { CloudCopy } from '../services/cloudBackup';
import type { InstallState } from '../types/settings';
import type { Instant } from '../types/time';
import { quietly } from '../utils/promises';
import { Refusal } from '../utils/refusal';
import { replaceAllData } from './allData';
import { asJob, type Job } from './backupJob';
import { backupChanged } from './slices/backup';

export interface RestorePreview {
  madeAt: Instant;
  inBackup: Counts;
  onPhone: Counts;
  missingPhotos: number;
}

export interface RestoreQuestions {
  /** Asked once the whole bundle has passed its checks. */
  mayRestore(preview: RestorePreview): Promise<boolean>;
  /** Asked when the newest backup is damaged. */
  mayUseEarlier(madeAt: Instant): Promise<boolean>;
}

const restoreBundle =
  (
    job: Job,
    path: string,
    { mayRestore }: RestoreQuestions,
    installState: Partial<InstallState> = {},
  ): Thunk<Promise<boolean>> =>
  (dispatch, _, { db, photoFolder }) =>
    // Until the commit, the new photos are files without rows. After it, the old ones are.
    photoFolder.hold(async () => {
      const { madeAt, counts, missingPhotos, preferences, insertRows } =
        await unpackBundle(job, path);
      const onPhone = await db.read(readCounts);
      job.pause();
      if (
        !(await mayRestore({
          madeAt,
          inBackup: counts,
          onPhone,
          missingPhotos,
        }))
      ) {
        await photoFolder.sweep();
        return false;
      }
      const onProgress = job.begin('restoring');
      await dispatch(
        replaceAllData(
          sql => insertRows(sql, onProgress),
          old => ({ ...old, ...preferences, ...installState }),
        ),
      );
      dispatch(backupChanged({ autoFailure: null }));
      return true;
    });

/** Resolves to false if the user backs out. */
export const restoreFromCloud =
  (questions: RestoreQuestions): Thunk<Promise<boolean>> =>
  (dispatch, _, { cloud, files }) =>
    dispatch(
      asJob('restore', async job => {
        await job.connect({ mayAsk: true });
        const copies = await cloud.list();
        if (copies.length === 0)
          throw new Refusal(t('backup.problems.noBackup'));

        const restore = async (copy: CloudCopy) => {
          const path = `${job.folder}/bundle.tar`;
          await files.remove(path);
          checkLimit('bytes', copy.bytes);
          // Once as it comes, and once unpacked.
          await checkRoom(files, 2 * copy.bytes);
          await cloud.download(copy, path, job.begin('downloading'));
          const knownBackups = copies.map(({ madeAt }) => madeAt);
          return dispatch(
            restoreBundle(job, path, questions, {
              knownBackups,
              lastBackupAt: copy.madeAt,
            }),
          );
        };

        for (const copy of copies) {
          if (
            copy !== copies[0] &&
            !(await questions.mayUseEarlier(copy.madeAt))
          )
            return false;
          try {
            return await restore(copy);
          } catch (error) {
            if (!(error instanceof BadBundle)) throw error;
            job.pause();
          }
        }
        throw damaged();
      }),
    );

/** Resolves to false if the user backs out. */
export const restoreFromFile =
  (questions: RestoreQuestions): Thunk<Promise<boolean>> =>
  (dispatch, _, { files, outings, sharing }) =>
    dispatch(
      asJob('restoreFile', async job => {
        const picked = await outings.during(sharing.pickFile);
        if (!picked) return false;
        // In the job's folder it is removed even if the app is killed.
        const path = `${job.folder}/bundle.tar`;
        await files
          .move(picked, path)
          .finally(() => quietly(files.remove(picked)));
        return dispatch(restoreBundle(job, path, questions));
      }),
    );
