import {toCalendarDate} from '@hitherto/domain/dates/calendarDate';
import type {EntrySnapshot} from '@hitherto/domain/teams/sharedEntry';
import type {TeamFields} from '@hitherto/domain/teams/team';
import {millisecondsInHour} from 'date-fns/constants';
import {Timestamp, type WriteBatch} from 'firebase-admin/firestore';
import {adminFirestore} from '../admin';
import {TEAM_POSTS, type TeamPost} from './teamPosts';

const TEAM_ID = 'tuesdayPrayer';
const INVITE_CODE = 'PRAY4776';

/** The `seed-` members have no account. */
export const MEMBER_NAMES = {
  'dev-leader': 'Daniel',
  'seed-grace': 'Grace',
  'dev-premium': 'Ruth',
  'seed-samuel': 'Samuel',
  'seed-esther': 'Esther',
  'seed-micah': 'Micah',
  'seed-abigail': 'Abigail',
  'dev-free': 'Naomi',
  'seed-joel': 'Joel',
  'seed-priscilla': 'Priscilla',
  'seed-tomas': 'Tomás',
  'seed-lydia': 'Lydia',
};
const MEMBER_IDS = Object.keys(MEMBER_NAMES);

function getPastTimestamp(ageHours: number): Timestamp {
  return Timestamp.fromMillis(Math.round(Date.now() - ageHours * millisecondsInHour));
}

function createSnapshot({
  title,
  kind,
  body,
  status,
  tags,
  verse,
  ageHours,
}: TeamPost): EntrySnapshot {
  return {
    title,
    kind,
    body,
    status,
    tags,
    occurredAt: toCalendarDate(getPastTimestamp(ageHours).toMillis()),
    scriptureRefs: verse
      ? [
          {
            book: verse[0],
            chapter: verse[1],
            verseStart: verse[2],
            verseEnd: null,
            source: 'manual',
          },
        ]
      : [],
  };
}

function addPost(batch: WriteBatch, teamId: string, post: TeamPost, postIndex: number): void {
  const {sharedBy, ageHours, prayerCount, comments = [], followUps = []} = post;
  const shareRef = adminFirestore.doc(`sharedEntries/${teamId}_post${postIndex}`);
  const getChildTimestamp = (index: number): Timestamp => getPastTimestamp(ageHours / (index + 2));

  batch.set(shareRef, {
    teamId,
    entryId: `seed-post-${postIndex}`,
    sharedBy,
    audience: post.audience ?? 'team',
    snapshot: createSnapshot(post),
    hasCustomBody: false,
    sharedAt: getPastTimestamp(ageHours),
    activityAt: getPastTimestamp(ageHours),
    prayerCount,
    commentCount: comments.length,
    followUpCount: followUps.length,
  });
  MEMBER_IDS.filter((uid) => uid !== sharedBy)
    .slice(0, prayerCount)
    .forEach((authorId, index) => {
      const prayer = {authorId, createdAt: getChildTimestamp(index)};
      batch.set(shareRef.collection('prayers').doc(authorId), prayer);
    });
  comments.forEach(([authorId, text], index) => {
    const comment = {authorId, text, createdAt: getChildTimestamp(index)};
    batch.set(shareRef.collection('comments').doc(), comment);
  });
  followUps.forEach(([kind, text], index) => {
    const createdAt = getChildTimestamp(index);
    const occurredAt = toCalendarDate(createdAt.toMillis());
    const followUp = {authorId: sharedBy, kind, text, occurredAt, createdAt};
    batch.set(shareRef.collection('followUps').doc(), followUp);
  });
}

export async function seedTeamPosts(teamId: string): Promise<void> {
  const batch = adminFirestore.batch();
  TEAM_POSTS.forEach((post, index) => addPost(batch, teamId, post, index));
  await batch.commit();
}

export async function seedTeam(): Promise<void> {
  const team: TeamFields = {
    name: 'Tuesday Prayer',
    leaderIds: ['dev-leader'],
    memberIds: MEMBER_IDS,
    memberNames: MEMBER_NAMES,
  };
  await adminFirestore
    .batch()
    .set(adminFirestore.doc(`teams/${TEAM_ID}`), {...team, createdAt: getPastTimestamp(9_000)})
    .set(adminFirestore.doc(`teams/${TEAM_ID}/private/invite`), {inviteCode: INVITE_CODE})
    .set(adminFirestore.doc(`inviteCodes/${INVITE_CODE}`), {teamId: TEAM_ID})
    .commit();
  await seedTeamPosts(TEAM_ID);
}
