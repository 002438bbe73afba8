import {indexes} from '../../../../firestore.indexes.json';

// The emulator enforces no index, so this module replaces the SDK and records each query's shape.
// A filter is a list of alternatives, and an alternative is a list of equality field paths.
const queryShapeModule = {
  collection: (_firestore, collectionGroup) => collectionGroup,
  where: (fieldPath) => [[fieldPath]],
  or: (...filters) => filters.flat(),
  and: (...filters) =>
    filters.reduce((left, right) =>
      left.flatMap((paths) => right.map((other) => [...paths, ...other])),
    ),
  orderBy: (fieldPath, direction) => ({
    fieldPath,
    order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
  }),
  query: (collectionGroup, filter, orderField) =>
    filter.map((paths) => ({
      collectionGroup,
      queryScope: 'COLLECTION',
      fields: [...paths.map((fieldPath) => ({fieldPath, order: 'ASCENDING'})), orderField],
    })),
};

test('the composite indexes are exactly those that the feed queries need', async () => {
  jest.doMock('firebase/firestore', () => queryShapeModule);
  const {createFeedQuery} = await import('./teamQueries');
  const filters = [
    {},
    {kind: 'dream'},
    {status: 'fulfilled'},
    {kind: 'dream', status: 'fulfilled'},
  ];
  const requiredIndexes = filters.flatMap((filter) =>
    [true, false].flatMap((isLeader) =>
      createFeedQuery(null, {teamId: 'team1', uid: 'ruth', isLeader, ...filter}),
    ),
  );
  const serializeIndexes = (list) => new Set(list.map((index) => JSON.stringify(index)));
  expect(serializeIndexes(indexes)).toEqual(serializeIndexes(requiredIndexes));
});
