import type {SqliteDriver} from './sqliteDriver';

export async function runInTransaction<Result>(
  driver: SqliteDriver,
  task: () => Promise<Result>,
): Promise<Result> {
  await driver.query('begin immediate');
  try {
    const result = await task();
    await driver.query('commit');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    await driver.query('rollback').catch(() => undefined);
    throw error;
  }
}
