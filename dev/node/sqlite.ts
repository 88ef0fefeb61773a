import { setImmediate as nextTurn } from 'node:timers/promises';
import Database from 'better-sqlite3';
import type { SqlConnection, SqlValue } from '../../src/types/sql';

/** iOS binds text up to its first NUL and, like better-sqlite3, each number as REAL. */
const asOnIos = (value: SqlValue) =>
  typeof value === 'string' && value.includes('\0')
    ? value.slice(0, value.indexOf('\0'))
    : value;

/** A phone answers from another thread, so other work runs between two statements. */
const later = async <Result>(work: () => Result) => {
  await nextTurn();
  try {
    return work();
  } catch (cause) {
    // expo-sqlite's errors have a message but no SQLite code.
    throw new Error((cause as Error).message);
  }
};

export const openNodeSqlite = (path: string): SqlConnection => {
  const db = new Database(path, { timeout: 0 });
  // expo-sqlite starts with them off.
  db.pragma('foreign_keys = OFF');

  return {
    exec: script =>
      later(() => {
        db.exec(script);
      }),
    run: (statement, params = []) =>
      later(() => db.prepare(statement).run(params.map(asOnIos)).changes),
    all: <Row>(query: string, params: SqlValue[] = []) =>
      later(() => {
        const statement = db.prepare<unknown[], Row>(query);
        if (statement.reader) return statement.all(params.map(asOnIos));
        statement.run(params.map(asOnIos));
        return [];
      }),
    close: () =>
      later(() => {
        db.close();
      }),
  };
};
