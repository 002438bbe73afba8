import {screen, waitFor} from '@testing-library/react-native';
import {ImageManipulator} from 'expo-image-manipulator';
import {describeDocument, readJournalState, readUri} from '../../../dev/testing/backupFixtures';
import {createDayOneEntry, createDayOneZip} from '../../../dev/testing/dayOneFixtures';
import {
  chooseOption,
  launchSignedIn,
  pressControl,
  waitForRemoval,
} from '../../../dev/testing/renderApp';
import {createTemporaryFile} from '../../../dev/testing/temporaryFiles';
import {createTestEntry} from '../../../dev/testing/testJournal';

async function chooseFile({services}, uri) {
  services.documents.pickedDocument = describeDocument(uri);
  await pressControl('Choose a file');
}

async function addTenEntries(journal) {
  for (let index = 0; index < 10; index++) await createTestEntry(journal);
}

test('backs up from Settings and restores on an empty install', async () => {
  const {services} = await launchSignedIn({
    initialUrl: '/settings',
    arrange: (journal) => createTestEntry(journal),
  });
  await pressControl('Back up now');
  await pressControl('Yes, it’s saved');
  await screen.findByText(/^Last backup:/);

  const otherPhone = await launchSignedIn({initialUrl: '/settings'});
  await pressControl('Restore a backup');
  await chooseFile(otherPhone, services.documents.sharedDocuments[0].uri);
  await pressControl('Restore');
  await pressControl('Open my journal');

  expect(await screen.findByText('The river')).toBeVisible();
});

test('shares a JSON export', async () => {
  const {services} = await launchSignedIn({
    initialUrl: '/settings',
    arrange: (journal) => createTestEntry(journal),
  });

  await pressControl('Export as JSON');

  await waitFor(() => expect(services.documents.sharedDocuments).toHaveLength(1));
  const [{uri}] = services.documents.sharedDocuments;
  expect(JSON.parse(readUri(uri)).entries).toMatchObject([{title: 'The river'}]);
});

test('imports Day One entries as the chosen kind, and re-encodes their photos', async () => {
  const app = await launchSignedIn({initialUrl: '/import'});
  const entry = createDayOneEntry({photos: [{md5: 'aa11'}]});
  await chooseFile(app, createTemporaryFile(createDayOneZip([entry], {'photos/aa11.heic': 'x'})));
  await pressControl('Dream');
  await chooseOption('Vision');
  await pressControl('Import');

  expect(await screen.findByText('1 photo added')).toBeVisible();
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(expect.stringMatching(/\.heic$/));
  expect((await readJournalState(app.getJournal())).entries).toMatchObject([{kind: 'vision'}]);
});

test('removes the copy of the chosen file on leaving the preview', async () => {
  const app = await launchSignedIn({initialUrl: '/import'});
  await chooseFile(app, createTemporaryFile(createDayOneZip([createDayOneEntry()])));
  await screen.findByText('1 entry');

  await pressControl('Back');

  await waitFor(async () => expect(await app.services.files.getUri('transfers')).toBeNull());
});

test('names the cause when a file is cut short', async () => {
  const app = await launchSignedIn({initialUrl: '/restore'});

  await chooseFile(app, createTemporaryFile(createDayOneZip([]).subarray(0, 40)));

  expect(await screen.findByText('This file was cut short')).toBeVisible();
});

test('Home keeps reminding after a backup that was not saved', async () => {
  await launchSignedIn({arrange: addTenEntries});
  await pressControl('Back up');
  await pressControl('Not yet');

  expect(screen.queryByText('Is your backup saved?')).toBeNull();
  expect(screen.getByText('10 entries aren’t in a backup yet.')).toBeVisible();
});

test('Home stops reminding once the user confirms that the backup is saved', async () => {
  await launchSignedIn({arrange: addTenEntries});
  await pressControl('Back up');
  await pressControl('Choose where to save it');
  await pressControl('Yes, it’s saved');

  await waitForRemoval('Keep your journal safe');
});
