import type {EntryKind, EntryStatus} from '@hitherto/domain/entries/entryTypes';
import {SHARE_AUDIENCES} from '@hitherto/domain/teams/sharedEntry';
import {
  and,
  collection,
  doc,
  type DocumentReference,
  type Firestore,
  or,
  orderBy,
  type Query,
  query,
  where,
} from 'firebase/firestore';

export interface FeedFilter {
  kind?: EntryKind;
  status?: EntryStatus;
}

interface FeedScope extends FeedFilter {
  teamId: string;
  uid: string;
  isLeader: boolean;
}

/** Rules do not filter, so the query names exactly the shares that `uid` can read. */
export function createFeedQuery(firestore: Firestore, scope: FeedScope): Query {
  const {teamId, uid, isLeader, kind, status} = scope;
  return query(
    collection(firestore, 'sharedEntries'),
    and(
      where('teamId', '==', teamId),
      isLeader
        ? where('audience', 'in', SHARE_AUDIENCES)
        : or(where('audience', '==', 'team'), where('sharedBy', '==', uid)),
      ...(kind ? [where('snapshot.kind', '==', kind)] : []),
      ...(status ? [where('snapshot.status', '==', status)] : []),
    ),
    orderBy('activityAt', 'desc'),
  );
}

export function createOwnSharesQuery(firestore: Firestore, uid: string): Query {
  return query(collection(firestore, 'sharedEntries'), where('sharedBy', '==', uid));
}

export function createShareChildrenQuery(
  firestore: Firestore,
  shareId: string,
  collectionId: 'followUps' | 'comments' | 'prayers',
): Query {
  return query(collection(firestore, 'sharedEntries', shareId, collectionId), orderBy('createdAt'));
}

export function createTeamsQuery(firestore: Firestore, uid: string): Query {
  return query(collection(firestore, 'teams'), where('memberIds', 'array-contains', uid));
}

export function createReportsQuery(firestore: Firestore, teamId: string): Query {
  return query(collection(firestore, 'teams', teamId, 'reports'), orderBy('createdAt'));
}

export function createRemovedMembersQuery(firestore: Firestore, teamId: string): Query {
  return collection(firestore, 'teams', teamId, 'removedMembers');
}

export function createBlockedUsersQuery(firestore: Firestore, uid: string): Query {
  return collection(firestore, 'users', uid, 'blockedUsers');
}

export function getInviteRef(firestore: Firestore, teamId: string): DocumentReference {
  return doc(firestore, 'teams', teamId, 'private', 'invite');
}

export function getShareRef(firestore: Firestore, shareId: string): DocumentReference {
  return doc(firestore, 'sharedEntries', shareId);
}

export function getCommentRef(
  firestore: Firestore,
  shareId: string,
  commentId: string,
): DocumentReference {
  return doc(firestore, 'sharedEntries', shareId, 'comments', commentId);
}
