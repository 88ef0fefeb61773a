import type { Sql } from '../types/sql';
import type { Day } from '../types/time';
import { COLUMNS, TABLES, type Table } from './tables';

export type Counts = Record<Table, number>;

export const readCounts = async (sql: Sql) => {
  const columns = TABLES.map(
    table => `(SELECT count(*) FROM ${table}) AS ${table}`,
  );
  return (await sql.all(`SELECT ${columns}`))[0] as Counts;
};

const ROWS_PER_READ = 500;

/**
 * Hands over a table in the order in which it was written, as JSON arrays of
 * rows that `insertJsonRows` takes. None is longer than `mostBytes`.
 */
export const readJsonChunks = async (
  sql: Sql,
  table: Table,
  mostBytes: number,
  take: (json: string) => Promise<void>,
) => {
  const row = `json_array(${COLUMNS[table]})`;
  const query = `SELECT rowid AS place, ${row} AS json, octet_length(${row}) + 1 AS size
    FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_READ}`;
  let chunk: string[] = [];
  let bytes = 0;
  const handOver = async () => {
    if (chunk.length > 0) await take(`[${chunk}]`);
    [chunk, bytes] = [[], 0];
  };

  for (let after = 0; ;) {
    const page = await sql.all<{ place: number; json: string; size: number }>(
      query,
      [after],
    );
    for (const { place, json, size } of page) {
      if (bytes + size >= mostBytes) await handOver();
      chunk.push(json);
      bytes += size;
      after = place;
    }
    if (page.length < ROWS_PER_READ) return handOver();
  }
};

/** Each photo's file, with the day of its visit. */
export const readPhotoFiles = (sql: Sql) =>
  sql.all<{ id: string; path: string; day: Day }>(
    `SELECT photos.id, path, day FROM photos JOIN visits ON visits.id = visitId
      ORDER BY photos.rowid`,
  );

export const readStoredBytes = async (sql: Sql) => {
  const [stored] = await sql.all<{ rowBytes: number; photoBytes: number }>(
    'SELECT rowBytes, photoBytes FROM stored',
  );
  return stored ?? { rowBytes: 0, photoBytes: 0 };
};
