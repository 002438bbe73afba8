import {act, screen} from '@testing-library/react-native';
import {router} from 'expo-router';
import {deleteEntry} from '@/features/entries/entryDeletionRepository';
import {changeAppState, launchSignedIn, pressControl} from '../../../dev/testing/renderApp';
import {createTestEntry} from '../../../dev/testing/testJournal';
import {createThemeTeam} from '../../../dev/testing/testThemeTeam';

const ENTRIES = [
  {title: 'The crossing', body: 'A river.', occurredAt: '2026-05-02'},
  {title: 'The bridge', body: 'Two rivers.', occurredAt: '2026-06-03'},
  {title: 'The valley', body: 'A river.', occurredAt: '2026-06-20'},
  {title: 'The lamp', occurredAt: '2026-07-01'},
  {title: 'The tower', occurredAt: '2026-08-01'},
  {title: 'The field', occurredAt: '2026-09-01'},
];
const RIVER_THEME = 'River, 3 entries';

function launchInsights(entryCount = ENTRIES.length, premiumState = 'trial') {
  return launchSignedIn({
    account: {premiumState},
    initialUrl: '/insights',
    async arrange(journal) {
      for (const fields of ENTRIES.slice(0, entryCount)) {
        await createTestEntry(journal, fields, fields.title);
      }
    },
  });
}

const findButton = (name) => screen.findByRole('button', {name});

test('shows a free user the offer, which opens the Paywall', async () => {
  await launchInsights(ENTRIES.length, 'none');
  await pressControl('Unlock Insights');
  expect(await screen.findByText('Hitherto Premium')).toBeVisible();
});

test('shows themes as soon as the fifth entry arrives', async () => {
  const app = await launchInsights(4);
  await screen.findByText('Add 1 more entry to see patterns.');
  await act(() => createTestEntry(app.getJournal(), ENTRIES[4]));
  expect(await findButton(RIVER_THEME)).toBeVisible();
});

test('lists the entries of a bar of the chart', async () => {
  await launchInsights();
  await pressControl('June 2026, 2 entries');
  expect(await screen.findByText('The bridge')).toBeVisible();
  expect(screen.queryByText('The crossing')).toBeNull();
});

test('drops a deleted entry from an open theme', async () => {
  const app = await launchInsights();
  await pressControl(RIVER_THEME);
  await screen.findByText('The bridge');
  await act(() => deleteEntry(app.getJournal(), 'The bridge'));
  expect(await screen.findByText('2 entries')).toBeVisible();
});

test('hides a theme until the user shows it again', async () => {
  await launchInsights();
  await pressControl(RIVER_THEME);
  await pressControl('Hide this theme');
  await screen.findByText('No themes yet');
  await pressControl('Show River again');
  expect(await findButton(RIVER_THEME)).toBeVisible();
});

test('charts the latest months of the next theme when the charted one is hidden', async () => {
  await launchSignedIn({
    account: {premiumState: 'trial'},
    initialUrl: '/insights',
    async arrange(journal) {
      for (const occurredAt of ['2024-06-01', '2026-06-01', '2026-06-02', '2026-07-01']) {
        await createTestEntry(journal, {title: 'A river', body: '', occurredAt});
      }
      for (const occurredAt of ['2026-08-01', '2026-08-20']) {
        await createTestEntry(journal, {title: 'A lamp', body: 'A lamp.', occurredAt});
      }
    },
  });
  await pressControl('Earlier months');
  await pressControl('River, 4 entries');
  await pressControl('Hide this theme');
  expect(await findButton('August 2026, 2 entries')).toBeVisible();
});

test('counts a new entry on demand, once an hour', async () => {
  const app = await launchInsights();
  await findButton(RIVER_THEME);
  await act(() => createTestEntry(app.getJournal()));
  await pressControl('Count now');
  await findButton('River, 4 entries');
  await pressControl('Refresh');
  expect(await screen.findByText('You can refresh again in 60 minutes.')).toBeVisible();
});

test('counts a new entry by itself on the next day', async () => {
  const {getJournal, services} = await launchInsights();
  await findButton(RIVER_THEME);
  await act(() => createTestEntry(getJournal()));
  await screen.findByText('1 new entry not counted yet');
  services.clock.setTime(services.clock.getTime() + 25 * 3_600_000);
  await changeAppState('active');
  expect(await findButton('River, 4 entries')).toBeVisible();
});

test('shows a free member the team’s themes after the fifth share, and their entries', async () => {
  const {account} = await launchSignedIn();
  const team = await act(() => createThemeTeam(account.uid));
  await act(async () => router.navigate(`/teams/${team.teamId}`));
  await pressControl('Themes', 'tab');
  await screen.findByText('Share 1 more entry to see themes.');
  await act(() => team.shareNextText());
  await pressControl('Water, 3 entries');
  await screen.findByText('3 entries from 2 people');
  expect(await screen.findByText('Rain on dry ground')).toBeVisible();
});
