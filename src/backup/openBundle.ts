import type { OnProgress } from '../services/cloudBackup';
import type { Files } from '../services/files';
import {
  MANIFEST,
  MOST_MANIFEST_BYTES,
  parseManifest,
  SEAL,
  sealOf,
  type Entry,
} from './manifest';
import { checkLimit, damaged, foreign } from './problems';
import { openTar } from './tar';

const LANES = 8;

export const readText = async (files: Files, path: string) =>
  new TextDecoder().decode(await files.readBytes(path));

/** Checks the manifest. The caller then extracts each of its entries in turn, and calls `end`. */
export const openBundle = async (
  files: Files,
  path: string,
  workFolder: string,
  onProgress: OnProgress,
) => {
  const bytes = (await files.size(path)) ?? 0;
  checkLimit('bytes', bytes);
  const tar = await openTar(files, path, bytes, workFolder);
  if (tar?.first.name !== MANIFEST) throw foreign();
  if (!(tar.first.size > 0 && tar.first.size <= MOST_MANIFEST_BYTES))
    throw damaged();

  const [manifestCopy, sealCopy] = [
    `${workFolder}/manifest`,
    `${workFolder}/seal`,
  ];
  await tar.extract(tar.first, manifestCopy);
  const seal = sealOf(await files.sha256(manifestCopy));
  await tar.extract({ name: SEAL, size: seal.length }, sealCopy);
  if ((await readText(files, sealCopy)) !== seal) throw damaged();

  const extract = async (entry: Entry, to: string, lane?: number) => {
    await tar.extract(entry, to, lane);
    if ((await files.sha256(to)) !== entry.sha256) throw damaged();
    onProgress(tar.shareRead());
  };

  return {
    bytes,
    manifest: parseManifest(await readText(files, manifestCopy)),
    extract,
    /** A few at a time, since each mostly waits for the disk. No two in one lane overlap. */
    extractAll: async (
      entries: Entry[],
      pathFor: (entry: Entry, lane: number) => string,
    ) => {
      for (let done = 0; done < entries.length; done += LANES) {
        const batch = entries
          .slice(done, done + LANES)
          .map(async (entry, lane) =>
            extract(entry, pathFor(entry, lane), lane),
          );
        // After a failure, nothing may still be writing when the files are swept.
        await Promise.allSettled(batch);
        await Promise.all(batch);
      }
    },
    end: tar.end,
  };
};
