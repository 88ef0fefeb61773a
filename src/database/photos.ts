import type { Photo } from '../types/records';
import type { Sql } from '../types/sql';
import { LISTED } from './tables';

/** In the order in which they were added. */
export const readPhotos = (sql: Sql, visitIds: string[]) =>
  sql.all<Photo>(
    `SELECT * FROM photos WHERE visitId IN ${LISTED} ORDER BY rowid`,
    [JSON.stringify(visitIds)],
  );

export const deleteOtherPhotos = (
  sql: Sql,
  visitId: string,
  keptIds: string[],
) =>
  sql.run(`DELETE FROM photos WHERE visitId = ? AND id NOT IN ${LISTED}`, [
    visitId,
    JSON.stringify(keptIds),
  ]);

/** Those of the paths that no photo has. */
export const readUnusedPaths = async (sql: Sql, paths: string[]) => {
  const rows = await sql.all<{ value: string }>(
    `SELECT value FROM json_each(?) WHERE value NOT IN (SELECT path FROM photos)`,
    [JSON.stringify(paths)],
  );
  return rows.map(({ value }) => value);
};
