import type { Records } from '../types/records';
import type { Sql, SqlValue } from '../types/sql';

export type Table = keyof Records;

// prettier-ignore
/** Each table's columns. A table comes after those that it refers to. */
export const COLUMNS: { [Name in Table]: (keyof Records[Name] & string)[] } = {
  cards: [
    'id', 'storeName', 'serviceName', 'category', 'customCategory', 'kind',
    'currency', 'openedAt', 'expiresAt', 'memberNumber', 'note',
    'dismissedAfter', 'archivedAt', 'createdAt', 'updatedAt',
  ],
  topUps: [
    'id', 'cardId', 'day', 'paidAmount', 'addedUnits', 'bonusUnits',
    'termStart', 'termEnd', 'isOpening', 'note', 'createdAt',
  ],
  bookings: [
    'id', 'cardId', 'scheduledAt', 'specialist', 'reminderOffsetMin',
    'notificationId', 'note', 'outcome', 'source', 'createdAt',
  ],
  visits: [
    'id', 'cardId', 'visitedAt', 'utcOffsetMin', 'day', 'specialist',
    'usedUnits', 'rating', 'notes', 'bookingId', 'createdAt',
  ],
  photos: ['id', 'visitId', 'path', 'width', 'height', 'bytes', 'createdAt'],
  adjustments: [
    'id', 'cardId', 'reason', 'day', 'units', 'refundAmount', 'note',
    'bookingId', 'createdAt',
  ],
  pauses: ['id', 'cardId', 'firstDay', 'lastDay', 'movesExpiry', 'createdAt'],
};

export const TABLES = Object.keys(COLUMNS) as Table[];

/** Follows `IN`, and takes a JSON array as its one parameter. */
export const LISTED = '(SELECT value FROM json_each(?))';

/** Inserts rows given as JSON: an array of arrays, each in column order. */
export const insertJsonRows = (sql: Sql, table: Table, json: string) => {
  const columns: string[] = COLUMNS[table];
  const values = columns.map((_, index) => `value ->> ${index}`);
  return sql.run(
    `INSERT INTO ${table} (${columns}) SELECT ${values} FROM json_each(?)`,
    [json],
  );
};

const ROWS_PER_INSERT = 1000;

export const insertRows = async <Name extends Table>(
  sql: Sql,
  table: Name,
  rows: Records[Name][],
) => {
  const columns: (keyof Records[Name])[] = COLUMNS[table];
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const values = rows
      .slice(start, start + ROWS_PER_INSERT)
      .map(row => columns.map(column => row[column]));
    await insertJsonRows(sql, table, JSON.stringify(values));
  }
};

export const updateRow = <Name extends Table>(
  sql: Sql,
  table: Name,
  id: string,
  changes: Partial<Records[Name]>,
) => {
  const columns: (keyof Records[Name] & string)[] = COLUMNS[table];
  const changed = columns.filter(column => changes[column] !== undefined);
  return sql.run(
    `UPDATE ${table} SET ${changed.map(column => `${column} = ?`)} WHERE id = ?`,
    [...changed.map(column => changes[column] as SqlValue), id],
  );
};

export const deleteRow = (sql: Sql, table: Table, id: string) =>
  sql.run(`DELETE FROM ${table} WHERE id = ?`, [id]);

export const findRow = async <Name extends Table>(
  sql: Sql,
  table: Name,
  id: string,
) => {
  const [row] = await sql.all<Records[Name]>(
    `SELECT * FROM ${table} WHERE id = ?`,
    [id],
  );
  return row;
};

export const deleteAllRows = (sql: Sql) =>
  sql.exec(
    [...TABLES]
      .reverse()
      .map(table => `DELETE FROM ${table};`)
      .join(''),
  );

/** Deleted rows stay readable in the files until these are rewritten. Not for use in a transaction. */
export const eraseDeletedRows = (sql: Sql) =>
  sql.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
