import {computeTeamThemes} from './teamThemes';

const SHARES = [
  ['ruth', 'a river'],
  ['ruth', 'the rivers'],
  ['daniel', 'a river'],
  ['grace', 'a lamp'],
  ['grace', 'a tower'],
].map(([sharedBy, body], index) => ({
  id: `share${index}`,
  sharedBy,
  snapshot: {title: '', body, tags: [], occurredAt: `2026-11-0${index + 1}`},
}));

test('gives a theme its shares, people and dates', async () => {
  expect((await computeTeamThemes(SHARES)).themes).toEqual([
    {
      label: 'River',
      words: ['river'],
      shareIndexes: [0, 1, 2],
      personCount: 2,
      firstSeen: '2026-11-01',
      lastSeen: '2026-11-03',
    },
  ]);
});

test('does not depend on the order of the shares', async () => {
  expect(await computeTeamThemes([...SHARES].reverse())).toEqual(await computeTeamThemes(SHARES));
});
