import {z} from 'zod';

/** `teams/{teamId}`, without `createdAt`. Every member reads it, so it holds nothing private. */
export const teamSchema = z.object({
  name: z.string(),
  /** A subset of `memberIds`, never empty. */
  leaderIds: z.array(z.string()),
  /** In order of joining. */
  memberIds: z.array(z.string()),
  /** Display names by uid. Shares, comments and prayers store only the uid. */
  memberNames: z.record(z.string(), z.string()),
});
export type TeamFields = z.infer<typeof teamSchema>;
export type Team = TeamFields & {id: string};

/** `teams/{teamId}/removedMembers/{userId}`. While it exists, `userId` cannot rejoin. */
export const removedMemberSchema = z.object({userId: z.string(), displayName: z.string()});

/** `users/{uid}/blockedUsers/{userId}`. */
export const blockedUserSchema = z.object({userId: z.string()});

export function isTeamMember(team: TeamFields, uid: string): boolean {
  return team.memberIds.includes(uid);
}

export function isTeamLeader(team: TeamFields, uid: string): boolean {
  return team.leaderIds.includes(uid);
}

export function isLastLeader(team: TeamFields, uid: string): boolean {
  return isTeamLeader(team, uid) && team.leaderIds.length === 1;
}

/** Comments and prayers outlast their author's membership. */
export function getMemberName(team: TeamFields, uid: string): string {
  return team.memberNames[uid] ?? 'Former member';
}
