import {MAX_QUERY_LENGTH} from '@hitherto/domain/scripture/suggestionContract';
import {callFunction} from '@/lib/firebase/callFunction';
import {createTestAccount} from '../../../dev/testing/testAccounts';
import {closeTestClients, createTestClient} from '../../../dev/testing/testClients';
import {ensureCachedVerseIndex} from '../../../scripts/scripture/buildVerseIndex';
import {firestore} from '../lib/firestore';
import {defineSuggestVerses} from './suggestVerses';

let suggestVerses;
beforeAll(async () => {
  suggestVerses = defineSuggestVerses(await ensureCachedVerseIndex());
});

afterAll(async () => {
  await closeTestClients();
  await firestore.terminate();
});

async function requestAs(premiumState, queryText) {
  const {uid} = await createTestAccount({premiumState});
  return suggestVerses.run({auth: {uid}, data: {queryText}});
}

test('the bundled function answers a premium user from the built index', async () => {
  const client = await createTestClient({premiumState: 'active'});

  const {verses} = await callFunction(client.functions, 'suggestVerses', {queryText: 'anxious'});

  expect(verses).toHaveLength(5);
  expect(verses.map(({osisId}) => osisId)).toContain('Phil.4.6');
});

test('answers a trial user', async () => {
  expect((await requestAs('trial', 'hope')).verses).toHaveLength(5);
});

test.each(['none', 'lapsed'])('refuses premiumState %s', async (premiumState) => {
  await expect(requestAs(premiumState, 'hope')).rejects.toMatchObject({
    details: {reason: 'premium_required'},
  });
});

test('accepts a query of the maximum length', async () => {
  const queryText = 'hope '.repeat(MAX_QUERY_LENGTH / 5);

  expect((await requestAs('active', queryText)).verses).toHaveLength(5);
});

test('refuses a longer query without quoting it', async () => {
  const queryText = 'hope'.padEnd(MAX_QUERY_LENGTH + 1);

  await expect(requestAs('active', queryText)).rejects.toMatchObject({
    message: 'queryText length 60001 exceeds MAX_QUERY_LENGTH 60000',
    details: {reason: 'query_too_long'},
  });
});

test('writes nothing for the caller', async () => {
  const {uid} = await createTestAccount({premiumState: 'active'});
  const profile = firestore.doc(`users/${uid}`);
  const {updateTime} = await profile.get();

  await suggestVerses.run({auth: {uid}, data: {queryText: 'hope'}});

  expect((await profile.get()).updateTime).toEqual(updateTime);
  expect(await profile.listCollections()).toEqual([]);
});
