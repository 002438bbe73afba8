import {entryContentSchema} from '@hitherto/domain/entries/entryFields';
import {listCollections} from '@/features/collections/collectionRepository';
import {deleteEntry} from '@/features/entries/entryDeletionRepository';
import {getEntry, saveEntry} from '@/features/entries/entryRepository';
import {searchEntries} from '@/features/search/searchRepository';
import {
  createBackupBytes,
  importBytes,
  readJournalState,
} from '../../../dev/testing/backupFixtures';
import {
  createDayOneEntry,
  createDayOneJson,
  createDayOneZip,
  createZip,
} from '../../../dev/testing/dayOneFixtures';
import {createTestJournal} from '../../../dev/testing/testJournal';

const PHOTO = {identifier: 'P1', md5: 'aa11', type: 'jpeg', orderInEntry: 0};
const AUDIO = {identifier: 'A1', md5: 'bb22', format: 'aac', duration: 5.5, transcription: 'Amen'};
const MEDIA_FILES = {'photos/aa11.heic': 'photo', 'audios/bb22.m4a': 'audio'};

let journal;
beforeEach(async () => {
  journal = await createTestJournal();
});

/** Returns the report, and the entries in list order. */
async function importEntries(entryOverrides, mediaFiles) {
  const zip = createDayOneZip(entryOverrides.map(createDayOneEntry), mediaFiles);
  const report = await importBytes(journal, zip);
  const {entries, media} = await readJournalState(journal);
  return {report, entries: entries.reverse(), media};
}

async function saveAgain({id}, changes = {}) {
  await saveEntry(journal, id, {...(await getEntry(journal, id)), ...changes, removedMediaIds: []});
}

const toBase64 = (text) => Buffer.from(text).toString('base64');

test('takes the title from the first line and keeps the dates and tags', async () => {
  const {entries} = await importEntries([{tags: ['Healing', ' healing', '河流']}]);

  expect(entries).toMatchObject([
    {
      title: 'The orchard',
      body: 'Every tree was in bloom.',
      tags: ['healing', '河流'],
      occurredAt: '2021-05-04',
      createdAt: Date.parse('2021-05-04T06:30:00Z'),
      updatedAt: Date.parse('2021-05-06T10:00:00Z'),
    },
  ]);
});

test.each(['2021-05-04 06:30:00Z', '2021-05-04T07:30:00+0100'])(
  'reads the creation date %s',
  async (creationDate) => {
    const {entries} = await importEntries([{creationDate}]);

    expect(entries).toMatchObject([{createdAt: Date.parse('2021-05-04T06:30:00Z')}]);
  },
);

test('March 29 in Los Angeles stays March 29 after two saves', async () => {
  const {entries} = await importEntries([
    {creationDate: '2020-03-30T05:00:00Z', timeZone: 'America/Los_Angeles'},
  ]);

  await saveAgain(entries[0]);
  await saveAgain(entries[0]);

  expect((await getEntry(journal, entries[0].id)).occurredAt).toBe('2020-03-29');
});

test('converts a photo to JPEG, whatever its type says', async () => {
  const {media} = await importEntries([{photos: [{...PHOTO, type: undefined}]}], MEDIA_FILES);

  expect(media).toMatchObject([{fileExtension: 'jpg', bytes: toBase64('jpeg of photo')}]);
});

test('imports a recording with its transcript, outside the free quota', async () => {
  const {media} = await importEntries([{audios: [AUDIO]}], MEDIA_FILES);

  expect(media).toMatchObject([
    {
      fileExtension: 'm4a',
      bytes: toBase64('audio'),
      durationSec: 5.5,
      transcript: 'Amen',
      isImported: true,
    },
  ]);
});

test('keeps a transcript whose recording is not in the export', async () => {
  const {media} = await importEntries([{audios: [AUDIO]}]);

  expect(media).toMatchObject([{transcript: 'Amen', bytes: null}]);
});

test('imports an entry that holds only a photo', async () => {
  const text = '![](dayone-moment://P1)';
  const {entries} = await importEntries([{text, photos: [PHOTO]}], MEDIA_FILES);

  expect(entries).toMatchObject([{title: 'Untitled', body: ''}]);
});

test.each([
  ['missingFile', {photos: [PHOTO]}, {}],
  ['emptyFile', {photos: [PHOTO]}, {'photos/aa11.jpeg': ''}],
  ['damagedFile', {photos: [PHOTO]}, {'photos/aa11.jpeg': 'corrupt'}],
  ['unsupportedAttachment', {videos: [{identifier: 'V1'}]}, {}],
])('reports %s with the date, and still imports the entry', async (reason, overrides, files) => {
  const {report, media} = await importEntries([overrides], files);

  expect(report).toMatchObject({
    addedEntryCount: 1,
    skippedItems: [{reason, occurredAt: '2021-05-04'}],
  });
  expect(media).toEqual([]);
});

test.each([
  ['invalidEntry', {text: {unexpected: true}}],
  ['invalidEntry', {creationDate: 'last spring'}],
  ['emptyEntry', {text: undefined}],
])('reports %s for %j and imports the rest', async (reason, overrides) => {
  const {report} = await importEntries([{uuid: 'BAD', ...overrides}, {}]);

  expect(report).toMatchObject({addedEntryCount: 1, skippedItems: [{reason}]});
});

test('continues long text in valid entries without losing a word', async () => {
  const words = Array.from({length: 6000}, (_value, index) => `word${index}`);
  const {entries} = await importEntries([{text: `Long night\n${words.join(' ')}`}]);

  expect(entries.map(({title}) => title)).toEqual([
    'Long night',
    'Long night (part 2)',
    'Long night (part 3)',
  ]);
  expect(entries.flatMap((entry) => entryContentSchema.parse(entry).body.split(' '))).toEqual(
    words,
  );
});

test('keeps a first line that is too long for a title in the body', async () => {
  const text = 'We walked by the sea. '.repeat(10).trim();
  const {entries} = await importEntries([{text}]);

  expect(entries).toMatchObject([
    {title: expect.stringMatching(/^We walked.{90,110}…$/), body: text},
  ]);
});

test('continues the seventh photo in a second entry, in orderInEntry order', async () => {
  const indexes = [6, 5, 4, 3, 2, 1, 0];
  const photos = indexes.map((index) => ({md5: `m${index}`, orderInEntry: index}));
  const files = Object.fromEntries(indexes.map((index) => [`photos/m${index}.png`, `${index}`]));

  const {entries, media} = await importEntries([{photos}], files);

  expect(media.filter(({entryId}) => entryId === entries[1].id)).toMatchObject([
    {bytes: toBase64('jpeg of 6')},
  ]);
});

test('continues the sixteenth tag in a second entry', async () => {
  const tags = Array.from({length: 16}, (_value, index) => `tag${index}`);
  const {entries} = await importEntries([{tags}]);

  expect(entries.map((entry) => entry.tags)).toEqual([tags.slice(0, 15), ['tag15']]);
});

test('keeps a tag that is too long in the body', async () => {
  const tag = 'the summer that we moved across the country';
  const {entries} = await importEntries([{tags: [tag]}]);

  expect(entries).toMatchObject([{tags: [], body: expect.stringContaining(`Tags: ${tag}`)}]);
});

test.each([
  ['with', {}],
  ['without', {uuid: undefined}],
])('importing twice %s a uuid adds nothing', async (_name, overrides) => {
  const entry = {...overrides, photos: [PHOTO], audios: [AUDIO]};
  const {entries, media} = await importEntries([entry], MEDIA_FILES);

  expect(await importEntries([entry], MEDIA_FILES)).toMatchObject({
    entries,
    media,
    report: {addedEntryCount: 0, updatedEntryCount: 0, unchangedEntryCount: 1, imageCount: 0},
  });
});

test('importing again undoes neither an edit nor a deletion', async () => {
  const {entries} = await importEntries([{}]);
  await saveAgain(entries[0], {body: 'Edited here.'});
  await deleteEntry(journal, entries[0].id);

  expect((await importEntries([{}])).entries).toMatchObject([
    {body: 'Edited here.', deletedAt: expect.any(Number)},
  ]);
});

test('a ZIP adds the photos that its JSON alone could not', async () => {
  await importBytes(journal, createDayOneJson([createDayOneEntry({photos: [PHOTO]})]));

  const {report} = await importEntries([{photos: [PHOTO]}], MEDIA_FILES);

  expect(report).toMatchObject({addedEntryCount: 0, imageCount: 1});
});

test('imports both of two different entries that share a uuid', async () => {
  const {entries} = await importEntries([{text: 'First'}, {text: 'Second'}]);

  expect(entries.map(({title}) => title).sort()).toEqual(['First', 'Second']);
});

test('makes a collection of each journal when there are several', async () => {
  const createJournalJson = (uuid) => createDayOneJson([createDayOneEntry({uuid})]);

  await importBytes(
    journal,
    createZip({'Dreams.json': createJournalJson('A'), 'Prières.json': createJournalJson('B')}),
  );

  expect(await listCollections(journal)).toMatchObject([
    {name: 'Dreams', entryCount: 1},
    {name: 'Prières', entryCount: 1},
  ]);
});

test('an imported journal survives backup and restore', async () => {
  const overrides = {creationDate: '1951-10-17T10:18:42Z', photos: [PHOTO], audios: [AUDIO]};
  await importEntries([overrides], MEDIA_FILES);
  const restored = await createTestJournal();

  await importBytes(restored, await createBackupBytes(journal));

  expect(await readJournalState(restored)).toEqual(await readJournalState(journal));
});

test('makes every entry of a large import searchable', async () => {
  await importEntries(
    Array.from({length: 250}, (_value, index) => ({uuid: `${index}`, text: `word${index}x`})),
  );

  for (const index of [0, 99, 100, 249]) {
    expect(await searchEntries(journal, `word${index}x`)).toMatchObject([{id: `dayone-${index}`}]);
  }
});
