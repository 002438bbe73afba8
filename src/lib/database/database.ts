import {Mutex} from 'async-mutex';
import {drizzle, type SqliteRemoteDatabase} from 'drizzle-orm/sqlite-proxy';
import {getTableName, type Table} from 'drizzle-orm/table';
import {migrateDatabase} from './migrate';
import migrations from './migrations/statements.json';
import type {SqliteDriver} from './sqliteDriver';
import {runInTransaction} from './transaction';

/** The query builder. It is valid only inside the `read` or `write` task that received it. */
export type Queries = SqliteRemoteDatabase;

/** Called after each commit. A table that changed only by a cascade does not count as written. */
type CommitListener = (wasWritten: (table: Table) => boolean) => void;

/** Tasks run one at a time, so a task must not call `read` or `write` itself. */
export interface Database {
  read<Result>(task: (db: Queries) => Promise<Result>): Promise<Result>;
  /** Runs `task` in a transaction. */
  write<Result>(task: (db: Queries) => Promise<Result>): Promise<Result>;
  subscribe(listener: CommitListener): () => void;
  close(): Promise<void>;
}

const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/;

export async function openDatabase(driver: SqliteDriver): Promise<Database> {
  await driver.query('pragma journal_mode = wal');
  // Foreign keys stay off while migrating: rebuilding a table would cascade its deletes.
  await driver.query('pragma foreign_keys = off');
  await migrateDatabase(driver, migrations);
  await driver.query('pragma foreign_keys = on');

  const mutex = new Mutex();
  const listeners = new Set<CommitListener>();
  let writtenTableNames = new Set<string>();

  const db = drizzle(async (sql, params, method) => {
    const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
    if (tableName) writtenTableNames.add(tableName);
    const rows = await driver.query(sql, params);
    return {rows: method === 'get' ? (rows[0] as unknown[]) : rows};
  });

  return {
    read: (task) => mutex.runExclusive(() => task(db)),
    write: (task) =>
      mutex.runExclusive(async () => {
        const tableNames = new Set<string>();
        writtenTableNames = tableNames;
        const result = await runInTransaction(driver, () => task(db));
        for (const listener of listeners) listener((table) => tableNames.has(getTableName(table)));
        return result;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => driver.close()),
  };
}
