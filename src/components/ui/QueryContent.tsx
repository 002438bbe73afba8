import type {ReactElement, ReactNode} from 'react';
import {ErrorState} from './EmptyState';
import {SkeletonCards} from './Skeleton';

interface QueryContentProps<Data> {
  query: {data: Data | undefined; isError: boolean; refetch: () => unknown};
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton, an error with Retry, or the query's data. */
export function QueryContent<Data>({query, children}: QueryContentProps<Data>): ReactElement {
  if (query.data !== undefined) return <>{children(query.data)}</>;
  return query.isError ? <ErrorState onRetry={() => query.refetch()} /> : <SkeletonCards />;
}
