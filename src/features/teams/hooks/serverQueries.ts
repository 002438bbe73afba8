import {joinTeamRequestSchema} from '@hitherto/domain/teams/requests';
import {type Report, reportSchema} from '@hitherto/domain/teams/report';
import {type Comment, commentSchema} from '@hitherto/domain/teams/shareChildren';
import {type SharedEntry, sharedEntrySchema} from '@hitherto/domain/teams/sharedEntry';
import {removedMemberSchema} from '@hitherto/domain/teams/team';
import {useCallback} from 'react';
import type {z} from 'zod';
import {listenToDocument, listenToQuery, type WithId} from '../firestore/listeners';
import {
  createRemovedMembersQuery,
  createReportsQuery,
  createShareChildrenQuery,
  getCommentRef,
  getInviteRef,
  getShareRef,
} from '../firestore/teamQueries';
import {type ListenerResult, useListener} from './useListener';

export function useInvite(teamId: string): ListenerResult<{inviteCode: string} | null> {
  return useListener(
    useCallback(
      (firestore, observer) =>
        listenToDocument(getInviteRef(firestore, teamId), joinTeamRequestSchema, observer),
      [teamId],
    ),
  );
}

export function useRemovedMembers(
  teamId: string,
): ListenerResult<z.infer<typeof removedMemberSchema>[]> {
  return useListener(
    useCallback(
      (firestore, observer) =>
        listenToQuery(createRemovedMembersQuery(firestore, teamId), removedMemberSchema, observer),
      [teamId],
    ),
  );
}

export function useReports(teamId: string): ListenerResult<Report[]> {
  return useListener(
    useCallback(
      (firestore, observer) =>
        listenToQuery(createReportsQuery(firestore, teamId), reportSchema, observer),
      [teamId],
    ),
  );
}

export function useSharedEntry(shareId: string): ListenerResult<SharedEntry | null> {
  return useListener(
    useCallback(
      (firestore, observer) =>
        listenToDocument(getShareRef(firestore, shareId), sharedEntrySchema, observer),
      [shareId],
    ),
  );
}

export function useComment(shareId: string, commentId: string): ListenerResult<Comment | null> {
  return useListener(
    useCallback(
      (firestore, observer) =>
        listenToDocument(getCommentRef(firestore, shareId, commentId), commentSchema, observer),
      [shareId, commentId],
    ),
  );
}

export function useShareChildren<Fields extends object>(
  shareId: string,
  collectionId: 'followUps' | 'comments' | 'prayers',
  schema: z.ZodType<Fields>,
): ListenerResult<WithId<Fields>[]> {
  return useListener(
    useCallback(
      (firestore, observer) =>
        listenToQuery(createShareChildrenQuery(firestore, shareId, collectionId), schema, observer),
      [shareId, collectionId, schema],
    ),
  );
}
