import {type Firestore, type FirestoreError, Timestamp} from 'firebase/firestore';
import {createSharePayload, type NewShare} from '@/features/teams/firestore/shareWrites';
import {createTestSnapshot} from '../dev/testing/testSnapshot';
import {getFirestoreAs, seedDocuments, setUpRulesEnvironment} from './rulesEnvironment';

/** Each role is also the uid. `owner` is a plain member who wrote the seeded content. */
const ROLES = ['owner', 'member', 'leader', 'removed', 'outsider', 'signedOut'] as const;
type Role = (typeof ROLES)[number];
export const MEMBER_ROLES: Role[] = ['owner', 'member', 'leader'];
export const SIGNED_IN_ROLES = ROLES.filter((role) => role !== 'signedOut');

export const TEAM_SHARE_ID = 'team1_open';
export const LEADERS_SHARE_ID = 'team1_leaders';
export const NEW_SHARE_ID = 'team1_new';

export function createTestShare(overrides: Partial<NewShare> = {}): NewShare {
  return {
    shareId: NEW_SHARE_ID,
    teamId: 'team1',
    entryId: 'entry1',
    sharedBy: 'owner',
    audience: 'team',
    snapshot: createTestSnapshot(),
    hasCustomBody: false,
    ...overrides,
  };
}

function createShareDocuments(share: NewShare): Record<string, object> {
  const path = `sharedEntries/${share.shareId}`;
  const child = {authorId: 'owner', createdAt: Timestamp.now()};
  return {
    [path]: {...createSharePayload(share), commentCount: 1},
    [`${path}/comments/comment1`]: {...child, text: 'Thank you.'},
    [`${path}/followUps/followUp1`]: {...child, kind: 'note', text: 'It rained.'},
    [`${path}/prayers/owner`]: child,
  };
}

/** Seeds team1, and team2, which `outsider` leads and `owner` also belongs to. */
function seedTeams(): Promise<void> {
  return seedDocuments({
    'teams/team1': {name: 'One', leaderIds: ['leader'], memberIds: MEMBER_ROLES},
    'teams/team1/private/invite': {inviteCode: 'ACDE3467'},
    'teams/team1/removedMembers/removed': {userId: 'removed', displayName: 'Saul'},
    'teams/team2': {name: 'Two', leaderIds: ['outsider'], memberIds: ['outsider', 'owner']},
    ...createShareDocuments(createTestShare({shareId: TEAM_SHARE_ID})),
    ...createShareDocuments(createTestShare({shareId: LEADERS_SHARE_ID, audience: 'leaders'})),
  });
}

export function setUpTeams(): void {
  setUpRulesEnvironment();
  beforeEach(seedTeams);
}

/**
 * Declares a test that `operation` is denied to every role except `allowedRoles`. The denied roles
 * run first, because they leave the seeded documents unchanged.
 */
export function testAccess(
  title: string,
  allowedRoles: readonly Role[],
  operation: (firestore: Firestore, uid: string) => Promise<unknown>,
): void {
  const getOutcome = (role: Role): Promise<string> =>
    operation(getFirestoreAs(role === 'signedOut' ? null : role), role).then(
      () => `${role}: allowed`,
      (error: FirestoreError) => `${role}: ${error.code}`,
    );

  test(`${title} is allowed to ${allowedRoles.join(', ') || 'nobody'}`, async () => {
    for (const role of ROLES.filter((candidate) => !allowedRoles.includes(candidate))) {
      expect(await getOutcome(role)).toBe(`${role}: permission-denied`);
    }
    for (const role of allowedRoles) expect(await getOutcome(role)).toBe(`${role}: allowed`);
  });
}
