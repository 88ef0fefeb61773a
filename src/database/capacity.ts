import { LIMITS } from '../config/limits';
import { t } from '../i18n';
import type { Sql } from '../types/sql';
import { Refusal } from '../utils/refusal';
import { COLUMNS, TABLES, type Table } from './tables';

const tally = (table: Table, sign: '+' | '-', row: 'NEW' | 'OLD') => {
  const values = COLUMNS[table].map(column => `${row}.${column}`);
  const photos = `, photoCount = photoCount ${sign} 1,
    photoBytes = photoBytes ${sign} ${row}.bytes`;
  // A row's size is what it takes in a backup: a JSON array and a comma.
  return `UPDATE stored SET rowCount = rowCount ${sign} 1,
    rowBytes = rowBytes ${sign} (octet_length(json_array(${values})) + 1)
    ${table === 'photos' ? photos : ''};`;
};

/** Keeps `stored` in step with the tables, so that checking the limits never scans them. */
export const tallyTriggers = () =>
  TABLES.flatMap(table => {
    const [add, remove] = [tally(table, '+', 'NEW'), tally(table, '-', 'OLD')];
    return Object.entries({
      INSERT: add,
      DELETE: remove,
      UPDATE: remove + add,
    }).map(
      ([event, body]) => `DROP TRIGGER IF EXISTS ${table}_${event};
        CREATE TRIGGER ${table}_${event} AFTER ${event} ON ${table} BEGIN ${body} END;`,
    );
  }).join('\n');

const CAPACITY = [
  { measure: 'rowCount', most: LIMITS.rows, unit: 1 },
  { measure: 'rowBytes', most: LIMITS.storedRowBytes, unit: 1024 * 1024 },
  { measure: 'photoCount', most: LIMITS.photos, unit: 1 },
  { measure: 'photoBytes', most: LIMITS.storedPhotoBytes, unit: 1_000_000 },
] as const;

type Stored = Record<(typeof CAPACITY)[number]['measure'], number>;

/** Refuses to hold more than a backup could restore, counting what is about to be added. */
export const checkCapacity = async (sql: Sql, added: Partial<Stored> = {}) => {
  const [stored] = await sql.all<Stored>('SELECT * FROM stored');
  for (const { measure, most, unit } of CAPACITY) {
    if (stored && stored[measure] + (added[measure] ?? 0) > most) {
      throw new Refusal(t(`full.${measure}`, { most: most / unit }));
    }
  }
};
