import { SCHEMA_VERSION } from '../database/schema';
import {
  readCounts,
  readJsonChunks,
  readPhotoFiles,
  readStoredBytes,
} from '../database/snapshot';
import { TABLES } from '../database/tables';
import { t } from '../i18n';
import type { Preferences } from '../types/settings';
import type { Instant } from '../types/time';
import { Refusal } from '../utils/refusal';
import { gzip } from './gzip';
import {
  CHUNK_BYTES,
  FORMAT,
  MANIFEST,
  photoName,
  rowsName,
  SEAL,
  sealOf,
  SETTINGS,
  type Entry,
  type Manifest,
} from './manifest';
import { openBundle } from './openBundle';
import { BadBundle, checkRoom } from './problems';
import { createTarWriter } from './tar';
import type { Workshop } from './workshop';

/** An entry to be, and the file that it is made from. */
interface Source {
  name: string;
  path: string;
}

/** Holds the database only while its rows are copied out. The slow gzip comes after. */
const takeSnapshot = (
  { db, files, folder, photoFolder }: Workshop,
  preferences: Preferences,
) =>
  db.read(async sql => {
    const counts = await readCounts(sql);
    if (counts.cards === 0) throw new Refusal(t('backup.problems.noCards'));
    const { rowBytes, photoBytes } = await readStoredBytes(sql);
    await checkRoom(files, 2 * rowBytes + photoBytes);

    const texts: Source[] = [];
    const keep = (name: string, json: string) => {
      const path = `${folder}/${texts.length}.json`;
      texts.push({ name, path });
      return files.writeText(path, json);
    };
    await keep(SETTINGS, JSON.stringify(preferences));
    for (const table of TABLES) {
      await readJsonChunks(sql, table, CHUNK_BYTES, json =>
        keep(rowsName(table, texts.length), json),
      );
    }
    const photos = (await readPhotoFiles(sql)).map((photo): Source => ({
      name: photoName(photo),
      path: photoFolder.locate(photo.path),
    }));
    return { counts, texts, photos };
  });

const write = async (
  shop: Workshop,
  preferences: Preferences,
  madeAt: Instant,
) => {
  const { files, folder } = shop;
  const onProgress = shop.begin('packing');
  const { counts, texts, photos } = await takeSnapshot(shop, preferences);
  const expected = texts.length + photos.length;
  let steps = 0;
  const advance = () => onProgress(++steps / (2 * expected));

  const parts: (Entry & Source)[] = [];
  const describe = async ({ name, path }: Source, size: number) => {
    parts.push({ name, path, size, sha256: await files.sha256(path) });
    advance();
  };
  for (const { name, path } of texts) {
    const gzipped = gzip(await files.readBytes(path));
    await files.appendBytes(`${path}.gz`, gzipped);
    await describe({ name, path: `${path}.gz` }, gzipped.length);
  }
  for (const photo of photos) {
    const size = await files.size(photo.path);
    if (size) await describe(photo, size);
  }

  const path = `${folder}/bundle.tar`;
  const tar = createTarWriter(files, path, Math.floor(madeAt / 1000));
  const addAscii = async (name: string, text: string) => {
    await files.writeText(`${folder}/${name}`, text);
    await tar.add({ name, size: text.length }, `${folder}/${name}`);
  };
  const manifest: Manifest = {
    format: FORMAT,
    schemaVersion: SCHEMA_VERSION,
    madeAt,
    counts,
    entries: parts.map(({ name, size, sha256 }) => ({ name, size, sha256 })),
  };
  await addAscii(MANIFEST, JSON.stringify(manifest));
  await addAscii(SEAL, sealOf(await files.sha256(`${folder}/${MANIFEST}`)));
  for (const part of parts) {
    await tar.add(part, part.path);
    advance();
  }
  return {
    path,
    madeAt,
    bytes: await tar.end(),
    missingPhotos: expected - parts.length,
  };
};

const verify = async ({ files, folder, begin }: Workshop, path: string) => {
  try {
    const { manifest, extractAll, end } = await openBundle(
      files,
      path,
      folder,
      begin('checking'),
    );
    await extractAll(manifest.entries, (_, lane) => `${folder}/entry-${lane}`);
    await end();
  } catch (error) {
    throw error instanceof BadBundle
      ? new Refusal(t('backup.problems.unverified'))
      : error;
  }
};

/** Writes all data to a bundle in the workshop's folder, then reads each byte of it back. */
export const packBundle = async (
  shop: Workshop,
  preferences: Preferences,
  madeAt: Instant,
) => {
  // The hold keeps the files of photos that the user deletes meanwhile.
  const bundle = await shop.photoFolder.hold(() =>
    write(shop, preferences, madeAt),
  );
  await verify(shop, bundle.path);
  return bundle;
};
