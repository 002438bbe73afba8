import {createMatchFinder} from '@hitherto/domain/search/searchTerms';
import {deleteEntry} from '@/features/entries/entryDeletionRepository';
import {updateEntryIndexes} from '@/features/entries/entryIndexes';
import {addNote} from '@/features/followUps/followUpRepository';
import {media} from '@/lib/database/schema/journal';
import {addTestMedia, createTestEntry, createTestJournal} from '../../../dev/testing/testJournal';
import {searchEntries} from './searchRepository';

let journal;
beforeEach(async () => {
  journal = await createTestJournal();
});

async function searchIds(queryText, filter) {
  return (await searchEntries(journal, queryText, filter)).map(({id}) => id);
}

describe.each([
  ['esaie', 'Ésaïe', 'Ésaïe'],
  ['esaie', 'Ésaïe'.normalize('NFD'), 'Ésaïe'],
  ['ÉSAÏE'.normalize('NFD'), 'esaie', 'esaie'],
  ['河流', '我梦见一条河流过城市', '河流'],
  ['一条河流', '我梦见一条河流过城市', '一条河流'],
  ['市', '我梦见一条河流过城市', '市'],
  ["God's", 'In God’s time', 'God’s'],
  ['gods', 'In God’s time', 'God’s'],
  ['eau', 'Dans l’eau vive', 'eau'],
  ['obrien', "With O'Brien", "O'Brien"],
  ['harv', 'A great Harvest', 'Harv'],
  ['3:16', 'Read 3:16 again', '3:16'],
  ['%', 'Give 10% away', '%'],
  ['_', 'a_b', '_'],
  ['"', 'He said “go', '“'],
  ['\\', 'a\\b', '\\'],
  ['🔥', 'Tongues of 🔥', '🔥'],
])('the query %s in the text %s', (queryText, body, expectedMatch) => {
  test('finds that entry and no other', async () => {
    await createTestEntry(journal, {body: 'Chapter 3, on 16 May.'});
    const entryId = await createTestEntry(journal, {body});
    expect(await searchIds(queryText)).toEqual([entryId]);
  });

  test('is highlighted', () => {
    const text = body.normalize('NFC');
    const matches = createMatchFinder(queryText)(text).map(({start, end}) =>
      text.slice(start, end),
    );
    expect(matches).toEqual([expectedMatch]);
  });
});

test('does not match inside a word', async () => {
  await createTestEntry(journal, {body: 'The train'});
  expect(await searchIds('rain')).toEqual([]);
});

test('needs every word, in any field', async () => {
  await createTestEntry(journal, {title: 'Lamp'});
  const entryId = await createTestEntry(journal, {title: 'Lamp', tags: ['harbor']});
  expect(await searchIds(' HARBOR   lamp ')).toEqual([entryId]);
});

test('finds who gave a word', async () => {
  await createTestEntry(journal, {sourceName: 'Pastor Miriam'});
  expect(await searchEntries(journal, 'miriam')).toMatchObject([{matchedField: 'sourceName'}]);
});

test('finds a verse inside a referenced range', async () => {
  const scriptureRefs = [
    {book: 'John', chapter: 3, verseStart: 14, verseEnd: 18, source: 'manual'},
  ];
  const entryId = await createTestEntry(journal, {scriptureRefs});
  expect(await searchIds('john 3:16')).toEqual([entryId]);
});

test('finds a follow-up', async () => {
  await addNote(journal, await createTestEntry(journal), {text: 'My brother called'});
  expect(await searchEntries(journal, 'brother')).toMatchObject([
    {matchedField: 'followUps', excerpt: 'My brother called'},
  ]);
});

test('finds a transcript', async () => {
  await addTestMedia(journal, 'entry', {type: 'audio'});
  await createTestEntry(journal, {}, 'entry');
  await journal.database.write(async (db) => {
    await db.update(media).set({transcript: 'A ladder'});
    await updateEntryIndexes(db, 'entry');
  });
  expect(await searchEntries(journal, 'ladder')).toMatchObject([{matchedField: 'transcripts'}]);
});

test('starts the excerpt near a match deep in the body', async () => {
  await createTestEntry(journal, {body: `${'filler '.repeat(500)}the anchor held`});
  const [{excerpt}] = await searchEntries(journal, 'anchor');
  expect(excerpt).toBe('…filler filler filler the anchor held');
});

test('combines with the filters', async () => {
  await createTestEntry(journal, {kind: 'dream', tags: ['water']});
  const entryId = await createTestEntry(journal, {kind: 'vision', tags: ['water']});
  expect(await searchIds('river', {kind: 'vision', tag: 'water'})).toEqual([entryId]);
});

test('lists what the filters match when the query is blank', async () => {
  await createTestEntry(journal);
  const entryId = await createTestEntry(journal, {tags: ['water']});
  expect(await searchIds(' ', {tag: 'water'})).toEqual([entryId]);
});

test('finds nothing for a blank query with no filter', async () => {
  await createTestEntry(journal);
  expect(await searchIds(' ')).toEqual([]);
});

test('forgets text that an edit removed', async () => {
  const entryId = await createTestEntry(journal, {body: 'lantern'});
  await createTestEntry(journal, {body: 'candle'}, entryId);
  expect(await searchIds('lantern')).toEqual([]);
});

test('keeps each entry’s own terms when several are indexed at once', async () => {
  const entryIds = [
    await createTestEntry(journal, {body: 'lantern'}),
    await createTestEntry(journal, {body: 'candle'}),
  ];
  await journal.database.write((db) => updateEntryIndexes(db, ...entryIds));
  expect(await searchIds('candle')).toEqual([entryIds[1]]);
});

test('leaves out deleted entries', async () => {
  await deleteEntry(journal, await createTestEntry(journal));
  expect(await searchIds('river')).toEqual([]);
});

test.each([{}, {tag: 'water'}])(
  'matches a very common prefix under the filter %j',
  async (filter) => {
    const body = Array.from({length: 500}, (_value, index) => `word${index}`).join(' ');
    await createTestEntry(journal, {body: 'sword', tags: ['water']});
    const entryId = await createTestEntry(journal, {body, tags: ['water']});
    expect(await searchIds('word', filter)).toEqual([entryId]);
  },
);
