import {MAX_SCRIPTURE_REF_COUNT} from '@hitherto/domain/entries/limits';
import {act, screen} from '@testing-library/react-native';
import {setStringAsync} from 'expo-clipboard';
import {getEntry} from '@/features/entries/entryRepository';
import {media} from '@/lib/database/schema/journal';
import {fillField, launchSignedIn, pressControl} from '../../../dev/testing/renderApp';
import {addTestMedia, createTestEntry} from '../../../dev/testing/testJournal';

jest.mock('expo-clipboard');

const ENTRY_ID = 'entry';
const JOHN_3_16 = {book: 'John', chapter: 3, verseStart: 16, verseEnd: null, source: 'manual'};

async function openPicker({fields = {}, premiumState = 'none', transcript} = {}) {
  const app = await launchSignedIn({
    account: {premiumState},
    initialUrl: `/entries/${ENTRY_ID}`,
    arrange: async (journal) => {
      if (transcript)
        await addTestMedia(journal, ENTRY_ID, {
          type: 'audio',
          fileExtension: 'm4a',
          durationSec: 5,
        });
      await journal.database.write((db) => db.update(media).set({transcript: transcript ?? null}));
      await createTestEntry(journal, fields, ENTRY_ID);
    },
  });
  await pressControl('Edit entry');
  await pressControl('Scripture');
  return app;
}

async function saveAndReadRefs(app) {
  await pressControl('Save');
  await screen.findByRole('button', {name: 'Edit entry'});
  return (await getEntry(app.getJournal(), ENTRY_ID)).scriptureRefs;
}

test('names the cause of a bad reference, then previews and attaches a good one', async () => {
  const app = await openPicker();
  await fillField('Reference', 'John 3:99');
  expect(await screen.findByText('John 3 has 36 verses.')).toBeVisible();

  await fillField('Reference', 'jn 3.16');
  expect(await screen.findByText(/For God so loved the world/)).toBeVisible();
  await pressControl('Attach John 3:16');

  expect(await saveAndReadRefs(app)).toEqual([JOHN_3_16]);
});

test('attaches a range by browsing while offline', async () => {
  const app = await openPicker();
  await act(() => app.services.connectivity.setIsOffline(true));
  await pressControl('Browse', 'tab');
  await pressControl('Jude');
  await pressControl(/^Verse 24\./, 'checkbox');
  await pressControl(/^Verse 25\./, 'checkbox');
  await pressControl('Attach Jude 1:24–25');

  expect(await saveAndReadRefs(app)).toEqual([
    {book: 'Jude', chapter: 1, verseStart: 24, verseEnd: 25, source: 'manual'},
  ]);
});

test('does not attach a passage twice', async () => {
  const app = await openPicker({fields: {scriptureRefs: [JOHN_3_16]}});
  await fillField('Reference', 'john 3 16-16');
  await pressControl('Already on this entry');

  expect(await saveAndReadRefs(app)).toEqual([JOHN_3_16]);
});

test('refuses a reference over the limit until one is removed', async () => {
  const scriptureRefs = Array.from({length: MAX_SCRIPTURE_REF_COUNT}, (_, index) => ({
    ...JOHN_3_16,
    verseStart: index + 1,
  }));
  const app = await openPicker({fields: {scriptureRefs}});
  await fillField('Reference', 'Psalm 117');
  await pressControl('Attach Psalm 117');
  expect(screen.getAllByText(/An entry holds up to 30 references/)).not.toHaveLength(0);

  await pressControl('Remove John 3:1');
  await pressControl('Attach Psalm 117');

  expect(await saveAndReadRefs(app)).toEqual([
    ...scriptureRefs.slice(1),
    expect.objectContaining({book: 'Ps', chapter: 117}),
  ]);
});

test('opens a reference in its chapter, with the other entries on that passage', async () => {
  await launchSignedIn({
    initialUrl: `/entries/${ENTRY_ID}`,
    arrange: async (journal) => {
      await createTestEntry(journal, {scriptureRefs: [JOHN_3_16]}, ENTRY_ID);
      await createTestEntry(journal, {
        title: 'By night',
        scriptureRefs: [{...JOHN_3_16, verseStart: 1, verseEnd: 21}],
      });
    },
  });
  await pressControl(/^John 3:16\. For God so loved/);
  expect(await screen.findByText(/named Nicodemus/)).toBeVisible();

  await pressControl('Other entries · 1', 'tab');

  expect(await screen.findByText('By night')).toBeVisible();
});

test('copies a passage with its reference, and without the note on an empty verse', async () => {
  await launchSignedIn({initialUrl: '/passages/Luke.17.35-37'});
  await pressControl('Copy passage');

  expect(await screen.findByText('Passage copied')).toBeVisible();
  expect(setStringAsync).toHaveBeenCalledWith(
    expect.stringMatching(
      /^There will be two .* left\.” They, answering, .*\nLuke 17:35–37 \(WEB\)$/,
    ),
  );
});

test('opens the Paywall when a free user chooses Suggest', async () => {
  await openPicker();
  await pressControl('Suggest', 'tab');

  expect(await screen.findByText('Hitherto Premium')).toBeVisible();
});

test('attaches a verse that was suggested from a transcript', async () => {
  const app = await openPicker({
    premiumState: 'trial',
    fields: {title: 'Tuesday'},
    transcript: 'A shepherd came.',
  });
  await pressControl('Suggest', 'tab');
  await pressControl(/^Psalm 23:1\..*Matched: shepherd$/, 'checkbox');
  await pressControl('Done');

  expect(await saveAndReadRefs(app)).toEqual([
    {book: 'Ps', chapter: 23, verseStart: 1, verseEnd: null, source: 'suggested'},
  ]);
});

test('asks for more words when nothing matches', async () => {
  await openPicker({premiumState: 'active', fields: {title: 'Tuesday'}});
  await pressControl('Suggest', 'tab');

  expect(await screen.findByText('Add a few more words')).toBeVisible();
});

test('says that it is offline, and loads suggestions on reconnecting', async () => {
  const {services} = await openPicker({premiumState: 'active'});
  await act(() => services.connectivity.setIsOffline(true));
  await pressControl('Suggest', 'tab');
  expect(await screen.findByText("You're offline")).toBeVisible();

  await act(() => services.connectivity.setIsOffline(false));

  expect(await screen.findAllByRole('checkbox', {name: /Matched: river/})).toHaveLength(5);
});

test('offers to retry a failed request', async () => {
  await openPicker({premiumState: 'active'});
  jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new Error('connection reset'));
  await pressControl('Suggest', 'tab');
  await pressControl('Retry');

  expect(await screen.findByText('Passages to read and weigh')).toBeVisible();
});

test('refuses an entry whose text is over the limit for suggestions', async () => {
  await openPicker({premiumState: 'active', transcript: 'river '.repeat(10_001)});
  await pressControl('Suggest', 'tab');

  expect(await screen.findByText('This entry is too long')).toBeVisible();
});
