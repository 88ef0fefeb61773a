import type { Sql } from '../types/sql';

// Settings live outside the database. Those that must change together with the
// rows are committed here first, and copied over afterwards or at the next start.

export const clearPendingSettings = (sql: Sql) =>
  sql.exec('DELETE FROM pendingSettings');

export const setPendingSettings = async (sql: Sql, json: string) => {
  await clearPendingSettings(sql);
  await sql.run('INSERT INTO pendingSettings VALUES (?)', [json]);
};

export const readPendingSettings = async (sql: Sql) => {
  const [pending] = await sql.all<{ json: string }>(
    'SELECT json FROM pendingSettings',
  );
  return pending?.json ?? null;
};
