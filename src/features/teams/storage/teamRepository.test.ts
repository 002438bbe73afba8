import {createTestJournal} from '../../../../dev/testing/testJournal';
import {listCachedFeeds, storeFeed, storeTeams} from './teamRepository';

const POST = {id: 'team1_a', sharedBy: 'daniel', activityAt: 100};

let journal;
beforeEach(async () => {
  journal = await createTestJournal();
  await storeTeams(journal, [{id: 'team1'}]);
});

test('drops the cached feed when the membership ends', async () => {
  await storeFeed(journal, 'team1', [POST]);
  await storeTeams(journal, []);
  expect(await listCachedFeeds(journal)).toEqual([]);
});

test('does not cache a feed that arrives after the membership ended', async () => {
  await storeTeams(journal, []);
  await storeFeed(journal, 'team1', [POST]);
  expect(await listCachedFeeds(journal)).toEqual([]);
});

test("an own share with a wrong clock does not mark others' later shares read", async () => {
  await storeFeed(journal, 'team1', [{...POST, sharedBy: journal.uid, activityAt: 9e12}, POST]);
  expect(await listCachedFeeds(journal)).toMatchObject([{lastReadAt: 100}]);
});
