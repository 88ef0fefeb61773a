import type { Thunk } from '.';
import { checkRoom } from '../backup/problems';
import type { Workshop } from '../backup/workshop';
import { t } from '../i18n';
import type { Instant } from '../types/time';
import { localTime } from '../utils/days';
import { newId } from '../utils/ids';
import { quietly } from '../utils/promises';
import { Refusal } from '../utils/refusal';
import { selectFormat } from './selectors';
import { backupChanged, type JobName } from './slices/backup';

export interface Job extends Workshop {
  connect(options: { mayAsk: boolean }): Promise<void>;
  /** Hides the progress, since the job now waits for the user. */
  pause(): void;
}

/** Runs a backup or a restore, alone and in a temporary folder of its own. */
export const asJob =
  <Result>(
    name: JobName,
    work: (job: Job) => Promise<Result>,
  ): Thunk<Promise<Result>> =>
  async (
    dispatch,
    getState,
    { cloud, db, files, outings, photoFolder, scratch },
  ) => {
    if (getState().backup.job) throw new Refusal(t('backup.problems.busy'));
    dispatch(backupChanged({ job: name }));

    const begin: Job['begin'] = step => {
      let shown = -1;
      const show = (share: number) => {
        const percent = Math.floor(share * 100);
        if (percent !== shown)
          dispatch(backupChanged({ progress: { step, percent } }));
        shown = percent;
      };
      show(0);
      return show;
    };
    const connect: Job['connect'] = options => {
      begin('connecting');
      return options.mayAsk
        ? outings
            .during(() => cloud.connect(options))
            .finally(outings.expectNoMore)
        : cloud.connect(options);
    };
    const pause = () => dispatch(backupChanged({ progress: null }));

    let folder: string | undefined;
    try {
      folder = await scratch.pathFor(newId());
      await files.makeFolder(folder);
      return await work({
        db,
        files,
        photoFolder,
        folder,
        begin,
        connect,
        pause,
      });
    } catch (error) {
      if (error instanceof Refusal && !error.cause) throw error;
      // Each library words a full disk in its own way, so the disk is asked.
      const lack = await checkRoom(files, 0).catch((found: unknown) => found);
      throw lack instanceof Refusal ? lack : error;
    } finally {
      if (folder) await quietly(files.remove(folder));
      dispatch(backupChanged({ job: null, progress: null }));
    }
  };

/** When a backup was made, in the user's words. */
export const backupTime =
  (at: Instant): Thunk<string> =>
  (_, getState, { clock }) =>
    selectFormat(getState()).dayAndTime(localTime(at, clock.zone));
