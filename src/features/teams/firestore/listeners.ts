import {
  type DocumentReference,
  type DocumentSnapshot,
  onSnapshot,
  type Query,
  type Unsubscribe,
} from 'firebase/firestore';
import type {z} from 'zod';

/** Only what the server has confirmed reaches `onData`: an empty cached result proves nothing. */
export interface Observer<Data> {
  onData(data: Data): void;
  /** The SDK has given up waiting for the server. It keeps trying. */
  onUnreachable(): void;
  /** The listener has ended. */
  onError(error: Error): void;
}

export type WithId<Fields> = Fields & {id: string};

/** Leaves out a malformed document, so that one member's client cannot break another's screen. */
export function parseDocuments<Fields extends object>(
  documents: DocumentSnapshot[],
  schema: z.ZodType<Fields>,
): WithId<Fields>[] {
  return documents.flatMap((document) => {
    const result = schema.safeParse(document.data({serverTimestamps: 'estimate'}));
    return result.success ? [{...result.data, id: document.id}] : [];
  });
}

export function listenToQuery<Fields extends object>(
  query: Query,
  schema: z.ZodType<Fields>,
  observer: Observer<WithId<Fields>[]>,
): Unsubscribe {
  return onSnapshot(
    query,
    {includeMetadataChanges: true},
    ({docs, metadata}) => {
      if (!metadata.fromCache) observer.onData(parseDocuments(docs, schema));
      else if (docs.length === 0) observer.onUnreachable();
    },
    observer.onError,
  );
}

/** Reports null for a missing document. */
export function listenToDocument<Fields extends object>(
  reference: DocumentReference,
  schema: z.ZodType<Fields>,
  observer: Observer<WithId<Fields> | null>,
): Unsubscribe {
  return onSnapshot(
    reference,
    {includeMetadataChanges: true},
    (document) => {
      if (!document.metadata.fromCache)
        observer.onData(parseDocuments([document], schema)[0] ?? null);
      else if (!document.exists()) observer.onUnreachable();
    },
    observer.onError,
  );
}
