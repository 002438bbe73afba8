/** One SQLite connection: expo-sqlite in the app, better-sqlite3 under Node. */
export interface SqliteDriver {
  /** Runs one statement and returns its rows as arrays of column values. */
  query(sql: string, params?: unknown[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface SqliteService {
  openDriver(fileName: string): Promise<SqliteDriver>;
  deleteDatabase(fileName: string): Promise<void>;
}
