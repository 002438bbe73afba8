import type {CollectionReference, DocumentReference, Query} from 'firebase-admin/firestore';
import {firestore} from '../lib/firestore';

export function getTeamRef(teamId: string): DocumentReference {
  return firestore.doc(`teams/${teamId}`);
}

export function createMemberTeamsQuery(uid: string): Query {
  return firestore.collection('teams').where('memberIds', 'array-contains', uid);
}

export function getInviteRef(teamId: string): DocumentReference {
  return firestore.doc(`teams/${teamId}/private/invite`);
}

/** Maps a code to its team. The document id makes the code unique. */
export function getInviteCodeRef(inviteCode: string): DocumentReference {
  return firestore.doc(`inviteCodes/${inviteCode}`);
}

export function getRemovedMemberRef(teamId: string, uid: string): DocumentReference {
  return firestore.doc(`teams/${teamId}/removedMembers/${uid}`);
}

export function getReportsRef(teamId: string): CollectionReference {
  return firestore.collection(`teams/${teamId}/reports`);
}

export function getSharesRef(): CollectionReference {
  return firestore.collection('sharedEntries');
}

/** While it exists, the rules refuse a replayed create of `shareId`. */
export function getShareTombstoneRef(shareId: string): DocumentReference {
  return firestore.doc(`shareTombstones/${shareId}`);
}
