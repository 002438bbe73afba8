import {screen} from '@testing-library/react-native';
import {MEDIA_UPLOAD_TYPE} from '@/features/media/mediaRepository';
import {syncItems} from '@/lib/database/schema/sync';
import {darkColors} from '@/styles/colors';
import {
  chooseOption,
  fillField,
  launchApp,
  launchSignedIn,
  pressControl,
} from '../../../dev/testing/renderApp';

const launchSettings = (options) => launchSignedIn({initialUrl: '/settings', ...options});

function addFailedUploads({database}) {
  const items = ['first', 'second'].map((mediaId) => ({
    orderingKey: `media/${mediaId}`,
    type: MEDIA_UPLOAD_TYPE,
    payload: {mediaId},
    state: 'failed',
  }));
  return database.write((db) => db.insert(syncItems).values(items));
}

test('changes the display name', async () => {
  await launchSettings();
  await pressControl('Ruth');
  await fillField('Your name', '  Naomi ');
  await pressControl('Save name');
  expect(await screen.findByRole('button', {name: 'Naomi'})).toBeVisible();
});

test('keeps the chosen appearance after a restart', async () => {
  const {services} = await launchSettings();
  await pressControl('Appearance');
  await chooseOption('Dark');
  launchApp(services, '/settings');
  expect(await screen.findByText('Appearance')).toHaveStyle({color: darkColors.text});
});

test('retries all failed items of one type at once', async () => {
  await launchSettings({arrange: addFailedUploads});
  await screen.findByText('2 changes didn’t sync');
  await pressControl('Retry');
  expect(await screen.findByText('Synced')).toBeVisible();
});

test('warns of unsynced changes before signing out', async () => {
  await launchSettings({arrange: addFailedUploads});
  await pressControl('Sign out');
  expect(await screen.findByText('2 changes won’t sync until then.')).toBeVisible();
});
