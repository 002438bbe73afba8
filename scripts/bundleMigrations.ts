import {readMigrationFiles} from 'drizzle-orm/migrator';
import {writeFileSync} from 'node:fs';

// Metro cannot import .sql files, so the app reads drizzle-kit's migrations from one JSON array.
const MIGRATIONS_DIRECTORY = 'src/lib/database/migrations';
const migrations = readMigrationFiles({migrationsFolder: MIGRATIONS_DIRECTORY}).map(({sql}) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync(
  `${MIGRATIONS_DIRECTORY}/statements.json`,
  `${JSON.stringify(migrations, null, 2)}\n`,
);
