import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ImageManipulator} from 'expo-image-manipulator';
import {launchImageLibraryAsync} from 'expo-image-picker';
import {setTimeout} from 'node:timers/promises';
import * as fieldFooterModule from '@/components/ui/FieldFooter';
import {countEntries} from '@/features/entries/entryListRepository';
import {getEntry} from '@/features/entries/entryRepository';
import {
  changeAppState,
  chooseOption,
  fillField,
  launchApp,
  launchSignedIn,
  pressControl,
} from '../../../dev/testing/renderApp';
import {createTemporaryFile} from '../../../dev/testing/temporaryFiles';
import {createTestEntry} from '../../../dev/testing/testJournal';
import {listDrafts, saveDraft} from './draftRepository';

async function startDream(arrange) {
  const app = await launchSignedIn({initialUrl: '/entries/new', arrange});
  await chooseOption('Dream');
  await fillField('Title', 'The river');
  return app;
}

async function addPhotos(photoCount) {
  const assets = Array.from({length: photoCount}, () => ({uri: createTemporaryFile()}));
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({canceled: false, assets});
  await pressControl('Photo');
}

test('shows a saved dream on Home as needing prayer', async () => {
  await startDream();
  await pressControl('Save');
  await pressControl('Back');
  expect(
    await screen.findByRole('button', {name: /^The river, Dream, Needs prayer/}),
  ).toBeVisible();
});

test('names what is missing instead of saving', async () => {
  await launchSignedIn({initialUrl: '/entries/new'});
  await pressControl('Save');
  expect(await screen.findByText('Choose what kind of entry this is.')).toBeVisible();
  expect(screen.getByText('Give this entry a title.')).toBeVisible();
  expect(screen.getByText('Not saved yet. Choose what kind of entry this is.')).toBeVisible();
});

test('keeps pasted text that is over the limit, and counts it', async () => {
  await startDream();
  await fillField('Entry text', 'x'.repeat(20_001));
  expect(screen.getByLabelText('Entry text').props.maxLength).toBeUndefined();
  expect(screen.getByText('20,001 / 20,000')).toBeVisible();
});

test('makes one entry from three quick taps on Save', async () => {
  const {getJournal} = await startDream();
  const saveButton = screen.getByRole('button', {name: 'Save'});
  await act(async () => [1, 2, 3].forEach(() => fireEvent.press(saveButton)));
  await screen.findByRole('button', {name: 'Edit entry'});
  expect(await countEntries(getJournal())).toMatchObject({entryCount: 1});
});

test('saves the draft during typing that never pauses', async () => {
  const {getJournal} = await startDream();
  const bodyField = screen.getByLabelText('Entry text');
  for (let length = 1; length <= 18; length++) {
    fireEvent.changeText(bodyField, 'x'.repeat(length));
    await setTimeout(200);
  }
  expect(await listDrafts(getJournal())).toMatchObject([
    {fields: {body: expect.stringContaining('x')}},
  ]);
});

test.each(['inactive', 'background'])(
  'saves the draft at once when the app becomes %s',
  async (appState) => {
    const {getJournal} = await startDream();
    await changeAppState(appState);
    expect(await listDrafts(getJournal())).toMatchObject([{fields: {title: 'The river'}}]);
  },
);

test('offers a draft and its photo after a restart', async () => {
  const {services} = await startDream();
  await addPhotos(1);
  await screen.findByRole('button', {name: 'View photo 1'});

  launchApp(services, '/entries/new');
  await pressControl('Restore');

  expect(await screen.findByDisplayValue('The river')).toBeVisible();
  expect(await screen.findByRole('button', {name: 'View photo 1'})).toBeVisible();
});

test('keeps an earlier draft when another entry is saved', async () => {
  const {getJournal} = await startDream((journal) =>
    saveDraft(journal, 'earlier', {body: 'Lamps'}),
  );
  await pressControl('Save');
  await screen.findByRole('button', {name: 'Edit entry'});
  expect(await listDrafts(getJournal())).toMatchObject([{entryId: 'earlier'}]);
});

test('asks before leaving unsaved text, and lists the kept draft on Home', async () => {
  await startDream();
  await pressControl('Close');
  await pressControl('Keep draft');
  expect(await screen.findByText('Unsaved draft')).toBeVisible();
});

test('removes the draft on Discard', async () => {
  const {getJournal} = await startDream();
  await pressControl('Close');
  await pressControl('Discard');
  await screen.findByText(/Your journal is empty/);
  expect(await listDrafts(getJournal())).toEqual([]);
});

test('says that a save failed and keeps the draft', async () => {
  const {getJournal} = await startDream();
  await changeAppState('inactive');
  jest
    .spyOn(getJournal().database, 'write')
    .mockRejectedValue(new Error('database or disk is full'));
  await pressControl('Save');
  expect(await screen.findByText(/This entry didn’t save/)).toBeVisible();
  expect(await listDrafts(getJournal())).toHaveLength(1);
});

test('restores unsaved changes without undoing a later status change', async () => {
  const {getJournal} = await launchSignedIn({
    initialUrl: '/entries/entry/edit',
    arrange: async (journal) => {
      await createTestEntry(journal, {status: 'fulfilled'}, 'entry');
      await saveDraft(journal, 'entry', {body: 'More detail'});
    },
  });
  await pressControl('Restore');
  await pressControl('Save');
  await screen.findByText('1 entry · 1 fulfilled');
  expect(await getEntry(getJournal(), 'entry')).toMatchObject({
    body: 'More detail',
    status: 'fulfilled',
  });
});

test('adds typed tags and a suggestion from the user’s own', async () => {
  await startDream((journal) => createTestEntry(journal, {tags: ['water']}));
  await pressControl('Tag');
  await pressControl('Add water');
  await fillField('Add a tag', ' HEALING, #family');
  await pressControl('Done');
  expect(screen.getAllByRole('button', {name: /^Remove tag (water|healing|family)$/})).toHaveLength(
    3,
  );
});

test('re-renders no other field for a keystroke in the body', async () => {
  await startDream();
  await fillField('Entry text', 'A');
  const getOtherProps = () => [
    screen.getByLabelText('Title').props,
    screen.getByLabelText('Kind').props,
    screen.getByRole('button', {name: 'Tag'}).props,
  ];
  const propsBefore = getOtherProps();

  fireEvent.changeText(screen.getByLabelText('Entry text'), 'A r');

  getOtherProps().forEach((props, index) => expect(props).toBe(propsBefore[index]));
});

test('keeps six photos and says that the rest were left out', async () => {
  await startDream();
  await addPhotos(7);
  await screen.findByText(/The rest were left out/);
  await screen.findByRole('button', {name: 'View photo 6'});
  expect(screen.queryByRole('button', {name: 'View photo 7'})).toBeNull();
});

test('cannot save until the chosen photos are added', async () => {
  await startDream();
  let resolvePicker;
  jest
    .mocked(launchImageLibraryAsync)
    .mockReturnValueOnce(new Promise((resolve) => (resolvePicker = resolve)));
  await pressControl('Photo');
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();

  resolvePicker({canceled: false, assets: [{uri: createTemporaryFile()}]});
  await pressControl('Save');

  await screen.findByRole('button', {name: 'Edit entry'});
  expect(await screen.findByRole('button', {name: 'View photo 1'})).toBeVisible();
});

test('shrinks a large photo', async () => {
  await startDream();
  await addPhotos(1);
  await screen.findByRole('button', {name: 'View photo 1'});
  expect(
    jest.mocked(ImageManipulator.manipulate).mock.results.at(-1).value.resize,
  ).toHaveBeenCalledWith({width: 2048});
});

test('shows a photo saved offline as pending until it uploads', async () => {
  const {services} = await startDream();
  await services.connectivity.setIsOffline(true);
  await addPhotos(1);
  await screen.findByRole('button', {name: 'View photo 1'});
  await pressControl('Save');
  await screen.findByText('1 photo pending upload');

  await services.connectivity.setIsOffline(false);

  await waitFor(() => expect(screen.queryByText('1 photo pending upload')).not.toBeOnTheScreen());
});

test('hides the Photo control when the phone refuses access', async () => {
  await startDream();
  jest
    .mocked(launchImageLibraryAsync)
    .mockRejectedValueOnce(Object.assign(new Error(), {code: 'ERR_USER_REJECTED_PERMISSIONS'}));
  await pressControl('Photo');
  await screen.findByText(/Photo access is off/);
  expect(screen.queryByRole('button', {name: 'Photo'})).toBeNull();
});

test('shows a recovery screen for a render error and keeps the draft', async () => {
  const {getJournal} = await startDream();
  const spies = [
    jest.spyOn(console, 'error').mockReturnValue(undefined),
    jest.spyOn(fieldFooterModule, 'FieldFooter').mockImplementation(() => {
      throw new Error('render failed');
    }),
  ];

  await fillField('Entry text', 'The last words typed');
  await screen.findByText('Something went wrong');
  spies.forEach((spy) => spy.mockRestore());

  expect(await listDrafts(getJournal())).toMatchObject([{fields: {body: 'The last words typed'}}]);
});
