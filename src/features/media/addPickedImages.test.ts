import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {listDrafts} from '@/features/editor/draftRepository';
import {createTemporaryFile} from '../../../dev/testing/temporaryFiles';
import {addTestMedia, createTestJournal} from '../../../dev/testing/testJournal';
import {addPickedImages} from './addPickedImages';
import {listMedia} from './mediaRepository';

let journal;
beforeEach(async () => {
  journal = await createTestJournal();
});

function createPickedFiles(fileCount) {
  return Array.from({length: fileCount}, () => createTemporaryFile());
}

function addImages(uris, options = {}) {
  return addPickedImages(journal, uris, {
    entryId: 'entry',
    removedMediaIds: [],
    convertImage: async () => createTemporaryFile(),
    isCancelled: () => false,
    ...options,
  });
}

test('adds the other images when one cannot be decoded', async () => {
  const convertImage = jest.fn(async () => createTemporaryFile());
  convertImage.mockRejectedValueOnce(new Error('image is damaged'));

  const result = await addImages(createPickedFiles(3), {convertImage});

  expect(result).toEqual({failedCount: 1, excessCount: 0});
  expect(await listMedia(journal, 'entry')).toHaveLength(2);
});

test('counts the images that the entry already has toward the limit', async () => {
  await addImages(createPickedFiles(4));

  expect(await addImages(createPickedFiles(3))).toEqual({failedCount: 0, excessCount: 1});
  expect(await listMedia(journal, 'entry')).toHaveLength(6);
});

test('counts neither a clip nor an image that the draft removes', async () => {
  await addTestMedia(journal, 'entry', {type: 'audio'});
  const removedMediaIds = [await addTestMedia(journal, 'entry')];

  expect(await addImages(createPickedFiles(6), {removedMediaIds})).toMatchObject({excessCount: 0});
});

test("removes the picker's copies, also of the images that were left out", async () => {
  const uris = createPickedFiles(7);

  await addImages(uris);

  expect(uris.filter((uri) => existsSync(fileURLToPath(uri)))).toEqual([]);
});

test('adds nothing to a draft that was discarded during the conversion', async () => {
  await addImages(createPickedFiles(2), {isCancelled: () => true});

  expect(await listMedia(journal, 'entry')).toEqual([]);
});

test('an added image is reachable through a draft', async () => {
  await addImages(createPickedFiles(1));

  expect(await listDrafts(journal)).toMatchObject([{entryId: 'entry', mediaCount: 1}]);
});
