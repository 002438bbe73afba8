import type {ReactElement} from 'react';
import {ErrorState} from './ui/EmptyState';
import {Screen, ScreenScrollView} from './ui/Screen';
import {ScreenHeader} from './ui/ScreenHeader';
import {SkeletonCards} from './ui/Skeleton';

interface PendingScreenProps {
  title: string;
  query: {isError: boolean; refetch: () => unknown};
}

/** Stands for a screen whose header needs data that is still loading, or failed to load. */
export function PendingScreen({title, query}: PendingScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader navigation="back" title={title} isCompact />
      <ScreenScrollView>
        {query.isError ? <ErrorState onRetry={query.refetch} /> : <SkeletonCards count={2} />}
      </ScreenScrollView>
    </Screen>
  );
}
