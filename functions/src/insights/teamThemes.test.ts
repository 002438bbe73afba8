import {teamThemesSchema} from '@hitherto/domain/insights/teamThemes';
import {Timestamp} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import {waitUntil} from '../../../dev/testing/waitUntil';
import {firestore} from '../lib/firestore';
import {getSharesRef, getTeamRef} from '../teams/references';
import {callAs, createTestUser, expectRefusal} from '../lib/testing/callableHelpers';
import {createTestTeam} from '../teams/testing/teamBuilders';
import {computeThemes, computeThemesNightly} from '.';
import {getThemesRef, recomputeTeamThemes} from './teamThemeStore';

afterAll(() => firestore.terminate());

async function shareText({teamId, memberId}, body, fields = {}) {
  const shareRef = getSharesRef().doc(`${teamId}_${randomUUID()}`);
  await shareRef.set({
    teamId,
    entryId: randomUUID(),
    sharedBy: memberId,
    audience: 'team',
    snapshot: {
      title: 'A dream',
      kind: 'dream',
      body,
      scriptureRefs: [],
      occurredAt: '2026-11-02',
      status: 'needs_prayer',
      tags: [],
    },
    sharedAt: Timestamp.now(),
    activityAt: Timestamp.now(),
    ...fields,
  });
  return shareRef;
}

const readThemes = async ({teamId}) =>
  teamThemesSchema.parse((await getThemesRef(teamId).get()).data() ?? {});
const readLabels = async (team) => (await readThemes(team)).themes.map(({label}) => label);
const requestThemes = ({teamId, memberId}) => callAs(memberId, computeThemes, {teamId});

/** Awaits each trigger, so that none of them runs during the test. */
async function createTeamWithShares(bodies = Array(5).fill('I saw a river.')) {
  const team = await createTestTeam();
  const shareRefs = [];
  for (const body of bodies) {
    shareRefs.push(await shareText(team, body));
    await waitUntil(async () => (await readThemes(team)).shareIds.length === shareRefs.length);
  }
  return {...team, shareRefs};
}

async function createStaleTeam() {
  const team = await createTeamWithShares(['river', 'river', 'river', 'lamp', 'lamp']);
  const lastShareRef = await shareText(team, 'lamp');
  await waitUntil(async () => (await readThemes(team)).isStale);
  return {...team, lastShareRef};
}

test('has no themes after four shares', async () => {
  const team = await createTeamWithShares(Array(4).fill('I saw a river.'));
  expect(await readLabels(team)).toEqual([]);
});

test('computes themes as soon as the fifth entry is shared', async () => {
  expect(await readLabels(await createTeamWithShares())).toEqual(['River']);
});

test('stores no uid', async () => {
  const team = await createTeamWithShares();
  const stored = await getThemesRef(team.teamId).get();
  expect(JSON.stringify(stored.data())).not.toContain(team.memberId);
});

test('never counts a leaders-only share', async () => {
  const team = await createTeamWithShares();
  for (let count = 0; count < 3; count++) await shareText(team, 'debt', {audience: 'leaders'});
  await requestThemes(team);
  expect(await readLabels(team)).toEqual(['River']);
});

test('skips a malformed share', async () => {
  const team = await createTeamWithShares();
  await shareText(team, '', {snapshot: {title: 7}});
  await requestThemes(team);
  expect((await readThemes(team)).shareIds).toHaveLength(5);
});

test('leaves a sixth share for the night', async () => {
  expect(await readLabels(await createStaleTeam())).toEqual(['River']);
});

test('marks the themes stale when a shared text is edited', async () => {
  const team = await createTeamWithShares();
  await team.shareRefs[0].update({'snapshot.body': 'lamp'});
  await waitUntil(async () => (await readThemes(team)).isStale);
  expect(await readLabels(team)).toEqual(['River']);
});

test('removes the words of an unshared entry at once, within the hour of a request', async () => {
  const team = await createStaleTeam();
  await requestThemes(team);
  await team.lastShareRef.delete();
  await waitUntil(async () => (await readThemes(team)).shareIds.length === 5);
  expect(await readLabels(team)).toEqual(['River']);
});

test('clears the themes when an unshare leaves four entries', async () => {
  const team = await createTeamWithShares();
  await team.shareRefs[0].delete();
  await waitUntil(async () => (await readThemes(team)).shareIds.length === 4);
  expect(await readLabels(team)).toEqual([]);
});

test('does not replace the result of a later computation', async () => {
  const team = await createTestTeam();
  const computedAt = Timestamp.fromMillis(Date.now() + 60_000);
  await getThemesRef(team.teamId).set({shareIds: ['later'], computedAt});
  await recomputeTeamThemes(team.teamId);
  expect((await readThemes(team)).shareIds).toEqual(['later']);
});

test('writes nothing for a deleted team', async () => {
  const {teamId} = await createTestTeam();
  await getTeamRef(teamId).delete();
  await recomputeTeamThemes(teamId);
  expect((await getThemesRef(teamId).get()).exists).toBe(false);
});

describe('computeThemes', () => {
  test('counts new shares for a free member', async () => {
    const team = await createStaleTeam();
    await requestThemes(team);
    expect((await readLabels(team)).sort()).toEqual(['Lamp', 'River']);
  });

  test('refuses a user who is not a member', async () => {
    const team = await createTestTeam();
    await expectRefusal(
      requestThemes({...team, memberId: await createTestUser()}),
      'member_required',
    );
  });

  test('refuses another member within the hour', async () => {
    const team = await createTestTeam();
    await requestThemes(team);
    await expectRefusal(requestThemes({...team, memberId: team.leaderId}), 'rate_limited');
  });

  test('runs only one of two concurrent requests', async () => {
    const team = await createTestTeam();
    const results = await Promise.allSettled([requestThemes(team), requestThemes(team)]);
    expect(results.map(({status}) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('runs again after an hour', async () => {
    const team = await createTestTeam();
    await getThemesRef(team.teamId).set({
      requestedAt: Timestamp.fromMillis(Date.now() - 3_601_000),
    });
    await requestThemes(team);
    expect((await readThemes(team)).computedAt).not.toBeNull();
  });
});

describe('computeThemesNightly', () => {
  test('recomputes every stale team, across pages', async () => {
    const teams = await Promise.all(Array.from({length: 11}, createTestTeam));
    await Promise.all(teams.map(({teamId}) => getThemesRef(teamId).set({isStale: true})));
    await computeThemesNightly.run({});
    const results = await Promise.all(teams.map(readThemes));
    expect(results.filter(({isStale, computedAt}) => isStale || !computedAt)).toEqual([]);
  });

  test('leaves an unchanged team alone', async () => {
    const team = await createTestTeam();
    await requestThemes(team);
    const {computedAt} = await readThemes(team);
    await computeThemesNightly.run({});
    expect((await readThemes(team)).computedAt).toBe(computedAt);
  });
});
