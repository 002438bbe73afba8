import {getEntry} from '@/features/entries/entryRepository';
import {getMedia, listMedia} from '@/features/media/mediaRepository';
import {
  addTestMedia,
  createTestEntry,
  createTestFields,
  createTestJournal,
} from '../../../dev/testing/testJournal';
import {commitDraft, discardDraft, listDrafts, saveDraft} from './draftRepository';

let journal;
beforeEach(async () => {
  journal = await createTestJournal();
});

test('keeps one draft for each new entry', async () => {
  await saveDraft(journal, 'first', {body: 'One'});
  await saveDraft(journal, 'second', {body: 'Two'});
  expect(await listDrafts(journal)).toHaveLength(2);
});

test('does not offer a draft that holds only a kind', async () => {
  await saveDraft(journal, 'entry', createTestFields(journal, {title: ' '}));
  expect(await listDrafts(journal)).toEqual([]);
});

test('offers a draft that holds only a photo', async () => {
  await saveDraft(journal, 'entry', {});
  await addTestMedia(journal, 'entry');
  expect(await listDrafts(journal)).toMatchObject([{entryId: 'entry', mediaCount: 1}]);
});

test('removes the draft when its entry is saved', async () => {
  await saveDraft(journal, 'entry', {body: 'One'});
  await createTestEntry(journal, {}, 'entry');
  expect(await listDrafts(journal)).toEqual([]);
});

test('discards a draft’s own media and keeps the entry’s', async () => {
  const savedId = await addTestMedia(journal, 'entry');
  await createTestEntry(journal, {}, 'entry');
  const {localPath} = await getMedia(journal, await addTestMedia(journal, 'entry'));

  await discardDraft(journal, 'entry');

  expect(await listMedia(journal, 'entry')).toMatchObject([{id: savedId}]);
  expect(await journal.files.getUri(localPath)).toBeNull();
});

test('saves an edit without undoing a status change made while the editor was open', async () => {
  const savedFields = createTestFields(journal);
  await createTestEntry(journal, {status: 'fulfilled'}, 'entry');

  await commitDraft(journal, 'entry', {fields: {...savedFields, body: 'More'}, savedFields});

  expect(await getEntry(journal, 'entry')).toMatchObject({body: 'More', status: 'fulfilled'});
});
