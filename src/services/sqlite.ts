import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../types/sql';

export type OpenSqlite = () => Promise<SqlConnection>;

export const openExpoSqlite: OpenSqlite = async () => {
  const db = await openDatabaseAsync('stampwell.db');
  return {
    exec: script => db.execAsync(script),
    run: async (statement, params = []) =>
      (await db.runAsync(statement, params)).changes,
    all: (query, params = []) => db.getAllAsync(query, params),
    close: () => db.closeAsync(),
  };
};
