import {deleteDatabaseAsync, openDatabaseAsync, type SQLiteBindValue} from 'expo-sqlite';
import type {SqliteService} from './sqliteDriver';

export const expoSqlite: SqliteService = {
  async openDriver(fileName) {
    const connection = await openDatabaseAsync(fileName);
    return {
      async query(sql, params = []) {
        const statement = await connection.prepareAsync(sql);
        try {
          // Rows as objects would merge a join's columns of the same name.
          const result = await statement.executeForRawResultAsync(params as SQLiteBindValue[]);
          return (await result.getAllAsync()) as unknown[][];
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => connection.closeAsync(),
    };
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
