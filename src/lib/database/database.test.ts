import {createNodeSqlite} from '../../../dev/testing/nodeSqlite';
import {createTemporaryDirectory} from '../../../dev/testing/temporaryFiles';
import {openDatabase} from './database';
import {migrateDatabase, NewerDatabaseError} from './migrate';
import {entries} from './schema/journal';
import {storedValues} from './schema/storedValues';
import {readStoredValue, writeStoredValue} from './storedValue';

const counter = {key: 'counter', defaultValue: 0};
const firstMigration = ['create table notes (text)', "insert into notes values ('kept')"];

let driver;
beforeEach(async () => {
  driver = await createNodeSqlite(createTemporaryDirectory()).openDriver('test.db');
});

test('applies only the migrations that are new', async () => {
  await migrateDatabase(driver, [firstMigration]);
  await migrateDatabase(driver, [firstMigration, ["insert into notes values ('added')"]]);
  expect(await driver.query('select text from notes')).toEqual([['kept'], ['added']]);
});

test('leaves the data and version intact when a migration fails', async () => {
  await expect(
    migrateDatabase(driver, [firstMigration, ['delete from notes', 'not sql']]),
  ).rejects.toMatchObject({code: 'SQLITE_ERROR'});
  expect(await driver.query('select text, user_version from notes, pragma_user_version')).toEqual([
    ['kept', 1],
  ]);
});

test('refuses a database from a newer version', async () => {
  await migrateDatabase(driver, [firstMigration]);
  await expect(migrateDatabase(driver, [])).rejects.toBeInstanceOf(NewerDatabaseError);
});

test('serializes concurrent transactions', async () => {
  const database = await openDatabase(driver);
  const incrementCounter = () =>
    database.write(async (db) =>
      writeStoredValue(db, counter, (await readStoredValue(db, counter)) + 1),
    );
  await Promise.all(Array.from({length: 20}, incrementCounter));
  expect(await database.read((db) => readStoredValue(db, counter))).toBe(20);
});

test('rolls back a transaction that throws', async () => {
  const database = await openDatabase(driver);
  const write = database.write(async (db) => {
    await writeStoredValue(db, counter, 1);
    throw new Error('disk full');
  });
  await expect(write).rejects.toThrow('disk full');
  expect(await database.read((db) => readStoredValue(db, counter))).toBe(0);
});

test('tells subscribers which tables a commit wrote', async () => {
  const database = await openDatabase(driver);
  const notifications = [];
  database.subscribe((wasWritten) => notifications.push([storedValues, entries].map(wasWritten)));
  await database.write((db) => writeStoredValue(db, counter, 1));
  expect(notifications).toEqual([[true, false]]);
});
