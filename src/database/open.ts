import pLimit from 'p-limit';
import type { Sql, SqlConnection } from '../types/sql';
import { quietly } from '../utils/promises';
import { checkCapacity, tallyTriggers } from './capacity';
import { MIGRATIONS, SCHEMA_VERSION } from './schema';

/** A later release has written the database, so this one leaves it alone. */
export class NewerDatabase extends Error {}

type Work<Result> = (sql: Sql) => Promise<Result>;

/** Runs one piece of work at a time, so work must not wait on another call here. */
export interface Database {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** In one transaction. `committed` runs before any other work can see the change. */
  write<Result>(
    work: Work<Result>,
    committed?: (result: Result) => void,
  ): Promise<Result>;
}

const inTransaction = async <Result>(sql: Sql, work: () => Promise<Result>) => {
  try {
    await sql.exec('BEGIN IMMEDIATE');
    const result = await work();
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back already.
    await quietly(sql.exec('ROLLBACK'));
    throw error;
  }
};

const prepare = async (sql: Sql) => {
  const [header] = await sql.all<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const version = header?.user_version ?? 0;
  if (version > SCHEMA_VERSION) throw new NewerDatabase(`Version ${version}`);
  await sql.exec('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  // A ceiling, in KiB. With the default, a big import or restore rereads its indexes from disk.
  await sql.exec('PRAGMA cache_size = -65536');
  if (version === SCHEMA_VERSION) return;
  const steps = [
    ...MIGRATIONS.slice(version),
    tallyTriggers(),
    `PRAGMA user_version = ${SCHEMA_VERSION}`,
  ];
  await inTransaction(sql, () => sql.exec(steps.join('\n')));
};

export const openDatabase = async (
  connection: SqlConnection,
): Promise<Database> => {
  try {
    await prepare(connection);
  } catch (error) {
    await quietly(connection.close());
    throw error;
  }
  // On one connection, any statement would join whatever transaction is open.
  const inTurn = pLimit(1);
  return {
    read: work => inTurn(work, connection),
    write: (work, committed) =>
      inTurn(async () => {
        const result = await inTransaction(connection, async () => {
          const done = await work(connection);
          await checkCapacity(connection);
          return done;
        });
        committed?.(result);
        return result;
      }),
  };
};
