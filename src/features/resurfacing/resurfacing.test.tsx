import {act, screen, waitFor} from '@testing-library/react-native';
import {addDays, subDays} from 'date-fns';
import {router} from 'expo-router';
import {getEntry} from '@/features/entries/entryRepository';
import {addNote, addPrayer, listFollowUps} from '@/features/followUps/followUpRepository';
import {
  changeAppState,
  chooseOption,
  fillField,
  launchApp,
  launchSignedIn,
  pressControl,
  waitForRemoval,
} from '../../../dev/testing/renderApp';
import {addTestMedia, createTestEntry} from '../../../dev/testing/testJournal';

const ENTRY_ID = 'river';
const ENTRY_URL = `/entries/${ENTRY_ID}`;
const DREAM_QUESTION = 'Has anything more been revealed?';

function createOldEntry(journal, overrides = {}, entryId = ENTRY_ID) {
  const clock = {getTime: () => subDays(journal.clock.getTime(), 20).getTime()};
  return createTestEntry({...journal, clock}, overrides, entryId);
}

function launchWithOldDream(initialUrl, arrange) {
  return launchSignedIn({
    initialUrl,
    async arrange(journal, services) {
      await createOldEntry(journal);
      await arrange?.(journal, services);
    },
  });
}

function waitForTriggers({notifications}, expectedTriggers) {
  return waitFor(() =>
    expect(notifications.listScheduled().map(({trigger}) => trigger)).toMatchObject(
      expectedTriggers,
    ),
  );
}

describe('the prompt', () => {
  test('opens from a reminder on a cold start, and Prayed adds a follow-up', async () => {
    const {getJournal} = await launchWithOldDream('/', (_journal, {notifications}) =>
      notifications.simulateTap(),
    );
    await screen.findByText(DREAM_QUESTION);
    await pressControl('Prayed');

    expect(await screen.findByText('Done for today')).toBeVisible();
    expect(await listFollowUps(getJournal(), ENTRY_ID)).toMatchObject([{kind: 'prayed'}]);
  });

  test('opens again on a second tap', async () => {
    const {services} = await launchWithOldDream('/', (_journal, {notifications}) =>
      notifications.simulateTap(),
    );
    await screen.findByText(DREAM_QUESTION);
    await pressControl('Close');
    await waitForRemoval(DREAM_QUESTION);
    await act(async () => services.notifications.simulateTap());

    expect(await screen.findByText(DREAM_QUESTION)).toBeVisible();
  });

  test('plays the entry’s clip', async () => {
    await launchSignedIn({
      initialUrl: '/remembrance',
      async arrange(journal) {
        await addTestMedia(journal, ENTRY_ID, {type: 'audio', durationSec: 102});
        await createOldEntry(journal);
      },
    });
    await pressControl(/^Play recording/);

    expect(await screen.findByRole('button', {name: /^Pause recording/})).toBeVisible();
  });

  test('offers one more on Home after a skip', async () => {
    await launchWithOldDream('/', (journal) =>
      createOldEntry(journal, {kind: 'word', title: 'Keys'}, 'keys'),
    );
    await pressControl(/^Remembrance: The river/);
    await pressControl('Skip');
    await pressControl('One more');

    expect(await screen.findByRole('button', {name: /^Remembrance: Keys/})).toBeVisible();
  });

  test('takes an entry through fulfillment to Testimonies', async () => {
    await launchWithOldDream('/remembrance');
    await pressControl('Update status');
    await chooseOption('Fulfilled');
    await fillField('What happened? (optional)', 'My brother came home.');
    await pressControl('Mark fulfilled');
    await screen.findByText('After 20 days of waiting');
    await pressControl('Amen');
    await pressControl(/^Testimonies/);

    expect(
      await screen.findByRole('button', {name: 'The river, 20 days later, My brother came home.'}),
    ).toBeVisible();
  });
});

describe('an entry’s screen', () => {
  test('restores a note that was closed mid-sentence, after a restart', async () => {
    const {services} = await launchWithOldDream(ENTRY_URL);
    await pressControl('Add follow-up');
    await fillField('Follow-up', 'He said that');
    await pressControl('Close sheet');
    launchApp(services, ENTRY_URL);
    await pressControl('Add follow-up');

    expect(await screen.findByDisplayValue('He said that')).toBeVisible();
  });

  test('edits a note', async () => {
    await launchWithOldDream(ENTRY_URL, (journal) =>
      addNote(journal, ENTRY_ID, {text: 'He called.'}),
    );
    await pressControl('Follow-up, Today: options');
    await pressControl('Edit follow-up');
    await fillField('Follow-up', 'He wrote.');
    await pressControl('Save follow-up');

    expect(await screen.findByText('He wrote.')).toBeVisible();
  });

  test('joins two runs of prayers when the note between them is deleted', async () => {
    await launchWithOldDream(ENTRY_URL, async (journal) => {
      await addPrayer(journal, ENTRY_ID);
      await addNote(journal, ENTRY_ID, {text: 'He called.'});
      await addPrayer(journal, ENTRY_ID);
    });
    await pressControl('Follow-up, Today: options');
    await pressControl('Delete follow-up');
    await pressControl('Delete');

    expect(await screen.findByText('Prayed 2 times')).toBeVisible();
  });

  test('keeps showing a deleted entry until the screen has closed', async () => {
    await launchWithOldDream('/');
    await pressControl(/^The river, Dream/);
    await pressControl('More actions');
    await pressControl('Delete entry');
    // Stands for the closing animation, during which the screen is still mounted.
    jest.spyOn(router, 'back').mockImplementationOnce(() => undefined);
    await pressControl('Delete');
    await screen.findByText(/Your journal is empty/, {includeHiddenElements: true});

    expect(screen.getByText('The story so far')).toBeVisible();
  });

  test('undoes "Don’t bring this back"', async () => {
    const {getJournal} = await launchWithOldDream(ENTRY_URL);
    await pressControl('More actions');
    await pressControl('Don’t bring this back');
    await screen.findByText('Won’t come back');
    await pressControl('Undo');

    await waitForRemoval('Won’t come back');
    expect((await getEntry(getJournal(), ENTRY_ID)).isResurfacingDisabled).toBe(false);
  });

  test('schedules "Remind me on…" without naming the entry', async () => {
    const {services} = await launchWithOldDream(ENTRY_URL);
    await pressControl('More actions');
    await pressControl('Remind me on…');
    await pressControl('In a week');

    const time = addDays(services.clock.getTime(), 7).setHours(8, 0, 0, 0);
    await waitForTriggers(services, [{type: 'weekly'}, {type: 'date', time}]);
    expect(JSON.stringify(services.notifications.listScheduled())).not.toMatch(/river/i);
  });
});

describe('reminders', () => {
  test('follow the weekday and time chosen in Settings', async () => {
    const {services} = await launchSignedIn({initialUrl: '/settings'});
    await pressControl('Day');
    await chooseOption('Friday');
    await pressControl('Time');
    await pressControl('PM', 'tab');
    await pressControl(':30');
    await pressControl('Remind me at 8:30 PM');

    await waitForTriggers(services, [{type: 'weekly', weekday: 5, hour: 20, minute: 30}]);
  });

  test('are kept when the app closes and cancelled on sign-out', async () => {
    const {services} = await launchSignedIn();
    await waitForTriggers(services, [{type: 'weekly'}]);
    await act(async () => screen.unmount());
    expect(services.notifications.listScheduled()).toHaveLength(1);

    launchApp(services, '/settings');
    await pressControl('Sign out');
    await pressControl('Yes, sign out');
    await waitForTriggers(services, []);
  });

  test('ask for permission at the first launch, and not after it is revoked', async () => {
    const {services} = await launchSignedIn({
      arrange: async (_journal, {notifications}) => notifications.setPermission('requestable'),
    });
    await waitForTriggers(services, [{type: 'weekly'}]);

    services.notifications.setPermission('requestable');
    const requestPermission = jest.spyOn(services.notifications, 'requestPermission');
    launchApp(services, '/settings');
    await screen.findByText('Allow notifications');
    await waitForTriggers(services, []);
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('resume after notifications are allowed in the phone’s settings', async () => {
    const {services} = await launchSignedIn({
      initialUrl: '/settings',
      arrange: async (_journal, {notifications}) => notifications.setPermission('blocked'),
    });
    await pressControl('Allow in phone settings');
    await changeAppState('active');

    await waitForTriggers(services, [{type: 'weekly'}]);
    await waitForRemoval('Allow in phone settings');
  });
});
