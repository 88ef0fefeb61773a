import { once } from '../utils/promises';
import type { Files } from './files';

/** A folder for temporary files. What one run of the app leaves there, the next removes. */
export const createScratch = (files: Files) => {
  const folder = `${files.cacheDir}/scratch`;
  const empty = () => files.remove(folder);
  const dropLeftovers = once(empty);
  return {
    empty,
    dropLeftovers,
    /** A path whose folder exists. */
    pathFor: async (name: string) => {
      await dropLeftovers();
      await files.makeFolder(folder);
      return `${folder}/${name}`;
    },
  };
};
