export type SqlValue = string | number | null;

/** One SQLite connection. Parameters are positional: `?`, never `?1` or `:name`. */
export interface Sql {
  /** Runs one or more statements that take no parameters. */
  exec(script: string): Promise<void>;
  /** Runs one statement and resolves to the number of rows that it changed. */
  run(statement: string, params?: SqlValue[]): Promise<number>;
  all<Row>(query: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends Sql {
  close(): Promise<void>;
}
