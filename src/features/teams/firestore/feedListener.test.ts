import {FEED_PAGE_SIZE} from '@hitherto/domain/teams/limits';
import {adminFirestore} from '../../../../dev/admin';
import {closeTestClients, createTestClient} from '../../../../dev/testing/testClients';
import {seedTestShare, seedTestTeam} from '../../../../dev/testing/testTeams';
import {waitUntil} from '../../../../dev/testing/waitUntil';
import {listenToFeed} from './feedListener';
import {createFeedQuery} from './teamQueries';

const SHARE_COUNT = FEED_PAGE_SIZE + 2;

let teamId, shareRefs, listener, state;

function waitUntilFeedHolds(expectedRefs) {
  const getKey = (items) =>
    items
      .map(({id}) => id)
      .sort()
      .join();
  return waitUntil(() => state && getKey(state.documents) === getKey(expectedRefs));
}

beforeEach(async () => {
  const {uid, firestore} = await createTestClient();
  ({teamId} = await seedTestTeam({leader: 'Daniel', [uid]: 'Ruth'}));
  shareRefs = [];
  while (shareRefs.length < SHARE_COUNT) shareRefs.push(await seedTestShare(teamId, 'leader'));

  state = undefined;
  const feedQuery = createFeedQuery(firestore, {teamId, uid, isLeader: false});
  listener = listenToFeed(feedQuery, (newState) => (state = newState), console.error);
  await waitUntil(() => state?.documents.length === FEED_PAGE_SIZE);
  listener.loadMore();
  await waitUntilFeedHolds(shareRefs);
});
afterEach(() => {
  listener.unsubscribe();
  return closeTestClients();
});
afterAll(() => adminFirestore.terminate());

test('reports the end after the last page', () => {
  expect(state.hasMore).toBe(false);
});

test('a new share leaves no gap between pages', async () => {
  await waitUntilFeedHolds([...shareRefs, await seedTestShare(teamId, 'leader')]);
});

test('an unshare disappears from an older page', async () => {
  await shareRefs[0].delete();
  await waitUntilFeedHolds(shareRefs.slice(1));
});
