import BetterSqlite from 'better-sqlite3';
import {rm} from 'node:fs/promises';
import path from 'node:path';
import type {SqliteService} from '@/lib/database/sqliteDriver';

export function createNodeSqlite(directory: string): SqliteService {
  return {
    async openDriver(fileName) {
      const connection = new BetterSqlite(path.join(directory, fileName));
      return {
        async query(sql, params = []) {
          const statement = connection.prepare(sql);
          if (statement.reader) return statement.raw().all(params) as unknown[][];
          statement.run(params);
          return [];
        },
        close: async () => void connection.close(),
      };
    },
    deleteDatabase: (fileName) => rm(path.join(directory, fileName)),
  };
}
