import {act, fireEvent, screen} from '@testing-library/react-native';
import {router} from 'expo-router';
import {createCollection} from '@/features/collections/collectionRepository';
import {deleteEntry, listDeletedEntries} from '@/features/entries/entryDeletionRepository';
import {
  changeAppState,
  chooseOption,
  fillField,
  launchSignedIn,
  openTab,
  pressControl,
  waitForRemoval,
} from '../../../dev/testing/renderApp';
import {createTestEntry} from '../../../dev/testing/testJournal';

async function createTwoEntries(journal) {
  await createTestEntry(
    journal,
    {title: 'The river', occurredAt: '2023-01-01', tags: ['water']},
    'river',
  );
  await createTestEntry(journal, {
    title: 'The lamps',
    body: 'Along the harbor wall',
    kind: 'vision',
    status: 'fulfilled',
  });
}

const launchWithEntries = (initialUrl) => launchSignedIn({initialUrl, arrange: createTwoEntries});
const findCard = (title) => screen.findByRole('button', {name: new RegExp(`^${title},`)});

test('groups entries under their month', async () => {
  await launchWithEntries();
  expect(await screen.findByText('January 2023')).toBeVisible();
});

test('updates the greeting when the app returns to the foreground', async () => {
  const {services} = await launchSignedIn({
    arrange(journal, {clock}) {
      clock.setTime(new Date().setHours(9));
      return createTestEntry(journal);
    },
  });
  await screen.findByText(/^Good morning/);
  services.clock.setTime(new Date(services.clock.getTime()).setHours(19));
  await changeAppState('active');
  expect(await screen.findByText(/^Good evening/)).toBeVisible();
});

test('filters by status', async () => {
  await launchWithEntries();
  await pressControl('Filter by status');
  await chooseOption('Fulfilled');
  await waitForRemoval('The river');
  expect(await findCard('The lamps')).toBeVisible();
});

test('finds a rare tag among many by typing', async () => {
  await launchSignedIn({
    async arrange(journal) {
      await createTwoEntries(journal);
      for (const prefix of ['a', 'b']) {
        const tags = Array.from({length: 15}, (_value, index) => `${prefix}${index}`);
        await createTestEntry(journal, {title: 'Tagged', tags});
      }
    },
  });
  await pressControl('Filter by tag');
  await screen.findByText('Type above to find 1 more.');
  await fillField('Find a tag', 'WAT');
  await chooseOption('water');
  await waitForRemoval('Tagged');
  expect(await findCard('The river')).toBeVisible();
});

test('opens the entries of a tag from an entry', async () => {
  await launchWithEntries('/entries/river');
  await pressControl('Entries tagged water');
  expect(await findCard('The river')).toBeVisible();
  expect(screen.queryByText('The lamps')).not.toBeOnTheScreen();
});

test('offers to clear filters that match nothing', async () => {
  await launchWithEntries();
  await pressControl('Filter by kind');
  await chooseOption('Prophetic word');
  await pressControl('Clear filters');
  expect(await findCard('The river')).toBeVisible();
});

test('opens one screen for a double tap on a card', async () => {
  await launchWithEntries();
  const card = await findCard('The river');
  await act(async () => [1, 2].forEach(() => fireEvent.press(card)));
  await screen.findByRole('button', {name: 'Edit entry'});
  await pressControl('Back');
  expect(screen).toHavePathname('/');
});

test('brings a deleted entry back with Undo', async () => {
  await launchWithEntries('/entries/river');
  await pressControl('More actions');
  await pressControl('Delete entry');
  await pressControl('Delete');
  await pressControl('Undo');
  expect(await screen.findByText('2 entries · 1 fulfilled')).toBeVisible();
});

test.each(['/entries/unknown', '/no/such/page'])(
  'shows the not-found screen for %s',
  async (initialUrl) => {
    await launchSignedIn({initialUrl});
    expect(await screen.findByText('We couldn’t find that')).toBeVisible();
  },
);

test('searches as the user types', async () => {
  await launchWithEntries();
  await pressControl('Search');
  await fillField('Search your journal', 'HARB');
  expect(await screen.findByText('harb')).toBeVisible();
});

test('jumps to a day of another year in the calendar', async () => {
  await launchWithEntries('/calendar');
  await pressControl('2023, 1 entry');
  await pressControl('January 1, 2023, Dream');
  expect(await findCard('The river')).toBeVisible();
});

describe('Recently deleted', () => {
  const launchWithDeletedEntry = () =>
    launchSignedIn({
      initialUrl: '/recently-deleted',
      arrange: async (journal) => deleteEntry(journal, await createTestEntry(journal)),
    });

  test('restores an entry', async () => {
    await launchWithDeletedEntry();
    await pressControl('Restore');
    await pressControl('Back');
    expect(await findCard('The river')).toBeVisible();
  });

  test('deletes an entry for good', async () => {
    const {getJournal} = await launchWithDeletedEntry();
    await pressControl('Delete for good');
    await pressControl('Delete');
    await screen.findByText('Nothing deleted');
    expect(await listDeletedEntries(getJournal())).toEqual([]);
  });
});

describe('collections', () => {
  const launchWithCollection = () =>
    launchSignedIn({
      initialUrl: '/collections',
      arrange: async (journal) =>
        createTestEntry(journal, {collectionId: await createCollection(journal, 'Family')}),
    });

  async function submitNewCollection(name) {
    await pressControl('New collection');
    await fillField('Collection name', name);
    await pressControl('Create');
  }

  test('creates one', async () => {
    await launchWithCollection();
    await submitNewCollection('Calling');
    expect(await screen.findByText('2 collections')).toBeVisible();
  });

  test('refuses a name that is in use', async () => {
    await launchWithCollection();
    await submitNewCollection(' FAMILY ');
    expect(await screen.findByText('You already have a collection with this name.')).toBeVisible();
  });

  test('renames one', async () => {
    await launchWithCollection();
    await pressControl('Family');
    await pressControl('More actions');
    await pressControl('Rename collection');
    await fillField('Collection name', 'Household');
    await pressControl('Rename');
    expect(await screen.findByRole('heading', {name: 'Household'})).toBeVisible();
  });

  test('keeps showing a deleted one until its screen has closed', async () => {
    await launchWithCollection();
    await pressControl('Family');
    await pressControl('More actions');
    await pressControl('Delete collection');
    // Stands for the closing animation, during which the screen is still mounted.
    jest.spyOn(router, 'back').mockImplementationOnce(() => undefined);
    await pressControl('Delete');
    await screen.findByText('No collections yet', {includeHiddenElements: true});
    expect(screen.getByRole('heading', {name: 'Family'})).toBeVisible();
  });

  test('deletes one and keeps its entries', async () => {
    await launchWithCollection();
    await pressControl('Family');
    await pressControl('More actions');
    await pressControl('Delete collection');
    await pressControl('Delete');
    await screen.findByText('No collections yet');
    await openTab('Home');
    expect(await findCard('The river')).toBeVisible();
  });
});
