import { z } from 'zod';
import { SCHEMA_VERSION } from '../database/schema';
import { TABLES, type Table } from '../database/tables';
import { t } from '../i18n';
import type { Day } from '../types/time';
import { sumOf } from '../utils/math';
import { Refusal } from '../utils/refusal';
import { checkLimit, damaged, foreign, orDamaged } from './problems';
import { instant } from './rowSchemas';

export const FORMAT = 'stampwell-backup';

// Every version starts with these two, so that a newer bundle is told from a damaged one.
export const MANIFEST = 'stampwell.json';
export const SEAL = 'stampwell.json.sha256';

export const SETTINGS = 'settings.json.gz';

/** As `sha256sum` writes it. */
export const sealOf = (sha256: string) => `${sha256}  ${MANIFEST}\n`;

/** Holds the longest row four times over, and gzips within a few frames. */
export const CHUNK_BYTES = 32 * 1024;

/** Gzip adds a little to what it cannot shrink. */
export const MOST_GZIPPED_BYTES = CHUNK_BYTES + 1024;

/** A stored byte that is not valid UTF-8 is written as three. */
export const MOST_INFLATED_BYTES = 3 * CHUNK_BYTES;

export const MOST_MANIFEST_BYTES = 2_000_000;

export const rowsName = (table: Table, serial: number) =>
  `rows/${String(serial).padStart(4, '0')}-${table}.json.gz`;

export const photoName = ({ day, id }: { day: Day; id: string }) =>
  `photos/${day}_${id}.jpg`;

// A name only says what an entry is. It is never used as a path.

export const tableIn = (name: string) => {
  const named = /^rows\/\d{4}-(\w+)\.json\.gz$/.exec(name)?.[1];
  return TABLES.find(table => table === named);
};

export const photoIdIn = (name: string) =>
  /^photos\/[\d-]{10}_([\w-]+)\.jpg$/.exec(name)?.[1];

const anyVersion = z.object({
  format: z.literal(FORMAT),
  schemaVersion: z.int().min(1),
});

const thisVersion = anyVersion.extend({
  madeAt: instant,
  counts: z.record(z.enum(TABLES), z.int().min(0)),
  entries: z.array(
    z.object({
      name: z.string().max(100),
      size: z.int().min(0),
      sha256: z.string(),
    }),
  ),
});

export type Manifest = z.infer<typeof thisVersion>;
export type Entry = Manifest['entries'][number];

export const parseManifest = (json: string): Manifest => {
  const parsed: unknown = orDamaged(() => JSON.parse(json));
  const version = anyVersion.safeParse(parsed).data?.schemaVersion;
  if (!version) throw foreign();
  if (version > SCHEMA_VERSION) throw new Refusal(t('backup.problems.newer'));

  const manifest = orDamaged(() => thisVersion.parse(parsed));
  const { counts, entries } = manifest;
  checkLimit(
    'rows',
    sumOf(TABLES, table => counts[table]),
  );
  checkLimit('photos', counts.photos);
  if (new Set(entries.map(({ name }) => name)).size < entries.length)
    throw damaged();
  return manifest;
};
