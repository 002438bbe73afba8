import type {SqliteDriver} from './sqliteDriver';
import {runInTransaction} from './transaction';

export class NewerDatabaseError extends Error {}

/** Applies each pending migration in its own transaction. `user_version` counts those applied. */
export async function migrateDatabase(driver: SqliteDriver, migrations: string[][]): Promise<void> {
  const [versionRow] = await driver.query('pragma user_version');
  const appliedCount = Number(versionRow?.[0]);
  if (appliedCount > migrations.length) {
    throw new NewerDatabaseError(
      `user_version ${appliedCount} exceeds the migration count ${migrations.length}`,
    );
  }

  for (const [index, statements] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runInTransaction(driver, async () => {
      for (const statement of statements) await driver.query(statement);
      await driver.query(`pragma user_version = ${index + 1}`);
    });
  }
}
