import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';
import {
  MANIFEST,
  SEAL,
  sealOf,
  tableIn,
  type Manifest,
} from '../../src/backup/manifest';
import { createTarWriter } from '../../src/backup/tar';
import { COLUMNS, TABLES, type Table } from '../../src/database/tables';
import { preferencesFrom } from '../../src/rules/settings';
import { backUpNow, saveBackupFile } from '../../src/store/backup';
import { discardPicked } from '../../src/store/photos';
import {
  restoreFromCloud,
  restoreFromFile,
  type RestoreQuestions,
} from '../../src/store/restore';
import { startApp, type App } from '../support/app';
import { addCard, book, choosePhotos, logVisit } from '../support/builders';

export const UNAVAILABLE = 'Cloud not available — signed out or offline';

export const yes = async () => true;
export const no = async () => false;
export const AGREE: RestoreQuestions = { mayRestore: yes, mayUseEarlier: yes };

export const sha256 = (bytes: Uint8Array) =>
  createHash('sha256').update(bytes).digest('hex');

/** A card with a booking, and a visit with one photo. */
export const addSomeData = async (app: App, storeName = 'Juniper Nail Bar') => {
  const cardId = await addCard(app, { storeName });
  const photos = await choosePhotos(app);
  await logVisit(app, cardId, { photos });
  await app.run(discardPicked(photos));
  await book(app, cardId);
  return { cardId };
};

export const startWithData = async () => {
  const app = await startApp();
  return Object.assign(app, await addSomeData(app));
};

/** Another phone of the same user. */
export const startBeside = async (other: App) => {
  const app = await startApp();
  app.device.controls.cloud.set({
    folder: other.device.controls.cloud.get().folder,
  });
  app.device.controls.clock.set(other.now().at);
  return app;
};

/** A minute after whatever came before. */
export const backUp = (
  app: App,
  mayReplace: Parameters<typeof backUpNow>[0] = no,
) => {
  app.device.controls.clock.advance(60_000);
  return app.run(backUpNow(mayReplace));
};

export const restore = (app: App, answers?: Partial<RestoreQuestions>) =>
  app.run(restoreFromCloud({ ...AGREE, ...answers }));

export const saveFile = async (app: App) => {
  await app.run(saveBackupFile());
  return app.device.controls.sharing.files.at(-1)!.path;
};

export const restoreFile = (
  app: App,
  path: string,
  answers?: Partial<RestoreQuestions>,
) => {
  app.device.controls.sharing.willPick(path);
  return app.run(restoreFromFile({ ...AGREE, ...answers }));
};

/** All that a backup carries. A photo's hash takes the place of its path. */
export const dataOf = async (app: App) => {
  const { files } = app.device.controls;
  const rows: Record<string, object[]> = {};
  for (const table of TABLES) rows[table] = await app.rows(table);
  rows.photos = await Promise.all(
    (await app.rows('photos')).map(async photo => ({
      ...photo,
      path: await files
        .sha256(`${files.documentsDir}/${photo.path}`)
        .catch(() => 'missing'),
    })),
  );
  const photoFiles = (await files.list(`${files.documentsDir}/photos`)).length;
  return {
    rows,
    photoFiles,
    preferences: preferencesFrom(app.state().settings),
  };
};

export const scratchFiles = ({ device }: App) =>
  device.controls.files.list(`${device.controls.files.cacheDir}/scratch`);

/** Their paths, the newest first. */
export const cloudFiles = async ({ device }: App) => {
  const { folder } = device.controls.cloud.get();
  return (await device.controls.files.list(folder))
    .sort()
    .reverse()
    .map(name => `${folder}/${name}`);
};

export const flipBit = (bytes: Uint8Array, bit: number) => {
  const copy = Buffer.from(bytes);
  // eslint-disable-next-line no-bitwise
  copy[bit >> 3]! ^= 1 << (bit & 7);
  return copy;
};

export const damage = (path: string) =>
  writeFileSync(path, flipBit(readFileSync(path), statSync(path).size * 4));

/** Takes a bundle apart with the system's tar, so that it can be changed and sealed again. */
export const takeApart = (app: App, bundle: string) => {
  const folder = mkdtempSync(`${app.device.folder}/parts-`);
  execFileSync('tar', ['-xmf', bundle, '-C', folder]);
  const read = (name: string): Buffer => readFileSync(`${folder}/${name}`);
  const manifest: Manifest = JSON.parse(String(read(MANIFEST)));
  const entries = manifest.entries.map(({ name }) => ({
    name,
    bytes: read(name),
  }));

  const editRows = (
    table: Table,
    edit: (rows: Record<string, unknown>[]) => unknown,
  ) => {
    const entry = entries.find(({ name }) => tableIn(name) === table)!;
    const lists: unknown[][] = JSON.parse(String(gunzipSync(entry.bytes)));
    const rows = lists.map(values =>
      Object.fromEntries(
        COLUMNS[table].map((column, index) => [column, values[index]]),
      ),
    );
    edit(rows);
    manifest.counts[table] += rows.length - lists.length;
    entry.bytes = gzipSync(JSON.stringify(rows.map(Object.values)));
  };

  const seal = async () => {
    const path = `${folder}/sealed.tar`;
    manifest.entries = entries.map(({ name, bytes }) => ({
      name,
      size: bytes.length,
      sha256: sha256(bytes),
    }));
    const json = Buffer.from(JSON.stringify(manifest));
    const head = [
      { name: MANIFEST, bytes: json },
      { name: SEAL, bytes: Buffer.from(sealOf(sha256(json))) },
    ];
    const tar = createTarWriter(app.device.controls.files, path, 0);
    for (const { name, bytes } of [...head, ...entries]) {
      writeFileSync(`${folder}/part`, bytes);
      await tar.add({ name, size: bytes.length }, `${folder}/part`);
    }
    await tar.end();
    return path;
  };
  return { folder, manifest, entries, editRows, seal };
};

export type Parts = ReturnType<typeof takeApart>;
