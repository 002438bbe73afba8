import {FREE_CLIP_COUNT} from '@hitherto/domain/recording/limits';
import {randomUUID} from 'node:crypto';
import {firestore} from '../lib/firestore';
import {
  callAs,
  createPremiumUser,
  createTestUser,
  expectRefusal,
} from '../lib/testing/callableHelpers';
import {checkAudioQuota} from './checkAudioQuota';

const createClipIds = (count) => Array.from({length: count}, () => randomUUID());
const checkQuota = (uid, clipIds) => callAs(uid, checkAudioQuota, {clipIds});
const readProfile = async (uid) => (await firestore.doc(`users/${uid}`).get()).data();

afterAll(() => firestore.terminate());

test('allows a free user the tenth clip', async () => {
  const response = await checkQuota(await createTestUser(), createClipIds(FREE_CLIP_COUNT - 1));
  expect(response).toEqual({isAllowed: true, clipCount: 9});
});

test('refuses a free user an eleventh clip', async () => {
  const response = await checkQuota(await createTestUser(), createClipIds(FREE_CLIP_COUNT));
  expect(response).toEqual({isAllowed: false, clipCount: 10});
});

test('sets no count limit with premium access', async () => {
  const response = await checkQuota(await createPremiumUser(), createClipIds(500));
  expect(response).toEqual({isAllowed: true, clipCount: 500});
});

test('counts a clip once, however often it is sent', async () => {
  const uid = await createTestUser();
  await checkQuota(uid, ['a', 'b']);
  expect((await checkQuota(uid, ['a', 'b', 'b'])).clipCount).toBe(2);
});

test('frees the slot of a deleted clip', async () => {
  const uid = await createTestUser();
  const clipIds = createClipIds(FREE_CLIP_COUNT);
  await checkQuota(uid, clipIds);
  expect(await checkQuota(uid, clipIds.slice(1))).toEqual({isAllowed: true, clipCount: 9});
});

test('stores the count beside the rest of the profile', async () => {
  const uid = await createTestUser({displayName: 'Anna'});
  await checkQuota(uid, createClipIds(3));
  expect(await readProfile(uid)).toEqual({displayName: 'Anna', audioClipCount: 3});
});

test('stores the count before the profile exists', async () => {
  const uid = randomUUID();
  await checkQuota(uid, createClipIds(1));
  expect(await readProfile(uid)).toEqual({audioClipCount: 1});
});

test('refuses a clip id that is a path', async () => {
  await expectRefusal(checkQuota(await createTestUser(), ['a/b']), 'invalid_request');
});
