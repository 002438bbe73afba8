import {QueryClient, type QueryFilters} from '@tanstack/react-query';
import type {Table} from 'drizzle-orm/table';
import type {Database} from './database/database';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {tables: Table[]};
  }
}

/** One client per account, so that no cached result crosses users. */
export function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    // Most queries read SQLite, which needs no network and goes stale only through a write.
    defaultOptions: {
      queries: {networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false},
    },
  });

  database.subscribe((wasWritten) => {
    const filters: QueryFilters = {predicate: ({meta}) => meta?.tables.some(wasWritten) ?? false};
    // Invalidation alone does not restart a first fetch, which may have read before this commit.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  });
  return queryClient;
}
