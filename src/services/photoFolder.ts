import type { Database } from '../database/open';
import { readUnusedPaths } from '../database/photos';
import { newId } from '../utils/ids';
import { quietly } from '../utils/promises';
import type { Files } from './files';

const FOLDER = 'photos';

/**
 * A photo's file is written before its row and removed after it, by a sweep.
 * So a sudden stop can leave a spare file, but never a row without one.
 */
export const createPhotoFolder = (files: Files, db: Database) => {
  const locate = (path: string) => `${files.documentsDir}/${path}`;
  let holds = 0;
  let sweepIsDue = false;
  let sweeping = Promise.resolve();

  const removeUnused = async () => {
    const names = await files.list(locate(FOLDER));
    if (names.length === 0) return;
    const paths = names.map(name => `${FOLDER}/${name}`);
    for (const path of await db.read(sql => readUnusedPaths(sql, paths))) {
      await quietly(files.remove(locate(path)));
    }
  };

  /** Removes the files that have no row: now, or when the last hold ends. Never rejects. */
  const sweep = async () => {
    sweepIsDue = holds > 0;
    if (!sweepIsDue) await (sweeping = quietly(sweeping.then(removeUnused)));
  };

  /** No file is removed while the work runs. If it fails, what it wrote is swept. */
  const hold = async <Result>(work: () => Promise<Result>) => {
    holds++;
    try {
      await sweeping;
      return await work();
    } catch (error) {
      sweepIsDue = true;
      throw error;
    } finally {
      holds--;
      if (sweepIsDue) await sweep();
    }
  };

  return {
    /** The absolute path of a stored one. */
    locate,
    create: () => files.makeFolder(locate(FOLDER)),
    newPath: () => `${FOLDER}/${newId()}.jpg`,
    sweep,
    hold,
  };
};

export type PhotoFolder = ReturnType<typeof createPhotoFolder>;
