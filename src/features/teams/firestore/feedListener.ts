import {FEED_PAGE_SIZE} from '@hitherto/domain/teams/limits';
import {
  endAt,
  limit,
  onSnapshot,
  type Query,
  query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
  startAfter,
  type Unsubscribe,
} from 'firebase/firestore';

export interface FeedState {
  documents: QueryDocumentSnapshot[];
  hasMore: boolean;
  /** When true, the server has not confirmed `documents`, and an empty list proves nothing. */
  isFromCache: boolean;
}

export interface FeedListener {
  loadMore(): void;
  unsubscribe(): void;
}

interface Page {
  query: Query;
  snapshot?: QuerySnapshot;
  unsubscribe?: Unsubscribe;
}

/**
 * Keeps one listener per page, so an unshare disappears from any page and reads grow linearly.
 * Only the last page has a limit. Earlier pages end at a cursor, so new shares leave no gap.
 */
export function listenToFeed(
  feedQuery: Query,
  onChange: (state: FeedState) => void,
  onError: (error: Error) => void,
): FeedListener {
  const pages: Page[] = [];

  function emitState(): void {
    const snapshots = pages.flatMap(({snapshot}) => snapshot ?? []);
    // A share that moves to the top is briefly on two pages.
    const documents = new Map(snapshots.flatMap(({docs}) => docs).map((item) => [item.id, item]));
    onChange({
      documents: [...documents.values()],
      hasMore: (pages.at(-1)?.snapshot?.size ?? FEED_PAGE_SIZE) === FEED_PAGE_SIZE,
      isFromCache: snapshots.some(({metadata}) => metadata.fromCache),
    });
  }

  function subscribe(page: Page, boundedQuery: Query): void {
    page.unsubscribe?.();
    const handleSnapshot = (snapshot: QuerySnapshot): void => {
      page.snapshot = snapshot;
      emitState();
    };
    page.unsubscribe = onSnapshot(
      boundedQuery,
      {includeMetadataChanges: true},
      handleSnapshot,
      onError,
    );
  }

  function appendPage(pageQuery: Query): void {
    const page = {query: pageQuery};
    pages.push(page);
    subscribe(page, query(pageQuery, limit(FEED_PAGE_SIZE)));
  }

  appendPage(feedQuery);
  return {
    loadMore() {
      const lastPage = pages.at(-1);
      const cursor = lastPage?.snapshot?.docs[FEED_PAGE_SIZE - 1];
      // A pending server timestamp cannot be a cursor.
      if (!lastPage || !cursor?.get('activityAt')) return;
      subscribe(lastPage, query(lastPage.query, endAt(cursor)));
      appendPage(query(feedQuery, startAfter(cursor)));
    },
    unsubscribe() {
      for (const page of pages) page.unsubscribe?.();
    },
  };
}
