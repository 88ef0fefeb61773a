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

  return {
    bytes,
    manifest: parseManifest(await readText(files, manifestCopy)),
    extract: async (entry: Entry, to: string) => {
      await tar.extract(entry, to);
      if ((await files.sha256(to)) !== entry.sha256) throw damaged();
      onProgress(tar.shareRead());
    },
    end: tar.end,
  };
};
