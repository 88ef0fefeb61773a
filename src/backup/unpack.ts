import { z } from 'zod';
import { COLUMNS, insertJsonRows, type Table } from '../database/tables';
import { preferencesFrom } from '../rules/settings';
import type { OnProgress } from '../services/cloudBackup';
import type { Sql } from '../types/sql';
import { gunzip } from './gzip';
import {
  MOST_GZIPPED_BYTES,
  MOST_INFLATED_BYTES,
  photoIdIn,
  SETTINGS,
  tableIn,
  type Entry,
} from './manifest';
import { openBundle, readText } from './openBundle';
import { checkLimit, checkRoom, damaged, orDamaged } from './problems';
import { createRowChecker, type Values } from './rowChecker';
import type { Workshop } from './workshop';

const PATH = COLUMNS.photos.indexOf('path');
const BYTES = COLUMNS.photos.indexOf('bytes');

/** Gives each photo a path of this phone's making, and the size that its file really has. */
const createPhotoHomes = ({ photoFolder }: Workshop, entries: Entry[]) => {
  const sizes = new Map(
    entries.map(({ name, size }) => [photoIdIn(name), size]),
  );
  const vacant = new Map<string | undefined, string>();
  let bytes = 0;
  return {
    assign: (row: Values) => {
      const id = String(row[0]);
      vacant.set(id, (row[PATH] = photoFolder.newPath()));
      bytes += row[BYTES] = sizes.get(id) ?? Number(row[BYTES]);
      checkLimit('photoBytes', bytes);
    },
    /** Where an entry's file goes. */
    take: ({ name }: Entry) => {
      const id = photoIdIn(name);
      const path = vacant.get(id);
      if (!path) throw damaged();
      vacant.delete(id);
      return photoFolder.locate(path);
    },
    countVacant: () => vacant.size,
  };
};

/**
 * Checks all of a bundle and readies it, without touching the database. Its
 * photos go into the photo folder, so this runs within a hold on that.
 */
export const unpackBundle = async (shop: Workshop, path: string) => {
  const { files, folder } = shop;
  const { bytes, manifest, extract, extractAll, end } = await openBundle(
    files,
    path,
    folder,
    shop.begin('checking'),
  );
  await checkRoom(files, bytes);
  await shop.photoFolder.create();

  const inflate = async (entry: Entry) => {
    if (entry.size > MOST_GZIPPED_BYTES) throw damaged();
    await extract(entry, `${folder}/entry`);
    const gzipped = await files.readBytes(`${folder}/entry`);
    const json = orDamaged(() => gunzip(gzipped));
    if (json.length > MOST_INFLATED_BYTES) throw damaged();
    const value: unknown = orDamaged(() =>
      JSON.parse(new TextDecoder().decode(json)),
    );
    return { value, size: json.length };
  };

  const checker = createRowChecker();
  const homes = createPhotoHomes(shop, manifest.entries);
  const chunks: { table: Table; file: string }[] = [];
  let rowBytes = 0;
  const setRowsAside = async (table: Table, entry: Entry) => {
    const { value, size } = await inflate(entry);
    // The database counts a comma for each row, and no brackets.
    checkLimit('rowBytes', (rowBytes += size - 1));
    const rows = checker.check(table, value);
    if (table === 'photos') rows.forEach(homes.assign);
    const file = `${folder}/${chunks.length}.json`;
    await files.writeText(file, JSON.stringify(rows));
    chunks.push({ table, file });
  };

  const [settings, ...entries] = manifest.entries;
  if (settings?.name !== SETTINGS) throw damaged();
  const stored = await inflate(settings);
  const preferences = preferencesFrom(
    orDamaged(() => z.looseObject({}).parse(stored.value)),
  );
  for (const entry of entries) {
    const table = tableIn(entry.name);
    if (!table) break;
    await setRowsAside(table, entry);
  }
  checker.finish(manifest.counts);
  await extractAll(entries.slice(chunks.length), homes.take);
  await end();
  // With their indexes, and once more in the log.
  await checkRoom(files, 4 * rowBytes);

  return {
    madeAt: manifest.madeAt,
    counts: manifest.counts,
    missingPhotos: homes.countVacant(),
    preferences,
    insertRows: async (sql: Sql, onProgress: OnProgress) => {
      for (const [index, { table, file }] of chunks.entries()) {
        await insertJsonRows(sql, table, await readText(files, file));
        onProgress((index + 1) / chunks.length);
      }
    },
  };
};
