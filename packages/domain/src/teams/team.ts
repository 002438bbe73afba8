/** `teams/{teamId}`, without `createdAt`. Every member reads it, so it holds nothing private. */
export interface TeamFields {
  name: string;
  /** A subset of `memberIds`, never empty. */
  leaderIds: string[];
  /** In order of joining. */
  memberIds: string[];
  /** Display names by uid. Shares, comments and prayers store only the uid. */
  memberNames: Record<string, string>;
}

export interface Team extends TeamFields {
  id: string;
}

/** `teams/{teamId}/removedMembers/{userId}`. While it exists, `userId` cannot rejoin. */
export interface RemovedMember {
  userId: string;
  displayName: string;
}

export function isTeamMember(team: TeamFields, uid: string): boolean {
  return team.memberIds.includes(uid);
}

export function isTeamLeader(team: TeamFields, uid: string): boolean {
  return team.leaderIds.includes(uid);
}

export function isLastLeader(team: TeamFields, uid: string): boolean {
  return isTeamLeader(team, uid) && team.leaderIds.length === 1;
}
