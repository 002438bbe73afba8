import type {TeamFields} from '@hitherto/domain/teams/team';
import {type DocumentReference, Timestamp} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import {adminFirestore} from '../admin';
import {waitUntil} from './waitUntil';

const LEADER_ID = 'theme-leader';
const OTHER_MEMBER_ID = 'theme-member';

const SHARED_TEXTS = [
  ['A well in the school yard', 'Children were drawing water from a well.'],
  ['Rain on dry ground', 'Water ran down every street, and the harvest came early.'],
  ['The field behind the church', 'The harvest stood ready, and the harvest was white.'],
  ['A lamp in the window', 'It burned all night.'],
  ['The river under the door', 'Everything that the water touched turned green.'],
];

interface ThemeTeam {
  teamId: string;
  /** Shares the next text and waits until the themes document counts it. */
  shareNextText(): Promise<DocumentReference>;
}

/** Creates a team of `memberId` with four shares. A fifth gives the themes Water and Harvest. */
export async function createThemeTeam(memberId: string): Promise<ThemeTeam> {
  const team: TeamFields = {
    name: 'Tuesday Prayer',
    leaderIds: [LEADER_ID],
    memberIds: [LEADER_ID, OTHER_MEMBER_ID, memberId],
    memberNames: {[LEADER_ID]: 'Daniel', [OTHER_MEMBER_ID]: 'Grace', [memberId]: 'Ruth'},
  };
  const teamRef = await adminFirestore
    .collection('teams')
    .add({...team, createdAt: Timestamp.now()});
  const teamId = teamRef.id;
  let shareCount = 0;

  async function shareNextText(): Promise<DocumentReference> {
    const [title, body] = SHARED_TEXTS[shareCount++]!;
    const shareRef = adminFirestore.doc(`sharedEntries/${teamId}_${randomUUID()}`);
    await shareRef.set({
      teamId,
      entryId: randomUUID(),
      sharedBy: shareCount === 1 ? OTHER_MEMBER_ID : LEADER_ID,
      audience: 'team',
      snapshot: {
        title,
        body,
        kind: 'vision',
        status: 'needs_prayer',
        occurredAt: `2026-11-0${shareCount}`,
        tags: [],
        scriptureRefs: [],
      },
      sharedAt: Timestamp.now(),
      activityAt: Timestamp.now(),
    });
    const themesRef = adminFirestore.doc(`themes/${teamId}`);
    await waitUntil(async () => (await themesRef.get()).get('shareIds')?.length === shareCount);
    return shareRef;
  }

  while (shareCount < SHARED_TEXTS.length - 1) await shareNextText();
  return {teamId, shareNextText};
}
